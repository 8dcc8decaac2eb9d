from sqlalchemy import func, select

from veranda.communities.access import (
    get_membership,
    lock_community,
    lock_community_access,
)
from veranda.communities.changes import (
    access_changed,
    publish_access_change,
    publish_member_count,
    publish_member_update,
)
from veranda.communities.errors import OwnerCannotLeaveError, TooManyCommunitiesError
from veranda.communities.events import CommunityRemoveEvent, CommunityUpdateEvent
from veranda.communities.models import Membership
from veranda.core.database import db
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.realtime.events import publish_event
from veranda.sync.schemas import SyncRequiredEvent
from veranda.users.service import lock_users

MAX_COMMUNITIES_PER_USER = 100
NICKNAME_LIMIT = RateLimit("set_nickname", count=20, minutes=10)


def add_member(community_id: str, user_id: str) -> bool:
    """Return False if the user is already a member. The caller authorizes the join."""
    lock_community(community_id)
    lock_users([user_id])
    if db.session.get(Membership, (community_id, user_id)):
        return False
    community_count = db.session.execute(
        select(func.count()).where(Membership.user_id == user_id)
    ).scalar_one()
    if community_count >= MAX_COMMUNITIES_PER_USER:
        raise TooManyCommunitiesError(f"user {user_id} is in {community_count} communities")
    db.session.add(Membership(community_id=community_id, user_id=user_id))
    publish_access_change(community_id, user_id)
    publish_member_count(community_id)
    return True


def remove_member(community_id: str, user_id: str) -> None:
    """The caller authorizes the removal, and never passes the owner."""
    lock_community(community_id)
    db.session.delete(get_membership(community_id, user_id))
    db.session.flush()
    access_changed.send(community_id, user_id=user_id)
    publish_event(CommunityRemoveEvent(community_id=community_id), [user_id])
    publish_event(SyncRequiredEvent(), [user_id])
    publish_member_update(community_id, user_id)
    publish_member_count(community_id)


def leave_community(user_id: str, community_id: str) -> None:
    if lock_community_access(user_id, community_id).is_owner:
        raise OwnerCannotLeaveError(f"transfer or delete community {community_id} first")
    remove_member(community_id, user_id)


def set_nickname(user_id: str, community_id: str, nickname: str | None) -> None:
    enforce_rate_limit(NICKNAME_LIMIT, user_id)
    lock_community_access(user_id, community_id).membership.nickname = nickname
    publish_event(CommunityUpdateEvent(community_id=community_id), [user_id])
    publish_member_update(community_id, user_id)
