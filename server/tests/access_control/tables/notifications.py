from tests.access_control.operations import (
    MEMBER,
    RESOURCE_OWNER,
    SIGNED_IN,
    SUCCESS,
    Outcomes,
    Route,
)

MUTE = {"level": None, "isMuted": True, "mutedUntil": None}
# The non-member calls first, so the member finds the token taken.
FIRST_CALLER = Outcomes(member="validation_failed", non_member=SUCCESS)

OPERATIONS = [
    Route("PUT /push-device", FIRST_CALLER, {"token": "t" * 32}),
    Route("GET /push-device/queue", SIGNED_IN),
    Route("DELETE /push-device/queue/{channel_id}/{message_id}", SIGNED_IN),
    Route("GET /notifications/{friendship_id}", RESOURCE_OWNER),
    Route("GET /app-badge", SIGNED_IN),
    Route("GET /notification-settings", SIGNED_IN),
    Route("PUT /notification-settings/{channel_id}", MEMBER, MUTE),
    Route("PUT /notification-settings/{community_id}", MEMBER, MUTE),
    Route("PUT /notification-settings/{group_id}", MEMBER, MUTE),
]
