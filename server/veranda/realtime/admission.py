"""Queues handshakes and disconnects, so that a mass reconnect leaves room for other requests.

Each client calls GET /sync after its handshake, so the handshake queue paces those calls too.
"""

import gevent
from gevent.lock import BoundedSemaphore
from socketio import Server

MAX_INLINE_HANDSHAKE_SECONDS = 1
HANDSHAKE_TIMEOUT_SECONDS = 30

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


def enforce_handshake_timeout_forever(server: Server) -> None:
    """Close each socket that only answers pings. No limit for a user covers those."""
    while True:
        anonymous_ids = find_anonymous_socket_ids(server)
        gevent.sleep(HANDSHAKE_TIMEOUT_SECONDS)
        for engineio_id in anonymous_ids & find_anonymous_socket_ids(server):
            server.eio.sockets[engineio_id].close(wait=False)


def find_anonymous_socket_ids(server: Server) -> set[str]:
    """Return the Engine.IO ids of the sockets that have no accepted or queued handshake."""
    manager = server.manager
    return {
        engineio_id
        for engineio_id in server.eio.sockets
        if not any(manager.sid_from_eio_sid(engineio_id, name) for name in manager.get_namespaces())
    }
