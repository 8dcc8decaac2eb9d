from datetime import datetime

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from veranda.core.clock import get_utc_now
from veranda.core.database import Model, foreign_key_column, id_column
from veranda.users.models import User


class Ban(Model):
    __tablename__ = "bans"
    __table_args__ = (
        UniqueConstraint("user_id", "community_id"),
        Index(None, "community_id", "id"),
    )

    id: Mapped[str] = id_column()
    community_id: Mapped[str] = foreign_key_column("communities.id")
    user_id: Mapped[str] = foreign_key_column("users.id")
    moderator_id: Mapped[str] = foreign_key_column("users.id", on_delete="RESTRICT")
    reason: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    user: Mapped[User] = relationship(foreign_keys=user_id, lazy="selectin")
    moderator: Mapped[User] = relationship(foreign_keys=moderator_id, lazy="selectin")
