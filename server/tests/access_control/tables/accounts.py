from tests.access_control.operations import (
    SIGNED_IN,
    SUCCESS,
    Route,
    expect_for_everyone,
    expect_when_signed_in,
)
from tests.support.clients import PASSWORD

EMAIL = {"email": "new@example.org"}
CODE = {"code": "AAAA-AAAA"}

OPERATIONS = [
    Route("POST /auth/password-reset/code", expect_for_everyone(SUCCESS), EMAIL),
    Route(
        "POST /auth/password-reset",
        expect_for_everyone("invalid_mailed_code"),
        EMAIL | CODE | {"newPassword": PASSWORD},
    ),
    Route(
        "PUT /account/password", SIGNED_IN, {"currentPassword": PASSWORD, "newPassword": PASSWORD}
    ),
    Route("PUT /account/email", SIGNED_IN, EMAIL | {"password": PASSWORD}),
    Route("POST /account/email/confirm", expect_when_signed_in("invalid_mailed_code"), CODE),
    Route("GET /account/devices", SIGNED_IN),
    Route("DELETE /account/devices", SIGNED_IN),
    # The id of another user's device is ignored.
    Route("DELETE /account/devices/{device_id}", SIGNED_IN),
    Route("GET /account/export", SIGNED_IN),
    Route("POST /account/export", SIGNED_IN),
    Route("POST /account/export/link", expect_when_signed_in("not_found")),
    Route("GET /account/export/archive?token=unsigned", expect_for_everyone("not_found")),
    Route("DELETE /account", SIGNED_IN, {"password": PASSWORD}),
]
