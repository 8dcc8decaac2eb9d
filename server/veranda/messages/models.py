from datetime import datetime
from typing import Any

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from veranda.attachments.models import AttachmentKind
from veranda.core.clock import get_utc_now
from veranda.core.database import IdType, Model, foreign_key_column, id_column

HAS_MENTIONS = text("mentioned_ids <> '{}'")
# A write appends to a GIN index's pending list, and the write that fills the list merges it into
# the index. A short list (in kB) keeps that pause short.
GIN_OPTIONS = {"gin_pending_list_limit": 256}


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("author_id", "client_message_id"),
        UniqueConstraint("scope_id", "sequence_number"),
        Index(None, "scope_id", "revision"),
        Index(None, "author_id", "created_at"),
        Index("ix_messages_mentions", "scope_id", "sequence_number", postgresql_where=HAS_MENTIONS),
        Index(None, "reply_to_id", postgresql_where=text("reply_to_id IS NOT NULL")),
        Index("ix_messages_pins", "scope_id", postgresql_where=text("pinned_at IS NOT NULL")),
        Index(None, "search_vector", postgresql_using="gin", postgresql_with=GIN_OPTIONS),
        Index(
            None,
            "mentioned_ids",
            postgresql_using="gin",
            postgresql_with=GIN_OPTIONS,
            postgresql_where=HAS_MENTIONS,
        ),
    )

    id: Mapped[str] = id_column()
    scope_id: Mapped[str] = foreign_key_column("scopes.id")
    author_id: Mapped[str] = foreign_key_column("users.id", on_delete="RESTRICT")
    client_message_id: Mapped[str]
    # The scope's revision when the message was created, and when it last changed.
    sequence_number: Mapped[int]
    revision: Mapped[int]
    body: Mapped[str] = mapped_column(default="")
    search_vector: Mapped[str | None] = mapped_column(TSVECTOR, deferred=True)
    system_event: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    reply_to_id: Mapped[str | None] = foreign_key_column("messages.id", on_delete="SET NULL")
    # The users and roles that the message notifies, including the author that it replies to.
    # For a call, the users who missed it.
    mentioned_ids: Mapped[list[str]] = mapped_column(ARRAY(IdType), default=list)
    # The kind of the first attachment. Saves the attachment query for messages that have none.
    attachment_kind: Mapped[AttachmentKind | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    edited_at: Mapped[datetime | None]
    pinned_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class Reaction(Model):
    __tablename__ = "reactions"

    message_id: Mapped[str] = foreign_key_column("messages.id", primary_key=True)
    emoji: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = foreign_key_column("users.id", primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
