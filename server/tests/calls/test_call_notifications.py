from tests.support.calls import accept_call, start_call
from tests.support.privacy import set_privacy
from tests.support.push import PushClient
from tests.support.transactions import run_interleaved


def test_ring_notifies_the_callee(alice, bob, dm_id):
    device = PushClient(bob)

    caller = start_call(alice, dm_id, "video")

    content = device.collect()[caller.call_id]["content"]
    assert (content["callKind"], content["caller"]["id"]) == ("video", alice.id)


def test_answering_on_another_device_clears_the_ring(alice, bob, dm_id):
    device = PushClient(bob)
    caller = start_call(alice, dm_id)
    device.collect()

    accept_call(bob.sign_in_on_new_device(), caller.call_id)

    assert device.collect() == {caller.call_id: None}


def test_missed_call_replaces_the_ring(alice, bob, dm_id):
    device = PushClient(bob)
    caller = start_call(alice, dm_id)

    caller.leave()

    notifications = device.collect()
    assert notifications[caller.call_id] is None
    assert notifications[dm_id]["content"]["messages"][0]["missedCallKind"] == "voice"


def test_missed_group_call_does_not_notify_a_member_who_refuses_calls(alice, bob, group_id):
    set_privacy(bob, "callFrom", "nobody")
    device = PushClient(bob)

    start_call(alice, group_id).leave()

    assert device.collect() == {}


def test_ending_a_call_does_not_deadlock_with_a_callee_leaving_the_group(app, alice, bob, group_id):
    PushClient(bob)
    caller = start_call(alice, group_id)

    _, response = run_interleaved(
        app,
        caller.leave,
        lambda: bob.post(f"/groups/{group_id}/leave"),
        pause_after="veranda.calls.lifecycle.mark_rings_missed",
    )

    assert response.status_code == 204
