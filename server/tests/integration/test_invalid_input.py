"""Varies the valid request that tests/access_control/tables/ holds for every route and event."""

import re
import sys
from contextlib import suppress
from itertools import repeat
from urllib.parse import parse_qsl, quote, urlencode

import psycopg
import pytest
import requests

from tests.access_control.operations import Route, SocketEvent, list_operations, substitute_ids
from tests.support import invalid_input
from tests.support.database_snapshot import DatabaseSnapshot
from tests.support.images import encode_image
from tests.support.invalid_input import find_operation, generate_objects, generate_values
from tests.support.live_clients import LiveCommunity, LiveUser
from tests.support.processes import find_free_port, wait_until
from tests.support.raw_sockets import get_ack, open_websocket

ROUTES = [row for row in list_operations() if isinstance(row, Route)]
SOCKET_EVENTS = [row for row in list_operations() if isinstance(row, SocketEvent)]
# Each of these also takes the place of every other kind of id.
SUBSTITUTED_ID_NAMES = ["community_id", "group_id", "message_id", "own_id", "role_id", "voice_id"]


@pytest.fixture
def server_url(stack, settings):
    """A production server on the database that the in-process fixtures fill."""
    server = stack.create_server("invalid-input")
    server.options["env"] = stack.environment | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        # No worker reads this server's tasks, which would change rows after `snapshot.restore`.
        "REDIS_URL": f"redis://127.0.0.1:{stack.redis.port}/1",
        "CELERY_BROKER_READ_URL": f"redis://127.0.0.1:{stack.redis.port}/2",
        "AUTH_MODE": "password_and_oidc",
        "OIDC_PROVIDER_NAME": "Unreachable",
        "OIDC_CLIENT_ID": "veranda",
        "OIDC_ISSUER_URL": f"http://127.0.0.1:{find_free_port()}",
    }
    server.clear_log()
    server.start()
    yield f"http://127.0.0.1:{server.port}"
    server.kill()
    print(*(line for line in server.read_log().splitlines() if '"INFO"' not in line), sep="\n")


@pytest.fixture
def ids(resource_ids, alice):
    """Ids of resources that alice may change."""
    message = alice.send_message(resource_ids["channel_id"])
    return resource_ids | {"own_id": alice.id, "message_id": message["id"]}


