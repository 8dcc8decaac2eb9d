from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from veranda.auth import errors
from veranda.auth.models import AuthSession
from veranda.auth.passwords import hash_password, verify_password
from veranda.auth.schemas import NewcomerRequest, SignInRequest, SignInResult, SignUpRequest
from veranda.auth.sessions import end_auth_sessions, start_auth_session
from veranda.core.database import db, release_connection
from veranda.core.errors import RateLimitedError
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.core.settings import AuthMode, RegistrationMode, get_settings
from veranda.invites.redemption import redeem_invite
from veranda.registration.service import admit_newcomer
from veranda.users.models import User
from veranda.users.service import lock_user

# The limits per address leave room for a class of 30 behind one router.
SIGN_UP_ADDRESS_LIMIT = RateLimit("sign_up_address", count=150, minutes=60)
SIGN_IN_ADDRESS_LIMIT = RateLimit("sign_in_address", count=200, minutes=10)
SIGN_IN_EMAIL_LIMIT = RateLimit("sign_in_email", count=15, minutes=10)
SIGN_IN_FALLBACK_LIMIT = RateLimit("sign_in_email_and_address", count=3, minutes=10)


def require_password_login() -> None:
    if get_settings().auth_mode == AuthMode.OIDC:
        raise errors.PasswordLoginDisabledError(f"auth_mode is {AuthMode.OIDC}")


def sign_up(body: SignUpRequest, client_address: str) -> SignInResult:
    require_password_login()
    enforce_rate_limit(SIGN_UP_ADDRESS_LIMIT, client_address)
    password_hash = hash_password(body.password)
    user = register_newcomer(get_settings().registration_mode, body, body.email, password_hash)
    return start_auth_session(user, body.device_name)


def register_newcomer(
    mode: RegistrationMode, body: NewcomerRequest, email: str | None, password_hash: str | None
) -> User:
    invite = admit_newcomer(mode, body.invite_code)
    user = create_user(body.username, body.display_name, email, password_hash)
    if invite:
        redeem_invite(user.id, invite.code)
    return user


def create_user(
    username: str, display_name: str, email: str | None, password_hash: str | None
) -> User:
    user = db.session.scalar(
        insert(User)
        .values(
            username=username, display_name=display_name, email=email, password_hash=password_hash
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user:
        return user
    if db.session.scalar(
        select(exists().where(User.username == username, User.deleted_at.is_(None)))
    ):
        raise errors.UsernameTakenError(f"username {username} is taken")
    raise errors.EmailTakenError("email is already registered")


def sign_in(body: SignInRequest, client_address: str) -> SignInResult:
    require_password_login()
    enforce_sign_in_limits(body.email, client_address)
    user = db.session.scalar(select(User).where(User.email == body.email))
    password_hash = user.password_hash if user else None
    release_connection()
    is_password_valid = verify_password(body.password, password_hash)
    # A password change that committed during the verification could not end this auth session.
    if user is None or not is_password_valid or lock_user(user.id).password_hash != password_hash:
        raise errors.InvalidCredentialsError("email or password is incorrect")
    return start_auth_session(user, body.device_name)


def enforce_sign_in_limits(email: str, client_address: str) -> None:
    enforce_rate_limit(SIGN_IN_ADDRESS_LIMIT, client_address)
    try:
        enforce_rate_limit(SIGN_IN_EMAIL_LIMIT, email)
    except RateLimitedError:
        # Anyone can exhaust the limit of `email`, so each address keeps a few attempts of its own.
        enforce_rate_limit(SIGN_IN_FALLBACK_LIMIT, f"{email} {client_address}")


def sign_out(auth_session_id: str) -> None:
    end_auth_sessions(AuthSession.id == auth_session_id)
