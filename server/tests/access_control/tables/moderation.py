from tests.access_control.operations import PERMISSION, Route

OPERATIONS = [
    Route(
        "PUT /communities/{community_id}/members/{user_id}/timeout",
        PERMISSION,
        {"timeoutMinutes": 5},
    ),
    Route("DELETE /communities/{community_id}/members/{user_id}/timeout", PERMISSION),
    Route("POST /communities/{community_id}/members/{user_id}/kick", PERMISSION, {}),
    Route("GET /communities/{community_id}/members/{user_id}/messages", PERMISSION),
    Route("DELETE /communities/{community_id}/messages/{message_id}", PERMISSION),
    Route("GET /communities/{community_id}/bans", PERMISSION),
    Route("PUT /communities/{community_id}/bans/{user_id}", PERMISSION, {}),
    Route("DELETE /communities/{community_id}/bans/{user_id}", PERMISSION),
]
