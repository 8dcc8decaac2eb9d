from sqlalchemy import select

from veranda.accounts.schemas import SignedInDevice, SignedInDevicePage
from veranda.auth.models import AuthSession
from veranda.auth.sessions import end_auth_sessions
from veranda.auth.tokens import Identity
from veranda.core.pagination import PageQuery, fetch_newest_page


def list_devices(identity: Identity, query: PageQuery) -> SignedInDevicePage:
    """List the user's auth sessions, newest first."""
    statement = select(AuthSession).where(AuthSession.user_id == identity.user_id)
    auth_sessions, next_cursor = fetch_newest_page(statement, AuthSession.id, query)
    devices = [
        SignedInDevice(
            id=auth_session.id,
            name=auth_session.device_name,
            is_current=auth_session.id == identity.auth_session_id,
            created_at=auth_session.created_at,
            last_used_at=auth_session.last_used_at,
        )
        for auth_session in auth_sessions
    ]
    return SignedInDevicePage(items=devices, next_cursor=next_cursor)


def sign_out_device(user_id: str, device_id: str) -> None:
    """End one of the user's auth sessions. Any other `device_id` is ignored."""
    end_auth_sessions(AuthSession.user_id == user_id, AuthSession.id == device_id)


def sign_out_other_devices(identity: Identity) -> None:
    end_auth_sessions(
        AuthSession.user_id == identity.user_id, AuthSession.id != identity.auth_session_id
    )
