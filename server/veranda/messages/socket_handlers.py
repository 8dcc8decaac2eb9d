from veranda.auth.guard import get_current_user_id
from veranda.messages import sending
from veranda.messages.schemas import MessageSchema, SendMessageRequest, TypingRequest
from veranda.messages.typing_indicator import publish_typing
from veranda.realtime.dispatch import handle_event


@handle_event("message.send", SendMessageRequest, MessageSchema)
def send_message(payload: SendMessageRequest) -> MessageSchema:
    return sending.send_message(get_current_user_id(), payload)


@handle_event("typing.start", TypingRequest)
def start_typing(payload: TypingRequest) -> None:
    publish_typing(get_current_user_id(), payload.scope_id)
