"""The production entry point of gunicorn."""

from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from pydantic import ValidationError

from veranda.app import create_app
from veranda.core.adapters import Adapters
from veranda.core.background import CeleryTaskQueue
from veranda.core.settings import Settings
from veranda.mail.smtp import SmtpMailer, init_flask_mail
from veranda.operations.logs import configure_logging
from veranda.operations.request_log import init_request_log
from veranda.realtime.redis_manager import RecoveringRedisManager
from veranda.storage.setup import create_file_store


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid environment variables. {'; '.join(problems)}") from None


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        task_queue=CeleryTaskQueue(),
        rate_limiter=FixedWindowRateLimiter(RedisStorage(settings.redis_url, wrap_exceptions=True)),
        socket_manager=RecoveringRedisManager(settings.redis_url),
        file_store=create_file_store(settings),
        mailer=SmtpMailer() if settings.mail_server else None,
    )


settings = load_settings()
configure_logging(settings.log_level.upper())
app = create_app(settings, create_adapters(settings))
init_flask_mail(app, settings)
init_request_log(app)
