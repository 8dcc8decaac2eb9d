from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column, relationship

from veranda.core.database import Model, foreign_key_column
from veranda.roles.models import PermissionArray
from veranda.roles.permissions import Override, Permission


class ChannelKind(StrEnum):
    TEXT = "text"
    VOICE = "voice"


class ChannelOverride(Model):
    __tablename__ = "channel_overrides"

    channel_id: Mapped[str] = foreign_key_column("channels.id", primary_key=True)
    role_id: Mapped[str] = foreign_key_column("roles.id", primary_key=True, index=True)
    allow: Mapped[list[Permission]] = mapped_column(PermissionArray)
    deny: Mapped[list[Permission]] = mapped_column(PermissionArray)


class Channel(Model):
    """A deleted channel's scope remains until its messages have been deleted."""

    __tablename__ = "channels"

    id: Mapped[str] = foreign_key_column("scopes.id", primary_key=True)
    community_id: Mapped[str] = foreign_key_column(
        "communities.id", on_delete="RESTRICT", index=True
    )
    name: Mapped[str]
    kind: Mapped[ChannelKind]
    category: Mapped[str | None]
    topic: Mapped[str] = mapped_column(default="")
    position: Mapped[int]
    slow_mode_seconds: Mapped[int] = mapped_column(default=0)

    overrides: Mapped[list[ChannelOverride]] = relationship(
        lazy="joined", cascade="all, delete-orphan", order_by=ChannelOverride.role_id
    )

    @property
    def overrides_by_role_id(self) -> dict[str, Override]:
        return {row.role_id: Override(row.allow, row.deny) for row in self.overrides}

    @property
    def is_private(self) -> bool:
        """True when the override of @everyone denies `view_channel`."""
        return any(
            override.role_id == self.community_id and Permission.VIEW_CHANNEL in override.deny
            for override in self.overrides
        )
