"""Raises and withdraws notifications, in a fixed number of statements for any number of users."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, cast, delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from veranda.core.clock import get_utc_now
from veranda.core.database import db, is_any_of
from veranda.notifications.models import Notification, NotificationKind, PushDevice
from veranda.notifications.push_queue import enqueue_pushes


def raise_notification(
    kind: NotificationKind,
    subject_id: str,
    user_ids: Collection[str],
    *,
    community_id: str | None = None,
    sequence_number: int | None = None,
) -> None:
    """Alert every registered device of `user_ids`."""
    if not user_ids:
        return
    values = {
        "subject_id": subject_id,
        "kind": kind,
        "community_id": community_id,
        "sequence_number": sequence_number,
        "raised_at": get_utc_now(),
    }
    constants = [cast(value, Notification.__table__.c[name].type) for name, value in values.items()]
    rows = (
        select(PushDevice.user_id, *constants)
        .where(is_any_of(PushDevice.user_id, user_ids))
        .distinct()
        .order_by(PushDevice.user_id)
    )
    db.session.execute(
        insert(Notification)
        .from_select(["user_id", *values], rows)
        .on_conflict_do_update(index_elements=["user_id", "subject_id"], set_=values)
    )
    enqueue_pushes(Notification.subject_id == subject_id, is_any_of(Notification.user_id, user_ids))


def withdraw_notifications(*conditions: ColumnElement[bool]) -> None:
    """Clear the matching notifications from every device."""
    enqueue_pushes(*conditions)
    delete_notifications(*conditions)


def apply_read_cursor(user_id: str, scope_id: str, cursor: int) -> None:
    is_match = (Notification.user_id == user_id) & (Notification.subject_id == scope_id)
    if enqueue_pushes(is_match):
        delete_notifications(is_match, Notification.sequence_number <= cursor)


def delete_notifications(*conditions: ColumnElement[bool]) -> None:
    """Skip a locked row: it is being raised again, and waiting for it could deadlock."""
    key = (Notification.user_id, Notification.subject_id)
    unlocked = select(*key).where(*conditions).with_for_update(skip_locked=True).correlate(None)
    db.session.execute(delete(Notification).where(tuple_(*key).in_(unlocked)))
