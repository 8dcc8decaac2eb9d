from collections.abc import Collection

from sqlalchemy import ClauseElement, bindparam, select, true
from sqlalchemy.orm import aliased

from veranda.core.database import db, is_any_of
from veranda.core.prebuilt import fetch_dicts
from veranda.core.schemas import MAX_COUNTER
from veranda.messages.lookup import build_unblocked_condition
from veranda.messages.models import Message
from veranda.messages.schemas import HistoryQuery, MessageChanges, MessagePage, MessageSchema
from veranda.messages.serialization import (
    SERIALIZED_COLUMNS,
    MessageRow,
    serialize_for_viewer,
    serialize_visible_rows,
)
from veranda.scopes.access import ScopeAccess, get_scope_access
from veranda.scopes.models import Scope
from veranda.users.models import User
from veranda.users.schemas import UserSummary
from veranda.users.summaries import SUMMARY_COLUMNS, build_user_summary

MAX_CHANGE_COUNT = 200

SELECT_VISIBLE = (
    select(*SERIALIZED_COLUMNS)
    .where(Message.scope_id == bindparam("scope_id"))
    .where(build_unblocked_condition(bindparam("viewer_id")))
    .limit(bindparam("limit"))
)
SELECT_PAGE = SELECT_VISIBLE.add_columns(*SUMMARY_COLUMNS).join(User, User.id == Message.author_id)
SELECT_OLDER = SELECT_PAGE.where(Message.sequence_number < bindparam("anchor")).order_by(
    Message.sequence_number.desc()
)
SELECT_NEWER = SELECT_PAGE.where(Message.sequence_number > bindparam("anchor")).order_by(
    Message.sequence_number
)
SELECT_CHANGED = SELECT_VISIBLE.where(Message.revision > bindparam("anchor")).order_by(
    Message.revision
)


def list_messages(user_id: str, scope_id: str, query: HistoryQuery) -> MessagePage:
    access = get_scope_access(user_id, scope_id)
    if query.around is not None:
        older, has_older = fetch_older(access, query.around, query.limit // 2)
        newer_limit = query.limit - len(older)
        newer, has_newer = fetch_page(SELECT_NEWER, access, query.around - 1, newer_limit)
        rows = older + newer
    elif query.after is not None:
        rows, has_newer = fetch_page(SELECT_NEWER, access, query.after, query.limit)
        has_older = query.after > 0
    else:
        before = MAX_COUNTER if query.before is None else query.before
        rows, has_older = fetch_older(access, before, query.limit)
        has_newer = query.before is not None
    return MessagePage(
        messages=serialize_visible_rows(rows, access.hidden_user_ids),
        authors=list_authors(rows),
        # Read before the rows, so sync repeats a change that committed in between.
        revision=access.revision,
        has_older=has_older,
        has_newer=has_newer,
    )


def list_authors(rows: list[MessageRow]) -> list[UserSummary]:
    rows_by_author_id = {row["author_id"]: row for row in rows}
    return [build_user_summary(user_id, row) for user_id, row in sorted(rows_by_author_id.items())]


def list_changes(user_id: str, scope_id: str, since_revision: int) -> MessageChanges:
    access = get_scope_access(user_id, scope_id)
    rows, has_more = fetch_page(SELECT_CHANGED, access, since_revision, MAX_CHANGE_COUNT)
    return MessageChanges(
        messages=serialize_visible_rows(rows, access.hidden_user_ids),
        revision=rows[-1]["revision"] if has_more else access.revision,
        has_more=has_more,
    )


def get_last_messages(scope_ids: Collection[str], viewer_id: str) -> dict[str, MessageSchema]:
    """Return the newest visible message by scope id. The caller authorizes `scope_ids`."""
    newest = (
        select(Message)
        .where(Message.scope_id == Scope.id, build_unblocked_condition(viewer_id))
        .order_by(Message.sequence_number.desc())
        .limit(1)
        .lateral()
    )
    messages = db.session.scalars(
        select(aliased(Message, newest))
        .select_from(Scope)
        .join(newest, true())
        .where(is_any_of(Scope.id, scope_ids))
    ).all()
    return {message.scope_id: message for message in serialize_for_viewer(messages, viewer_id)}


def fetch_older(access: ScopeAccess, before: int, limit: int) -> tuple[list[MessageRow], bool]:
    rows, has_more = fetch_page(SELECT_OLDER, access, before, limit)
    return rows[::-1], has_more


def fetch_page(
    statement: ClauseElement, access: ScopeAccess, anchor: int, limit: int
) -> tuple[list[MessageRow], bool]:
    """Return up to `limit` messages beyond `anchor`, and whether there are more."""
    rows = fetch_dicts(
        statement,
        scope_id=access.scope_id,
        viewer_id=access.user_id,
        anchor=anchor,
        limit=limit + 1,
    )
    return rows[:limit], len(rows) > limit
