from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.database import Model, foreign_key_column


class HostedIdentity(Model):
    """Links an account at the provider to a user."""

    __tablename__ = "hosted_identities"
    __table_args__ = (UniqueConstraint("user_id", "issuer"),)

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = foreign_key_column("users.id")


class HostedLoginGrant(Model):
    """A sign-in at the provider that the app has yet to exchange for an auth session."""

    __tablename__ = "hosted_login_grants"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    issuer: Mapped[str]
    subject: Mapped[str]
    verified_email: Mapped[str | None]
    suggested_username: Mapped[str]
    suggested_display_name: Mapped[str]
    expires_at: Mapped[datetime]
