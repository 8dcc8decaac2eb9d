import time
from datetime import timedelta
from functools import lru_cache

from celery import shared_task
from sqlalchemy import delete, exists

from veranda.communities.models import Community
from veranda.core.adapters import get_adapters
from veranda.core.background import enqueue_task
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.notifications import message_dispatch
from veranda.notifications.models import Notification, NotificationSetting
from veranda.notifications.service import withdraw_notifications
from veranda.scopes.models import Scope

# Also gives a device that has the chat open time to mark a message read before others alert.
BATCH_WINDOW_SECONDS = 1
NOTIFICATION_LIFETIME = timedelta(days=30)


def schedule_dispatch(scope_id: str) -> None:
    """Call after a change commits. Each process enqueues one task per scope and batch window."""
    enqueue_dispatch_once(scope_id, int(time.monotonic() // BATCH_WINDOW_SECONDS))


@lru_cache(maxsize=1024)
def enqueue_dispatch_once(scope_id: str, _window_index: int) -> None:
    # The task starts after the window has ended, so it sees every change of that window.
    get_adapters().task_queue.enqueue(dispatch_pushes.s(scope_id), BATCH_WINDOW_SECONDS)


@shared_task
def dispatch_pushes(scope_id: str) -> None:
    message_dispatch.dispatch_scope_changes(scope_id)


@shared_task
def dispatch_overdue_pushes() -> None:
    """Replace the `dispatch_pushes` tasks that were lost."""
    for scope_id in message_dispatch.list_undispatched_scope_ids():
        enqueue_task(dispatch_pushes.s(scope_id))


@shared_task
def withdraw_expired_notifications() -> None:
    withdraw_notifications(Notification.raised_at < get_utc_now() - NOTIFICATION_LIFETIME)


@shared_task
def delete_orphaned_notification_settings() -> None:
    db.session.execute(
        delete(NotificationSetting).where(
            ~exists().where(Scope.id == NotificationSetting.target_id),
            ~exists().where(Community.id == NotificationSetting.target_id),
        )
    )


SCHEDULE = [
    (dispatch_overdue_pushes, timedelta(seconds=30)),
    (withdraw_expired_notifications, timedelta(hours=6)),
    (delete_orphaned_notification_settings, timedelta(hours=6)),
]
