from veranda.auth.guard import get_current_identity
from veranda.auth.schemas import AccessTokenRequest
from veranda.auth.sessions import authenticate_access_token
from veranda.core.errors import UnauthorizedError
from veranda.realtime.connections import set_socket_identity
from veranda.realtime.dispatch import handle_event


@handle_event("auth.renew", AccessTokenRequest)
def renew_socket_token(payload: AccessTokenRequest) -> None:
    identity = authenticate_access_token(payload.token)
    if identity.auth_session_id != get_current_identity().auth_session_id:
        raise UnauthorizedError("token belongs to another auth session")
    set_socket_identity(identity)
