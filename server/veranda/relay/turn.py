"""Short-lived credentials for a TURN server that has coturn's `use-auth-secret` option."""

import hmac
from base64 import b64encode
from datetime import timedelta

from veranda.core.clock import get_utc_now
from veranda.core.schemas import Schema
from veranda.core.settings import get_settings

CREDENTIAL_LIFETIME = timedelta(hours=1)


class IceServer(Schema):
    urls: list[str]
    username: str
    credential: str


def issue_ice_servers(subject_id: str) -> list[IceServer]:
    settings = get_settings()
    if settings.turn_urls is None or settings.turn_secret is None:
        return []
    expires_at = get_utc_now() + CREDENTIAL_LIFETIME
    username = f"{int(expires_at.timestamp())}:{subject_id}"
    digest = hmac.digest(
        settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1"
    )
    urls = [url.strip() for url in settings.turn_urls.split(",")]
    return [IceServer(urls=urls, username=username, credential=b64encode(digest).decode())]
