"""Which messages notify whom. Queueing a push and building its content share these rules."""

from typing import Any

from sqlalchemy import ColumnElement, Select, Subquery, and_, exists, func, or_, select, true
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from veranda.communities.models import Membership
from veranda.conversations.models import ConversationMember
from veranda.core.database import IdExpression
from veranda.messages.models import HAS_MENTIONS, Message
from veranda.notifications.models import NotificationLevel, NotificationSetting
from veranda.notifications.settings import build_mute_condition
from veranda.privacy.policy import build_block_condition
from veranda.sync.models import ReadState


def select_subscribers(scope_id: IdExpression, community_id: IdExpression | None) -> Subquery:
    """Select the members who have not silenced the scope. The caller checks `view_channel`."""
    if community_id is not None:
        members = select_channel_members(scope_id, community_id).subquery()
    else:
        members = select_conversation_members(scope_id).subquery()
    is_muted = exists().where(
        NotificationSetting.user_id == members.c.user_id,
        NotificationSetting.target_id.in_([scope_id, community_id]),
        build_mute_condition(),
    )
    read_cursor = func.coalesce(ReadState.last_read_sequence_number, 0)
    return (
        select(members, read_cursor.label("read_cursor"))
        .outerjoin_from(
            members,
            ReadState,
            and_(ReadState.user_id == members.c.user_id, ReadState.scope_id == scope_id),
        )
        .where(~is_muted)
        .subquery()
    )


def select_conversation_members(conversation_id: IdExpression) -> Select[*tuple[Any, ...]]:
    return select(
        ConversationMember.user_id,
        ConversationMember.joined_at,
        true().label("receives_all"),
        array([ConversationMember.user_id]).label("mention_ids"),
    ).where(ConversationMember.conversation_id == conversation_id)


def select_channel_members(
    channel_id: IdExpression, community_id: IdExpression
) -> Select[*tuple[Any, ...]]:
    channel_setting, community_setting = aliased(NotificationSetting), aliased(NotificationSetting)
    level = func.coalesce(
        channel_setting.level, community_setting.level, NotificationLevel.MENTIONS.value
    )
    # The id of @everyone is the community's.
    mention_ids = Membership.role_ids.concat(array([Membership.user_id, Membership.community_id]))
    members = select(
        Membership.user_id,
        Membership.joined_at,
        (level == NotificationLevel.ALL).label("receives_all"),
        mention_ids.label("mention_ids"),
    ).where(Membership.community_id == community_id, level != NotificationLevel.NOTHING)
    for setting, target_id in ((channel_setting, channel_id), (community_setting, community_id)):
        is_match = and_(setting.user_id == Membership.user_id, setting.target_id == target_id)
        members = members.outerjoin_from(Membership, setting, is_match)
    return members


def build_unread_condition(scope_id: IdExpression, subscribers: Subquery) -> ColumnElement[bool]:
    """True for each `Message` row that notifies a subscriber who `receives_all`."""
    is_missed_call = and_(
        Message.system_event["outcome"].astext == "missed",
        # A call entry mentions only the users for whom the call rang out.
        build_mention_condition(subscribers),
    )
    return and_(
        Message.scope_id == scope_id,
        Message.sequence_number > subscribers.c.read_cursor,
        Message.created_at >= subscribers.c.joined_at,
        Message.author_id != subscribers.c.user_id,
        Message.deleted_at.is_(None),
        or_(Message.system_event.is_(None), is_missed_call),
        ~build_block_condition(Message.author_id, subscribers.c.user_id),
    )


def build_mention_condition(subscribers: Subquery) -> ColumnElement[bool]:
    """The additional condition for every other subscriber. It can use the index of mentions."""
    return and_(HAS_MENTIONS, Message.mentioned_ids.overlap(subscribers.c.mention_ids))
