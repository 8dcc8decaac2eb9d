"""Resolves a member's permissions in many channels, without loading the channels."""

from sqlalchemy import bindparam, func, select

from veranda.channels.models import Channel
from veranda.channels.rules import OVERRIDES_JSON, RULE_COLUMNS, parse_rules
from veranda.communities.models import Community, Membership
from veranda.core.prebuilt import fetch_rows
from veranda.roles.permissions import Permission, compute_permissions

# Channels with equal overrides have equal permissions, so they share a row.
SELECT_CHANNEL_GROUPS = (
    select(*RULE_COLUMNS, Membership.role_ids, func.array_agg(Channel.id).label("channel_ids"))
    .join(Membership, Membership.community_id == Community.id)
    .join(Channel, Channel.community_id == Community.id)
    .where(Membership.user_id == bindparam("user_id"))
    .group_by(Community.id, Membership.role_ids, OVERRIDES_JSON)
)
SELECT_COMMUNITY_CHANNEL_GROUPS = SELECT_CHANNEL_GROUPS.where(
    Community.id == bindparam("community_id")
)


def get_visible_channel_permissions(
    user_id: str, community_id: str | None = None
) -> dict[str, frozenset[Permission]]:
    """Map each channel that `user_id` may view, in one community or all, to their permissions."""
    statement = SELECT_COMMUNITY_CHANNEL_GROUPS if community_id else SELECT_CHANNEL_GROUPS
    permissions_by_channel_id: dict[str, frozenset[Permission]] = {}
    for group in fetch_rows(statement, user_id=user_id, community_id=community_id):
        rules = parse_rules(group)
        permissions = compute_permissions(rules, group.role_ids, is_owner=user_id == rules.owner_id)
        if Permission.VIEW_CHANNEL in permissions:
            permissions_by_channel_id |= dict.fromkeys(group.channel_ids, permissions)
    return permissions_by_channel_id


def list_visible_channel_ids(user_id: str, community_id: str | None = None) -> list[str]:
    return list(get_visible_channel_permissions(user_id, community_id))
