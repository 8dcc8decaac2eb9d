"""How members create and manage a community's invites."""

from datetime import timedelta

from sqlalchemy import Select, select

from veranda.audit.models import AuditAction
from veranda.audit.service import record_audit_entry
from veranda.communities.access import (
    CommunityAccess,
    get_community_access,
    lock_community_access,
    require_community_permission,
)
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.core.pagination import PageQuery, count_rows, fetch_newest_page
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.invites.errors import InviteLimitTooLowError
from veranda.invites.models import Invite
from veranda.invites.redemption import build_usable_condition
from veranda.invites.schemas import InviteExpiry, InviteLimits, InvitePage, InviteSchema
from veranda.roles.permissions import Permission

CREATE_INVITE_LIMIT = RateLimit("create_invite", count=60, minutes=10)
LIFETIMES = {
    InviteExpiry.THIRTY_MINUTES: timedelta(minutes=30),
    InviteExpiry.ONE_DAY: timedelta(days=1),
    InviteExpiry.SEVEN_DAYS: timedelta(days=7),
    InviteExpiry.NEVER: None,
}


def create_invite(user_id: str, community_id: str, limits: InviteLimits) -> InviteSchema:
    enforce_rate_limit(CREATE_INVITE_LIMIT, user_id)
    access = lock_community_access(user_id, community_id)
    require_community_permission(access, Permission.CREATE_INVITE)
    invite = Invite(community_id=community_id, creator_id=user_id)
    apply_limits(invite, limits)
    db.session.add(invite)
    db.session.flush()
    return InviteSchema.model_validate(invite)


def update_invite(
    user_id: str, community_id: str, invite_id: str, limits: InviteLimits
) -> InviteSchema:
    """Change the limits of the user's own invite. The new lifetime starts now."""
    access = lock_community_access(user_id, community_id)
    require_community_permission(access, Permission.CREATE_INVITE)
    invite = get_managed_invite(access, invite_id)
    if invite.creator_id != user_id:
        raise NotFoundError(f"user {user_id} did not create invite {invite_id}")
    if limits.max_uses is not None and limits.max_uses <= invite.uses:
        raise InviteLimitTooLowError(f"maxUses must exceed {invite.uses}, got {limits.max_uses}")
    apply_limits(invite, limits)
    return InviteSchema.model_validate(invite)


def revoke_invite(user_id: str, community_id: str, invite_id: str) -> None:
    access = lock_community_access(user_id, community_id)
    invite = get_managed_invite(access, invite_id)
    record_audit_entry(access, AuditAction.INVITE_REVOKE, target_user_id=invite.creator_id)
    db.session.delete(invite)


def list_invites(user_id: str, community_id: str, query: PageQuery) -> InvitePage:
    statement = select_managed_invites(get_community_access(user_id, community_id))
    invites, next_cursor = fetch_newest_page(statement, Invite.id, query)
    return InvitePage(
        items=[InviteSchema.model_validate(invite) for invite in invites],
        total_count=count_rows(statement),
        next_cursor=next_cursor,
    )


def apply_limits(invite: Invite, limits: InviteLimits) -> None:
    lifetime = LIFETIMES[limits.expiry]
    invite.expires_at = get_utc_now() + lifetime if lifetime else None
    invite.max_uses = limits.max_uses


def select_managed_invites(access: CommunityAccess) -> Select[Invite]:
    """Members with `kick` or `ban` manage every usable invite, and others only their own."""
    statement = select(Invite).where(
        Invite.community_id == access.community.id, build_usable_condition()
    )
    if access.permissions & {Permission.KICK, Permission.BAN}:
        return statement
    require_community_permission(access, Permission.CREATE_INVITE)
    return statement.where(Invite.creator_id == access.user_id)


def get_managed_invite(access: CommunityAccess, invite_id: str) -> Invite:
    invite = db.session.scalar(select_managed_invites(access).where(Invite.id == invite_id))
    if invite is None:
        raise NotFoundError(f"invite {invite_id} not found")
    return invite
