from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, StringConstraints

from veranda.attachments.models import AttachmentKind
from veranda.calls.models import CallKind
from veranda.core.schemas import RequestSchema, Schema
from veranda.notifications.models import NotificationLevel
from veranda.realtime.events import ServerEvent
from veranda.reports.models import ReportReason
from veranda.users.schemas import UserSummary

# A deadline in the past is valid, because a write that was queued offline can arrive late.
MuteDeadline = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


class RegisterPushDeviceRequest(RequestSchema):
    token: Annotated[str, StringConstraints(min_length=32, max_length=128)]


class PushPayload(ServerEvent):
    """Tells a device that the notification about `subjectId` appeared, changed or ended."""

    event_name = "push"

    push_id: str
    subject_id: str


class PushQueue(Schema):
    items: list[PushPayload]


class NotifiedMessage(Schema):
    # In a channel, `display_name` is the member's nickname if they have one.
    author: UserSummary
    sequence_number: int
    body: str
    attachment_kind: AttachmentKind | None
    missed_call_kind: CallKind | None
    created_at: datetime


class MessagesNotificationContent(Schema):
    kind: Literal["messages"]
    scope_kind: Literal["dm", "group", "channel"]
    scope_name: str | None
    # The newest unread messages that notify the user, oldest first.
    messages: list[NotifiedMessage]
    # The names of the users, roles and channels that the bodies mention, by id.
    mention_names: dict[str, str]


class CallNotificationContent(Schema):
    kind: Literal["call"]
    call_kind: CallKind
    caller: UserSummary
    group_name: str | None
    remaining_ring_seconds: int


class FriendRequestNotificationContent(Schema):
    kind: Literal["friend_request"]
    requester: UserSummary


class ReportNotificationContent(Schema):
    kind: Literal["report"]
    reason: ReportReason


NotificationContent = (
    MessagesNotificationContent
    | CallNotificationContent
    | FriendRequestNotificationContent
    | ReportNotificationContent
)


class NotificationDetails(Schema):
    subject_id: str
    # Changes when there is something new to alert about, but not for an edit or a deletion.
    raised_at: datetime
    community_id: str | None
    community_name: str | None
    content: NotificationContent


class AppBadge(Schema):
    count: int


class UpdateNotificationSettingRequest(RequestSchema):
    level: NotificationLevel | None
    is_muted: bool
    muted_until: MuteDeadline | None


class NotificationSettingSchema(Schema):
    target_id: str
    level: NotificationLevel | None
    is_muted: bool
    muted_until: datetime | None


class NotificationSettingList(Schema):
    items: list[NotificationSettingSchema]


class NotificationSettingEvent(ServerEvent):
    event_name = "notification_setting.update"

    setting: NotificationSettingSchema
