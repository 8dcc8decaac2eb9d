from tests.support.clients import get_json
from tests.support.push import PushClient
from tests.support.reports import report_message
from tests.support.transactions import run_interleaved


def test_deleting_a_community_clears_its_report_notifications(alice, bob, carol, community):
    community.add_member(carol)
    device = PushClient(alice)
    report_message(carol, bob.send_message(community.general_id))
    (report_id,) = device.collect()

    get_json(alice.delete(community.path, {"name": community.name}))

    assert device.collect() == {report_id: None}


def test_deleting_a_channel_does_not_deadlock_with_its_dispatch(app, alice, bob, community, device):
    alice.send_message(community.general_id, f"<@{bob.id}>")
    device.collect()
    alice.send_message(community.general_id, f"<@{bob.id}>")

    response, _ = run_interleaved(
        app,
        lambda: alice.delete(f"{community.path}/channels/{community.general_id}"),
        device.run_dispatch,
        pause_after="veranda.notifications.service.delete_notifications",
    )

    assert response.status_code == 204
