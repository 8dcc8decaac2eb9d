"""The checks of `flask admin check-services`. Each raises an exception when its service fails."""

import secrets
from base64 import b64encode
from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from io import BytesIO

import requests
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask import current_app
from redis import Redis

from veranda.core.adapters import get_adapters
from veranda.core.database import db
from veranda.core.ids import generate_id
from veranda.core.settings import get_settings
from veranda.core.urls import build_public_url
from veranda.mail.smtp import VerifiedConnection
from veranda.relay import janus
from veranda.server_info.schemas import ServerInfo

TIMEOUT_SECONDS = 5


class CheckFailedError(Exception):
    pass


@dataclass(frozen=True)
class ServiceCheck:
    name: str
    run: Callable[[], None]
    fix: str
    is_enabled: bool = True


def list_service_checks() -> list[ServiceCheck]:
    settings = get_settings()
    storage_fix = (
        "Create the bucket S3_BUCKET, and check S3_ENDPOINT_URL, S3_REGION and the S3 keys."
        if settings.s3_bucket
        else "Make STORAGE_DIRECTORY writable for the server's user, and check the free space."
    )
    return [
        ServiceCheck(
            "Database",
            check_database,
            "Start PostgreSQL, check the host and password in DATABASE_URL, "
            "and run `flask db upgrade`.",
        ),
        ServiceCheck("Redis", check_redis, "Start Redis, and check REDIS_URL."),
        ServiceCheck("Worker", check_worker, "Start the worker, with the same REDIS_URL."),
        ServiceCheck("Storage", check_storage, storage_fix),
        ServiceCheck(
            "Mail",
            check_mail,
            "Compare MAIL_SERVER, MAIL_PORT, MAIL_SECURITY, MAIL_USERNAME and MAIL_PASSWORD "
            "with your mail provider's SMTP settings.",
            is_enabled=bool(settings.mail_server),
        ),
        ServiceCheck(
            "Relay",
            check_relay,
            "Start Janus, check JANUS_URL, and give both the same JANUS_API_SECRET.",
            is_enabled=bool(settings.janus_url),
        ),
        ServiceCheck(
            "Public URL",
            check_public_url,
            f"Check that PUBLIC_URL ({settings.public_url}) resolves to this machine, that its "
            "port is open, and that the proxy has a certificate and forwards WebSockets. "
            "Name a private certificate authority in REQUESTS_CA_BUNDLE.",
        ),
    ]


def check_database() -> None:
    with db.engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    head = ScriptDirectory(current_app.extensions["migrate"].directory).get_current_head()
    if revision != head:
        raise CheckFailedError(f"the schema is at revision {revision}, expected {head}")


def check_redis() -> None:
    with Redis.from_url(get_settings().redis_url) as client:
        client.ping()


def check_worker() -> None:
    if not current_app.extensions["celery"].control.ping(timeout=TIMEOUT_SECONDS, limit=1):
        raise CheckFailedError(f"no worker replied within {TIMEOUT_SECONDS} s")


def check_storage() -> None:
    file_store = get_adapters().file_store
    key = f"service-checks/{generate_id()}"
    file_store.save(key, BytesIO(b"check"))
    file_store.read(key)
    file_store.delete(key)


def check_mail() -> None:
    """Connect and log in, without sending a message."""
    VerifiedConnection(current_app.extensions["mail"]).configure_host().quit()


def check_relay() -> None:
    janus.destroy_session(janus.create_session())


def check_public_url() -> None:
    public_url = build_public_url()
    if not public_url.startswith("https://"):
        raise CheckFailedError("PUBLIC_URL must start with https://, or the app refuses it")
    response = requests.get(f"{public_url}/.well-known", timeout=TIMEOUT_SECONDS)
    response.raise_for_status()
    ServerInfo.model_validate_json(response.content)
    check_websocket_upgrade(f"{public_url}/socket.io/?EIO=4&transport=websocket")


def check_websocket_upgrade(url: str) -> None:
    headers = {
        "Connection": "Upgrade",
        "Upgrade": "websocket",
        "Sec-WebSocket-Key": b64encode(secrets.token_bytes(16)).decode(),
        "Sec-WebSocket-Version": "13",
    }
    with requests.get(url, headers=headers, stream=True, timeout=TIMEOUT_SECONDS) as response:
        if response.status_code != HTTPStatus.SWITCHING_PROTOCOLS:
            raise CheckFailedError(f"the WebSocket upgrade got status {response.status_code}")
