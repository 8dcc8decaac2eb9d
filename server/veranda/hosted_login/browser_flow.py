"""The redirects that take the system browser to the provider and back to the app.

`provider` is imported on first use, so that a server without hosted login never loads Authlib.
"""

import logging
from urllib.parse import urlencode

from flask import redirect, session
from werkzeug import Response

from veranda.core.settings import get_settings
from veranda.core.urls import build_public_url
from veranda.hosted_login.errors import ProviderError
from veranda.hosted_login.service import create_grant, require_hosted_login

logger = logging.getLogger(__name__)

CALLBACK_PATH = "/hosted-login/callback"


def start_hosted_login(code_challenge: str, client_address: str) -> Response:
    require_hosted_login(client_address)
    from veranda.hosted_login.provider import redirect_to_provider

    session["code_challenge"] = code_challenge
    try:
        return redirect_to_provider(build_public_url(CALLBACK_PATH))
    except ProviderError as error:
        return report_failure(error)


def finish_hosted_login(client_address: str) -> Response:
    require_hosted_login(client_address)
    from veranda.hosted_login.provider import fetch_claims

    try:
        claims = fetch_claims()
    except ProviderError as error:
        return report_failure(error)
    code = create_grant(claims, session["code_challenge"])
    session.clear()
    return redirect_to_app(code=code)


def report_failure(error: ProviderError) -> Response:
    logger.warning("hosted login failed: %s", error)
    return redirect_to_app(error="provider_failed")


def redirect_to_app(**parameters: str) -> Response:
    settings = get_settings()
    # As in RFC 9207, `iss` lets the app refuse to send the code to any other server.
    query = urlencode({**parameters, "iss": settings.public_url})
    return redirect(f"{settings.oidc_app_redirect_url}?{query}")
