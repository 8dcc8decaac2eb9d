"""Short-lived tokens for URLs that cannot carry an access token."""

from typing import Any

from itsdangerous import BadData, URLSafeTimedSerializer

from veranda.core.errors import NotFoundError
from veranda.core.settings import get_settings


def create_url_token(payload: object, *, purpose: str) -> str:
    return create_serializer(purpose).dumps(payload)


def decode_url_token(token: str, *, purpose: str, max_age_seconds: int) -> Any:
    try:
        return create_serializer(purpose).loads(token, max_age=max_age_seconds)
    except BadData:
        raise NotFoundError("token is invalid or expired") from None


def create_serializer(purpose: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key.get_secret_value(), salt=purpose)
