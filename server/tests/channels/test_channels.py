import pytest

from tests.support.clients import get_error, get_json
from tests.support.communities import CommunityFactory
from veranda.channels import service


def list_channel_names(community):
    return [channel["name"] for channel in community.get_view(community.owner)["channels"]]


def reorder_channels(user, community, categories_by_channel_id):
    channels = [
        {"id": channel_id, "category": category}
        for channel_id, category in categories_by_channel_id.items()
    ]
    return user.put(f"{community.path}/channel-order", {"channels": channels})


def test_new_channel_is_last_in_its_category(community):
    community.create_channel("trips", category="Text channels")

    assert list_channel_names(community) == ["general", "trips", "Lounge"]


def test_uncategorized_channel_comes_before_every_category(community):
    community.create_channel("welcome")

    assert list_channel_names(community) == ["welcome", "general", "Lounge"]


def test_create_channel_requires_manage_channels(bob, community):
    response = bob.post(f"{community.path}/channels", {"name": "mine", "kind": "text"})

    assert get_error(response) == (403, "missing_permission")


def test_create_channel_fails_at_the_channel_limit(alice, community, monkeypatch):
    monkeypatch.setattr(service, "MAX_CHANNELS_PER_COMMUNITY", 2)

    response = alice.post(f"{community.path}/channels", {"name": "third", "kind": "text"})

    assert get_error(response) == (409, "too_many_channels")


def test_update_changes_only_the_given_fields(alice, community):
    original = community.get_channel(alice, community.general_id)

    alice.patch(f"{community.path}/channels/{community.general_id}", {"topic": "Plans"})

    assert community.get_channel(alice, community.general_id) == {**original, "topic": "Plans"}


def test_null_category_removes_the_channel_from_its_category(alice, community):
    alice.patch(f"{community.path}/channels/{community.voice_id}", {"category": None})

    assert community.get_channel(alice, community.voice_id)["category"] is None


def test_update_returns_404_for_a_channel_of_another_community(bob, community):
    own_community = CommunityFactory(bob, "Choir")

    response = bob.patch(f"{own_community.path}/channels/{community.general_id}", {"name": "mine"})

    assert get_error(response) == (404, "not_found")


def test_manager_cannot_edit_a_hidden_channel(bob, community):
    community.grant_permissions(bob, "manage_channels")
    channel_id = community.create_channel(isPrivate=True)

    response = bob.patch(f"{community.path}/channels/{channel_id}", {"isPrivate": False})

    assert get_error(response) == (404, "not_found")


def test_reorder_changes_order_and_categories(alice, community):
    reorder_channels(alice, community, {community.voice_id: "All", community.general_id: "All"})

    channels = community.get_view(alice)["channels"]
    assert [(channel["name"], channel["category"]) for channel in channels] == [
        ("Lounge", "All"),
        ("general", "All"),
    ]


def test_reorder_keeps_hidden_channels_in_their_category(bob, community):
    community.grant_permissions(bob, "manage_channels")
    community.create_channel("staff", category="Text channels", isPrivate=True)
    placements = {community.voice_id: "Voice channels", community.general_id: "Text channels"}

    reorder_channels(bob, community, placements)

    assert list_channel_names(community) == ["Lounge", "general", "staff"]


def test_private_channel_is_hidden_from_members(bob, community):
    channel_id = community.create_channel(isPrivate=True)

    assert community.get_channel(bob, channel_id) is None
    assert bob.get_scope_state(channel_id) is None


def test_override_opens_a_private_channel_to_a_role(bob, community):
    channel_id = community.create_channel(isPrivate=True)

    community.set_override(channel_id, community.grant_permissions(bob), allow=["view_channel"])

    assert community.get_channel(bob, channel_id)["isPrivate"]


def test_manager_keeps_access_to_a_channel_that_they_make_private(bob, community):
    community.grant_permissions(bob, "manage_channels")

    bob.patch(f"{community.path}/channels/{community.general_id}", {"isPrivate": True})

    assert community.get_channel(bob, community.general_id)["isPrivate"]


def test_making_a_channel_public_keeps_its_other_denies(alice, bob, community):
    channel_id = community.general_id
    community.set_override(channel_id, community.id, deny=["view_channel", "send_messages"])

    alice.patch(f"{community.path}/channels/{channel_id}", {"isPrivate": False})

    assert community.get_channel(bob, channel_id)["overrides"] == [
        {"roleId": community.id, "allow": [], "deny": ["send_messages"]}
    ]


def test_empty_override_is_removed(alice, community):
    community.set_override(community.general_id, community.id, deny=["send_messages"])

    community.set_override(community.general_id, community.id)

    assert community.get_channel(alice, community.general_id)["overrides"] == []


@pytest.mark.parametrize(
    "body", [{"allow": ["speak"], "deny": ["speak"]}, {"allow": ["administrator"], "deny": []}]
)
def test_invalid_override_is_rejected(alice, community, body):
    path = f"{community.path}/channels/{community.voice_id}/overrides/{community.id}"

    assert get_error(alice.put(path, body)) == (422, "validation_failed")


def test_delete_removes_the_channel_and_its_history(alice, bob, community):
    bob.send_message(community.general_id)

    get_json(alice.delete(f"{community.path}/channels/{community.general_id}"))

    assert list_channel_names(community) == ["Lounge"]
    assert bob.get(f"/scopes/{community.general_id}/messages").status_code == 404
