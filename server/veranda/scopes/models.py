from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.database import IdType, Model, id_column
from veranda.core.ids import generate_id


class Scope(Model):
    __tablename__ = "scopes"

    id: Mapped[str] = id_column()
    # Incremented by every change to a message in the scope.
    revision: Mapped[int] = mapped_column(default=0)
    # A ULID from the newest message or the scope's creation. Orders the conversation list.
    activity_id: Mapped[str] = mapped_column(IdType, default=generate_id)
