from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.clock import get_utc_now
from veranda.core.database import Model, foreign_key_column, id_column


class AuthSession(Model):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[str] = id_column()
    user_id: Mapped[str] = foreign_key_column("users.id", index=True)
    device_name: Mapped[str]
    refresh_generation: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    last_used_at: Mapped[datetime] = mapped_column(default=get_utc_now)
