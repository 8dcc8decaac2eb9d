from tests.support.clients import get_json
from tests.support.communities import CommunityFactory
from tests.support.factories import create_friendship, request_friendship

RELATIONSHIPS = ["stranger", "requester", "member", "friend", "blocked", "blocker"]
ADMITTED_RELATIONSHIPS = {
    "everyone": {"stranger", "requester", "member", "friend"},
    "friends_members": {"member", "friend"},
    "friends": {"friend"},
    "nobody": set(),
}
# Each case is a privacy level, a relationship, and whether the level admits the relationship.
PRIVACY_CASES = [
    (level, relationship, relationship in admitted)
    for level, admitted in ADMITTED_RELATIONSHIPS.items()
    for relationship in RELATIONSHIPS
]


def create_relationship(user, actor, relationship):
    """Make `actor` the `relationship` of `user`. Blocks override a friendship and a community."""
    if relationship in {"member", "blocked", "blocker"}:
        CommunityFactory(user).add_member(actor)
    if relationship in {"friend", "blocked", "blocker"}:
        create_friendship(user, actor)
    if relationship == "requester":
        request_friendship(actor, user)
    elif relationship == "blocked":
        block_user(user, actor)
    elif relationship == "blocker":
        block_user(actor, user)


def block_user(blocker, blocked):
    get_json(blocker.put(f"/blocks/{blocked.id}"))


def unblock_user(blocker, blocked):
    get_json(blocker.delete(f"/blocks/{blocked.id}"))


def set_privacy(user, setting, level):
    return get_json(user.patch("/users/me/privacy", {setting: level}))


def get_profile(viewer, user):
    return get_json(viewer.get(f"/users/{user.id}/profile"))


def update_profile(user, display_name="Alice", about=""):
    return user.put("/users/me/profile", {"displayName": display_name, "about": about})
