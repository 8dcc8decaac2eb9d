import pytest

from tests.support.reports import list_reports, report_message


@pytest.fixture
def server_admin(create_user, run_admin_command):
    user = create_user("root")
    run_admin_command("set-admin", user.username)
    return user


@pytest.fixture
def reporter(community, carol):
    community.add_member(carol)
    return carol


@pytest.fixture
def moderator(community, create_user):
    """A member whose only moderation permission is `kick`."""
    user = create_user("dave")
    community.add_member(user)
    community.grant_permissions(user, "kick")
    return user


@pytest.fixture
def message(community, bob):
    return bob.send_message(community.general_id, "Gear sale")


@pytest.fixture
def report(community, alice, reporter, message):
    """The open report of bob's `message`, as the owner sees it."""
    report_message(reporter, message, note="Third time")
    return list_reports(alice, community)[0]
