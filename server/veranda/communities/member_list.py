"""Reads a community's members as one viewer sees them."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, func, or_, select, union_all

from veranda.channels.access import (
    build_active_timeout_condition,
    list_channel_access,
)
from veranda.channels.models import Channel
from veranda.communities.access import CommunityAccess, get_community_access
from veranda.communities.member_order import (
    OFFLINE_RANK,
    fetch_offline_keys,
    fetch_online_keys,
    format_cursor,
    parse_cursor,
)
from veranda.communities.models import Membership, Timeout
from veranda.communities.schemas import MemberGroup, MemberListQuery, MemberPage, MemberSchema
from veranda.core.database import db, disable_generic_plans, is_any_of
from veranda.core.errors import NotFoundError
from veranda.core.pagination import count_rows, split_page
from veranda.presence.service import build_online_condition
from veranda.privacy.policy import build_admission_condition
from veranda.roles.permissions import Permission, PermissionRules, compute_permissions
from veranda.search.names import build_name_condition
from veranda.users.models import User
from veranda.users.schemas import UserSummary

# Up to this many matches are sorted. With a LIMIT, PostgreSQL may read a whole index to find them.
MAX_SORTED_MEMBER_COUNT = 300


def list_members(viewer_id: str, community_id: str, query: MemberListQuery) -> MemberPage:
    """Return a page ordered by group and then by name."""
    access = get_community_access(viewer_id, community_id)
    disable_generic_plans()
    members = select_member_ids(access).where(*build_filters(access, query))
    search_text = query.search.removeprefix("@")
    branches = select_name_branches(members, search_text)
    member_count = count_rows(
        select(union_all(*branches).subquery().c.id) if search_text else members
    )
    is_online = build_visibly_online_condition(viewer_id)
    last_key = parse_cursor(query.cursor) if query.cursor else None
    key_count = query.limit + 1
    keys, counts_by_rank = fetch_online_keys(
        [branch.where(is_online) for branch in branches], access.roles, last_key, key_count
    )
    counts_by_rank[OFFLINE_RANK] = member_count - sum(counts_by_rank.values())
    if len(keys) < key_count and counts_by_rank[OFFLINE_RANK] > 0:
        # A member who has just disconnected must not be on the page twice.
        is_offline = ~is_online & ~is_any_of(User.id, [key.user_id for key in keys])
        row_limit = key_count if member_count > MAX_SORTED_MEMBER_COUNT else None
        keys += fetch_offline_keys(
            [branch.where(is_offline) for branch in branches], last_key, row_limit
        )
    page, next_cursor = split_page(keys, query.limit, format_cursor)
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
    disable_generic_plans()
    return count_rows(
        select_member_ids(access).join(User).where(build_visibly_online_condition(access.user_id))
    )


def select_member_ids(access: CommunityAccess) -> Select[str]:
    return select(Membership.user_id).where(Membership.community_id == access.community.id)


def select_name_branches(members: Select[str], search_text: str) -> list[Select[str, str]]:
    """Select the sort name and id of the matching `members` with a nickname, and without one."""
    members = members.join_from(Membership, User)
    by_nickname = members.where(Membership.nickname.is_not(None)).with_only_columns(
        func.lower(Membership.nickname).label("name"), Membership.user_id.label("id")
    )
    by_display_name = members.where(Membership.nickname.is_(None)).with_only_columns(
        func.lower(User.display_name).label("name"), User.id.label("id")
    )
    if not search_text:
        return [by_nickname, by_display_name]
    user_matches = build_name_condition(User.search_name, search_text)
    nickname_matches = build_name_condition(Membership.search_name, search_text)
    return [by_nickname.where(user_matches | nickname_matches), by_display_name.where(user_matches)]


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


def serialize_groups(access: CommunityAccess, counts_by_rank: dict[int, int]) -> list[MemberGroup]:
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
