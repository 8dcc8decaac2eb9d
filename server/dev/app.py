"""Builds the app with stand-ins, so that development needs only PostgreSQL."""

from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from pydantic import SecretStr
from socketio import Manager

import veranda.app
from dev.console_mailer import ConsoleMailer
from dev.task_worker import InProcessTaskQueue
from veranda.admin.cli import register_commands
from veranda.core.adapters import Adapters
from veranda.core.settings import RegistrationMode, Settings
from veranda.storage.disk import DiskFileStore


class DevelopmentSettings(Settings):
    secret_key: SecretStr = SecretStr("development-only-secret-key-not-for-production")
    database_url: str = "postgresql:///veranda_dev"
    public_url: str = "http://localhost:8000"
    server_name: str = "Riverside"
    registration_mode: RegistrationMode = RegistrationMode.OPEN
    trusted_proxy_count: int = 0
    bcrypt_log_rounds: int = 4
    storage_directory: Path = Path(__file__).parent / ".files"


def load_settings() -> Settings:
    return DevelopmentSettings()


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        task_queue=InProcessTaskQueue(),
        rate_limiter=FixedWindowRateLimiter(MemoryStorage()),
        socket_manager=Manager(),
        file_store=DiskFileStore(settings.storage_directory),
        mailer=ConsoleMailer(),
    )


def create_app() -> APIFlask:
    settings = load_settings()
    app = veranda.app.create_app(settings, create_adapters(settings))
    register_commands(app)
    # The browser preview runs on another origin. Phones need no CORS headers.
    CORS(app, max_age=600)
    return app
