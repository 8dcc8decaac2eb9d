from contextlib import ExitStack, suppress
from unittest.mock import Mock, patch

import gevent
import pytest

from veranda.realtime import admission
from veranda.realtime.connections import local_identities

TIMEOUT_SECONDS = 30


@pytest.fixture
def release_handshakes(monkeypatch):
    """Fills the handshake semaphore until the returned function is called."""
    monkeypatch.setattr(admission, "MAX_INLINE_HANDSHAKE_SECONDS", 0)
    with ExitStack() as stack:
        while not admission.handshake_semaphore.locked():
            stack.enter_context(admission.handshake_semaphore)

        def release_handshakes():
            stack.close()
            gevent.wait(timeout=TIMEOUT_SECONDS)

        yield release_handshakes
        release_handshakes()


def list_connected_user_ids():
    return [identity.user_id for identity in local_identities.values()]


def test_reader_returns_while_the_handshake_is_queued(alice, release_handshakes):
    alice.connect_socket()

    assert list_connected_user_ids() == []


def test_queued_handshake_completes_after_release(alice, release_handshakes):
    alice.connect_socket()

    release_handshakes()

    assert list_connected_user_ids() == [alice.id]


def test_handshake_of_a_closed_socket_runs_no_query(alice, release_handshakes, count_queries):
    socket = alice.connect_socket()
    manager = alice.app.extensions["socketio"].server.manager
    manager.pre_disconnect(manager.sid_from_eio_sid(socket.client.eio_sid, "/"), "/")

    assert count_queries(release_handshakes) == 0


def test_timeout_closes_only_the_socket_without_a_handshake(app, alice, monkeypatch):
    server = app.extensions["socketio"].server
    sockets = {alice.connect_socket().client.eio_sid: Mock(), "anonymous": Mock()}
    monkeypatch.setattr(server.eio, "sockets", sockets)

    with patch("gevent.sleep", side_effect=[None, InterruptedError]), suppress(InterruptedError):
        admission.enforce_handshake_timeout_forever(server)

    assert [name for name, socket in sockets.items() if socket.close.called] == ["anonymous"]
