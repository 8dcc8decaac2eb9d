from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from veranda.core.clock import get_utc_now
from veranda.core.database import Model, foreign_key_column, id_column
from veranda.users.models import User


class AuditAction(StrEnum):
    COMMUNITY_RENAME = "community_rename"
    COMMUNITY_ICON_UPDATE = "community_icon_update"
    OWNERSHIP_TRANSFER = "ownership_transfer"
    CHANNEL_CREATE = "channel_create"
    CHANNEL_UPDATE = "channel_update"
    CHANNEL_REORDER = "channel_reorder"
    CHANNEL_DELETE = "channel_delete"
    CHANNEL_OVERRIDE_UPDATE = "channel_override_update"
    CATEGORY_RENAME = "category_rename"
    ROLE_CREATE = "role_create"
    ROLE_UPDATE = "role_update"
    ROLE_MOVE = "role_move"
    ROLE_DELETE = "role_delete"
    ROLE_ASSIGN = "role_assign"
    ROLE_UNASSIGN = "role_unassign"
    INVITE_REVOKE = "invite_revoke"
    MEMBER_TIMEOUT = "member_timeout"
    MEMBER_TIMEOUT_REMOVE = "member_timeout_remove"
    MEMBER_KICK = "member_kick"
    MEMBER_BAN = "member_ban"
    MEMBER_UNBAN = "member_unban"
    MEMBER_MESSAGES_VIEW = "member_messages_view"
    MESSAGE_DELETE = "message_delete"
    REPORT_DISMISS = "report_dismiss"


class AuditEntry(Model):
    """Refers to users by id only, so that deleting an account leaves no name behind."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "community_id", "id"),)

    id: Mapped[str] = id_column()
    community_id: Mapped[str] = foreign_key_column("communities.id")
    action: Mapped[AuditAction]
    actor_id: Mapped[str | None] = foreign_key_column("users.id", on_delete="SET NULL", index=True)
    target_user_id: Mapped[str | None] = foreign_key_column(
        "users.id", on_delete="SET NULL", index=True
    )
    # The name that the community, category, channel or role had at the time.
    subject_name: Mapped[str | None]
    reason: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    actor: Mapped[User | None] = relationship(foreign_keys=actor_id, lazy="selectin")
    target_user: Mapped[User | None] = relationship(foreign_keys=target_user_id, lazy="selectin")
