"""Who reviews which reports, and what each reviewer may do about them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, or_, select

from veranda.channels.visibility import get_visible_channel_permissions
from veranda.communities.access import CommunityAccess, get_community_access
from veranda.communities.models import Membership
from veranda.core.database import db, is_any_of
from veranda.core.errors import ForbiddenError, NotFoundError
from veranda.moderation.access import require_moderator
from veranda.moderation.models import Ban
from veranda.reports.models import Report, ReportAction, ReportSource
from veranda.roles.permissions import Permission
from veranda.users.service import get_user


@dataclass(frozen=True)
class ServerAdminReviewer:
    user_id: str

    def build_visibility_condition(self) -> ColumnElement[bool]:
        return and_(Report.community_id.is_(None), Report.target_user_id != self.user_id)

    def compute_actions(self, reports: Sequence[Report]) -> dict[str, list[ReportAction]]:
        """Return the available actions by report id."""
        return {report.id: self.list_actions(report) for report in reports}

    def list_actions(self, report: Report) -> list[ReportAction]:
        actions = []
        if report.undeleted_message and report.source != ReportSource.CHANNEL:
            actions.append(ReportAction.DELETE_MESSAGE)
        target = report.target_user
        if not (target.is_admin or target.is_deleted or target.suspended_at):
            actions.append(ReportAction.SUSPEND)
        return actions


@dataclass(frozen=True)
class CommunityReviewer:
    access: CommunityAccess
    # Holds only the channels that the reviewer may view.
    permissions_by_channel_id: dict[str, frozenset[Permission]]

    def build_visibility_condition(self) -> ColumnElement[bool]:
        condition = and_(
            Report.community_id == self.access.community.id,
            Report.target_user_id != self.access.user_id,
        )
        if Permission.ADMINISTRATOR in self.access.permissions:
            return condition
        is_channel_visible = is_any_of(Report.channel_id, self.permissions_by_channel_id)
        return condition & or_(Report.channel_id.is_(None), is_channel_visible)

    def compute_actions(self, reports: Sequence[Report]) -> dict[str, list[ReportAction]]:
        """Return the available actions by report id."""
        sanctions = self.compute_sanctions({report.target_user_id for report in reports})
        return {
            report.id: self.list_message_actions(report) + sanctions[report.target_user_id]
            for report in reports
        }

    def list_message_actions(self, report: Report) -> list[ReportAction]:
        message = report.undeleted_message
        permissions = self.permissions_by_channel_id.get(message.scope_id, ()) if message else ()
        return [ReportAction.DELETE_MESSAGE] if Permission.MANAGE_MESSAGES in permissions else []

    def compute_sanctions(self, user_ids: Collection[str]) -> dict[str, list[ReportAction]]:
        """Return the available sanctions by user id."""
        community_id = self.access.community.id
        permitted = [
            action
            for action in (ReportAction.TIMEOUT, ReportAction.KICK, ReportAction.BAN)
            if Permission(action) in self.access.permissions
        ]
        non_member_sanctions = [ReportAction.BAN] if ReportAction.BAN in permitted else []
        sanctions = dict.fromkeys(user_ids, non_member_sanctions)
        for user_id in db.session.scalars(
            select(Ban.user_id).where(Ban.community_id == community_id, Ban.user_id.in_(user_ids))
        ):
            sanctions[user_id] = []
        for member in db.session.scalars(
            select(Membership).where(
                Membership.community_id == community_id, Membership.user_id.in_(user_ids)
            )
        ):
            sanctions[member.user_id] = permitted if self.access.outranks_member(member) else []
        return sanctions


Reviewer = ServerAdminReviewer | CommunityReviewer


def get_reviewer(user_id: str, community_id: str | None) -> Reviewer:
    """Raise unless `user_id` reviews the queue of `community_id`, or the server's if None."""
    if community_id is None:
        if not get_user(user_id).is_admin:
            raise ForbiddenError(f"user {user_id} is not a server admin")
        return ServerAdminReviewer(user_id)
    access = get_community_access(user_id, community_id)
    require_moderator(access)
    return CommunityReviewer(access, get_visible_channel_permissions(user_id, community_id))


def get_visible_report(user_id: str, report_id: str) -> tuple[Report, Reviewer]:
    community_id = db.session.scalar(select(Report.community_id).filter_by(id=report_id))
    reviewer = get_reviewer(user_id, community_id)
    report = db.session.scalar(
        select(Report).where(Report.id == report_id, reviewer.build_visibility_condition())
    )
    if report is None:
        raise NotFoundError(f"report {report_id} not found")
    return report, reviewer
