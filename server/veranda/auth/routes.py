from apiflask import APIBlueprint, EmptySchema

from veranda.auth import service
from veranda.auth.guard import allow_anonymous, get_client_address, get_current_identity
from veranda.auth.schemas import (
    RefreshRequest,
    SignInRequest,
    SignInResult,
    SignUpRequest,
    TokenPair,
)
from veranda.auth.sessions import refresh_auth_session

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/sign-up")
@allow_anonymous
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(SignInResult, status_code=201)
def sign_up(body: SignUpRequest) -> SignInResult:
    return service.sign_up(body, get_client_address())


@blueprint.post("/auth/sign-in")
@allow_anonymous
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(SignInResult)
def sign_in(body: SignInRequest) -> SignInResult:
    return service.sign_in(body, get_client_address())


@blueprint.post("/auth/refresh")
@allow_anonymous
@blueprint.input(RefreshRequest, arg_name="body")
@blueprint.output(TokenPair)
def refresh_tokens(body: RefreshRequest) -> TokenPair:
    return refresh_auth_session(body.refresh_token)


@blueprint.post("/auth/sign-out")
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    service.sign_out(get_current_identity().auth_session_id)
    return ""
