"""Resolves a member's permissions in many channels, without loading the channels."""

from sqlalchemy import bindparam, func, select

from veranda.channels.access import get_role_permissions
from veranda.channels.models import Channel, ChannelOverride
from veranda.communities.models import Community, Membership
from veranda.core.database import execute_prebuilt
from veranda.roles.permissions import Override, Permission, PermissionRules, compute_permissions

# A channel's overrides as `{role_id: [allow, deny]}`, or NULL if it has none.
OVERRIDES = (
    select(
        func.jsonb_object_agg(
            ChannelOverride.role_id,
            func.jsonb_build_array(ChannelOverride.allow, ChannelOverride.deny),
        )
    )
    .where(ChannelOverride.channel_id == Channel.id)
    .label("overrides")
)
# Channels with equal overrides have equal permissions, so they share a row.
SELECT_CHANNEL_GROUPS = (
    select(
        Community.id, Community.owner_id, Membership.role_ids, OVERRIDES, func.array_agg(Channel.id)
    )
    .join(Membership, Membership.community_id == Community.id)
    .join(Channel, Channel.community_id == Community.id)
    .where(Membership.user_id == bindparam("user_id"))
    .group_by(Community.id, Membership.role_ids, OVERRIDES)
)
SELECT_COMMUNITY_CHANNEL_GROUPS = SELECT_CHANNEL_GROUPS.where(
    Community.id == bindparam("community_id")
)


def get_visible_channel_permissions(
    user_id: str, community_id: str | None = None
) -> dict[str, frozenset[Permission]]:
    """Map each channel that `user_id` may view, in one community or all, to their permissions."""
    statement = SELECT_COMMUNITY_CHANNEL_GROUPS if community_id else SELECT_CHANNEL_GROUPS
    groups = execute_prebuilt(statement, user_id=user_id, community_id=community_id).all()
    role_permissions = get_role_permissions({group.id for group in groups})
    permissions_by_channel_id: dict[str, frozenset[Permission]] = {}
    for group_community_id, owner_id, role_ids, overrides, channel_ids in groups:
        rules = PermissionRules(
            group_community_id,
            owner_id,
            role_permissions[group_community_id],
            parse_overrides(overrides or {}),
        )
        permissions = compute_permissions(rules, role_ids, is_owner=user_id == owner_id)
        if Permission.VIEW_CHANNEL in permissions:
            permissions_by_channel_id |= dict.fromkeys(channel_ids, permissions)
    return permissions_by_channel_id


def list_visible_channel_ids(user_id: str, community_id: str | None = None) -> list[str]:
    return list(get_visible_channel_permissions(user_id, community_id))


def parse_overrides(overrides: dict[str, list[list[str]]]) -> dict[str, Override]:
    return {
        role_id: Override(list(map(Permission, allow)), list(map(Permission, deny)))
        for role_id, (allow, deny) in overrides.items()
    }
