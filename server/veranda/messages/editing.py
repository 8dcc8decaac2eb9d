"""Changes to stored messages. Each takes a new revision of the scope."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, delete, func, select, update

from veranda.attachments.linking import discard_attachments
from veranda.attachments.models import Attachment
from veranda.audit.models import AuditAction
from veranda.audit.service import record_audit_entry
from veranda.channels.access import ChannelAccess
from veranda.core.clock import get_utc_now
from veranda.core.database import db, is_any_of
from veranda.core.errors import ForbiddenError
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.messages.delivery import publish_message
from veranda.messages.errors import MessageDeletedError
from veranda.messages.events import MessageDeleteEvent, MessageUpdateEvent
from veranda.messages.lookup import lock_visible_message
from veranda.messages.mentions import find_mentioned_ids
from veranda.messages.models import Message, Reaction
from veranda.messages.schemas import MessageSchema
from veranda.roles.permissions import Permission
from veranda.scopes.access import (
    ScopeAccess,
    get_recipient_ids,
    require_participation,
    require_permission,
)
from veranda.scopes.service import increment_revision, lock_scope
from veranda.search.terms import build_search_vector

EDIT_LIMIT = RateLimit("edit_message", count=120, minutes=1)


def edit_message(user_id: str, message_id: str, body: str) -> MessageSchema:
    enforce_rate_limit(EDIT_LIMIT, user_id)
    message, access = lock_visible_message(user_id, message_id)
    if message.author_id != user_id or message.system_event:
        raise ForbiddenError(f"user {user_id} did not write message {message_id}")
    require_not_deleted(message)
    require_participation(access)
    if body != message.body:
        reply_to = db.session.get(Message, message.reply_to_id) if message.reply_to_id else None
        message.body = body
        message.search_vector = build_search_vector(body)
        message.mentioned_ids = find_mentioned_ids(access, body, reply_to)
        message.edited_at = get_utc_now()
    return publish_update(message, access)


def delete_message(user_id: str, message_id: str) -> MessageSchema:
    message, access = lock_visible_message(user_id, message_id)
    if message.author_id != user_id or message.system_event:
        require_permission(access, Permission.MANAGE_MESSAGES)
        if isinstance(access, ChannelAccess) and not message.deleted_at:
            record_audit_entry(access, AuditAction.MESSAGE_DELETE, target_user_id=message.author_id)
    erase_messages(message.scope_id, Message.id == message_id)
    db.session.refresh(message)
    return publish_message(MessageDeleteEvent, message, get_recipient_ids(access)).get_view(user_id)


def erase_messages(scope_id: str, *conditions: ColumnElement[bool]) -> None:
    """Replace the matching messages with tombstones, each with its own revision.

    The caller authorizes the removal and tells clients: with `publish_message` for one message,
    or with `SyncRequiredEvent` for many.
    """
    lock_scope(scope_id)
    message_ids = db.session.scalars(
        select(Message.id).where(
            Message.scope_id == scope_id, Message.deleted_at.is_(None), *conditions
        )
    ).all()
    if not message_ids:
        return
    revise_messages(
        scope_id,
        message_ids,
        body="",
        search_vector=None,
        attachment_kind=None,
        mentioned_ids=[],
        reply_to_id=None,
        system_event=None,
        pinned_at=None,
        deleted_at=get_utc_now(),
    )
    db.session.execute(delete(Reaction).where(is_any_of(Reaction.message_id, message_ids)))
    discard_attachments(is_any_of(Attachment.message_id, message_ids))


def revise_messages(scope_id: str, message_ids: Collection[str], **values: object) -> None:
    """Set the columns in `values` on `message_ids`, and give each message its own new revision."""
    base_revision = increment_revision(scope_id, count=len(message_ids)) - len(message_ids)
    numbered = (
        select(Message.id, func.row_number().over(order_by=Message.sequence_number).label("number"))
        .where(is_any_of(Message.id, message_ids))
        .subquery()
    )
    db.session.execute(
        update(Message)
        .where(Message.id == numbered.c.id)
        .values(revision=base_revision + numbered.c.number, **values)
    )


def require_not_deleted(message: Message) -> None:
    if message.deleted_at:
        raise MessageDeletedError(f"message {message.id} has been deleted")


def publish_update(message: Message, access: ScopeAccess) -> MessageSchema:
    """Give `message` a new revision, deliver it, and return it as the acting user sees it."""
    message.revision = increment_revision(message.scope_id)
    published = publish_message(MessageUpdateEvent, message, get_recipient_ids(access))
    return published.get_view(access.user_id)
