"""Runs each Engine.IO socket over a `WebSocket`, in the greenlet of its request.

By default, Engine.IO reads ahead and queues writes without a limit, in two more greenlets for each
socket. It has no option to change that. tests/integration/test_sockets.py covers this module.
"""

from contextlib import suppress
from types import MethodType
from wsgiref.types import StartResponse, WSGIEnvironment

import engineio
import socketio
from engineio.packet import Packet
from wsproto.utilities import RemoteProtocolError

from veranda.realtime.websocket import WebSocket

WEBSOCKET_ENVIRON_KEY = "veranda.websocket"


def install_transport(server: socketio.Server) -> None:
    def send_packet(engineio_id: str, packet: Packet) -> None:
        """Skip the log call and the ping check that Engine.IO makes for each recipient."""
        environ = server.environ.get(engineio_id)
        if environ:
            environ[WEBSOCKET_ENVIRON_KEY].send(packet.encode())

    server.eio._async = server.eio._async | {"websocket": Transport}
    server.eio.send_packet = send_packet


class Transport:
    """The WSGI application that Engine.IO calls for an upgrade request."""

    def __init__(self, default_handler: MethodType, server: engineio.Server) -> None:
        self.socket: engineio.socket.Socket = default_handler.__self__
        self.server = server

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> list[bytes]:
        timeout_seconds = self.server.ping_interval + self.server.ping_timeout
        try:
            websocket = WebSocket(environ, timeout_seconds, self.server.max_http_buffer_size)
        except (RemoteProtocolError, UnicodeDecodeError):
            status = "400 Bad Request"
        else:
            environ[WEBSOCKET_ENVIRON_KEY] = websocket
            self.attach_websocket(websocket)
            with suppress(OSError):
                self.receive_packets(websocket)
            websocket.close()
            # WSGI requires a response. It is not delivered, because the socket is shut down.
            status = "200 OK"
        self.socket.close(wait=False, abort=True, reason=self.server.reason.TRANSPORT_CLOSE)
        start_response(status, [])
        return []

    def attach_websocket(self, websocket: WebSocket) -> None:
        for packet in self.socket.poll():
            websocket.send(packet.encode())
        self.socket.queue = PassThroughQueue(websocket)
        self.socket.connected = self.socket.upgraded = True

    def receive_packets(self, websocket: WebSocket) -> None:
        """Return when the connection ends, or when a message does not start with a packet type."""
        while (text := websocket.receive()) and text[0].isdecimal() and not self.socket.closed:
            try:
                self.socket.receive(Packet(encoded_packet=text))
            except (engineio.exceptions.EngineIOError, RecursionError):
                return


class PassThroughQueue:
    """Takes the place of a socket's send queue, in which None ends the connection."""

    def __init__(self, websocket: WebSocket) -> None:
        self.websocket = websocket

    def put(self, packet: Packet | None) -> None:
        if packet is None:
            self.websocket.close()
        else:
            self.websocket.send(packet.encode())
