import pytest

from tests.support.clients import get_error, get_json
from tests.support.reports import apply_actions, list_reports, post_report, report_message


@pytest.fixture
def dm_report(server_admin, alice, bob, dm_id):
    report_message(alice, bob.send_message(dm_id, "Pay \x1b[2Jnow"))
    return list_reports(server_admin)[0]


def test_profile_report_reaches_server_admin_live(server_admin, alice, bob):
    socket = server_admin.connect_socket()

    get_json(post_report(alice, bob.id))

    assert socket.get_events("report.update") == [{"communityId": None}]


def test_mail_names_users_and_omits_message(server_admin, dm_report, sent_mail, task_queue):
    task_queue.run_tasks()

    (mail,) = sent_mail
    assert mail.recipient == server_admin.email
    assert "@alice reported @bob" in mail.body
    assert "Pay" not in mail.body


def test_community_report_sends_no_mail(server_admin, report, sent_mail, task_queue):
    task_queue.run_tasks()

    assert sent_mail == []


def test_server_admin_deletes_reported_dm_message(server_admin, alice, dm_id, dm_report):
    get_json(apply_actions(server_admin, dm_report, "delete_message"))

    assert alice.list_bodies(dm_id) == [""]


def test_server_admin_suspends_reported_user(server_admin, bob, dm_report):
    get_json(apply_actions(server_admin, dm_report, "suspend"))

    assert bob.get("/users/me").status_code == 401


def test_report_gives_no_access_to_conversation(server_admin, dm_id, dm_report):
    assert server_admin.get(f"/scopes/{dm_id}/messages").status_code == 404


def test_server_admin_cannot_read_community_queue(server_admin, community):
    assert server_admin.get("/reports", status="open", communityId=community.id).status_code == 404


def test_server_admin_cannot_delete_community_message(server_admin, community, alice, bob):
    report_message(bob, alice.send_message(community.general_id), isForServerAdmin=True)

    response = apply_actions(server_admin, list_reports(server_admin)[0], "delete_message")

    assert get_error(response) == (409, "report_action_unavailable")


def test_list_reports_command_escapes_control_characters(dm_report, run_admin_command):
    output = run_admin_command("list-reports").output

    assert "@alice reported @bob\n  Message: 'Pay \\x1b[2Jnow'" in output


def test_list_reports_command_omits_community_reports(report, run_admin_command):
    assert run_admin_command("list-reports").output == "No open reports.\n"
