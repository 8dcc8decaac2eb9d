from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from veranda.conversations.models import ConversationKind
from veranda.core.schemas import Id, RequestSchema, Schema
from veranda.messages.schemas import MessageSchema
from veranda.realtime.events import ServerEvent
from veranda.users.schemas import UserSummary

MAX_GROUP_SIZE = 10


class OpenDmRequest(RequestSchema):
    user_id: Id


class CreateGroupRequest(RequestSchema):
    user_ids: set[Id] = Field(min_length=2, max_length=MAX_GROUP_SIZE - 1)


class AddGroupMembersRequest(RequestSchema):
    user_ids: set[Id] = Field(min_length=1, max_length=MAX_GROUP_SIZE - 1)


class RenameGroupRequest(RequestSchema):
    name: Annotated[str, StringConstraints(strip_whitespace=True, max_length=100)]


class ConversationSchema(Schema):
    id: str
    kind: ConversationKind
    name: str | None
    owner_id: str | None
    members: list[UserSummary]
    last_message: MessageSchema | None
    # The creation time while there is no message.
    last_message_at: datetime


class ConversationPage(Schema):
    items: list[ConversationSchema]
    next_cursor: str | None


class ConversationUpdateEvent(ServerEvent):
    """A group's name, owner or members changed. The recipient may no longer be in it."""

    event_name = "conversation.update"

    conversation_id: str
