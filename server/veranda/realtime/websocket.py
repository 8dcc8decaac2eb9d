"""Connects Engine.IO to a TCP socket through wsproto.

Engine.IO's default, simple-websocket, reads ahead without a limit, in one more greenlet for each
socket. This class reads only when Engine.IO asks for a packet, so TCP slows a fast client down.
"""

import socket
from collections.abc import Callable
from contextlib import suppress
from functools import lru_cache
from wsgiref.types import StartResponse, WSGIEnvironment

from engineio import Server
from gevent import sleep
from gevent.lock import Semaphore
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

# The entry of the WSGI environment that holds the client's TCP socket.
SOCKET_ENVIRON_KEY = "gunicorn.socket"
READ_SIZE_BYTES = 4096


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
    """Engine.IO calls `wait` in the request's greenlet, and `send` and `close` in its writer's."""

    def __init__(self, handler: Callable[["WebSocket"], object], server: Server) -> None:
        self.handler = handler
        self.server = server
        self.protocol = Connection(ConnectionType.SERVER)
        # The reader also writes, to answer a ping.
        self.write_lock = Semaphore()

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> list[bytes]:
        try:
            handshake_response = build_handshake_response(environ)
        except RemoteProtocolError:
            start_response("400 Bad Request", [])
            return []
        self.tcp_socket: socket.socket = environ[SOCKET_ENVIRON_KEY]
        self.tcp_socket.settimeout(self.server.ping_interval + self.server.ping_timeout)
        self.write_bytes(handshake_response)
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
                    self.write_bytes(self.protocol.send(event.response()))
                case BytesMessage() | CloseConnection():
                    return None

    def send(self, text: str) -> None:
        self.write_bytes(encode_text_frame(text))

    def close(self) -> None:
        """Also unblocks `wait`. The WSGI server closes the file descriptor."""
        # The close frame must not wait for a client that has stopped reading.
        with suppress(OSError, LocalProtocolError):
            self.tcp_socket.settimeout(0)
            self.write_bytes(self.protocol.send(CloseConnection(CloseReason.NORMAL_CLOSURE)))
        with suppress(OSError):
            self.tcp_socket.shutdown(socket.SHUT_RDWR)

    def read_event(self) -> Event:
        while (event := next(self.protocol.events(), None)) is None:
            data = self.tcp_socket.recv(READ_SIZE_BYTES)
            self.protocol.receive_data(data or None)
            if len(data) == READ_SIZE_BYTES:
                # gevent does not switch greenlets while a socket has more data.
                sleep(0)
        return event

    def write_bytes(self, data: bytes) -> None:
        with self.write_lock:
            self.tcp_socket.sendall(data)
