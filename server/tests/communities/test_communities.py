import pytest

from tests.support.clients import get_error, get_json
from tests.support.communities import CommunityFactory
from veranda.communities import membership
from veranda.roles.permissions import Permission


def list_community_names(user):
    return [community["name"] for community in get_json(user.get("/communities"))["items"]]


def test_new_community_has_everyone_role_general_and_a_voice_channel(alice):
    community = get_json(alice.post("/communities", {"name": "Choir"}))

    assert [role["name"] for role in community["roles"]] == ["@everyone"]
    assert [(channel["name"], channel["kind"]) for channel in community["channels"]] == [
        ("general", "text"),
        ("Lounge", "voice"),
    ]


@pytest.mark.parametrize("name", ["x", " x ", "x" * 101, "nul\x00"])
def test_create_community_rejects_invalid_name(alice, name):
    assert get_error(alice.post("/communities", {"name": name})) == (422, "validation_failed")


def test_create_community_fails_at_the_membership_limit(alice, community, monkeypatch):
    monkeypatch.setattr(membership, "MAX_COMMUNITIES_PER_USER", 1)

    response = alice.post("/communities", {"name": "Choir"})

    assert get_error(response) == (409, "too_many_communities")


def test_owner_has_every_permission(alice, community):
    assert set(community.get_view(alice)["permissions"]) == set(Permission)


def test_list_has_only_own_communities_in_the_order_joined(alice, bob):
    choir = CommunityFactory(alice, "Choir")
    CommunityFactory(alice, "Private")
    CommunityFactory(bob, "Runners")
    choir.add_member(bob)

    assert list_community_names(bob) == ["Runners", "Choir"]


def test_get_community_returns_404_to_a_non_member(carol, community):
    assert get_error(carol.get(community.path)) == (404, "not_found")


def test_rename_reaches_connected_members(alice, bob, community):
    socket = bob.connect_socket()

    alice.patch(community.path, {"name": "Summit Club"})

    assert socket.get_events("community.update") == [{"communityId": community.id, "maxDelayMs": 0}]
    assert list_community_names(bob) == ["Summit Club"]


def test_administrator_cannot_rename(bob, community):
    community.grant_permissions(bob, "administrator")

    assert get_error(bob.patch(community.path, {"name": "Mine"})) == (403, "owner_only")


def test_administrator_cannot_transfer_ownership(bob, community):
    community.grant_permissions(bob, "administrator")

    response = bob.put(f"{community.path}/owner", {"userId": bob.id})

    assert get_error(response) == (403, "owner_only")


def test_administrator_cannot_delete(bob, community):
    community.grant_permissions(bob, "administrator")

    assert get_error(bob.delete(community.path, {"name": community.name})) == (403, "owner_only")


def test_transfer_moves_the_owners_permissions(alice, bob, community):
    alice.put(f"{community.path}/owner", {"userId": bob.id})

    assert "administrator" in community.get_view(bob)["permissions"]
    assert "administrator" not in community.get_view(alice)["permissions"]


def test_transfer_to_a_non_member_returns_404(alice, carol, community):
    response = alice.put(f"{community.path}/owner", {"userId": carol.id})

    assert get_error(response) == (404, "not_found")


def test_owner_cannot_leave(alice, community):
    assert get_error(alice.delete(f"{community.path}/members/me")) == (409, "owner_cannot_leave")


def test_leaving_removes_the_community_from_every_device(bob, community):
    socket = bob.sign_in_on_new_device().connect_socket()

    bob.delete(f"{community.path}/members/me")

    assert socket.get_events("community.remove") == [{"communityId": community.id}]
    assert list_community_names(bob) == []


def test_rejoining_does_not_restore_roles(bob, community):
    community.grant_permissions(bob, "ban")
    bob.delete(f"{community.path}/members/me")

    community.add_member(bob)

    assert community.get_member(bob)["roleIds"] == []


def test_delete_requires_the_exact_name(alice, community):
    response = alice.delete(community.path, {"name": community.name.lower()})

    assert get_error(response) == (422, "community_name_mismatch")


def test_delete_removes_the_community_and_its_history(alice, bob, community):
    bob.send_message(community.general_id)

    get_json(alice.delete(community.path, {"name": community.name}))

    assert bob.socket.get_events("community.remove") == [{"communityId": community.id}]
    assert list_community_names(bob) == []
    assert bob.get(f"/scopes/{community.general_id}/messages").status_code == 404
