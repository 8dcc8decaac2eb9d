from dataclasses import replace
from datetime import timedelta
from itertools import cycle, islice

from dev.seed.community_content import COMMUNITIES, SeedChannel, SeedCommunity, SeedRole
from dev.seed.people import PASSWORD
from dev.seed.pictures import draw_landscape, save_picture
from dev.seed.timeline import UserIds, rewind_clock, send_messages
from veranda.auth.passwords import hash_password
from veranda.auth.service import create_user
from veranda.channels.ordering import list_channels
from veranda.channels.schemas import CreateChannelRequest
from veranda.channels.service import create_channel, erase_channels, set_channel_override
from veranda.communities.membership import add_member
from veranda.communities.models import Community, Membership
from veranda.communities.service import create_community
from veranda.core.database import db
from veranda.pictures.cropping import PICTURE_SIZE_PIXELS
from veranda.roles.assignment import assign_role
from veranda.roles.permissions import Override
from veranda.roles.schemas import CreateRoleRequest
from veranda.roles.service import create_role
from veranda.sync.service import mark_read

# The lengths are coprime, so cycling through both lists gives distinct pairs.
FIRST_NAMES = (
    "Ada Ben Chloe Dev Emil Farah Gus Hana Ivan Jade Kofi Lena Milo Nina Omar Pia Quinn Rosa Sven "
    "Tara Uma Vik Zoe"
)
LAST_NAMES = "Adler Brooks Costa Diaz Eze Fischer Gupta Haddad Ito Jensen Kowalski"


def seed_communities(user_ids: UserIds) -> None:
    generated_ids = generate_users(max(content.generated_member_count for content in COMMUNITIES))
    for content in COMMUNITIES:
        with rewind_clock(timedelta(days=45)):
            community = seed_community(user_ids, content, generated_ids)
            role_ids = {role.name: seed_role(user_ids, community, role) for role in content.roles}
            channel_ids = {
                channel.name: seed_channel(community, channel, role_ids[content.roles[0].name])
                for channel in content.channels
            }
        mentions = {
            "everyone": f"<@&{community.id}>",
            **{name: f"<@{user_id}>" for name, user_id in user_ids.items()},
            **{name: f"<@&{role_id}>" for name, role_id in role_ids.items()},
            **{name: f"<#{channel_id}>" for name, channel_id in channel_ids.items()},
        }
        for channel in content.channels:
            seed_history(user_ids, channel_ids[channel.name], channel, mentions)


def generate_users(user_count: int) -> list[str]:
    password_hash = hash_password(PASSWORD)
    names = zip(cycle(FIRST_NAMES.split()), cycle(LAST_NAMES.split()))
    user_ids = []
    for first_name, last_name in islice(names, user_count):
        username = f"{first_name}.{last_name}".lower()
        display_name = f"{first_name} {last_name}"
        with rewind_clock(timedelta(days=90)):
            user = create_user(username, display_name, f"{username}@example.org", password_hash)
        user_ids.append(user.id)
    return user_ids


def seed_community(
    user_ids: UserIds, content: SeedCommunity, generated_ids: list[str]
) -> Community:
    community_id = create_community(user_ids[content.owner], content.name).id
    erase_channels(list_channels(community_id))
    for name in content.members:
        add_member(community_id, user_ids[name])
    db.session.add_all(
        Membership(community_id=community_id, user_id=user_id)
        for user_id in generated_ids[: content.generated_member_count]
    )
    community = db.session.get_one(Community, community_id)
    if content.has_icon:
        icon = draw_landscape(content.name, PICTURE_SIZE_PIXELS, PICTURE_SIZE_PIXELS)
        community.icon_token = save_picture(icon)
    return community


def seed_role(user_ids: UserIds, community: Community, role: SeedRole) -> str:
    request = CreateRoleRequest(name=role.name, color=role.color, permissions=role.permissions)
    role_id = create_role(community.owner_id, community.id, request).id
    for name in role.members:
        assign_role(community.owner_id, community.id, user_ids[name], role_id)
    return role_id


def seed_channel(community: Community, channel: SeedChannel, highest_role_id: str) -> str:
    request = CreateChannelRequest.model_validate(channel, from_attributes=True)
    channel_id = create_channel(community.owner_id, community.id, request).id
    if permission := channel.restricted_permission:
        overrides_by_role_id = {
            community.id: Override(allow=[], deny=[permission]),
            highest_role_id: Override(allow=[permission], deny=[]),
        }
        for role_id, override in overrides_by_role_id.items():
            set_channel_override(community.owner_id, community.id, channel_id, role_id, override)
    return channel_id


def seed_history(
    user_ids: UserIds, channel_id: str, channel: SeedChannel, mentions: dict[str, str]
) -> None:
    messages = [
        replace(message, body=message.body.format_map(mentions)) for message in channel.messages
    ]
    sent_messages = send_messages(user_ids, channel_id, channel.last_message_age, messages)
    if sent_messages and channel.is_read_by_sam:
        mark_read(user_ids["sam"], channel_id, sent_messages[-1].sequence_number)
