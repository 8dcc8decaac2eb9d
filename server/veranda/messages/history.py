from collections.abc import Collection

from sqlalchemy import Select, select, true
from sqlalchemy.orm import aliased

from veranda.core.database import db, is_any_of
from veranda.messages.lookup import build_unblocked_condition
from veranda.messages.models import Message
from veranda.messages.schemas import HistoryQuery, MessageChanges, MessagePage, MessageSchema
from veranda.messages.serialization import serialize_for_viewer
from veranda.scopes.access import get_scope_access
from veranda.scopes.models import Scope
from veranda.scopes.service import get_revision
from veranda.users.service import list_user_summaries

MAX_CHANGE_COUNT = 200


def list_messages(user_id: str, scope_id: str, query: HistoryQuery) -> MessagePage:
    visible = select_visible_messages(user_id, scope_id)
    # Read the revision first: a change that commits later is then repeated by sync, not missed.
    revision = get_revision(scope_id)
    if query.around is not None:
        older, has_older = fetch_older(visible, query.around, query.limit // 2)
        newer, has_newer = fetch_newer(visible, query.around - 1, query.limit - len(older))
        messages = older + newer
    elif query.after is not None:
        messages, has_newer = fetch_newer(visible, query.after, query.limit)
        has_older = query.after > 0
    else:
        messages, has_older = fetch_older(visible, query.before, query.limit)
        has_newer = query.before is not None
    return MessagePage(
        messages=serialize_for_viewer(messages, user_id),
        authors=list_user_summaries({message.author_id for message in messages}),
        revision=revision,
        has_older=has_older,
        has_newer=has_newer,
    )


def list_changes(user_id: str, scope_id: str, since_revision: int) -> MessageChanges:
    visible = select_visible_messages(user_id, scope_id)
    revision = get_revision(scope_id)
    messages, has_more = fetch_messages(
        visible.where(Message.revision > since_revision).order_by(Message.revision),
        MAX_CHANGE_COUNT,
    )
    return MessageChanges(
        messages=serialize_for_viewer(messages, user_id),
        revision=messages[-1].revision if has_more else revision,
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


def select_visible_messages(user_id: str, scope_id: str) -> Select[Message]:
    access = get_scope_access(user_id, scope_id)
    return select(Message).where(
        Message.scope_id == access.scope_id, build_unblocked_condition(user_id)
    )


def fetch_older(
    statement: Select[Message], before: int | None, limit: int
) -> tuple[list[Message], bool]:
    if before is not None:
        statement = statement.where(Message.sequence_number < before)
    messages, has_more = fetch_messages(statement.order_by(Message.sequence_number.desc()), limit)
    return messages[::-1], has_more


def fetch_newer(statement: Select[Message], after: int, limit: int) -> tuple[list[Message], bool]:
    return fetch_messages(
        statement.where(Message.sequence_number > after).order_by(Message.sequence_number), limit
    )


def fetch_messages(statement: Select[Message], limit: int) -> tuple[list[Message], bool]:
    """Return up to `limit` messages, and whether more match."""
    messages = list(db.session.scalars(statement.limit(limit + 1)))
    return messages[:limit], len(messages) > limit
