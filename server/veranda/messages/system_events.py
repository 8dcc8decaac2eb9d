"""What a system message records. Its author is the user who acted."""

from typing import Literal

from veranda.core.schemas import Schema

GroupEventType = Literal[
    "group_created",
    "group_renamed",
    "members_added",
    "member_removed",
    "member_left",
    "owner_changed",
]


class GroupSystemEvent(Schema):
    type: GroupEventType
    user_ids: list[str]
    group_name: str | None


class CallSystemEvent(Schema):
    """A call that is over. Its author is the caller."""

    type: Literal["call"]
    kind: Literal["voice", "video"]
    outcome: Literal["ended", "missed", "declined"]
    # Null unless the call was answered.
    duration_seconds: int | None


SystemEvent = GroupSystemEvent | CallSystemEvent
