from datetime import datetime

from veranda.core.schemas import RequestSchema, Schema
from veranda.friends.models import FriendshipStatus
from veranda.realtime.events import ServerEvent
from veranda.users.schemas import Username, UserSummary


class FriendRequest(RequestSchema):
    username: Username


class FriendshipSchema(Schema):
    id: str
    requester_id: str
    addressee_id: str
    status: FriendshipStatus
    created_at: datetime
    other_user: UserSummary


class FriendshipPage(Schema):
    items: list[FriendshipSchema]
    next_cursor: str | None


class FriendshipUpdateEvent(ServerEvent):
    event_name = "friendship.update"

    friendship: FriendshipSchema


class FriendshipDeleteEvent(ServerEvent):
    event_name = "friendship.delete"

    friendship_id: str
