"""Tells reviewers about a report. The reported user is never told."""

from collections.abc import Sequence

from blinker import Signal
from sqlalchemy import or_, select, true

from veranda.channels.access import list_viewer_ids
from veranda.channels.rules import find_channel_rules
from veranda.communities.models import Community, Membership
from veranda.core.database import db
from veranda.core.settings import get_settings
from veranda.durable_tasks.service import enqueue_durable_task
from veranda.mail.tasks import send_mail
from veranda.moderation.access import MODERATOR_PERMISSIONS
from veranda.realtime.events import publish_event
from veranda.reports.models import Report, ReportStatus
from veranda.reports.schemas import ReportUpdateEvent
from veranda.roles.models import Role
from veranda.users.models import IS_ACTIVE_USER, User

report_opened = Signal("Sent with a new report and `reviewer_ids`.")
report_closed = Signal("Sent with a report id.")


def publish_report_update(report: Report) -> None:
    reviewer_ids = get_reviewer_ids(report)
    publish_event(ReportUpdateEvent(community_id=report.community_id), reviewer_ids)
    if report.status == ReportStatus.OPEN:
        report_opened.send(report, reviewer_ids=reviewer_ids)


def get_reviewer_ids(report: Report) -> set[str]:
    if report.community_id:
        reviewer_ids = list_moderator_ids(report.community_id, report.channel_id)
    else:
        reviewer_ids = [admin.id for admin in list_server_admins()]
    return set(reviewer_ids) - {report.target_user_id}


def mail_server_admins(report: Report) -> None:
    """The mail omits the snapshot and the note, because a copy in a mailbox would not expire."""
    subject = f"New report on {get_settings().server_name}"
    body = (
        f"@{report.reporter.username} reported @{report.target_user.username}.\n"
        f"Reason: {report.reason.replace('_', ' ')}\n\n"
        "To review the report, open Veranda and go to You, then Reports.\n"
    )
    for admin in list_server_admins():
        if admin.email and admin.id != report.target_user_id:
            enqueue_durable_task(send_mail.s(admin.email, subject, body))


def list_server_admins() -> Sequence[User]:
    return db.session.scalars(select(User).where(User.is_admin, IS_ACTIVE_USER)).all()


def list_moderator_ids(community_id: str, channel_id: str | None) -> Sequence[str]:
    """Return the community's moderators; with `channel_id`, only those who may view it."""
    owner_id = db.session.get_one(Community, community_id).owner_id
    role_ids = db.session.scalars(
        select(Role.id)
        .filter_by(community_id=community_id)
        .where(Role.permissions.overlap(list(MODERATOR_PERMISSIONS)))
    ).all()
    has_role = true() if community_id in role_ids else Membership.role_ids.overlap(role_ids)
    is_moderator = or_(Membership.user_id == owner_id, has_role)
    if channel_id and (rules := find_channel_rules(channel_id)):
        return list_viewer_ids(rules, is_moderator)
    return db.session.scalars(
        select(Membership.user_id).where(Membership.community_id == community_id, is_moderator)
    ).all()
