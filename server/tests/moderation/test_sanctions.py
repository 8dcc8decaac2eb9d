from datetime import timedelta

import pytest

from tests.support.clients import get_error, get_json
from tests.support.invites import create_invite, redeem_invite
from tests.support.transactions import run_interleaved


def time_out_member(community, actor, target):
    return actor.put(f"{community.path}/members/{target.id}/timeout", {"timeoutMinutes": 5})


def kick_member(community, actor, target):
    return actor.post(f"{community.path}/members/{target.id}/kick", {})


def ban_member(community, actor, target, **fields):
    return actor.put(f"{community.path}/bans/{target.id}", fields)


def test_timeout_refuses_messages(community, alice, bob):
    get_json(time_out_member(community, alice, bob))

    assert bob.emit_message(community.general_id)["error"]["code"] == "timed_out"


def test_timeout_refuses_edits(community, alice, bob):
    message = bob.send_message(community.general_id)
    time_out_member(community, alice, bob)

    response = bob.patch(f"/messages/{message['id']}", {"body": "Edited"})

    assert get_error(response) == (403, "timed_out")


def test_timeout_refuses_reactions(community, alice, bob):
    message = alice.send_message(community.general_id)
    time_out_member(community, alice, bob)

    response = bob.put(f"/messages/{message['id']}/reaction", {"emoji": "👍", "isActive": True})

    assert get_error(response) == (403, "timed_out")


def test_timeout_refuses_typing(community, alice, bob):
    time_out_member(community, alice, bob)

    ack = bob.emit("typing.start", {"scopeId": community.general_id})

    assert ack["error"]["code"] == "timed_out"


def test_timeout_ends_after_its_duration(community, alice, bob, time_machine):
    time_out_member(community, alice, bob)

    time_machine.move_to(timedelta(minutes=5))

    assert "data" in bob.emit_message(community.general_id)


def test_timeout_can_be_removed(community, alice, bob):
    time_out_member(community, alice, bob)

    get_json(alice.delete(f"{community.path}/members/{bob.id}/timeout"))

    assert "data" in bob.emit_message(community.general_id)


def test_timeout_survives_leaving_and_rejoining(community, alice, bob):
    time_out_member(community, alice, bob)

    get_json(bob.delete(f"{community.path}/members/me"))
    get_json(redeem_invite(bob, create_invite(community)))

    assert community.get_view(bob)["timeoutUntil"] is not None


def test_timeout_reaches_member_live(community, alice, bob):
    socket = bob.connect_socket()

    time_out_member(community, alice, bob)

    assert socket.get_events("community.update") == [{"communityId": community.id, "maxDelayMs": 0}]


@pytest.mark.parametrize("remove_member", [kick_member, ban_member])
def test_removed_member_receives_no_further_messages(community, alice, bob, remove_member):
    socket = bob.connect_socket()

    get_json(remove_member(community, alice, bob))
    alice.send_message(community.general_id)

    assert socket.get_events("community.remove") == [{"communityId": community.id}]
    assert socket.get_events("message.new") == []


@pytest.mark.parametrize("remove_member", [kick_member, ban_member])
def test_removal_revokes_invites_of_member(community, alice, bob, carol, remove_member):
    invite = create_invite(community, bob)

    remove_member(community, alice, bob)

    assert get_error(redeem_invite(carol, invite)) == (404, "invalid_invite")


def test_kicked_member_can_rejoin(community, alice, bob):
    kick_member(community, alice, bob)

    redeem_invite(bob, create_invite(community))

    assert community.get_member(bob) is not None


def test_banned_user_gets_ordinary_invalid_invite_response(community, alice, bob):
    ban_member(community, alice, bob)

    response = redeem_invite(bob, create_invite(community))

    assert response.json == redeem_invite(bob, {"code": "unknown2"}).json


def test_user_who_left_can_be_banned(community, alice, bob):
    bob.delete(f"{community.path}/members/me")

    get_json(ban_member(community, alice, bob))

    assert redeem_invite(bob, create_invite(community)).status_code == 404


def test_repeated_ban_is_listed_once_with_reason(community, alice, bob):
    get_json(ban_member(community, alice, bob, reason="Spam"))
    get_json(ban_member(community, alice, bob, reason="Spam"))

    (item,) = get_json(alice.get(f"{community.path}/bans"))["items"]
    assert (item["user"]["id"], item["moderator"]["id"], item["reason"]) == (
        bob.id,
        alice.id,
        "Spam",
    )


def test_unbanned_user_can_rejoin(community, alice, bob):
    ban_member(community, alice, bob)

    get_json(alice.delete(f"{community.path}/bans/{bob.id}"))

    assert redeem_invite(bob, create_invite(community)).status_code == 200


def test_ban_keeps_messages_by_default(community, alice, bob):
    bob.send_message(community.general_id, "Hello")

    ban_member(community, alice, bob)

    assert alice.list_bodies(community.general_id) == ["Hello"]


def test_purge_deletes_only_recent_messages_of_member(community, alice, bob, time_machine):
    bob.send_message(community.general_id, "Old")
    time_machine.move_to(timedelta(hours=2))
    alice, bob = alice.sign_in_on_new_device(), bob.sign_in_on_new_device()
    bob.send_message(community.general_id, "Recent")
    alice.send_message(community.general_id, "Reply")

    ban_member(community, alice, bob, purgeHours=1)

    assert alice.list_bodies(community.general_id) == ["Old", "", "Reply"]


def test_purge_keeps_messages_outside_community(community, alice, bob, dm_id):
    bob.send_message(dm_id, "Private")

    ban_member(community, alice, bob, purgeHours=1)

    assert alice.list_bodies(dm_id) == ["Private"]


@pytest.mark.parametrize("apply_sanction", [time_out_member, kick_member, ban_member])
def test_member_of_equal_rank_cannot_be_sanctioned(community, bob, carol, apply_sanction):
    community.add_member(carol, community.grant_permissions(bob, "timeout", "kick", "ban"))

    assert get_error(apply_sanction(community, bob, carol)) == (403, "hierarchy_violation")


@pytest.mark.parametrize("apply_sanction", [time_out_member, kick_member, ban_member])
def test_administrator_cannot_sanction_owner(community, alice, bob, apply_sanction):
    community.grant_permissions(bob, "administrator")

    assert get_error(apply_sanction(community, bob, alice)) == (403, "hierarchy_violation")


def test_purge_deletes_a_message_that_was_authorized_before_the_ban(
    app, community, alice, bob, task_queue
):
    run_interleaved(
        app,
        lambda: bob.send_message(community.general_id, "Spam"),
        lambda: get_json(ban_member(community, alice, bob, purgeHours=1)),
        pause_after="veranda.messages.sending.require_send_access",
    )

    task_queue.run_tasks()

    assert alice.list_bodies(community.general_id) == [""]


def test_purge_keeps_a_message_sent_after_an_unban(community, alice, bob, task_queue):
    ban_member(community, alice, bob, purgeHours=1)
    alice.delete(f"{community.path}/bans/{bob.id}")
    community.add_member(bob)
    bob.send_message(community.general_id, "Back")

    task_queue.run_tasks()

    assert alice.list_bodies(community.general_id) == ["Back"]
