"""Resolves a member's permissions in channels, in one query for any number of channels."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, and_, bindparam, func, select

from veranda.channels.models import Channel, ChannelKind
from veranda.channels.rules import RULE_COLUMNS, parse_rules
from veranda.communities.models import Community, Membership, Timeout
from veranda.core.database import bind_current_time, db
from veranda.core.prebuilt import fetch_rows
from veranda.presence.service import build_online_condition
from veranda.privacy.policy import HIDDEN_USER_IDS
from veranda.roles.permissions import Permission, PermissionRules, compute_permissions
from veranda.scopes.models import Scope


@dataclass(frozen=True)
class ChannelAccess:
    """Proof that a member may view a channel."""

    scope_id: str
    user_id: str
    name: str
    kind: ChannelKind
    slow_mode_seconds: int
    rules: PermissionRules
    permissions: frozenset[Permission]
    # None unless a timeout is in force.
    timeout_until: datetime | None
    revision: int
    hidden_user_ids: set[str]

    @property
    def community_id(self) -> str:
        return self.rules.community_id


def build_active_timeout_condition() -> ColumnElement[bool]:
    """Join a `Membership` row to its `Timeout`, if one is in force when the statement runs."""
    return and_(
        Timeout.community_id == Membership.community_id,
        Timeout.user_id == Membership.user_id,
        Timeout.ends_at > bind_current_time(),
    )


SELECT_MEMBER_CHANNELS = (
    select(
        Channel.id,
        Channel.name,
        Channel.kind,
        Channel.slow_mode_seconds,
        *RULE_COLUMNS,
        Membership.role_ids,
        Timeout.ends_at,
        Scope.revision,
        HIDDEN_USER_IDS,
    )
    .join_from(Channel, Scope)
    .join(Community, Community.id == Channel.community_id)
    .join(Membership, Membership.community_id == Channel.community_id)
    .outerjoin(Timeout, build_active_timeout_condition())
    .where(Membership.user_id == bindparam("user_id"))
    .order_by(Channel.position, Channel.id)
)
SELECT_MEMBER_CHANNEL = SELECT_MEMBER_CHANNELS.where(Channel.id == bindparam("channel_id"))
IS_OWNER = (Membership.user_id == bindparam("owner_id")).label("is_owner")
SELECT_MEMBER_GROUPS = (
    select(Membership.role_ids, IS_OWNER, func.array_agg(Membership.user_id))
    .where(Membership.community_id == bindparam("community_id"))
    .group_by(Membership.role_ids, IS_OWNER)
)
SELECT_ONLINE_MEMBER_GROUPS = SELECT_MEMBER_GROUPS.where(build_online_condition(Membership.user_id))


def list_channel_access(user_id: str, *conditions: ColumnElement[bool]) -> list[ChannelAccess]:
    """Return the channels that match `conditions` and that `user_id` may view."""
    rows = db.session.execute(SELECT_MEMBER_CHANNELS.where(*conditions), {"user_id": user_id})
    return filter_visible_channels(rows, user_id)


def find_channel_access(user_id: str, channel_id: str) -> ChannelAccess | None:
    rows = fetch_rows(SELECT_MEMBER_CHANNEL, user_id=user_id, channel_id=channel_id)
    channels = filter_visible_channels(rows, user_id)
    return channels[0] if channels else None


def filter_visible_channels(rows: Iterable[Any], user_id: str) -> list[ChannelAccess]:
    channels = [build_channel_access(row, user_id) for row in rows]
    return [access for access in channels if Permission.VIEW_CHANNEL in access.permissions]


def build_channel_access(row: Any, user_id: str) -> ChannelAccess:
    rules = parse_rules(row)
    return ChannelAccess(
        scope_id=row.id,
        user_id=user_id,
        name=row.name,
        kind=ChannelKind(row.kind),
        slow_mode_seconds=row.slow_mode_seconds,
        rules=rules,
        permissions=compute_permissions(rules, row.role_ids, is_owner=user_id == rules.owner_id),
        timeout_until=row.ends_at,
        revision=row.revision,
        hidden_user_ids=set(row.hidden_user_ids),
    )


def list_viewer_ids(rules: PermissionRules, *conditions: ColumnElement[bool]) -> list[str]:
    """Return the members who match `conditions` and may view the channel that has `rules`."""
    parameters = {"community_id": rules.community_id, "owner_id": rules.owner_id}
    member_groups = db.session.execute(SELECT_MEMBER_GROUPS.where(*conditions), parameters)
    return filter_viewer_ids(member_groups, rules)


def list_online_viewer_ids(rules: PermissionRules) -> list[str]:
    member_groups = fetch_rows(
        SELECT_ONLINE_MEMBER_GROUPS, community_id=rules.community_id, owner_id=rules.owner_id
    )
    return filter_viewer_ids(member_groups, rules)


def filter_viewer_ids(member_groups: Iterable[Any], rules: PermissionRules) -> list[str]:
    return [
        user_id
        for role_ids, is_owner, user_ids in member_groups
        if Permission.VIEW_CHANNEL in compute_permissions(rules, role_ids, is_owner=is_owner)
        for user_id in user_ids
    ]
