from enum import StrEnum
from pathlib import Path
from typing import Literal

from flask import current_app
from pydantic import Field, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MAX_DATABASE_POOL_SIZE = 15


class RegistrationMode(StrEnum):
    OPEN = "open"
    INVITE = "invite"
    CLOSED = "closed"


class AuthMode(StrEnum):
    PASSWORD = "password"
    OIDC = "oidc"
    PASSWORD_AND_OIDC = "password_and_oidc"


class MailSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


class Settings(BaseSettings):
    """Server configuration. Each field is read from the upper-case environment variable."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str
    # For all of this machine's web workers together.
    database_max_connections: int = Field(default=40, ge=1)
    web_concurrency: int = Field(default=1, ge=1)
    public_url: str
    redis_url: str = "redis://localhost:6379/0"
    server_name: str = "Veranda"
    registration_mode: RegistrationMode = RegistrationMode.CLOSED
    trusted_proxy_count: int = Field(default=1, ge=0)
    rate_limit_multiplier: int = Field(default=1, ge=1)
    bcrypt_log_rounds: int = Field(default=12, ge=4)
    log_level: Literal["info", "warning", "error"] = "info"

    # Mail is off while `mail_server` is empty.
    mail_server: str = ""
    mail_port: int = 587
    mail_security: MailSecurity = MailSecurity.STARTTLS
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_sender: str = ""

    auth_mode: AuthMode = AuthMode.PASSWORD
    oidc_provider_name: str = ""
    oidc_issuer_url: str = ""
    oidc_client_id: str = ""
    oidc_client_secret: SecretStr = SecretStr("")
    # Admits every identity of the provider, whatever `registration_mode` is.
    oidc_open_registration: bool = False
    # Differs only for an app that is built with another URL scheme.
    oidc_app_redirect_url: str = "veranda://hosted-login"

    storage_directory: Path = Path("data/files")
    storage_quota_megabytes: int = Field(default=2048, ge=1)
    # Files go to `storage_directory` while `s3_bucket` is empty.
    s3_bucket: str = ""
    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str = ""
    s3_secret_access_key: SecretStr = SecretStr("")

    # Janus's HTTP API, such as http://janus:8088/janus. Without it, the server has no calls.
    janus_url: str | None = None
    janus_api_secret: SecretStr = SecretStr("")
    # Comma-separated, such as turn:chat.example.org:3478?transport=tcp.
    turn_urls: str | None = None
    turn_secret: SecretStr | None = None

    @property
    def database_pool_size(self) -> int:
        """The most connections that one process opens."""
        return min(self.database_max_connections // self.web_concurrency, MAX_DATABASE_POOL_SIZE)

    @field_validator("web_concurrency")
    @classmethod
    def require_connection_per_worker(cls, value: int, info: ValidationInfo) -> int:
        if value > info.data.get("database_max_connections", value):
            raise ValueError("must not exceed DATABASE_MAX_CONNECTIONS")
        return value

    @field_validator("s3_access_key_id")
    @classmethod
    def require_s3_access_key(cls, value: str, info: ValidationInfo) -> str:
        if info.data.get("s3_bucket") and not value:
            raise ValueError("required when S3_BUCKET is set")
        return value

    @field_validator("mail_sender")
    @classmethod
    def require_mail_sender(cls, value: str, info: ValidationInfo) -> str:
        if info.data.get("mail_server") and not value:
            raise ValueError("required when MAIL_SERVER is set")
        return value

    @field_validator("oidc_provider_name", "oidc_issuer_url", "oidc_client_id")
    @classmethod
    def require_oidc_setting(cls, value: str, info: ValidationInfo) -> str:
        auth_mode = info.data.get("auth_mode", AuthMode.PASSWORD)
        if auth_mode != AuthMode.PASSWORD and not value:
            raise ValueError(f"required when AUTH_MODE is {auth_mode}")
        return value


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["veranda.settings"]
    return settings
