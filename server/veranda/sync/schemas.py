from veranda.core.schemas import Counter, RequestSchema, Schema
from veranda.realtime.events import ServerEvent


class MarkReadRequest(RequestSchema):
    sequence_number: Counter


class ScopeState(Schema):
    """A user's state in a scope at `revision`.

    Both counts stop at 100, except that a channel's `unread_count` stops at 1.
    """

    scope_id: str
    community_id: str | None
    revision: int
    last_read_sequence_number: int
    unread_count: int
    mention_count: int


class SyncState(Schema):
    cache_version: str
    scopes: list[ScopeState]
    online_user_ids: list[str]
    # A message mentions the user when its `mentioned_ids` has one of these.
    own_mention_ids: list[str]


class ReadStateEvent(ServerEvent):
    event_name = "scope.read"

    state: ScopeState


class SyncRequiredEvent(ServerEvent):
    """Asks the device to call GET /sync, after a change too large to send as events."""

    event_name = "sync.required"

    # The device calls at a random time within this delay.
    max_delay_ms: int = 0
