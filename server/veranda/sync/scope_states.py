"""Counts a user's unread messages and mentions, in two queries for any number of scopes."""

from collections.abc import Collection
from typing import TypeVarTuple

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    Text,
    and_,
    bindparam,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import array

from veranda.channels.models import Channel
from veranda.communities.models import Membership
from veranda.conversations.models import ConversationMember
from veranda.core.database import (
    IdExpression,
    IdType,
    disable_generic_plans,
    hide_from_indexes,
)
from veranda.core.id_sets import encode_ids, select_ids
from veranda.core.prebuilt import fetch_rows
from veranda.messages.lookup import build_unblocked_condition
from veranda.messages.models import HAS_MENTIONS, Message
from veranda.scopes.models import Scope
from veranda.sync.models import ReadState
from veranda.sync.schemas import ScopeState

ColumnsT = TypeVarTuple("ColumnsT")

MAX_UNREAD_COUNT = 100
# The app shows only whether a channel is unread, and a member may never read most channels.
MAX_CHANNEL_UNREAD_COUNT = 1

USER_ID = bindparam("user_id", type_=IdType)
SCOPE_IDS = select_ids(bindparam("scope_ids", type_=Text))
LAST_READ = func.coalesce(ReadState.last_read_sequence_number, 0)
JOINED_AT = func.coalesce(Membership.joined_at, ConversationMember.joined_at)
# The id of @everyone is the community's id.
HELD_ROLE_IDS = func.array_prepend(Membership.community_id, Membership.role_ids)
IS_COUNTED = and_(
    Message.author_id != USER_ID, Message.deleted_at.is_(None), build_unblocked_condition(USER_ID)
)


def build_own_mention_ids(user_id: IdExpression) -> ColumnElement[list[str]]:
    """Build an array of the user's id and the ids of their roles, including each @everyone."""
    role_ids = select(func.unnest(HELD_ROLE_IDS)).where(Membership.user_id == user_id)
    return func.array_prepend(
        cast(user_id, Text), func.array(role_ids.correlate(None).scalar_subquery())
    )


def join_own_membership(statement: Select[*ColumnsT], scope_id: IdExpression) -> Select[*ColumnsT]:
    """Join the rows that `JOINED_AT` and `HELD_ROLE_IDS` read."""
    return (
        statement.outerjoin(Channel, Channel.id == scope_id)
        .outerjoin(
            Membership,
            and_(Membership.community_id == Channel.community_id, Membership.user_id == USER_ID),
        )
        .outerjoin(
            ConversationMember,
            and_(
                ConversationMember.conversation_id == scope_id,
                ConversationMember.user_id == USER_ID,
            ),
        )
    )


def count_unread(max_count: int | ColumnElement[int]) -> ScalarSelect[int]:
    newest_unread = (
        select(Message.created_at)
        .where(Message.scope_id == Scope.id, Message.sequence_number > LAST_READ, IS_COUNTED)
        .order_by(Message.sequence_number.desc())
        .limit(max_count)
        .correlate_except(Message)
        .subquery()
    )
    # Messages from before the user joined are filtered after the limit, which bounds the scan.
    return (
        select(func.count())
        .select_from(newest_unread)
        .where(newest_unread.c.created_at >= JOINED_AT)
        .correlate_except(newest_unread)
        .scalar_subquery()
    )


UNREAD_COUNT = case(
    (Scope.revision <= LAST_READ, 0),
    (Channel.id.is_(None), count_unread(bindparam("max_count"))),
    else_=count_unread(MAX_CHANNEL_UNREAD_COUNT),
)
SELECT_SCOPE_STATES = (
    join_own_membership(select(Scope.id), Scope.id)
    .add_columns(Channel.community_id, Scope.revision, LAST_READ, UNREAD_COUNT)
    .outerjoin(ReadState, and_(ReadState.scope_id == Scope.id, ReadState.user_id == USER_ID))
    .where(Scope.id.in_(SCOPE_IDS))
    .order_by(Scope.id)
)
SELECT_CHANGED_SCOPE_STATES = SELECT_SCOPE_STATES.where(Scope.revision > LAST_READ)
# Reads the index of mentions once, however many scopes there are.
SELECT_MENTIONS = (
    join_own_membership(select(Message.scope_id), Message.scope_id)
    .add_columns(func.array_agg(Message.sequence_number))
    .where(
        HAS_MENTIONS,
        Message.mentioned_ids.overlap(build_own_mention_ids(USER_ID)),
        hide_from_indexes(Message.scope_id.in_(SCOPE_IDS)),
        # A role counts only in its own community.
        Message.mentioned_ids.overlap(func.array_cat(array([cast(USER_ID, Text)]), HELD_ROLE_IDS)),
        Message.created_at >= JOINED_AT,
        IS_COUNTED,
    )
    .group_by(Message.scope_id)
)


def list_scope_states(
    user_id: str, scope_ids: Collection[str], *, omit_read: bool = False
) -> list[ScopeState]:
    """The caller authorizes `scope_ids`. `omit_read` skips those unchanged since the last read."""
    disable_generic_plans()
    statement = SELECT_CHANGED_SCOPE_STATES if omit_read else SELECT_SCOPE_STATES
    rows = fetch_rows(
        statement, user_id=user_id, scope_ids=encode_ids(scope_ids), max_count=MAX_UNREAD_COUNT
    )
    states = [
        ScopeState(
            scope_id=scope_id,
            community_id=community_id,
            revision=revision,
            last_read_sequence_number=last_read,
            unread_count=unread_count,
            mention_count=0,
        )
        for scope_id, community_id, revision, last_read, unread_count in rows
    ]
    if unread_states := {state.scope_id: state for state in states if state.unread_count}:
        set_mention_counts(user_id, unread_states)
    return states


def set_mention_counts(user_id: str, states_by_scope_id: dict[str, ScopeState]) -> None:
    rows = fetch_rows(SELECT_MENTIONS, user_id=user_id, scope_ids=encode_ids(states_by_scope_id))
    for scope_id, sequence_numbers in rows:
        state = states_by_scope_id[scope_id]
        unread_range = range(state.last_read_sequence_number + 1, state.revision + 1)
        mention_count = sum(number in unread_range for number in sequence_numbers)
        state.mention_count = min(mention_count, MAX_UNREAD_COUNT)
