from tests.access_control.operations import SIGNED_IN, Route

OPERATIONS = [
    Route("GET /users/me", SIGNED_IN),
    Route("GET /users?ids={user_id}", SIGNED_IN),
]
