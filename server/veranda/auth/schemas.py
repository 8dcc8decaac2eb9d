from typing import Annotated

from pydantic import StringConstraints

from veranda.core.schemas import RequestSchema, Schema
from veranda.users.schemas import CurrentUser, DisplayName, Email, Username

Password = Annotated[str, StringConstraints(min_length=1, max_length=256)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=256)]
DeviceName = Annotated[str, StringConstraints(strip_whitespace=True, max_length=100)]
TypedCode = Annotated[str, StringConstraints(strip_whitespace=True, max_length=64)]


class NewcomerRequest(RequestSchema):
    username: Username
    display_name: DisplayName
    # A registration code or a community invite code. Ignored when registration is open.
    invite_code: TypedCode | None = None


class SignUpRequest(NewcomerRequest):
    email: Email
    password: NewPassword
    device_name: DeviceName = ""


class SignInRequest(RequestSchema):
    email: Email
    password: Password
    device_name: DeviceName = ""


class RefreshRequest(RequestSchema):
    refresh_token: str


class AccessTokenRequest(RequestSchema):
    token: str


class TokenPair(Schema):
    access_token: str
    refresh_token: str
    # A duration, because the phone's clock may differ from the server's.
    expires_in_seconds: int


class SignInResult(Schema):
    user: CurrentUser
    tokens: TokenPair
