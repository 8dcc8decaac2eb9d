from datetime import datetime

from veranda.conversations.models import ConversationKind
from veranda.core.schemas import Id, RequestSchema, Schema
from veranda.messages.schemas import MessageSchema
from veranda.users.schemas import UserSummary


class OpenDmRequest(RequestSchema):
    user_id: Id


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
