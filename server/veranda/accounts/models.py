from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.clock import get_utc_now
from veranda.core.database import Model, foreign_key_column, id_column


class MailedCodePurpose(StrEnum):
    PASSWORD_RESET = "password_reset"
    EMAIL_CHANGE = "email_change"


class MailedCode(Model):
    """Proves access to `email` once. A new code replaces the previous one of its purpose."""

    __tablename__ = "mailed_codes"

    user_id: Mapped[str] = foreign_key_column("users.id", primary_key=True)
    purpose: Mapped[MailedCodePurpose] = mapped_column(primary_key=True)
    email: Mapped[str]
    # None until the mail is sent.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]


class DataExportState(StrEnum):
    PENDING = "pending"
    READY = "ready"


class DataExport(Model):
    __tablename__ = "data_exports"

    id: Mapped[str] = id_column()
    user_id: Mapped[str] = foreign_key_column("users.id", unique=True)
    state: Mapped[DataExportState] = mapped_column(default=DataExportState.PENDING)
    byte_count: Mapped[int | None] = mapped_column(BigInteger)
    requested_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    expires_at: Mapped[datetime]

    @property
    def file_key(self) -> str:
        return f"exports/{self.id}"


class DeletionState(StrEnum):
    REQUESTED = "requested"
    COMPLETED = "completed"


class DeletionRequest(Model):
    __tablename__ = "deletion_requests"

    user_id: Mapped[str] = foreign_key_column("users.id", primary_key=True)
    state: Mapped[DeletionState] = mapped_column(default=DeletionState.REQUESTED)
    # The user's choice by community id. `None` deletes the community.
    new_owner_ids: Mapped[dict[str, str | None]] = mapped_column(JSONB)
    requested_at: Mapped[datetime] = mapped_column(default=get_utc_now)
