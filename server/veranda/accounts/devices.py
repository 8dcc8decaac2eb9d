from sqlalchemy import select

from veranda.accounts.schemas import SignedInDevice, SignedInDevicePage
from veranda.auth.models import AuthSession
from veranda.auth.sessions import end_auth_sessions
from veranda.auth.tokens import Identity
from veranda.core.database import db
from veranda.core.pagination import PageQuery, split_page


def list_devices(identity: Identity, query: PageQuery) -> SignedInDevicePage:
    """List the user's auth sessions, newest first."""
    statement = select(AuthSession).where(AuthSession.user_id == identity.user_id)
    if query.cursor:
        statement = statement.where(AuthSession.id < query.cursor)
    statement = statement.order_by(AuthSession.id.desc()).limit(query.limit + 1)
    rows = db.session.scalars(statement).all()
    auth_sessions, next_cursor = split_page(rows, query.limit, lambda row: row.id)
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
