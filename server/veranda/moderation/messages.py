"""Moderators' access to a member's messages. Blocks do not apply here."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import exists, select

from veranda.audit.models import AuditAction, AuditEntry
from veranda.audit.service import record_audit_entry
from veranda.channels.models import Channel
from veranda.channels.visibility import list_visible_channel_ids
from veranda.communities.access import CommunityAccess, get_community_access, get_membership
from veranda.communities.changes import list_connected_member_ids, request_sync
from veranda.core.clock import get_utc_now
from veranda.core.database import db, is_any_of
from veranda.core.errors import NotFoundError
from veranda.messages.delivery import publish_message
from veranda.messages.editing import erase_messages
from veranda.messages.events import MessageDeleteEvent
from veranda.messages.models import Message
from veranda.moderation.access import require_moderator
from veranda.moderation.schemas import MemberMessage
from veranda.roles.permissions import Permission
from veranda.scopes.access import get_recipient_ids, get_scope_access, require_permission

RECENT_MESSAGE_COUNT = 25
# Refetches within this interval share one audit entry.
REVIEW_AUDIT_INTERVAL = timedelta(minutes=10)


def list_member_messages(viewer_id: str, community_id: str, user_id: str) -> list[MemberMessage]:
    """Return the member's newest messages in the channels that `viewer_id` may view."""
    access = get_community_access(viewer_id, community_id)
    require_moderator(access)
    record_review(access, get_membership(community_id, user_id).user_id)
    messages = db.session.scalars(
        select(Message)
        .where(
            Message.author_id == user_id,
            Message.deleted_at.is_(None),
            Message.system_event.is_(None),
            is_any_of(Message.scope_id, list_visible_channel_ids(viewer_id, community_id)),
        )
        .order_by(Message.created_at.desc())
        .limit(RECENT_MESSAGE_COUNT)
    )
    return [MemberMessage.model_validate(message) for message in messages]


def record_review(access: CommunityAccess, user_id: str) -> None:
    has_recent_entry = exists().where(
        AuditEntry.community_id == access.community.id,
        AuditEntry.action == AuditAction.MEMBER_MESSAGES_VIEW,
        AuditEntry.actor_id == access.user_id,
        AuditEntry.target_user_id == user_id,
        AuditEntry.created_at > get_utc_now() - REVIEW_AUDIT_INTERVAL,
    )
    if not db.session.scalar(select(has_recent_entry)):
        record_audit_entry(access, AuditAction.MEMBER_MESSAGES_VIEW, target_user_id=user_id)


def delete_member_message(actor_id: str, community_id: str, message_id: str) -> None:
    access = get_community_access(actor_id, community_id)
    message = db.session.scalar(
        select(Message)
        .join(Channel, Channel.id == Message.scope_id)
        .where(Message.id == message_id, Channel.community_id == community_id)
    )
    if message is None:
        raise NotFoundError(f"message {message_id} not found")
    channel_access = get_scope_access(actor_id, message.scope_id)
    require_permission(channel_access, Permission.MANAGE_MESSAGES)
    erase_and_publish_message(message, get_recipient_ids(channel_access))
    record_audit_entry(access, AuditAction.MESSAGE_DELETE, target_user_id=message.author_id)


def erase_and_publish_message(message: Message, recipient_ids: Collection[str]) -> None:
    erase_messages(message.scope_id, Message.id == message.id)
    db.session.refresh(message)
    publish_message(MessageDeleteEvent, message, recipient_ids)


def purge_messages(community_id: str, author_id: str, since: datetime) -> None:
    """Delete what `author_id` has sent in the community after `since`. The caller authorizes."""
    is_purged = (Message.author_id == author_id) & (Message.created_at >= since)
    # The order makes concurrent bulk removals lock scopes in the same sequence.
    channel_ids = db.session.scalars(
        select(Channel.id)
        .where(
            Channel.community_id == community_id,
            Channel.id.in_(select(Message.scope_id).where(is_purged)),
        )
        .order_by(Channel.id)
    ).all()
    for channel_id in channel_ids:
        erase_messages(channel_id, is_purged)
    request_sync(list_connected_member_ids(community_id))
