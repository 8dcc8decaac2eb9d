import pytest
from socketio import Server

from veranda.realtime.room_manager import IndexedRoomManager

NAMESPACE = "/"
ROOM = "user:alice"


@pytest.fixture
def manager():
    return Server(client_manager=IndexedRoomManager(), async_mode="gevent").manager


def connect_socket(manager, engineio_id):
    socket_id = manager.connect(engineio_id, NAMESPACE)
    manager.enter_room(socket_id, NAMESPACE, ROOM)
    return socket_id


def test_disconnect_frees_every_room_of_the_socket(manager):
    socket_id = connect_socket(manager, "phone")

    manager.disconnect(socket_id, NAMESPACE)

    assert (manager.rooms, manager.rooms_by_socket_id) == ({}, {})


def test_disconnect_keeps_other_sockets_in_the_room(manager):
    phone_id, tablet_id = connect_socket(manager, "phone"), connect_socket(manager, "tablet")

    manager.disconnect(phone_id, NAMESPACE)

    assert list(manager.get_participants(NAMESPACE, ROOM)) == [(tablet_id, "tablet")]


def test_disconnect_during_a_handshake_clears_the_pending_lists(manager):
    socket_id = manager.pre_connect("phone", NAMESPACE)
    manager.pre_disconnect(socket_id, NAMESPACE)

    manager.disconnect(socket_id, NAMESPACE)

    assert manager.pending_connect[NAMESPACE] == manager.pending_disconnect[NAMESPACE] == []


def test_repeated_disconnects_during_a_handshake_are_recorded_once(manager):
    socket_id = manager.pre_connect("phone", NAMESPACE)

    manager.pre_disconnect(socket_id, NAMESPACE)
    manager.pre_disconnect(socket_id, NAMESPACE)

    assert manager.pending_disconnect[NAMESPACE] == [socket_id]
