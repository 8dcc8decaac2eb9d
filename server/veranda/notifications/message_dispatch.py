"""Turns the changes to a scope's messages into pushes, outside the transaction that made them.

The messages table is the log and `PushCursor` is the position in it. A send therefore writes
nothing for push, and a lost task delays pushes but loses none.
"""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, exists, func, literal, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from veranda.channels.access import list_viewer_ids
from veranda.channels.models import Channel
from veranda.channels.rules import find_channel_rules
from veranda.communities.models import Membership
from veranda.core.database import db, is_any_of
from veranda.messages.models import Message
from veranda.notifications.models import Notification, NotificationKind, PushCursor, PushDevice
from veranda.notifications.push_queue import enqueue_pushes
from veranda.notifications.recipients import (
    build_mention_condition,
    build_unread_condition,
    select_subscribers,
)
from veranda.notifications.service import raise_notification
from veranda.scopes.models import Scope
from veranda.scopes.service import get_revision


def dispatch_scope_changes(scope_id: str) -> None:
    cursor = lock_cursor(scope_id)
    revision = get_revision(scope_id)
    if cursor is None or cursor >= revision:
        return
    notify_new_messages(scope_id, Message.sequence_number.between(cursor + 1, revision))
    if has_rewritten_messages(scope_id, cursor):
        enqueue_pushes(Notification.subject_id == scope_id)
    db.session.execute(update(PushCursor).filter_by(scope_id=scope_id).values(revision=revision))


def list_undispatched_scope_ids() -> Sequence[str]:
    return db.session.scalars(
        select(Scope.id)
        .outerjoin(PushCursor)
        .where(Scope.revision > func.coalesce(PushCursor.revision, 0))
    ).all()


def lock_cursor(scope_id: str) -> int | None:
    """Return None if the scope has been deleted."""
    scope = (
        select(Scope.id, literal(0))
        .where(Scope.id == scope_id)
        .with_for_update(read=True, key_share=True)
    )
    return db.session.scalar(
        insert(PushCursor)
        .from_select(["scope_id", "revision"], scope)
        .on_conflict_do_update(index_elements=["scope_id"], set_={"revision": PushCursor.revision})
        .returning(PushCursor.revision)
    )


def has_rewritten_messages(scope_id: str, cursor: int) -> bool:
    """Whether a device may be displaying text that was edited or deleted after `cursor`."""
    rewritten = exists().where(
        Message.scope_id == scope_id,
        Message.revision > cursor,
        or_(Message.edited_at.is_not(None), Message.deleted_at.is_not(None)),
    )
    return bool(db.session.scalar(select(rewritten)))


def notify_new_messages(scope_id: str, is_new: ColumnElement[bool]) -> None:
    newest_sequence_number = db.session.scalar(
        select(func.max(Message.sequence_number)).where(Message.scope_id == scope_id, is_new)
    )
    if newest_sequence_number is None:
        return
    channel = db.session.get(Channel, scope_id)
    community_id = channel.community_id if channel else None
    user_ids = list_notified_user_ids(scope_id, community_id, is_new)
    if channel and user_ids and (rules := find_channel_rules(scope_id)):
        user_ids = list_viewer_ids(rules, is_any_of(Membership.user_id, user_ids))
    raise_notification(
        NotificationKind.MESSAGES,
        scope_id,
        user_ids,
        community_id=community_id,
        sequence_number=newest_sequence_number,
    )


def list_notified_user_ids(
    scope_id: str, community_id: str | None, is_new: ColumnElement[bool]
) -> Sequence[str]:
    subscribers = select_subscribers(scope_id, community_id)
    mentioned_ids = db.session.scalars(
        select(func.unnest(Message.mentioned_ids))
        .where(Message.scope_id == scope_id, is_new)
        .distinct()
    ).all()
    has_message = exists().where(is_new, build_unread_condition(scope_id, subscribers))
    has_mention = and_(
        # Excludes most members of a channel without running the subquery for each.
        subscribers.c.mention_ids.overlap(mentioned_ids),
        has_message.where(build_mention_condition(subscribers)),
    )
    return db.session.scalars(
        select(subscribers.c.user_id).where(
            subscribers.c.user_id.in_(select(PushDevice.user_id)),
            or_(and_(subscribers.c.receives_all, has_message), has_mention),
        )
    ).all()
