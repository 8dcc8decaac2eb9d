"""Builds the content of a scope's notification from what the user may read now."""

from collections.abc import Collection, Sequence

from sqlalchemy import and_, select, true
from sqlalchemy.orm import aliased

from veranda.channels.access import ChannelAccess, list_channel_access
from veranda.channels.models import Channel
from veranda.communities.models import Membership
from veranda.conversations.models import Conversation
from veranda.core.database import db, is_any_of
from veranda.messages.mentions import ANY_MENTION
from veranda.messages.models import Message
from veranda.notifications.recipients import (
    build_mention_condition,
    build_unread_condition,
    select_subscribers,
)
from veranda.notifications.schemas import MessagesNotificationContent, NotifiedMessage
from veranda.roles.models import Role
from veranda.scopes.access import get_scope_access
from veranda.users.models import User
from veranda.users.schemas import UserSummary

MAX_MESSAGE_COUNT = 6


def build_messages_content(user_id: str, scope_id: str) -> MessagesNotificationContent | None:
    access = get_scope_access(user_id, scope_id)
    community_id = access.community_id if isinstance(access, ChannelAccess) else None
    messages = list_notifying_messages(user_id, scope_id, community_id)
    if not messages:
        return None
    mentioned_ids = {item for message in messages for item in ANY_MENTION.findall(message.body)}
    users = get_users(mentioned_ids | {message.author_id for message in messages}, community_id)
    notified_messages = [serialize_message(item, users[item.author_id]) for item in messages]
    user_names = {item: users[item].display_name for item in mentioned_ids & users.keys()}
    if isinstance(access, ChannelAccess):
        return MessagesNotificationContent(
            kind="messages",
            scope_kind="channel",
            scope_name=access.name,
            messages=notified_messages,
            mention_names=user_names | get_role_and_channel_names(access, mentioned_ids),
        )
    return MessagesNotificationContent(
        kind="messages",
        scope_kind="dm" if access.dm_partner_id else "group",
        scope_name=db.session.scalar(select(Conversation.name).filter_by(id=scope_id)),
        messages=notified_messages,
        mention_names=user_names,
    )


def list_notifying_messages(
    user_id: str, scope_id: str, community_id: str | None
) -> Sequence[Message]:
    subscribers = select_subscribers(scope_id, community_id)
    condition = build_unread_condition(scope_id, subscribers)
    if not db.session.scalar(select(subscribers.c.receives_all).filter_by(user_id=user_id)):
        condition &= build_mention_condition(subscribers)
    newest = aliased(
        Message,
        select(Message)
        .where(condition)
        .order_by(Message.sequence_number.desc())
        .limit(MAX_MESSAGE_COUNT)
        .lateral(),
    )
    return db.session.scalars(
        select(newest)
        .join_from(subscribers, newest, true())
        .where(subscribers.c.user_id == user_id)
        .order_by(newest.sequence_number)
    ).all()


def serialize_message(message: Message, author: UserSummary) -> NotifiedMessage:
    return NotifiedMessage(
        author=author,
        sequence_number=message.sequence_number,
        body=message.body,
        attachment_kind=message.attachment_kind,
        # A missed call is the only system message that notifies.
        missed_call_kind=message.system_event["kind"] if message.system_event else None,
        created_at=message.created_at,
    )


def get_users(user_ids: Collection[str], community_id: str | None) -> dict[str, UserSummary]:
    """Return the users by id, each under their nickname in the community if they have one."""
    is_member = and_(Membership.user_id == User.id, Membership.community_id == community_id)
    rows = db.session.execute(
        select(User, Membership.nickname)
        .outerjoin(Membership, is_member)
        .where(is_any_of(User.id, user_ids))
    )
    users = {}
    for user, nickname in rows:
        users[user.id] = summary = UserSummary.model_validate(user)
        summary.display_name = nickname or summary.display_name
    return users


def get_role_and_channel_names(access: ChannelAccess, ids: Collection[str]) -> dict[str, str]:
    """Omit the channels that the user may not view."""
    if not ids:
        return {}
    roles = db.session.scalars(
        select(Role).where(Role.community_id == access.rules.community_id, is_any_of(Role.id, ids))
    )
    names = {role.id: role.name.removeprefix("@") for role in roles}
    channels = list_channel_access(access.user_id, is_any_of(Channel.id, ids))
    return names | {item.scope_id: item.name for item in channels}
