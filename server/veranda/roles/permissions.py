from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from enum import StrEnum


class Permission(StrEnum):
    VIEW_CHANNEL = "view_channel"
    SEND_MESSAGES = "send_messages"
    ATTACH_FILES = "attach_files"
    CONNECT = "connect"
    SPEAK = "speak"
    VIDEO = "video"
    SHARE_SCREEN = "share_screen"
    MANAGE_MESSAGES = "manage_messages"
    KICK = "kick"
    BAN = "ban"
    TIMEOUT = "timeout"
    MANAGE_CHANNELS = "manage_channels"
    MANAGE_ROLES = "manage_roles"
    CREATE_INVITE = "create_invite"
    ADMINISTRATOR = "administrator"


# These have no meaning inside one channel, so an override cannot name them.
COMMUNITY_WIDE_PERMISSIONS = frozenset(
    {
        Permission.KICK,
        Permission.BAN,
        Permission.TIMEOUT,
        Permission.MANAGE_ROLES,
        Permission.CREATE_INVITE,
        Permission.ADMINISTRATOR,
    }
)


@dataclass(frozen=True)
class Override:
    allow: Collection[Permission]
    deny: Collection[Permission]


@dataclass(frozen=True)
class PermissionRules:
    """What decides permissions in a community or, with overrides, in one of its channels."""

    # Also the id of the community's @everyone role.
    community_id: str
    owner_id: str
    permissions_by_role_id: Mapping[str, Collection[Permission]]
    overrides_by_role_id: Mapping[str, Override] = field(default_factory=dict)

    def apply_overrides(self, overrides_by_role_id: Mapping[str, Override]) -> "PermissionRules":
        """Return the rules of a channel in this community."""
        return PermissionRules(
            self.community_id, self.owner_id, self.permissions_by_role_id, overrides_by_role_id
        )


def compute_permissions(
    rules: PermissionRules, role_ids: Collection[str], *, is_owner: bool = False
) -> frozenset[Permission]:
    """Return the union of @everyone and `role_ids`, minus channel denies, plus channel allows."""
    held_role_ids = {rules.community_id, *role_ids}
    granted = {
        permission
        for role_id in held_role_ids
        for permission in rules.permissions_by_role_id.get(role_id, ())
    }
    if is_owner or Permission.ADMINISTRATOR in granted:
        return frozenset(Permission)
    overrides = [
        override
        for role_id, override in rules.overrides_by_role_id.items()
        if role_id in held_role_ids
    ]
    denied = {permission for override in overrides for permission in override.deny}
    allowed = {permission for override in overrides for permission in override.allow}
    return frozenset((granted - denied) | allowed)
