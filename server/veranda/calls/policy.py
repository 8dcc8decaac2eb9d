"""Who may be in a call, and what each participant may send."""

from collections.abc import Collection

from sqlalchemy import select

from veranda.calls.models import Call, CallMediaSource
from veranda.channels.access import (
    ChannelAccess,
    build_active_timeout_condition,
)
from veranda.channels.models import ChannelKind
from veranda.channels.rules import find_channel_rules
from veranda.communities.models import Membership, Timeout
from veranda.conversations.models import Conversation
from veranda.core.database import db
from veranda.core.errors import ForbiddenError
from veranda.roles.permissions import Permission, compute_permissions
from veranda.scopes.access import (
    CONVERSATION_PERMISSIONS,
    ScopeAccess,
    get_scope_access,
    require_permission,
)

LISTENING_PERMISSIONS = frozenset({Permission.VIEW_CHANNEL, Permission.CONNECT})
PERMISSION_BY_SOURCE = {
    CallMediaSource.MICROPHONE: Permission.SPEAK,
    CallMediaSource.CAMERA: Permission.VIDEO,
    CallMediaSource.SCREEN: Permission.SHARE_SCREEN,
}


def get_call_access(user_id: str, scope_id: str) -> ScopeAccess:
    access = get_scope_access(user_id, scope_id)
    if isinstance(access, ChannelAccess) and access.kind != ChannelKind.VOICE:
        raise ForbiddenError(f"channel {scope_id} is not a voice channel")
    require_permission(access, Permission.CONNECT)
    return access


def load_allowed_sources(call: Call, user_ids: Collection[str]) -> dict[str, list[CallMediaSource]]:
    """Return what each user may send. Users who may not be in the call are omitted."""
    return {
        user_id: compute_allowed_sources(permissions, is_muted=user_id in call.muted_user_ids)
        for user_id, permissions in load_permissions(call, user_ids).items()
        if permissions >= LISTENING_PERMISSIONS
    }


def compute_allowed_sources(
    permissions: frozenset[Permission], *, is_muted: bool
) -> list[CallMediaSource]:
    if is_muted:
        permissions -= {Permission.SPEAK}
    return [source for source, required in PERMISSION_BY_SOURCE.items() if required in permissions]


def load_permissions(call: Call, user_ids: Collection[str]) -> dict[str, frozenset[Permission]]:
    """Use the same number of queries for any number of users. A timeout allows only listening."""
    if call.community_id is None:
        conversation = db.session.get(Conversation, call.scope_id)
        member_ids = conversation.member_ids if conversation else []
        return {user_id: CONVERSATION_PERMISSIONS for user_id in user_ids if user_id in member_ids}
    rules = find_channel_rules(call.scope_id)
    if rules is None:
        return {}
    members = db.session.execute(
        select(Membership.user_id, Membership.role_ids, Timeout.ends_at)
        .outerjoin(Timeout, build_active_timeout_condition())
        .where(Membership.community_id == call.community_id, Membership.user_id.in_(user_ids))
    )
    permissions_by_user_id = {}
    for user_id, role_ids, timeout_until in members:
        held = compute_permissions(rules, role_ids, is_owner=user_id == rules.owner_id)
        permissions_by_user_id[user_id] = held & LISTENING_PERMISSIONS if timeout_until else held
    return permissions_by_user_id
