from tests.access_control.operations import MEMBER, SIGNED_IN, Route

OPERATIONS = [
    Route("GET /scopes/{channel_id}/search?text=tent", MEMBER),
    Route("GET /scopes/{group_id}/search?text=tent", MEMBER),
    Route("GET /communities/{community_id}/search?text=tent", MEMBER),
    Route("GET /conversations/search?text=tent", SIGNED_IN),
]
