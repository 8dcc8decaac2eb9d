from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from veranda.core.pagination import PageQuery
from veranda.core.schemas import Id, RequestSchema, Schema
from veranda.moderation.schemas import ModerationNote, PurgeHours, TimeoutMinutes
from veranda.realtime.events import ServerEvent
from veranda.reports.models import ReportAction, ReportReason, ReportSource, ReportStatus
from veranda.users.schemas import UserSummary


class CreateReportRequest(RequestSchema):
    client_report_id: Annotated[str, StringConstraints(min_length=1, max_length=64)]
    target_user_id: Id
    message_id: Id | None = None
    # The community in which a member is reported. A message determines its own.
    community_id: Id | None = None
    reason: ReportReason
    note: ModerationNote = ""
    # Sends a report about a community's owner to the server admin instead of its moderators.
    is_for_server_admin: bool = False


class ReportActionRequest(RequestSchema):
    actions: set[ReportAction] = Field(min_length=1)
    reason: ModerationNote = ""
    timeout_minutes: TimeoutMinutes = 60
    purge_hours: PurgeHours = 0


class ReportListQuery(PageQuery):
    # Without it, the server admin's queue.
    community_id: Id | None = None
    status: ReportStatus


class ReportSnapshot(Schema):
    """The message as it was when it was reported."""

    body: str
    attachment_names: list[str]
    # The images and videos among the attachments.
    thumbnail_ids: list[str]
    created_at: datetime


class ReportSchema(Schema):
    id: str
    community_id: str | None
    reporter: UserSummary
    target_user: UserSummary
    source: ReportSource
    channel_id: str | None
    message_id: str | None
    # None once the message is deleted.
    sequence_number: int | None
    snapshot: ReportSnapshot | None
    reason: ReportReason
    note: str
    status: ReportStatus
    applied_actions: list[ReportAction]
    # What the viewer may do now.
    available_actions: list[ReportAction]
    reviewer: UserSummary | None
    created_at: datetime
    closed_at: datetime | None


class ReportPage(Schema):
    items: list[ReportSchema]
    total_count: int
    next_cursor: str | None


class ReportThumbnailList(Schema):
    # Data URIs, which no cache keeps after the snapshot expires.
    items: list[str]


class ReportUpdateEvent(ServerEvent):
    """A report that the recipient may review was created or changed."""

    event_name = "report.update"

    community_id: str | None
