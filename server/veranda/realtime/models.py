from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.database import Model, foreign_key_column


class Connection(Model):
    """A live socket on any worker. The row expires when its worker stops sending heartbeats."""

    __tablename__ = "connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = foreign_key_column("users.id", index=True)
    auth_session_id: Mapped[str] = foreign_key_column("auth_sessions.id", index=True)
    expires_at: Mapped[datetime]
