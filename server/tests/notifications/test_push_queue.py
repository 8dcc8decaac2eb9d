from unittest.mock import ANY

from tests.support.clients import SocketClient, get_error, get_json
from tests.support.factories import request_friendship
from tests.support.push import PushClient, connect_push_socket
from veranda.notifications import push_queue, tasks
from veranda.notifications.devices import PUSH_NAMESPACE
from veranda.scopes.service import scope_revised


def test_connected_device_receives_only_ids(alice, dm_id, device, task_queue):
    socket = device.connect()

    alice.send_message(dm_id, "Secret plan")
    task_queue.run_tasks()

    events = [(event["name"], event["args"]) for event in socket.queue]
    assert events == [("push", [{"pushId": ANY, "subjectId": dm_id}])]


def test_push_connection_does_not_make_the_user_online(alice, device):
    socket = device.connect()

    assert socket.is_connected(PUSH_NAMESPACE)
    assert get_json(alice.get("/sync"))["onlineUserIds"] == []


def test_unregistered_token_is_refused(app, bob, device):
    assert not connect_push_socket(app, bob.access_token).is_connected(PUSH_NAMESPACE)


def test_push_token_does_not_open_the_main_connection(app, device):
    assert not SocketClient(app, {"token": device.token}).is_connected()


def test_token_of_another_device_cannot_be_registered(alice, device):
    response = alice.put("/push-device", {"token": device.token})

    assert get_error(response) == (422, "validation_failed")


def test_new_push_connection_replaces_the_previous_one(device):
    sockets = [device.connect(), device.connect()]

    assert [socket.is_connected(PUSH_NAMESPACE) for socket in sockets] == [False, True]


def test_sign_out_revokes_the_push_connection(bob, device):
    socket = device.connect()

    get_json(bob.post("/auth/sign-out"))

    assert not socket.is_connected(PUSH_NAMESPACE)
    assert not device.connect().is_connected(PUSH_NAMESPACE)


def test_each_device_keeps_a_push_until_it_acknowledges_it(alice, bob, dm_id, device):
    tablet = PushClient(bob.sign_in_on_new_device())
    alice.send_message(dm_id)
    (push,) = device.list_pushes()

    device.acknowledge(push)

    assert device.list_pushes() == []
    assert tablet.list_pushes() == [push]


def test_late_acknowledgement_keeps_the_newer_push(alice, dm_id, device):
    alice.send_message(dm_id, "First")
    (first_push,) = device.list_pushes()
    alice.send_message(dm_id, "Second")
    device.run_dispatch()

    device.acknowledge(first_push)

    assert device.collect_bodies(dm_id) == ["First", "Second"]


def test_registering_again_keeps_the_queue(alice, bob, dm_id, device):
    alice.send_message(dm_id)
    (push,) = device.list_pushes()

    assert PushClient(bob).list_pushes() == [push]


def test_full_queue_drops_its_oldest_push(bob, device, create_user, monkeypatch):
    monkeypatch.setattr(push_queue, "MAX_QUEUE_LENGTH", 2)

    for username in ("first", "second", "third"):
        request_friendship(create_user(username), bob)

    usernames = [item["content"]["requester"]["username"] for item in device.collect().values()]
    assert usernames == ["second", "third"]


def test_push_survives_a_lost_task(alice, dm_id, device, task_queue):
    alice.send_message(dm_id, "Hello")

    task_queue.signatures.clear()

    assert device.collect_bodies(dm_id) == ["Hello"]


def test_sends_in_one_batch_window_share_a_task(alice, dm_id, task_queue, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_WINDOW_SECONDS", 10**9)

    alice.send_message(dm_id)
    alice.send_message(dm_id)

    assert task_queue.signatures == [tasks.dispatch_pushes.s(dm_id)]


def test_send_runs_no_statement_for_push(alice, dm_id, device, count_queries):
    alice.connect_socket()
    with scope_revised.muted():
        expected_count = count_queries(lambda: alice.send_message(dm_id))

    assert count_queries(lambda: alice.send_message(dm_id)) == expected_count
