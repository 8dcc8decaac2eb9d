"""Queues handshakes and disconnects, so that a mass reconnect leaves room for other requests.

Each client calls GET /sync after its handshake, so the handshake queue paces those calls too.
"""

import gevent
from gevent.lock import BoundedSemaphore
from socketio import Server

MAX_INLINE_HANDSHAKE_SECONDS = 1

handshake_semaphore = BoundedSemaphore(3)
# A disconnect that is handled after the user's next handshake causes no presence event.
disconnect_semaphore = BoundedSemaphore(2)


def detach_queued_handshakes(server: Server) -> None:
    """Keep reading a socket while its handshake is queued. Unread pongs would time it out."""
    # Socket.IO runs a handshake in the socket's reader, and has no option to change that.
    handle_connect = server._handle_connect

    def start_handshake(*arguments: object) -> None:
        gevent.spawn(handle_connect, *arguments).join(MAX_INLINE_HANDSHAKE_SECONDS)

    server._handle_connect = start_handshake
