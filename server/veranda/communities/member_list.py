"""Reads a community's members as one viewer sees them."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, case, func, or_, select, tuple_

from veranda.channels.access import (
    build_active_timeout_condition,
    list_channel_access,
    list_viewer_ids,
)
from veranda.channels.models import Channel
from veranda.communities.access import CommunityAccess, get_community_access
from veranda.communities.models import Membership, Timeout
from veranda.communities.schemas import MemberGroup, MemberListQuery, MemberPage, MemberSchema
from veranda.core.database import db, is_any_of
from veranda.core.errors import NotFoundError
from veranda.core.pagination import split_page
from veranda.presence.service import build_online_condition
from veranda.privacy.policy import build_admission_condition
from veranda.roles.models import Role
from veranda.search.names import build_name_condition
from veranda.users.models import User
from veranda.users.schemas import UserSummary

# An online member's rank is minus the position of their highest role, so it is at most 0.
OFFLINE_RANK = 1

sort_name = func.lower(func.coalesce(Membership.nickname, User.display_name)).label("sort_name")


def list_members(viewer_id: str, community_id: str, query: MemberListQuery) -> MemberPage:
    """Return a page ordered by group and then by name."""
    access = get_community_access(viewer_id, community_id)
    rank = build_group_rank(viewer_id).label("rank")
    matches = select_members(access).where(*build_filters(access, query))
    statement = matches.add_columns(rank, sort_name).order_by(rank, sort_name, User.id)
    if query.cursor:
        last_rank, last_id, last_name = query.cursor.split(":", maxsplit=2)
        statement = statement.where(
            tuple_(rank, sort_name, User.id) > (int(last_rank), last_name, last_id)
        )
    rows, next_cursor = split_page(
        db.session.execute(statement.limit(query.limit + 1)).all(),
        query.limit,
        lambda row: f"{row.rank}:{row.User.id}:{row.sort_name}",
    )
    return MemberPage(
        items=[
            serialize_member(access, row.Membership, row.User, row.ends_at, row.is_online)
            for row in rows
        ],
        groups=count_groups(access, matches.with_only_columns(rank)),
        next_cursor=next_cursor,
    )


def list_members_by_ids(
    viewer_id: str, community_id: str, user_ids: Collection[str]
) -> list[MemberSchema]:
    """Users who are not members are omitted."""
    access = get_community_access(viewer_id, community_id)
    rows = db.session.execute(
        select_members(access).where(is_any_of(User.id, user_ids)).order_by(User.id)
    )
    return [serialize_member(access, *row) for row in rows]


def count_members(access: CommunityAccess) -> tuple[int, int]:
    """Return the number of members, and of those whom the viewer sees as online."""
    online_count = func.count().filter(build_visibly_online_condition(access.user_id))
    statement = select_members(access).with_only_columns(func.count(), online_count)
    return db.session.execute(statement).one()


def select_members(access: CommunityAccess) -> Select[Membership, User, datetime, bool]:
    is_online = build_visibly_online_condition(access.user_id).label("is_online")
    return (
        select(Membership, User, Timeout.ends_at, is_online)
        .select_from(Membership)
        .join(User, User.id == Membership.user_id)
        .outerjoin(Timeout, build_active_timeout_condition())
        .where(Membership.community_id == access.community.id)
    )


def build_visibly_online_condition(viewer_id: str) -> ColumnElement[bool]:
    return and_(
        build_online_condition(User.id),
        or_(User.id == viewer_id, build_admission_condition(User.profile_visible_to, viewer_id)),
    )


def build_group_rank(viewer_id: str) -> ColumnElement[int]:
    highest_position = (
        select(func.coalesce(func.max(Role.position), 0))
        .where(Role.id == Membership.role_ids.any_())
        .scalar_subquery()
    )
    return case((build_visibly_online_condition(viewer_id), -highest_position), else_=OFFLINE_RANK)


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
        filters.append(is_any_of(User.id, list_viewer_ids(channels[0].rules)))
    return filters


def count_groups(access: CommunityAccess, member_ranks: Select[int]) -> list[MemberGroup]:
    rank = member_ranks.subquery().c.rank
    role_ids_by_rank = {-role.position: role.id for role in access.roles if not role.is_everyone}
    rows = db.session.execute(select(rank, func.count()).group_by(rank).order_by(rank))
    return [
        MemberGroup(
            role_id=role_ids_by_rank.get(group_rank),
            is_online=group_rank != OFFLINE_RANK,
            member_count=member_count,
        )
        for group_rank, member_count in rows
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
