"""What users do with calls: start, accept, decline, stay in and leave."""

from veranda.auth.tokens import Identity
from veranda.calls import lifecycle, lookup
from veranda.calls.errors import CallEndedError
from veranda.calls.models import Call, CallKind, CallParticipant, CallState
from veranda.calls.policy import get_call_access
from veranda.calls.ringing import RING_TIMEOUT, start_ringing, stop_ringing
from veranda.calls.schemas import CallRemovalReason, JoinedCall
from veranda.calls.serialization import serialize_calls
from veranda.calls.tasks import expire_ring
from veranda.channels.access import ChannelAccess
from veranda.core.background import enqueue_task
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.privacy.policy import filter_admitting_user_ids, require_admission
from veranda.relay import janus
from veranda.relay.turn import issue_ice_servers
from veranda.scopes.access import ConversationAccess, ScopeAccess
from veranda.users.models import User
from veranda.users.service import lock_users

RING_LIMIT = RateLimit("ring", count=10, minutes=1)
JOIN_LIMIT = RateLimit("join_call", count=60, minutes=1)


def start_call(identity: Identity, scope_id: str, kind: CallKind) -> JoinedCall:
    """Join the scope's call, creating it if there is none."""
    access = get_call_access(identity.user_id, scope_id)
    call = lock_call_for_joining(identity.user_id, scope_id)
    if call:
        return join_call(call, identity)
    if isinstance(access, ChannelAccess):
        return join_call(create_call(access, kind), identity)
    return ring_conversation(identity, access, kind)


def accept_call(identity: Identity, call_id: str) -> JoinedCall:
    scope_id = lookup.get_call_scope_id(call_id)
    get_call_access(identity.user_id, scope_id)
    call = lock_call_for_joining(identity.user_id, scope_id)
    if call is None or call.id != call_id:
        raise CallEndedError(f"call {call_id} has ended")
    return join_call(call, identity)


def decline_call(user_id: str, call_id: str) -> None:
    call = lookup.lock_scope_call(lookup.get_call_scope_id(call_id))
    if call is None or call.id != call_id or user_id not in call.ringing_user_ids:
        raise CallEndedError(f"call {call_id} is not ringing for user {user_id}")
    stop_ringing(call, [user_id])
    if call.state == CallState.RINGING and not call.ringing_user_ids:
        lifecycle.end_call(call, CallState.DECLINED)
    else:
        lifecycle.update_call_state(call)


def leave_call(identity: Identity, participant_id: str) -> None:
    call, participant = lookup.lock_participant_call(identity, participant_id)
    lifecycle.remove_participant(call, participant)
    lifecycle.update_call_state(call)


def renew_participant(identity: Identity, participant_id: str) -> JoinedCall:
    """Keep the device in its call. The result also repairs any event that the device missed."""
    participant = lookup.lock_participant(identity, participant_id)
    janus.renew_session(participant.relay_session_id)
    participant.expires_at = get_utc_now() + lifecycle.PARTICIPANT_LIFETIME
    return build_joined_call(db.session.get_one(Call, participant.call_id), participant)


def ring_conversation(identity: Identity, access: ConversationAccess, kind: CallKind) -> JoinedCall:
    enforce_rate_limit(RING_LIMIT, identity.user_id)
    if access.dm_partner_id:
        require_admission(User.call_from, access.dm_partner_id, identity.user_id)
    callee_ids = set(access.member_ids) - {identity.user_id}
    call = create_call(access, kind)
    participant = lifecycle.add_participant(call, identity)
    start_ringing(call, filter_admitting_user_ids(User.call_from, callee_ids, identity.user_id))
    lifecycle.update_call_state(call)
    enqueue_task(expire_ring.s(call.scope_id), RING_TIMEOUT.total_seconds())
    return build_joined_call(call, participant)


def create_call(access: ScopeAccess, kind: CallKind) -> Call:
    call = Call(
        scope_id=access.scope_id, caller_id=access.user_id, kind=kind, state=CallState.RINGING
    )
    if isinstance(access, ChannelAccess):
        call.community_id = access.community_id
        call.state = CallState.ACTIVE
        call.answered_at = get_utc_now()
    db.session.add(call)
    db.session.flush()
    return call


def join_call(call: Call, identity: Identity) -> JoinedCall:
    participant = lifecycle.add_participant(call, identity)
    lifecycle.update_call_state(call)
    return build_joined_call(call, participant)


def lock_call_for_joining(user_id: str, scope_id: str) -> Call | None:
    """Lock the scope's call, and take `user_id` out of any call: a user is in one at a time."""
    enforce_rate_limit(JOIN_LIMIT, user_id)
    lock_users([user_id])
    scope_ids = {scope_id, *lookup.list_call_scope_ids(Call.participants.any(user_id=user_id))}
    calls = {item: lookup.lock_scope_call(item) for item in sorted(scope_ids)}
    for call in filter(None, calls.values()):
        if participant := call.find_participant(user_id):
            lifecycle.remove_participant(call, participant, CallRemovalReason.JOINED_ELSEWHERE)
        if call.scope_id != scope_id:
            lifecycle.update_call_state(call)
    return calls[scope_id]


def build_joined_call(call: Call, participant: CallParticipant) -> JoinedCall:
    (view,) = serialize_calls([call], participant.user_id)
    return JoinedCall(
        call=view, participant_id=participant.id, ice_servers=issue_ice_servers(participant.id)
    )
