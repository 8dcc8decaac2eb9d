"""The production entry point of gunicorn, Celery and the `flask` command."""

from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from pydantic import ValidationError
from socketio import RedisManager

from veranda.app import create_app
from veranda.core.adapters import Adapters
from veranda.core.background import CeleryTaskQueue
from veranda.core.settings import Settings
from veranda.mail.smtp import SmtpMailer, init_flask_mail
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
        socket_manager=RedisManager(settings.redis_url),
        file_store=create_file_store(settings),
        mailer=SmtpMailer() if settings.mail_server else None,
    )


settings = load_settings()
app = create_app(settings, create_adapters(settings))
init_flask_mail(app, settings)
celery = app.extensions["celery"]
