from apiflask import APIBlueprint

from veranda.auth.guard import allow_anonymous, get_client_address
from veranda.auth.schemas import SignInResult
from veranda.hosted_login import service
from veranda.hosted_login.schemas import (
    HostedSignInRequest,
    HostedSignInResult,
    HostedSignUpRequest,
)

blueprint = APIBlueprint("hosted_login", __name__)


@blueprint.post("/auth/hosted-login/sign-in")
@allow_anonymous
@blueprint.input(HostedSignInRequest, arg_name="body")
@blueprint.output(HostedSignInResult)
def sign_in_with_hosted_login(body: HostedSignInRequest) -> HostedSignInResult:
    return service.sign_in(body, get_client_address())


@blueprint.post("/auth/hosted-login/sign-up")
@allow_anonymous
@blueprint.input(HostedSignUpRequest, arg_name="body")
@blueprint.output(SignInResult, status_code=201)
def sign_up_with_hosted_login(body: HostedSignUpRequest) -> SignInResult:
    return service.sign_up(body, get_client_address())
