"""Every change to who a call is ringing for goes through these functions."""

from collections.abc import Collection
from datetime import timedelta

from blinker import Signal

from veranda.calls.delivery import publish_call
from veranda.calls.models import Call
from veranda.calls.schemas import CallRingEvent
from veranda.core.clock import get_utc_now
from veranda.scopes.service import lock_scope

RING_TIMEOUT = timedelta(seconds=45)

ringing_started = Signal("Sent with a call id and the `user_ids` that it now rings for.")
ringing_stopped = Signal("Sent with a call id and the `user_ids` that it no longer rings for.")


def start_ringing(call: Call, user_ids: Collection[str]) -> None:
    call.ringing_user_ids = sorted(user_ids)
    publish_call(CallRingEvent, call, user_ids)
    ringing_started.send(call.id, user_ids=user_ids)


def stop_ringing(call: Call, user_ids: Collection[str]) -> None:
    """Stop ringing on every device of `user_ids`, with the next `call.state` event."""
    stopped_ids = set(call.ringing_user_ids).intersection(user_ids)
    if not stopped_ids:
        return
    call.ringing_user_ids = [item for item in call.ringing_user_ids if item not in stopped_ids]
    # The signal locks push queues, and a call that then ends posts to the scope.
    lock_scope(call.scope_id)
    ringing_stopped.send(call.id, user_ids=stopped_ids)


def mark_rings_missed(call: Call) -> None:
    """Stop ringing for the users who neither accepted nor declined."""
    call.missed_user_ids = [*call.missed_user_ids, *call.ringing_user_ids]
    stop_ringing(call, call.ringing_user_ids)


def has_ring_timed_out(call: Call) -> bool:
    return get_utc_now() >= call.started_at + RING_TIMEOUT
