from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from veranda.channels.models import ChannelKind
from veranda.core.schemas import Id, RequestSchema, Schema
from veranda.roles.permissions import COMMUNITY_WIDE_PERMISSIONS, Permission

MAX_CHANNELS_PER_COMMUNITY = 500
MAX_SLOW_MODE_SECONDS = 6 * 60 * 60

ChannelName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=50)]
CategoryName = ChannelName
Topic = Annotated[str, StringConstraints(strip_whitespace=True, max_length=250)]
SlowModeSeconds = Annotated[int, Field(ge=0, le=MAX_SLOW_MODE_SECONDS)]


class CreateChannelRequest(RequestSchema):
    name: ChannelName
    kind: ChannelKind
    category: CategoryName | None = None
    topic: Topic = ""
    slow_mode_seconds: SlowModeSeconds = 0
    is_private: bool = False


class UpdateChannelRequest(RequestSchema):
    """An omitted field keeps its value. A null `category` removes the channel from its category."""

    name: ChannelName | None = None
    category: CategoryName | None = None
    topic: Topic | None = None
    slow_mode_seconds: SlowModeSeconds | None = None
    is_private: bool | None = None


class ChannelPlacement(RequestSchema):
    id: Id
    category: CategoryName | None


class ReorderChannelsRequest(RequestSchema):
    channels: Annotated[list[ChannelPlacement], Field(max_length=MAX_CHANNELS_PER_COMMUNITY)]


class RenameCategoryRequest(RequestSchema):
    name: CategoryName
    new_name: CategoryName


class ChannelOverrideRequest(RequestSchema):
    """A permission in neither list is inherited. Two empty lists remove the override."""

    allow: set[Permission]
    deny: set[Permission]

    @model_validator(mode="after")
    def validate_permissions(self) -> Self:
        if conflicting := self.allow & self.deny:
            raise ValueError(f"allow and deny both contain {', '.join(sorted(conflicting))}")
        if unsupported := (self.allow | self.deny) & COMMUNITY_WIDE_PERMISSIONS:
            raise ValueError(f"a channel cannot override {', '.join(sorted(unsupported))}")
        return self


class ChannelOverrideSchema(Schema):
    role_id: str
    allow: list[Permission]
    deny: list[Permission]


class ChannelSchema(Schema):
    id: str
    community_id: str
    name: str
    kind: ChannelKind
    category: str | None
    topic: str
    position: int
    slow_mode_seconds: int
    is_private: bool
    overrides: list[ChannelOverrideSchema]
    # The viewer's effective permissions.
    permissions: list[Permission]
