"""Who may be in a call, and what each participant may send."""

from veranda.calls.models import Call, CallMediaSource
from veranda.channels.access import ChannelAccess
from veranda.channels.models import ChannelKind
from veranda.core.errors import ForbiddenError
from veranda.roles.permissions import Permission
from veranda.scopes.access import ScopeAccess, get_scope_access, require_permission

PERMISSION_BY_SOURCE = {
    CallMediaSource.MICROPHONE: Permission.SPEAK,
    CallMediaSource.CAMERA: Permission.VIDEO,
    CallMediaSource.SCREEN: Permission.SHARE_SCREEN,
}


def get_call_access(user_id: str, scope_id: str) -> ScopeAccess:
    access = get_scope_access(user_id, scope_id)
    if isinstance(access, ChannelAccess) and access.channel.kind != ChannelKind.VOICE:
        raise ForbiddenError(f"channel {scope_id} is not a voice channel")
    require_permission(access, Permission.CONNECT)
    return access


def compute_allowed_sources(call: Call, access: ScopeAccess) -> list[CallMediaSource]:
    """A member under timeout may listen, but send nothing."""
    if isinstance(access, ChannelAccess) and access.timeout_until:
        return []
    permissions = access.permissions
    if access.user_id in call.muted_user_ids:
        permissions -= {Permission.SPEAK}
    return [source for source, required in PERMISSION_BY_SOURCE.items() if required in permissions]
