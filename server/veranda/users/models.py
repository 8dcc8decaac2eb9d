from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, and_, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.clock import get_utc_now
from veranda.core.database import Model, id_column
from veranda.core.ids import generate_id
from veranda.pictures.service import get_picture_url
from veranda.search.names import search_name_column


class PrivacyLevel(StrEnum):
    EVERYONE = "everyone"
    FRIENDS = "friends"
    FRIENDS_MEMBERS = "friends_members"
    NOBODY = "nobody"


def get_avatar_url(avatar_token: str | None, deleted_at: datetime | None) -> str | None:
    return None if deleted_at else get_picture_url(avatar_token)


class User(Model):
    """An account. A deleted one keeps its row, anonymised, as the author of community messages."""

    __tablename__ = "users"
    __table_args__ = (
        # Deleted users share one placeholder username.
        Index(None, "username", unique=True, postgresql_where=text("deleted_at IS NULL")),
        Index("ix_users_sort_name", text("lower(display_name)"), "id"),
    )

    id: Mapped[str] = id_column()
    # `username` and `email` are stored in lower case.
    username: Mapped[str]
    # An account from the hosted login has no password, and an email only if that was verified.
    email: Mapped[str | None] = mapped_column(unique=True)
    is_email_verified: Mapped[bool] = mapped_column(default=False, server_default=text("false"))
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    search_name: Mapped[str] = search_name_column(literal_column("display_name || ' ' || username"))
    about: Mapped[str] = mapped_column(default="")
    avatar_token: Mapped[str | None]
    dm_from: Mapped[PrivacyLevel] = mapped_column(default=PrivacyLevel.FRIENDS_MEMBERS)
    call_from: Mapped[PrivacyLevel] = mapped_column(default=PrivacyLevel.FRIENDS)
    profile_visible_to: Mapped[PrivacyLevel] = mapped_column(default=PrivacyLevel.FRIENDS_MEMBERS)
    is_admin: Mapped[bool] = mapped_column(default=False)
    # A new value makes the user's devices discard their cached history.
    cache_version: Mapped[str] = mapped_column(default=generate_id)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def avatar_url(self) -> str | None:
        return get_avatar_url(self.avatar_token, self.deleted_at)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None


IS_ACTIVE_USER = and_(User.deleted_at.is_(None), User.suspended_at.is_(None))
