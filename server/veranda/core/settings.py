from enum import StrEnum
from pathlib import Path

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class RegistrationMode(StrEnum):
    OPEN = "open"
    INVITE = "invite"
    CLOSED = "closed"


class Settings(BaseSettings):
    """Server configuration. Each field is read from the upper-case environment variable."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str
    public_url: str
    redis_url: str = "redis://localhost:6379/0"
    server_name: str = "Veranda"
    registration_mode: RegistrationMode = RegistrationMode.CLOSED
    trusted_proxy_count: int = Field(default=1, ge=0)
    rate_limit_multiplier: int = Field(default=1, ge=1)
    bcrypt_log_rounds: int = Field(default=12, ge=4)

    storage_directory: Path = Path("data/files")


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["veranda.settings"]
    return settings
