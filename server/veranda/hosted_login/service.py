"""Exchanges a sign-in at the provider for an auth session."""

import re
from base64 import urlsafe_b64encode
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import delete, exists, select, tuple_

from veranda.auth.codes import generate_code, hash_code
from veranda.auth.schemas import SignInResult
from veranda.auth.service import register_newcomer
from veranda.auth.sessions import start_auth_session
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.core.settings import AuthMode, RegistrationMode, get_settings
from veranda.hosted_login import schemas
from veranda.hosted_login.errors import HostedLoginExpiredError
from veranda.hosted_login.models import HostedIdentity, HostedLoginGrant
from veranda.users.models import User

GRANT_LIFETIME = timedelta(minutes=15)
MAX_NAME_LENGTH = 32
HOSTED_LOGIN_ADDRESS_LIMIT = RateLimit("hosted_login_address", count=600, minutes=10)


def require_hosted_login(client_address: str) -> None:
    if get_settings().auth_mode == AuthMode.PASSWORD:
        raise NotFoundError("hosted login is not configured")
    enforce_rate_limit(HOSTED_LOGIN_ADDRESS_LIMIT, client_address)


def create_grant(claims: schemas.ProviderClaims, code_challenge: str) -> str:
    """Return the single-use code that the browser carries to the app."""
    code = generate_code(group_count=8)
    username = (claims.preferred_username or claims.email or "").partition("@")[0].lower()
    db.session.add(
        HostedLoginGrant(
            code_hash=hash_code(code),
            code_challenge=code_challenge,
            issuer=claims.iss,
            subject=claims.sub,
            verified_email=claims.email.lower() if claims.email and claims.email_verified else None,
            suggested_username=re.sub("[^a-z0-9_.]", "", username)[:MAX_NAME_LENGTH],
            suggested_display_name=(claims.name or "")[:MAX_NAME_LENGTH],
            expires_at=get_utc_now() + GRANT_LIFETIME,
        )
    )
    return code


def sign_in(body: schemas.HostedSignInRequest, client_address: str) -> schemas.HostedSignInResult:
    require_hosted_login(client_address)
    grant = lock_grant(body)
    user = find_linked_user(grant) or link_user_by_email(grant)
    if user is None:
        newcomer = schemas.HostedNewcomer(
            suggested_username=grant.suggested_username,
            suggested_display_name=grant.suggested_display_name,
            registration_mode=get_registration_mode(),
        )
        return schemas.HostedSignInResult(signed_in=None, newcomer=newcomer)
    db.session.delete(grant)
    signed_in = start_auth_session(user, body.device_name)
    return schemas.HostedSignInResult(signed_in=signed_in, newcomer=None)


def sign_up(body: schemas.HostedSignUpRequest, client_address: str) -> SignInResult:
    require_hosted_login(client_address)
    grant = lock_grant(body)
    # The identity may have signed up on another device since this grant was created.
    user = find_linked_user(grant) or create_linked_user(grant, body)
    db.session.delete(grant)
    return start_auth_session(user, body.device_name)


def lock_grant(body: schemas.HostedSignInRequest) -> HostedLoginGrant:
    digest = sha256(body.code_verifier.encode()).digest()
    grant = db.session.scalar(
        select(HostedLoginGrant)
        .where(
            HostedLoginGrant.code_hash == hash_code(body.code),
            HostedLoginGrant.code_challenge == urlsafe_b64encode(digest).decode().rstrip("="),
            HostedLoginGrant.expires_at > get_utc_now(),
        )
        .with_for_update()
    )
    if grant is None:
        raise HostedLoginExpiredError("code is used or expired, or codeVerifier does not match it")
    return grant


def get_registration_mode() -> RegistrationMode:
    settings = get_settings()
    return RegistrationMode.OPEN if settings.oidc_open_registration else settings.registration_mode


def find_linked_user(grant: HostedLoginGrant) -> User | None:
    return db.session.scalar(
        select(User).join(HostedIdentity).filter_by(issuer=grant.issuer, subject=grant.subject)
    )


def link_user_by_email(grant: HostedLoginGrant) -> User | None:
    """Link the account whose email both the provider and this server have verified."""
    if grant.verified_email is None:
        return None
    # A provider may give a former member's address to someone new.
    is_linked = exists().where(
        HostedIdentity.user_id == User.id, HostedIdentity.issuer == grant.issuer
    )
    user = db.session.scalar(
        select(User).where(User.email == grant.verified_email, User.is_email_verified, ~is_linked)
    )
    if user:
        link_identity(grant, user)
    return user


def create_linked_user(grant: HostedLoginGrant, body: schemas.HostedSignUpRequest) -> User:
    is_email_taken = db.session.scalar(select(exists().where(User.email == grant.verified_email)))
    email = None if is_email_taken else grant.verified_email
    user = register_newcomer(get_registration_mode(), body, email, password_hash=None)
    user.is_email_verified = email is not None
    link_identity(grant, user)
    return user


def link_identity(grant: HostedLoginGrant, user: User) -> None:
    db.session.add(HostedIdentity(issuer=grant.issuer, subject=grant.subject, user_id=user.id))


def unlink_identities(user_id: str) -> None:
    """Forget the user's identities, and the grants that hold their names."""
    identities = db.session.execute(
        delete(HostedIdentity)
        .where(HostedIdentity.user_id == user_id)
        .returning(HostedIdentity.issuer, HostedIdentity.subject)
    ).all()
    db.session.execute(
        delete(HostedLoginGrant).where(
            tuple_(HostedLoginGrant.issuer, HostedLoginGrant.subject).in_(identities)
        )
    )
