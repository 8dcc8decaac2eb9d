from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column, relationship

from veranda.core.clock import get_utc_now
from veranda.core.database import Model, foreign_key_column
from veranda.users.models import User


class ConversationKind(StrEnum):
    DM = "dm"
    GROUP = "group"


class ConversationMember(Model):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[str] = foreign_key_column("conversations.id", primary_key=True)
    user_id: Mapped[str] = foreign_key_column("users.id", primary_key=True, index=True)
    joined_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class Conversation(Model):
    """Deleting the conversation's scope deletes the conversation with its messages."""

    __tablename__ = "conversations"

    id: Mapped[str] = foreign_key_column("scopes.id", primary_key=True)
    kind: Mapped[ConversationKind]
    name: Mapped[str | None]
    owner_id: Mapped[str | None] = foreign_key_column("users.id", on_delete="SET NULL")
    # The sorted member ids of a DM, so that two users have at most one.
    dm_key: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    members: Mapped[list[ConversationMember]] = relationship(
        lazy="selectin",
        cascade="all, delete-orphan",
        order_by=(ConversationMember.joined_at, ConversationMember.user_id),
    )

    @property
    def member_ids(self) -> list[str]:
        return [member.user_id for member in self.members]
