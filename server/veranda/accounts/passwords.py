"""Changing and resetting a password."""

from celery import shared_task
from sqlalchemy import select

from veranda.accounts.errors import MailUnavailableError, WrongPasswordError
from veranda.accounts.mailed_codes import (
    CODE_ATTEMPT_LIMIT,
    CODE_RECIPIENT_LIMIT,
    consume_mailed_code,
    mail_code,
    revoke_mailed_codes,
)
from veranda.accounts.models import MailedCodePurpose
from veranda.accounts.schemas import ChangePasswordRequest, ResetPasswordRequest
from veranda.auth.models import AuthSession
from veranda.auth.passwords import hash_password, verify_password
from veranda.auth.schemas import SignInResult
from veranda.auth.service import require_password_login
from veranda.auth.sessions import end_auth_sessions, start_auth_session
from veranda.auth.tokens import Identity
from veranda.core.adapters import get_adapters
from veranda.core.database import db
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.durable_tasks.service import enqueue_durable_task
from veranda.users.models import IS_ACTIVE_USER, User
from veranda.users.service import lock_user

PASSWORD_CHECK_LIMIT = RateLimit("password_check", count=15, minutes=10)
RESET_ADDRESS_LIMIT = RateLimit("password_reset_address", count=200, minutes=10)


def require_current_password(user: User, password: str | None) -> None:
    enforce_rate_limit(PASSWORD_CHECK_LIMIT, user.id)
    if not password or not verify_password(password, user.password_hash):
        raise WrongPasswordError("current password is incorrect")


def change_password(identity: Identity, body: ChangePasswordRequest) -> None:
    user = lock_user(identity.user_id)
    require_current_password(user, body.current_password)
    set_password(user, body.new_password, kept_auth_session_id=identity.auth_session_id)


def set_password(user: User, password: str, kept_auth_session_id: str | None = None) -> None:
    """Store `password`, and revoke the codes and auth sessions that predate it."""
    user.password_hash = hash_password(password)
    revoke_mailed_codes(user.id)
    end_auth_sessions(AuthSession.user_id == user.id, AuthSession.id != kept_auth_session_id)


def request_password_reset(email: str, client_address: str) -> None:
    require_password_login()
    if get_adapters().mailer is None:
        raise MailUnavailableError("MAIL_SERVER is not configured")
    enforce_rate_limit(RESET_ADDRESS_LIMIT, client_address)
    enforce_rate_limit(CODE_RECIPIENT_LIMIT, email)
    # The task looks `email` up, so that not even the response time shows whether it is registered.
    enqueue_durable_task(mail_password_reset_code.s(email))


@shared_task
def mail_password_reset_code(email: str) -> None:
    # A password would let a hosted login account outlive its removal from the provider.
    user_id = db.session.scalar(
        select(User.id).where(User.email == email, User.password_hash.is_not(None), IS_ACTIVE_USER)
    )
    if user_id:
        mail_code(user_id, MailedCodePurpose.PASSWORD_RESET, email)


def reset_password(body: ResetPasswordRequest, client_address: str) -> SignInResult:
    require_password_login()
    enforce_rate_limit(RESET_ADDRESS_LIMIT, client_address)
    enforce_rate_limit(CODE_ATTEMPT_LIMIT, body.email)
    user_id = (
        select(User.id)
        .where(User.email == body.email)
        # Lock the user before the code, as `mail_code` does.
        .with_for_update(key_share=True)
        .scalar_subquery()
    )
    mailed_code = consume_mailed_code(user_id, MailedCodePurpose.PASSWORD_RESET, body.code)
    user = lock_user(mailed_code.user_id)
    user.is_email_verified = True
    set_password(user, body.new_password)
    return start_auth_session(user, body.device_name)
