from enum import StrEnum

from veranda.core.pagination import PageQuery
from veranda.core.schemas import Schema
from veranda.messages.schemas import MessageSchema


class ActivityKind(StrEnum):
    MENTION = "mention"
    REPLY = "reply"
    MISSED_CALL = "missed_call"


class ActivityQuery(PageQuery):
    kind: ActivityKind | None = None


class ActivityItem(Schema):
    kind: ActivityKind
    message: MessageSchema


class ActivityPage(Schema):
    """Items, newest first. An item is unread until its scope is read up to its message."""

    items: list[ActivityItem]
    next_cursor: str | None
