"""Timeouts, kicks and bans."""

from datetime import timedelta

from sqlalchemy import delete, select

from veranda.audit.models import AuditAction
from veranda.audit.service import record_audit_entry
from veranda.communities.access import (
    CommunityAccess,
    get_community_access,
    get_membership,
    lock_community_access,
    require_community_permission,
    require_member_below,
)
from veranda.communities.changes import publish_access_change
from veranda.communities.membership import remove_member
from veranda.communities.models import Membership, Timeout
from veranda.core.background import enqueue_task
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.core.pagination import PageQuery, count_rows, fetch_newest_page
from veranda.invites.models import Invite
from veranda.moderation.messages import purge_messages
from veranda.moderation.models import Ban
from veranda.moderation.schemas import BanPage, BanSchema
from veranda.moderation.tasks import repeat_purge
from veranda.roles.permissions import Permission
from veranda.users.service import get_user

REPEAT_PURGE_DELAY_SECONDS = 3


def time_out_member(
    actor_id: str, community_id: str, user_id: str, timeout_minutes: int, reason: str
) -> None:
    access = authorize_sanction(actor_id, community_id, user_id, Permission.TIMEOUT)
    ends_at = get_utc_now() + timedelta(minutes=timeout_minutes)
    db.session.merge(Timeout(community_id=community_id, user_id=user_id, ends_at=ends_at))
    record_audit_entry(access, AuditAction.MEMBER_TIMEOUT, target_user_id=user_id, reason=reason)
    publish_access_change(community_id, user_id)


def remove_timeout(actor_id: str, community_id: str, user_id: str) -> None:
    access = authorize_sanction(actor_id, community_id, user_id, Permission.TIMEOUT)
    if timeout := db.session.get(Timeout, (community_id, user_id)):
        db.session.delete(timeout)
        record_audit_entry(access, AuditAction.MEMBER_TIMEOUT_REMOVE, target_user_id=user_id)
        publish_access_change(community_id, user_id)


def kick_member(actor_id: str, community_id: str, user_id: str, reason: str) -> None:
    access = authorize_sanction(actor_id, community_id, user_id, Permission.KICK)
    remove_member(community_id, user_id)
    delete_created_invites(community_id, user_id)
    record_audit_entry(access, AuditAction.MEMBER_KICK, target_user_id=user_id, reason=reason)


def ban_user(actor_id: str, community_id: str, user_id: str, purge_hours: int, reason: str) -> None:
    """The user need not be a member, so leaving does not evade a ban."""
    access = lock_community_access(actor_id, community_id)
    require_community_permission(access, Permission.BAN)
    user = get_user(user_id)
    if membership := db.session.get(Membership, (community_id, user_id)):
        require_member_below(access, membership)
        remove_member(community_id, user_id)
    delete_created_invites(community_id, user_id)
    if find_ban(community_id, user_id) is None:
        ban = Ban(community_id=community_id, user=user, moderator_id=actor_id, reason=reason)
        db.session.add(ban)
    record_audit_entry(access, AuditAction.MEMBER_BAN, target_user_id=user_id, reason=reason)
    if purge_hours:
        since = get_utc_now() - timedelta(hours=purge_hours)
        purge_messages(community_id, user_id, since)
        signature = repeat_purge.s(community_id, user_id, since.isoformat())
        enqueue_task(signature, REPEAT_PURGE_DELAY_SECONDS)


def unban_user(actor_id: str, community_id: str, user_id: str) -> None:
    access = lock_community_access(actor_id, community_id)
    require_community_permission(access, Permission.BAN)
    if ban := find_ban(community_id, user_id):
        db.session.delete(ban)
        record_audit_entry(access, AuditAction.MEMBER_UNBAN, target_user_id=user_id)


def list_bans(viewer_id: str, community_id: str, query: PageQuery) -> BanPage:
    require_community_permission(get_community_access(viewer_id, community_id), Permission.BAN)
    statement = select(Ban).filter_by(community_id=community_id)
    bans, next_cursor = fetch_newest_page(statement, Ban.id, query)
    return BanPage(
        items=[BanSchema.model_validate(ban) for ban in bans],
        total_count=count_rows(statement),
        next_cursor=next_cursor,
    )


def find_ban(community_id: str, user_id: str) -> Ban | None:
    return db.session.scalar(select(Ban).filter_by(community_id=community_id, user_id=user_id))


def authorize_sanction(
    actor_id: str, community_id: str, user_id: str, permission: Permission
) -> CommunityAccess:
    access = lock_community_access(actor_id, community_id)
    require_community_permission(access, permission)
    require_member_below(access, get_membership(community_id, user_id))
    return access


def delete_created_invites(community_id: str, user_id: str) -> None:
    """Prevent a removed member from rejoining, or admitting others, with their own invites."""
    db.session.execute(delete(Invite).filter_by(community_id=community_id, creator_id=user_id))
