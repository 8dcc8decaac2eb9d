from datetime import timedelta

import pytest
import time_machine

from tests.support.clients import get_error, get_json
from tests.support.privacy import block_user
from tests.support.reports import apply_actions, dismiss_report, list_reports, report_message
from veranda.core.clock import get_utc_now
from veranda.reports.tasks import erase_expired_snapshots


def test_dismissal_moves_report_to_dismissed(community, alice, report):
    get_json(dismiss_report(alice, report))

    assert list_reports(alice, community) == []
    assert list_reports(alice, community, "dismissed")[0]["reviewer"]["id"] == alice.id


def test_actioned_report_cannot_be_dismissed(alice, report):
    apply_actions(alice, report, "timeout")

    assert get_error(dismiss_report(alice, report)) == (409, "report_closed")


def test_message_is_deleted_despite_block(community, alice, bob, reporter, report):
    block_user(bob, alice)
    socket = reporter.connect_socket()

    get_json(apply_actions(alice, report, "delete_message"))

    assert socket.get_events("message.delete")[0]["message"]["id"] == report["messageId"]
    assert reporter.list_bodies(community.general_id) == [""]


def test_timeout_action_times_member_out(community, alice, bob, report):
    get_json(apply_actions(alice, report, "timeout"))

    assert community.get_member(bob)["timeoutUntil"] is not None


@pytest.mark.parametrize(
    ("action", "remaining_actions"),
    [
        ("delete_message", ["timeout", "kick", "ban"]),
        ("kick", ["delete_message", "ban"]),
        ("ban", ["delete_message"]),
    ],
)
def test_applied_action_is_no_longer_offered(community, alice, report, action, remaining_actions):
    get_json(apply_actions(alice, report, action))

    assert list_reports(alice, community, "actioned")[0]["availableActions"] == remaining_actions


def test_actions_accumulate_on_report(community, alice, report):
    apply_actions(alice, report, "kick")
    apply_actions(alice, report, "ban", "delete_message")

    (actioned,) = list_reports(alice, community, "actioned")
    assert actioned["appliedActions"] == ["delete_message", "kick", "ban"]


def test_action_closes_other_reports_of_same_message(community, alice, moderator, message, report):
    report_message(moderator, message)

    apply_actions(alice, report, "delete_message")

    assert len(list_reports(alice, community, "actioned")) == 2


@pytest.mark.parametrize("action", ["delete_message", "timeout", "ban", "suspend"])
def test_action_needs_its_permission(moderator, report, action):
    assert get_error(apply_actions(moderator, report, action)) == (409, "report_action_unavailable")


def test_snapshot_and_note_are_erased_30_days_after_closing(community, alice, report):
    dismiss_report(alice, report)

    with time_machine.travel(get_utc_now() + timedelta(days=30)):
        erase_expired_snapshots()

    (dismissed,) = list_reports(alice, community, "dismissed")
    assert (dismissed["snapshot"], dismissed["note"]) == (None, "")


def test_snapshot_is_kept_29_days_after_closing(community, alice, report):
    dismiss_report(alice, report)

    with time_machine.travel(get_utc_now() + timedelta(days=29)):
        erase_expired_snapshots()

    assert list_reports(alice, community, "dismissed")[0]["snapshot"] == report["snapshot"]


def test_snapshot_of_open_report_does_not_expire(community, alice, report):
    with time_machine.travel(get_utc_now() + timedelta(days=365)):
        erase_expired_snapshots()

    assert list_reports(alice, community) == [report]
