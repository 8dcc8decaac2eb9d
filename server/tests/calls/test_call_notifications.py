from tests.support.calls import accept_call, start_call
from tests.support.push import PushClient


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
