"""Tracks which sockets are connected, and as whom."""

from collections.abc import Collection
from datetime import timedelta
from functools import partial

from flask import g
from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.exc import IntegrityError

from veranda.auth.tokens import Identity
from veranda.core.clock import get_utc_now
from veranda.core.database import db, is_any_of, run_after_commit
from veranda.core.errors import RateLimitedError, UnauthorizedError
from veranda.core.prebuilt import execute_prebuilt, fetch_scalars
from veranda.presence.service import is_user_online, publish_presence
from veranda.realtime.models import Connection
from veranda.realtime.server import get_socket_server, get_user_room
from veranda.users.service import lock_users

HEARTBEAT_INTERVAL = timedelta(seconds=8)
CONNECTION_LIFETIME = HEARTBEAT_INTERVAL * 3
MAX_CONNECTIONS_PER_USER = 20

SELECT_EXPIRY_TIMES = select(Connection.expires_at).filter_by(user_id=bindparam("user_id"))
INSERT_CONNECTION = insert(Connection).values(
    socket_id=bindparam("socket_id"),
    user_id=bindparam("user_id"),
    auth_session_id=bindparam("auth_session_id"),
    expires_at=bindparam("expires_at"),
)
DELETE_CONNECTION = delete(Connection).filter_by(socket_id=bindparam("socket_id"))

# The sockets of this worker process, by socket id.
local_identities: dict[str, Identity] = {}


def get_socket_id() -> str:
    socket_id: str = g.socket_id
    return socket_id


def is_socket_closed() -> bool:
    return bool(get_socket_server().manager.is_pre_disconnected(get_socket_id(), g.namespace))


def get_socket_identity() -> Identity | None:
    return local_identities.get(get_socket_id())


def set_socket_identity(identity: Identity) -> None:
    local_identities[get_socket_id()] = identity


def open_connection(identity: Identity) -> None:
    lock_users([identity.user_id])
    expiry_times = fetch_scalars(SELECT_EXPIRY_TIMES, user_id=identity.user_id)
    # The rows of a worker that died remain until a task deletes them.
    if sum(expires_at > get_utc_now() for expires_at in expiry_times) >= MAX_CONNECTIONS_PER_USER:
        raise RateLimitedError(f"user {identity.user_id} has {MAX_CONNECTIONS_PER_USER} sockets")
    if not expiry_times:
        publish_presence(identity.user_id, is_online=True)
    insert_connection(identity)
    get_socket_server().enter_room(get_socket_id(), get_user_room(identity.user_id))
    run_after_commit(partial(set_socket_identity, identity))


def insert_connection(identity: Identity) -> None:
    try:
        execute_prebuilt(
            INSERT_CONNECTION,
            socket_id=get_socket_id(),
            user_id=identity.user_id,
            auth_session_id=identity.auth_session_id,
            expires_at=get_utc_now() + CONNECTION_LIFETIME,
        )
    except IntegrityError:
        raise UnauthorizedError("auth session ended during the handshake") from None


def close_connection() -> None:
    identity = local_identities.pop(get_socket_id(), None)
    if identity:
        delete_connection(get_socket_id(), identity.user_id)


def delete_connection(socket_id: str, user_id: str) -> None:
    # Without the lock, two devices that disconnect together would each see the other as online.
    lock_users([user_id])
    execute_prebuilt(DELETE_CONNECTION, socket_id=socket_id)
    if not is_user_online(user_id):
        publish_presence(user_id, is_online=False)


def disconnect_auth_sessions(auth_session_ids: Collection[str]) -> None:
    socket_ids = db.session.scalars(
        select(Connection.socket_id).where(Connection.auth_session_id.in_(auth_session_ids))
    ).all()
    disconnect_sockets(socket_ids)


def disconnect_sockets(socket_ids: Collection[str]) -> None:
    for socket_id in socket_ids:
        run_after_commit(partial(get_socket_server().disconnect, socket_id))


def renew_local_connections() -> None:
    """Extend this worker's connections, and close those whose token or auth session ended."""
    identities = dict(local_identities)
    if not identities:
        return
    valid_ids = [socket_id for socket_id, identity in identities.items() if not identity.is_expired]
    renewed_ids = db.session.scalars(
        update(Connection)
        .where(is_any_of(Connection.socket_id, valid_ids))
        .values(expires_at=get_utc_now() + CONNECTION_LIFETIME)
        .returning(Connection.socket_id)
    )
    disconnect_sockets(identities.keys() - set(renewed_ids))
