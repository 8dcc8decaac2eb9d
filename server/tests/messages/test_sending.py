from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from tests.support.factories import create_friendship, open_dm
from veranda.messages import sending


def test_message_reaches_the_partner_live(alice, bob, dm_id):
    socket = bob.connect_socket()

    message = alice.send_message(dm_id)

    assert socket.get_events("message.new") == [{"message": message}]


def test_message_reaches_the_authors_other_device(alice, dm_id):
    socket = alice.sign_in_on_new_device().connect_socket()

    message = alice.send_message(dm_id)

    assert socket.get_events("message.new") == [{"message": message}]


def test_message_does_not_reach_a_non_member(alice, carol, dm_id):
    socket = carol.connect_socket()

    alice.send_message(dm_id)

    assert socket.get_events("message.new") == []


def test_ack_equals_the_stored_message(alice, bob, dm_id):
    message = alice.send_message(dm_id, "<b>'; DROP TABLE messages; -- 🏕️")

    assert bob.list_messages(dm_id) == [message]


def test_send_to_a_dm_runs_two_statements(alice, dm_id, count_queries):
    alice.send_message(dm_id)

    assert count_queries(lambda: alice.send_message(dm_id)) == 2


def test_send_to_a_channel_runs_three_statements(bob, community, count_queries):
    bob.send_message(community.general_id)

    assert count_queries(lambda: bob.send_message(community.general_id)) == 3


def test_repeated_send_returns_the_stored_message(alice, dm_id):
    message = alice.send_message(dm_id, clientMessageId="repeated")

    assert alice.send_message(dm_id, clientMessageId="repeated") == message


def test_repeated_send_succeeds_after_sending_is_denied(bob, community):
    message = bob.send_message(community.general_id, clientMessageId="repeated")
    community.set_override(community.general_id, community.id, deny=["send_messages"])

    assert bob.send_message(community.general_id, clientMessageId="repeated") == message


def test_concurrent_repeats_take_one_revision(alice, dm_id):
    devices = [alice.sign_in_on_new_device() for _ in range(5)]
    for device in devices:
        device.connect_socket()

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda device: device.send_message(dm_id, clientMessageId="a"), devices))

    assert alice.get_scope_state(dm_id)["revision"] == 1


def test_client_message_id_from_another_scope_is_refused(alice, dm_id, community):
    alice.send_message(dm_id, clientMessageId="reused")

    ack = alice.emit_message(community.general_id, clientMessageId="reused")

    assert ack["error"]["code"] == "bad_request"


def test_client_message_id_is_unique_per_author(alice, bob, dm_id):
    alice.send_message(dm_id, "From Alice", clientMessageId="shared")
    bob.send_message(dm_id, "From Bob", clientMessageId="shared")

    assert alice.list_bodies(dm_id) == ["From Alice", "From Bob"]


def test_body_of_4000_code_points_is_accepted(alice, dm_id):
    assert alice.send_message(dm_id, "😀" * 4000)["body"] == "😀" * 4000


@pytest.mark.parametrize("body", ["", " \n ", pytest.param("a" * 4001, id="too-long"), "a\x00"])
def test_invalid_body_is_refused(alice, dm_id, body):
    assert alice.emit_message(dm_id, body)["error"]["code"] == "validation_failed"


def test_send_by_a_non_member_is_not_found(carol, dm_id):
    assert carol.emit_message(dm_id)["error"]["code"] == "not_found"


def test_send_to_a_stranger_is_refused_by_default(alice, carol):
    assert carol.emit_message(open_dm(carol, alice))["error"]["code"] == "privacy_refused"


def test_send_over_the_rate_limit_says_when_to_retry(alice, dm_id, monkeypatch):
    monkeypatch.setattr(sending, "SEND_LIMIT", replace(sending.SEND_LIMIT, count=1))
    alice.send_message(dm_id)

    error = alice.emit_message(dm_id)["error"]

    assert error["code"] == "rate_limited"
    assert 1 <= error["retryAfterSeconds"] <= 60


def test_reply_carries_a_preview_of_the_original(alice, bob, dm_id):
    original = alice.send_message(dm_id, "Original")

    reply = bob.send_message(dm_id, replyToId=original["id"])

    assert (reply["replyTo"]["id"], reply["replyTo"]["body"]) == (original["id"], "Original")


def test_reply_to_a_message_in_another_scope_is_not_found(alice, carol, dm_id):
    private_message = alice.send_message(dm_id)
    create_friendship(carol, alice)

    ack = carol.emit_message(open_dm(carol, alice), replyToId=private_message["id"])

    assert ack["error"]["code"] == "not_found"


def test_typing_reaches_only_the_other_members(alice, bob, dm_id):
    socket = bob.connect_socket()

    alice.emit("typing.start", {"scopeId": dm_id})

    assert socket.get_events("typing") == [{"scopeId": dm_id, "userId": alice.id}]
    assert alice.socket.get_events("typing") == []
