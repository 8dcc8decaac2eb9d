from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Text, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from veranda.communities.models import Membership
from veranda.core.clock import get_utc_now
from veranda.core.database import IdType, Model, create_enum_type, foreign_key_column, id_column
from veranda.users.models import User


class CallKind(StrEnum):
    VOICE = "voice"
    VIDEO = "video"


class CallState(StrEnum):
    RINGING = "ringing"
    ACTIVE = "active"
    ENDED = "ended"
    MISSED = "missed"
    DECLINED = "declined"


class CallMediaSource(StrEnum):
    MICROPHONE = "microphone"
    CAMERA = "camera"
    SCREEN = "screen"


SourceArray = ARRAY(create_enum_type(CallMediaSource))


class Call(Model):
    """A call in progress. Ending it deletes the row; a system message is its only record."""

    __tablename__ = "calls"

    id: Mapped[str] = id_column()
    # Not foreign keys: after the scope is deleted, the row is needed to close the relay room.
    scope_id: Mapped[str] = mapped_column(IdType, unique=True)
    community_id: Mapped[str | None] = mapped_column(IdType, index=True)
    caller_id: Mapped[str] = foreign_key_column("users.id", on_delete="RESTRICT")
    kind: Mapped[CallKind]
    state: Mapped[CallState]
    # Incremented by every change, so that clients can discard an event that arrives late.
    revision: Mapped[int] = mapped_column(default=0)
    ringing_user_ids: Mapped[list[str]] = mapped_column(ARRAY(IdType), default=list)
    # The users for whom it rang out, and who have not joined since.
    missed_user_ids: Mapped[list[str]] = mapped_column(ARRAY(IdType), default=list)
    # Muted by a moderator. Stored on the call, so that rejoining does not unmute.
    muted_user_ids: Mapped[list[str]] = mapped_column(ARRAY(IdType), default=list)
    started_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    answered_at: Mapped[datetime | None]

    participants: Mapped[list["CallParticipant"]] = relationship(
        lazy="selectin", cascade="all, delete-orphan", order_by="CallParticipant.id"
    )

    @property
    def is_over(self) -> bool:
        return self.state not in (CallState.RINGING, CallState.ACTIVE)

    def find_participant(self, user_id: str) -> "CallParticipant | None":
        return next((item for item in self.participants if item.user_id == user_id), None)


class CallParticipant(Model):
    """One device in a call. Joining again creates a row with a new id."""

    __tablename__ = "call_participants"

    id: Mapped[str] = id_column()
    call_id: Mapped[str] = foreign_key_column("calls.id", index=True)
    user_id: Mapped[str] = foreign_key_column("users.id", unique=True)
    # Not a foreign key: after a sign-out, the row is needed to close the relay session.
    auth_session_id: Mapped[str] = mapped_column(IdType)
    expires_at: Mapped[datetime]
    allowed_sources: Mapped[list[CallMediaSource]] = mapped_column(SourceArray)
    active_sources: Mapped[list[CallMediaSource]] = mapped_column(SourceArray, default=list)
    # True once the device reports that its publisher has reached the relay.
    is_connected: Mapped[bool] = mapped_column(default=False)

    relay_session_id: Mapped[int] = mapped_column(BigInteger)
    publisher_handle_id: Mapped[int | None] = mapped_column(BigInteger)
    subscriber_handle_id: Mapped[int | None] = mapped_column(BigInteger)
    # Names the current publisher peer connection in the relay's room.
    feed_id: Mapped[str | None] = mapped_column(IdType)
    # Each item is a mid of the subscriber, then the feed id and mid that it carries.
    subscriptions: Mapped[list[list[str]]] = mapped_column(ARRAY(Text, dimensions=2), default=list)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    nickname: Mapped[str | None] = column_property(
        select(Membership.nickname)
        .join(Call, Call.community_id == Membership.community_id)
        .where(Call.id == call_id, Membership.user_id == user_id)
        .correlate_except(Call, Membership)
        .scalar_subquery()
    )
