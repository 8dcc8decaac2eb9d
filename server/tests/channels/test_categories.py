from tests.support.clients import get_json


def rename_category(user, community, name, new_name):
    return user.patch(f"{community.path}/categories", {"name": name, "newName": new_name})


def list_placements(community):
    channels = community.get_view(community.owner)["channels"]
    return [(channel["category"], channel["name"]) for channel in channels]


def test_rename_keeps_the_position_of_the_category(alice, community):
    rename_category(alice, community, "Text channels", "Writing")

    assert list_placements(community) == [("Writing", "general"), ("Voice channels", "Lounge")]


def test_rename_includes_hidden_channels(bob, community):
    community.grant_permissions(bob, "manage_channels")
    community.create_channel("staff", category="Text channels", isPrivate=True)

    rename_category(bob, community, "Text channels", "Talk")

    assert ("Talk", "staff") in list_placements(community)


def test_rename_to_an_existing_name_merges_the_categories(alice, community):
    community.create_channel("trips", category="Plans")

    rename_category(alice, community, "Plans", "Text channels")

    assert list_placements(community) == [
        ("Text channels", "general"),
        ("Text channels", "trips"),
        ("Voice channels", "Lounge"),
    ]


def test_rename_returns_404_when_every_channel_is_hidden(bob, community):
    community.grant_permissions(bob, "manage_channels")
    community.create_channel("staff", category="Staff", isPrivate=True)

    assert rename_category(bob, community, "Staff", "Talk").status_code == 404


def test_rename_is_audited(alice, community):
    rename_category(alice, community, "Text channels", "Talk")

    entry = get_json(alice.get(f"{community.path}/audit-log"))["items"][0]
    assert (entry["action"], entry["subjectName"]) == ("category_rename", "Talk")
