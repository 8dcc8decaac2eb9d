from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.clock import get_utc_now
from veranda.core.database import Model, id_column
from veranda.core.ids import generate_id
from veranda.pictures.service import get_picture_url


class PrivacyLevel(StrEnum):
    EVERYONE = "everyone"
    FRIENDS = "friends"
    FRIENDS_MEMBERS = "friends_members"
    NOBODY = "nobody"


class User(Model):
    __tablename__ = "users"

    id: Mapped[str] = id_column()
    # `username` and `email` are stored in lower case.
    username: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    about: Mapped[str] = mapped_column(default="")
    avatar_token: Mapped[str | None]
    dm_from: Mapped[PrivacyLevel] = mapped_column(default=PrivacyLevel.FRIENDS_MEMBERS)
    call_from: Mapped[PrivacyLevel] = mapped_column(default=PrivacyLevel.FRIENDS)
    profile_visible_to: Mapped[PrivacyLevel] = mapped_column(default=PrivacyLevel.FRIENDS_MEMBERS)
    is_admin: Mapped[bool] = mapped_column(default=False)
    # A new value makes the user's devices discard their cached history.
    cache_version: Mapped[str] = mapped_column(default=generate_id)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    @property
    def avatar_url(self) -> str | None:
        return get_picture_url(self.avatar_token)
