from tests.access_control.operations import COMMUNITY_OWNER, MEMBER, SIGNED_IN, Route

NAME = {"name": "Ridge Trail Club"}

OPERATIONS = [
    Route("GET /communities", SIGNED_IN),
    Route("POST /communities", SIGNED_IN, NAME),
    Route("GET /communities/{community_id}", MEMBER),
    Route("PATCH /communities/{community_id}", COMMUNITY_OWNER, NAME),
    Route("DELETE /communities/{community_id}", COMMUNITY_OWNER, NAME),
    Route("PUT /communities/{community_id}/icon", COMMUNITY_OWNER, is_upload=True),
    Route("DELETE /communities/{community_id}/icon", COMMUNITY_OWNER),
    Route("PUT /communities/{community_id}/owner", COMMUNITY_OWNER, {"userId": "{user_id}"}),
    Route("GET /communities/{community_id}/members", MEMBER),
    Route("GET /communities/{community_id}/members/by-ids?ids={user_id}", MEMBER),
    Route("PUT /communities/{community_id}/members/me/nickname", MEMBER, {"nickname": "B"}),
    Route("DELETE /communities/{community_id}/members/me", MEMBER),
]
