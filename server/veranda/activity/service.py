"""Activity is a view of `Message.mentioned_ids`, so it has no rows of its own to keep current."""

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased

from veranda.activity.schemas import ActivityItem, ActivityKind, ActivityPage, ActivityQuery
from veranda.channels.models import Channel
from veranda.communities.models import Membership
from veranda.messages.models import HAS_MENTIONS, Message
from veranda.messages.schemas import MessageSchema
from veranda.search.matching import fetch_matching_page
from veranda.sync.scope_states import HELD_ROLE_IDS, build_own_mention_ids
from veranda.sync.service import list_visible_scope_ids


def list_activity(user_id: str, query: ActivityQuery) -> ActivityPage:
    conditions = [build_mention_condition(user_id), Message.author_id != user_id]
    if query.kind:
        conditions.append(build_kind_condition(user_id, query.kind))
    scope_ids = list_visible_scope_ids(user_id)
    messages, next_cursor = fetch_matching_page(
        user_id, scope_ids, query, HAS_MENTIONS, *conditions, is_selective=True
    )
    items = [ActivityItem(kind=get_kind(user_id, message), message=message) for message in messages]
    return ActivityPage(items=items, next_cursor=next_cursor)


def build_mention_condition(user_id: str) -> ColumnElement[bool]:
    """Match the messages that notify the user, or one of their roles in that role's community."""
    mentions_held_role = exists().where(
        Channel.id == Message.scope_id,
        Membership.community_id == Channel.community_id,
        Membership.user_id == user_id,
        Membership.joined_at <= Message.created_at,
        Message.mentioned_ids.overlap(HELD_ROLE_IDS),
    )
    return and_(
        # The next condition implies this one, which lets the planner use the index.
        Message.mentioned_ids.overlap(build_own_mention_ids(user_id)),
        or_(Message.mentioned_ids.contains([user_id]), mentions_held_role),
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
