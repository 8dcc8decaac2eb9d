import click
from sqlalchemy import select

from veranda.admin.cli import admin_cli
from veranda.core.database import db
from veranda.reports.models import Report, ReportStatus
from veranda.reports.schemas import ReportSnapshot


@admin_cli.command("list-reports")
@click.option(
    "--status",
    type=click.Choice(ReportStatus, case_sensitive=False),
    default="open",
    show_default=True,
)
@click.option("--limit", type=click.IntRange(1, 10_000), default=50, show_default=True)
def list_reports_command(status: ReportStatus, limit: int) -> None:
    """Print the reports that were sent to the server admin, newest first."""
    reports = db.session.scalars(
        select(Report)
        .filter_by(community_id=None, status=status)
        .order_by(Report.id.desc())
        .limit(limit)
    )
    click.echo("\n\n".join(map(format_report, reports)) or f"No {status} reports.")


def format_report(report: Report) -> str:
    """Users' text goes through `repr`, which escapes terminal control sequences."""
    lines = [
        f"{report.id}  {report.created_at:%Y-%m-%d %H:%M %Z}  {report.reason}  {report.source}",
        f"  @{report.reporter.username} reported @{report.target_user.username}",
    ]
    if report.snapshot:
        snapshot = ReportSnapshot.model_validate(report.snapshot)
        lines.append(f"  Message: {snapshot.body!r}")
        lines.extend(f"  Attachment: {name!r}" for name in snapshot.attachment_names)
    if report.note:
        lines.append(f"  Note: {report.note!r}")
    return "\n".join(lines)
