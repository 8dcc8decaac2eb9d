"""Writes to TCP sockets without blocking the caller, and with bounded memory.

One greenlet flushes all the sockets that were written to, which is several times faster than
switching to a greenlet for each. Only a socket whose client reads slowly gets its own.
"""

from contextlib import suppress

import gevent
from gevent.socket import SHUT_RDWR, socket

MAX_UNSENT_BYTES = 2 * 2**20

unflushed_writers: list["SocketWriter"] = []


class SocketWriter:
    def __init__(self, tcp_socket: socket) -> None:
        self.tcp_socket = tcp_socket
        self.unsent_bytes = bytearray()

    def write(self, data: bytes) -> None:
        """Close the socket of a client that reads too slowly. It syncs when it reconnects."""
        if len(self.unsent_bytes) > MAX_UNSENT_BYTES:
            self.close()
            return
        if not self.unsent_bytes:
            schedule_flush(self)
        self.unsent_bytes += data

    def close(self) -> None:
        """Also unblocks the socket's reader. The WSGI server closes the file descriptor."""
        self.send_bytes(timeout=0)
        self.abort()

    def abort(self) -> None:
        self.unsent_bytes.clear()
        with suppress(OSError):
            self.tcp_socket.shutdown(SHUT_RDWR)

    def flush(self) -> None:
        self.send_bytes(timeout=0)
        if self.unsent_bytes:
            gevent.spawn(self.send_remaining_bytes)

    def send_remaining_bytes(self) -> None:
        while self.unsent_bytes:
            self.send_bytes(self.tcp_socket.gettimeout())

    def send_bytes(self, timeout: float | None) -> None:
        try:
            sent_byte_count = self.tcp_socket.send(self.unsent_bytes, timeout=timeout)  # type: ignore[call-arg]  # Missing from the stubs.
        except BlockingIOError:
            return
        except OSError:
            self.abort()
        else:
            del self.unsent_bytes[:sent_byte_count]


def schedule_flush(writer: SocketWriter) -> None:
    if not unflushed_writers:
        gevent.spawn_raw(flush_writers)
    unflushed_writers.append(writer)


def flush_writers() -> None:
    for writer in unflushed_writers:
        writer.flush()
    unflushed_writers.clear()
