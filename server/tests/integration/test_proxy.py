"""Through Caddy, with TLS, on a non-default port and below a path prefix."""

import json
import ssl
from contextlib import closing, suppress
from http.client import HTTPSConnection

import pytest
import requests

from tests.support.live_clients import LiveCommunity, LiveUser
from tests.support.processes import wait_until
from tests.support.raw_sockets import EVENT_PREFIX, get_ack, open_websocket, wait_for_packet
from veranda.storage.uploads import MAX_FILE_BYTES

# Differs from the address of the proxy.
CLIENT_ADDRESS = "127.0.0.2"


class TlsUser(LiveUser):
    """Uses one thread. Socket.IO's client uses two, which is unsafe on one TLS connection."""

    def __init__(self, stack):
        super().__init__(stack.public_url, stack.root_certificate_path)
        tls_options = {"ca_certs": stack.root_certificate_path}
        self.socket = open_websocket(self.base_url, self.access_token, sslopt=tls_options)

    def emit(self, event_name, payload):
        return get_ack(self.socket, event_name, payload)["data"]

    def close(self):
        self.socket.shutdown()


@pytest.fixture
def user(stack):
    with closing(TlsUser(stack)) as user:
        yield user


@pytest.fixture
def newcomer(stack):
    with closing(TlsUser(stack)) as newcomer:
        yield newcomer


@pytest.fixture
def connection(stack):
    context = ssl.create_default_context(cafile=stack.root_certificate_path)
    options = {"source_address": (CLIENT_ADDRESS, 0), "context": context, "timeout": 30}
    with closing(HTTPSConnection("localhost", stack.caddy.port, **options)) as connection:
        yield connection


def test_new_users_chat(user, newcomer):
    user.send_message(user.open_dm_with_new_friend(newcomer), "Hello")

    assert '"Hello"' in wait_for_packet(newcomer.socket, f'{EVENT_PREFIX}["message.new"')


def test_largest_attachment_downloads_from_its_signed_url(stack, user):
    scope_id = LiveCommunity(user).general_id
    attachment = user.send_attachment(scope_id, bytes(MAX_FILE_BYTES))

    url = user.get_signed_url(scope_id, attachment)

    assert len(requests.get(url, verify=stack.root_certificate_path).content) == MAX_FILE_BYTES


def test_refusal_of_an_oversized_upload_reaches_the_client(user, connection):
    path = f"/chat/api/v1/scopes/{LiveCommunity(user).general_id}/attachments"
    headers = {**user.http.headers, "Content-Type": "multipart/form-data; boundary=a"}

    # The refusal does not wait for the body, so the proxy may stop reading it.
    with suppress(OSError):
        connection.request("POST", path, bytes(MAX_FILE_BYTES + 2**20), headers)

    assert json.load(connection.getresponse())["code"] == "file_too_large"


def test_invite_link_opens_its_page(stack, user):
    invite = LiveCommunity(user).invite

    page = requests.get(invite["url"], verify=stack.root_certificate_path)

    assert invite["url"] == f"https://localhost:{stack.caddy.port}/chat/invite/{invite['code']}"
    assert "Ridge Trail Club" in page.text


def test_newcomer_joins_with_an_invite(user, newcomer):
    community = LiveCommunity(user)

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


def test_server_sees_the_client_address_whatever_the_client_claims(stack, connection):
    connection.request("GET", "/chat/.well-known", headers={"X-Forwarded-For": "127.0.0.9"})
    connection.getresponse()

    lines = [line for server in stack.servers for line in server.read_log().splitlines()]
    (entry,) = [json.loads(line) for line in lines if "/.well-known" in line]
    assert entry["clientAddress"] == CLIENT_ADDRESS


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
