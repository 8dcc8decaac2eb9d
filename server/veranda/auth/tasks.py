from datetime import timedelta

from celery import shared_task

from veranda.auth.models import AuthSession
from veranda.auth.sessions import end_auth_sessions
from veranda.auth.tokens import REFRESH_TOKEN_LIFETIME
from veranda.core.clock import get_utc_now


@shared_task
def delete_expired_auth_sessions() -> None:
    end_auth_sessions(AuthSession.last_used_at < get_utc_now() - REFRESH_TOKEN_LIFETIME)


SCHEDULE = [(delete_expired_auth_sessions, timedelta(hours=6))]
