from tests.access_control.operations import PERMISSION, Route

OPERATIONS = [
    Route("POST /communities/{community_id}/channels", PERMISSION, {"name": "a", "kind": "text"}),
    Route(
        "PUT /communities/{community_id}/channel-order",
        PERMISSION,
        {"channels": [{"id": "{channel_id}", "category": None}]},
    ),
    Route(
        "PATCH /communities/{community_id}/categories",
        PERMISSION,
        {"name": "Text channels", "newName": "a"},
    ),
    Route("PATCH /communities/{community_id}/channels/{channel_id}", PERMISSION, {"name": "a"}),
    Route("DELETE /communities/{community_id}/channels/{channel_id}", PERMISSION),
    Route(
        "PUT /communities/{community_id}/channels/{channel_id}/overrides/{role_id}",
        PERMISSION,
        {"allow": [], "deny": []},
    ),
]
