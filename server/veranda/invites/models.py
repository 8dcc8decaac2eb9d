import secrets
from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from veranda.core.clock import get_utc_now
from veranda.core.database import Model, foreign_key_column, id_column
from veranda.core.urls import build_public_url
from veranda.users.models import User

# Omits the characters that look alike: 0, O and o; 1, I and l.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnpqrstuvwxyz"
CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


class Invite(Model):
    __tablename__ = "invites"
    __table_args__ = (
        CheckConstraint("uses <= max_uses", name="uses_within_limit"),
        Index(None, "community_id", "id"),
    )

    id: Mapped[str] = id_column()
    code: Mapped[str] = mapped_column(unique=True, default=generate_invite_code)
    community_id: Mapped[str] = foreign_key_column("communities.id")
    creator_id: Mapped[str] = foreign_key_column("users.id", index=True)
    expires_at: Mapped[datetime | None]
    max_uses: Mapped[int | None]
    uses: Mapped[int] = mapped_column(default=0)

    creator: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def url(self) -> str:
        return build_public_url(f"/invite/{self.code}")

    def consume_use(self) -> None:
        """The last use also sets `expires_at`, which schedules the row's deletion."""
        self.uses += 1
        if self.uses == self.max_uses:
            self.expires_at = get_utc_now()
