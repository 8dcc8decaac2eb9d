"""Connects Engine.IO to a TCP socket through wsproto.

Engine.IO's default, simple-websocket, reads ahead without a limit, in one more greenlet for each
socket. This class reads only when Engine.IO asks for a packet, so TCP slows a fast client down.
"""

from collections.abc import Callable
from contextlib import suppress
from functools import lru_cache
from wsgiref.types import StartResponse, WSGIEnvironment

import engineio
import socketio
from engineio.packet import Packet
from gevent import sleep
from werkzeug.datastructures import EnvironHeaders
from wsproto import ConnectionType, WSConnection
from wsproto.connection import Connection
from wsproto.events import (
    AcceptConnection,
    BytesMessage,
    CloseConnection,
    Event,
    Ping,
    TextMessage,
)
from wsproto.frame_protocol import CloseReason
from wsproto.utilities import LocalProtocolError, RemoteProtocolError

from veranda.realtime.socket_writer import SocketWriter

# The entries of the WSGI environment that hold the client's TCP socket and its `WebSocket`.
SOCKET_ENVIRON_KEY = "gunicorn.socket"
WEBSOCKET_ENVIRON_KEY = "veranda.websocket"
READ_SIZE_BYTES = 4096


def install_transport(server: socketio.Server) -> None:
    def send_packet(engineio_id: str, packet: Packet) -> None:
        """Bypass Engine.IO's unbounded queue for the socket, which then carries only pings."""
        environ = server.environ.get(engineio_id)
        if environ:
            environ[WEBSOCKET_ENVIRON_KEY].send(packet.encode())

    # Engine.IO has no option for either. tests/integration/test_sockets.py covers both.
    server.eio._async = server.eio._async | {"websocket": WebSocket}
    server.eio.send_packet = send_packet


@lru_cache(maxsize=16)
def encode_text_frame(text: str) -> bytes:
    """A server does not mask its frames, so all recipients of an event share the same bytes."""
    return Connection(ConnectionType.SERVER).send(TextMessage(text))


def build_handshake_response(environ: WSGIEnvironment) -> bytes:
    """Accept the upgrade without permessage-deflate, whose buffers double a socket's memory."""
    handshake = WSConnection(ConnectionType.SERVER)
    handshake.receive_data(f"GET / HTTP/1.1\r\n{EnvironHeaders(environ)}".encode("latin-1"))
    return handshake.send(AcceptConnection())


class WebSocket:
    """Engine.IO calls `wait` in the request's greenlet. `send` and `close` never block."""

    def __init__(self, handler: Callable[["WebSocket"], object], server: engineio.Server) -> None:
        self.handler = handler
        self.server = server
        self.protocol = Connection(ConnectionType.SERVER)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> list[bytes]:
        try:
            handshake_response = build_handshake_response(environ)
        except RemoteProtocolError:
            start_response("400 Bad Request", [])
            return []
        self.tcp_socket = environ[SOCKET_ENVIRON_KEY]
        self.tcp_socket.settimeout(self.server.ping_interval + self.server.ping_timeout)
        self.writer = SocketWriter(self.tcp_socket)
        self.writer.write(handshake_response)
        environ[WEBSOCKET_ENVIRON_KEY] = self
        self.handler(self)
        # WSGI requires a response. It is not delivered, because `close` has shut the socket down.
        start_response("200 OK", [])
        return []

    def wait(self) -> str | None:
        """Return the next Engine.IO text packet. None ends the connection."""
        text = ""
        while True:
            match event := self.read_event():
                case TextMessage():
                    text += event.data
                    if len(text) > self.server.max_http_buffer_size:
                        return None
                    if event.message_finished:
                        return text if text[:1].isdecimal() else None
                case Ping():
                    self.writer.write(self.protocol.send(event.response()))
                case BytesMessage() | CloseConnection():
                    return None

    def send(self, text: str) -> None:
        self.writer.write(encode_text_frame(text))

    def close(self) -> None:
        with suppress(LocalProtocolError):
            self.writer.write(self.protocol.send(CloseConnection(CloseReason.NORMAL_CLOSURE)))
        self.writer.close()

    def read_event(self) -> Event:
        while (event := next(self.protocol.events(), None)) is None:
            data = self.tcp_socket.recv(READ_SIZE_BYTES)
            self.protocol.receive_data(data or None)
            if len(data) == READ_SIZE_BYTES:
                # gevent does not switch greenlets while a socket has more data.
                sleep(0)
        return event
