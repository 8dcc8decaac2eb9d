from tests.access_control.operations import SIGNED_IN, Route

OPERATIONS = [
    Route("GET /users/{user_id}/profile", SIGNED_IN),
    Route("PUT /users/me/profile", SIGNED_IN, {"displayName": "B", "about": ""}),
    Route("PUT /users/me/avatar", SIGNED_IN, is_upload=True),
    Route("DELETE /users/me/avatar", SIGNED_IN),
]
