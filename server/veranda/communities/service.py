from sqlalchemy import select

from veranda.audit.models import AuditAction
from veranda.audit.service import record_audit_entry
from veranda.channels.models import Channel, ChannelKind
from veranda.channels.ordering import list_channels
from veranda.channels.service import erase_channels, list_visible_channels
from veranda.communities.access import (
    get_community_access,
    get_membership,
    lock_community_access,
    lock_community_for_edit,
    require_owner,
)
from veranda.communities.changes import (
    access_changed,
    count_members,
    list_connected_member_ids,
    publish_access_change,
    publish_community_update,
    request_sync,
)
from veranda.communities.errors import CommunityNameMismatchError
from veranda.communities.events import CommunityRemoveEvent
from veranda.communities.member_list import count_online_members
from veranda.communities.membership import add_member
from veranda.communities.models import Community, Membership
from veranda.communities.schemas import CommunitySchema, CommunitySummary
from veranda.core.database import db, release_connection
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.pictures.schemas import PictureUpload
from veranda.pictures.service import delete_picture, save_uploaded_picture
from veranda.realtime.events import publish_event
from veranda.roles.service import create_everyone_role, serialize_role
from veranda.scopes.service import create_scope

CREATE_COMMUNITY_LIMIT = RateLimit("create_community", count=20, minutes=60)
# Name, kind and category.
INITIAL_CHANNELS = [
    ("general", ChannelKind.TEXT, "Text channels"),
    ("Lounge", ChannelKind.VOICE, "Voice channels"),
]


def create_community(owner_id: str, name: str) -> CommunitySchema:
    enforce_rate_limit(CREATE_COMMUNITY_LIMIT, owner_id)
    community = Community(name=name, owner_id=owner_id)
    db.session.add(community)
    db.session.flush()
    create_everyone_role(community.id)
    for position, (channel_name, kind, category) in enumerate(INITIAL_CHANNELS):
        db.session.add(
            Channel(
                id=create_scope(),
                community_id=community.id,
                name=channel_name,
                kind=kind,
                category=category,
                position=position,
            )
        )
    add_member(community.id, owner_id)
    return get_community(owner_id, community.id)


def list_communities(user_id: str) -> list[CommunitySummary]:
    """Return the user's communities in the order joined. `add_member` bounds their number."""
    communities = db.session.scalars(
        select(Community)
        .join(Membership)
        .where(Membership.user_id == user_id)
        .order_by(Membership.joined_at, Community.id)
    )
    return [CommunitySummary.model_validate(community) for community in communities]


def get_community(user_id: str, community_id: str) -> CommunitySchema:
    access = get_community_access(user_id, community_id)
    return CommunitySchema(
        **dict(CommunitySummary.model_validate(access.community)),
        member_count=count_members(community_id),
        online_count=count_online_members(access),
        roles=[serialize_role(access, role) for role in access.roles],
        channels=list_visible_channels(access),
        permissions=sorted(access.permissions),
        nickname=access.membership.nickname,
        timeout_until=access.timeout_until,
    )


def rename_community(owner_id: str, community_id: str, name: str) -> CommunitySummary:
    access = lock_community_for_edit(owner_id, community_id)
    require_owner(access)
    access.community.name = name
    record_audit_entry(access, AuditAction.COMMUNITY_RENAME, subject_name=name)
    publish_community_update(community_id)
    return CommunitySummary.model_validate(access.community)


def set_community_icon(
    owner_id: str, community_id: str, upload: PictureUpload | None
) -> CommunitySummary:
    """Replace the icon with `upload`, or remove it if `upload` is None."""
    # Decoding is slow, so it precedes the lock.
    icon_token = save_icon(owner_id, community_id, upload) if upload else None
    access = lock_community_for_edit(owner_id, community_id)
    require_owner(access)
    delete_picture(access.community.icon_token)
    access.community.icon_token = icon_token
    record_audit_entry(access, AuditAction.COMMUNITY_ICON_UPDATE)
    publish_community_update(community_id)
    return CommunitySummary.model_validate(access.community)


def save_icon(owner_id: str, community_id: str, upload: PictureUpload) -> str:
    require_owner(get_community_access(owner_id, community_id))
    release_connection()
    # The community can change during the decoding, so the session must not reuse its copy.
    db.session.expire_all()
    return save_uploaded_picture(owner_id, upload)


def transfer_ownership(owner_id: str, community_id: str, new_owner_id: str) -> None:
    access = lock_community_for_edit(owner_id, community_id)
    require_owner(access)
    access.community.owner_id = get_membership(community_id, new_owner_id).user_id
    record_audit_entry(access, AuditAction.OWNERSHIP_TRANSFER, target_user_id=new_owner_id)
    publish_access_change(community_id)


def delete_community(owner_id: str, community_id: str, typed_name: str) -> None:
    access = lock_community_access(owner_id, community_id)
    require_owner(access)
    if typed_name != access.community.name:
        raise CommunityNameMismatchError(f"name is not the name of community {community_id}")
    erase_channels(list_channels(community_id))
    # This disables cached plans. Any earlier, each deleted message would replan its foreign keys.
    recipient_ids = list_connected_member_ids(community_id)
    delete_picture(access.community.icon_token)
    db.session.delete(access.community)
    db.session.flush()
    access_changed.send(community_id, user_id=None)
    publish_event(CommunityRemoveEvent(community_id=community_id), recipient_ids)
    request_sync(recipient_ids)
