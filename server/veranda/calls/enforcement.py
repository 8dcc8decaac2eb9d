"""Brings a call in progress in line with current permissions, blocks, privacy and deadlines."""

import logging

from flask import current_app
from sqlalchemy import ColumnElement, select

from veranda.auth.models import AuthSession
from veranda.calls import lifecycle, lookup
from veranda.calls.models import Call, CallState
from veranda.calls.policy import load_allowed_sources
from veranda.calls.publishing import set_allowed_sources
from veranda.calls.ringing import has_ring_timed_out, stop_ringing
from veranda.calls.schemas import CallRemovalReason, CallSubscriptionClosedEvent
from veranda.calls.subscribing import close_subscriber, get_subscriptions
from veranda.conversations.models import Conversation, ConversationKind
from veranda.core.clock import get_utc_now
from veranda.core.database import commit_transaction, db
from veranda.privacy.policy import filter_admitting_user_ids, get_hidden_user_ids_by_viewer
from veranda.realtime.events import publish_event
from veranda.users.models import User

logger = logging.getLogger(__name__)


def enforce_calls(*conditions: ColumnElement[bool]) -> None:
    """Enforce each call that matches `conditions`, in a transaction of its own."""
    # The connection returns to the pool here, so that this function never holds two.
    with current_app.app_context():
        scope_ids = lookup.list_call_scope_ids(*conditions)
    for scope_id in scope_ids:
        try:
            with current_app.app_context():
                if call := lookup.lock_scope_call(scope_id):
                    enforce_call(call)
                commit_transaction()
        except Exception:
            logger.exception("enforcement failed for the call in scope %s", scope_id)


def enforce_call(call: Call) -> None:
    lookup.lock_all_participants(call)
    previous_state = get_enforced_state(call)
    enforce_call_privacy(call)
    if call.is_over:
        return
    enforce_participants(call)
    enforce_blocks(call)
    is_ringing = call.state == CallState.RINGING or bool(call.ringing_user_ids)
    if get_enforced_state(call) != previous_state or (is_ringing and has_ring_timed_out(call)):
        lifecycle.update_call_state(call)


def get_enforced_state(call: Call) -> object:
    return call.ringing_user_ids, [(item.id, item.allowed_sources) for item in call.participants]


def enforce_call_privacy(call: Call) -> None:
    conversation = db.session.get(Conversation, call.scope_id)
    if conversation is None:
        return
    callee_ids = set(conversation.member_ids) - {call.caller_id}
    admitting_ids = filter_admitting_user_ids(User.call_from, callee_ids, call.caller_id)
    stop_ringing(call, set(call.ringing_user_ids) - admitting_ids)
    if conversation.kind == ConversationKind.DM and not admitting_ids:
        lifecycle.end_call(call, CallState.ENDED if call.answered_at else CallState.MISSED)


def enforce_participants(call: Call) -> None:
    # A sign-out, a suspension and an account deletion each delete the auth session.
    auth_session_ids = [participant.auth_session_id for participant in call.participants]
    signed_in_user_ids = db.session.scalars(
        select(AuthSession.user_id).where(AuthSession.id.in_(auth_session_ids))
    ).all()
    sources_by_user_id = load_allowed_sources(call, signed_in_user_ids)
    for participant in list(call.participants):
        sources = sources_by_user_id.get(participant.user_id)
        if sources is None:
            lifecycle.remove_participant(call, participant, CallRemovalReason.ACCESS_LOST)
        elif participant.expires_at <= get_utc_now():
            lifecycle.remove_participant(call, participant, CallRemovalReason.CONNECTION_LOST)
        elif sources != participant.allowed_sources:
            set_allowed_sources(participant, sources)


def enforce_blocks(call: Call) -> None:
    """Close each subscription that carries a hidden user. Its device then subscribes again."""
    user_id_by_feed_id = {item.feed_id: item.user_id for item in call.participants}
    hidden_ids_by_viewer = get_hidden_user_ids_by_viewer(user_id_by_feed_id.values())
    for receiver in call.participants:
        streams = get_subscriptions(receiver).values()
        sender_ids = {user_id_by_feed_id.get(stream.feed_id) for stream in streams}
        if sender_ids & hidden_ids_by_viewer.get(receiver.user_id, set()):
            close_subscriber(receiver)
            event = CallSubscriptionClosedEvent(participant_id=receiver.id)
            publish_event(event, [receiver.user_id])
