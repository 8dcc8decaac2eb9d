"""Loads a scope together with what a user may do in it."""

from dataclasses import dataclass

from sqlalchemy import bindparam, select

from veranda.channels.access import (
    ChannelAccess,
    find_channel_access,
    list_online_viewer_ids,
)
from veranda.conversations.models import Conversation, ConversationKind, ConversationMember
from veranda.core.database import execute_prebuilt
from veranda.core.errors import NotFoundError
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
SELECT_CONVERSATION_MEMBERS = (
    select(Conversation.kind, ConversationMember.user_id)
    .join(ConversationMember)
    .where(Conversation.id == bindparam("scope_id"))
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
    members = execute_prebuilt(SELECT_CONVERSATION_MEMBERS, scope_id=scope_id).all()
    member_ids = [member.user_id for member in members]
    if user_id in member_ids:
        return ConversationAccess(scope_id, user_id, members[0].kind, member_ids)
    access = find_channel_access(user_id, scope_id)
    if access is None:
        raise NotFoundError(f"scope {scope_id} not found")
    return access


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
        return list_online_viewer_ids(access.rules)
    return access.member_ids
