"""Socket.IO over a plain WebSocket, which reads and writes only when the test does."""

import json

import websocket

TIMEOUT_SECONDS = 30

PING = "2"
PONG = "3"
CONNECT_PREFIX = "40"
EVENT_PREFIX = "42"
ACK_ID = "1"
ACK_PREFIX = f"43{ACK_ID}"
CONNECT_ERROR_PREFIX = "44"


def get_websocket_url(base_url):
    return base_url.replace("http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"


def open_websocket(base_url, access_token, **options):
    url = get_websocket_url(base_url)
    connection = websocket.create_connection(
        url, TIMEOUT_SECONDS, skip_utf8_validation=True, **options
    )
    connection.send(CONNECT_PREFIX + json.dumps({"token": access_token}))
    packet = wait_for_packet(connection, (CONNECT_PREFIX, CONNECT_ERROR_PREFIX))
    if packet.startswith(CONNECT_ERROR_PREFIX):
        connection.close()
        raise ConnectionRefusedError(packet)
    return connection


def receive_packet(connection):
    packet = connection.recv()
    if packet == PING:
        connection.send(PONG)
    return packet


def wait_for_packet(connection, prefix):
    while not (packet := receive_packet(connection)).startswith(prefix):
        pass
    return packet


def encode_event(event_name, payload):
    return EVENT_PREFIX + ACK_ID + json.dumps([event_name, payload])


def get_ack(connection, event_name, payload):
    connection.send(encode_event(event_name, payload))
    return json.loads(wait_for_packet(connection, ACK_PREFIX).removeprefix(ACK_PREFIX))[0]
