"""Resolves a member's permissions in channels, in two queries for any number of channels."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, Executable, Select, and_, bindparam, func, select

from veranda.channels.models import Channel
from veranda.communities.models import Community, Membership, Timeout
from veranda.core.clock import get_utc_now
from veranda.core.database import db, execute_prebuilt, is_any_of_parameter
from veranda.presence.service import build_online_condition
from veranda.roles.models import Role
from veranda.roles.permissions import Override, Permission, PermissionRules, compute_permissions


@dataclass(frozen=True)
class ChannelAccess:
    """Proof that a member may view a channel."""

    channel: Channel
    membership: Membership
    rules: PermissionRules
    permissions: frozenset[Permission]
    # None unless a timeout is in force.
    timeout_until: datetime | None

    @property
    def scope_id(self) -> str:
        return self.channel.id

    @property
    def user_id(self) -> str:
        return self.membership.user_id


def build_active_timeout_condition() -> ColumnElement[bool]:
    """Join a `Membership` row to its `Timeout`, if one is in force when the statement runs."""
    return and_(
        Timeout.community_id == Membership.community_id,
        Timeout.user_id == Membership.user_id,
        Timeout.ends_at > bindparam(None, callable_=get_utc_now),
    )


SELECT_MEMBER_CHANNELS = (
    select(Channel, Membership, Community.owner_id, Timeout.ends_at)
    .join(Community, Community.id == Channel.community_id)
    .join(Membership, Membership.community_id == Channel.community_id)
    .outerjoin(Timeout, build_active_timeout_condition())
    .where(Membership.user_id == bindparam("user_id"))
    .order_by(Channel.position, Channel.id)
)
SELECT_MEMBER_CHANNEL = SELECT_MEMBER_CHANNELS.where(Channel.id == bindparam("channel_id"))
SELECT_ROLE_PERMISSIONS = select(Role.community_id, Role.id, Role.permissions).where(
    is_any_of_parameter(Role.community_id, "community_ids")
)
IS_OWNER = (Membership.user_id == bindparam("owner_id")).label("is_owner")
SELECT_MEMBER_GROUPS = (
    select(Membership.role_ids, IS_OWNER, func.array_agg(Membership.user_id))
    .where(Membership.community_id == bindparam("community_id"))
    .group_by(Membership.role_ids, IS_OWNER)
)
SELECT_ONLINE_MEMBER_GROUPS = SELECT_MEMBER_GROUPS.where(build_online_condition(Membership.user_id))


def list_channel_access(user_id: str, *conditions: ColumnElement[bool]) -> list[ChannelAccess]:
    """Return the channels that match `conditions` and that `user_id` may view."""
    return fetch_channel_access(SELECT_MEMBER_CHANNELS.where(*conditions), user_id)


def find_channel_access(user_id: str, channel_id: str) -> ChannelAccess | None:
    channels = fetch_channel_access(SELECT_MEMBER_CHANNEL, user_id, channel_id=channel_id)
    return channels[0] if channels else None


def fetch_channel_access(
    statement: Select[Channel, Membership, str, datetime], user_id: str, **parameters: str
) -> list[ChannelAccess]:
    rows = db.session.execute(statement, {"user_id": user_id, **parameters}).unique().all()
    role_permissions = get_role_permissions({channel.community_id for channel, *_ in rows})
    visible_channels = []
    for channel, membership, owner_id, timeout_until in rows:
        rules = build_channel_rules(channel, owner_id, role_permissions[channel.community_id])
        permissions = compute_permissions(rules, membership.role_ids, is_owner=user_id == owner_id)
        if Permission.VIEW_CHANNEL in permissions:
            visible_channels.append(
                ChannelAccess(channel, membership, rules, permissions, timeout_until)
            )
    return visible_channels


def get_role_permissions(community_ids: Collection[str]) -> dict[str, dict[str, list[Permission]]]:
    """Return each role's permissions, by community id and then role id."""
    rows = execute_prebuilt(SELECT_ROLE_PERMISSIONS, community_ids=list(community_ids))
    role_permissions: dict[str, dict[str, list[Permission]]] = defaultdict(dict)
    for community_id, role_id, permissions in rows:
        role_permissions[community_id][role_id] = permissions
    return role_permissions


def build_channel_rules(
    channel: Channel, owner_id: str, permissions_by_role_id: dict[str, list[Permission]]
) -> PermissionRules:
    overrides = {item.role_id: Override(item.allow, item.deny) for item in channel.overrides}
    return PermissionRules(channel.community_id, owner_id, permissions_by_role_id, overrides)


def list_viewer_ids(rules: PermissionRules, *conditions: ColumnElement[bool]) -> list[str]:
    """Return the members who match `conditions` and may view the channel that has `rules`."""
    return fetch_viewer_ids(SELECT_MEMBER_GROUPS.where(*conditions), rules)


def list_online_viewer_ids(rules: PermissionRules) -> list[str]:
    return fetch_viewer_ids(SELECT_ONLINE_MEMBER_GROUPS, rules)


def fetch_viewer_ids(statement: Executable, rules: PermissionRules) -> list[str]:
    member_groups = execute_prebuilt(
        statement, community_id=rules.community_id, owner_id=rules.owner_id
    )
    return [
        user_id
        for role_ids, is_owner, user_ids in member_groups
        if Permission.VIEW_CHANNEL in compute_permissions(rules, role_ids, is_owner=is_owner)
        for user_id in user_ids
    ]
