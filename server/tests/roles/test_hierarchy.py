from types import SimpleNamespace

import pytest

from tests.support.clients import get_error
from tests.support.communities import CommunityFactory

HIERARCHY_VIOLATION = (403, "hierarchy_violation")
PERMISSION_ESCALATION = (403, "permission_escalation")


@pytest.fixture
def role_ids(bob, carol, community):
    """bob holds the role `own`, which manages roles and channels. carol has no role."""
    community.add_member(carol)
    return SimpleNamespace(
        higher=community.create_role(),
        own=community.grant_permissions(bob, "manage_roles", "manage_channels"),
        lower=community.create_role(),
    )


@pytest.mark.parametrize("role_name", ["higher", "own"])
@pytest.mark.parametrize(
    ("method", "path_template", "body"),
    [
        ("PATCH", "/roles/{role_id}", {"name": "Renamed"}),
        ("PUT", "/roles/{role_id}/position", {"position": 1}),
        ("DELETE", "/roles/{role_id}", None),
        ("PUT", "/members/{user_id}/roles/{role_id}", None),
        ("DELETE", "/members/{user_id}/roles/{role_id}", None),
        ("PUT", "/channels/{channel_id}/overrides/{role_id}", {"allow": [], "deny": ["speak"]}),
    ],
)
def test_role_that_is_not_below_the_actor_cannot_be_changed(
    bob, carol, community, role_ids, role_name, method, path_template, body
):
    path = path_template.format(
        role_id=getattr(role_ids, role_name), user_id=carol.id, channel_id=community.voice_id
    )

    assert get_error(bob.request(method, community.path + path, json=body)) == HIERARCHY_VIOLATION


def test_view_marks_the_roles_below_the_viewer(bob, community, role_ids):
    roles = community.get_view(bob)["roles"]

    lower_ids = [role["id"] for role in roles if role["isBelowViewer"]]
    assert lower_ids == [role_ids.lower, community.everyone_role_id]


def test_lower_role_can_be_assigned(bob, carol, community, role_ids):
    bob.put(f"{community.path}/members/{carol.id}/roles/{role_ids.lower}")

    assert community.get_member(carol)["roleIds"] == [role_ids.lower]


def test_role_cannot_be_moved_up_to_the_actors_position(bob, community, role_ids):
    response = bob.put(f"{community.path}/roles/{role_ids.lower}/position", {"position": 2})

    assert get_error(response) == HIERARCHY_VIOLATION


def test_roles_of_a_higher_member_cannot_be_changed(bob, carol, community, role_ids):
    community.assign_role(carol, role_ids.higher)

    response = bob.put(f"{community.path}/members/{carol.id}/roles/{role_ids.lower}")

    assert get_error(response) == HIERARCHY_VIOLATION


def test_administrator_bypasses_the_hierarchy(carol, community, role_ids):
    community.grant_permissions(carol, "administrator")

    assert carol.delete(f"{community.path}/roles/{role_ids.higher}").status_code == 204


def test_administrator_cannot_change_the_owners_roles(alice, carol, community, role_ids):
    community.grant_permissions(carol, "administrator")

    response = carol.put(f"{community.path}/members/{alice.id}/roles/{role_ids.lower}")

    assert get_error(response) == HIERARCHY_VIOLATION


def test_role_of_another_community_cannot_be_assigned(alice, bob, community):
    foreign_role_id = CommunityFactory(alice, "Choir").create_role()

    response = alice.put(f"{community.path}/members/{bob.id}/roles/{foreign_role_id}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.usefixtures("role_ids")
def test_new_role_cannot_have_a_permission_that_the_actor_lacks(bob, community):
    body = {"name": "Admins", "color": "red", "permissions": ["administrator"]}

    assert get_error(bob.post(f"{community.path}/roles", body)) == PERMISSION_ESCALATION


def test_edit_cannot_add_a_permission_that_the_actor_lacks(bob, community, role_ids):
    response = bob.patch(f"{community.path}/roles/{role_ids.lower}", {"permissions": ["ban"]})

    assert get_error(response) == PERMISSION_ESCALATION


@pytest.mark.usefixtures("role_ids")
def test_edit_can_keep_a_permission_that_the_actor_lacks(bob, community):
    role_id = community.create_role("ban")

    response = bob.patch(f"{community.path}/roles/{role_id}", {"permissions": ["ban", "speak"]})

    assert response.json["permissions"] == ["ban", "speak"]


@pytest.mark.usefixtures("role_ids")
def test_role_with_a_permission_that_the_actor_lacks_cannot_be_assigned(bob, community):
    role_id = community.create_role("ban")

    response = bob.put(f"{community.path}/members/{bob.id}/roles/{role_id}")

    assert get_error(response) == PERMISSION_ESCALATION


def test_role_that_opens_a_hidden_channel_cannot_be_assigned(bob, community, role_ids):
    channel_id = community.create_channel(isPrivate=True)
    community.set_override(channel_id, role_ids.lower, allow=["view_channel"])

    response = bob.put(f"{community.path}/members/{bob.id}/roles/{role_ids.lower}")

    assert get_error(response) == PERMISSION_ESCALATION


def test_actor_cannot_unassign_a_role_that_restricts_them(bob, community, role_ids):
    community.assign_role(bob, role_ids.lower)
    community.set_override(community.general_id, role_ids.lower, deny=["send_messages"])

    response = bob.delete(f"{community.path}/members/{bob.id}/roles/{role_ids.lower}")

    assert get_error(response) == PERMISSION_ESCALATION


def test_override_cannot_allow_a_permission_that_the_actor_lacks(bob, community, role_ids):
    path = f"{community.path}/channels/{community.general_id}/overrides/{role_ids.lower}"

    response = bob.put(path, {"allow": ["manage_messages"], "deny": []})

    assert get_error(response) == PERMISSION_ESCALATION


@pytest.mark.usefixtures("role_ids")
def test_actor_cannot_lift_a_deny_that_restricts_them(bob, community):
    community.set_override(community.general_id, community.id, deny=["send_messages"])
    path = f"{community.path}/channels/{community.general_id}/overrides/{community.id}"

    assert get_error(bob.put(path, {"allow": [], "deny": []})) == PERMISSION_ESCALATION
