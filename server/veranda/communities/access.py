"""Loads a community together with what a member may do in it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from sqlalchemy import select

from veranda.channels.access import build_active_timeout_condition
from veranda.channels.models import Channel
from veranda.communities.errors import HierarchyError, OwnerOnlyError, PermissionEscalationError
from veranda.communities.models import Community, Membership, Timeout
from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.roles.models import Role
from veranda.roles.permissions import Permission, PermissionRules, compute_permissions
from veranda.scopes.errors import MissingPermissionError

COMMUNITY_EDIT_LIMIT = RateLimit("edit_community", count=60, minutes=1)


@dataclass(frozen=True)
class CommunityAccess:
    """Proof that a user is a member of a community."""

    community: Community
    membership: Membership
    # Every role of the community, highest first.
    roles: Sequence[Role]
    # None unless a timeout is in force.
    timeout_until: datetime | None

    @property
    def community_id(self) -> str:
        return self.community.id

    @property
    def user_id(self) -> str:
        return self.membership.user_id

    @property
    def is_owner(self) -> bool:
        return self.user_id == self.community.owner_id

    @cached_property
    def rules(self) -> PermissionRules:
        permissions_by_role_id = {role.id: role.permissions for role in self.roles}
        return PermissionRules(self.community.id, self.community.owner_id, permissions_by_role_id)

    @cached_property
    def permissions(self) -> frozenset[Permission]:
        """The member's permissions before channel overrides."""
        return compute_permissions(self.rules, self.membership.role_ids, is_owner=self.is_owner)

    def compute_channel_permissions(self, channel: Channel) -> frozenset[Permission]:
        """Unlike `ChannelAccess`, this includes the overrides that are not yet stored."""
        rules = self.rules.apply_overrides(channel.overrides_by_role_id)
        return compute_permissions(rules, self.membership.role_ids, is_owner=self.is_owner)

    def get_role(self, role_id: str) -> Role:
        role = next((role for role in self.roles if role.id == role_id), None)
        if role is None:
            raise NotFoundError(f"role {role_id} not found")
        return role

    def get_highest_role(self, membership: Membership) -> Role:
        return next(
            role for role in self.roles if role.is_everyone or role.id in membership.role_ids
        )

    def outranks_position(self, position: int) -> bool:
        return (
            Permission.ADMINISTRATOR in self.permissions
            or position < self.get_highest_role(self.membership).position
        )

    def outranks_member(self, target: Membership) -> bool:
        """Nobody outranks the owner or themselves."""
        if target.user_id in (self.community.owner_id, self.user_id):
            return False
        return self.outranks_position(self.get_highest_role(target).position)


def get_community_access(user_id: str, community_id: str) -> CommunityAccess:
    """Raise `NotFoundError` unless `user_id` is a member."""
    row = db.session.execute(
        select(Community, Membership, Timeout.ends_at)
        .join(Membership, Membership.community_id == Community.id)
        .outerjoin(Timeout, build_active_timeout_condition())
        .where(Community.id == community_id, Membership.user_id == user_id)
    ).one_or_none()
    if row is None:
        raise NotFoundError(f"community {community_id} not found")
    community, membership, timeout_until = row
    roles = db.session.scalars(
        select(Role).filter_by(community_id=community_id).order_by(Role.position.desc())
    ).all()
    return CommunityAccess(community, membership, roles, timeout_until)


def lock_community(community_id: str) -> None:
    """Serialize changes to the community's members, roles and channels."""
    db.session.execute(
        select(Community.id).filter_by(id=community_id).with_for_update(key_share=True)
    )


def lock_community_access(user_id: str, community_id: str) -> CommunityAccess:
    """Like `get_community_access`, but the result stays true until the transaction ends."""
    lock_community(community_id)
    return get_community_access(user_id, community_id)


def lock_community_for_edit(user_id: str, community_id: str) -> CommunityAccess:
    """A rate-limited `lock_community_access`, for changes that every connected member refetches."""
    enforce_rate_limit(COMMUNITY_EDIT_LIMIT, user_id)
    return lock_community_access(user_id, community_id)


def get_membership(community_id: str, user_id: str) -> Membership:
    membership = db.session.get(Membership, (community_id, user_id))
    if membership is None:
        raise NotFoundError(f"user {user_id} is not a member of community {community_id}")
    return membership


def require_community_permission(access: CommunityAccess, permission: Permission) -> None:
    if permission not in access.permissions:
        raise MissingPermissionError(f"{permission} is required in community {access.community.id}")


def require_owner(access: CommunityAccess) -> None:
    if not access.is_owner:
        raise OwnerOnlyError(f"user {access.user_id} does not own community {access.community.id}")


def require_position_below(access: CommunityAccess, position: int) -> None:
    if not access.outranks_position(position):
        raise HierarchyError(f"position {position} is not below the actor's highest role")


def require_member_below(access: CommunityAccess, target: Membership) -> None:
    if not access.outranks_member(target):
        raise HierarchyError(f"member {target.user_id} is not below the actor")


def require_grantable(granted: Collection[Permission], held: Collection[Permission]) -> None:
    if missing := set(granted).difference(held):
        raise PermissionEscalationError(f"the actor lacks {', '.join(sorted(missing))}")
