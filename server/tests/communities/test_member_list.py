import pytest

from tests.support.clients import get_error, get_json
from tests.support.transactions import run_interleaved
from veranda.core.database import db
from veranda.privacy.models import Block
from veranda.users.models import PrivacyLevel, User


def get_page(viewer, community, **query):
    return get_json(viewer.get(f"{community.path}/members", **query))


def list_usernames(viewer, community, **query):
    return [member["user"]["username"] for member in get_page(viewer, community, **query)["items"]]


def set_nickname(user, community, nickname):
    get_json(user.put(f"{community.path}/members/me/nickname", {"nickname": nickname}))


def test_members_are_grouped_by_role_then_online_then_offline(alice, bob, carol, community):
    role_id = community.create_role()
    community.add_member(carol, role_id)
    carol.connect_socket()
    bob.connect_socket()

    assert list_usernames(alice, community) == ["carol", "bob", "alice"]
    assert get_page(alice, community)["groups"] == [
        {"roleId": role_id, "isOnline": True, "memberCount": 1},
        {"roleId": None, "isOnline": True, "memberCount": 1},
        {"roleId": None, "isOnline": False, "memberCount": 1},
    ]


def test_cursor_continues_across_groups(alice, bob, carol, community):
    community.add_member(carol, community.create_role())
    set_nickname(carol, community, "Carol: guide")
    carol.connect_socket()

    cursor = get_page(alice, community, limit=1)["nextCursor"]

    assert list_usernames(alice, community, cursor=cursor) == ["alice", "bob"]


@pytest.mark.parametrize("is_online", [True, False])
def test_pages_interleave_nicknames_and_display_names(
    alice, bob, carol, community, monkeypatch, is_online
):
    monkeypatch.setattr("veranda.communities.member_list.MAX_SORTED_MEMBER_COUNT", 0)
    community.add_member(carol)
    set_nickname(carol, community, "Ann")
    if is_online:
        for user in (alice, bob, carol):
            user.connect_socket()

    pages = [get_page(alice, community, limit=1)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_page(alice, community, limit=1, cursor=cursor))

    assert [page["items"][0]["user"]["username"] for page in pages] == ["alice", "carol", "bob"]


def test_member_who_disconnects_during_the_request_is_listed_once(app, alice, bob, community):
    socket = bob.connect_socket()

    usernames, _ = run_interleaved(
        app,
        lambda: list_usernames(alice, community),
        socket.disconnect,
        pause_after="veranda.communities.member_list.fetch_online_keys",
    )

    assert usernames == ["bob", "alice"]


def test_malformed_cursor_is_rejected(alice, community):
    response = alice.get(f"{community.path}/members", cursor="nonsense")

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("search", "expected"), [("GOAT", ["bob"]), ("@bo", ["bob"]), ("%", []), ("_", [])]
)
def test_search_matches_nickname_and_username_literally(alice, bob, community, search, expected):
    set_nickname(bob, community, "Mountain goat")

    assert list_usernames(alice, community, search=search) == expected


def test_role_filter_lists_only_its_holders(alice, bob, community):
    role_id = community.grant_permissions(bob)

    assert list_usernames(alice, community, roleId=role_id) == ["bob"]


def test_channel_filter_lists_only_its_viewers(alice, community):
    channel_id = community.create_channel(isPrivate=True)

    assert list_usernames(alice, community, channelId=channel_id) == ["alice"]


def test_channel_filter_returns_404_for_a_hidden_channel(bob, community):
    channel_id = community.create_channel(isPrivate=True)

    assert bob.get(f"{community.path}/members", channelId=channel_id).status_code == 404


def test_member_with_a_hidden_profile_appears_offline(app, alice, bob, community):
    bob.connect_socket()
    with app.app_context():
        db.session.get_one(User, bob.id).profile_visible_to = PrivacyLevel.FRIENDS
        db.session.commit()

    assert not community.get_member(bob, viewer=alice)["isOnline"]
    assert community.get_view(alice)["onlineCount"] == 0


def test_block_hides_presence_both_ways(app, alice, bob, community):
    alice.connect_socket()
    bob.connect_socket()
    with app.app_context():
        db.session.add(Block(blocker_id=alice.id, blocked_id=bob.id))
        db.session.commit()

    assert not community.get_member(bob, viewer=alice)["isOnline"]
    assert not community.get_member(alice, viewer=bob)["isOnline"]


def test_lookup_omits_non_members(carol, community):
    assert community.get_member(carol) is None


def test_member_lists_roles_highest_first(bob, community):
    role_ids = [community.grant_permissions(bob), community.grant_permissions(bob)]

    assert community.get_member(bob)["roleIds"] == role_ids


def test_nickname_change_reaches_connected_members(alice, bob, community):
    socket = alice.connect_socket()

    set_nickname(bob, community, "Bobby")

    assert socket.get_events("member.update") == [{"communityId": community.id, "userId": bob.id}]
    assert community.get_member(bob)["nickname"] == "Bobby"


def test_null_clears_the_nickname(bob, community):
    set_nickname(bob, community, "Bobby")

    set_nickname(bob, community, None)

    assert community.get_view(bob)["nickname"] is None


def test_join_sends_the_member_count(alice, carol, community):
    socket = alice.connect_socket()

    community.add_member(carol)

    assert socket.get_events("member.count") == [{"communityId": community.id, "memberCount": 3}]


def test_departure_sends_the_member_count(alice, bob, community):
    socket = alice.connect_socket()

    get_json(bob.delete(f"{community.path}/members/me"))

    assert socket.get_events("member.count") == [{"communityId": community.id, "memberCount": 1}]
