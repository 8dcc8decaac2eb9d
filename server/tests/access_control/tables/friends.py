from tests.access_control.operations import RESOURCE_OWNER, SIGNED_IN, Route

OPERATIONS = [
    Route("GET /friendships", SIGNED_IN),
    Route("POST /friendships", SIGNED_IN, {"username": "dave"}),
    Route("POST /friendships/{friendship_id}/accept", RESOURCE_OWNER),
    Route("DELETE /friendships/{friendship_id}", RESOURCE_OWNER),
]
