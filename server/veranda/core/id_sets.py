"""Passes hundreds of ids to a query.

With `is_any_of`, psycopg encodes each id by itself, and the planner estimates each one's row count.
"""

from collections.abc import Collection

from sqlalchemy import ColumnElement, Select, Text, func, select


def encode_ids(ids: Collection[str]) -> str:
    return ",".join(ids)


def select_ids(encoded_ids: str | ColumnElement[str]) -> Select[str]:
    """Select a row for each id in the result of `encode_ids`."""
    return select(func.unnest(func.string_to_array(encoded_ids, ","), type_=Text))
