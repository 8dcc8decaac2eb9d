from tests.support.clients import get_json
from tests.support.privacy import block_user


def list_member_bodies(community, viewer, member):
    items = get_json(viewer.get(f"{community.path}/members/{member.id}/messages"))["items"]
    return [item["body"] for item in items]


def test_messages_are_listed_newest_first_despite_block(community, alice, bob):
    bob.send_message(community.general_id, "First")
    bob.send_message(community.general_id, "Second")

    block_user(bob, alice)

    assert list_member_bodies(community, alice, bob) == ["Second", "First"]


def test_list_omits_dms_and_hidden_channels(community, alice, bob, dm_id):
    community.grant_permissions(bob, "kick")
    channel_id = community.create_channel()
    community.set_override(channel_id, community.everyone_role_id, deny=["view_channel"])

    alice.send_message(channel_id)
    alice.send_message(dm_id)

    assert list_member_bodies(community, bob, alice) == []


def test_repeated_listing_writes_one_audit_entry(community, alice, bob):
    list_member_bodies(community, alice, bob)
    list_member_bodies(community, alice, bob)

    (entry,) = get_json(alice.get(f"{community.path}/audit-log"))["items"]
    assert (entry["action"], entry["targetUser"]["id"]) == ("member_messages_view", bob.id)


def test_moderator_deletes_message_despite_block(community, alice, bob):
    message = bob.send_message(community.general_id)
    block_user(bob, alice)

    get_json(alice.delete(f"{community.path}/messages/{message['id']}"))

    assert bob.list_bodies(community.general_id) == [""]
