from ulid import ULID
from werkzeug.routing import BaseConverter

ID_PATTERN = "[0-9A-Z]{26}"


def generate_id() -> str:
    """Return a ULID. ULIDs sort by creation time, so an id is also a pagination cursor."""
    return str(ULID())


class IdConverter(BaseConverter):
    """Matches `<id:name>` in a route, so that a malformed id is a 404 before any query."""

    regex = ID_PATTERN
