from sqlalchemy import select

from veranda.channels.access import ChannelAccess
from veranda.communities.access import get_community_access
from veranda.core.database import db
from veranda.core.errors import NotFoundError, ValidationFailedError
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.messages.models import Message
from veranda.reports.delivery import get_reviewer_ids, mail_server_admins, publish_report_update
from veranda.reports.models import Report, ReportSource
from veranda.reports.schemas import CreateReportRequest
from veranda.reports.snapshots import create_snapshot
from veranda.scopes.access import get_scope_access
from veranda.users.service import get_user, lock_users

CREATE_REPORT_LIMIT = RateLimit("create_report", count=20, minutes=10)


def create_report(reporter_id: str, request: CreateReportRequest) -> None:
    """A repeat of `client_report_id` changes nothing."""
    enforce_rate_limit(CREATE_REPORT_LIMIT, reporter_id)
    if request.target_user_id == reporter_id:
        raise ValidationFailedError("targetUserId must not be the reporter")
    lock_users([reporter_id])
    key = {"reporter_id": reporter_id, "client_report_id": request.client_report_id}
    if db.session.scalar(select(Report.id).filter_by(**key)):
        return
    report = Report(
        **key,
        target_user_id=get_user(request.target_user_id).id,
        community_id=request.community_id,
        source=ReportSource.PROFILE,
        reason=request.reason,
        note=request.note,
    )
    if request.message_id:
        attach_message(report, request.message_id)
    if report.community_id:
        owner_id = get_community_access(reporter_id, report.community_id).community.owner_id
        is_about_owner = report.target_user_id == owner_id
        if is_about_owner and (request.is_for_server_admin or not has_other_reviewer(report)):
            report.community_id = report.channel_id = None
    db.session.add(report)
    db.session.flush()
    publish_report_update(report)
    if report.community_id is None:
        mail_server_admins(report)


def has_other_reviewer(report: Report) -> bool:
    return bool(get_reviewer_ids(report) - {report.reporter_id})


def attach_message(report: Report, message_id: str) -> None:
    """Blocks are ignored, because a user often blocks the author before the report is sent."""
    message = db.session.get(Message, message_id)
    if message is None or message.author_id != report.target_user_id:
        raise NotFoundError(f"message {message_id} not found")
    access = get_scope_access(report.reporter_id, message.scope_id)
    report.message_id = message_id
    if not message.deleted_at:
        report.snapshot = create_snapshot(message).model_dump(mode="json")
    if isinstance(access, ChannelAccess):
        report.source = ReportSource.CHANNEL
        report.community_id = access.community_id
        report.channel_id = access.scope_id
    else:
        report.source = ReportSource(access.kind)
        report.community_id = None
