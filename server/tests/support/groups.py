from tests.support.clients import get_json
from tests.support.factories import create_friendship


def create_group(owner, members):
    """Befriend `members`, create a group of them, and return its id."""
    for member in members:
        create_friendship(owner, member)
    return get_json(owner.post("/groups", {"userIds": [member.id for member in members]}))["id"]
