from tests.access_control.operations import MEMBER, SIGNED_IN, Route

OPERATIONS = [
    Route("GET /sync", SIGNED_IN),
    Route("PUT /scopes/{channel_id}/read-state", MEMBER, {"sequenceNumber": 1}),
]
