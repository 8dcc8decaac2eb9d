from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from tests.support.clients import get_error, get_json
from tests.support.invites import create_invite, list_invites, redeem_invite
from veranda.core.clock import get_utc_now

INVALID_INVITE = (404, "invalid_invite")


def test_preview_describes_community_without_joining(community, alice, carol):
    invite = create_invite(community)

    preview = get_json(carol.get(f"/invites/{invite['code']}"))

    assert (preview["name"], preview["memberCount"]) == (community.name, 2)
    assert (preview["inviter"]["id"], preview["isMember"]) == (alice.id, False)
    assert community.get_member(carol) is None


def test_redeem_adds_member_and_consumes_one_use(community, alice, carol):
    get_json(redeem_invite(carol, create_invite(community)))

    assert community.get_member(carol) is not None
    assert list_invites(community, alice)[0]["uses"] == 1


def test_current_member_consumes_no_use(community, alice, bob):
    get_json(redeem_invite(bob, create_invite(community, max_uses=1)))

    assert list_invites(community, alice)[0]["uses"] == 0


def test_exhausted_invite_is_refused(community, carol, create_user):
    invite = create_invite(community, max_uses=1)
    redeem_invite(carol, invite)

    assert get_error(redeem_invite(create_user("dave"), invite)) == INVALID_INVITE


def test_member_previews_invite_that_they_exhausted(community, carol):
    invite = create_invite(community, max_uses=1)
    redeem_invite(carol, invite)

    assert get_json(carol.get(f"/invites/{invite['code']}"))["isMember"]


@pytest.mark.parametrize(
    ("expiry", "elapsed", "expected_status"),
    [
        ("thirty_minutes", timedelta(minutes=29), 200),
        ("thirty_minutes", timedelta(minutes=30), 404),
        ("one_day", timedelta(days=1), 404),
        ("seven_days", timedelta(days=6), 200),
        ("seven_days", timedelta(days=7), 404),
        ("never", timedelta(days=1000), 200),
    ],
)
def test_invite_expires_after_its_lifetime(
    community, create_user, expiry, elapsed, expected_status
):
    invite = create_invite(community, expiry=expiry)

    with time_machine.travel(get_utc_now() + elapsed):
        response = redeem_invite(create_user("dave"), invite)

    assert response.status_code == expected_status


@pytest.mark.parametrize("code", ["unknown2", "a%00b", "%F0%9F%99%82"])
def test_unknown_code_is_refused(carol, code):
    assert get_error(carol.get(f"/invites/{code}")) == INVALID_INVITE


def test_invite_of_suspended_creator_is_refused(community, bob, carol, run_admin_command):
    invite = create_invite(community, bob)

    run_admin_command("suspend-user", bob.username)

    assert get_error(redeem_invite(carol, invite)) == INVALID_INVITE


def test_concurrent_redemptions_do_not_exceed_max_uses(community, create_user):
    invite = create_invite(community, max_uses=2)
    users = [create_user(f"user{index}") for index in range(6)]

    with ThreadPoolExecutor(len(users)) as executor:
        responses = list(executor.map(lambda user: redeem_invite(user, invite), users))

    assert sorted(response.status_code for response in responses) == [200] * 2 + [404] * 4
