"""Resolves a member's permissions in channels, in two queries for any number of channels."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, and_, func, select

from veranda.channels.models import Channel
from veranda.communities.models import Community, Membership, Timeout
from veranda.core.clock import get_utc_now
from veranda.core.database import db, is_any_of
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


def list_channel_access(user_id: str, *conditions: ColumnElement[bool]) -> list[ChannelAccess]:
    """Return the channels that match `conditions` and that `user_id` may view."""
    statement = (
        select(Channel, Membership, Community.owner_id, Timeout.ends_at)
        .join(Community, Community.id == Channel.community_id)
        .join(Membership, Membership.community_id == Channel.community_id)
        .outerjoin(Timeout, build_active_timeout_condition())
        .where(Membership.user_id == user_id, *conditions)
        .order_by(Channel.position, Channel.id)
    )
    rows = db.session.execute(statement).unique().all()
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


def build_active_timeout_condition() -> ColumnElement[bool]:
    """Join a `Membership` row to its `Timeout`, if one is in force."""
    return and_(
        Timeout.community_id == Membership.community_id,
        Timeout.user_id == Membership.user_id,
        Timeout.ends_at > get_utc_now(),
    )


def get_role_permissions(community_ids: Collection[str]) -> dict[str, dict[str, list[Permission]]]:
    """Return each role's permissions, by community id and then role id."""
    rows = db.session.execute(
        select(Role.community_id, Role.id, Role.permissions).where(
            is_any_of(Role.community_id, community_ids)
        )
    )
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
    is_owner_column = (Membership.user_id == rules.owner_id).label("is_owner")
    member_groups = db.session.execute(
        select(Membership.role_ids, is_owner_column, func.array_agg(Membership.user_id))
        .where(Membership.community_id == rules.community_id, *conditions)
        .group_by(Membership.role_ids, is_owner_column)
    )
    return [
        user_id
        for role_ids, is_owner, user_ids in member_groups
        if Permission.VIEW_CHANNEL in compute_permissions(rules, role_ids, is_owner=is_owner)
        for user_id in user_ids
    ]
