from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.database import Model


class RegistrationCode(Model):
    __tablename__ = "registration_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    remaining_uses: Mapped[int]
    expires_at: Mapped[datetime]
