"""A Flask-SocketIO server that echoes acks, for tests of the app's socket client.

It listens on a free loopback port below the path prefix /chat, and prints the port.
"""

from flask import Flask
from flask_socketio import ConnectionRefusedError, SocketIO, disconnect, emit
from gevent.pywsgi import WSGIServer

app = Flask(__name__)
socketio = SocketIO(app, async_mode="gevent", path="chat/socket.io")


@socketio.on("connect")
def authenticate_socket(auth: dict[str, str]) -> None:
    if auth["token"] != "valid":
        raise ConnectionRefusedError("unauthorized")


@socketio.on("message.send")
def echo_message(payload: dict[str, str]) -> object:
    if payload["body"] == "refuse":
        return {"error": {"code": "privacy_refused", "message": "refused"}}
    if payload["body"] == "disconnect":
        return disconnect()
    emit("message.new", {"message": payload})
    return {"data": payload}


server = WSGIServer(("127.0.0.1", 0), app, log=None)
server.start()
print(server.server_port, flush=True)
server.serve_forever()
