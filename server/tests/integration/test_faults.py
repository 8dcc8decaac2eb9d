from itertools import cycle, islice

import pytest
import requests

from tests.support.live_clients import LiveCommunity
from tests.support.processes import find_free_port, require_program, run_process, wait_until
from tests.support.syncing_user import SyncingUser

SENDER_COUNT = 20
TIMEOUT_SECONDS = 60


@pytest.fixture
def senders(stack):
    """Users who keep sending to one channel, half of them through each server."""
    urls = islice(cycle(stack.server_urls), SENDER_COUNT)
    senders = [SyncingUser(url) for url in urls]
    community = LiveCommunity(*senders)
    for sender in senders:
        sender.start(community.general_id)
    yield senders
    for sender in senders:
        sender.is_running = False
    for sender in senders:
        sender.thread.join()


def wait_for_more_acks(senders):
    counts = {sender: len(sender.acknowledged_bodies) + 2 for sender in senders}
    wait_until(
        lambda: all(len(sender.acknowledged_bodies) >= counts[sender] for sender in senders),
        TIMEOUT_SECONDS,
    )


def kill_web_worker(stack, _senders):
    stack.servers[0].get_web_worker().kill()


def restart_postgresql(stack, _senders):
    with stack.postgres.simulate_outage():
        wait_until(lambda: "database is unavailable" in stack.servers[0].read_log())


def restart_redis(stack, senders):
    with stack.redis.simulate_outage():
        wait_for_more_acks(senders)


@pytest.mark.parametrize("inject_fault", [kill_web_worker, restart_postgresql, restart_redis])
def test_acknowledged_messages_are_stored_once_and_reach_everyone(stack, senders, inject_fault):
    wait_for_more_acks(senders)

    inject_fault(stack, senders)

    wait_for_more_acks(senders)
    for sender in senders:
        sender.is_sending = False
    wait_until(lambda: not any(sender.pending_body for sender in senders), TIMEOUT_SECONDS)
    statement = "SELECT revision, body FROM messages WHERE scope_id = %s"
    history = dict(stack.query(statement, senders[0].scope_id))
    acknowledged_bodies = [body for sender in senders for body in sender.acknowledged_bodies]
    assert sorted(history.values()) == sorted(acknowledged_bodies)
    assert wait_until(lambda: all(sender.bodies_by_revision == history for sender in senders))


def test_connected_client_learns_that_it_missed_events(stack, create_live_user):
    sender, recipient = map(create_live_user, stack.server_urls)
    dm_id = sender.open_dm_with_new_friend(recipient)

    with stack.redis.simulate_outage():
        sender.send_message(dm_id, "Sent without Redis")
        recipient.events.clear()

    assert wait_until(lambda: recipient.events["events.missed"])
    assert recipient.socket.connected


def test_storage_failure_refuses_the_upload_until_it_is_repaired(stack, create_live_user):
    user = create_live_user()
    scope_id = LiveCommunity(user).general_id
    stack.storage_directory.mkdir(exist_ok=True)
    moved_directory = stack.storage_directory.rename(stack.directory / "unmounted")
    stack.storage_directory.touch()

    refusal = user.post_upload(scope_id, b"notes")
    stack.storage_directory.unlink()
    moved_directory.rename(stack.storage_directory)

    assert (refusal.status_code, refusal.json()["code"]) == (503, "storage_unavailable")
    assert user.download_attachment(user.send_attachment(scope_id, b"notes")) == b"notes"


def test_mail_failure_is_logged_and_the_mail_is_delivered_later(stack, create_live_user):
    user = create_live_user()
    user.request("POST", "/auth/password-reset/code", json={"email": user.email})
    wait_until(lambda: "send_requested_code failed and will be retried" in stack.read_server_logs())
    api_port = find_free_port()
    command = [require_program("mailpit"), "--disable-version-check", "--smtp-disable-rdns"]
    command += [f"--smtp=127.0.0.1:{stack.environment['MAIL_PORT']}"]

    with run_process([*command, f"--listen=127.0.0.1:{api_port}"], port=api_port):
        # Earlier tests' mail may still be waiting too.
        url = f"http://127.0.0.1:{api_port}/api/v1/search?query=to:{user.email}"
        (mail,) = wait_until(lambda: requests.get(url).json()["messages"], TIMEOUT_SECONDS)

    assert "Connection refused" in stack.read_server_logs()
    assert mail["Subject"].startswith("Reset your password")
