from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.database import IdType, Model, foreign_key_column


class NotificationKind(StrEnum):
    MESSAGES = "messages"
    CALL = "call"
    FRIEND_REQUEST = "friend_request"
    REPORT = "report"


class NotificationLevel(StrEnum):
    ALL = "all"
    MENTIONS = "mentions"
    NOTHING = "nothing"


class Notification(Model):
    """A subject that the user's devices may be displaying. Its content is built on request."""

    __tablename__ = "notifications"

    user_id: Mapped[str] = foreign_key_column("users.id", primary_key=True)
    # The id of a scope, call, friendship or report, depending on `kind`.
    subject_id: Mapped[str] = mapped_column(IdType, primary_key=True, index=True)
    kind: Mapped[NotificationKind]
    # Not a foreign key: after the community is deleted, the row is needed to clear devices.
    community_id: Mapped[str | None] = mapped_column(IdType, index=True)
    # The newest message of the scope when the notification was raised.
    sequence_number: Mapped[int | None]
    raised_at: Mapped[datetime]


class PushDevice(Model):
    __tablename__ = "push_devices"

    id: Mapped[str] = foreign_key_column("auth_sessions.id", primary_key=True)
    user_id: Mapped[str] = foreign_key_column("users.id", index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    # The device's most recent push connection, which may have closed since.
    socket_id: Mapped[str | None]


class QueuedPush(Model):
    """Kept until the device acknowledges it, or a newer push about the subject replaces it."""

    __tablename__ = "queued_pushes"

    device_id: Mapped[str] = foreign_key_column("push_devices.id", primary_key=True)
    subject_id: Mapped[str] = mapped_column(IdType, primary_key=True)
    push_id: Mapped[str] = mapped_column(IdType)


class PushCursor(Model):
    """The scope revision up to which pushes have been queued."""

    __tablename__ = "push_cursors"

    scope_id: Mapped[str] = foreign_key_column("scopes.id", primary_key=True)
    revision: Mapped[int]


class NotificationSetting(Model):
    __tablename__ = "notification_settings"

    user_id: Mapped[str] = foreign_key_column("users.id", primary_key=True)
    # The id of a scope or a community.
    target_id: Mapped[str] = mapped_column(IdType, primary_key=True, index=True)
    # None selects the default. A channel's default is its community's level.
    level: Mapped[NotificationLevel | None]
    is_muted: Mapped[bool]
    # None for a mute without an end.
    muted_until: Mapped[datetime | None]
