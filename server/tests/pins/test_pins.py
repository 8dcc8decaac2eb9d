import pytest

from tests.support.clients import get_error, get_json
from tests.support.groups import create_group
from tests.support.privacy import block_user
from veranda.pins import service


@pytest.fixture
def message(alice, dm_id):
    return alice.send_message(dm_id, "The door code")


def set_pin(user, message, *, is_pinned=True):
    return user.put(f"/messages/{message['id']}/pin", {"isPinned": is_pinned})


def list_pinned_bodies(user, scope_id):
    return [message["body"] for message in get_json(user.get(f"/scopes/{scope_id}/pins"))["items"]]


def test_pins_are_listed_most_recently_pinned_first(alice, bob, dm_id, message):
    set_pin(alice, bob.send_message(dm_id, "The address"))
    set_pin(bob, message)

    assert list_pinned_bodies(alice, dm_id) == ["The door code", "The address"]


def test_unpinned_message_leaves_the_list(alice, bob, dm_id, message):
    get_json(set_pin(alice, message))

    set_pin(bob, message, is_pinned=False)

    assert list_pinned_bodies(alice, dm_id) == []


def test_pin_is_delivered_with_a_new_revision(alice, bob, message):
    socket = bob.connect_socket()

    set_pin(alice, message)

    (event,) = socket.get_events("message.update")
    assert event["message"]["pinnedAt"] is not None
    assert event["message"]["revision"] == message["revision"] + 1


def test_repeated_pin_keeps_its_time(alice, message):
    pinned_at = get_json(set_pin(alice, message))["pinnedAt"]

    assert get_json(set_pin(alice, message))["pinnedAt"] == pinned_at


def test_deletion_removes_the_pin(alice, dm_id, message):
    get_json(set_pin(alice, message))

    alice.delete(f"/messages/{message['id']}")

    assert list_pinned_bodies(alice, dm_id) == []


def test_deleted_message_cannot_be_pinned(alice, message):
    alice.delete(f"/messages/{message['id']}")

    assert get_error(set_pin(alice, message)) == (409, "message_deleted")


def test_system_message_cannot_be_pinned(alice, bob, carol):
    (system_message,) = alice.list_messages(create_group(alice, [bob, carol]))

    assert get_error(set_pin(alice, system_message)) == (403, "forbidden")


def test_pin_beyond_the_limit_is_refused(alice, dm_id, message, monkeypatch):
    monkeypatch.setattr(service, "MAX_PIN_COUNT", 1)
    set_pin(alice, message)

    assert get_error(set_pin(alice, alice.send_message(dm_id))) == (409, "too_many_pins")


def test_non_member_cannot_list_pins(carol, dm_id):
    assert carol.get(f"/scopes/{dm_id}/pins").status_code == 404


@pytest.mark.parametrize("is_pinned", [True, False])
def test_channel_pin_requires_manage_messages(bob, community, is_pinned):
    message = bob.send_message(community.general_id)

    assert get_error(set_pin(bob, message, is_pinned=is_pinned)) == (403, "missing_permission")


def test_member_with_manage_messages_pins_in_a_channel(alice, bob, community):
    community.grant_permissions(bob, "manage_messages")

    set_pin(bob, alice.send_message(community.general_id, "The rules"))

    assert list_pinned_bodies(alice, community.general_id) == ["The rules"]


def test_timed_out_member_cannot_pin(alice, bob, community):
    community.grant_permissions(bob, "manage_messages")
    message = bob.send_message(community.general_id)

    alice.put(f"{community.path}/members/{bob.id}/timeout", {"timeoutMinutes": 5})

    assert get_error(set_pin(bob, message)) == (403, "timed_out")


def test_block_hides_the_authors_pinned_messages(alice, bob, community):
    get_json(set_pin(alice, alice.send_message(community.general_id)))

    block_user(alice, bob)

    assert list_pinned_bodies(bob, community.general_id) == []
