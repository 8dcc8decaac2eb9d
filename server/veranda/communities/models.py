from datetime import datetime

from sqlalchemy import Index, column, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.clock import get_utc_now
from veranda.core.database import IdType, Model, foreign_key_column, id_column
from veranda.pictures.service import get_picture_url
from veranda.search.names import search_name_column


class Community(Model):
    __tablename__ = "communities"

    id: Mapped[str] = id_column()
    name: Mapped[str]
    icon_token: Mapped[str | None]
    owner_id: Mapped[str] = foreign_key_column("users.id", on_delete="RESTRICT", index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    @property
    def icon_url(self) -> str | None:
        return get_picture_url(self.icon_token)


class Membership(Model):
    __tablename__ = "memberships"
    __table_args__ = (
        Index(
            "ix_memberships_sort_name",
            "community_id",
            text("lower(nickname)"),
            "user_id",
            postgresql_where=text("nickname IS NOT NULL"),
        ),
    )

    community_id: Mapped[str] = foreign_key_column("communities.id", primary_key=True)
    user_id: Mapped[str] = foreign_key_column("users.id", primary_key=True, index=True)
    # Sorted, so that members with equal roles group together. @everyone is implied.
    role_ids: Mapped[list[str]] = mapped_column(ARRAY(IdType), default=list)
    nickname: Mapped[str | None]
    search_name: Mapped[str | None] = search_name_column(column("nickname"))
    joined_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class Timeout(Model):
    """Separate from `Membership`, so that leaving and rejoining does not end a timeout."""

    __tablename__ = "timeouts"

    community_id: Mapped[str] = foreign_key_column("communities.id", primary_key=True)
    user_id: Mapped[str] = foreign_key_column("users.id", primary_key=True)
    ends_at: Mapped[datetime]
