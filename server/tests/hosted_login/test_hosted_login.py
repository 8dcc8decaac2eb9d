import time_machine
from authlib.integrations.flask_client import FlaskOAuth2App
from pydantic import SecretStr

from tests.support.clients import PASSWORD, get_error, get_json
from veranda.core.clock import get_utc_now
from veranda.core.settings import AuthMode, RegistrationMode
from veranda.hosted_login.service import GRANT_LIFETIME

EXPIRED = (403, "hosted_login_expired")


def test_well_known_announces_the_hosted_login(app, hosted_login):
    info = app.test_client().get("/.well-known").json

    assert (info["authMode"], info["hostedLoginName"]) == ("password_and_oidc", "Riverside School")


def test_first_sign_in_suggests_names_from_the_provider(hosted_login):
    code = hosted_login.fetch_code(name="Sam Reyes", email="Sam.Reyes+chat@example.org")

    assert get_json(hosted_login.sign_in(code)) == {
        "signedIn": None,
        "newcomer": {
            "suggestedUsername": "sam.reyeschat",
            "suggestedDisplayName": "Sam Reyes",
            "registrationMode": "open",
        },
    }


def test_newcomer_signs_up_with_the_same_code(hosted_login):
    code = hosted_login.fetch_code()
    hosted_login.sign_in(code)

    user = get_json(hosted_login.sign_up(code, username="sam.hikes"))["user"]

    assert (user["username"], user["hasPassword"]) == ("sam.hikes", False)


def test_taken_username_leaves_the_code_valid(hosted_login, alice):
    code = hosted_login.fetch_code()

    assert get_error(hosted_login.sign_up(code, username="alice")) == (409, "username_taken")
    assert hosted_login.sign_up(code, username="sam").status_code == 201


def test_returning_identity_signs_in_to_its_account(hosted_login):
    user = hosted_login.create_user()

    result = get_json(hosted_login.sign_in(hosted_login.fetch_code()))

    assert result["signedIn"]["user"]["id"] == user.id


def test_code_starts_only_one_auth_session(hosted_login):
    hosted_login.create_user()
    code = hosted_login.fetch_code()
    hosted_login.sign_in(code)

    assert get_error(hosted_login.sign_in(code)) == EXPIRED


def test_code_requires_its_code_verifier(hosted_login):
    response = hosted_login.sign_in(hosted_login.fetch_code(), codeVerifier="a" * 43)

    assert get_error(response) == EXPIRED


def test_code_expires(hosted_login):
    code = hosted_login.fetch_code()

    with time_machine.travel(get_utc_now() + GRANT_LIFETIME):
        assert get_error(hosted_login.sign_in(code)) == EXPIRED


def test_callback_in_another_browser_returns_no_code(app, hosted_login, settings):
    callback_url = hosted_login.submit_provider_form(sub="subject")

    parameters = hosted_login.read_app_redirect(app.test_client().get(callback_url))

    assert parameters == {"error": "provider_failed", "iss": settings.public_url}


def test_denial_at_the_provider_returns_an_error_to_the_app(hosted_login):
    response = hosted_login.browser.get(hosted_login.submit_provider_form(deny=""))

    assert hosted_login.read_app_redirect(response)["error"] == "provider_failed"


def test_wrong_issuer_url_returns_an_error_to_the_app(hosted_login, settings):
    settings.oidc_issuer_url += "/missing"

    assert hosted_login.read_app_redirect(hosted_login.start_login())["error"] == "provider_failed"


def test_wrong_client_secret_returns_an_error_to_the_app(hosted_login, settings):
    settings.oidc_client_secret = SecretStr("wrong")

    response = hosted_login.browser.get(hosted_login.submit_provider_form(sub="subject"))

    assert hosted_login.read_app_redirect(response)["error"] == "provider_failed"


def test_registration_mode_applies_to_hosted_login(hosted_login, settings):
    settings.registration_mode = RegistrationMode.CLOSED

    response = hosted_login.sign_up(hosted_login.fetch_code())

    assert get_error(response) == (403, "registration_closed")


def test_oidc_open_registration_admits_without_a_code(hosted_login, settings):
    settings.registration_mode = RegistrationMode.CLOSED
    settings.oidc_open_registration = True

    assert hosted_login.sign_up(hosted_login.fetch_code()).status_code == 201


def test_suspended_user_cannot_sign_in(hosted_login, run_admin_command):
    run_admin_command("suspend-user", hosted_login.create_user().username)

    response = hosted_login.sign_in(hosted_login.fetch_code())

    assert get_error(response) == (403, "account_suspended")


def test_account_without_a_password_gets_no_reset_code(
    api_client, hosted_login, task_queue, sent_mail
):
    user = hosted_login.create_user(email="sam@example.org", email_verified=True)

    get_json(api_client.post("/auth/password-reset/code", {"email": user.email}))
    task_queue.run_tasks()

    assert sent_mail == []


def test_oidc_mode_refuses_password_sign_in(api_client, alice, settings):
    settings.auth_mode = AuthMode.OIDC

    response = api_client.post("/auth/sign-in", {"email": alice.email, "password": PASSWORD})

    assert get_error(response) == (403, "password_login_disabled")


def test_password_mode_has_no_hosted_login(hosted_login, settings):
    settings.auth_mode = AuthMode.PASSWORD

    assert hosted_login.start_login().status_code == 404


def test_account_is_deleted_without_a_password(hosted_login):
    user = hosted_login.create_user()

    get_json(user.delete("/account", {}))

    assert get_json(hosted_login.sign_in(hosted_login.fetch_code()))["signedIn"] is None


def test_user_info_of_another_subject_fails_the_login(hosted_login, monkeypatch):
    monkeypatch.setattr(FlaskOAuth2App, "userinfo", lambda *_args, **_kwargs: {"sub": "other"})

    response = hosted_login.browser.get(hosted_login.submit_provider_form(sub="subject"))

    assert hosted_login.read_app_redirect(response).get("error") == "provider_failed"
