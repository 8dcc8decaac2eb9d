"""Events from clients to the server."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar

from veranda.auth.guard import set_current_identity
from veranda.core.database import commit_transaction, rollback_transaction
from veranda.core.error_handling import convert_exception
from veranda.core.errors import UnauthorizedError
from veranda.core.schemas import RequestSchema, Schema
from veranda.realtime.connections import get_socket_identity

Handler = Callable[[Any], Schema | None]
HandlerT = TypeVar("HandlerT", bound=Handler)


@dataclass(frozen=True)
class ClientEvent:
    handler: Handler
    payload_schema: type[RequestSchema]
    result_schema: type[Schema] | None


client_events: dict[str, ClientEvent] = {}


def handle_event(
    name: str, payload_schema: type[RequestSchema], result_schema: type[Schema] | None = None
) -> Callable[[HandlerT], HandlerT]:
    """Register the decorated function as the handler of the client event `name`."""

    def register_handler(handler: HandlerT) -> HandlerT:
        client_events[name] = ClientEvent(handler, payload_schema, result_schema)
        return handler

    return register_handler


def dispatch_event(event: ClientEvent, payload: object = None, *_extra: object) -> dict[str, Any]:
    """Run `event.handler` in one transaction, and return the ack: `{data}` or `{error}`."""
    try:
        authenticate_event()
        result = event.handler(event.payload_schema.model_validate(payload))
        commit_transaction()
    except Exception as exception:
        rollback_transaction()
        return {"error": convert_exception(exception).body.model_dump(exclude_none=True)}
    return {"data": result}


def authenticate_event() -> None:
    identity = get_socket_identity()
    if identity is None or identity.is_expired:
        raise UnauthorizedError("the socket's access token has expired")
    set_current_identity(identity)
