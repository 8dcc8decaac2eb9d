from tests.support.clients import ApiClient, get_error, get_json
from tests.support.transactions import run_interleaved
from veranda.auth.tasks import delete_expired_auth_sessions
from veranda.auth.tokens import ACCESS_TOKEN_LIFETIME, REFRESH_TOKEN_LIFETIME


def refresh_tokens(api_client, refresh_token):
    return api_client.post("/auth/refresh", {"refreshToken": refresh_token})


def test_request_without_a_token_returns_401(api_client):
    assert get_error(api_client.get("/users/me")) == (401, "unauthorized")


def test_expired_access_token_returns_401(alice, time_machine):
    time_machine.move_to(ACCESS_TOKEN_LIFETIME)

    assert alice.get("/users/me").status_code == 401


def test_refresh_token_is_not_an_access_token(app, alice):
    assert ApiClient(app, alice.refresh_token).get("/users/me").status_code == 401


def test_access_token_is_not_a_refresh_token(api_client, alice):
    assert refresh_tokens(api_client, alice.access_token).status_code == 401


def test_refresh_returns_a_working_access_token(app, api_client, alice):
    tokens = get_json(refresh_tokens(api_client, alice.refresh_token))

    assert ApiClient(app, tokens["accessToken"]).get("/users/me").status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(api_client, alice):
    refresh_tokens(api_client, alice.refresh_token)

    assert refresh_tokens(api_client, alice.refresh_token).status_code == 200


def test_refresh_token_is_revoked_once_its_successor_is_used(api_client, alice):
    successor = get_json(refresh_tokens(api_client, alice.refresh_token))["refreshToken"]
    refresh_tokens(api_client, successor)

    assert refresh_tokens(api_client, alice.refresh_token).status_code == 401


def test_sign_out_revokes_both_tokens(api_client, alice):
    alice.post("/auth/sign-out")

    assert alice.get("/users/me").status_code == 401
    assert refresh_tokens(api_client, alice.refresh_token).status_code == 401


def test_sign_out_closes_the_socket(alice):
    socket = alice.connect_socket()

    alice.post("/auth/sign-out")

    assert not socket.is_connected()


def test_sign_out_keeps_other_devices_signed_in(alice):
    other_device = alice.sign_in_on_new_device()

    alice.post("/auth/sign-out")

    assert other_device.get("/users/me").status_code == 200


def test_cleanup_ends_an_auth_session_whose_refresh_token_expired(alice, time_machine):
    time_machine.move_to(REFRESH_TOKEN_LIFETIME)
    delete_expired_auth_sessions()
    time_machine.shift(-REFRESH_TOKEN_LIFETIME)

    assert alice.get("/users/me").status_code == 401


def test_socket_that_connects_during_sign_out_is_refused(app, alice, caplog):
    _, socket = run_interleaved(
        app,
        lambda: alice.post("/auth/sign-out"),
        alice.connect_socket,
        pause_after="veranda.auth.sessions.disconnect_auth_sessions",
    )

    assert not socket.is_connected()
    assert "unhandled exception" not in caplog.text
