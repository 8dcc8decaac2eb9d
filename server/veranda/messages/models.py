from datetime import datetime
from typing import Any

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from veranda.attachments.models import AttachmentKind
from veranda.core.clock import get_utc_now
from veranda.core.database import IdType, Model, foreign_key_column, id_column

HAS_MENTIONS = text("mentioned_ids <> '{}'")


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("author_id", "client_message_id"),
        UniqueConstraint("scope_id", "sequence_number"),
        Index(None, "scope_id", "revision"),
        Index("ix_messages_mentions", "scope_id", "sequence_number", postgresql_where=HAS_MENTIONS),
        Index(None, "reply_to_id", postgresql_where=text("reply_to_id IS NOT NULL")),
    )

    id: Mapped[str] = id_column()
    scope_id: Mapped[str] = foreign_key_column("scopes.id")
    author_id: Mapped[str] = foreign_key_column("users.id", on_delete="RESTRICT")
    client_message_id: Mapped[str]
    # The scope's revision when the message was created, and when it last changed.
    sequence_number: Mapped[int]
    revision: Mapped[int]
    body: Mapped[str] = mapped_column(default="")
    system_event: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    reply_to_id: Mapped[str | None] = foreign_key_column("messages.id", on_delete="SET NULL")
    # The users and roles that the message notifies, including the author that it replies to.
    mentioned_ids: Mapped[list[str]] = mapped_column(ARRAY(IdType), default=list)
    # The kind of the first attachment. Saves the attachment query for messages that have none.
    attachment_kind: Mapped[AttachmentKind | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class Reaction(Model):
    __tablename__ = "reactions"

    message_id: Mapped[str] = foreign_key_column("messages.id", primary_key=True)
    emoji: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = foreign_key_column("users.id", primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
