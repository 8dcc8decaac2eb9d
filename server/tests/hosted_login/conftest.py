import secrets
import sys
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import SecretStr

from dev.app import DevelopmentSettings
from tests.support import oidc_provider
from tests.support.clients import ApiClient, UserClient, get_json
from tests.support.processes import find_free_port, run_process
from veranda.core.settings import AuthMode
from veranda.hosted_login.browser_flow import CALLBACK_PATH


class HostedLoginClient:
    """Acts as the app and its system browser."""

    def __init__(self, app, settings):
        self.app = app
        self.settings = settings
        self.browser = app.test_client()
        self.code_verifier = secrets.token_urlsafe(32)

    def start_login(self):
        query = {"codeChallenge": create_s256_code_challenge(self.code_verifier)}
        return self.browser.get("/hosted-login/start", query_string=query)

    def submit_provider_form(self, **form):
        """Return the callback URL to which the provider redirects."""
        response = requests.post(self.start_login().location, data=form, allow_redirects=False)
        return response.headers["Location"]

    def read_app_redirect(self, response):
        assert response.location.startswith("veranda://hosted-login?")
        return dict(parse_qsl(urlsplit(response.location).query))

    def fetch_code(self, subject="subject", **claims):
        response = self.browser.get(self.submit_provider_form(sub=subject, **claims))
        return self.read_app_redirect(response)["code"]

    def sign_in(self, code, **fields):
        body = {"code": code, "codeVerifier": self.code_verifier, **fields}
        return ApiClient(self.app).post("/auth/hosted-login/sign-in", body)

    def sign_up(self, code, **fields):
        names = {"username": "sam", "displayName": "Sam"}
        body = {"code": code, "codeVerifier": self.code_verifier, **names, **fields}
        return ApiClient(self.app).post("/auth/hosted-login/sign-up", body)

    def create_user(self, **claims):
        return UserClient(self.app, get_json(self.sign_up(self.fetch_code(**claims))))


@pytest.fixture(scope="package")
def issuer_url():
    port = find_free_port()
    callback_url = DevelopmentSettings().public_url + CALLBACK_PATH
    with run_process([sys.executable, "-m", oidc_provider.__name__, port, callback_url], port=port):
        yield f"http://127.0.0.1:{port}"


@pytest.fixture
def hosted_login(app, settings, issuer_url):
    settings.auth_mode = AuthMode.PASSWORD_AND_OIDC
    settings.oidc_provider_name = "Riverside School"
    settings.oidc_issuer_url = issuer_url
    settings.oidc_client_id = oidc_provider.CLIENT_ID
    settings.oidc_client_secret = SecretStr(oidc_provider.CLIENT_SECRET)
    return HostedLoginClient(app, settings)
