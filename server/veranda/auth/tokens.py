import time
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from typing import Any, Literal

from flask import current_app
from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from veranda.auth.models import AuthSession
from veranda.auth.schemas import TokenPair
from veranda.core.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)


@dataclass(frozen=True, slots=True)
class Identity:
    """The claims of a verified access token."""

    user_id: str
    auth_session_id: str
    expiry_timestamp: int

    @property
    def is_expired(self) -> bool:
        return self.expiry_timestamp <= time.time()


def issue_tokens(auth_session: AuthSession) -> TokenPair:
    return TokenPair(
        access_token=create_access_token(
            auth_session.user_id,
            expires_delta=ACCESS_TOKEN_LIFETIME,
            additional_claims={"sid": auth_session.id},
        ),
        refresh_token=create_refresh_token(
            auth_session.user_id,
            expires_delta=REFRESH_TOKEN_LIFETIME,
            additional_claims={
                "sid": auth_session.id,
                "generation": auth_session.refresh_generation,
            },
        ),
        expires_in_seconds=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
    )


def verify_access_token(token: str) -> Identity:
    identity = decode_identity(token, current_app.secret_key)
    if identity.is_expired:
        raise UnauthorizedError("access token is invalid or expired")
    return identity


@lru_cache(maxsize=4096)
def decode_identity(token: str, _secret_key: object) -> Identity:
    """A client repeats its token with every request, so each signature is checked once."""
    claims = decode_claims(token, "access")
    return Identity(claims["sub"], claims["sid"], claims["exp"])


def decode_claims(token: str, expected_type: Literal["access", "refresh"]) -> dict[str, Any]:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        raise UnauthorizedError(f"{expected_type} token is invalid or expired") from None
    if claims["type"] != expected_type:
        raise UnauthorizedError(f"token type must be {expected_type}, got {claims['type']}")
    return claims
