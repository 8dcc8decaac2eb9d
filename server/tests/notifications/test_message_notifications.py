import pytest

from tests.support.clients import get_json
from tests.support.groups import create_group
from tests.support.privacy import block_user
from tests.support.push import PushClient
from veranda.notifications.message_content import MAX_MESSAGE_COUNT


def mark_read(user, message):
    body = {"sequenceNumber": message["sequenceNumber"]}
    get_json(user.put(f"/scopes/{message['scopeId']}/read-state", body))


def test_notification_holds_the_newest_unread_messages(alice, dm_id, device):
    bodies = [f"Message {index}" for index in range(MAX_MESSAGE_COUNT + 1)]

    for body in bodies:
        alice.send_message(dm_id, body)

    assert device.collect_bodies(dm_id) == bodies[1:]


def test_own_message_does_not_notify(bob, dm_id, device):
    bob.send_message(dm_id)

    assert device.collect() == {}


def test_group_notifies_of_messages_but_not_of_its_creation(alice, bob, carol):
    group_id = create_group(carol, [alice, bob])
    device = PushClient(bob)

    carol.send_message(group_id, "Dinner?")

    assert device.collect_bodies(group_id) == ["Dinner?"]


def test_plain_channel_message_does_not_notify(alice, community, device):
    alice.send_message(community.general_id)

    assert device.collect() == {}


@pytest.mark.parametrize("template", ["<@{user}>", "<@&{role}>", "<@&{everyone}>"])
def test_mention_notifies(alice, bob, community, device, template):
    role_id = community.grant_permissions(bob)
    body = template.format(user=bob.id, role=role_id, everyone=community.id)

    alice.send_message(community.general_id, "Plain")
    alice.send_message(community.general_id, body)

    assert device.collect_bodies(community.general_id) == [body]


def test_reply_notifies(alice, bob, community, device):
    original = bob.send_message(community.general_id)

    alice.send_message(community.general_id, "Agreed", replyToId=original["id"])

    assert device.collect_bodies(community.general_id) == ["Agreed"]


def test_mention_in_a_hidden_channel_does_not_notify(alice, bob, community, device):
    community.set_override(community.general_id, community.id, deny=["view_channel"])

    alice.send_message(community.general_id, f"<@{bob.id}>")

    assert device.collect() == {}


def test_mention_names_omit_a_hidden_channel(alice, bob, community, device):
    general_id, hidden_id = community.general_id, community.create_channel("staff")
    community.set_override(hidden_id, community.id, deny=["view_channel"])

    alice.send_message(general_id, f"<@{bob.id}> <#{general_id}> <#{hidden_id}>")

    content = device.collect()[general_id]["content"]
    assert content["mentionNames"] == {bob.id: "Bob", general_id: "general"}


def test_blocked_author_does_not_notify(alice, bob, community, device):
    block_user(bob, alice)

    alice.send_message(community.general_id, f"<@{bob.id}>")

    assert device.collect() == {}


def test_message_that_is_read_before_dispatch_does_not_notify(alice, bob, dm_id, device):
    mark_read(bob, alice.send_message(dm_id))

    assert device.collect() == {}


def test_reading_on_another_device_clears_the_notification(alice, bob, dm_id, device):
    message = alice.send_message(dm_id)
    device.collect()

    mark_read(bob.sign_in_on_new_device(), message)

    assert device.collect() == {dm_id: None}


def test_partial_read_keeps_the_later_messages(alice, bob, dm_id, device):
    first = alice.send_message(dm_id, "First")
    alice.send_message(dm_id, "Second")
    device.collect()

    mark_read(bob, first)

    assert device.collect_bodies(dm_id) == ["Second"]


def test_deletion_clears_the_notification(alice, dm_id, device):
    message = alice.send_message(dm_id)
    device.collect()

    get_json(alice.delete(f"/messages/{message['id']}"))

    assert device.collect() == {dm_id: None}


def test_edit_changes_the_text_without_raising_again(alice, dm_id, device):
    message = alice.send_message(dm_id, "At 7")
    original = device.collect()[dm_id]

    get_json(alice.patch(f"/messages/{message['id']}", {"body": "At 8"}))

    updated = device.collect()[dm_id]
    assert updated["content"]["messages"][0]["body"] == "At 8"
    assert updated["raisedAt"] == original["raisedAt"]


@pytest.mark.parametrize("is_recipient_the_blocker", [True, False])
def test_block_clears_the_notification(alice, bob, dm_id, device, is_recipient_the_blocker):
    alice.send_message(dm_id)
    device.collect()

    block_user(*((bob, alice) if is_recipient_the_blocker else (alice, bob)))

    assert device.collect() == {dm_id: None}


def test_losing_access_clears_the_notification(alice, bob, community, device):
    alice.send_message(community.general_id, f"<@{bob.id}>")
    device.collect()

    community.set_override(community.general_id, community.id, deny=["view_channel"])

    assert device.collect() == {community.general_id: None}


def test_deleting_the_community_clears_the_notification(alice, bob, community, device):
    alice.send_message(community.general_id, f"<@{bob.id}>")
    device.collect()

    get_json(alice.delete(community.path, {"name": community.name}))

    assert device.collect() == {community.general_id: None}
