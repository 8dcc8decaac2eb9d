"""Bounds the memory of one socket. Engine.IO and simple-websocket buffer without a limit."""

import socket
from collections.abc import Callable
from contextlib import suppress
from typing import Any

from engineio import Server
from engineio.async_drivers.gevent import WebSocketWSGI
from engineio.packet import Packet
from gevent import sleep
from gevent.event import Event
from gevent.lock import Semaphore
from gevent.queue import Queue

MAX_UNHANDLED_MESSAGE_COUNT = 8
MAX_UNSENT_BYTES = 2 * 2**20
PACKET_OVERHEAD_BYTES = 200


def enable_flow_control(server: Server) -> None:
    # Engine.IO has no option for these classes. tests/integration/test_sockets.py covers both.
    server._async = server._async | {"queue": SendQueue, "websocket": FlowControlledWebSocket}


class SendQueue(Queue):  # type: ignore[type-arg]  # Generic only in the type stubs.
    """Ends the connection of a client that reads too slowly. It syncs when it reconnects.

    Engine.IO's writer takes all queued packets at once, and closes the socket when it gets None.
    """

    unsent_byte_count = 0

    def put(self, item: Packet | None, block: bool = True, timeout: float | None = None) -> None:
        if item is None:
            super().put(None)
        elif self.unsent_byte_count <= MAX_UNSENT_BYTES:
            if self.empty():
                self.unsent_byte_count = 0
            self.unsent_byte_count += len(item.encode()) + PACKET_OVERHEAD_BYTES
            super().put(item if self.unsent_byte_count <= MAX_UNSENT_BYTES else None)


class BackpressureSocket:
    """Stops reading while `unhandled_messages` is full, so that TCP slows the client down."""

    def __init__(self, tcp_socket: socket.socket, unhandled_messages: list[str | bytes]) -> None:
        self.tcp_socket = tcp_socket
        self.unhandled_messages = unhandled_messages
        self.can_read = Event()
        self.is_closed = False
        # simple-websocket's reader also writes, to answer a ping or a close frame.
        self.write_lock = Semaphore()

    def recv(self, max_byte_count: int) -> bytes:
        if len(self.unhandled_messages) >= MAX_UNHANDLED_MESSAGE_COUNT and not self.is_closed:
            self.can_read.clear()
            self.can_read.wait()
        if self.is_closed:
            return b""
        data = self.tcp_socket.recv(max_byte_count)
        if len(data) == max_byte_count:
            # gevent does not switch greenlets while a socket has more data.
            sleep(0)
        return data

    def sendall(self, data: bytes) -> None:
        with self.write_lock:
            self.tcp_socket.sendall(data)

    def close(self) -> None:
        """Unblock the reader and the writer. The WSGI server closes the file descriptor."""
        self.is_closed = True
        self.can_read.set()
        with suppress(OSError):
            self.tcp_socket.shutdown(socket.SHUT_RDWR)


class FlowControlledWebSocket(WebSocketWSGI):  # type: ignore[misc]  # Engine.IO has no types.
    def __init__(self, handler: Callable[[Any], object], server: Server) -> None:
        super().__init__(self.run_handler, server)
        self.handler = handler
        self.timeout_seconds = server.ping_interval + server.ping_timeout

    def run_handler(self, _websocket: object) -> object:
        self.ws.sock.settimeout(self.timeout_seconds)
        self.ws.sock = BackpressureSocket(self.ws.sock, self.ws.input_buffer)
        return self.handler(self)

    def wait(self) -> str | None:
        """Return the next Engine.IO text packet. None ends the connection."""
        message = super().wait()
        if not self.ws.input_buffer:
            self.ws.sock.can_read.set()
        return message if isinstance(message, str) and message[:1].isdecimal() else None

    def close(self) -> None:
        # The close frame must not wait for a client that has stopped reading.
        with suppress(OSError):
            self.ws.sock.tcp_socket.settimeout(0)
            super().close()
        self.ws.sock.close()
