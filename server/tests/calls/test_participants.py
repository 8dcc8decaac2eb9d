from datetime import timedelta

from tests.support.calls import (
    accept_call,
    emit_call_start,
    get_last_call_state,
    list_call_entries,
    list_calls,
    list_removal_reasons,
    start_call,
)
from tests.support.clients import get_json
from tests.support.processes import find_free_port
from veranda.calls import lifecycle


def test_leaving_a_dm_call_logs_its_duration(alice, bob, dm_id, time_machine):
    time_machine.move_to(timedelta(), tick=False)
    callee = accept_call(bob, start_call(alice, dm_id).call_id)
    time_machine.shift(90)

    callee.leave()

    assert list_call_entries(alice, dm_id) == [
        {"type": "call", "kind": "voice", "outcome": "ended", "durationSeconds": 90}
    ]


def test_leaving_a_dm_call_gives_the_partner_no_removal_reason(bob, dm_call):
    caller, _ = dm_call

    caller.leave()

    assert list_removal_reasons(bob) == []


def test_leaving_a_dm_call_tells_the_partner_of_a_relay_failure(bob, dm_call, settings):
    caller, _ = dm_call
    settings.janus_url = f"http://127.0.0.1:{find_free_port()}/janus"

    caller.leave()

    assert list_removal_reasons(bob) == ["relay_unavailable"]


def test_group_call_continues_after_the_caller_leaves(alice, bob, group_id):
    caller = start_call(alice, group_id)
    callee = accept_call(bob, caller.call_id)

    caller.leave()

    assert callee.get_call()["participantIds"] == [bob.id]


def test_joining_another_call_leaves_the_first(alice, dm_call, community):
    start_call(alice, community.voice_id)

    assert [call["scopeId"] for call in list_calls(alice)] == [community.voice_id]


def test_second_device_takes_over_the_call(alice, bob, dm_id, dm_call):
    second_device = start_call(bob.sign_in_on_new_device(), dm_id)

    assert second_device.get_call()["participantIds"] == [alice.id, bob.id]
    assert list_removal_reasons(bob) == ["joined_elsewhere"]


def test_user_cannot_signal_as_another_participant(bob, dm_call):
    caller, _ = dm_call

    ack = bob.emit("call.leave", {"participantId": caller.participant_id})

    assert ack["error"]["code"] == "call_ended"
    assert caller.get_call()["state"] == "active"


def test_call_survives_a_socket_reconnection(bob, dm_call, run_periodic_enforcement):
    _, callee = dm_call
    bob.socket.disconnect()
    run_periodic_enforcement()

    bob.connect_socket()

    assert callee.get_call()["state"] == "active"


def test_participant_without_heartbeats_is_removed(
    alice, channel_call, time_machine, run_periodic_enforcement
):
    owner, _ = channel_call
    time_machine.move_to(lifecycle.PARTICIPANT_LIFETIME)
    owner.get_call()

    run_periodic_enforcement()

    assert owner.get_call()["participantIds"] == [alice.id]


def test_full_call_refuses_another_participant(carol, community, channel_call, monkeypatch):
    monkeypatch.setattr(lifecycle, "MAX_PARTICIPANTS", 2)
    community.add_member(carol)

    assert emit_call_start(carol, community.voice_id)["error"]["code"] == "call_full"


def test_members_see_who_joins_a_voice_channel_without_ringing(alice, bob, community):
    socket = bob.connect_socket()

    start_call(alice, community.voice_id)

    assert get_last_call_state(socket)["participantIds"] == [alice.id]
    assert socket.get_events("call.ring") == []


def test_call_in_a_hidden_channel_is_not_revealed(alice, bob, community):
    community.set_override(community.voice_id, community.everyone_role_id, deny=["view_channel"])
    socket = bob.connect_socket()

    start_call(alice, community.voice_id)

    assert socket.get_events("call.state") == list_calls(bob) == []


def test_channel_call_ends_when_the_last_participant_leaves(alice, channel_call):
    for client in channel_call:
        client.leave()

    assert list_calls(alice) == []


def test_channel_participant_is_named_by_their_nickname(alice, bob, community, channel_call):
    owner, _ = channel_call

    get_json(bob.put(f"{community.path}/members/me/nickname", {"nickname": "Bobby"}))

    assert [item["name"] for item in owner.get_call()["participants"]] == ["Alice", "Bobby"]


def test_text_channel_has_no_call(alice, community):
    assert emit_call_start(alice, community.general_id)["error"]["code"] == "forbidden"


def test_list_calls_query_count_does_not_grow_with_calls(alice, bob, community, count_queries):
    start_call(alice, community.voice_id)
    expected_count = count_queries(lambda: list_calls(alice))

    start_call(bob, community.create_channel("Lounge", kind="voice"))

    assert count_queries(lambda: list_calls(alice)) == expected_count
