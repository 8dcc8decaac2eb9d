"""Registers devices, and accepts their push connections.

A push connection has its own Socket.IO namespace and token. It carries only pushes, accepts no
events, and has no `Connection` row, so it does not make the user appear online.
"""

from collections.abc import Collection
from functools import partial
from hashlib import sha256

from flask import Flask
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from veranda.auth.tokens import Identity
from veranda.core.database import db, is_any_of, run_after_commit
from veranda.core.errors import UnauthorizedError, ValidationFailedError
from veranda.notifications.models import PushDevice
from veranda.realtime.connections import get_socket_id
from veranda.realtime.server import get_socket_server
from veranda.realtime.setup import add_socket_handler, handle_handshake

PUSH_NAMESPACE = "/push"


def init_push_namespace(app: Flask) -> None:
    handler = partial(handle_handshake, open_push_connection)
    add_socket_handler(app, "connect", handler, PUSH_NAMESPACE)


def register_device(identity: Identity, token: str) -> None:
    """Start the auth session's queue. Registering again replaces the token and keeps the queue."""
    token_hash = hash_token(token)
    try:
        db.session.execute(
            insert(PushDevice)
            .values(id=identity.auth_session_id, user_id=identity.user_id, token_hash=token_hash)
            .on_conflict_do_update(index_elements=["id"], set_={"token_hash": token_hash})
        )
    except IntegrityError:
        raise ValidationFailedError("token must be unique to this auth session") from None


def open_push_connection(token: str) -> None:
    """Replace the device's previous push connection, so that it has at most one."""
    device = db.session.scalar(
        select(PushDevice).filter_by(token_hash=hash_token(token)).with_for_update(key_share=True)
    )
    if device is None:
        raise UnauthorizedError("push token is not registered")
    disconnect_devices([device.id])
    device.socket_id = get_socket_id()
    get_socket_server().enter_room(get_socket_id(), device.id, namespace=PUSH_NAMESPACE)


def disconnect_devices(device_ids: Collection[str]) -> None:
    socket_ids = db.session.scalars(
        select(PushDevice.socket_id).where(is_any_of(PushDevice.id, device_ids))
    )
    for socket_id in filter(None, socket_ids):
        run_after_commit(partial(get_socket_server().disconnect, socket_id, PUSH_NAMESPACE))


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
