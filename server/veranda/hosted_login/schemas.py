from typing import Annotated

from pydantic import BaseModel, StringConstraints

from veranda.auth.schemas import DeviceName, NewcomerRequest, SignInResult, TypedCode
from veranda.core.schemas import RequestSchema, Schema
from veranda.core.settings import RegistrationMode

# The formats of RFC 7636 (PKCE), with the S256 method.
CodeChallenge = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43}$")]
CodeVerifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class ProviderClaims(BaseModel):
    """The standard OpenID Connect claims that this server reads."""

    iss: str
    sub: str
    email: str | None = None
    email_verified: bool | None = None
    name: str | None = None
    preferred_username: str | None = None


class HostedLoginStartQuery(RequestSchema):
    code_challenge: CodeChallenge


class HostedSignInRequest(RequestSchema):
    code: TypedCode
    code_verifier: CodeVerifier
    device_name: DeviceName = ""


class HostedSignUpRequest(HostedSignInRequest, NewcomerRequest):
    """Repeats the sign-in that found no account, with the names for a new one."""


class HostedNewcomer(Schema):
    suggested_username: str
    suggested_display_name: str
    registration_mode: RegistrationMode


class HostedSignInResult(Schema):
    """Exactly one field is set. A newcomer's code stays valid for the sign-up."""

    signed_in: SignInResult | None
    newcomer: HostedNewcomer | None
