import pytest

from tests.support.factories import create_friendship, open_dm
from veranda.realtime.connections import CONNECTION_LIFETIME
from veranda.realtime.tasks import delete_expired_connections


@pytest.fixture
def friend_socket(alice, bob):
    """The socket of bob, who is alice's friend."""
    create_friendship(alice, bob)
    return bob.connect_socket()


def test_friend_sees_a_user_come_online_and_go_offline(alice, friend_socket):
    alice.connect_socket().disconnect()

    assert friend_socket.get_events("presence") == [
        {"userId": alice.id, "isOnline": True},
        {"userId": alice.id, "isOnline": False},
    ]


def test_user_stays_online_while_another_device_is_connected(alice, friend_socket):
    alice.connect_socket()

    alice.sign_in_on_new_device().connect_socket().disconnect()

    assert friend_socket.get_events("presence") == [{"userId": alice.id, "isOnline": True}]


def test_sync_lists_online_friends(alice, bob, friend_socket):
    assert alice.get("/sync").json["onlineUserIds"] == [bob.id]


def test_stranger_who_opened_a_dm_sees_no_presence(alice, carol):
    open_dm(carol, alice)
    socket = carol.connect_socket()

    alice.connect_socket()

    assert socket.get_events("presence") == []
    assert carol.get("/sync").json["onlineUserIds"] == []


def test_connection_without_heartbeats_goes_offline(alice, friend_socket, time_machine):
    time_machine.move_to(CONNECTION_LIFETIME)

    delete_expired_connections()

    assert alice.get("/sync").json["onlineUserIds"] == []
