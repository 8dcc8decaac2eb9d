from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from veranda.attachments.models import AttachmentKind
from veranda.core.schemas import RequestSchema, Schema
from veranda.users.schemas import UserSummary

ModerationNote = Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)]
TimeoutMinutes = Annotated[int, Field(ge=1, le=28 * 24 * 60)]
# A ban deletes the member's messages from this many hours before it.
PurgeHours = Annotated[int, Field(ge=0, le=7 * 24)]


class TimeoutRequest(RequestSchema):
    timeout_minutes: TimeoutMinutes
    reason: ModerationNote = ""


class KickRequest(RequestSchema):
    reason: ModerationNote = ""


class BanRequest(RequestSchema):
    reason: ModerationNote = ""
    purge_hours: PurgeHours = 0


class BanSchema(Schema):
    community_id: str
    user: UserSummary
    moderator: UserSummary
    reason: str
    created_at: datetime


class BanPage(Schema):
    items: list[BanSchema]
    total_count: int
    next_cursor: str | None


class MemberMessage(Schema):
    id: str
    scope_id: str
    sequence_number: int
    body: str
    attachment_kind: AttachmentKind | None
    created_at: datetime


class MemberMessageList(Schema):
    items: list[MemberMessage]
