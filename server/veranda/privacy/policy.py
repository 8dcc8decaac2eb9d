"""Who may reach whom. The rules are SQL conditions, so they filter one user or thousands."""

from collections import defaultdict
from collections.abc import Collection
from functools import cache

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    and_,
    bindparam,
    exists,
    func,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import InstrumentedAttribute, aliased

from veranda.communities.models import Membership
from veranda.core.database import IdExpression, db, is_any_of, is_any_of_parameter
from veranda.core.prebuilt import fetch_rows, fetch_scalar, fetch_scalars
from veranda.friends.models import Friendship, FriendshipStatus, build_pair_condition
from veranda.privacy.errors import PrivacyRefusedError
from veranda.privacy.models import Block
from veranda.users.models import IS_ACTIVE_USER, PrivacyLevel, User

# `User.dm_from`, `User.call_from` or `User.profile_visible_to`.
PrivacySetting = InstrumentedAttribute[PrivacyLevel]


def build_block_condition(first_id: IdExpression, second_id: IdExpression) -> ColumnElement[bool]:
    """True when either user has blocked the other."""
    # A subquery for each direction lets the planner hash it. An OR inside one would not.
    block_exists = exists().correlate_except(Block)
    return or_(
        block_exists.where(Block.blocker_id == first_id, Block.blocked_id == second_id),
        block_exists.where(Block.blocker_id == second_id, Block.blocked_id == first_id),
    )


def build_admission_condition(
    setting: PrivacySetting, actor_id: IdExpression, *, is_fellow_member: bool = False
) -> ColumnElement[bool]:
    """True for each active `User` row whose `setting` and blocks admit `actor_id`.

    Pass `is_fellow_member` if every row is known to share a community with the actor.
    """
    is_friend = (
        exists()
        .where(
            build_pair_condition(User.id, actor_id), Friendship.status == FriendshipStatus.ACCEPTED
        )
        .correlate_except(Friendship)
    )
    actor_membership = aliased(Membership)
    shares_community = (
        exists()
        .where(
            Membership.user_id == User.id,
            actor_membership.user_id == actor_id,
            actor_membership.community_id == Membership.community_id,
        )
        .correlate_except(Membership, actor_membership)
    )
    return and_(
        IS_ACTIVE_USER,
        ~build_block_condition(User.id, actor_id),
        or_(
            setting == PrivacyLevel.EVERYONE,
            and_(
                setting == PrivacyLevel.FRIENDS_MEMBERS,
                true() if is_fellow_member else shares_community,
            ),
            and_(setting != PrivacyLevel.NOBODY, is_friend),
        ),
    )


def filter_admitting_user_ids(
    setting: PrivacySetting, user_ids: Collection[str], actor_id: str
) -> set[str]:
    return set(
        db.session.scalars(
            select(User.id).where(
                is_any_of(User.id, user_ids), build_admission_condition(setting, actor_id)
            )
        )
    )


@cache
def select_admission(setting: PrivacySetting) -> Select[bool]:
    is_admitted = build_admission_condition(setting, bindparam("actor_id"))
    return select(is_admitted).where(User.id == bindparam("user_id"))


def require_admission(setting: PrivacySetting, user_id: str, actor_id: str) -> None:
    if not fetch_scalar(select_admission(setting), user_id=user_id, actor_id=actor_id):
        raise PrivacyRefusedError(f"{setting.key} of user {user_id} does not admit {actor_id}")


def select_hidden_user_ids(viewer_id: IdExpression) -> CompoundSelect[str]:
    """Select the users whom a block, in either direction, hides from `viewer_id`."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id),
    )


SELECT_HIDDEN_USER_IDS = select_hidden_user_ids(bindparam("user_id"))
# The same ids as an array column, for a statement that has a `user_id` parameter.
HIDDEN_USER_IDS = func.array(SELECT_HIDDEN_USER_IDS.scalar_subquery()).label("hidden_user_ids")
SELECT_BLOCKS = select(Block.blocker_id, Block.blocked_id).where(
    is_any_of_parameter(Block.blocker_id, "user_ids")
    | is_any_of_parameter(Block.blocked_id, "user_ids")
)


def get_hidden_user_ids(viewer_id: str) -> set[str]:
    return set(fetch_scalars(SELECT_HIDDEN_USER_IDS, user_id=viewer_id))


def get_hidden_user_ids_by_viewer(user_ids: Collection[str]) -> dict[str, set[str]]:
    """Map each viewer who has a block with any of `user_ids` to the users hidden from them."""
    hidden_ids_by_viewer = defaultdict(set)
    for blocker_id, blocked_id in fetch_rows(SELECT_BLOCKS, user_ids=list(user_ids)):
        hidden_ids_by_viewer[blocker_id].add(blocked_id)
        hidden_ids_by_viewer[blocked_id].add(blocker_id)
    return dict(hidden_ids_by_viewer)
