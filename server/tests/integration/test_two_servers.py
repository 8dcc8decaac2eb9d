"""Each user is connected to a different server process. Only Redis and PostgreSQL join them."""

from unittest.mock import ANY

import pytest

from tests.support.live_clients import LiveCommunity
from tests.support.processes import wait_until


@pytest.fixture
def alice(stack, create_live_user):
    return create_live_user(stack.server_urls[0])


@pytest.fixture
def bob(stack, create_live_user):
    return create_live_user(stack.server_urls[1])


@pytest.fixture
def dm_id(alice, bob):
    return alice.open_dm_with_new_friend(bob)


def test_message_is_delivered(alice, bob, dm_id):
    alice.send_message(dm_id, "Hello")

    assert wait_until(bob.list_received_bodies) == ["Hello"]


def test_push_is_delivered_by_the_task_worker(alice, bob, dm_id):
    bob.connect_push_socket()

    alice.send_message(dm_id, "Hello")

    assert wait_until(lambda: bob.events["push"]) == [{"pushId": ANY, "subjectId": dm_id}]


@pytest.mark.usefixtures("dm_id")
def test_presence_is_delivered(alice, bob):
    bob.socket.disconnect()

    assert wait_until(lambda: {"userId": bob.id, "isOnline": False} in alice.events["presence"])


def test_kick_stops_the_channel_events(alice, bob, dm_id):
    community = LiveCommunity(alice, bob)

    alice.request("POST", f"{community.path}/members/{bob.id}/kick", json={})
    alice.send_message(community.general_id, "After the kick")
    alice.send_message(dm_id, "In the DM")

    assert wait_until(lambda: bob.events["community.remove"])
    assert wait_until(lambda: "In the DM" in bob.list_received_bodies())
    assert "After the kick" not in bob.list_received_bodies()


def test_sign_out_closes_the_socket_on_the_other_server(stack, bob):
    bob.http.post(f"{stack.server_urls[0]}/api/v1/auth/sign-out").raise_for_status()

    assert wait_until(lambda: not bob.socket.connected)


def test_call_rings_and_is_accepted(alice, bob, dm_id):
    alice.emit("call.start", {"scopeId": dm_id, "kind": "voice"})
    (ring,) = wait_until(lambda: bob.events["call.ring"])

    bob.emit("call.accept", {"callId": ring["call"]["id"]})

    states = alice.events["call.state"]
    assert wait_until(lambda: any(len(state["call"]["participants"]) == 2 for state in states))


def test_call_continues_on_the_other_server(stack, alice, dm_id):
    joined = alice.emit("call.start", {"scopeId": dm_id, "kind": "voice"})
    alice.socket.disconnect()
    alice.base_url = stack.server_urls[1]
    alice.connect_socket()

    result = alice.emit("call.heartbeat", {"participantId": joined["participantId"]})

    assert result["call"]["id"] == joined["call"]["id"]
