import pytest
from sqlalchemy import select

from tests.support.clients import get_error
from veranda.audit.models import AuditEntry
from veranda.core.database import db
from veranda.roles import service

ROLE_BODY = {"name": "Guides", "color": "green", "permissions": []}


def list_role_positions(community):
    roles = community.get_view(community.owner)["roles"]
    return [(role["name"], role["position"]) for role in roles]


def test_new_role_is_directly_above_everyone(community):
    community.create_role(name="Older")
    community.create_role(name="Newer")

    assert list_role_positions(community) == [("Older", 2), ("Newer", 1), ("@everyone", 0)]


def test_create_role_requires_manage_roles(bob, community):
    response = bob.post(f"{community.path}/roles", ROLE_BODY)

    assert get_error(response) == (403, "missing_permission")


def test_create_role_fails_at_the_role_limit(alice, community, monkeypatch):
    monkeypatch.setattr(service, "MAX_ROLES_PER_COMMUNITY", 1)

    assert get_error(alice.post(f"{community.path}/roles", ROLE_BODY)) == (409, "too_many_roles")


def test_edited_permissions_reach_the_roles_members(alice, bob, community):
    role_id = community.grant_permissions(bob)
    socket = bob.connect_socket()

    alice.patch(f"{community.path}/roles/{role_id}", {"permissions": ["kick"]})

    assert socket.get_events("community.update") == [{"communityId": community.id, "maxDelayMs": 0}]
    assert "kick" in community.get_view(bob)["permissions"]


def test_move_shifts_the_roles_in_between(alice, community):
    community.create_role(name="A")
    community.create_role(name="B")
    role_id = community.create_role(name="C")

    alice.put(f"{community.path}/roles/{role_id}/position", {"position": 3})

    assert list_role_positions(community) == [("C", 3), ("A", 2), ("B", 1), ("@everyone", 0)]


@pytest.mark.parametrize("position", [0, 2])
def test_move_rejects_a_position_out_of_range(alice, community, position):
    role_id = community.create_role()

    response = alice.put(f"{community.path}/roles/{role_id}/position", {"position": position})

    assert get_error(response) == (422, "validation_failed")


def test_delete_removes_the_role_from_members_and_channels(alice, bob, community):
    role_id = community.grant_permissions(bob)
    community.set_override(community.general_id, role_id, deny=["send_messages"])

    alice.delete(f"{community.path}/roles/{role_id}")

    assert role_id not in bob.get("/sync").json["ownMentionIds"]
    assert community.get_channel(bob, community.general_id)["overrides"] == []


def test_assigning_twice_stores_the_role_once(bob, community):
    role_id = community.grant_permissions(bob)

    community.assign_role(bob, role_id)

    assert bob.get("/sync").json["ownMentionIds"].count(role_id) == 1


def test_unassign_takes_the_permissions_away(alice, bob, community):
    role_id = community.grant_permissions(bob, "kick")

    alice.delete(f"{community.path}/members/{bob.id}/roles/{role_id}")

    assert "kick" not in community.get_view(bob)["permissions"]


def test_assignment_is_recorded_in_the_audit_log(app, alice, bob, community):
    community.assign_role(bob, community.create_role(name="Guides"))

    with app.app_context():
        entry = db.session.scalars(select(AuditEntry).filter_by(action="role_assign")).one()
    assert (entry.actor_id, entry.target_user_id) == (alice.id, bob.id)
    assert entry.subject_name == "Guides"


def test_everyone_permissions_can_change(alice, bob, community):
    path = f"{community.path}/roles/{community.everyone_role_id}"

    alice.patch(path, {"permissions": ["view_channel"]})

    assert community.get_view(bob)["permissions"] == ["view_channel"]


@pytest.mark.parametrize(
    ("method", "path_template", "body"),
    [
        ("PATCH", "/roles/{role_id}", {"name": "All"}),
        ("PUT", "/roles/{role_id}/position", {"position": 1}),
        ("DELETE", "/roles/{role_id}", None),
        ("PUT", "/members/{user_id}/roles/{role_id}", None),
    ],
)
def test_everyone_cannot_be_renamed_moved_deleted_or_assigned(
    alice, bob, community, method, path_template, body
):
    path = path_template.format(role_id=community.everyone_role_id, user_id=bob.id)

    response = alice.request(method, community.path + path, json=body)

    assert get_error(response) == (409, "everyone_role_immutable")
