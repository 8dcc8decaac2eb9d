"""Who may change, assign and remove a role."""

from collections.abc import Iterator

from veranda.channels.models import Channel, ChannelOverride
from veranda.channels.ordering import list_channels
from veranda.communities.access import (
    CommunityAccess,
    lock_community_for_edit,
    require_community_permission,
    require_grantable,
    require_position_below,
)
from veranda.roles.errors import EveryoneRoleError
from veranda.roles.models import Role
from veranda.roles.permissions import Permission


def lock_managed_role(
    user_id: str, community_id: str, role_id: str
) -> tuple[Role, CommunityAccess]:
    """Require `manage_roles`, and that the role is below the user's highest."""
    access = lock_community_for_edit(user_id, community_id)
    require_community_permission(access, Permission.MANAGE_ROLES)
    role = access.get_role(role_id)
    require_position_below(access, role.position)
    return role, access


def require_custom_role(role: Role) -> None:
    if role.is_everyone:
        raise EveryoneRoleError("@everyone cannot be renamed, moved, assigned or deleted")


def require_assignable(access: CommunityAccess, role: Role) -> None:
    """Assigning a role grants its permissions and whatever its channel overrides allow."""
    require_custom_role(role)
    require_grantable(role.permissions, access.permissions)
    for override, held_permissions in iterate_overrides(access, role):
        require_grantable(override.allow, held_permissions)


def require_removable(access: CommunityAccess, role: Role) -> None:
    """Unassigning or deleting a role grants whatever its channel overrides deny."""
    require_custom_role(role)
    for override, held_permissions in iterate_overrides(access, role):
        require_grantable(override.deny, held_permissions)


def iterate_overrides(
    access: CommunityAccess, role: Role
) -> Iterator[tuple[ChannelOverride, frozenset[Permission]]]:
    """Yield each override of `role`, with the actor's permissions in that override's channel."""
    for channel in list_channels(access.community.id, Channel.overrides.any(role_id=role.id)):
        for override in channel.overrides:
            if override.role_id == role.id:
                yield override, access.compute_channel_permissions(channel)
