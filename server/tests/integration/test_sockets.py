import json
import socket
import struct
import sys
from contextlib import closing, suppress

import pytest
import requests
import websocket

from tests.support.live_clients import LiveCommunity, LiveUser
from tests.support.processes import wait_until
from tests.support.raw_sockets import (
    ACK_PREFIX,
    CONNECT_PREFIX,
    encode_event,
    get_websocket_url,
    open_websocket,
    wait_for_packet,
)
from veranda.realtime.setup import MAX_FRAME_BYTES

MAX_MEMORY_GROWTH_MIB = 25
LARGE_TEXT = "a" * 200_000
# The refusal to join an unknown namespace repeats its name.
ECHOED_PACKET = f"{CONNECT_PREFIX}/{LARGE_TEXT},"
# 100 MB in total.
FLOOD_EVENT_COUNT = 500
# The task worker shares the server's log, and may be retrying the mail of an earlier test.
TASK_LOGGER_PREFIXES = ("celery", "kombu", "veranda.durable_tasks")

linux_only = pytest.mark.skipif(sys.platform != "linux", reason="reads memory use from /proc")


@pytest.fixture
def user(stack):
    return LiveUser(stack.server_urls[0])


@pytest.fixture
def connection(user):
    connection = open_websocket(user.base_url, user.access_token)
    yield connection
    connection.shutdown()


def send_until_refused(connection, packet, count):
    frame = websocket.ABNF.create_frame(packet, websocket.ABNF.OPCODE_TEXT).format()
    connection.settimeout(2)
    with suppress(OSError):
        for _ in range(count):
            connection.sock.sendall(frame)


def is_connected(stack, user):
    return bool(stack.query("SELECT 1 FROM connections WHERE user_id = %s", user.id))


def close_cleanly(connection):
    connection.close()


def close_without_close_frame(connection):
    connection.shutdown()


def reset_connection(connection):
    connection.sock.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, struct.pack("ii", 1, 0))
    connection.send(encode_event("typing.start", {}))
    connection.shutdown()


def send_malformed_packet(connection):
    connection.send("not an Engine.IO packet")


def test_unacknowledged_sends_are_delivered_in_order(create_live_user):
    sender, recipient = create_live_user(), create_live_user()
    dm_id = sender.open_dm_with_new_friend(recipient)
    bodies = [str(index) for index in range(50)]

    for body in bodies:
        sender.socket.emit(
            "message.send", {"scopeId": dm_id, "clientMessageId": body, "body": body}
        )
    wait_until(lambda: len(recipient.events["message.new"]) == len(bodies))

    messages = recipient.request("GET", f"/scopes/{dm_id}/messages")["messages"]
    assert [message["body"] for message in messages] == bodies


def test_oversized_frame_closes_the_socket(create_live_user):
    user = create_live_user()

    user.socket.emit("message.send", {"body": "a" * MAX_FRAME_BYTES})

    assert wait_until(lambda: not user.socket.connected)


def test_websocket_compression_is_declined(stack):
    url = get_websocket_url(stack.server_urls[0])
    header = ["Sec-WebSocket-Extensions: permessage-deflate"]

    with closing(websocket.create_connection(url, header=header)) as connection:
        assert "sec-websocket-extensions" not in connection.getheaders()


def test_upgrade_without_a_key_is_a_bad_request(stack):
    url = f"{stack.server_urls[0]}/socket.io/?EIO=4&transport=websocket"

    response = requests.get(url, headers={"Connection": "Upgrade", "Upgrade": "websocket"})

    assert response.status_code == 400


def test_upgrade_with_a_non_ascii_subprotocol_is_a_bad_request(stack):
    url = f"{stack.server_urls[0]}/socket.io/?EIO=4&transport=websocket"
    headers = {
        "Connection": "Upgrade",
        "Upgrade": "websocket",
        "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
        "Sec-WebSocket-Version": "13",
        "Sec-WebSocket-Protocol": "é",
    }

    assert requests.get(url, headers=headers).status_code == 400


def test_ping_frame_is_answered_with_its_payload(connection):
    connection.ping("payload")

    while (frame := connection.recv_frame()).opcode != websocket.ABNF.OPCODE_PONG:
        pass

    assert frame.data == b"payload"


def test_fragmented_event_is_reassembled(user, connection):
    payload = {"scopeId": LiveCommunity(user).general_id, "clientMessageId": "1", "body": "Hi"}
    packet = encode_event("message.send", payload)

    connection.send_frame(
        websocket.ABNF.create_frame(packet[:9], websocket.ABNF.OPCODE_TEXT, fin=0)
    )
    connection.send_frame(websocket.ABNF.create_frame(packet[9:], websocket.ABNF.OPCODE_CONT))

    assert '"body":"Hi"' in wait_for_packet(connection, ACK_PREFIX)


@pytest.mark.parametrize(
    "end_connection",
    [close_cleanly, close_without_close_frame, reset_connection, send_malformed_packet],
)
def test_closed_socket_logs_no_traceback(stack, user, connection, end_connection):
    end_connection(connection)

    wait_until(lambda: not is_connected(stack, user))
    user.request("GET", "/users/me")
    entries = [json.loads(line) for line in stack.servers[0].read_log().splitlines()]
    failures = [entry for entry in entries if "exceptions" in entry]
    assert [item for item in failures if not item["logger"].startswith(TASK_LOGGER_PREFIXES)] == []


@linux_only
def test_flood_of_events_is_not_buffered(stack, user, connection):
    scope_id = LiveCommunity(user).general_id
    payload = {"scopeId": scope_id, "clientMessageId": "1", "body": "Hi", "padding": LARGE_TEXT}
    packet = encode_event("message.send", payload)

    with stack.connect_to_database() as database:
        # The lock stalls the first event's handler while the other events arrive.
        database.execute("SELECT FROM scopes WHERE id = %s FOR SHARE", [scope_id])
        growth_mib = stack.servers[0].measure_web_worker_growth_mib(
            lambda: send_until_refused(connection, packet, FLOOD_EVENT_COUNT)
        )

    assert growth_mib < MAX_MEMORY_GROWTH_MIB


@linux_only
def test_unread_replies_are_not_buffered(stack, connection):
    growth_mib = stack.servers[0].measure_web_worker_growth_mib(
        lambda: send_until_refused(connection, ECHOED_PACKET, FLOOD_EVENT_COUNT)
    )

    assert growth_mib < MAX_MEMORY_GROWTH_MIB


def test_client_whose_packets_were_dropped_is_disconnected(stack, user, connection):
    send_until_refused(connection, ECHOED_PACKET, FLOOD_EVENT_COUNT)

    with suppress(ConnectionResetError):
        while connection.sock.recv(2**20):
            pass

    assert wait_until(lambda: not is_connected(stack, user))


@linux_only
def test_oversized_frame_is_not_buffered(stack, connection):
    packet = LARGE_TEXT * FLOOD_EVENT_COUNT

    growth_mib = stack.servers[0].measure_web_worker_growth_mib(
        lambda: send_until_refused(connection, packet, count=1)
    )

    assert growth_mib < MAX_MEMORY_GROWTH_MIB
