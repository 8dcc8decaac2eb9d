"""Orders members: those online by their highest role, then those offline, each group by name.

A member's name is in `memberships` or in `users`, each with its own index. The functions here
therefore take `branches`: a statement for each table, with the columns `name` and `id`.
"""

from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import Select, case, func, select, true, tuple_, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by

from veranda.communities.models import Membership
from veranda.core.database import db
from veranda.roles.models import Role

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
    branches: list[Select[str, str]],
    roles: Sequence[Role],
    last_key: SortKey | None,
    key_count: int,
) -> tuple[list[SortKey], dict[int, int]]:
    """Return the first `key_count` keys after `last_key`, and the size of each rank's group."""
    role_ranks = [(Membership.role_ids.any_() == role.id, -role.position) for role in roles]
    rank = case(*role_ranks, else_=0).label("rank")
    key = union_all(*(branch.add_columns(rank) for branch in branches)).subquery().c
    is_after_cursor = tuple_(key.rank, key.name, key.id) > tuple(last_key) if last_key else true()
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
    branches: list[Select[str, str]], last_key: SortKey | None, row_limit: int | None
) -> list[SortKey]:
    """Return the keys after `last_key`. Reads only `row_limit` matches of each branch's index."""
    if last_key and last_key.rank >= OFFLINE_RANK:
        bound = (last_key.name, last_key.user_id)
        branches = [branch.where(tuple_(*branch.selected_columns) > bound) for branch in branches]
    pages = union_all(*(branch.order_by("name", "id").limit(row_limit) for branch in branches))
    rows = db.session.execute(pages.order_by("name", "id").limit(row_limit))
    return [SortKey(OFFLINE_RANK, *row) for row in rows]
