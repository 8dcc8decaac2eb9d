from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, Index, and_, or_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from veranda.core.clock import get_utc_now
from veranda.core.database import IdExpression, Model, foreign_key_column, id_column
from veranda.users.models import User


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"


class Friendship(Model):
    __tablename__ = "friendships"
    __table_args__ = (
        Index(
            "uq_friendships_pair",
            text("least(requester_id, addressee_id)"),
            text("greatest(requester_id, addressee_id)"),
            unique=True,
        ),
        Index(None, "requester_id", "addressee_id"),
    )

    id: Mapped[str] = id_column()
    requester_id: Mapped[str] = foreign_key_column("users.id")
    addressee_id: Mapped[str] = foreign_key_column("users.id", index=True)
    status: Mapped[FriendshipStatus] = mapped_column(default=FriendshipStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    requester: Mapped[User] = relationship(foreign_keys=requester_id, lazy="joined", innerjoin=True)
    addressee: Mapped[User] = relationship(foreign_keys=addressee_id, lazy="joined", innerjoin=True)


def build_pair_condition(first_id: IdExpression, second_id: IdExpression) -> ColumnElement[bool]:
    """Match the friendship of two users, whichever of them sent the request."""
    return or_(
        and_(Friendship.requester_id == first_id, Friendship.addressee_id == second_id),
        and_(Friendship.requester_id == second_id, Friendship.addressee_id == first_id),
    )


def build_participant_condition(user_id: str) -> ColumnElement[bool]:
    return or_(Friendship.requester_id == user_id, Friendship.addressee_id == user_id)
