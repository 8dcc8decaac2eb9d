from veranda.messages.schemas import MessageSchema
from veranda.realtime.events import ServerEvent


class MessageNewEvent(ServerEvent):
    event_name = "message.new"

    message: MessageSchema


class MessageUpdateEvent(ServerEvent):
    event_name = "message.update"

    message: MessageSchema


class MessageDeleteEvent(ServerEvent):
    event_name = "message.delete"

    message: MessageSchema


class ScopeRevisionEvent(ServerEvent):
    """Replaces a message event that a block hides, so that the recipient sees no revision gap."""

    event_name = "scope.revision"

    scope_id: str
    revision: int


class TypingEvent(ServerEvent):
    event_name = "typing"

    scope_id: str
    user_id: str
