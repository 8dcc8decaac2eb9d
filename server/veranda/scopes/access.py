"""Loads a scope together with what a user may do in it."""

from dataclasses import dataclass

from sqlalchemy import func, select

from veranda.channels.access import ChannelAccess, list_channel_access, list_viewer_ids
from veranda.channels.models import Channel
from veranda.communities.models import Membership
from veranda.conversations.models import Conversation, ConversationKind, ConversationMember
from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.presence.service import build_online_condition
from veranda.privacy.policy import require_admission
from veranda.roles.permissions import Permission
from veranda.scopes.errors import MissingPermissionError, TimedOutError
from veranda.users.models import User

CONVERSATION_PERMISSIONS = frozenset(
    {
        Permission.VIEW_CHANNEL,
        Permission.SEND_MESSAGES,
        Permission.ATTACH_FILES,
        Permission.CONNECT,
        Permission.SPEAK,
        Permission.VIDEO,
        Permission.SHARE_SCREEN,
    }
)


@dataclass(frozen=True)
class ConversationAccess:
    """Proof that a user is a member of a DM or group."""

    scope_id: str
    user_id: str
    kind: ConversationKind
    member_ids: list[str]
    permissions: frozenset[Permission] = CONVERSATION_PERMISSIONS

    @property
    def dm_partner_id(self) -> str | None:
        if self.kind != ConversationKind.DM:
            return None
        return next((member for member in self.member_ids if member != self.user_id), None)


ScopeAccess = ConversationAccess | ChannelAccess


def get_scope_access(user_id: str, scope_id: str) -> ScopeAccess:
    """Raise `NotFoundError` unless `user_id` may view the scope."""
    conversation = db.session.execute(
        select(Conversation.kind, func.array_agg(ConversationMember.user_id).label("member_ids"))
        .join(ConversationMember)
        .where(Conversation.id == scope_id)
        .group_by(Conversation.id)
    ).one_or_none()
    if conversation and user_id in conversation.member_ids:
        return ConversationAccess(scope_id, user_id, conversation.kind, conversation.member_ids)
    channels = list_channel_access(user_id, Channel.id == scope_id)
    if not channels:
        raise NotFoundError(f"scope {scope_id} not found")
    return channels[0]


def require_permission(access: ScopeAccess, permission: Permission) -> None:
    if permission not in access.permissions:
        raise MissingPermissionError(f"{permission} is required in scope {access.scope_id}")


def require_participation(access: ScopeAccess) -> None:
    """Refuse a send, edit, reaction or typing event that a timeout or DM privacy forbids."""
    if isinstance(access, ChannelAccess):
        if access.timeout_until:
            raise TimedOutError(f"member is timed out until {access.timeout_until.isoformat()}")
    elif access.dm_partner_id:
        require_admission(User.dm_from, access.dm_partner_id, access.user_id)


def get_recipient_ids(access: ScopeAccess) -> list[str]:
    """Return the users who receive the scope's live events, from their current permissions."""
    if isinstance(access, ChannelAccess):
        return list_viewer_ids(access.rules, build_online_condition(Membership.user_id))
    return access.member_ids
