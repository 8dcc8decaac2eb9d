"""Fetches the newest messages that meet a condition, quickly for few matches and for many.

Many matches are best found by reading the newest rows, and few through an index. The planner
cannot estimate how many rows a word prefix matches, and its wrong choice reads the whole table,
so the first plan is tried on a bounded number of rows before the second.
"""

from collections.abc import Collection, Sequence

from sqlalchemy import ColumnElement, ColumnExpressionArgument, and_, func, select, true

from veranda.core.database import db, disable_generic_plans, hide_from_indexes, is_any_of
from veranda.core.id_sets import encode_ids, select_ids
from veranda.core.pagination import PageQuery, split_page
from veranda.messages.lookup import build_unblocked_condition
from veranda.messages.models import Message
from veranda.messages.schemas import MessageSchema
from veranda.messages.serialization import serialize_for_viewer
from veranda.scopes.models import Scope

RECENT_ROW_COUNT = 10_000


def fetch_matching_page(
    viewer_id: str,
    scope_ids: Collection[str],
    query: PageQuery,
    *conditions: ColumnExpressionArgument[bool],
    is_selective: bool = False,
) -> tuple[list[MessageSchema], str | None]:
    """Return a page and the next cursor. The caller authorizes `scope_ids`.

    Pass `is_selective` if an index narrows `conditions` to a small share of all messages.
    """
    is_match = and_(*conditions, Message.deleted_at.is_(None), build_unblocked_condition(viewer_id))
    message_ids = find_matching_ids(scope_ids, is_match, query, is_selective=is_selective)
    page_ids, next_cursor = split_page(message_ids, query.limit, get_cursor=str)
    messages = db.session.scalars(
        select(Message).where(is_any_of(Message.id, page_ids)).order_by(Message.id.desc())
    ).all()
    return serialize_for_viewer(messages, viewer_id), next_cursor


def find_matching_ids(
    scope_ids: Collection[str],
    is_match: ColumnElement[bool],
    query: PageQuery,
    *,
    is_selective: bool,
) -> Sequence[str]:
    is_in_scopes = is_any_of(Message.scope_id, scope_ids)
    is_before_cursor = Message.id < query.cursor if query.cursor else true()
    row_count = query.limit + 1
    disable_generic_plans()
    if is_selective:
        is_in_scopes = hide_from_indexes(Message.scope_id.in_(select_ids(encode_ids(scope_ids))))
    elif estimate_message_count(scope_ids) <= RECENT_ROW_COUNT:
        # Reading every row of small scopes is faster than reading a common word's index entries.
        is_match = hide_from_indexes(is_match)
    else:
        message_ids = scan_recent_rows(is_in_scopes & is_match, is_before_cursor, row_count)
        if len(message_ids) == row_count:
            return message_ids
    return sort_all_matches(is_in_scopes & is_match & is_before_cursor, row_count)


def estimate_message_count(scope_ids: Collection[str]) -> int:
    """Return an upper bound: each message takes at least one revision."""
    return (
        db.session.scalar(select(func.sum(Scope.revision)).where(is_any_of(Scope.id, scope_ids)))
        or 0
    )


def scan_recent_rows(
    is_match: ColumnElement[bool], is_before_cursor: ColumnElement[bool], row_count: int
) -> Sequence[str]:
    recent = (
        select(Message.id, is_match.label("is_match"))
        .where(is_before_cursor)
        .order_by(Message.id.desc())
        .limit(RECENT_ROW_COUNT)
        .subquery()
    )
    return db.session.scalars(
        select(recent.c.id).where(recent.c.is_match).order_by(recent.c.id.desc()).limit(row_count)
    ).all()


def sort_all_matches(is_match: ColumnElement[bool], row_count: int) -> Sequence[str]:
    # MATERIALIZED hides the order and the limit, which would favor a scan of the primary key.
    matches = select(Message.id).where(is_match).cte().prefix_with("MATERIALIZED")
    return db.session.scalars(
        select(matches.c.id).order_by(matches.c.id.desc()).limit(row_count)
    ).all()
