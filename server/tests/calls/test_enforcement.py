from datetime import timedelta

import pytest

from tests.support.calls import emit_call_start, list_calls, list_removal_reasons, start_call
from tests.support.clients import PASSWORD, get_error, get_json
from tests.support.privacy import block_user, set_privacy

ALL_SOURCES = ["microphone", "camera", "screen"]
TIMEOUT_MINUTES = 1


def time_out_member(community, user):
    body = {"timeoutMinutes": TIMEOUT_MINUTES}
    get_json(community.owner.put(f"{community.path}/members/{user.id}/timeout", body))


def get_participant_path(community, user):
    return f"/scopes/{community.voice_id}/call/participants/{user.id}"


def set_muted(moderator, community, user, *, is_muted=True):
    return moderator.put(f"{get_participant_path(community, user)}/mute", {"isMuted": is_muted})


def deny_permission(community, permission):
    community.set_override(community.voice_id, community.everyone_role_id, deny=[permission])


def test_joining_requires_connect(bob, community):
    deny_permission(community, "connect")

    assert emit_call_start(bob, community.voice_id)["error"]["code"] == "missing_permission"


@pytest.mark.parametrize("permission", ["connect", "view_channel"])
def test_losing_access_removes_the_participant(bob, community, channel_call, permission):
    deny_permission(community, permission)

    assert list_removal_reasons(bob) == ["access_lost"]


@pytest.mark.parametrize(
    ("permission", "expected_sources"),
    [
        ("speak", ["camera", "screen"]),
        ("video", ["microphone", "screen"]),
        ("share_screen", ["microphone", "camera"]),
    ],
)
def test_losing_a_permission_stops_its_source(
    bob, community, channel_call, permission, expected_sources
):
    owner, member = channel_call
    member.emit("call.update", activeSources=ALL_SOURCES)

    deny_permission(community, permission)

    participant = owner.get_participant(bob)
    assert participant["allowedSources"] == participant["activeSources"] == expected_sources


def test_timed_out_member_cannot_activate_any_source(bob, community, channel_call):
    owner, member = channel_call
    time_out_member(community, bob)

    member.emit("call.update", activeSources=ALL_SOURCES)

    assert owner.get_participant(bob)["activeSources"] == []


def test_sources_are_allowed_again_when_the_timeout_expires(
    bob, community, channel_call, time_machine, run_periodic_enforcement
):
    _, member = channel_call
    time_out_member(community, bob)
    time_machine.move_to(timedelta(minutes=TIMEOUT_MINUTES))
    member.get_call()

    run_periodic_enforcement()

    assert member.get_participant(bob)["allowedSources"] == ALL_SOURCES


def test_ban_removes_the_participant(alice, bob, community, channel_call):
    get_json(alice.put(f"{community.path}/bans/{bob.id}", {}))

    assert list_removal_reasons(bob) == ["access_lost"]


def test_deleting_the_account_ends_its_dm_call(alice, bob, dm_call):
    get_json(alice.delete("/account", {"password": PASSWORD}))

    assert list_calls(bob) == []


def test_deleting_the_channel_removes_its_participants(alice, bob, community, channel_call):
    get_json(alice.delete(f"{community.path}/channels/{community.voice_id}"))

    assert list_removal_reasons(bob) == ["access_lost"]


def test_removal_from_a_group_removes_the_participant(alice, bob, group_id):
    start_call(alice, group_id)
    start_call(bob, group_id)

    get_json(alice.delete(f"/groups/{group_id}/members/{bob.id}"))

    assert list_removal_reasons(bob) == ["access_lost"]


def test_signing_out_removes_the_participant(alice, bob, channel_call):
    owner, _ = channel_call

    get_json(bob.post("/auth/sign-out"))

    assert owner.get_call()["participantIds"] == [alice.id]


def test_signing_out_on_another_device_keeps_the_participant(alice, bob, channel_call):
    owner, _ = channel_call

    get_json(bob.sign_in_on_new_device().post("/auth/sign-out"))

    assert owner.get_call()["participantIds"] == [alice.id, bob.id]


def test_block_ends_a_dm_call(alice, bob, dm_call):
    block_user(alice, bob)

    assert list_calls(alice) == []


def test_changing_the_call_setting_ends_a_dm_call(alice, bob, dm_call):
    set_privacy(bob, "callFrom", "nobody")

    assert list_calls(alice) == []


def test_block_hides_sources_in_a_shared_call(alice, bob, channel_call):
    owner, member = channel_call
    owner.emit("call.update", activeSources=ALL_SOURCES)

    block_user(alice, bob)

    assert member.get_participant(alice)["activeSources"] == []


def test_moderator_mute_survives_rejoining(alice, bob, community, channel_call):
    _, member = channel_call
    get_json(set_muted(alice, community, bob))
    member.leave()

    member = start_call(bob, community.voice_id)

    assert member.get_participant(bob)["allowedSources"] == ["camera", "screen"]


def test_moderator_unmute_allows_the_microphone(alice, bob, community, channel_call):
    owner, _ = channel_call
    get_json(set_muted(alice, community, bob))

    get_json(set_muted(alice, community, bob, is_muted=False))

    assert owner.get_participant(bob)["allowedSources"] == ALL_SOURCES


def test_moderator_disconnects_a_participant(alice, bob, community, channel_call):
    get_json(alice.delete(get_participant_path(community, bob)))

    assert list_removal_reasons(bob) == ["disconnected_by_moderator"]


def test_muting_requires_the_timeout_permission(bob, carol, community, channel_call):
    community.add_member(carol, community.create_role("kick"))

    assert get_error(set_muted(carol, community, bob)) == (403, "missing_permission")


def test_disconnecting_requires_the_kick_permission(bob, carol, community, channel_call):
    community.add_member(carol, community.create_role("timeout"))

    response = carol.delete(get_participant_path(community, bob))

    assert get_error(response) == (403, "missing_permission")


def test_moderator_cannot_mute_the_owner(alice, bob, community, channel_call):
    community.grant_permissions(bob, "timeout")

    assert set_muted(bob, community, alice).status_code == 403


def test_enforcement_query_count_does_not_grow_with_participants(
    alice, bob, community, count_queries, run_periodic_enforcement
):
    start_call(alice, community.voice_id)
    expected_count = count_queries(run_periodic_enforcement)

    start_call(bob, community.voice_id)

    assert count_queries(run_periodic_enforcement) == expected_count
