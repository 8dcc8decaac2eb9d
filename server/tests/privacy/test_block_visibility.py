"""What alice sees of bob. Each test runs twice: once for each direction of the block."""

import pytest

from tests.support.clients import get_error, get_json
from tests.support.factories import open_dm, set_reaction
from tests.support.groups import create_group
from tests.support.privacy import block_user, set_privacy, update_profile


@pytest.fixture(params=["alice_blocks_bob", "bob_blocks_alice"])
def create_block(request, alice, bob):
    blocker, blocked = (alice, bob) if request.param == "alice_blocks_bob" else (bob, alice)
    return lambda: block_user(blocker, blocked)


@pytest.fixture
def channel_id(community, carol):
    """A channel that alice, bob and carol share."""
    community.add_member(carol)
    return community.general_id


def test_history_omits_messages_from_before_and_after_the_block(
    alice, bob, carol, channel_id, create_block
):
    bob.send_message(channel_id, "Before")
    create_block()

    bob.send_message(channel_id, "After")

    assert alice.list_bodies(channel_id) == []
    assert carol.list_bodies(channel_id) == ["Before", "After"]


def test_changes_omit_the_message(alice, bob, channel_id, create_block):
    create_block()
    bob.send_message(channel_id)

    changes = get_json(alice.get(f"/scopes/{channel_id}/changes", sinceRevision=0))

    assert changes["messages"] == []


def test_message_lookup_returns_404(alice, bob, channel_id, create_block):
    message = bob.send_message(channel_id)

    create_block()

    assert get_error(alice.get(f"/messages/{message['id']}")) == (404, "not_found")


def test_live_events_carry_only_the_revision(alice, bob, channel_id, create_block):
    create_block()
    socket = alice.connect_socket()

    path = f"/messages/{bob.send_message(channel_id)['id']}"
    get_json(bob.patch(path, {"body": "Edited"}))
    get_json(bob.delete(path))

    assert [event["name"] for event in socket.client.queue] == ["scope.revision"] * 3


def test_reply_preview_is_hidden(alice, bob, carol, channel_id, create_block):
    original = bob.send_message(channel_id)
    create_block()
    socket = alice.connect_socket()

    carol.send_message(channel_id, replyToId=original["id"])

    assert socket.get_events("message.new")[0]["message"]["replyTo"] is None
    assert alice.list_messages(channel_id)[0]["replyTo"] is None


def test_own_reply_does_not_reveal_the_original(alice, bob, channel_id, create_block):
    original = bob.send_message(channel_id)
    create_block()

    reply = alice.send_message(channel_id, replyToId=original["id"])

    assert reply["replyTo"] is None


def test_list_preview_shows_the_last_visible_message(alice, bob, carol, create_block):
    group_id = create_group(carol, [alice, bob])
    carol.send_message(group_id, "Visible")
    bob.send_message(group_id, "Hidden")

    create_block()

    (group,) = get_json(alice.get("/conversations"))["items"]
    assert group["lastMessage"]["body"] == "Visible"


def test_reactions_are_hidden(alice, bob, carol, channel_id, create_block):
    message = carol.send_message(channel_id)
    get_json(set_reaction(carol, message, "👍"))
    create_block()
    socket = alice.connect_socket()

    get_json(set_reaction(bob, message, "👍"))
    get_json(set_reaction(bob, message, "🔥"))

    expected = [{"emoji": "👍", "userIds": [carol.id]}]
    assert socket.get_events("message.update")[-1]["message"]["reactions"] == expected
    assert alice.list_messages(channel_id)[0]["reactions"] == expected


def test_reacting_to_a_hidden_message_returns_404(alice, bob, channel_id, create_block):
    message = bob.send_message(channel_id)

    create_block()

    assert get_error(set_reaction(alice, message, "👍")) == (404, "not_found")


def test_typing_is_hidden(alice, bob, carol, channel_id, create_block):
    create_block()
    alice.connect_socket()
    carol.connect_socket()

    bob.emit("typing.start", {"scopeId": channel_id})

    assert alice.socket.get_events("typing") == []
    assert len(carol.socket.get_events("typing")) == 1


def test_sync_omits_presence(alice, bob, dm_id, create_block):
    set_privacy(bob, "profileVisibleTo", "everyone")
    bob.connect_socket()

    create_block()

    assert get_json(alice.get("/sync"))["onlineUserIds"] == []


def test_unread_and_mention_counts_omit_the_message(alice, bob, carol, channel_id, create_block):
    bob.send_message(channel_id, f"<@{alice.id}>")
    carol.send_message(channel_id, f"<@{alice.id}>")

    create_block()

    state = alice.get_scope_state(channel_id)
    assert (state["unreadCount"], state["mentionCount"]) == (1, 1)


def test_profile_change_sends_no_event(alice, bob, dm_id, community, create_block):
    create_block()
    socket = alice.connect_socket()

    get_json(update_profile(bob, "Robert"))

    assert socket.client.queue == []


def test_friend_request_gets_the_privacy_refusal(alice, bob, create_block):
    create_block()

    response = alice.post("/friendships", {"username": bob.username})

    assert get_error(response) == (403, "privacy_refused")


def test_hidden_message_does_not_reorder_the_conversation_list(alice, bob, carol, create_block):
    group_id = create_group(carol, [alice, bob])
    dm_id = open_dm(carol, alice)
    carol.send_message(dm_id)
    create_block()

    bob.send_message(group_id)

    conversations = get_json(alice.get("/conversations"))["items"]
    assert [conversation["id"] for conversation in conversations] == [dm_id, group_id]
