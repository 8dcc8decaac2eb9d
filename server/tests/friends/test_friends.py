from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.clients import get_error, get_json
from tests.support.factories import create_friendship, request_friendship


def list_statuses(user):
    items = get_json(user.get("/friendships"))["items"]
    return [(item["otherUser"]["username"], item["status"]) for item in items]


def test_request_is_pending_for_both_users(alice, bob):
    request_friendship(alice, bob)

    assert list_statuses(alice) == [("bob", "pending")]
    assert list_statuses(bob) == [("alice", "pending")]


def test_request_accepts_a_username_as_typed(alice, bob):
    friendship = get_json(alice.post("/friendships", {"username": " @Bob "}))

    assert friendship["addresseeId"] == bob.id


def test_request_reaches_the_addressee_live(alice, bob):
    socket = bob.connect_socket()

    request_friendship(alice, bob)

    (event,) = socket.get_events("friendship.update")
    assert [event["friendship"]] == bob.get("/friendships").json["items"]


def test_repeated_request_returns_the_same_friendship(alice, bob):
    assert request_friendship(alice, bob) == request_friendship(alice, bob)


def test_concurrent_opposite_requests_become_one_friendship(alice, bob):
    with ThreadPoolExecutor() as executor:
        list(executor.map(request_friendship, [alice, bob], [bob, alice]))

    assert list_statuses(alice) == [("bob", "accepted")]


@pytest.mark.parametrize(
    ("username", "expected_error"),
    [
        ("nobody", (404, "username_not_found")),
        ("alice", (422, "self_friend_request")),
        ("bob", (409, "already_friends")),
    ],
)
def test_request_is_refused_with_its_reason(alice, bob, username, expected_error):
    create_friendship(alice, bob)

    assert get_error(alice.post("/friendships", {"username": username})) == expected_error


def test_accept_makes_both_users_friends(alice, bob):
    create_friendship(alice, bob)

    assert list_statuses(alice) == [("bob", "accepted")]
    assert list_statuses(bob) == [("alice", "accepted")]


def test_requester_cannot_accept(alice, bob):
    friendship = request_friendship(alice, bob)

    assert alice.post(f"/friendships/{friendship['id']}/accept").status_code == 403


def test_delete_removes_the_friendship_for_both_users(alice, bob):
    friendship = create_friendship(alice, bob)

    bob.delete(f"/friendships/{friendship['id']}")

    assert list_statuses(alice) == list_statuses(bob) == []


def test_delete_reaches_the_other_user_live(alice, bob):
    friendship = request_friendship(alice, bob)
    socket = alice.connect_socket()

    bob.delete(f"/friendships/{friendship['id']}")

    assert socket.get_events("friendship.delete") == [{"friendshipId": friendship["id"]}]


def test_delete_by_a_third_user_returns_404(alice, bob, carol):
    friendship = create_friendship(alice, bob)

    assert carol.delete(f"/friendships/{friendship['id']}").status_code == 404


def test_list_continues_from_the_cursor(alice, bob, carol):
    request_friendship(alice, bob)
    request_friendship(alice, carol)
    cursor = alice.get("/friendships", limit=1).json["nextCursor"]

    page = alice.get("/friendships", limit=1, cursor=cursor).json

    assert [item["otherUser"]["id"] for item in page["items"]] == [bob.id]
    assert page["nextCursor"] is None
