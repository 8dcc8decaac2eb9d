import math
from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from veranda.attachments.linking import attach_uploads
from veranda.channels.access import ChannelAccess
from veranda.channels.models import ChannelKind
from veranda.core.clock import get_utc_now
from veranda.core.database import db, rollback_transaction
from veranda.core.errors import ApiError, BadRequestError, ForbiddenError, NotFoundError
from veranda.core.ids import generate_id
from veranda.core.rate_limits import RateLimit, enforce_worker_rate_limit
from veranda.messages.delivery import publish_message_row
from veranda.messages.errors import SlowModeError
from veranda.messages.events import MessageNewEvent
from veranda.messages.insertion import insert_message
from veranda.messages.lookup import get_message
from veranda.messages.mentions import find_mentioned_ids
from veranda.messages.models import Message
from veranda.messages.schemas import MessageSchema, SendMessageRequest
from veranda.messages.serialization import convert_to_row
from veranda.messages.system_events import SystemEvent
from veranda.roles.permissions import Permission
from veranda.scopes.access import (
    ScopeAccess,
    get_recipient_ids,
    get_scope_access,
    require_participation,
    require_permission,
)
from veranda.scopes.service import lock_scope
from veranda.search.terms import build_search_vector

SEND_LIMIT = RateLimit("send_message", count=120, minutes=1)


def send_message(author_id: str, request: SendMessageRequest) -> MessageSchema:
    """Store and deliver a message. Repeating a `client_message_id` returns the stored message."""
    access = get_scope_access(author_id, request.scope_id)
    try:
        return send_new_message(access, request)
    except (ApiError, IntegrityError):
        # A repeat fails at the insert, or at a check that has changed since the first attempt.
        rollback_transaction()
        stored_id = find_stored_message_id(author_id, request.client_message_id)
        if stored_id is None:
            raise
    stored = get_message(author_id, stored_id)
    if stored.scope_id != request.scope_id:
        raise BadRequestError(f"clientMessageId is already used in scope {stored.scope_id}")
    return stored


def find_stored_message_id(author_id: str, client_message_id: str) -> str | None:
    return db.session.scalar(
        select(Message.id).filter_by(author_id=author_id, client_message_id=client_message_id)
    )


def send_new_message(access: ScopeAccess, request: SendMessageRequest) -> MessageSchema:
    author_id = access.user_id
    enforce_worker_rate_limit(SEND_LIMIT, author_id)
    require_send_access(access)
    if request.attachment_ids:
        require_permission(access, Permission.ATTACH_FILES)
    if isinstance(access, ChannelAccess):
        enforce_slow_mode(access)
    reply_to = get_reply_target(request)
    recipient_ids = get_recipient_ids(access)
    row = insert_message(
        request.scope_id,
        # A query between the commit and the event would let the next revision's event overtake it.
        is_final_write=not request.attachment_ids and not reply_to,
        author_id=author_id,
        client_message_id=request.client_message_id,
        body=request.body,
        search_vector=build_search_vector(request.body),
        reply_to_id=request.reply_to_id,
        mentioned_ids=find_mentioned_ids(access, request.body, reply_to),
    )
    if request.attachment_ids:
        message = db.session.get_one(Message, row["id"])
        attach_uploads(message, request.attachment_ids)
        row = convert_to_row(message)
    published = publish_message_row(MessageNewEvent, row, recipient_ids, access.hidden_user_ids)
    return published.get_view(author_id)


def post_system_message(
    scope_id: str,
    actor_id: str,
    event: SystemEvent,
    recipient_ids: Collection[str],
    mentioned_ids: Collection[str] = (),
) -> MessageSchema:
    row = insert_message(
        scope_id,
        author_id=actor_id,
        client_message_id=generate_id(),
        body="",
        system_event=event.model_dump(mode="json"),
        mentioned_ids=sorted(mentioned_ids),
    )
    return publish_message_row(MessageNewEvent, row, recipient_ids).message


def require_send_access(access: ScopeAccess) -> None:
    if isinstance(access, ChannelAccess) and access.kind != ChannelKind.TEXT:
        raise ForbiddenError(f"channel {access.scope_id} is not a text channel")
    require_permission(access, Permission.SEND_MESSAGES)
    require_participation(access)


def enforce_slow_mode(access: ChannelAccess) -> None:
    interval = timedelta(seconds=access.slow_mode_seconds)
    if not interval or Permission.MANAGE_MESSAGES in access.permissions:
        return
    lock_scope(access.scope_id)
    last_sent_at = db.session.scalar(
        select(func.max(Message.created_at))
        .filter_by(scope_id=access.scope_id, author_id=access.user_id)
        .where(Message.created_at > get_utc_now() - interval)
    )
    if last_sent_at:
        remaining = last_sent_at + interval - get_utc_now()
        raise SlowModeError(
            f"slow_mode_seconds is {access.slow_mode_seconds}",
            retry_after_seconds=max(1, math.ceil(remaining.total_seconds())),
        )


def get_reply_target(request: SendMessageRequest) -> Message | None:
    if request.reply_to_id is None:
        return None
    target = db.session.get(Message, request.reply_to_id)
    if target is None or target.scope_id != request.scope_id:
        raise NotFoundError(f"replyToId {request.reply_to_id} is not in scope {request.scope_id}")
    return target
