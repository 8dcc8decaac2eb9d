from flask import current_app
from socketio import Server


def get_socket_server() -> Server:
    return current_app.extensions["socketio"].server


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"
