"""The life cycle of an auth session."""

from blinker import Signal
from sqlalchemy import ColumnElement, bindparam, delete, exists, select

from veranda.auth.errors import AccountSuspendedError, InvalidCredentialsError
from veranda.auth.models import AuthSession
from veranda.auth.schemas import SignInResult, TokenPair
from veranda.auth.tokens import Identity, decode_claims, issue_tokens, verify_access_token
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.core.errors import UnauthorizedError
from veranda.core.prebuilt import fetch_scalar
from veranda.realtime.connections import disconnect_auth_sessions
from veranda.users.models import User
from veranda.users.schemas import CurrentUser
from veranda.users.service import lock_user
from veranda.users.signals import user_access_changed

SELECT_SESSION_EXISTS = select(exists().where(AuthSession.id == bindparam("auth_session_id")))

auth_sessions_ending = Signal("Sent with the ids of auth sessions before they are deleted.")


def start_auth_session(user: User, device_name: str) -> SignInResult:
    # The lock keeps a concurrent suspension or deletion from missing the new auth session.
    lock_user(user.id)
    if user.is_deleted:
        raise InvalidCredentialsError(f"user {user.id} is deleted")
    if user.suspended_at:
        raise AccountSuspendedError(f"user {user.id} is suspended")
    auth_session = AuthSession(user_id=user.id, device_name=device_name)
    db.session.add(auth_session)
    db.session.flush()
    return SignInResult(user=CurrentUser.model_validate(user), tokens=issue_tokens(auth_session))


def authenticate_access_token(token: str) -> Identity:
    identity = verify_access_token(token)
    if not fetch_scalar(SELECT_SESSION_EXISTS, auth_session_id=identity.auth_session_id):
        raise UnauthorizedError("auth session has ended")
    return identity


def refresh_auth_session(refresh_token: str) -> TokenPair:
    """Rotate the refresh token.

    The previous generation stays valid until its successor is used, so that a client whose
    response was lost can repeat the request.
    """
    claims = decode_claims(refresh_token, "refresh")
    auth_session = db.session.get(AuthSession, claims["sid"], with_for_update={"key_share": True})
    if auth_session is None or claims["generation"] < auth_session.refresh_generation - 1:
        raise UnauthorizedError("refresh token has been revoked")
    auth_session.refresh_generation = claims["generation"] + 1
    auth_session.last_used_at = get_utc_now()
    return issue_tokens(auth_session)


def end_auth_sessions(*conditions: ColumnElement[bool]) -> None:
    """Revoke the tokens and close the sockets of the auth sessions that match `conditions`."""
    # Without the lock, a socket that connects during this transaction would stay open.
    auth_session_ids = db.session.scalars(
        select(AuthSession.id).where(*conditions).order_by(AuthSession.id).with_for_update()
    ).all()
    disconnect_auth_sessions(auth_session_ids)
    auth_sessions_ending.send(auth_session_ids)
    user_ids = db.session.scalars(
        delete(AuthSession)
        .where(AuthSession.id.in_(auth_session_ids))
        .returning(AuthSession.user_id)
    )
    for user_id in set(user_ids):
        user_access_changed.send(user_id)
