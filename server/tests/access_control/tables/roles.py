from tests.access_control.operations import PERMISSION, Route

OPERATIONS = [
    Route(
        "POST /communities/{community_id}/roles",
        PERMISSION,
        {"name": "A", "color": "green", "permissions": []},
    ),
    Route("PATCH /communities/{community_id}/roles/{role_id}", PERMISSION, {"name": "A"}),
    Route("PUT /communities/{community_id}/roles/{role_id}/position", PERMISSION, {"position": 1}),
    Route("DELETE /communities/{community_id}/roles/{role_id}", PERMISSION),
    Route("PUT /communities/{community_id}/members/{user_id}/roles/{role_id}", PERMISSION),
    Route("DELETE /communities/{community_id}/members/{user_id}/roles/{role_id}", PERMISSION),
]
