from tests.support.clients import PASSWORD, build_sign_up_body, get_error, get_json
from tests.support.transactions import count_held_connections, run_interleaved
from veranda.auth.service import SIGN_IN_EMAIL_LIMIT, SIGN_IN_FALLBACK_LIMIT


def sign_in(api_client, email, password, address="192.0.2.1"):
    body = {"email": email, "password": password}
    environ = {"REMOTE_ADDR": address}
    return api_client.request("POST", "/auth/sign-in", json=body, environ_overrides=environ)


def exhaust_attempts(api_client, email, address="192.0.2.1"):
    for _ in range(SIGN_IN_EMAIL_LIMIT.count + SIGN_IN_FALLBACK_LIMIT.count):
        sign_in(api_client, email, "wrong", address)


def test_sign_in_ignores_email_case_and_whitespace(api_client, alice):
    result = get_json(sign_in(api_client, " ALICE@example.org ", PASSWORD))

    assert result["user"]["id"] == alice.id


def test_sign_in_rejects_a_wrong_password(api_client, alice):
    assert get_error(sign_in(api_client, alice.email, "wrong")) == (403, "invalid_credentials")


def test_unknown_email_gets_the_same_response_as_a_wrong_password(api_client, alice):
    unknown_email_response = sign_in(api_client, "nobody@example.org", PASSWORD)

    assert unknown_email_response.json == sign_in(api_client, alice.email, "wrong").json


def test_password_is_compared_beyond_72_bytes(api_client):
    api_client.post("/auth/sign-up", build_sign_up_body("sam", password="x" * 100 + "a"))

    assert sign_in(api_client, "sam@example.org", "x" * 100 + "a").status_code == 200
    assert sign_in(api_client, "sam@example.org", "x" * 100 + "b").status_code == 403


def test_password_matches_in_either_unicode_composition(api_client):
    api_client.post("/auth/sign-up", build_sign_up_body("sam", password="caf\u00e9 au lait"))

    assert sign_in(api_client, "sam@example.org", "cafe\u0301 au lait").status_code == 200


def test_sign_in_is_rate_limited_per_email(api_client, alice):
    exhaust_attempts(api_client, alice.email)

    response = sign_in(api_client, alice.email, PASSWORD)

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == response.json["retryAfterSeconds"]


def test_wrong_passwords_from_another_address_do_not_lock_out_the_owner(api_client, alice):
    exhaust_attempts(api_client, alice.email, "192.0.2.1")

    assert sign_in(api_client, alice.email, PASSWORD, "192.0.2.2").status_code == 200


def test_new_address_gets_only_the_fallback_attempts_at_an_exhausted_email(api_client, alice):
    exhaust_attempts(api_client, alice.email, "192.0.2.1")
    for _ in range(SIGN_IN_FALLBACK_LIMIT.count):
        sign_in(api_client, alice.email, "wrong", "192.0.2.2")

    assert sign_in(api_client, alice.email, PASSWORD, "192.0.2.2").status_code == 429


def test_ipv6_addresses_of_one_site_share_their_attempts(api_client, alice):
    exhaust_attempts(api_client, alice.email, "2001:db8:0:1::1")

    assert sign_in(api_client, alice.email, PASSWORD, "2001:db8:0:2::2").status_code == 429


def test_sign_in_holds_no_connection_while_it_verifies_the_password(alice):
    connection_count = count_held_connections(
        alice.sign_in_on_new_device, after="veranda.auth.service.verify_password"
    )

    assert connection_count == 0


def test_sign_in_fails_when_the_password_changes_during_verification(app, api_client, alice):
    body = {"currentPassword": PASSWORD, "newPassword": "a new passphrase"}

    response, _ = run_interleaved(
        app,
        lambda: sign_in(api_client, alice.email, PASSWORD),
        lambda: get_json(alice.put("/account/password", body)),
        pause_after="veranda.auth.service.verify_password",
    )

    assert get_error(response) == (403, "invalid_credentials")
