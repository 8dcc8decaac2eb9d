from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.clients import PASSWORD, get_error, get_json
from tests.support.factories import request_friendship
from tests.support.push import put_setting, update_setting
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.notifications.models import Notification, NotificationSetting, PushDevice, QueuedPush


def get_badge_count(user):
    return get_json(user.get("/app-badge"))["count"]


@pytest.mark.parametrize(("hours_left", "is_notified"), [(None, False), (1, False), (-1, True)])
def test_mute_holds_until_its_deadline(alice, bob, dm_id, device, hours_left, is_notified):
    deadline = hours_left and (get_utc_now() + timedelta(hours=hours_left)).isoformat()
    update_setting(bob, dm_id, isMuted=True, mutedUntil=deadline)

    alice.send_message(dm_id)

    assert (dm_id in device.collect()) == is_notified


@pytest.mark.parametrize("target", ["id", "general_id"])
def test_muted_community_or_channel_silences_a_mention(alice, bob, community, device, target):
    update_setting(bob, getattr(community, target), isMuted=True)

    alice.send_message(community.general_id, f"<@{bob.id}>")

    assert device.collect() == {}


def test_mute_clears_the_notification(alice, bob, dm_id, device):
    alice.send_message(dm_id)
    device.collect()

    update_setting(bob, dm_id, isMuted=True)

    assert device.collect() == {dm_id: None}


@pytest.mark.parametrize(
    ("levels", "expected_count"),
    [
        (("all", None), 2),
        (("nothing", "all"), 2),
        (("all", "mentions"), 1),
        ((None, None), 1),
        (("nothing", None), 0),
        (("all", "nothing"), 0),
    ],
)
def test_channel_level_overrides_community_level(
    alice, bob, community, device, levels, expected_count
):
    community_level, channel_level = levels
    update_setting(bob, community.id, level=community_level)
    update_setting(bob, community.general_id, level=channel_level)

    alice.send_message(community.general_id, "Plain")
    alice.send_message(community.general_id, f"<@{bob.id}>")

    notifications = device.collect().values()
    assert sum(len(item["content"]["messages"]) for item in notifications) == expected_count


def test_setting_reaches_the_users_other_devices(bob, dm_id):
    tablet = bob.sign_in_on_new_device()
    socket = tablet.connect_socket()

    setting = update_setting(bob, dm_id, isMuted=True)

    assert socket.get_events("notification_setting.update") == [{"setting": setting}]
    assert get_json(tablet.get("/notification-settings"))["items"] == [setting]


def test_outsider_cannot_store_a_setting(carol, dm_id, community):
    for target_id in (dm_id, community.id, community.general_id):
        assert get_error(put_setting(carol, target_id, isMuted=True)) == (404, "not_found")


@pytest.mark.parametrize("fields", [{"level": "all"}, {"mutedUntil": "9999-12-31T23:59:59-12:00"}])
def test_invalid_conversation_setting_is_refused(bob, dm_id, fields):
    assert get_error(put_setting(bob, dm_id, **fields)) == (422, "validation_failed")


def test_badge_counts_direct_messages_mentions_and_requests(alice, bob, carol, dm_id, community):
    alice.send_message(dm_id)
    alice.send_message(community.general_id, "Plain")
    alice.send_message(community.general_id, f"<@{bob.id}>")
    request_friendship(carol, bob)

    assert get_badge_count(bob) == 3


def test_badge_omits_what_is_muted(alice, bob, dm_id, community):
    alice.send_message(dm_id)
    alice.send_message(community.general_id, f"<@{bob.id}>")

    update_setting(bob, dm_id, isMuted=True)
    update_setting(bob, community.id, isMuted=True)

    assert get_badge_count(bob) == 0


def test_account_deletion_erases_notification_data(app, alice, bob, dm_id, device, task_queue):
    update_setting(bob, dm_id)
    alice.send_message(dm_id)
    device.run_dispatch()

    get_json(bob.delete("/account", {"password": PASSWORD}))
    task_queue.run_tasks()

    with app.app_context():
        for model in (Notification, NotificationSetting, PushDevice, QueuedPush):
            assert db.session.scalars(select(model)).all() == []
