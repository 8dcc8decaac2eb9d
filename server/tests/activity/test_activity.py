import pytest

from tests.support.activity import list_activity_kinds
from tests.support.clients import get_json
from tests.support.privacy import block_user


def test_mention_is_listed_with_its_message(alice, bob, community):
    message = alice.send_message(community.general_id, f"Hi <@{bob.id}>")

    assert get_json(bob.get("/activity"))["items"] == [{"kind": "mention", "message": message}]


def test_reply_is_listed(alice, bob, dm_id):
    alice.send_message(dm_id, replyToId=bob.send_message(dm_id)["id"])

    assert list_activity_kinds(bob) == ["reply"]


def test_mention_of_another_user_is_not_listed(alice, bob, carol, community):
    alice.send_message(community.general_id, f"Hi <@{carol.id}>")

    assert list_activity_kinds(bob) == []


def test_mention_of_a_held_role_is_listed(alice, bob, community):
    role_id = community.create_role()
    community.assign_role(bob, role_id)

    alice.send_message(community.general_id, f"<@&{role_id}>")

    assert list_activity_kinds(bob) == ["mention"]


def test_mention_of_everyone_is_listed_for_all_but_its_author(alice, bob, community):
    alice.send_message(community.general_id, f"<@&{community.id}>")

    assert (list_activity_kinds(alice), list_activity_kinds(bob)) == ([], ["mention"])


def test_mention_of_everyone_from_before_joining_is_not_listed(alice, carol, community):
    alice.send_message(community.general_id, f"<@&{community.id}>")

    community.add_member(carol)

    assert list_activity_kinds(carol) == []


def test_mention_in_a_hidden_channel_is_not_listed(alice, bob, community):
    alice.send_message(community.general_id, f"<@{bob.id}>")

    community.set_override(community.general_id, community.id, deny=["view_channel"])

    assert list_activity_kinds(bob) == []


def test_mention_in_other_users_conversation_is_not_listed(alice, carol, dm_id):
    alice.send_message(dm_id, f"<@{carol.id}>")

    assert list_activity_kinds(carol) == []


def test_mention_by_a_blocked_user_is_not_listed(alice, bob, community):
    alice.send_message(community.general_id, f"<@{bob.id}>")

    block_user(bob, alice)

    assert list_activity_kinds(bob) == []


def test_deleted_mention_is_not_listed(alice, bob, dm_id):
    message = alice.send_message(dm_id, f"<@{bob.id}>")

    alice.delete(f"/messages/{message['id']}")

    assert list_activity_kinds(bob) == []


@pytest.mark.parametrize("kind", ["mention", "reply"])
def test_activity_is_filtered_by_kind(alice, bob, dm_id, kind):
    alice.send_message(dm_id, f"<@{bob.id}>")
    alice.send_message(dm_id, replyToId=bob.send_message(dm_id)["id"])

    assert list_activity_kinds(bob, kind=kind) == [kind]


def test_activity_is_paged_newest_first(alice, bob, dm_id):
    alice.send_message(dm_id, f"<@{bob.id}>")
    alice.send_message(dm_id, replyToId=bob.send_message(dm_id)["id"])

    cursor = get_json(bob.get("/activity", limit=1))["nextCursor"]

    assert list_activity_kinds(bob, cursor=cursor) == ["mention"]
