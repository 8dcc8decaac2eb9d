from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from veranda.core.clock import get_utc_now
from veranda.core.database import IdType, Model, create_enum_type, foreign_key_column, id_column
from veranda.messages.models import Message
from veranda.users.models import User


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    ILLEGAL_CONTENT = "illegal_content"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ReportSource(StrEnum):
    CHANNEL = "channel"
    DM = "dm"
    GROUP = "group"
    PROFILE = "profile"


class ReportAction(StrEnum):
    DELETE_MESSAGE = "delete_message"
    TIMEOUT = "timeout"
    KICK = "kick"
    BAN = "ban"
    SUSPEND = "suspend"


class Report(Model):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "client_report_id"),
        Index(None, "community_id", "status", "id"),
    )

    id: Mapped[str] = id_column()
    client_report_id: Mapped[str]
    reporter_id: Mapped[str] = foreign_key_column("users.id")
    target_user_id: Mapped[str] = foreign_key_column("users.id")
    # The queue. None is the server admin's.
    community_id: Mapped[str | None] = foreign_key_column("communities.id")
    source: Mapped[ReportSource]
    # Not a foreign key: a report from a deleted private channel must stay restricted.
    channel_id: Mapped[str | None] = mapped_column(IdType)
    message_id: Mapped[str | None] = foreign_key_column(
        "messages.id", on_delete="SET NULL", index=True
    )
    # A serialized `ReportSnapshot`.
    snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    reason: Mapped[ReportReason]
    note: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    applied_actions: Mapped[list[ReportAction]] = mapped_column(
        ARRAY(create_enum_type(ReportAction)), default=list
    )
    reviewer_id: Mapped[str | None] = foreign_key_column("users.id", on_delete="SET NULL")
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    closed_at: Mapped[datetime | None]

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id, lazy="selectin")
    target_user: Mapped[User] = relationship(foreign_keys=target_user_id, lazy="selectin")
    reviewer: Mapped[User | None] = relationship(foreign_keys=reviewer_id, lazy="selectin")
    message: Mapped[Message | None] = relationship(lazy="selectin")

    @property
    def undeleted_message(self) -> Message | None:
        return self.message if self.message and not self.message.deleted_at else None


class ReportThumbnail(Model):
    """A copy of a reported attachment's thumbnail. Every snapshot of the message shares it."""

    __tablename__ = "report_thumbnails"

    # Not a foreign key: the copy outlives the attachment.
    attachment_id: Mapped[str] = mapped_column(IdType, primary_key=True)
    content: Mapped[bytes]
