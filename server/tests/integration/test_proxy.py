"""Through Caddy, with TLS, on a non-default port and below a path prefix."""

import json
import ssl
from contextlib import closing
from http.client import HTTPSConnection

import pytest
import requests

from tests.support.live_clients import LiveCommunity
from tests.support.processes import wait_until
from veranda.storage.uploads import MAX_FILE_BYTES


@pytest.fixture
def user(stack, create_live_user):
    return create_live_user(stack.public_url)


def test_new_users_chat(stack, user, create_live_user):
    friend = create_live_user(stack.public_url)

    user.send_message(user.open_dm_with_new_friend(friend), "Hello")

    assert wait_until(friend.list_received_bodies) == ["Hello"]


def test_largest_attachment_downloads_from_its_signed_url(stack, user):
    scope_id = LiveCommunity(user).general_id
    attachment = user.send_attachment(scope_id, bytes(MAX_FILE_BYTES))

    url = user.get_signed_url(scope_id, attachment)

    assert len(requests.get(url, verify=stack.root_certificate_path).content) == MAX_FILE_BYTES


def test_refusal_of_an_oversized_upload_reaches_the_client(user):
    response = user.post_upload(LiveCommunity(user).general_id, bytes(MAX_FILE_BYTES + 2**20))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_invite_link_opens_its_page(stack, user):
    invite = LiveCommunity(user).invite

    page = requests.get(invite["url"], verify=stack.root_certificate_path)

    assert invite["url"] == f"https://localhost:{stack.caddy.port}/chat/invite/{invite['code']}"
    assert "Ridge Trail Club" in page.text


def test_newcomer_joins_with_an_invite(stack, user, create_live_user):
    community = LiveCommunity(user)
    newcomer = create_live_user(stack.public_url)

    newcomer.request("POST", f"/invites/{community.invite['code']}/redeem")

    assert newcomer.request("GET", community.path)["id"] == community.id


def test_path_outside_the_prefix_is_not_found(stack, user):
    response = user.http.get(f"https://localhost:{stack.caddy.port}/api/v1/users/me")

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/users/me", "/unknown"])
def test_response_has_security_headers(user, path):
    headers = user.get_response("GET", path).headers

    assert headers["Strict-Transport-Security"] == "max-age=31536000"
    assert headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "no-store"


def test_server_sees_the_client_address_whatever_the_client_claims(stack):
    context = ssl.create_default_context(cafile=stack.root_certificate_path)
    connection = HTTPSConnection(
        "localhost", stack.caddy.port, source_address=("127.0.0.2", 0), context=context
    )

    with closing(connection):
        connection.request("GET", "/chat/.well-known", headers={"X-Forwarded-For": "127.0.0.9"})
        connection.getresponse()

    lines = [line for server in stack.servers for line in server.read_log().splitlines()]
    (entry,) = [json.loads(line) for line in lines if "/.well-known" in line]
    assert entry["clientAddress"] == "127.0.0.2"


def test_logs_hold_no_message_text_or_token(stack, user):
    community = LiveCommunity(user)
    user.send_message(community.general_id, "private words")
    attachment = user.send_attachment(community.general_id, b"notes")
    signed_url = user.get_signed_url(community.general_id, attachment)

    user.http.get(community.invite["url"])
    with stack.postgres.simulate_outage():
        user.http.get(signed_url)

    logs = "".join(service.read_log() for service in stack.services)
    assert "database is unavailable" in logs
    assert "private words" not in logs
    assert user.access_token not in logs
    assert community.invite["code"] not in logs
    assert signed_url.partition("token=")[2] not in logs


def test_proxy_error_log_holds_no_url(stack, user):
    for server in stack.servers:
        server.kill()

    user.get_response("GET", "/signed-attachment?token=secret-token")

    assert wait_until(lambda: "http.log.error" in stack.caddy.read_log())
    assert "secret-token" not in stack.caddy.read_log()
