"""Counts a user's unread messages and mentions, in one query for any number of scopes."""

from collections.abc import Collection

from sqlalchemy import ColumnExpressionArgument, ScalarSelect, and_, func, select
from sqlalchemy.dialects.postgresql import array

from veranda.channels.models import Channel
from veranda.communities.models import Membership
from veranda.conversations.models import ConversationMember
from veranda.core.database import db, is_any_of
from veranda.messages.lookup import build_unblocked_condition
from veranda.messages.models import HAS_MENTIONS, Message
from veranda.scopes.models import Scope
from veranda.sync.models import ReadState
from veranda.sync.schemas import ScopeState

MAX_UNREAD_COUNT = 100

last_read_sequence_number = func.coalesce(ReadState.last_read_sequence_number, 0)
joined_at = func.coalesce(Membership.joined_at, ConversationMember.joined_at)


def list_scope_states(user_id: str, scope_ids: Collection[str]) -> list[ScopeState]:
    """The caller authorizes `scope_ids`."""
    own_mention_ids = func.array_cat(array([Channel.community_id, user_id]), Membership.role_ids)
    mentions_user = and_(HAS_MENTIONS, Message.mentioned_ids.overlap(own_mention_ids))
    rows = db.session.execute(
        select(
            Scope.id.label("scope_id"),
            Channel.community_id,
            Scope.revision,
            last_read_sequence_number.label("last_read_sequence_number"),
            count_unread(user_id).label("unread_count"),
            count_unread(user_id, mentions_user).label("mention_count"),
        )
        .select_from(Scope)
        .outerjoin(ReadState, and_(ReadState.scope_id == Scope.id, ReadState.user_id == user_id))
        .outerjoin(Channel, Channel.id == Scope.id)
        .outerjoin(
            Membership,
            and_(Membership.community_id == Channel.community_id, Membership.user_id == user_id),
        )
        .outerjoin(
            ConversationMember,
            and_(
                ConversationMember.conversation_id == Scope.id,
                ConversationMember.user_id == user_id,
            ),
        )
        .where(is_any_of(Scope.id, scope_ids))
        .order_by(Scope.id)
    )
    return [ScopeState.model_validate(row) for row in rows]


def count_unread(user_id: str, *conditions: ColumnExpressionArgument[bool]) -> ScalarSelect[int]:
    newest_unread = (
        select(Message.created_at)
        .where(
            Message.scope_id == Scope.id,
            Message.sequence_number > last_read_sequence_number,
            Message.author_id != user_id,
            Message.deleted_at.is_(None),
            build_unblocked_condition(user_id),
            *conditions,
        )
        .order_by(Message.sequence_number.desc())
        .limit(MAX_UNREAD_COUNT)
        .correlate_except(Message)
        .subquery()
    )
    # Messages from before the user joined are filtered after the limit, which bounds the scan.
    return (
        select(func.count())
        .select_from(newest_unread)
        .where(newest_unread.c.created_at >= joined_at)
        .correlate_except(newest_unread)
        .scalar_subquery()
    )
