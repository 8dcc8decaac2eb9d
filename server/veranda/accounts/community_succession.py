"""Takes a deleted user out of a community, which they may own."""

from collections.abc import Mapping

from sqlalchemy import any_, func, select

from veranda.communities.access import lock_community_access
from veranda.communities.membership import remove_member
from veranda.communities.models import Membership
from veranda.communities.service import delete_community, transfer_ownership
from veranda.core.database import db
from veranda.roles.models import Role
from veranda.users.models import User


def remove_deleted_member(
    user_id: str, community_id: str, new_owner_ids: Mapping[str, str | None]
) -> None:
    access = lock_community_access(user_id, community_id)
    if access.is_owner:
        new_owner_id = choose_new_owner_id(community_id, new_owner_ids)
        if new_owner_id is None:
            delete_community(user_id, community_id, access.community.name)
            return
        transfer_ownership(user_id, community_id, new_owner_id)
    remove_member(community_id, user_id)


def choose_new_owner_id(community_id: str, new_owner_ids: Mapping[str, str | None]) -> str | None:
    """Return None if the owner chose deletion, or nobody else is a member.

    When the owner made no choice, or the chosen member has left, the member with the highest role
    is chosen, and among equals the one who joined first.
    """
    chosen_id = new_owner_ids.get(community_id)
    if chosen_id is None and community_id in new_owner_ids:
        return None
    highest_position = select(func.max(Role.position)).where(Role.id == any_(Membership.role_ids))
    return db.session.scalar(
        select(User.id)
        .join(Membership)
        .where(Membership.community_id == community_id, User.deleted_at.is_(None))
        .order_by(
            User.suspended_at.is_not(None),
            (User.id == chosen_id).desc(),
            highest_position.scalar_subquery().desc().nulls_last(),
            Membership.joined_at,
        )
        .limit(1)
    )
