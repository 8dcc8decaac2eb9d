from dataclasses import dataclass
from datetime import timedelta

from dev.seed.timeline import UserIds, rewind_clock
from veranda.messages.sending import post_system_message
from veranda.messages.system_events import CallSystemEvent
from veranda.sync.service import mark_read


@dataclass(frozen=True)
class SeedCall:
    caller: str
    # Counted from the end of the DM's first exchange.
    delay: timedelta
    event: CallSystemEvent


CALLS_BY_PARTNER = {
    "priya": SeedCall(
        "sam",
        timedelta(hours=1),
        CallSystemEvent(type="call", kind="voice", outcome="ended", duration_seconds=1450),
    ),
    "maya": SeedCall(
        "maya",
        timedelta(hours=25, minutes=20),
        CallSystemEvent(type="call", kind="video", outcome="missed", duration_seconds=None),
    ),
}


def post_call(user_ids: UserIds, scope_id: str, exchange_age: timedelta, call: SeedCall) -> None:
    missed_ids = [user_ids["sam"]] if call.event.outcome == "missed" else []
    with rewind_clock(exchange_age - call.delay):
        message = post_system_message(scope_id, user_ids[call.caller], call.event, [], missed_ids)
    mark_read(user_ids["sam"], scope_id, message.sequence_number)
