"""The row types of the tables in `tables/`. A row's `{name}` is an id from `resource_ids`."""

import json
import pkgutil
import re
from dataclasses import dataclass
from importlib import import_module
from io import BytesIO
from typing import NamedTuple

from tests.access_control import tables
from tests.support.clients import SocketClient
from tests.support.images import encode_image
from veranda.core.urls import API_PREFIX

SUCCESS = "success"


class Outcomes(NamedTuple):
    """The error code, or `SUCCESS`, that each caller gets."""

    # In the community with only `view_channel`, and in the group. Owns no resource.
    member: str
    # Signed in, and related to no resource.
    non_member: str = "not_found"
    signed_out: str = "unauthorized"


SIGNED_IN = Outcomes(SUCCESS, SUCCESS)
MEMBER = Outcomes(SUCCESS)
PERMISSION = Outcomes("missing_permission")
COMMUNITY_OWNER = Outcomes("owner_only")
RESOURCE_OWNER = Outcomes("not_found")


def list_operations():
    return [
        operation
        for module in pkgutil.iter_modules(tables.__path__, prefix=f"{tables.__name__}.")
        for operation in import_module(module.name).OPERATIONS
    ]


def expect_for_everyone(outcome):
    return Outcomes(outcome, outcome, outcome)


def expect_when_signed_in(outcome):
    return Outcomes(outcome, outcome)


def substitute_ids(template, resource_ids):
    return json.loads(
        re.sub(r"\{(\w+)\}", lambda match: resource_ids[match[1]], json.dumps(template))
    )


@dataclass(frozen=True)
class Route:
    # The method and the path, with its query string.
    name: str
    expected: Outcomes
    body: dict | None = None
    # Sends `body` as form fields, with an image as `file`.
    is_upload: bool = False
    prefix: str = API_PREFIX

    def get_method_and_url(self, resource_ids):
        method, path = substitute_ids(self.name, resource_ids).split()
        return method, self.prefix + path

    def get_handler_name(self, app, resource_ids):
        method, url = self.get_method_and_url(resource_ids)
        return app.url_map.bind("localhost").match(url.partition("?")[0], method)[0]

    def get_outcome(self, client, resource_ids):
        method, url = self.get_method_and_url(resource_ids)
        body = substitute_ids(self.body, resource_ids)
        headers = {"Authorization": f"Bearer {client.access_token}"} if client.access_token else {}
        content = {"json": body}
        if self.is_upload:
            content = {"data": {"file": (BytesIO(encode_image()), "upload"), **(body or {})}}
        response = client.app.test_client().open(url, method=method, headers=headers, **content)
        return SUCCESS if response.status_code < 400 else response.json["code"]


@dataclass(frozen=True)
class SocketEvent:
    name: str
    expected: Outcomes
    payload: dict

    def get_handler_name(self, _app, _resource_ids):
        return self.name

    def get_outcome(self, client, resource_ids):
        socket = SocketClient(client.app, {"token": client.access_token})
        if not socket.is_connected():
            return "unauthorized"
        ack = socket.emit(self.name, substitute_ids(self.payload, resource_ids))
        return ack["error"]["code"] if "error" in ack else SUCCESS
