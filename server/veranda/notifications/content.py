"""Builds a notification when a device fetches it, so current permissions and blocks apply."""

import math

from sqlalchemy import select

from veranda.calls.models import Call
from veranda.calls.ringing import RING_TIMEOUT, has_ring_timed_out
from veranda.communities.models import Community
from veranda.conversations.models import Conversation
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.core.errors import ApiError, NotFoundError
from veranda.friends.models import Friendship, FriendshipStatus
from veranda.notifications import schemas
from veranda.notifications.message_content import build_messages_content
from veranda.notifications.models import Notification, NotificationKind
from veranda.reports.models import Report, ReportStatus
from veranda.reports.reviewers import get_reviewer
from veranda.users.schemas import UserSummary
from veranda.users.service import get_user


def get_notification(user_id: str, subject_id: str) -> schemas.NotificationDetails:
    """Raise `NotFoundError` if the user's devices should display nothing about the subject."""
    notification = db.session.get(Notification, (user_id, subject_id))
    if notification is None or (content := build_content(notification)) is None:
        raise NotFoundError(f"no notification has the subject {subject_id}")
    community_id = notification.community_id
    community = db.session.get(Community, community_id) if community_id else None
    return schemas.NotificationDetails(
        subject_id=subject_id,
        raised_at=notification.raised_at,
        community_id=community_id,
        community_name=community.name if community else None,
        content=content,
    )


def build_content(notification: Notification) -> schemas.NotificationContent | None:
    match notification.kind:
        case NotificationKind.MESSAGES:
            return build_messages_content(notification.user_id, notification.subject_id)
        case NotificationKind.CALL:
            return build_call_content(notification)
        case NotificationKind.FRIEND_REQUEST:
            return build_friend_request_content(notification)
        case NotificationKind.REPORT:
            return build_report_content(notification)


def build_call_content(notification: Notification) -> schemas.CallNotificationContent | None:
    call = db.session.get(Call, notification.subject_id)
    if not call or notification.user_id not in call.ringing_user_ids or has_ring_timed_out(call):
        return None
    remaining_time = call.started_at + RING_TIMEOUT - get_utc_now()
    return schemas.CallNotificationContent(
        kind="call",
        call_kind=call.kind,
        caller=UserSummary.model_validate(get_user(call.caller_id)),
        group_name=db.session.scalar(select(Conversation.name).filter_by(id=call.scope_id)),
        remaining_ring_seconds=max(1, math.ceil(remaining_time.total_seconds())),
    )


def build_friend_request_content(
    notification: Notification,
) -> schemas.FriendRequestNotificationContent | None:
    friendship = db.session.get(Friendship, notification.subject_id)
    if not friendship or friendship.status != FriendshipStatus.PENDING:
        return None
    return schemas.FriendRequestNotificationContent(
        kind="friend_request", requester=UserSummary.model_validate(friendship.requester)
    )


def build_report_content(notification: Notification) -> schemas.ReportNotificationContent | None:
    try:
        reviewer = get_reviewer(notification.user_id, notification.community_id)
    except ApiError:
        return None
    reason = db.session.scalar(
        select(Report.reason)
        .filter_by(id=notification.subject_id, status=ReportStatus.OPEN)
        .where(reviewer.build_visibility_condition())
    )
    return schemas.ReportNotificationContent(kind="report", reason=reason) if reason else None
