"""Closes reports, with or without an action."""

from collections.abc import Collection

from sqlalchemy import select

from veranda.accounts.suspension import suspend_user
from veranda.audit.models import AuditAction
from veranda.audit.service import record_audit_entry
from veranda.communities.access import lock_community
from veranda.conversations.models import Conversation
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.moderation.messages import delete_member_message, erase_and_publish_message
from veranda.moderation.sanctions import ban_user, kick_member, time_out_member
from veranda.reports.delivery import publish_report_update, report_closed
from veranda.reports.errors import ReportActionUnavailableError, ReportClosedError
from veranda.reports.models import Report, ReportAction, ReportStatus
from veranda.reports.reviewers import CommunityReviewer, Reviewer, get_visible_report
from veranda.reports.schemas import ReportActionRequest
from veranda.users.service import lock_users


def dismiss_report(user_id: str, report_id: str) -> None:
    report, reviewer = lock_visible_report(user_id, report_id)
    if report.status != ReportStatus.OPEN:
        raise ReportClosedError(f"report {report_id} is {report.status}")
    close_report(report, user_id, actions=[])
    if isinstance(reviewer, CommunityReviewer):
        record_audit_entry(
            reviewer.access, AuditAction.REPORT_DISMISS, target_user_id=report.target_user_id
        )
    publish_report_update(report)


def apply_report_actions(user_id: str, report_id: str, request: ReportActionRequest) -> None:
    """Also closes the other open reports about the same message. The report may be closed."""
    report, reviewer = lock_visible_report(user_id, report_id)
    if unavailable := request.actions.difference(reviewer.compute_actions([report])[report_id]):
        raise ReportActionUnavailableError(f"unavailable actions: {', '.join(sorted(unavailable))}")
    if report.community_id:
        apply_moderator_actions(user_id, report.community_id, report, request)
    else:
        apply_server_admin_actions(report, request.actions)
    for related_report in {report, *list_open_duplicates(report)}:
        close_report(related_report, user_id, request.actions)
    publish_report_update(report)


def lock_visible_report(user_id: str, report_id: str) -> tuple[Report, Reviewer]:
    """Serialize the reviewers of a report and of its duplicates."""
    keys = db.session.execute(
        select(Report.community_id, Report.target_user_id).filter_by(id=report_id)
    ).one_or_none()
    if keys is None:
        raise NotFoundError(f"report {report_id} not found")
    if keys.community_id:
        lock_community(keys.community_id)
    else:
        lock_users([keys.target_user_id])
    return get_visible_report(user_id, report_id)


def apply_moderator_actions(
    actor_id: str, community_id: str, report: Report, request: ReportActionRequest
) -> None:
    target_id = report.target_user_id
    if ReportAction.TIMEOUT in request.actions:
        time_out_member(actor_id, community_id, target_id, request.timeout_minutes, request.reason)
    if ReportAction.KICK in request.actions:
        kick_member(actor_id, community_id, target_id, request.reason)
    if ReportAction.BAN in request.actions:
        ban_user(actor_id, community_id, target_id, request.purge_hours, request.reason)
    if ReportAction.DELETE_MESSAGE in request.actions and report.message_id:
        delete_member_message(actor_id, community_id, report.message_id)


def apply_server_admin_actions(report: Report, actions: Collection[ReportAction]) -> None:
    if ReportAction.SUSPEND in actions:
        suspend_user(report.target_user_id)
    if ReportAction.DELETE_MESSAGE in actions and report.message:
        conversation = db.session.get_one(Conversation, report.message.scope_id)
        erase_and_publish_message(report.message, conversation.member_ids)


def list_open_duplicates(report: Report) -> Collection[Report]:
    if report.message_id is None:
        return []
    return db.session.scalars(
        select(Report).filter_by(
            message_id=report.message_id, community_id=report.community_id, status=ReportStatus.OPEN
        )
    ).all()


def close_report(report: Report, reviewer_id: str, actions: Collection[ReportAction]) -> None:
    applied_actions = {*report.applied_actions, *actions}
    report.applied_actions = [action for action in ReportAction if action in applied_actions]
    report.status = ReportStatus.ACTIONED if applied_actions else ReportStatus.DISMISSED
    report.reviewer_id = reviewer_id
    report.closed_at = report.closed_at or get_utc_now()
    report_closed.send(report.id)
