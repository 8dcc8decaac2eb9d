from datetime import timedelta

import pytest

from tests.support.clients import get_error
from veranda.core.clock import get_utc_now


@pytest.fixture
def slow_channel_id(community):
    return community.create_channel(slowModeSeconds=30)


def get_counts(user, channel_id):
    state = user.get_scope_state(channel_id)
    return {"unread": state["unreadCount"], "mentions": state["mentionCount"]}


def test_message_reaches_members_and_nobody_else(alice, bob, carol, community):
    member_socket, outsider_socket = bob.connect_socket(), carol.connect_socket()

    message = alice.send_message(community.general_id)

    assert member_socket.get_events("message.new") == [{"message": message}]
    assert outsider_socket.get_events("message.new") == []


def test_send_is_refused_when_the_channel_denies_it(bob, community):
    community.set_override(community.general_id, community.id, deny=["send_messages"])

    assert bob.emit_message(community.general_id)["error"]["code"] == "missing_permission"


def test_send_is_refused_in_a_voice_channel(bob, community):
    assert bob.emit_message(community.voice_id)["error"]["code"] == "forbidden"


def test_moderator_deletes_another_members_message(alice, bob, community):
    community.grant_permissions(bob, "manage_messages")
    message = alice.send_message(community.general_id)

    bob.delete(f"/messages/{message['id']}")

    (event,) = alice.socket.get_events("message.delete")
    assert (event["message"]["id"], event["message"]["body"]) == (message["id"], "")


def test_member_cannot_delete_another_members_message(alice, bob, community):
    message = alice.send_message(community.general_id)

    assert get_error(bob.delete(f"/messages/{message['id']}")) == (403, "missing_permission")


def test_slow_mode_refuses_a_second_message_with_the_remaining_time(
    bob, slow_channel_id, time_machine
):
    time_machine.move_to(get_utc_now(), tick=False)
    bob.send_message(slow_channel_id)
    time_machine.shift(timedelta(seconds=10))

    error = bob.emit_message(slow_channel_id)["error"]

    assert (error["code"], error["retryAfterSeconds"]) == ("slow_mode", 20)


def test_slow_mode_accepts_a_message_after_the_interval(bob, slow_channel_id, time_machine):
    bob.send_message(slow_channel_id, "First")
    time_machine.move_to(get_utc_now() + timedelta(seconds=30))

    bob.send_message(slow_channel_id, "Second")

    assert bob.list_bodies(slow_channel_id) == ["First", "Second"]


def test_deleting_a_message_does_not_reset_slow_mode(bob, slow_channel_id):
    bob.delete(f"/messages/{bob.send_message(slow_channel_id)['id']}")

    assert bob.emit_message(slow_channel_id)["error"]["code"] == "slow_mode"


def test_manage_messages_is_exempt_from_slow_mode(bob, community, slow_channel_id):
    community.grant_permissions(bob, "manage_messages")

    bob.send_message(slow_channel_id, "First")
    bob.send_message(slow_channel_id, "Second")

    assert bob.list_bodies(slow_channel_id) == ["First", "Second"]


def test_everyone_mention_from_a_moderator_counts(alice, bob, community):
    alice.send_message(community.general_id, f"<@&{community.everyone_role_id}>")

    assert get_counts(bob, community.general_id) == {"unread": 1, "mentions": 1}


def test_everyone_mention_without_manage_messages_does_not_count(alice, bob, community):
    bob.send_message(community.general_id, f"<@&{community.everyone_role_id}>")

    assert get_counts(alice, community.general_id) == {"unread": 1, "mentions": 0}


def test_user_mention_with_a_role_id_does_not_count(alice, bob, community):
    bob.send_message(community.general_id, f"<@{community.everyone_role_id}>")

    assert get_counts(alice, community.general_id) == {"unread": 1, "mentions": 0}


def test_role_mention_counts_only_for_its_holders(alice, bob, carol, community):
    community.add_member(carol)
    role_id = community.grant_permissions(bob)

    alice.send_message(community.general_id, f"<@&{role_id}>")

    assert get_counts(bob, community.general_id)["mentions"] == 1
    assert get_counts(carol, community.general_id)["mentions"] == 0


def test_messages_from_before_joining_are_not_unread(alice, carol, community):
    alice.send_message(community.general_id, f"<@&{community.everyone_role_id}>")

    community.add_member(carol)

    assert get_counts(carol, community.general_id) == {"unread": 0, "mentions": 0}


def test_unread_count_of_a_channel_stops_at_one(alice, bob, community):
    for _ in range(2):
        alice.send_message(community.general_id, f"<@{bob.id}>")

    assert get_counts(bob, community.general_id) == {"unread": 1, "mentions": 2}


def test_mention_at_the_read_cursor_does_not_count(alice, bob, community):
    mention = alice.send_message(community.general_id, f"<@{bob.id}>")
    alice.send_message(community.general_id)

    bob.put(
        f"/scopes/{community.general_id}/read-state", {"sequenceNumber": mention["sequenceNumber"]}
    )

    assert get_counts(bob, community.general_id) == {"unread": 1, "mentions": 0}
