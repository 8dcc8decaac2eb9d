"""Completes APIFlask's OpenAPI document with the error codes and the socket payloads."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from veranda.auth.guard import anonymous_views
from veranda.core.errors import ApiError, ErrorBody
from veranda.core.schemas import Schema
from veranda.realtime.dispatch import client_events
from veranda.realtime.events import ServerEvent

JsonObject = dict[str, Any]

REFERENCE_PREFIX = "#/components/schemas/"


def build_document(app: APIFlask) -> JsonObject:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        # Every error is an `ErrorBody`, documented as each operation's default response.
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    for view in app.view_functions.values():
        security = None if view in anonymous_views else "accessToken"
        app.doc(operation_id=to_camel(view.__name__), security=security)(view)
    document = json.loads(json.dumps(app.spec))
    schemas = {**document["components"]["schemas"], **build_socket_schemas()}
    schemas["ErrorBody"]["properties"]["code"]["enum"] = sorted(
        error_class.code for error_class in ApiError.__subclasses__()
    )
    document["components"] = {
        "schemas": {shorten_name(name): schema for name, schema in schemas.items()},
        "securitySchemes": {"accessToken": {"type": "http", "scheme": "bearer"}},
    }
    document["paths"] = {
        re.sub(r"(?<={)\w+", lambda match: to_camel(match[0]), path): {
            method: complete_operation(operation) for method, operation in operations.items()
        }
        for path, operations in document["paths"].items()
    }
    text = re.sub(
        rf"(?<={REFERENCE_PREFIX})[\w.]+",
        lambda match: shorten_name(match[0]),
        json.dumps(document, sort_keys=True),
    )
    completed_document: JsonObject = json.loads(text)
    return completed_document


def shorten_name(schema_name: str) -> str:
    """Turn `Page.MessageSchema` into `Message`. APIFlask repeats a nested model per parent."""
    return schema_name.rpartition(".")[2].removesuffix("Schema")


def complete_operation(operation: JsonObject) -> JsonObject:
    for parameter in operation["parameters"]:
        if parameter["in"] == "path":
            parameter["name"] = to_camel(parameter["name"])
    operation["responses"]["default"] = {
        "description": "Error",
        "content": {"application/json": {"schema": build_reference(ErrorBody)}},
    }
    return operation


def build_socket_schemas() -> JsonObject:
    server_events = ServerEvent.__subclasses__()
    models: list[type[Schema]] = [ErrorBody, *server_events]
    for event in client_events.values():
        models += filter(None, [event.payload_schema, event.result_schema])
    _, definitions = models_json_schema(
        [(model, "validation") for model in models], ref_template=REFERENCE_PREFIX + "{model}"
    )
    return {
        **definitions["$defs"],
        "ServerEvents": build_object(
            {event.event_name: build_reference(event) for event in server_events}
        ),
        "ClientEventPayloads": build_object(
            {name: build_reference(event.payload_schema) for name, event in client_events.items()}
        ),
        "ClientEventResults": build_object(
            {name: build_reference(event.result_schema) for name, event in client_events.items()}
        ),
    }


def build_reference(model: type[Schema] | None) -> JsonObject:
    return {"$ref": REFERENCE_PREFIX + model.__name__} if model else {"type": "null"}


def build_object(properties: JsonObject) -> JsonObject:
    return {"type": "object", "properties": properties, "required": sorted(properties)}
