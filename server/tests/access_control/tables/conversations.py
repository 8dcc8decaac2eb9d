from tests.access_control.operations import (
    MEMBER,
    SIGNED_IN,
    Outcomes,
    Route,
    expect_when_signed_in,
)

USER_IDS = {"userIds": ["{user_id}", "{stranger_id}"]}

OPERATIONS = [
    Route("GET /conversations", SIGNED_IN),
    Route("GET /conversations/{group_id}", MEMBER),
    Route("POST /dms", SIGNED_IN, {"userId": "{user_id}"}),
    Route("POST /groups", expect_when_signed_in("not_a_friend"), USER_IDS),
    Route("PATCH /groups/{group_id}", MEMBER, {"name": "Hikers"}),
    Route("POST /groups/{group_id}/members", Outcomes("not_a_friend"), USER_IDS),
    Route("DELETE /groups/{group_id}/members/{user_id}", Outcomes("forbidden")),
    Route("POST /groups/{group_id}/leave", MEMBER),
]
