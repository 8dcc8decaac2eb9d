from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from veranda.core.schemas import RequestSchema, Schema
from veranda.users.schemas import UserSummary


class InviteExpiry(StrEnum):
    THIRTY_MINUTES = "thirty_minutes"
    ONE_DAY = "one_day"
    SEVEN_DAYS = "seven_days"
    NEVER = "never"


class InviteLimits(RequestSchema):
    expiry: InviteExpiry
    max_uses: Annotated[int, Field(ge=1, le=10_000)] | None


class InviteSchema(Schema):
    id: str
    code: str
    url: str
    community_id: str
    creator_id: str
    creator: UserSummary
    expires_at: datetime | None
    max_uses: int | None
    uses: int


class InvitePage(Schema):
    items: list[InviteSchema]
    total_count: int
    next_cursor: str | None


class InvitePreview(Schema):
    community_id: str
    name: str
    icon_url: str | None
    member_count: int
    inviter: UserSummary
    is_member: bool
