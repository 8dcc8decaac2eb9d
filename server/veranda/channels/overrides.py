from veranda.channels.models import Channel, ChannelOverride
from veranda.communities.access import CommunityAccess, require_grantable, require_position_below
from veranda.roles.models import Role
from veranda.roles.permissions import Override, Permission

VIEW_PERMISSION = frozenset({Permission.VIEW_CHANNEL})


def change_override(
    access: CommunityAccess, channel: Channel, role: Role, override: Override
) -> None:
    """Authorize and store `override`. A new allow and a lifted deny both count as grants."""
    require_position_below(access, role.position)
    previous = get_override(channel, role)
    newly_allowed = set(override.allow).difference(previous.allow)
    no_longer_denied = set(previous.deny).difference(override.deny)
    require_grantable(newly_allowed | no_longer_denied, access.compute_channel_permissions(channel))
    store_override(channel, role, override)


def change_privacy(access: CommunityAccess, channel: Channel, *, is_private: bool) -> None:
    """Deny `view_channel` to @everyone, or inherit it again.

    An actor who would lose sight of the channel keeps it through their highest role.
    """
    everyone_role = access.get_role(channel.community_id)
    previous = get_override(channel, everyone_role)
    deny = (
        VIEW_PERMISSION.union(previous.deny) if is_private else set(previous.deny) - VIEW_PERMISSION
    )
    override = Override(allow=set(previous.allow) - VIEW_PERMISSION, deny=deny)
    change_override(access, channel, everyone_role, override)
    if Permission.VIEW_CHANNEL not in access.compute_channel_permissions(channel):
        allow_viewing(channel, access.get_highest_role(access.membership))


def allow_viewing(channel: Channel, role: Role) -> None:
    previous = get_override(channel, role)
    override = Override(
        allow=VIEW_PERMISSION.union(previous.allow), deny=set(previous.deny) - VIEW_PERMISSION
    )
    store_override(channel, role, override)


def get_override(channel: Channel, role: Role) -> Override:
    return channel.overrides_by_role_id.get(role.id, Override(allow=(), deny=()))


def store_override(channel: Channel, role: Role, override: Override) -> None:
    rows = [row for row in channel.overrides if row.role_id != role.id]
    if override.allow or override.deny:
        rows.append(
            ChannelOverride(
                role_id=role.id, allow=sorted(override.allow), deny=sorted(override.deny)
            )
        )
    channel.overrides = rows
