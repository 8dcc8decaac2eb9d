"""Activity is a view of `Message.mentioned_ids`, so it has no rows of its own to keep current."""

from collections import defaultdict

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased

from veranda.activity.schemas import ActivityItem, ActivityKind, ActivityPage, ActivityQuery
from veranda.channels.access import list_channel_access
from veranda.communities.models import Membership
from veranda.core.database import is_any_of
from veranda.messages.models import HAS_MENTIONS, Message
from veranda.messages.schemas import MessageSchema
from veranda.search.matching import fetch_matching_page
from veranda.sync.service import list_conversation_ids


def list_activity(user_id: str, query: ActivityQuery) -> ActivityPage:
    conditions = [build_mention_condition(user_id), Message.author_id != user_id]
    if query.kind:
        conditions.append(build_kind_condition(user_id, query.kind))
    messages, next_cursor = fetch_matching_page(user_id, query, HAS_MENTIONS, *conditions)
    items = [ActivityItem(kind=get_kind(user_id, message), message=message) for message in messages]
    return ActivityPage(items=items, next_cursor=next_cursor)


def build_mention_condition(user_id: str) -> ColumnElement[bool]:
    """Match the messages that notify the user or one of their roles, in scopes that they view."""
    scope_ids = list_conversation_ids(user_id)
    channel_ids_by_membership = defaultdict(list)
    for access in list_channel_access(user_id):
        scope_ids.append(access.scope_id)
        channel_ids_by_membership[access.membership].append(access.scope_id)
    return or_(
        is_any_of(Message.scope_id, scope_ids) & Message.mentioned_ids.contains([user_id]),
        *(
            build_role_mention_condition(membership, channel_ids)
            for membership, channel_ids in channel_ids_by_membership.items()
        ),
    )


def build_role_mention_condition(
    membership: Membership, channel_ids: list[str]
) -> ColumnElement[bool]:
    return and_(
        is_any_of(Message.scope_id, channel_ids),
        # The id of @everyone is the community's id.
        Message.mentioned_ids.overlap([membership.community_id, *membership.role_ids]),
        Message.created_at >= membership.joined_at,
    )


def build_kind_condition(user_id: str, kind: ActivityKind) -> ColumnElement[bool]:
    original = aliased(Message)
    is_reply = exists().where(original.id == Message.reply_to_id, original.author_id == user_id)
    match kind:
        case ActivityKind.MISSED_CALL:
            return Message.system_event.is_not(None)
        case ActivityKind.REPLY:
            return is_reply
        case ActivityKind.MENTION:
            return Message.system_event.is_(None) & ~is_reply


def get_kind(user_id: str, message: MessageSchema) -> ActivityKind:
    if message.system_event:
        return ActivityKind.MISSED_CALL
    if message.reply_to and message.reply_to.author_id == user_id:
        return ActivityKind.REPLY
    return ActivityKind.MENTION
