from veranda.communities.access import CommunityAccess
from veranda.roles.permissions import Permission
from veranda.scopes.errors import MissingPermissionError

MODERATOR_PERMISSIONS = frozenset(
    {
        Permission.MANAGE_MESSAGES,
        Permission.KICK,
        Permission.BAN,
        Permission.TIMEOUT,
        Permission.ADMINISTRATOR,
    }
)


def require_moderator(access: CommunityAccess) -> None:
    if not access.permissions & MODERATOR_PERMISSIONS:
        raise MissingPermissionError(
            f"manage_messages, kick, ban or timeout is required in community {access.community.id}"
        )
