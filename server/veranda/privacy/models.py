from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.clock import get_utc_now
from veranda.core.database import Model, foreign_key_column


class Block(Model):
    __tablename__ = "blocks"

    blocker_id: Mapped[str] = foreign_key_column("users.id", primary_key=True)
    blocked_id: Mapped[str] = foreign_key_column("users.id", primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
