from tests.access_control.operations import Route, expect_for_everyone

# The test server has no provider. tests/hosted_login/ covers these routes with one.
DISABLED = expect_for_everyone("not_found")
GRANT = {"code": "a" * 43, "codeVerifier": "a" * 43}

OPERATIONS = [
    Route("POST /auth/hosted-login/sign-in", DISABLED, GRANT),
    Route(
        "POST /auth/hosted-login/sign-up",
        DISABLED,
        GRANT | {"username": "frank", "displayName": "Frank"},
    ),
    Route("GET /hosted-login/start?codeChallenge=" + "a" * 43, DISABLED, prefix=""),
    Route("GET /hosted-login/callback", DISABLED, prefix=""),
]
