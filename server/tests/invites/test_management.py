from datetime import timedelta

import time_machine

from tests.support.clients import get_error, get_json
from tests.support.invites import create_invite, list_invites, redeem_invite
from veranda.core.clock import get_utc_now
from veranda.invites.tasks import EXPIRED_INVITE_RETENTION, delete_expired_invites

SINGLE_USE = {"expiry": "never", "maxUses": 1}


def test_update_keeps_code_and_changes_limits(community, alice):
    invite = create_invite(community)

    updated = get_json(alice.put(f"{community.path}/invites/{invite['id']}", SINGLE_USE))

    assert updated == invite | {"expiresAt": None, "maxUses": 1}


def test_update_refuses_limit_that_is_already_reached(community, alice, carol):
    invite = create_invite(community)
    redeem_invite(carol, invite)

    response = alice.put(f"{community.path}/invites/{invite['id']}", SINGLE_USE)

    assert get_error(response) == (409, "invite_limit_too_low")


def test_only_creator_updates_invite(community, alice, bob):
    invite = create_invite(community, bob)

    assert alice.put(f"{community.path}/invites/{invite['id']}", SINGLE_USE).status_code == 404


def test_revoked_invite_is_refused(community, alice, bob, carol):
    invite = create_invite(community, bob)

    get_json(alice.delete(f"{community.path}/invites/{invite['id']}"))

    assert get_error(redeem_invite(carol, invite)) == (404, "invalid_invite")


def test_member_lists_only_own_invites(community, alice, bob):
    create_invite(community, alice)
    own_invite = create_invite(community, bob)

    assert list_invites(community, bob) == [own_invite]


def test_list_is_paged_newest_first(community, alice):
    invites = [create_invite(community) for _ in range(3)]

    first_page = get_json(alice.get(f"{community.path}/invites", limit=2))
    second_page = get_json(alice.get(f"{community.path}/invites", cursor=first_page["nextCursor"]))

    assert first_page["items"] + second_page["items"] == invites[::-1]
    assert (first_page["totalCount"], second_page["nextCursor"]) == (3, None)


def test_cleanup_deletes_only_expired_invites(community, alice):
    create_invite(community, expiry="one_day")
    permanent_invite = create_invite(community, expiry="never")

    with time_machine.travel(get_utc_now() + EXPIRED_INVITE_RETENTION + timedelta(days=1)):
        delete_expired_invites()

    assert list_invites(community, alice) == [permanent_invite]
