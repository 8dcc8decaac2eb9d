"""Serves pyop, an OpenID Connect provider, with a form that signs in with any claims.

Usage: python -m tests.support.oidc_provider PORT REDIRECT_URI
"""

import sys

from Cryptodome.PublicKey import RSA
from flask import Flask, redirect, request
from jwkest.jwk import RSAKey
from pyop.authz_state import AuthorizationState
from pyop.exceptions import OAuthError
from pyop.provider import Provider
from pyop.subject_identifier import HashBasedSubjectIdentifierFactory
from pyop.userinfo import Userinfo

CLIENT_ID = "veranda"
CLIENT_SECRET = "client-secret"
SIGN_IN_FORM = """<!doctype html><title>Provider</title><form method="post">
<label>Subject <input name="sub"></label> <label>Name <input name="name"></label>
<label>Email <input name="email"></label>
<label>Verified <input name="email_verified" type="checkbox" value="True"></label>
<button>Sign in</button> <button name="deny">Deny</button></form>"""


def create_provider(issuer_url, redirect_uri, claims_by_subject):
    configuration = {
        "issuer": "https://placeholder.invalid",
        "authorization_endpoint": f"{issuer_url}/authorize",
        "token_endpoint": f"{issuer_url}/token",
        "userinfo_endpoint": f"{issuer_url}/userinfo",
        "jwks_uri": f"{issuer_url}/jwks",
        "scopes_supported": ["openid", "email", "profile"],
    }
    client = {
        "client_secret": CLIENT_SECRET,
        "redirect_uris": [redirect_uri],
        "response_types": ["code"],
    }
    provider = Provider(
        RSAKey(key=RSA.generate(2048), alg="RS256", use="sig", kid="1"),
        configuration,
        AuthorizationState(HashBasedSubjectIdentifierFactory("salt")),
        {CLIENT_ID: client},
        Userinfo(claims_by_subject),
    )
    # The constructor accepts only an HTTPS issuer.
    provider.configuration_information["issuer"] = issuer_url
    return provider


def create_provider_app(issuer_url, redirect_uri):
    app = Flask(__name__)
    claims_by_subject = {}
    provider = create_provider(issuer_url, redirect_uri, claims_by_subject)

    @app.get("/.well-known/openid-configuration")
    def get_configuration():
        return provider.provider_configuration.to_dict()

    @app.get("/jwks")
    def get_keys():
        return provider.jwks

    @app.get("/authorize")
    def show_form():
        return SIGN_IN_FORM

    @app.post("/authorize")
    def submit_form():
        authentication = provider.parse_authentication_request(request.query_string.decode())
        if "deny" in request.form:
            return redirect(f"{redirect_uri}?error=access_denied&state={authentication['state']}")
        claims = request.form.to_dict()
        claims["email_verified"] = claims.get("email_verified") == "True"
        claims_by_subject[claims["sub"]] = claims
        return redirect(provider.authorize(authentication, claims["sub"]).request(redirect_uri))

    @app.post("/token")
    def issue_tokens():
        return provider.handle_token_request(
            request.get_data(as_text=True), request.headers
        ).to_dict()

    @app.get("/userinfo")
    def get_user_info():
        return provider.handle_userinfo_request("", request.headers).to_dict()

    @app.errorhandler(OAuthError)
    def report_error(error):
        return {"error": error.oauth_error}, 400

    return app


if __name__ == "__main__":
    port, redirect_uri = sys.argv[1:]
    create_provider_app(f"http://127.0.0.1:{port}", redirect_uri).run("127.0.0.1", int(port))
