from sqlalchemy import select

from veranda.core.database import disable_generic_plans
from veranda.core.pagination import count_rows, fetch_newest_page
from veranda.reports.models import Report, ReportAction
from veranda.reports.reviewers import get_reviewer
from veranda.reports.schemas import ReportListQuery, ReportPage, ReportSchema, ReportSnapshot
from veranda.users.schemas import UserSummary


def list_reports(user_id: str, query: ReportListQuery) -> ReportPage:
    reviewer = get_reviewer(user_id, query.community_id)
    statement = select(Report).where(
        reviewer.build_visibility_condition(), Report.status == query.status
    )
    reports, next_cursor = fetch_newest_page(statement, Report.id, query)
    # The cached plan for the reported members reads every member of the community.
    disable_generic_plans()
    actions_by_report_id = reviewer.compute_actions(reports)
    return ReportPage(
        items=[serialize_report(report, actions_by_report_id[report.id]) for report in reports],
        total_count=count_rows(statement),
        next_cursor=next_cursor,
    )


def serialize_report(report: Report, available_actions: list[ReportAction]) -> ReportSchema:
    message = report.undeleted_message
    return ReportSchema(
        id=report.id,
        community_id=report.community_id,
        reporter=UserSummary.model_validate(report.reporter),
        target_user=UserSummary.model_validate(report.target_user),
        source=report.source,
        channel_id=report.channel_id,
        message_id=report.message_id,
        sequence_number=message.sequence_number if message else None,
        snapshot=ReportSnapshot.model_validate(report.snapshot) if report.snapshot else None,
        reason=report.reason,
        note=report.note,
        status=report.status,
        applied_actions=report.applied_actions,
        available_actions=available_actions,
        reviewer=UserSummary.model_validate(report.reviewer) if report.reviewer else None,
        created_at=report.created_at,
        closed_at=report.closed_at,
    )
