"""Bounds the memory of one socket. By default, Engine.IO buffers without a limit."""

from engineio import Server
from engineio.packet import Packet
from gevent.queue import Queue

from veranda.realtime.websocket import WebSocket

MAX_UNSENT_BYTES = 2 * 2**20
PACKET_OVERHEAD_BYTES = 200


def enable_flow_control(server: Server) -> None:
    # Engine.IO has no option for these classes. tests/integration/test_sockets.py covers both.
    server._async = server._async | {"queue": SendQueue, "websocket": WebSocket}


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
