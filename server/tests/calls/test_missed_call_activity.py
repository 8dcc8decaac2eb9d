import pytest

from tests.support.activity import list_activity_kinds
from tests.support.calls import accept_call, start_call
from veranda.calls.ringing import RING_TIMEOUT


@pytest.fixture
def rung_out_call(alice, bob, group_id, time_machine, run_periodic_enforcement):
    """The clients of alice and bob, in a group call that carol did not answer."""
    caller = start_call(alice, group_id)
    clients = [caller, accept_call(bob, caller.call_id)]
    time_machine.move_to(RING_TIMEOUT)
    for client in clients:
        client.get_call()
    run_periodic_enforcement()
    return clients


def test_missed_call_is_listed_for_the_callee_only(alice, bob, dm_id):
    start_call(alice, dm_id).leave()

    assert list_activity_kinds(bob, kind="missed_call") == ["missed_call"]
    assert list_activity_kinds(alice) == []


def test_declined_call_is_not_listed(alice, bob, dm_id):
    bob.emit("call.decline", {"callId": start_call(alice, dm_id).call_id})

    assert list_activity_kinds(bob) == []


def test_group_call_is_listed_for_the_member_who_did_not_answer(bob, carol, rung_out_call):
    for client in rung_out_call:
        client.leave()

    assert (list_activity_kinds(bob), list_activity_kinds(carol)) == ([], ["missed_call"])


def test_group_call_is_not_listed_for_a_member_who_joined_late(carol, group_id, rung_out_call):
    for client in [start_call(carol, group_id), *rung_out_call]:
        client.leave()

    assert list_activity_kinds(carol) == []
