import pytest

from tests.support.clients import get_error
from veranda.communities import access, changes
from veranda.core.rate_limits import RateLimit


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "", {"name": "Summit Club"}),
        ("POST", "/channels", {"name": "trips", "kind": "text"}),
        ("PATCH", "/channels/{channel_id}", {"topic": "Routes"}),
        ("POST", "/roles", {"name": "Guides", "color": "green", "permissions": []}),
        ("PATCH", "/roles/{role_id}", {"permissions": []}),
    ],
)
def test_edits_share_one_rate_limit(alice, community, monkeypatch, method, path, body):
    monkeypatch.setattr(access, "COMMUNITY_EDIT_LIMIT", RateLimit("test", count=1, minutes=60))
    community.create_role()
    path = path.format(channel_id=community.general_id, role_id=community.everyone_role_id)

    response = alice.request(method, community.path + path, json=body)

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize("event_name", ["community.update", "sync.required"])
def test_refetch_delay_grows_with_connected_members(alice, bob, community, monkeypatch, event_name):
    monkeypatch.setattr(changes, "MAX_UNDELAYED_RECIPIENT_COUNT", 0)
    alice.connect_socket()
    socket = bob.connect_socket()

    community.create_channel()

    (event,) = socket.get_events(event_name)
    assert event["maxDelayMs"] == 2 * changes.DELAY_PER_RECIPIENT_MS


def test_refetch_delay_is_bounded():
    assert changes.compute_max_delay_ms(10_000) == changes.MAX_DELAY_MS
