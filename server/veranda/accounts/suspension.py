"""The server admin's suspension of an account. The caller authorizes it."""

from veranda.auth.models import AuthSession
from veranda.auth.sessions import end_auth_sessions
from veranda.core.clock import get_utc_now
from veranda.presence.service import publish_presence
from veranda.users.service import lock_user


def suspend_user(user_id: str) -> None:
    """Sign the user out everywhere and refuse sign-in. Their data stays. Safe to repeat."""
    user = lock_user(user_id)
    # Nobody may see the presence of a suspended user, so their disconnect publishes nothing.
    publish_presence(user_id, is_online=False)
    user.suspended_at = user.suspended_at or get_utc_now()
    end_auth_sessions(AuthSession.user_id == user_id)


def restore_user(user_id: str) -> None:
    lock_user(user_id).suspended_at = None