@pytest.fixture
def snapshot(ids, database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield DatabaseSnapshot(connection)


@pytest.fixture
def send_request(server_url, snapshot, alice):
    """A function that sends a request as alice, and then undoes its changes."""
    http = requests.Session()
    http.trust_env = False
    http.headers["Authorization"] = f"Bearer {alice.access_token}"

    def send_request(method, path, query, **options):
        url = f"{server_url}{path}?{urlencode(query, errors='surrogatepass')}"
        response = http.request(method, url, allow_redirects=False, timeout=30, **options)
        if response.ok and method != "GET":
            snapshot.restore()
        return response

    return send_request


def build_valid_request(route, ids):
    method, url = route.get_method_and_url(ids)
    path, _, query = url.partition("?")
    content = encode_body(route, substitute_ids(route.body, ids))
    return {"method": method, "path": path, "query": dict(parse_qsl(query)), **content}


def encode_body(route, body):
    if not route.is_upload:
        return {"json": body}
    fields = body if isinstance(body, dict) else {}
    parts = {
        key: (None, str(value).encode(errors="surrogatepass")) for key, value in fields.items()
    }
    return {"files": {"file": encode_image(), **parts}}


def generate_changes(route, ids):
    """Yield overrides for the route's valid request."""
    existing_ids = [ids[name] for name in SUBSTITUTED_ID_NAMES]
    method, path = route.name.partition("?")[0].split()
    operation = find_operation(method, route.prefix + path)
    for name in re.findall(r"\{(\w+)\}", path):
        for value in [*invalid_input.INVALID_IDS, *existing_ids]:
            segment = quote(value, safe="", errors="surrogatepass")
            yield {"path": route.prefix + path.format_map(ids | {name: segment})}
    parameters = [item for item in operation["parameters"] if item["in"] == "query"]
    query_schema = {"properties": {item["name"]: item["schema"] for item in parameters}}
    valid_query = build_valid_request(route, ids)["query"]
    for query in generate_objects(query_schema, valid_query, existing_ids):
        yield {"query": query}
    for content_type, content in operation.get("requestBody", {}).get("content", {}).items():
        valid_body = substitute_ids(route.body, ids)
        for body in generate_values(content["schema"], valid_body, existing_ids):
            yield encode_body(route, body)
        for data in invalid_input.MALFORMED_BODIES:
            headers = {"Content-Type": f"{content_type}; boundary=a"}
            yield {"json": None, "files": None, "data": data, "headers": headers}


def test_unchanged_requests_find_their_resources(send_request, ids):
    responses = {route.name: send_request(**build_valid_request(route, ids)) for route in ROUTES}

    assert {name for name, response in responses.items() if response.status_code == 404} == {
        "GET /account/export/archive?token=unsigned",
        "GET /signed-attachment?token=unsigned",
        "POST /account/export/link",
        # Erin's request notifies only a registered push device.
        "GET /notifications/{friendship_id}",
        # Only alice is in the call, so `own_id` finds these.
        "DELETE /scopes/{voice_id}/call/participants/{user_id}",
        "PUT /scopes/{voice_id}/call/participants/{user_id}/mute",
    }


def test_no_route_fails_on_generated_input(send_request, ids):
    failures = []

    for route in ROUTES:
        valid_request = build_valid_request(route, ids)
        for change in generate_changes(route, ids):
            response = send_request(**valid_request | change)
            if response.status_code >= 500:
                failures.append(f"{route.name} {change!a:.200} {response.text:.60}")

    assert not failures, "\n".join(failures)


def test_no_socket_event_fails_on_generated_input(server_url, ids, snapshot, alice):
    existing_ids = [ids[name] for name in SUBSTITUTED_ID_NAMES]
    failures = []

    for event in SOCKET_EVENTS:
        snapshot.restore()
        connection = open_websocket(server_url, alice.access_token)
        call = get_ack(connection, "call.start", {"scopeId": ids["group_id"], "kind": "voice"})
        call_ids = {"participant_id": call["data"]["participantId"]}
        valid_payload = substitute_ids(event.payload, ids | call_ids)
        schema = invalid_input.SCHEMAS["ClientEventPayloads"]["properties"][event.name]
        for payload in generate_values(schema, valid_payload, existing_ids):
            error_code = get_ack(connection, event.name, payload).get("error", {}).get("code")
            if error_code in {"internal_error", "service_unavailable"}:
                failures.append(f"{event.name} {payload!a:.200}")
        connection.close()
        wait_until(lambda: snapshot.count_added_rows("connections") == 0)

    assert not failures, "\n".join(failures)


@pytest.mark.skipif(sys.platform != "linux", reason="reads memory use from /proc")
@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/auth/sign-in", "application/json"),
        ("/scopes/{scope_id}/attachments", "multipart/form-data; boundary=a"),
    ],
)
def test_oversized_body_without_a_length_is_not_buffered(stack, path, content_type):
    user = LiveUser(stack.server_urls[0])
    path = path.format(scope_id=LiveCommunity(user).general_id)
    chunks = repeat(b" " * 2**20, 200)

    def send_chunks():
        with suppress(requests.ConnectionError):
            user.get_response("POST", path, data=chunks, headers={"Content-Type": content_type})

    growth_mib = stack.servers[0].measure_web_worker_growth_mib(send_chunks)

    assert growth_mib < 25
    assert next(chunks, None), "the server read the whole body"
    assert re.search('"status": (400|413|422)', stack.servers[0].read_log())
