from tests.access_control.operations import PERMISSION, Route

OPERATIONS = [
    Route("GET /communities/{community_id}/audit-log", PERMISSION),
]
