from tests.support.clients import get_json


def list_activity_kinds(user, **query):
    return [item["kind"] for item in get_json(user.get("/activity", **query))["items"]]
