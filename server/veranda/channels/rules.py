"""Loads the `PermissionRules` of channels, as columns of any query."""

from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Text, bindparam, func, select

from veranda.channels.models import Channel, ChannelOverride
from veranda.communities.models import Community
from veranda.core.prebuilt import fetch_rows
from veranda.roles.models import Role
from veranda.roles.permissions import Override, Permission, PermissionRules

# The roles of a `Community` row, as `{role_id: permissions}`.
ROLES_JSON = (
    select(func.json_object_agg(Role.id, Role.permissions).cast(Text))
    .where(Role.community_id == Community.id)
    .label("roles_json")
)
# The overrides of a `Channel` row, as `{role_id: [allow, deny]}`, or NULL if it has none.
OVERRIDES_JSON = (
    select(
        func.jsonb_object_agg(
            ChannelOverride.role_id,
            func.jsonb_build_array(ChannelOverride.allow, ChannelOverride.deny),
        ).cast(Text)
    )
    .where(ChannelOverride.channel_id == Channel.id)
    .label("overrides_json")
)
COMMUNITY_RULE_COLUMNS = (Community.id.label("community_id"), Community.owner_id, ROLES_JSON)
RULE_COLUMNS = (*COMMUNITY_RULE_COLUMNS, OVERRIDES_JSON)
SELECT_RULES = (
    select(*RULE_COLUMNS).join_from(Channel, Community).where(Channel.id == bindparam("channel_id"))
)

roles_adapter = TypeAdapter(dict[str, list[Permission]])
overrides_adapter = TypeAdapter(dict[str, tuple[list[Permission], list[Permission]]])


def parse_rules(row: Any) -> PermissionRules:
    """`row` has the `RULE_COLUMNS`."""
    return parse_community_rules(row).apply_overrides(parse_overrides(row.overrides_json))


def parse_community_rules(row: Any) -> PermissionRules:
    """`row` has the `COMMUNITY_RULE_COLUMNS`."""
    permissions_by_role_id = roles_adapter.validate_json(row.roles_json)
    return PermissionRules(row.community_id, row.owner_id, permissions_by_role_id)


def parse_overrides(overrides_json: str | None) -> dict[str, Override]:
    overrides = overrides_adapter.validate_json(overrides_json) if overrides_json else {}
    return {role_id: Override(allow, deny) for role_id, (allow, deny) in overrides.items()}


def find_channel_rules(channel_id: str) -> PermissionRules | None:
    """Load a channel's rules on behalf of no member. Return None if it has been deleted."""
    rows = fetch_rows(SELECT_RULES, channel_id=channel_id)
    return parse_rules(rows[0]) if rows else None
