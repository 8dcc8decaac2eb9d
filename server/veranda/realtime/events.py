"""Events from the server to clients."""

from collections.abc import Iterable
from typing import ClassVar

from veranda.core.database import run_after_commit
from veranda.core.schemas import Schema
from veranda.realtime.server import get_socket_server, get_user_room


class ServerEvent(Schema):
    """Each direct subclass is exported to the OpenAPI document under its `event_name`."""

    event_name: ClassVar[str]


class EventsMissedEvent(ServerEvent):
    """Events may have been lost while the socket stayed open. The device refetches its data."""

    event_name = "events.missed"


def publish_event(event: ServerEvent, user_ids: Iterable[str]) -> None:
    """Emit `event` to every device of `user_ids` when the current transaction commits."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    # Socket.IO treats an empty room list as a broadcast to every client.
    if rooms:
        run_after_commit(lambda: get_socket_server().emit(event.event_name, event, to=rooms))
