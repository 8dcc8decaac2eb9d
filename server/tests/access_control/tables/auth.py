from tests.access_control.operations import (
    SIGNED_IN,
    SUCCESS,
    Route,
    SocketEvent,
    expect_for_everyone,
)
from tests.support.clients import PASSWORD

CREDENTIALS = {"email": "alice@example.org", "password": PASSWORD}

OPERATIONS = [
    Route(
        "POST /auth/sign-up",
        expect_for_everyone("email_taken"),
        CREDENTIALS | {"username": "frank", "displayName": "Frank"},
    ),
    Route("POST /auth/sign-in", expect_for_everyone(SUCCESS), CREDENTIALS),
    Route("POST /auth/refresh", expect_for_everyone("unauthorized"), {"refreshToken": "unsigned"}),
    Route("POST /auth/sign-out", SIGNED_IN),
    SocketEvent("auth.renew", expect_for_everyone("unauthorized"), {"token": "unsigned"}),
]
