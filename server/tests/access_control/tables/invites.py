from tests.access_control.operations import (
    PERMISSION,
    SIGNED_IN,
    SUCCESS,
    Route,
    expect_for_everyone,
)

LIMITS = {"expiry": "never", "maxUses": None}

OPERATIONS = [
    Route("GET /invite/{invite_code}", expect_for_everyone(SUCCESS), prefix=""),
    Route("GET /communities/{community_id}/invites", PERMISSION),
    Route("POST /communities/{community_id}/invites", PERMISSION, LIMITS),
    Route("PUT /communities/{community_id}/invites/{invite_id}", PERMISSION, LIMITS),
    Route("DELETE /communities/{community_id}/invites/{invite_id}", PERMISSION),
    Route("GET /invites/{invite_code}", SIGNED_IN),
    Route("POST /invites/{invite_code}/redeem", SIGNED_IN),
]
