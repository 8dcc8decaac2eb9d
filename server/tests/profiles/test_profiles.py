from io import BytesIO

import pytest

from tests.support.clients import get_error, get_json
from tests.support.communities import CommunityFactory
from tests.support.factories import create_friendship
from tests.support.images import encode_image
from tests.support.privacy import create_relationship, get_profile, set_privacy, update_profile
from tests.support.transactions import fail_commit_after_file_write
from veranda.core.ids import generate_id


def upload_avatar(user, content):
    return user.request("PUT", "/users/me/avatar", data={"file": (BytesIO(content), "avatar.jpg")})


def test_friend_sees_the_updated_profile(alice, bob):
    create_friendship(alice, bob)

    get_json(update_profile(alice, " Alicia ", " Hiker "))

    profile = get_profile(bob, alice)
    assert (profile["user"]["displayName"], profile["details"]["about"]) == ("Alicia", "Hiker")


def test_hidden_profile_has_only_name_username_and_avatar(alice, carol):
    assert get_profile(carol, alice) == {
        "user": {
            "id": alice.id,
            "username": "alice",
            "displayName": "Alice",
            "avatarUrl": None,
            "isDeleted": False,
        },
        "details": None,
    }


def test_user_sees_their_own_hidden_profile(alice):
    set_privacy(alice, "profileVisibleTo", "nobody")

    assert get_profile(alice, alice)["details"] is not None


def test_profile_of_an_unknown_user_returns_404(alice):
    assert get_error(alice.get(f"/users/{generate_id()}/profile")) == (404, "not_found")


def test_profile_lists_only_communities_that_both_users_are_in(alice, bob, community):
    CommunityFactory(alice, "Only Alice")
    CommunityFactory(bob, "Only Bob")

    communities = get_profile(bob, alice)["details"]["mutualCommunities"]

    assert [item["id"] for item in communities] == [community.id]


def test_about_holds_190_code_points(alice):
    assert get_json(update_profile(alice, about="🥾" * 190))["about"] == "🥾" * 190


@pytest.mark.parametrize(
    ("display_name", "about"), [(" ", ""), ("a" * 33, ""), ("Alice", "a" * 191), ("Alice", "\0")]
)
def test_invalid_profile_is_refused(alice, display_name, about):
    assert get_error(update_profile(alice, display_name, about)) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("relationship", "expected_names"),
    [("friend", ["Alicia"]), ("member", ["Alicia"]), ("stranger", [])],
)
def test_update_reaches_friends_and_community_members(alice, bob, relationship, expected_names):
    create_relationship(alice, bob, relationship)
    socket = bob.connect_socket()

    get_json(update_profile(alice, "Alicia"))

    names = [event["user"]["displayName"] for event in socket.get_events("user.update")]
    assert names == expected_names


def test_uploaded_avatar_is_served(app, alice, carol):
    get_json(upload_avatar(alice, encode_image()))

    avatar_url = get_profile(carol, alice)["user"]["avatarUrl"]

    with app.test_client().get(avatar_url) as response:
        assert response.mimetype == "image/webp"


def test_removing_the_avatar_deletes_its_file(app, alice):
    avatar_url = get_json(upload_avatar(alice, encode_image()))["avatarUrl"]

    user = get_json(alice.delete("/users/me/avatar"))

    assert user["avatarUrl"] is None
    assert app.test_client().get(avatar_url).status_code == 404


def test_invalid_image_keeps_the_previous_avatar(app, alice):
    avatar_url = get_json(upload_avatar(alice, encode_image()))["avatarUrl"]

    assert get_error(upload_avatar(alice, b"text"))[1] == "invalid_image"
    with app.test_client().get(avatar_url) as response:
        assert response.status_code == 200


def test_failed_commit_leaves_no_avatar_file(alice, count_files):
    with fail_commit_after_file_write():
        response = upload_avatar(alice, encode_image())

    assert (response.status_code, count_files()) == (503, 0)
