from tests.support.attachments import send_file
from tests.support.clients import get_error, get_json
from tests.support.privacy import block_user
from tests.support.reports import list_reports, post_report, report_message


def test_report_describes_message_and_reporter(report, community, bob, reporter):
    assert (report["targetUser"]["id"], report["reporter"]["id"]) == (bob.id, reporter.id)
    assert (report["source"], report["channelId"]) == ("channel", community.general_id)
    assert (report["reason"], report["note"]) == ("spam", "Third time")


def test_snapshot_survives_deletion_of_message(report, community, alice, bob, message):
    get_json(bob.delete(f"/messages/{message['id']}"))

    assert list_reports(alice, community)[0]["snapshot"]["body"] == "Gear sale"


def test_snapshot_names_attachments(community, alice, bob, reporter):
    message = send_file(bob, community.general_id)

    report_message(reporter, message)

    snapshot = list_reports(alice, community)[0]["snapshot"]
    assert snapshot["attachmentNames"] == [message["attachments"][0]["name"]]


def test_repeated_client_report_id_creates_one_report(community, alice, reporter, message):
    report_message(reporter, message, clientReportId="1")
    report_message(reporter, message, clientReportId="1")

    assert len(list_reports(alice, community)) == 1


def test_message_of_blocked_author_can_be_reported(community, alice, bob, reporter, message):
    block_user(reporter, bob)

    report_message(reporter, message)

    assert list_reports(alice, community)[0]["snapshot"]["body"] == "Gear sale"


def test_member_report_reaches_community_queue(community, alice, bob, reporter):
    get_json(post_report(reporter, bob.id, communityId=community.id))

    assert list_reports(alice, community)[0]["source"] == "profile"


def test_message_cannot_be_attributed_to_another_user(alice, reporter, message):
    assert post_report(reporter, alice.id, messageId=message["id"]).status_code == 404


def test_user_cannot_report_themselves(alice):
    assert get_error(post_report(alice, alice.id)) == (422, "validation_failed")


def test_note_is_limited_to_500_code_points(alice, bob):
    assert post_report(alice, bob.id, note="🙂" * 500).status_code == 204
    assert post_report(alice, bob.id, note="🙂" * 501).status_code == 422
