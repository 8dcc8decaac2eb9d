import logging
from collections.abc import Callable
from functools import partial

import gevent
from flask import Flask, g
from flask_socketio import SocketIO
from socketio import Manager
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from veranda.auth.schemas import AccessTokenRequest
from veranda.auth.sessions import authenticate_access_token
from veranda.core.database import commit_transaction
from veranda.core.domains import import_domain_modules
from veranda.core.error_handling import convert_exception
from veranda.core.errors import UnauthorizedError
from veranda.realtime import admission, connections
from veranda.realtime.dispatch import client_events, dispatch_event
from veranda.realtime.packets import ModelPacket
from veranda.realtime.transport import install_transport

logger = logging.getLogger(__name__)

MAX_FRAME_BYTES = 256 * 1024
SHUTDOWN_POLL_INTERVAL_SECONDS = 1


def init_realtime(app: Flask, socket_manager: Manager) -> None:
    socketio = SocketIO(
        app,
        client_manager=socket_manager,
        async_mode="gevent",
        # Long polling would need sticky sessions between workers.
        transports=["websocket"],
        # Handle each client's events in the order that it sent them.
        async_handlers=False,
        # Sockets authenticate with a token, never a cookie, so the Origin header grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_FRAME_BYTES,
        ping_interval=12,
        ping_timeout=10,
        serializer=ModelPacket,
        allow_binary_packets=False,
        # Without these, each library adds a plain-text handler of its own.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    install_transport(socketio.server)
    admission.detach_queued_handshakes(socketio.server)
    # A debugging aid that keeps the spawning stack of each socket's greenlets in memory.
    gevent.config.track_greenlet_tree = False
    add_socket_handler(app, "connect", partial(handle_handshake, accept_access_token))
    add_socket_handler(app, "disconnect", handle_disconnect)
    import_domain_modules("socket_handlers")
    for name, event in client_events.items():
        add_socket_handler(app, name, partial(dispatch_event, event))


def add_socket_handler(
    app: Flask, event_name: str, handler: Callable[..., object], namespace: str = "/"
) -> None:
    """Unlike `SocketIO.on_event`, this builds no request context, which no handler reads."""

    def run_handler(socket_id: str, *arguments: object) -> object:
        with app.app_context():
            g.socket_id, g.namespace = socket_id, namespace
            return handler(*arguments)

    app.extensions["socketio"].server.on(event_name, run_handler, namespace)


def accept_access_token(token: str) -> None:
    connections.open_connection(authenticate_access_token(token))


def handle_handshake(accept_token: Callable[[str], None], _environ: object, auth: object) -> None:
    """Run `accept_token` in one transaction, and refuse the connection if it raises."""
    try:
        with admission.handshake_semaphore:
            if connections.is_socket_closed():
                raise UnauthorizedError("socket closed while its handshake was queued")
            accept_token(AccessTokenRequest.model_validate(auth).token)
            commit_transaction()
    except Exception as exception:
        error = convert_exception(exception)
        raise HandshakeRefusedError(error.code, error.body.model_dump(exclude_none=True)) from None


def handle_disconnect(_reason: str) -> None:
    try:
        with admission.disconnect_semaphore:
            connections.close_connection()
            commit_transaction()
    except Exception:
        # Socket.IO would never free the socket if this raised. Its row expires by itself.
        logger.exception("connection was not deleted")


def run_heartbeat(app: Flask) -> None:
    """Renew this worker's connections forever. Each process that serves sockets runs this."""
    while True:
        gevent.sleep(connections.HEARTBEAT_INTERVAL.total_seconds())
        try:
            with app.app_context():
                connections.renew_local_connections()
                commit_transaction()
        except Exception:
            logger.exception("connection heartbeat failed")


def close_sockets_on_shutdown(app: Flask, is_shutting_down: Callable[[], bool]) -> None:
    """gunicorn lets requests finish before a worker exits, but a socket never finishes."""
    engineio_server = app.extensions["socketio"].server.eio
    while True:
        gevent.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
        if is_shutting_down():
            for socket in list(engineio_server.sockets.values()):
                socket.close(wait=False)
