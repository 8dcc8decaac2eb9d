"""The OpenID Connect client. Authlib keeps its state and nonce in the browser's session cookie."""

from collections.abc import Iterator
from contextlib import contextmanager

from authlib.integrations.flask_client import FlaskOAuth2App, OAuth, OAuthError
from flask import current_app
from pydantic import ValidationError
from requests import RequestException
from werkzeug import Response

from veranda.core.settings import get_settings
from veranda.hosted_login.errors import ProviderError
from veranda.hosted_login.schemas import ProviderClaims

PROVIDER_TIMEOUT_SECONDS = 10


def create_client() -> FlaskOAuth2App:
    settings = get_settings()
    issuer_url = settings.oidc_issuer_url.rstrip("/")
    return OAuth(current_app).register(
        "provider",
        client_cls=FlaskOAuth2App,
        client_id=settings.oidc_client_id,
        client_secret=settings.oidc_client_secret.get_secret_value(),
        server_metadata_url=f"{issuer_url}/.well-known/openid-configuration",
        client_kwargs={
            "scope": "openid email profile",
            "code_challenge_method": "S256",
            "default_timeout": PROVIDER_TIMEOUT_SECONDS,
        },
    )


@contextmanager
def convert_provider_errors() -> Iterator[None]:
    try:
        yield
    except (OAuthError, RequestException, ValidationError) as error:
        raise ProviderError(repr(error)) from error


def redirect_to_provider(callback_url: str) -> Response:
    with convert_provider_errors():
        return create_client().authorize_redirect(callback_url)


def fetch_claims() -> ProviderClaims:
    """Verify the provider's redirect in the current request, and return who signed in."""
    with convert_provider_errors():
        client = create_client()
        token = client.authorize_access_token()
        claims = ProviderClaims.model_validate(token.get("userinfo"))
        # Some providers put the profile only in the UserInfo response, not in the ID token.
        if claims.email is None and "userinfo_endpoint" in client.load_server_metadata():
            user_info = client.userinfo(token=token)
            if user_info.get("sub") != claims.sub:
                raise ProviderError("sub of the UserInfo response differs from the ID token's")
            return ProviderClaims.model_validate({**user_info, "iss": claims.iss})
        return claims
