"""bob is connected, and loses access to a private channel in each possible way."""

import pytest

from tests.support.clients import get_json
from tests.support.factories import set_reaction
from veranda.communities.changes import access_changed, channels_deleting


@pytest.fixture(params=["leave", "unassign_role", "delete_role", "remove_override"])
def lost_channel_id(request, alice, bob, community):
    role_id = community.grant_permissions(bob)
    channel_id = community.create_channel(isPrivate=True)
    community.set_override(channel_id, role_id, allow=["view_channel"])
    bob.send_message(channel_id)
    match request.param:
        case "leave":
            get_json(bob.delete(f"{community.path}/members/me"))
        case "unassign_role":
            get_json(alice.delete(f"{community.path}/members/{bob.id}/roles/{role_id}"))
        case "delete_role":
            get_json(alice.delete(f"{community.path}/roles/{role_id}"))
        case "remove_override":
            community.set_override(channel_id, role_id)
    return channel_id


def test_device_is_told_to_drop_the_channel(bob, lost_channel_id):
    assert bob.socket.get_events("sync.required") == [{"maxDelayMs": 0}]
    assert bob.get_scope_state(lost_channel_id) is None


def test_member_receives_no_further_events(alice, bob, lost_channel_id):
    bob.socket.clear_events()

    alice.emit("typing.start", {"scopeId": lost_channel_id})
    message = alice.send_message(lost_channel_id, f"<@{bob.id}> is gone")
    set_reaction(alice, message, "👍")
    alice.delete(f"/messages/{message['id']}")

    assert bob.socket.client.queue == []


def test_member_cannot_read_history(bob, lost_channel_id):
    assert bob.get(f"/scopes/{lost_channel_id}/messages").status_code == 404


def test_member_cannot_send(bob, lost_channel_id):
    assert bob.emit_message(lost_channel_id)["error"]["code"] == "not_found"


def test_leaving_sends_the_access_changed_signal(bob, community):
    received = []

    with access_changed.connected_to(lambda sender, user_id: received.append((sender, user_id))):
        bob.delete(f"{community.path}/members/me")

    assert received == [(community.id, bob.id)]


def test_community_deletion_signals_each_channel(alice, community):
    received = []

    with channels_deleting.connected_to(received.extend):
        alice.delete(community.path, {"name": community.name})

    assert received == [community.general_id, community.voice_id]
