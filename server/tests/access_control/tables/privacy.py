from tests.access_control.operations import SIGNED_IN, Route

OPERATIONS = [
    Route("GET /users/me/privacy", SIGNED_IN),
    Route("PATCH /users/me/privacy", SIGNED_IN, {"dmFrom": "nobody"}),
    Route("GET /blocks", SIGNED_IN),
    Route("PUT /blocks/{user_id}", SIGNED_IN),
    Route("DELETE /blocks/{user_id}", SIGNED_IN),
]
