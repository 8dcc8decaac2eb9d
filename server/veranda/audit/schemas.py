from datetime import datetime

from veranda.audit.models import AuditAction
from veranda.core.schemas import Schema
from veranda.users.schemas import UserSummary


class AuditEntrySchema(Schema):
    id: str
    action: AuditAction
    actor: UserSummary | None
    target_user: UserSummary | None
    subject_name: str | None
    reason: str
    created_at: datetime


class AuditPage(Schema):
    items: list[AuditEntrySchema]
    next_cursor: str | None
