from datetime import timedelta

import pytest

from tests.support.clients import SocketClient, get_json
from veranda.auth.tokens import ACCESS_TOKEN_LIFETIME
from veranda.core.database import commit_transaction
from veranda.realtime.connections import (
    CONNECTION_LIFETIME,
    MAX_CONNECTIONS_PER_USER,
    renew_local_connections,
)


def run_heartbeat_once(app):
    with app.app_context():
        renew_local_connections()
        commit_transaction()


@pytest.mark.parametrize("auth", [None, "token", {}, {"token": 1}, {"token": "invalid"}])
def test_handshake_without_a_valid_token_is_refused(app, auth):
    assert not SocketClient(app, auth).is_connected()


def test_handshake_with_a_refresh_token_is_refused(app, alice):
    assert not SocketClient(app, {"token": alice.refresh_token}).is_connected()


@pytest.fixture
def sockets_at_limit(alice, time_machine):
    """Alice's sockets. The clock is stopped, so that their rows do not expire."""
    time_machine.move_to(timedelta(), tick=False)
    return [alice.connect_socket() for _ in range(MAX_CONNECTIONS_PER_USER)]


def test_socket_beyond_the_limit_per_user_is_refused(alice, sockets_at_limit):
    assert not alice.sign_in_on_new_device().connect_socket().is_connected()


def test_closed_socket_does_not_count_towards_the_limit(alice, sockets_at_limit):
    sockets_at_limit[0].disconnect()

    assert alice.connect_socket().is_connected()


def test_expired_connections_do_not_count_towards_the_limit(alice, sockets_at_limit, time_machine):
    time_machine.shift(CONNECTION_LIFETIME * 2)

    assert alice.connect_socket().is_connected()


def test_event_after_token_expiry_is_refused(alice, dm_id, time_machine):
    alice.connect_socket()
    time_machine.move_to(ACCESS_TOKEN_LIFETIME)

    assert alice.emit_message(dm_id)["error"]["code"] == "unauthorized"


def test_heartbeat_closes_a_socket_whose_token_expired(app, alice, time_machine):
    socket = alice.connect_socket()
    time_machine.move_to(ACCESS_TOKEN_LIFETIME)

    run_heartbeat_once(app)

    assert not socket.is_connected()


def test_renewed_socket_outlives_its_first_token(app, alice, time_machine):
    socket = alice.connect_socket()
    time_machine.move_to(ACCESS_TOKEN_LIFETIME - timedelta(minutes=1))
    tokens = get_json(alice.post("/auth/refresh", {"refreshToken": alice.refresh_token}))

    socket.emit("auth.renew", {"token": tokens["accessToken"]})
    time_machine.shift(timedelta(minutes=2))
    run_heartbeat_once(app)

    assert socket.is_connected()


def test_renewal_with_another_users_token_is_refused(alice, bob):
    ack = alice.emit("auth.renew", {"token": bob.access_token})

    assert ack["error"]["code"] == "unauthorized"


@pytest.mark.parametrize("payload", [None, "text", [], {"scopeId": 1}])
def test_malformed_payload_is_acknowledged_with_an_error(alice, payload):
    assert alice.emit("message.send", payload)["error"]["code"] == "validation_failed"
