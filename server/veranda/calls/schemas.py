from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from veranda.calls.models import CallKind, CallMediaSource, CallState
from veranda.core.schemas import Id, RequestSchema, Schema
from veranda.realtime.events import ServerEvent
from veranda.relay.turn import IceServer
from veranda.users.schemas import UserSummary

MAX_PARTICIPANTS = 25

Sdp = Annotated[str, StringConstraints(min_length=1, max_length=200_000)]
Mid = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,4}$")]


class VideoQuality(StrEnum):
    PAUSED = "paused"
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class CallRemovalReason(StrEnum):
    JOINED_ELSEWHERE = "joined_elsewhere"
    DISCONNECTED_BY_MODERATOR = "disconnected_by_moderator"
    ACCESS_LOST = "access_lost"
    CONNECTION_LOST = "connection_lost"
    RELAY_UNAVAILABLE = "relay_unavailable"


class StartCallRequest(RequestSchema):
    scope_id: Id
    kind: CallKind


class CallRequest(RequestSchema):
    call_id: Id


class CallParticipantRequest(RequestSchema):
    participant_id: Id


class PublishMediaRequest(CallParticipantRequest):
    sdp: Sdp
    # False for the first offer of a new peer connection, which replaces any previous one.
    is_ice_restart: bool


class UpdateMediaRequest(CallParticipantRequest):
    active_sources: Annotated[list[CallMediaSource], Field(max_length=len(CallMediaSource))]


class SubscribeMediaRequest(CallParticipantRequest):
    reason: Literal["new_connection", "new_streams", "ice_restart"]


class AnswerSubscriptionRequest(CallParticipantRequest):
    sdp: Sdp


class SelectVideoQualityRequest(CallParticipantRequest):
    quality_by_mid: Annotated[
        dict[Mid, VideoQuality], Field(min_length=1, max_length=2 * MAX_PARTICIPANTS)
    ]


class MuteCallParticipantRequest(RequestSchema):
    is_muted: bool


class CallParticipantSchema(Schema):
    id: str
    user: UserSummary
    # The user's nickname in the channel's community, or else their display name.
    name: str
    is_connected: bool
    # Null until the participant is connected, and when a block withholds their media.
    feed_id: str | None
    active_sources: list[CallMediaSource]
    allowed_sources: list[CallMediaSource]
    is_muted_by_moderator: bool


class CallScope(Schema):
    """What a device needs to name a call without loading its conversation or community."""

    kind: Literal["dm", "group", "channel"]
    name: str | None
    community_id: str | None
    community_name: str | None
    # Empty for a channel.
    members: list[UserSummary]


class CallSchema(Schema):
    id: str
    scope_id: str
    scope: CallScope
    caller_id: str
    kind: CallKind
    state: CallState
    revision: int
    # Whether the call is ringing for the user who receives this payload.
    is_ringing: bool
    participant_ids: list[str]
    participants: list[CallParticipantSchema]
    started_at: datetime
    answered_at: datetime | None
    ended_at: datetime | None


class CallList(Schema):
    items: list[CallSchema]


class JoinedCall(Schema):
    call: CallSchema
    participant_id: str
    ice_servers: list[IceServer]


class PublisherAnswer(Schema):
    sdp: str


class SubscribedStream(Schema):
    mid: str
    feed_id: str
    source: CallMediaSource


class SubscriptionOffer(Schema):
    sdp: str
    streams: list[SubscribedStream]


class SubscriptionResult(Schema):
    # Null when there is nothing new to receive.
    offer: SubscriptionOffer | None


class CallRingEvent(ServerEvent):
    event_name = "call.ring"

    call: CallSchema


class CallStateEvent(ServerEvent):
    event_name = "call.state"

    call: CallSchema


class CallRemovedEvent(ServerEvent):
    """Tells a device why it is no longer in a call that it did not leave."""

    event_name = "call.removed"

    participant_id: str
    reason: CallRemovalReason


class CallSubscriptionClosedEvent(ServerEvent):
    """Asks a device to subscribe again, on a new peer connection."""

    event_name = "call.unsubscribed"

    participant_id: str
