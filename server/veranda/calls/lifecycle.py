"""State transitions of a locked call. Each change is followed by `update_call_state`."""

import logging
from collections.abc import Callable
from datetime import timedelta
from functools import partial

from veranda.auth.tokens import Identity
from veranda.calls.delivery import publish_call_state
from veranda.calls.errors import CallFullError
from veranda.calls.models import Call, CallParticipant, CallState
from veranda.calls.policy import load_allowed_sources
from veranda.calls.ringing import has_ring_timed_out, mark_rings_missed, stop_ringing
from veranda.calls.schemas import MAX_PARTICIPANTS, CallRemovalReason, CallRemovedEvent
from veranda.conversations.models import Conversation, ConversationKind
from veranda.core.clock import get_utc_now
from veranda.core.database import db, run_after_commit
from veranda.core.errors import ApiError
from veranda.messages.sending import post_system_message
from veranda.messages.system_events import CallSystemEvent
from veranda.realtime.events import publish_event
from veranda.relay import janus, videoroom

logger = logging.getLogger(__name__)

# Extended by each heartbeat.
PARTICIPANT_LIFETIME = timedelta(seconds=25)


def add_participant(call: Call, identity: Identity) -> CallParticipant:
    if len(call.participants) >= MAX_PARTICIPANTS:
        raise CallFullError(f"call {call.id} already has {MAX_PARTICIPANTS} participants")
    sources_by_user_id = load_allowed_sources(call, [identity.user_id])
    participant = CallParticipant(
        user_id=identity.user_id,
        auth_session_id=identity.auth_session_id,
        expires_at=get_utc_now() + PARTICIPANT_LIFETIME,
        allowed_sources=sources_by_user_id.get(identity.user_id, []),
        relay_session_id=janus.create_session(),
    )
    call.participants.append(participant)
    stop_ringing(call, [identity.user_id])
    call.missed_user_ids = [item for item in call.missed_user_ids if item != identity.user_id]
    return participant


def remove_participant(
    call: Call, participant: CallParticipant, reason: CallRemovalReason | None = None
) -> None:
    """Remove `participant` and close their media. `reason` is None when they chose to leave."""
    call.participants.remove(participant)
    # The user may be added again in this transaction, and `user_id` is unique.
    db.session.flush()
    if reason:
        event = CallRemovedEvent(participant_id=participant.id, reason=reason)
        publish_event(event, [participant.user_id])
    release_after_commit(partial(janus.destroy_session, participant.relay_session_id))


def update_call_state(call: Call) -> None:
    """Move `call` to the state that its participants imply, and publish it."""
    if call.state == CallState.RINGING and len(call.participants) > 1:
        call.state = CallState.ACTIVE
        call.answered_at = get_utc_now()
    if has_ring_timed_out(call):
        mark_rings_missed(call)

    if call.state == CallState.RINGING and (has_ring_timed_out(call) or not call.participants):
        end_call(call, CallState.MISSED)
    elif call.state == CallState.ACTIVE and len(call.participants) < get_minimum_size(call):
        # The first device to notice a relay failure leaves. That must not look like a hang-up.
        remove_participants_without_relay(call)
        end_call(call, CallState.ENDED)
    else:
        publish_call_state(call)


def remove_participants_without_relay(call: Call) -> None:
    for participant in list(call.participants):
        try:
            janus.renew_session(participant.relay_session_id)
        except ApiError:
            remove_participant(call, participant, CallRemovalReason.RELAY_UNAVAILABLE)


def end_call(call: Call, final_state: CallState) -> None:
    call.state = final_state
    mark_rings_missed(call)
    for participant in list(call.participants):
        remove_participant(call, participant)
    publish_call_state(call)
    post_call_entry(call)
    release_after_commit(partial(videoroom.destroy_room, call.id))
    db.session.delete(call)
    db.session.flush()


def get_minimum_size(call: Call) -> int:
    """A DM call ends when either user leaves. Other calls continue until they are empty."""
    conversation = db.session.get(Conversation, call.scope_id)
    return 2 if conversation and conversation.kind == ConversationKind.DM else 1


def post_call_entry(call: Call) -> None:
    conversation = db.session.get(Conversation, call.scope_id)
    if conversation is None:
        return
    duration = get_utc_now() - call.answered_at if call.answered_at else None
    event = CallSystemEvent.model_validate(
        {
            "type": "call",
            "kind": call.kind.value,
            "outcome": call.state.value,
            "duration_seconds": None if duration is None else round(duration.total_seconds()),
        }
    )
    post_system_message(
        call.scope_id,
        call.caller_id,
        event,
        conversation.member_ids,
        mentioned_ids=call.missed_user_ids,
    )


def release_after_commit(release_resource: Callable[[], None]) -> None:
    """Release a relay session or room. A relay that is down has already lost it."""

    def try_release() -> None:
        try:
            release_resource()
        except ApiError as error:
            logger.warning("relay resource was not released: %s", error)

    run_after_commit(try_release)
