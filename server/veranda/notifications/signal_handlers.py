"""Raises, refreshes and withdraws notifications as other domains change."""

from collections.abc import Collection
from functools import partial

from veranda.auth.sessions import auth_sessions_ending
from veranda.calls.ringing import ringing_started, ringing_stopped
from veranda.communities.changes import access_changed, channels_deleting
from veranda.core.database import is_any_of, run_after_commit
from veranda.friends.service import friend_request_created, friend_request_resolved
from veranda.notifications.devices import disconnect_devices
from veranda.notifications.models import Notification, NotificationKind
from veranda.notifications.push_queue import enqueue_pushes
from veranda.notifications.service import (
    apply_read_cursor,
    raise_notification,
    withdraw_notifications,
)
from veranda.notifications.tasks import schedule_dispatch
from veranda.reports.delivery import report_closed, report_opened
from veranda.reports.models import Report
from veranda.scopes.service import scope_revised
from veranda.sync.service import scope_read
from veranda.users.signals import user_access_changed

auth_sessions_ending.connect(disconnect_devices)


@scope_revised.connect
def schedule_message_pushes(scope_id: str) -> None:
    run_after_commit(partial(schedule_dispatch, scope_id))


@scope_read.connect
def clear_read_messages(scope_id: str, user_id: str, cursor: int) -> None:
    apply_read_cursor(user_id, scope_id, cursor)


@ringing_started.connect
def notify_callees(call_id: str, user_ids: Collection[str]) -> None:
    raise_notification(NotificationKind.CALL, call_id, user_ids)


@ringing_stopped.connect
def withdraw_call(call_id: str, user_ids: Collection[str]) -> None:
    withdraw_notifications(
        Notification.subject_id == call_id, is_any_of(Notification.user_id, user_ids)
    )


@friend_request_created.connect
def notify_addressee(friendship_id: str, addressee_id: str) -> None:
    raise_notification(NotificationKind.FRIEND_REQUEST, friendship_id, [addressee_id])


@friend_request_resolved.connect
@report_closed.connect
def withdraw_subject(subject_id: str) -> None:
    withdraw_notifications(Notification.subject_id == subject_id)


@channels_deleting.connect
def withdraw_channels(channel_ids: list[str]) -> None:
    withdraw_notifications(is_any_of(Notification.subject_id, channel_ids))


@report_opened.connect
def notify_reviewers(report: Report, reviewer_ids: Collection[str]) -> None:
    raise_notification(
        NotificationKind.REPORT, report.id, reviewer_ids, community_id=report.community_id
    )


@user_access_changed.connect
def refresh_user_notifications(user_id: str) -> None:
    enqueue_pushes(Notification.user_id == user_id)


@access_changed.connect
def refresh_community_notifications(community_id: str, user_id: str | None) -> None:
    user_conditions = [Notification.user_id == user_id] if user_id else []
    enqueue_pushes(Notification.community_id == community_id, *user_conditions)
