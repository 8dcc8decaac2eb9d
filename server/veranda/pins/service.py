from sqlalchemy import Select, select

from veranda.channels.access import ChannelAccess
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.core.errors import ForbiddenError
from veranda.core.pagination import count_rows
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.messages.editing import publish_update, require_not_deleted
from veranda.messages.lookup import lock_visible_message
from veranda.messages.models import Message
from veranda.messages.schemas import MessageSchema
from veranda.messages.serialization import serialize_visible_messages
from veranda.pins.errors import TooManyPinsError
from veranda.pins.schemas import PinList
from veranda.roles.permissions import Permission
from veranda.scopes.access import get_scope_access, require_participation, require_permission

MAX_PIN_COUNT = 50
PIN_LIMIT = RateLimit("pin", count=60, minutes=1)


def list_pins(user_id: str, scope_id: str) -> PinList:
    access = get_scope_access(user_id, scope_id)
    messages = db.session.scalars(select_pins(access.scope_id).order_by(Message.pinned_at.desc()))
    return PinList(items=serialize_visible_messages(messages.all(), access.hidden_user_ids))


def set_pin(user_id: str, message_id: str, *, is_pinned: bool) -> MessageSchema:
    """Pin or unpin a message. Safe to repeat."""
    enforce_rate_limit(PIN_LIMIT, user_id)
    message, access = lock_visible_message(user_id, message_id)
    if isinstance(access, ChannelAccess):
        require_permission(access, Permission.MANAGE_MESSAGES)
    require_participation(access)
    require_not_deleted(message)
    if message.system_event:
        raise ForbiddenError(f"message {message_id} is a system message")
    if not is_pinned:
        message.pinned_at = None
    elif message.pinned_at is None:
        require_pin_capacity(message.scope_id)
        message.pinned_at = get_utc_now()
    return publish_update(message, access)


def require_pin_capacity(scope_id: str) -> None:
    if count_rows(select_pins(scope_id)) >= MAX_PIN_COUNT:
        raise TooManyPinsError(f"scope {scope_id} already has {MAX_PIN_COUNT} pins")


def select_pins(scope_id: str) -> Select[Message]:
    return select(Message).where(Message.scope_id == scope_id, Message.pinned_at.is_not(None))
