import os

import pytest
from gevent.socket import socketpair

from veranda.realtime.socket_writer import MAX_UNSENT_BYTES, SocketWriter

TIMEOUT_SECONDS = 30


@pytest.fixture
def open_writer():
    """A function that returns a writer, and a file that reads the other end of its socket."""
    sockets = []

    def open_writer():
        server_socket, client_socket = socketpair()
        client_socket.settimeout(TIMEOUT_SECONDS)
        sockets.extend([server_socket, client_socket])
        return SocketWriter(server_socket), client_socket.makefile("rb")

    yield open_writer
    for socket in sockets:
        socket.close()


def test_writes_beyond_the_kernel_buffer_arrive_in_order(open_writer):
    writer, reader = open_writer()
    chunks = [os.urandom(MAX_UNSENT_BYTES // 4) for _ in range(3)]

    writer.write(chunks[0])
    received = reader.read(1)
    writer.write(chunks[1])
    writer.write(chunks[2])

    expected = b"".join(chunks)
    assert received + reader.read(len(expected) - 1) == expected


def test_stalled_client_does_not_delay_another(open_writer):
    stalled_writer, _ = open_writer()
    writer, reader = open_writer()

    stalled_writer.write(bytes(MAX_UNSENT_BYTES))
    writer.write(b"event")

    assert reader.read(5) == b"event"


def test_write_over_the_limit_closes_the_socket(open_writer):
    writer, reader = open_writer()
    writer.write(bytes(MAX_UNSENT_BYTES + 1))

    writer.write(b"event")

    assert b"event" not in reader.read()


def test_close_sends_the_unflushed_bytes(open_writer):
    writer, reader = open_writer()
    writer.write(b"event")

    writer.close()

    assert reader.read() == b"event"
