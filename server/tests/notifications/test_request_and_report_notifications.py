from tests.support.clients import get_error, get_json
from tests.support.factories import request_friendship
from tests.support.push import PushClient
from tests.support.reports import dismiss_report, list_reports, report_message


def test_friend_request_notifies_the_addressee(bob, carol, device):
    request_friendship(carol, bob)

    (notification,) = device.collect().values()
    assert notification["content"]["requester"]["id"] == carol.id


def test_repeated_friend_request_does_not_notify_again(bob, carol, device):
    request_friendship(carol, bob)
    device.collect()

    request_friendship(carol, bob)

    assert device.collect() == {}


def test_accepting_a_friend_request_clears_it(bob, carol, device):
    request_friendship(carol, bob)
    (friendship_id,) = device.collect()

    get_json(bob.post(f"/friendships/{friendship_id}/accept"))

    assert device.collect() == {friendship_id: None}


def test_cancelling_a_friend_request_clears_it(bob, carol, device):
    request_friendship(carol, bob)
    (friendship_id,) = device.collect()

    get_json(carol.delete(f"/friendships/{friendship_id}"))

    assert device.collect() == {friendship_id: None}


def test_notification_of_another_user_is_not_found(alice, bob, carol, device):
    request_friendship(carol, bob)
    (friendship_id,) = device.collect()

    assert get_error(alice.get(f"/notifications/{friendship_id}")) == (404, "not_found")


def test_report_notifies_a_moderator(alice, bob, carol, community):
    community.add_member(carol)
    device = PushClient(alice)

    report_message(carol, bob.send_message(community.general_id))

    (notification,) = device.collect().values()
    assert notification["communityName"] == community.name
    assert notification["content"] == {"kind": "report", "reason": "spam"}


def test_report_does_not_notify_the_reported_moderator(alice, bob, community, device):
    community.grant_permissions(bob, "manage_messages")

    report_message(alice, bob.send_message(community.general_id))

    assert device.collect() == {}


def test_closing_a_report_clears_it(alice, bob, carol, community):
    community.add_member(carol)
    device = PushClient(alice)
    report_message(carol, bob.send_message(community.general_id))
    device.collect()
    (report,) = list_reports(alice, community)

    get_json(dismiss_report(alice, report))

    assert device.collect() == {report["id"]: None}
