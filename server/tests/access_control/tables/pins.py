from tests.access_control.operations import MEMBER, PERMISSION, Route

OPERATIONS = [
    Route("GET /scopes/{channel_id}/pins", MEMBER),
    Route("GET /scopes/{group_id}/pins", MEMBER),
    Route("PUT /messages/{message_id}/pin", PERMISSION, {"isPinned": True}),
]
