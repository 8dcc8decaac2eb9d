"""The peer connection on which a device receives media. The server chooses its streams."""

from collections.abc import Collection

from sqlalchemy import select

from veranda.auth.tokens import Identity
from veranda.calls.lookup import lock_participant
from veranda.calls.models import CallMediaSource, CallParticipant
from veranda.calls.publishing import MID_BY_SOURCE, get_publisher_handle
from veranda.calls.schemas import (
    AnswerSubscriptionRequest,
    SelectVideoQualityRequest,
    SubscribedStream,
    SubscribeMediaRequest,
    SubscriptionOffer,
    SubscriptionResult,
    VideoQuality,
)
from veranda.core.database import db
from veranda.core.errors import BadRequestError
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.privacy.policy import build_block_condition
from veranda.relay import janus, videoroom
from veranda.relay.janus import Handle
from veranda.relay.videoroom import PublishedStream, SubscriberOffer

SUBSCRIBE_LIMIT = RateLimit("subscribe_media", count=240, minutes=1)

SOURCE_BY_MID = {mid: source for source, mid in MID_BY_SOURCE.items()}
SUBSTREAM_BY_QUALITY = {
    VideoQuality.PAUSED: None,
    VideoQuality.LOW: 0,
    VideoQuality.MEDIUM: 1,
    VideoQuality.HIGH: 2,
}


def subscribe_media(identity: Identity, request: SubscribeMediaRequest) -> SubscriptionResult:
    """Offer the device the streams that it may receive and does not receive yet."""
    enforce_rate_limit(SUBSCRIBE_LIMIT, identity.user_id)
    participant = lock_participant(identity, request.participant_id)
    if request.reason == "new_connection":
        close_subscriber(participant)
    subscriptions = get_subscriptions(participant)
    if request.reason == "ice_restart":
        sdp = videoroom.restart_subscriber_ice(get_subscriber_handle(participant))
        offer = SubscriberOffer(sdp, subscriptions)
    elif new_streams := list_receivable_streams(participant) - set(subscriptions.values()):
        offer = request_offer(participant, new_streams)
    else:
        return SubscriptionResult(offer=None)
    participant.subscriptions = [
        [mid, stream.feed_id, stream.mid] for mid, stream in offer.streams_by_mid.items()
    ]
    streams = [
        SubscribedStream(mid=mid, feed_id=stream.feed_id, source=SOURCE_BY_MID[stream.mid])
        for mid, stream in offer.streams_by_mid.items()
    ]
    return SubscriptionResult(offer=SubscriptionOffer(sdp=offer.sdp, streams=streams))


def answer_subscription(identity: Identity, request: AnswerSubscriptionRequest) -> None:
    participant = lock_participant(identity, request.participant_id)
    videoroom.accept_subscriber_answer(get_subscriber_handle(participant), request.sdp)


def select_video_quality(identity: Identity, request: SelectVideoQualityRequest) -> None:
    participant = lock_participant(identity, request.participant_id)
    videoroom.select_substreams(
        get_subscriber_handle(participant),
        {mid: SUBSTREAM_BY_QUALITY[quality] for mid, quality in request.quality_by_mid.items()},
    )


def close_subscriber(participant: CallParticipant) -> None:
    if participant.subscriber_handle_id:
        # Before the commit: after a failure the subscription stays recorded, and is closed again.
        janus.detach_handle(get_subscriber_handle(participant))
    participant.subscriber_handle_id = None
    participant.subscriptions = []


def get_subscriptions(participant: CallParticipant) -> dict[str, PublishedStream]:
    return {
        mid: PublishedStream(feed_id, feed_mid)
        for mid, feed_id, feed_mid in participant.subscriptions
    }


def list_receivable_streams(receiver: CallParticipant) -> set[PublishedStream]:
    """Muted microphones are included, so that unmuting needs no negotiation."""
    feed_ids = videoroom.list_connected_feed_ids(get_publisher_handle(receiver), receiver.call_id)
    senders = db.session.execute(
        select(CallParticipant.feed_id, CallParticipant.active_sources).where(
            CallParticipant.call_id == receiver.call_id,
            CallParticipant.id != receiver.id,
            CallParticipant.is_connected,
            ~build_block_condition(CallParticipant.user_id, receiver.user_id),
        )
    )
    return {
        PublishedStream(feed_id, MID_BY_SOURCE[source])
        for feed_id, active_sources in senders
        if feed_id in feed_ids
        for source in (CallMediaSource.MICROPHONE, *active_sources)
    }


def request_offer(
    participant: CallParticipant, streams: Collection[PublishedStream]
) -> SubscriberOffer:
    if participant.subscriber_handle_id:
        return videoroom.add_subscriptions(get_subscriber_handle(participant), streams)
    handle = janus.attach_handle(participant.relay_session_id)
    participant.subscriber_handle_id = handle.handle_id
    return videoroom.join_as_subscriber(handle, participant.call_id, streams)


def get_subscriber_handle(participant: CallParticipant) -> Handle:
    if participant.subscriber_handle_id is None:
        raise BadRequestError(f"participant {participant.id} has no subscription")
    return Handle(participant.relay_session_id, participant.subscriber_handle_id)
