"""Janus's HTTP API.

The client holds no connection or other state, so any worker can continue any call.
"""

import time
from collections.abc import Collection
from contextlib import suppress
from dataclasses import dataclass
from typing import Any, Literal

import requests

from veranda.core.ids import generate_id
from veranda.core.settings import get_settings
from veranda.relay.errors import CallsDisabledError, RelayRefusedError, RelayUnavailableError

JsonObject = dict[str, Any]

TIMEOUT_SECONDS = 5
MAX_EVENTS_PER_POLL = 100
SESSION_NOT_FOUND = 458


@dataclass(frozen=True)
class Handle:
    """One attachment to the VideoRoom plugin. It has at most one peer connection."""

    session_id: int
    handle_id: int

    @property
    def path(self) -> str:
        return f"/{self.session_id}/{self.handle_id}"


@dataclass(frozen=True)
class PluginReply:
    data: JsonObject
    sdp: str | None


def create_session() -> int:
    return int(send_command("", "create")["data"]["id"])


def renew_session(session_id: int) -> None:
    send_command(f"/{session_id}", "keepalive")


def destroy_session(session_id: int) -> None:
    """Close the session's peer connections."""
    send_command(f"/{session_id}", "destroy")


def attach_handle(session_id: int) -> Handle:
    reply = send_command(f"/{session_id}", "attach", plugin="janus.plugin.videoroom")
    return Handle(session_id, reply["data"]["id"])


def detach_handle(handle: Handle) -> None:
    """Close the handle's peer connection. Janus refuses only a handle that is already detached."""
    with suppress(RelayRefusedError):
        send_command(handle.path, "detach")


def send_plugin_request(
    handle: Handle,
    body: JsonObject,
    *,
    jsep: JsonObject | None = None,
    ignored_error_codes: Collection[int] = (),
) -> PluginReply:
    """Return the plugin's reply. Requests on one session must not overlap: they share a queue."""
    message = {"body": body, "jsep": jsep} if jsep else {"body": body}
    reply = send_command(handle.path, "message", **message)
    if reply["janus"] == "ack":
        reply = wait_for_event(handle.session_id, reply["transaction"])
    data = reply["plugindata"]["data"]
    if "error_code" in data and data["error_code"] not in ignored_error_codes:
        raise RelayRefusedError(f"{body['request']} failed with code {data['error_code']}")
    return PluginReply(data, reply.get("jsep", {}).get("sdp"))


def wait_for_event(session_id: int, transaction: str) -> JsonObject:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        query = {"apisecret": get_api_secret(), "maxev": MAX_EVENTS_PER_POLL}
        events: list[JsonObject] = send_http_request("GET", f"/{session_id}", params=query)
        for event in events:
            if event.get("transaction") == transaction:
                return event
    raise RelayUnavailableError(f"relay sent no reply within {TIMEOUT_SECONDS} s")


def send_command(path: str, command: str, **fields: Any) -> JsonObject:
    envelope = {"janus": command, "transaction": generate_id(), "apisecret": get_api_secret()}
    reply: JsonObject = send_http_request("POST", path, json=envelope | fields)
    if reply["janus"] == "error":
        code = reply["error"]["code"]
        error_class = RelayUnavailableError if code == SESSION_NOT_FOUND else RelayRefusedError
        raise error_class(f"{command} failed with code {code}")
    return reply


def send_http_request(method: Literal["GET", "POST"], path: str, **options: Any) -> Any:
    base_url = get_settings().janus_url
    if base_url is None:
        raise CallsDisabledError("JANUS_URL is not set")
    try:
        with requests.Session() as http:
            # The relay is on a private network, so HTTP_PROXY must not apply.
            http.trust_env = False
            response = http.request(method, base_url + path, timeout=TIMEOUT_SECONDS, **options)
            response.raise_for_status()
            return response.json()
    except requests.RequestException as error:
        # The original message has the URL, which contains the API secret.
        raise RelayUnavailableError(f"relay request failed: {type(error).__name__}") from None


def get_api_secret() -> str:
    return get_settings().janus_api_secret.get_secret_value()
