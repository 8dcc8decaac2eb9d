from uuid import uuid4

from tests.support.clients import get_json


def post_report(reporter, target_user_id, **fields):
    body = {"clientReportId": str(uuid4()), "targetUserId": target_user_id, "reason": "spam"}
    return reporter.post("/reports", body | fields)


def report_message(reporter, message, **fields):
    get_json(post_report(reporter, message["authorId"], messageId=message["id"], **fields))


def list_reports(reviewer, community=None, status="open"):
    """Without `community`, return the server admin's queue."""
    query = {"communityId": community.id} if community else {}
    return get_json(reviewer.get("/reports", status=status, **query))["items"]


def apply_actions(reviewer, report, *actions):
    return reviewer.post(f"/reports/{report['id']}/actions", {"actions": actions})


def dismiss_report(reviewer, report):
    return reviewer.post(f"/reports/{report['id']}/dismiss")
