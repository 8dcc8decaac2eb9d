from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.database import Model, foreign_key_column, id_column
from veranda.core.urls import API_PREFIX

IS_DETACHED = text("(message_id IS NULL OR uploader_id IS NULL)")


class AttachmentKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    VOICE = "voice"
    FILE = "file"


class Attachment(Model):
    """An uploaded file.

    The foreign keys are set to null instead of cascading, so that the row outlives its message,
    scope and uploader until `delete_orphaned_attachments` has deleted its files.
    """

    __tablename__ = "attachments"
    __table_args__ = (
        Index(None, "scope_id", "id"),
        Index("ix_attachments_detached", "id", postgresql_where=IS_DETACHED),
    )

    id: Mapped[str] = id_column()
    uploader_id: Mapped[str | None] = foreign_key_column(
        "users.id", on_delete="SET NULL", index=True
    )
    scope_id: Mapped[str | None] = foreign_key_column("scopes.id", on_delete="SET NULL")
    message_id: Mapped[str | None] = foreign_key_column(
        "messages.id", on_delete="SET NULL", index=True
    )
    # Set while the upload waits to be sent.
    expires_at: Mapped[datetime | None]
    # The index among the attachments of the message.
    position: Mapped[int] = mapped_column(default=0)
    kind: Mapped[AttachmentKind]
    name: Mapped[str]
    mime: Mapped[str]
    size: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    waveform: Mapped[str | None]
    placeholder: Mapped[str | None]

    @property
    def has_thumbnail(self) -> bool:
        return self.kind in (AttachmentKind.IMAGE, AttachmentKind.VIDEO)

    @property
    def storage_key(self) -> str:
        return f"attachments/{self.id}"

    @property
    def thumbnail_key(self) -> str:
        return f"thumbnails/{self.id}"

    @property
    def url(self) -> str:
        return f"{API_PREFIX}/attachments/{self.id}/content"

    @property
    def thumbnail_url(self) -> str | None:
        return f"{API_PREFIX}/attachments/{self.id}/thumbnail" if self.has_thumbnail else None
