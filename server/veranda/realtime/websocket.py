"""The server's end of a WebSocket, on wsproto."""

from contextlib import suppress
from functools import lru_cache
from wsgiref.types import WSGIEnvironment

from gevent import sleep
from werkzeug.datastructures import EnvironHeaders
from wsproto import ConnectionType, WSConnection
from wsproto.connection import Connection
from wsproto.events import AcceptConnection, BytesMessage, CloseConnection, Event, Ping, TextMessage
from wsproto.frame_protocol import CloseReason
from wsproto.utilities import LocalProtocolError

from veranda.realtime.socket_writer import SocketWriter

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
    """Reads only in `receive`, so TCP slows a fast client down. `send` and `close` never block."""

    def __init__(self, environ: WSGIEnvironment, timeout_seconds: float, max_length: int) -> None:
        """Raise wsproto's `RemoteProtocolError` unless `environ` is a valid upgrade request."""
        handshake_response = build_handshake_response(environ)
        self.max_length = max_length
        self.protocol = Connection(ConnectionType.SERVER)
        self.tcp_socket = environ[SOCKET_ENVIRON_KEY]
        self.tcp_socket.settimeout(timeout_seconds)
        self.writer = SocketWriter(self.tcp_socket)
        self.writer.write(handshake_response)

    def receive(self) -> str | None:
        """Return the next message, or None for a close frame or a binary or oversized message."""
        text = ""
        while True:
            match event := self.read_event():
                case TextMessage():
                    text += event.data
                    if len(text) > self.max_length:
                        return None
                    if event.message_finished:
                        return text
                case Ping():
                    self.send_control_frame(event.response())
                case BytesMessage() | CloseConnection():
                    return None

    def send(self, text: str) -> None:
        self.writer.write(encode_text_frame(text))

    def close(self) -> None:
        self.send_control_frame(CloseConnection(CloseReason.NORMAL_CLOSURE))
        self.writer.close()

    def send_control_frame(self, event: Event) -> None:
        # wsproto raises this once the connection is closed.
        with suppress(LocalProtocolError):
            self.writer.write(self.protocol.send(event))

    def read_event(self) -> Event:
        while (event := next(self.protocol.events(), None)) is None:
            data = self.tcp_socket.recv(READ_SIZE_BYTES)
            self.protocol.receive_data(data or None)
            if len(data) == READ_SIZE_BYTES:
                # gevent does not switch greenlets while a socket has more data.
                sleep(0)
        return event
