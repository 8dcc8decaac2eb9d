import pytest

from tests.support.clients import get_json
from tests.support.reports import dismiss_report, list_reports, post_report, report_message


@pytest.fixture
def private_message(community, bob, reporter):
    """A message of bob's in a channel that only bob, the reporter and the owner may view."""
    role_id = community.grant_permissions(bob)
    community.assign_role(reporter, role_id)
    channel_id = community.create_channel()
    community.set_override(channel_id, community.everyone_role_id, deny=["view_channel"])
    community.set_override(channel_id, role_id, allow=["view_channel"])
    return bob.send_message(channel_id)


def test_moderator_receives_event_for_new_report(community, moderator, reporter, message):
    socket = moderator.connect_socket()

    report_message(reporter, message)

    assert socket.get_events("report.update") == [{"communityId": community.id}]


def test_ordinary_member_receives_no_event(reporter, message):
    socket = reporter.connect_socket()

    report_message(reporter, message)

    assert socket.get_events("report.update") == []


def test_report_is_hidden_from_reported_moderator(community, moderator, reporter):
    report_message(reporter, moderator.send_message(community.general_id))

    assert list_reports(moderator, community) == []
    assert moderator.socket.get_events("report.update") == []


def test_moderator_cannot_dismiss_report_about_themselves(community, bob, report):
    community.grant_permissions(bob, "administrator")

    assert dismiss_report(bob, report).status_code == 404


def test_report_from_private_channel_needs_view_permission(
    community, alice, moderator, reporter, private_message
):
    report_message(reporter, private_message)

    assert list_reports(moderator, community) == []
    assert len(list_reports(alice, community)) == 1


def test_report_from_deleted_channel_stays_restricted(
    community, alice, moderator, reporter, private_message
):
    report_message(reporter, private_message)

    get_json(alice.delete(f"{community.path}/channels/{private_message['scopeId']}"))

    assert list_reports(moderator, community) == []
    assert len(list_reports(alice, community)) == 1


def test_report_about_owner_reaches_other_moderators(community, alice, moderator, reporter):
    get_json(post_report(reporter, alice.id, communityId=community.id))

    assert [report["availableActions"] for report in list_reports(moderator, community)] == [[]]
    assert list_reports(alice, community) == []


def test_report_about_owner_can_go_to_server_admin(
    community, alice, moderator, reporter, server_admin
):
    get_json(post_report(reporter, alice.id, communityId=community.id, isForServerAdmin=True))

    assert len(list_reports(server_admin)) == 1
    assert list_reports(moderator, community) == []


def test_report_about_ordinary_member_stays_in_community(reporter, message, server_admin):
    report_message(reporter, message, isForServerAdmin=True)

    assert list_reports(server_admin) == []


def test_queue_query_count_does_not_grow_with_reports(
    community, alice, moderator, reporter, report, count_queries
):
    initial_count = count_queries(lambda: list_reports(alice, community))
    for _ in range(5):
        report_message(reporter, moderator.send_message(community.general_id))

    assert count_queries(lambda: list_reports(alice, community)) == initial_count


def test_report_about_owner_goes_to_server_admin_without_other_moderators(
    community, alice, reporter, server_admin
):
    get_json(post_report(reporter, alice.id, communityId=community.id))

    assert len(list_reports(server_admin)) == 1


def test_report_about_owner_goes_to_server_admin_when_no_moderator_views_the_channel(
    alice, moderator, reporter, private_message, server_admin
):
    report_message(reporter, alice.send_message(private_message["scopeId"]))

    assert len(list_reports(server_admin)) == 1


def test_report_about_owner_by_the_only_moderator_goes_to_server_admin(
    community, alice, moderator, server_admin
):
    get_json(post_report(moderator, alice.id, communityId=community.id))

    assert len(list_reports(server_admin)) == 1
