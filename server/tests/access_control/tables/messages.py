from tests.access_control.operations import MEMBER, PERMISSION, Outcomes, Route, SocketEvent

OPERATIONS = [
    Route("GET /scopes/{channel_id}/messages", MEMBER),
    Route("GET /scopes/{group_id}/messages", MEMBER),
    Route("GET /scopes/{channel_id}/changes?sinceRevision=0", MEMBER),
    Route("GET /messages/{message_id}", MEMBER),
    Route("PATCH /messages/{message_id}", Outcomes("forbidden"), {"body": "Edited"}),
    Route("DELETE /messages/{message_id}", PERMISSION),
    Route("PUT /messages/{message_id}/reaction", MEMBER, {"emoji": "👍", "isActive": True}),
    SocketEvent(
        "message.send",
        PERMISSION,
        {"scopeId": "{channel_id}", "clientMessageId": "1", "body": "Hi"},
    ),
    SocketEvent("typing.start", PERMISSION, {"scopeId": "{channel_id}"}),
]
