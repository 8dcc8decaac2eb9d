from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from veranda.channels.schemas import ChannelSchema
from veranda.core.ids import ID_PATTERN
from veranda.core.schemas import DEFAULT_PAGE_SIZE, Id, PageSize, RequestSchema, Schema
from veranda.roles.permissions import Permission
from veranda.roles.schemas import RoleSchema
from veranda.users.schemas import DisplayName, UserSummary

CommunityName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=2, max_length=100)
]
# `<group rank>:<user id>:<sort name>` of the previous page's last member.
MemberCursor = Annotated[
    str, StringConstraints(pattern=f"^-?[0-9]{{1,3}}:{ID_PATTERN}:", max_length=200)
]


class CommunityNameRequest(RequestSchema):
    name: CommunityName


class TransferOwnershipRequest(RequestSchema):
    user_id: Id


class NicknameRequest(RequestSchema):
    nickname: DisplayName | None


class MemberListQuery(RequestSchema):
    search: Annotated[str, StringConstraints(strip_whitespace=True, max_length=100)] = ""
    role_id: Id | None = None
    # Restricts the list to the members who may view this channel.
    channel_id: Id | None = None
    cursor: MemberCursor | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class CommunitySummary(Schema):
    id: str
    name: str
    icon_url: str | None
    owner_id: str
    created_at: datetime


class CommunityList(Schema):
    items: list[CommunitySummary]


class CommunitySchema(CommunitySummary):
    """A community as one member sees it, with that member's permissions and timeout."""

    member_count: int
    online_count: int
    # Highest first, so @everyone is last.
    roles: list[RoleSchema]
    # In display order, with each category's channels together.
    channels: list[ChannelSchema]
    permissions: list[Permission]
    nickname: str | None
    timeout_until: datetime | None


class MemberSchema(Schema):
    user: UserSummary
    nickname: str | None
    # Highest first, without @everyone.
    role_ids: list[str]
    timeout_until: datetime | None
    joined_at: datetime
    # False also when the member's profile is hidden from the viewer.
    is_online: bool
    # Whether the hierarchy lets the viewer act on this member.
    is_below_viewer: bool


class MemberList(Schema):
    items: list[MemberSchema]


class MemberGroup(Schema):
    """Online members are grouped by their highest role. Offline members form one group."""

    role_id: str | None
    is_online: bool
    member_count: int


class MemberPage(Schema):
    items: list[MemberSchema]
    # Counts every member who matches the query, not only this page.
    groups: list[MemberGroup]
    next_cursor: str | None
