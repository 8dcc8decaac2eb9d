"""Resolves a member's permissions in many channels, without loading the channels."""

from collections import defaultdict

from sqlalchemy import bindparam, func, select

from veranda.channels.models import Channel
from veranda.channels.rules import (
    COMMUNITY_RULE_COLUMNS,
    OVERRIDES_JSON,
    parse_community_rules,
    parse_overrides,
)
from veranda.communities.models import Community, Membership
from veranda.core.prebuilt import fetch_rows
from veranda.roles.permissions import Permission, compute_permissions

# The channels of a `Community` row, as `{channel_id: overrides_json}`.
CHANNELS = (
    select(func.json_object_agg(Channel.id, OVERRIDES_JSON))
    .where(Channel.community_id == Community.id)
    .label("channels")
)
SELECT_COMMUNITIES = (
    select(*COMMUNITY_RULE_COLUMNS, Membership.role_ids, CHANNELS)
    .join(Membership, Membership.community_id == Community.id)
    .where(Membership.user_id == bindparam("user_id"))
)
SELECT_COMMUNITY = SELECT_COMMUNITIES.where(Community.id == bindparam("community_id"))


def get_visible_channel_permissions(
    user_id: str, community_id: str | None = None
) -> dict[str, frozenset[Permission]]:
    """Map each channel that `user_id` may view, in one community or all, to their permissions."""
    statement = SELECT_COMMUNITY if community_id else SELECT_COMMUNITIES
    permissions_by_channel_id: dict[str, frozenset[Permission]] = {}
    for row in fetch_rows(statement, user_id=user_id, community_id=community_id):
        community_rules = parse_community_rules(row)
        for overrides_json, channel_ids in group_by_overrides(row.channels or {}).items():
            rules = community_rules.apply_overrides(parse_overrides(overrides_json))
            permissions = compute_permissions(rules, row.role_ids, is_owner=user_id == row.owner_id)
            if Permission.VIEW_CHANNEL in permissions:
                permissions_by_channel_id |= dict.fromkeys(channel_ids, permissions)
    return permissions_by_channel_id


def group_by_overrides(channels: dict[str, str | None]) -> dict[str | None, list[str]]:
    """Channels with equal overrides have equal permissions, which are then computed once."""
    channel_ids_by_overrides = defaultdict(list)
    for channel_id, overrides_json in channels.items():
        channel_ids_by_overrides[overrides_json].append(channel_id)
    return channel_ids_by_overrides


def list_visible_channel_ids(user_id: str, community_id: str | None = None) -> list[str]:
    return list(get_visible_channel_permissions(user_id, community_id))
