import pytest

from tests.support.clients import get_error, get_json
from tests.support.factories import create_friendship, open_dm
from tests.support.privacy import PRIVACY_CASES, create_relationship, get_profile, set_privacy

DEFAULT_SETTINGS = {
    "dmFrom": "friends_members",
    "callFrom": "friends",
    "profileVisibleTo": "friends_members",
}


def test_new_user_has_the_default_settings(alice):
    assert get_json(alice.get("/users/me/privacy")) == DEFAULT_SETTINGS


@pytest.mark.parametrize("setting", DEFAULT_SETTINGS)
def test_update_keeps_the_other_settings(alice, setting):
    set_privacy(alice, setting, "nobody")

    assert get_json(alice.get("/users/me/privacy")) == DEFAULT_SETTINGS | {setting: "nobody"}


def test_unknown_level_is_refused(alice):
    response = alice.patch("/users/me/privacy", {"dmFrom": "family"})

    assert get_error(response) == (422, "validation_failed")


def test_update_reaches_the_users_other_devices(alice):
    socket = alice.sign_in_on_new_device().connect_socket()

    settings = set_privacy(alice, "callFrom", "nobody")

    assert socket.get_events("privacy.update") == [{"settings": settings}]


@pytest.mark.parametrize(("level", "relationship", "is_admitted"), PRIVACY_CASES)
def test_dm_setting_decides_who_may_send(alice, bob, level, relationship, is_admitted):
    create_relationship(alice, bob, relationship)
    set_privacy(alice, "dmFrom", level)

    ack = bob.emit_message(open_dm(bob, alice))

    assert ack.get("error", {}).get("code") == (None if is_admitted else "privacy_refused")


@pytest.mark.parametrize(("level", "relationship", "is_admitted"), PRIVACY_CASES)
def test_profile_setting_decides_who_sees_details_and_presence(
    alice, bob, level, relationship, is_admitted
):
    create_relationship(alice, bob, relationship)
    open_dm(bob, alice)
    set_privacy(alice, "profileVisibleTo", level)
    bob.connect_socket()

    alice.connect_socket()

    assert bool(get_profile(bob, alice)["details"]) == is_admitted
    assert bool(bob.socket.get_events("presence")) == is_admitted


def test_dm_setting_applies_to_an_existing_conversation(alice, bob, dm_id):
    bob.send_message(dm_id, "Before")
    alice.connect_socket()
    set_privacy(alice, "dmFrom", "nobody")

    bob.emit_message(dm_id, "After")

    assert alice.list_bodies(dm_id) == ["Before"]
    assert alice.socket.get_events("message.new") == []


def test_refused_first_message_leaves_no_conversation(alice, carol):
    carol.emit_message(open_dm(carol, alice))

    assert get_json(alice.get("/conversations"))["items"] == []


def test_friend_who_accepts_no_dms_cannot_be_added_to_a_group(alice, bob, carol):
    create_friendship(alice, bob)
    create_friendship(alice, carol)
    set_privacy(bob, "dmFrom", "nobody")

    response = alice.post("/groups", {"userIds": [bob.id, carol.id]})

    assert get_error(response) == (403, "group_invitation_refused")


def test_hiding_the_profile_withdraws_presence_from_connected_friends(alice, bob):
    create_friendship(alice, bob)
    alice.connect_socket()
    bob.connect_socket()

    set_privacy(alice, "profileVisibleTo", "nobody")

    assert len(bob.socket.get_events("sync.required")) == 1
    assert get_json(bob.get("/sync"))["onlineUserIds"] == []


def test_hidden_profile_appears_offline_in_a_community(alice, bob, community):
    bob.connect_socket()

    set_privacy(bob, "profileVisibleTo", "friends")

    assert community.get_member(bob, alice)["isOnline"] is False
