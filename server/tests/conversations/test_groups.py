from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from tests.support.clients import get_error, get_json
from tests.support.factories import create_friendship
from tests.support.groups import create_group
from veranda.core.database import db
from veranda.scopes.models import Scope
from veranda.users.models import PrivacyLevel, User


@pytest.fixture
def group_id(alice, bob, carol):
    return create_group(alice, [bob, carol])


@pytest.fixture
def create_friends(alice, create_user):
    def create_friends(friend_count):
        friends = [create_user(f"friend{index}") for index in range(friend_count)]
        for friend in friends:
            create_friendship(alice, friend)
        return friends

    return create_friends


def get_group(user, group_id):
    return get_json(user.get(f"/conversations/{group_id}"))


def add_member(user, group_id, member):
    return user.post(f"/groups/{group_id}/members", {"userIds": [member.id]})


def test_new_group_is_listed_for_its_members(bob, group_id):
    assert [item["id"] for item in bob.get("/conversations").json["items"]] == [group_id]


@pytest.mark.parametrize(("friend_count", "expected_status"), [(1, 422), (9, 201), (10, 422)])
def test_new_group_takes_two_to_nine_friends(alice, create_friends, friend_count, expected_status):
    user_ids = [friend.id for friend in create_friends(friend_count)]

    assert alice.post("/groups", {"userIds": user_ids}).status_code == expected_status


def test_repeated_user_id_counts_once(alice, bob, dm_id):
    assert alice.post("/groups", {"userIds": [bob.id, bob.id]}).status_code == 422


def test_only_friends_can_be_added(alice, group_id, create_user):
    assert get_error(add_member(alice, group_id, create_user("dave"))) == (403, "not_a_friend")


def test_friend_who_accepts_no_messages_cannot_be_added(app, alice, group_id, create_friends):
    (friend,) = create_friends(1)
    with app.app_context():
        db.session.execute(update(User).filter_by(id=friend.id).values(dm_from=PrivacyLevel.NOBODY))
        db.session.commit()

    assert get_error(add_member(alice, group_id, friend)) == (403, "group_invitation_refused")


def test_concurrent_adds_never_exceed_ten_members(alice, group_id, create_friends):
    friends = create_friends(12)

    with ThreadPoolExecutor(len(friends)) as executor:
        responses = list(executor.map(lambda friend: add_member(alice, group_id, friend), friends))

    assert sorted(response.status_code for response in responses) == [200] * 7 + [409] * 5
    assert len(get_group(alice, group_id)["members"]) == 10


def test_any_member_can_rename_the_group(alice, bob, group_id):
    bob.patch(f"/groups/{group_id}", {"name": " Friday dinner "})

    assert get_group(alice, group_id)["name"] == "Friday dinner"


def test_dm_cannot_be_changed_as_a_group(alice, dm_id):
    assert alice.patch(f"/groups/{dm_id}", {"name": "Name"}).status_code == 404


def test_each_change_posts_a_system_message(alice, bob, carol, group_id, create_friends):
    (friend,) = create_friends(1)
    alice.patch(f"/groups/{group_id}", {"name": "Name"})
    add_member(alice, group_id, friend)
    alice.delete(f"/groups/{group_id}/members/{carol.id}")
    alice.post(f"/groups/{group_id}/leave")

    assert [message["systemEvent"]["type"] for message in bob.list_messages(group_id)] == [
        "group_created",
        "group_renamed",
        "members_added",
        "member_removed",
        "member_left",
        "owner_changed",
    ]


def test_only_the_owner_can_remove_a_member(bob, carol, group_id):
    assert bob.delete(f"/groups/{group_id}/members/{carol.id}").status_code == 403


def test_removed_member_receives_no_further_messages(alice, bob, group_id):
    socket = bob.connect_socket()

    alice.delete(f"/groups/{group_id}/members/{bob.id}")
    alice.send_message(group_id)

    assert socket.get_events("conversation.update") == [{"conversationId": group_id}]
    assert socket.get_events("message.new") == []


def test_removed_member_cannot_read_the_history(alice, bob, group_id):
    alice.delete(f"/groups/{group_id}/members/{bob.id}")

    assert bob.get(f"/scopes/{group_id}/messages").status_code == 404


def test_ownership_passes_to_the_longest_standing_member(alice, bob, group_id):
    alice.post(f"/groups/{group_id}/leave")

    assert get_group(bob, group_id)["ownerId"] == bob.id


def test_group_is_deleted_when_its_last_member_leaves(app, alice, bob, carol, group_id):
    for member in (alice, bob, carol):
        get_json(member.post(f"/groups/{group_id}/leave"))

    with app.app_context():
        assert db.session.get(Scope, group_id) is None


def test_messages_from_before_joining_are_not_unread(alice, group_id, create_friends):
    (friend,) = create_friends(1)
    alice.send_message(group_id)

    add_member(alice, group_id, friend)

    # The one unread message is the system message about the addition.
    assert friend.get_scope_state(group_id)["unreadCount"] == 1
