"""Derives invalid and extreme input from the schemas in openapi.json."""

import json
import re

from tests.support.compose import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
SCHEMAS = DOCUMENT["components"]["schemas"]

INVALID_IDS = ["a\x00", "İ\ud800", "Z" * 26]
WRONG_TYPES = [None, True, 1.5, "text", [], {}]
STRINGS = ["", " ", "a\x00", "a\ud800", "a\r\nb", "%_\\'\"(:*&!", "İß²\u202e🏕", "a" * 3000]
INTEGERS = [-1, 0, 2**31 - 1, 2**31, 10**30]
MALFORMED_BODIES = [b"", b"{", b"\xff", b"[" * 50_000, b'{"a":' + b"9" * 5000 + b"}"]


def find_operation(method, path):
    """Return an empty operation for a page that openapi.json leaves out."""
    for template, operations in DOCUMENT["paths"].items():
        is_same_path = remove_parameter_names(template) == remove_parameter_names(path)
        if is_same_path and method.lower() in operations:
            return operations[method.lower()]
    return {"parameters": []}


def remove_parameter_names(path):
    return re.sub(r"\{\w+\}", "{}", path)


def resolve_schema(schema):
    """Follow references, and choose the first alternative of a nullable field."""
    if "$ref" in schema:
        return resolve_schema(SCHEMAS[schema["$ref"].rpartition("/")[2]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def generate_values(schema, valid_value, existing_ids):
    """Yield variants of `valid_value` that each differ from it in one place."""
    schema = resolve_schema(schema)
    yield from WRONG_TYPES
    yield from schema.get("enum", [])
    match schema.get("type"):
        case "object":
            yield from generate_objects(schema, valid_value or {}, existing_ids)
        case "array":
            valid_item = valid_value[0] if valid_value else None
            for item in generate_values(schema["items"], valid_item, existing_ids):
                yield from ([item], [item, item])
        case "integer":
            yield from INTEGERS
            yield from (schema[name] for name in ("minimum", "maximum") if name in schema)
        case "string" if "[0-9A-Z]{26}" in schema.get("pattern", ""):
            yield from [*INVALID_IDS, *existing_ids]
        case "string":
            yield from STRINGS
            # Lower-casing doubles the length of this character.
            yield "İ" * min(schema.get("maxLength", 1), 5000)


def generate_objects(schema, valid_object, existing_ids):
    for name in valid_object:
        yield {key: value for key, value in valid_object.items() if key != name}
    yield valid_object | {"unknown\x00": next(iter(valid_object.values()), None)}
    for name, field_schema in schema.get("properties", {}).items():
        for value in generate_values(field_schema, valid_object.get(name), existing_ids):
            yield valid_object | {name: value}
