"""Loads a scope together with what a user may do in it."""

from dataclasses import dataclass
from functools import cache

from sqlalchemy import ClauseElement, and_, bindparam, select

from veranda.channels.access import ChannelAccess, find_channel_access, list_online_viewer_ids
from veranda.conversations.models import Conversation, ConversationKind, ConversationMember
from veranda.core.errors import NotFoundError
from veranda.core.prebuilt import fetch_rows
from veranda.privacy.errors import PrivacyRefusedError
from veranda.privacy.policy import HIDDEN_USER_IDS, build_admission_condition
from veranda.roles.permissions import Permission
from veranda.scopes.errors import MissingPermissionError, TimedOutError
from veranda.scopes.models import Scope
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

# A scope never changes its kind, so these skip the query for a conversation.
known_channel_ids: set[str] = set()


@dataclass(frozen=True)
class ConversationAccess:
    """Proof that a user is a member of a DM or group."""

    scope_id: str
    user_id: str
    kind: ConversationKind
    member_ids: list[str]
    revision: int
    hidden_user_ids: set[str]
    # True in a DM whose partner does not admit messages from the user.
    is_dm_refused: bool
    permissions: frozenset[Permission] = CONVERSATION_PERMISSIONS

    @property
    def dm_partner_id(self) -> str | None:
        if self.kind != ConversationKind.DM:
            return None
        return next((member for member in self.member_ids if member != self.user_id), None)


ScopeAccess = ConversationAccess | ChannelAccess


def get_scope_access(user_id: str, scope_id: str) -> ScopeAccess:
    """Raise `NotFoundError` unless `user_id` may view the scope."""
    if scope_id not in known_channel_ids:
        conversation_access = find_conversation_access(user_id, scope_id)
        if conversation_access:
            return conversation_access
    channel_access = find_channel_access(user_id, scope_id)
    if channel_access is None:
        raise NotFoundError(f"scope {scope_id} not found")
    known_channel_ids.add(scope_id)
    return channel_access


def find_conversation_access(user_id: str, scope_id: str) -> ConversationAccess | None:
    members = fetch_rows(select_members(), scope_id=scope_id, user_id=user_id)
    member_ids = [member.id for member in members]
    if user_id not in member_ids:
        return None
    return ConversationAccess(
        scope_id=scope_id,
        user_id=user_id,
        kind=ConversationKind(members[0].kind),
        member_ids=member_ids,
        revision=members[0].revision,
        hidden_user_ids=set(members[0].hidden_user_ids),
        is_dm_refused=any(member.refuses_dm for member in members),
    )


# Built at first use, because the admission condition needs every model to be imported.
@cache
def select_members() -> ClauseElement:
    refuses_dm = and_(
        Conversation.kind == ConversationKind.DM,
        User.id != bindparam("user_id"),
        ~build_admission_condition(User.dm_from, bindparam("user_id")),
    )
    return (
        select(
            User.id,
            refuses_dm.label("refuses_dm"),
            Conversation.kind,
            Scope.revision,
            HIDDEN_USER_IDS,
        )
        .join_from(Scope, Conversation)
        .join(ConversationMember)
        .join(User, User.id == ConversationMember.user_id)
        .where(Scope.id == bindparam("scope_id"))
    )


def require_permission(access: ScopeAccess, permission: Permission) -> None:
    if permission not in access.permissions:
        raise MissingPermissionError(f"{permission} is required in scope {access.scope_id}")


def require_participation(access: ScopeAccess) -> None:
    """Refuse a send, edit, reaction or typing event that a timeout or DM privacy forbids."""
    if isinstance(access, ChannelAccess):
        if access.timeout_until:
            raise TimedOutError(f"member is timed out until {access.timeout_until.isoformat()}")
    elif access.is_dm_refused:
        raise PrivacyRefusedError(
            f"dm_from of user {access.dm_partner_id} does not admit {access.user_id}"
        )


def get_recipient_ids(access: ScopeAccess) -> list[str]:
    """Return the users who receive the scope's live events, from their current permissions."""
    if isinstance(access, ChannelAccess):
        return list_online_viewer_ids(access.rules)
    return access.member_ids
