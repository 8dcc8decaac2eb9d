"""Reads a community's members as one viewer sees them."""

from collections import Counter
from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Row,
    Select,
    Text,
    and_,
    case,
    func,
    literal,
    or_,
    select,
    true,
    tuple_,
)

from veranda.channels.access import (
    build_active_timeout_condition,
    list_channel_access,
)
from veranda.channels.models import Channel
from veranda.communities.access import CommunityAccess, get_community_access
from veranda.communities.models import Membership, Timeout
from veranda.communities.schemas import MemberGroup, MemberListQuery, MemberPage, MemberSchema
from veranda.core.database import db, is_any_of
from veranda.core.errors import NotFoundError
from veranda.core.pagination import count_rows, split_page
from veranda.presence.service import build_online_condition
from veranda.privacy.policy import build_admission_condition
from veranda.roles.permissions import Permission, PermissionRules, compute_permissions
from veranda.search.names import build_name_condition
from veranda.users.models import User
from veranda.users.schemas import UserSummary

# An online member's rank is minus the position of their highest role, so it is at most 0.
OFFLINE_RANK = 1

sort_name = func.lower(func.coalesce(Membership.nickname, User.display_name)).label("sort_name")


def list_members(viewer_id: str, community_id: str, query: MemberListQuery) -> MemberPage:
    """Return a page ordered by group and then by name."""
    access = get_community_access(viewer_id, community_id)
    matches = select_member_ids(access).where(*build_filters(access, query))
    online_keys = db.session.execute(
        select_sort_keys(matches, build_online_rank(access), query.cursor).where(
            build_visibly_online_condition(viewer_id)
        )
    ).all()
    keys = [key for key in online_keys if key.is_after_cursor]
    # Most members are offline, and are sorted only for a page that reaches them.
    if len(keys) <= query.limit:
        keys += fetch_offline_keys(matches, [key.user_id for key in online_keys], query)
    page, next_cursor = split_page(
        keys, query.limit, lambda key: f"{key.rank}:{key.user_id}:{key.sort_name}"
    )
    counts_by_rank = Counter(key.rank for key in online_keys)
    counts_by_rank[OFFLINE_RANK] = count_rows(matches) - len(online_keys)
    return MemberPage(
        items=fetch_members(access, [key.user_id for key in page]),
        groups=serialize_groups(access, counts_by_rank),
        next_cursor=next_cursor,
    )


def list_members_by_ids(
    viewer_id: str, community_id: str, user_ids: Collection[str]
) -> list[MemberSchema]:
    """Users who are not members are omitted."""
    return fetch_members(get_community_access(viewer_id, community_id), sorted(set(user_ids)))


def count_online_members(access: CommunityAccess) -> int:
    return count_rows(
        select_member_ids(access).where(build_visibly_online_condition(access.user_id))
    )


def select_member_ids(access: CommunityAccess) -> Select[str]:
    # PostgreSQL omits an outer join from a query that does not use its columns.
    return (
        select(Membership.user_id)
        .select_from(Membership)
        .outerjoin(User, User.id == Membership.user_id)
        .where(Membership.community_id == access.community.id)
    )


def select_sort_keys(
    member_ids: Select[str], rank: ColumnElement[int], cursor: str | None
) -> Select[int, str, str, bool]:
    key = (rank.label("rank"), sort_name, Membership.user_id)
    is_after_cursor: ColumnElement[bool] = true()
    if cursor:
        last_rank, last_id, last_name = cursor.split(":", maxsplit=2)
        is_after_cursor = tuple_(*key) > (int(last_rank), last_name, last_id)
    return member_ids.with_only_columns(*key, is_after_cursor.label("is_after_cursor")).order_by(
        *key
    )


def fetch_offline_keys(
    member_ids: Select[str], online_ids: list[str], query: MemberListQuery
) -> Sequence[Row[int, str, str, bool]]:
    keys = select_sort_keys(member_ids, literal(OFFLINE_RANK), query.cursor)
    # PostgreSQL hashes a subquery, but would search an array parameter once for each row.
    is_offline = Membership.user_id.not_in(select(func.unnest(literal(online_ids, ARRAY(Text)))))
    statement = keys.where(is_offline, keys.selected_columns.is_after_cursor)
    return db.session.execute(statement.limit(query.limit + 1)).all()


def build_online_rank(access: CommunityAccess) -> ColumnElement[int]:
    return case(
        *((Membership.role_ids.any_() == role.id, -role.position) for role in access.roles), else_=0
    )


def fetch_members(access: CommunityAccess, user_ids: list[str]) -> list[MemberSchema]:
    """Return the members among `user_ids`, in that order."""
    rows = db.session.execute(
        select(Membership, User, Timeout.ends_at, build_visibly_online_condition(access.user_id))
        .select_from(Membership)
        .join(User, User.id == Membership.user_id)
        .outerjoin(Timeout, build_active_timeout_condition())
        .where(Membership.community_id == access.community.id, is_any_of(User.id, user_ids))
    ).all()
    members = {row.User.id: serialize_member(access, *row) for row in rows}
    return [members[user_id] for user_id in user_ids if user_id in members]


def build_visibly_online_condition(viewer_id: str) -> ColumnElement[bool]:
    is_admitted = build_admission_condition(
        User.profile_visible_to, viewer_id, is_fellow_member=True
    )
    return and_(build_online_condition(User.id), or_(User.id == viewer_id, is_admitted))


def build_filters(access: CommunityAccess, query: MemberListQuery) -> list[ColumnElement[bool]]:
    filters = []
    if search := query.search.removeprefix("@"):
        names = (Membership.nickname, User.display_name, User.username)
        filters.append(or_(*(build_name_condition(name, search) for name in names)))
    if query.role_id and not access.get_role(query.role_id).is_everyone:
        filters.append(Membership.role_ids.any_() == query.role_id)
    if query.channel_id:
        channels = list_channel_access(
            access.user_id,
            Channel.id == query.channel_id,
            Channel.community_id == access.community.id,
        )
        if not channels:
            raise NotFoundError(f"channel {query.channel_id} not found")
        filters.append(build_viewer_condition(channels[0].rules))
    return filters


def build_viewer_condition(rules: PermissionRules) -> ColumnElement[bool]:
    """Match the members who may view the channel that has `rules`."""
    role_sets = db.session.scalars(
        select(Membership.role_ids).filter_by(community_id=rules.community_id).distinct()
    )
    denied_role_sets = [
        role_ids
        for role_ids in role_sets
        if Permission.VIEW_CHANNEL not in compute_permissions(rules, role_ids)
    ]
    return or_(Membership.user_id == rules.owner_id, Membership.role_ids.not_in(denied_role_sets))


def serialize_groups(access: CommunityAccess, counts_by_rank: Counter[int]) -> list[MemberGroup]:
    role_ids_by_rank = {-role.position: role.id for role in access.roles if not role.is_everyone}
    return [
        MemberGroup(
            role_id=role_ids_by_rank.get(rank),
            is_online=rank != OFFLINE_RANK,
            member_count=member_count,
        )
        for rank, member_count in sorted(counts_by_rank.items())
        if member_count > 0
    ]


def serialize_member(
    access: CommunityAccess,
    membership: Membership,
    user: User,
    timeout_until: datetime | None,
    is_online: bool,
) -> MemberSchema:
    return MemberSchema(
        user=UserSummary.model_validate(user),
        nickname=membership.nickname,
        role_ids=[role.id for role in access.roles if role.id in membership.role_ids],
        timeout_until=timeout_until,
        joined_at=membership.joined_at,
        is_online=is_online,
        is_below_viewer=access.outranks_member(membership),
    )
