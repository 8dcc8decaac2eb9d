import pytest

from tests.support.clients import get_error, get_json
from tests.support.factories import create_friendship, request_friendship
from tests.support.privacy import block_user, unblock_user
from veranda.core.ids import generate_id


def list_blocked_ids(user, **query):
    return [item["id"] for item in get_json(user.get("/blocks", **query))["items"]]


def get_cache_version(user):
    return get_json(user.get("/sync"))["cacheVersion"]


def test_only_the_blocker_lists_the_block(alice, bob):
    block_user(alice, bob)

    assert list_blocked_ids(alice) == [bob.id]
    assert list_blocked_ids(bob) == []


def test_blocked_list_is_paginated(alice, bob, carol):
    block_user(alice, bob)
    block_user(alice, carol)

    cursor = get_json(alice.get("/blocks", limit=1))["nextCursor"]

    assert list_blocked_ids(alice, cursor=cursor) == [min(bob.id, carol.id)]


def test_blocking_oneself_is_refused(alice):
    assert get_error(alice.put(f"/blocks/{alice.id}")) == (422, "validation_failed")


def test_blocking_an_unknown_user_returns_404(alice):
    assert get_error(alice.put(f"/blocks/{generate_id()}")) == (404, "not_found")


@pytest.mark.parametrize("create_relation", [request_friendship, create_friendship])
def test_block_removes_a_friendship_or_request(alice, bob, create_relation):
    friendship = create_relation(bob, alice)
    bob.connect_socket()

    block_user(alice, bob)

    assert get_json(alice.get("/friendships"))["items"] == []
    assert bob.socket.get_events("friendship.delete") == [{"friendshipId": friendship["id"]}]


@pytest.mark.parametrize(
    ("previous_change", "change"), [(unblock_user, block_user), (block_user, unblock_user)]
)
def test_change_invalidates_the_cache_of_both_users(alice, bob, previous_change, change):
    previous_change(alice, bob)
    old_versions = {get_cache_version(alice), get_cache_version(bob)}
    sockets = [alice.connect_socket(), bob.connect_socket()]

    change(alice, bob)

    assert old_versions.isdisjoint({get_cache_version(alice), get_cache_version(bob)})
    assert [len(socket.get_events("sync.required")) for socket in sockets] == [1, 1]


@pytest.mark.parametrize("change", [block_user, unblock_user])
def test_repeated_change_has_no_effect(alice, bob, change):
    change(alice, bob)
    cache_version = get_cache_version(bob)

    change(alice, bob)

    assert get_cache_version(bob) == cache_version


def test_unblock_leaves_the_other_users_block(alice, bob):
    block_user(alice, bob)
    block_user(bob, alice)

    unblock_user(bob, alice)

    assert list_blocked_ids(alice) == [bob.id]


def test_unblock_restores_history(alice, bob, dm_id):
    bob.send_message(dm_id, "Hello")
    block_user(alice, bob)

    unblock_user(alice, bob)

    assert alice.list_bodies(dm_id) == ["Hello"]
