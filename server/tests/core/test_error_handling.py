from tests.support.clients import get_error
from veranda.app import MAX_JSON_BODY_BYTES
from veranda.friends import service as friends_service


def raise_runtime_error(*_arguments):
    raise RuntimeError("internal detail")


def test_unknown_route_uses_the_error_format(api_client):
    assert get_error(api_client.get("/missing")) == (404, "not_found")


def test_malformed_id_returns_404(alice):
    assert get_error(alice.get("/conversations/%00")) == (404, "not_found")


def test_malformed_json_returns_400(api_client):
    response = api_client.request("POST", "/auth/sign-in", data="{")

    assert get_error(response) == (400, "bad_request")


def test_oversized_body_returns_413(api_client):
    response = api_client.post("/auth/sign-in", {"email": "a" * MAX_JSON_BODY_BYTES})

    assert get_error(response) == (413, "payload_too_large")


def test_unhandled_exception_hides_its_details(alice, monkeypatch):
    monkeypatch.setattr(friends_service, "list_friendships", raise_runtime_error)

    response = alice.get("/friendships")

    assert response.json == {"code": "internal_error", "message": "internal server error"}


def test_failed_request_discards_its_writes_and_events(alice, bob, monkeypatch):
    socket = bob.connect_socket()
    publish_friendship = friends_service.publish_friendship

    def publish_then_fail(friendship):
        publish_friendship(friendship)
        raise_runtime_error()

    monkeypatch.setattr(friends_service, "publish_friendship", publish_then_fail)

    alice.post("/friendships", {"username": "bob"})

    assert bob.get("/friendships").json["items"] == []
    assert socket.get_events("friendship.update") == []
