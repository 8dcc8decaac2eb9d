from tests.support.clients import get_json
from tests.support.reports import dismiss_report, list_reports, post_report


def list_entries(community, viewer):
    return get_json(viewer.get(f"{community.path}/audit-log"))["items"]


def list_actions(community, viewer):
    return [entry["action"] for entry in list_entries(community, viewer)]


def test_entry_names_actor_target_and_reason(community, alice, bob):
    alice.post(f"{community.path}/members/{bob.id}/kick", {"reason": "Spam"})

    (entry,) = list_entries(community, alice)

    assert (entry["action"], entry["reason"]) == ("member_kick", "Spam")
    assert (entry["actor"]["id"], entry["targetUser"]["id"]) == (alice.id, bob.id)


def test_channel_names_are_shown_only_to_administrators(community, alice, bob):
    community.grant_permissions(bob, "kick")

    community.create_channel()

    assert list_actions(community, alice) == ["channel_create", "role_assign", "role_create"]
    assert list_actions(community, bob) == ["role_assign", "role_create"]


def test_dismissal_is_hidden_from_reported_moderator(community, alice, bob):
    community.grant_permissions(bob, "kick")
    post_report(alice, bob.id, communityId=community.id)

    dismiss_report(alice, list_reports(alice, community)[0])

    assert "report_dismiss" in list_actions(community, alice)
    assert "report_dismiss" not in list_actions(community, bob)


def test_only_deletion_of_another_members_message_is_logged(community, alice, bob):
    for author in (alice, bob):
        alice.delete(f"/messages/{author.send_message(community.general_id)['id']}")

    (entry,) = list_entries(community, alice)

    assert (entry["action"], entry["targetUser"]["id"]) == ("message_delete", bob.id)
