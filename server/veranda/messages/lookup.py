from sqlalchemy import ColumnElement, select

from veranda.core.database import IdExpression, db
from veranda.core.errors import NotFoundError
from veranda.messages.models import Message
from veranda.messages.schemas import MessageSchema
from veranda.messages.serialization import serialize_visible_messages
from veranda.privacy.policy import select_hidden_user_ids
from veranda.scopes.access import ScopeAccess, get_scope_access
from veranda.scopes.service import lock_scope


def build_unblocked_condition(viewer_id: IdExpression) -> ColumnElement[bool]:
    return Message.author_id.not_in(select_hidden_user_ids(viewer_id))


def get_visible_message(user_id: str, message_id: str) -> tuple[Message, ScopeAccess]:
    message = db.session.scalar(select(Message).filter_by(id=message_id))
    if message:
        access = get_scope_access(user_id, message.scope_id)
        if message.author_id not in access.hidden_user_ids:
            return message, access
    raise NotFoundError(f"message {message_id} not found")


def lock_visible_message(user_id: str, message_id: str) -> tuple[Message, ScopeAccess]:
    """Load a message under its scope's lock, so that concurrent changes apply in sequence."""
    message, access = get_visible_message(user_id, message_id)
    lock_scope(message.scope_id)
    if db.session.get(Message, message_id, populate_existing=True) is None:
        raise NotFoundError(f"message {message_id} not found")
    return message, access


def get_message(user_id: str, message_id: str) -> MessageSchema:
    message, access = get_visible_message(user_id, message_id)
    return serialize_visible_messages([message], access.hidden_user_ids)[0]
