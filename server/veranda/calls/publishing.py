"""The peer connection on which a device sends its media to the relay."""

import re

from veranda.auth.tokens import Identity
from veranda.calls.delivery import publish_call_state
from veranda.calls.lookup import lock_participant_call
from veranda.calls.models import CallMediaSource, CallParticipant
from veranda.calls.schemas import (
    MAX_PARTICIPANTS,
    CallSchema,
    PublisherAnswer,
    PublishMediaRequest,
    UpdateMediaRequest,
)
from veranda.calls.serialization import serialize_calls
from veranda.core.database import run_after_commit
from veranda.core.errors import BadRequestError
from veranda.core.ids import generate_id
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.relay import janus, videoroom
from veranda.relay.janus import Handle
from veranda.relay.videoroom import PublishedStream

PUBLISH_LIMIT = RateLimit("publish_media", count=30, minutes=1)
UPDATE_LIMIT = RateLimit("update_media", count=120, minutes=1)

# Every offer has the same three media sections, so a mid identifies the permission that it needs.
MID_BY_SOURCE = {
    CallMediaSource.MICROPHONE: "0",
    CallMediaSource.CAMERA: "1",
    CallMediaSource.SCREEN: "2",
}
OFFER_LAYOUT = ["m=audio", "a=mid:0", "m=video", "a=mid:1", "m=video", "a=mid:2"]
OFFER_LAYOUT_LINE = re.compile(r"(?<![^\r\n])(m=\S*|a=mid\b[^\r\n]*)", re.IGNORECASE)


def publish_media(identity: Identity, request: PublishMediaRequest) -> PublisherAnswer:
    enforce_rate_limit(PUBLISH_LIMIT, identity.user_id)
    if OFFER_LAYOUT_LINE.findall(request.sdp) != OFFER_LAYOUT:
        raise BadRequestError("sdp must have audio, video and video sections with mids 0, 1 and 2")
    call, participant = lock_participant_call(identity, request.participant_id)
    if not request.is_ice_restart:
        replace_publisher(participant)
        publish_call_state(call)
    answer = videoroom.answer_publisher_offer(get_publisher_handle(participant), request.sdp)
    # The relay forgets muted streams when a peer connection closes. The device cannot send on a
    # new one before it has this answer.
    apply_allowed_sources(participant)
    return PublisherAnswer(sdp=answer)


def update_media(identity: Identity, request: UpdateMediaRequest) -> CallSchema:
    """Record that the device's publisher is connected, and which of its sources are on."""
    enforce_rate_limit(UPDATE_LIMIT, identity.user_id)
    call, participant = lock_participant_call(identity, request.participant_id)
    participant.is_connected = participant.feed_id is not None
    participant.active_sources = [
        source for source in participant.allowed_sources if source in request.active_sources
    ]
    publish_call_state(call)
    return serialize_calls([call], identity.user_id)[0]


def set_allowed_sources(participant: CallParticipant, sources: list[CallMediaSource]) -> None:
    participant.allowed_sources = sources
    participant.active_sources = [item for item in participant.active_sources if item in sources]
    apply_allowed_sources(participant)


def apply_allowed_sources(participant: CallParticipant) -> None:
    if participant.feed_id is None:
        return
    for source, mid in MID_BY_SOURCE.items():
        videoroom.set_stream_muted(
            get_publisher_handle(participant),
            participant.call_id,
            PublishedStream(participant.feed_id, mid),
            is_muted=source not in participant.allowed_sources,
        )


def replace_publisher(participant: CallParticipant) -> None:
    if participant.publisher_handle_id:
        previous_handle = get_publisher_handle(participant)
        run_after_commit(lambda: janus.detach_handle(previous_handle))
    handle = janus.attach_handle(participant.relay_session_id)
    participant.publisher_handle_id = handle.handle_id
    participant.feed_id = generate_id()
    participant.is_connected = False
    # Each participant's previous publisher can briefly overlap with its replacement.
    videoroom.ensure_room(handle, participant.call_id, max_publishers=2 * MAX_PARTICIPANTS)
    videoroom.join_as_publisher(handle, participant.call_id, participant.feed_id)


def get_publisher_handle(participant: CallParticipant) -> Handle:
    if participant.publisher_handle_id is None:
        raise BadRequestError(f"participant {participant.id} has not sent call.publish")
    return Handle(participant.relay_session_id, participant.publisher_handle_id)
