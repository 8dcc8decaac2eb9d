from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.calls import (
    accept_call,
    emit_call_start,
    get_last_call_state,
    list_call_entries,
    list_calls,
    start_call,
)
from tests.support.privacy import block_user, set_privacy
from veranda.calls.ringing import RING_TIMEOUT
from veranda.calls.service import RING_LIMIT


def test_call_rings_on_every_device_of_the_callee(alice, bob, dm_id):
    sockets = [bob.connect_socket(), bob.sign_in_on_new_device().connect_socket()]

    caller = start_call(alice, dm_id, "video")

    for socket in sockets:
        (event,) = socket.get_events("call.ring")
        assert (event["call"]["id"], event["call"]["isRinging"]) == (caller.call_id, True)


def test_device_that_connects_late_lists_the_ringing_call(alice, bob, dm_id):
    start_call(alice, dm_id)

    (call,) = list_calls(bob)

    assert (call["callerId"], call["isRinging"]) == (alice.id, True)


def test_accepting_stops_ringing_on_other_devices(alice, bob, dm_id):
    other_socket = bob.sign_in_on_new_device().connect_socket()

    accept_call(bob, start_call(alice, dm_id).call_id)

    call = get_last_call_state(other_socket)
    assert (call["state"], call["isRinging"]) == ("active", False)


def test_declining_ends_the_call_as_declined(alice, bob, dm_id):
    caller = start_call(alice, dm_id)

    bob.emit("call.decline", {"callId": caller.call_id})

    assert get_last_call_state(alice.socket)["state"] == "declined"
    assert [entry["outcome"] for entry in list_call_entries(bob, dm_id)] == ["declined"]


def test_cancelling_logs_a_missed_call(alice, bob, dm_id):
    start_call(alice, dm_id, "video").leave()

    assert list_call_entries(bob, dm_id) == [
        {"type": "call", "kind": "video", "outcome": "missed", "durationSeconds": None}
    ]


@pytest.mark.parametrize(("elapsed_seconds", "expected_state"), [(44, "ringing"), (45, "missed")])
def test_unanswered_call_is_missed_after_45_seconds(
    alice, dm_id, time_machine, task_queue, elapsed_seconds, expected_state
):
    time_machine.move_to(timedelta(), tick=False)
    caller = start_call(alice, dm_id)
    time_machine.shift(elapsed_seconds)
    caller.get_call()

    task_queue.run_tasks()

    assert get_last_call_state(alice.socket)["state"] == expected_state


def test_call_is_missed_even_if_its_timeout_task_was_lost(
    alice, bob, dm_id, time_machine, run_periodic_enforcement
):
    caller = start_call(alice, dm_id)
    time_machine.move_to(RING_TIMEOUT)
    caller.get_call()

    run_periodic_enforcement()

    assert [entry["outcome"] for entry in list_call_entries(bob, dm_id)] == ["missed"]


def test_accepting_an_ended_call_is_refused(alice, bob, dm_id):
    caller = start_call(alice, dm_id)
    caller.leave()

    ack = bob.emit("call.accept", {"callId": caller.call_id})

    assert ack["error"]["code"] == "call_ended"


def test_users_who_call_each_other_at_once_share_one_call(alice, bob, dm_id):
    alice.connect_socket()
    bob.connect_socket()

    with ThreadPoolExecutor() as executor:
        first, second = executor.map(lambda user: start_call(user, dm_id), [alice, bob])

    assert first.call_id == second.call_id
    assert first.get_call()["state"] == "active"


def test_call_setting_refuses_the_call(alice, bob, dm_id):
    set_privacy(bob, "callFrom", "nobody")

    ack = emit_call_start(alice, dm_id)

    assert ack["error"]["code"] == "privacy_refused"
    assert list_calls(bob) == []


def test_block_refuses_calls_both_ways(alice, bob, dm_id):
    block_user(alice, bob)

    codes = [emit_call_start(user, dm_id)["error"]["code"] for user in (alice, bob)]

    assert codes == ["privacy_refused", "privacy_refused"]


@pytest.mark.parametrize("event_name", ["call.accept", "call.decline"])
def test_non_member_cannot_respond_to_a_call(alice, carol, dm_id, event_name):
    caller = start_call(alice, dm_id)

    ack = carol.emit(event_name, {"callId": caller.call_id})

    assert "error" in ack
    assert caller.get_call()["state"] == "ringing"


def test_non_member_does_not_list_the_call(carol, dm_call):
    assert list_calls(carol) == []


def test_ringing_is_rate_limited(alice, dm_id):
    for _ in range(RING_LIMIT.count):
        start_call(alice, dm_id).leave()

    assert emit_call_start(alice, dm_id)["error"]["code"] == "rate_limited"


def test_group_call_rings_only_members_who_admit_the_caller(alice, bob, carol, group_id):
    set_privacy(carol, "callFrom", "nobody")

    start_call(alice, group_id)

    assert [list_calls(user)[0]["isRinging"] for user in (bob, carol)] == [True, False]


def test_group_call_keeps_ringing_after_one_member_declines(alice, bob, carol, group_id):
    caller = start_call(alice, group_id)

    bob.emit("call.decline", {"callId": caller.call_id})

    assert [list_calls(user)[0]["isRinging"] for user in (bob, carol)] == [False, True]


def test_answered_group_call_stops_ringing_at_the_timeout(
    alice, bob, carol, group_id, time_machine, task_queue
):
    caller = start_call(alice, group_id)
    accept_call(bob, caller.call_id)
    time_machine.move_to(RING_TIMEOUT)
    caller.get_call()

    task_queue.run_tasks()

    (call,) = list_calls(carol)
    assert (call["state"], call["isRinging"]) == ("active", False)
