from datetime import timedelta

import pytest
import time_machine

from tests.support.clients import PASSWORD, get_error, get_json
from tests.support.transactions import run_interleaved
from veranda.accounts.mailed_codes import (
    CODE_ATTEMPT_LIMIT,
    CODE_LIFETIME_MINUTES,
    CODE_RECIPIENT_LIMIT,
)
from veranda.core.clock import get_utc_now

NEW_PASSWORD = "a new passphrase"


def request_code(api_client, email):
    return api_client.post("/auth/password-reset/code", {"email": email})


def reset_password(api_client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return api_client.post("/auth/password-reset", body)


@pytest.fixture
def code(api_client, alice, read_mailed_code):
    """The reset code that was mailed to alice."""
    request_code(api_client, alice.email)
    return read_mailed_code()


def test_mailed_code_sets_a_new_password(api_client, alice, code, sign_in):
    reset_password(api_client, alice.email, code)

    assert sign_in(alice.email, NEW_PASSWORD).status_code == 200


def test_code_ignores_letter_case_and_separators(api_client, alice, code):
    result = get_json(reset_password(api_client, alice.email, code.lower().replace("-", " ")))

    assert result["user"]["id"] == alice.id


def test_reset_ends_existing_auth_sessions(api_client, alice, code):
    reset_password(api_client, alice.email, code)

    assert alice.get("/users/me").status_code == 401


def test_code_is_single_use(api_client, alice, code):
    reset_password(api_client, alice.email, code)

    assert get_error(reset_password(api_client, alice.email, code)) == (403, "invalid_mailed_code")


def test_code_expires(api_client, alice, code):
    with time_machine.travel(get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)):
        response = reset_password(api_client, alice.email, code)

    assert get_error(response) == (403, "invalid_mailed_code")


def test_code_does_not_reset_another_account(api_client, bob, code):
    assert get_error(reset_password(api_client, bob.email, code)) == (403, "invalid_mailed_code")


def test_password_change_revokes_the_code(api_client, alice, code):
    alice.put("/account/password", {"currentPassword": PASSWORD, "newPassword": "something else"})

    assert get_error(reset_password(api_client, alice.email, code)) == (403, "invalid_mailed_code")


def test_unregistered_email_succeeds_without_mail(api_client, task_queue, sent_mail):
    response = request_code(api_client, "nobody@example.org")
    task_queue.run_tasks()

    assert (response.status_code, sent_mail) == (204, [])


def test_wrong_code_does_not_reveal_whether_the_email_is_registered(api_client, alice):
    registered = reset_password(api_client, alice.email, "AAAA-AAAA")
    unregistered = reset_password(api_client, "nobody@example.org", "AAAA-AAAA")

    assert registered.json == unregistered.json


def test_code_requests_are_rate_limited(api_client, alice):
    for _ in range(CODE_RECIPIENT_LIMIT.count):
        request_code(api_client, alice.email)

    assert get_error(request_code(api_client, alice.email)) == (429, "rate_limited")


def test_code_attempts_are_rate_limited(api_client, alice, code):
    for _ in range(CODE_ATTEMPT_LIMIT.count):
        reset_password(api_client, alice.email, "AAAA-AAAA")

    assert get_error(reset_password(api_client, alice.email, code)) == (429, "rate_limited")


def test_server_without_mail_refuses_a_code_request(api_client, alice, set_mailer):
    set_mailer(None)

    assert get_error(request_code(api_client, alice.email)) == (409, "mail_unavailable")


def test_reset_does_not_deadlock_with_a_new_code(app, api_client, alice, code, task_queue):
    request_code(api_client, alice.email)

    response, _ = run_interleaved(
        app,
        lambda: reset_password(api_client, alice.email, code),
        task_queue.run_tasks,
        pause_after="veranda.accounts.passwords.consume_mailed_code",
    )

    assert response.status_code == 200
