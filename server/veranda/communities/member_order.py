"""Orders members: those online by their highest role, then those offline, each group by name."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import Select, case, func, select, true, tuple_, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by

from veranda.communities.models import Membership
from veranda.core.database import db
from veranda.roles.models import Role
from veranda.users.models import User

# An online member's rank is minus the position of their highest role, so it is at most 0.
OFFLINE_RANK = 1


class SortKey(NamedTuple):
    rank: int
    name: str
    user_id: str


def format_cursor(key: SortKey) -> str:
    return f"{key.rank}:{key.user_id}:{key.name}"


def parse_cursor(cursor: str) -> SortKey:
    rank, user_id, name = cursor.split(":", maxsplit=2)
    return SortKey(int(rank), name, user_id)


def fetch_online_keys(
    members: Select[str], roles: Sequence[Role], last_key: SortKey | None, key_count: int
) -> tuple[list[SortKey], dict[int, int]]:
    """Return the first `key_count` keys after `last_key`, and the size of each rank's group."""
    rank = case(
        *((Membership.role_ids.any_() == role.id, -role.position) for role in roles), else_=0
    )
    name = func.lower(func.coalesce(Membership.nickname, User.display_name))
    key = members.with_only_columns(rank.label("rank"), name.label("name"), User.id).subquery().c
    is_after_cursor = tuple_(*key) > tuple(last_key) if last_key else true()
    name_array, id_array = (
        func.array_agg(aggregate_order_by(value, key.name, key.id)).filter(is_after_cursor)
        for value in (key.name, key.id)
    )
    groups = db.session.execute(
        select(key.rank, func.count(), name_array[1:key_count], id_array[1:key_count])
        .group_by(key.rank)
        .order_by(key.rank)
    )
    keys: list[SortKey] = []
    counts_by_rank = {}
    for group_rank, member_count, names, user_ids in groups:
        counts_by_rank[group_rank] = member_count
        if user_ids:
            keys += (SortKey(group_rank, *pair) for pair in zip(names, user_ids, strict=True))
    return keys[:key_count], counts_by_rank


def fetch_offline_keys(
    members: Select[str], last_key: SortKey | None, key_count: int
) -> list[SortKey]:
    """Merge the indexes of nicknames and display names, so that no page sorts every member."""
    branches = []
    for has_name, name, user_id in [
        (Membership.nickname.is_not(None), func.lower(Membership.nickname), Membership.user_id),
        (Membership.nickname.is_(None), func.lower(User.display_name), User.id),
    ]:
        branch = members.with_only_columns(name.label("name"), user_id.label("id"))
        branches.append(
            branch.where(has_name, tuple_(name, user_id) > get_offline_bound(last_key))
            .order_by(name, user_id)
            .limit(key_count)
        )
    rows = db.session.execute(union_all(*branches).order_by("name", "id").limit(key_count))
    return [SortKey(OFFLINE_RANK, *row) for row in rows]


def get_offline_bound(last_key: SortKey | None) -> tuple[str, str]:
    """Return the name and user id after which the page's offline members start."""
    if last_key and last_key.rank >= OFFLINE_RANK:
        return last_key.name, last_key.user_id
    return "", ""
