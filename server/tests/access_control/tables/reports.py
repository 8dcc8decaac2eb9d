from tests.access_control.operations import (
    MEMBER,
    PERMISSION,
    SIGNED_IN,
    Route,
    expect_when_signed_in,
)

REPORT = {"clientReportId": "1", "targetUserId": "{user_id}", "reason": "spam"}

OPERATIONS = [
    Route("POST /reports", SIGNED_IN, REPORT),
    Route("POST /reports", MEMBER, REPORT | {"messageId": "{message_id}"}),
    Route("POST /reports", MEMBER, REPORT | {"communityId": "{community_id}"}),
    Route("GET /reports?status=open", expect_when_signed_in("forbidden")),
    Route("GET /reports?status=open&communityId={community_id}", PERMISSION),
    Route("POST /reports/{report_id}/actions", PERMISSION, {"actions": ["kick"]}),
    Route("GET /reports/{report_id}/thumbnails", PERMISSION),
    Route("POST /reports/{report_id}/dismiss", PERMISSION),
]
