"""Every route needs an access token unless it is marked with `allow_anonymous`."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import current_app, g, request

from veranda.auth.addresses import normalize_address
from veranda.auth.sessions import authenticate_access_token
from veranda.auth.tokens import Identity
from veranda.core.errors import UnauthorizedError

ViewT = TypeVar("ViewT", bound=Callable[..., Any])

anonymous_views: set[Callable[..., Any]] = set()


def allow_anonymous(view: ViewT) -> ViewT:
    """Exempt `view` from authentication. Apply it directly below the route decorator."""
    anonymous_views.add(view)
    return view


def authenticate_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if current_app.view_functions[request.endpoint] in anonymous_views:
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("Authorization header must hold a bearer token")
    set_current_identity(authenticate_access_token(authorization.token))


def set_current_identity(identity: Identity) -> None:
    g.identity = identity


def get_current_identity() -> Identity:
    """Return the sender of the current request or socket event."""
    identity: Identity = g.identity
    return identity


def get_current_user_id() -> str:
    return get_current_identity().user_id


def get_client_address() -> str:
    return normalize_address(request.remote_addr or "unknown")
