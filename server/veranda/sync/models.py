from sqlalchemy.orm import Mapped

from veranda.core.database import Model, foreign_key_column


class ReadState(Model):
    __tablename__ = "read_states"

    user_id: Mapped[str] = foreign_key_column("users.id", primary_key=True)
    scope_id: Mapped[str] = foreign_key_column("scopes.id", primary_key=True, index=True)
    last_read_sequence_number: Mapped[int]
