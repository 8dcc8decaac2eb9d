"""Tells devices about calls: live as events, and on request after they connect."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import select

from veranda.calls.models import Call
from veranda.calls.schemas import CallList, CallRingEvent, CallStateEvent
from veranda.calls.serialization import describe_scopes, serialize_call, serialize_calls
from veranda.channels.access import (
    list_channel_access,
    list_online_viewer_ids,
)
from veranda.channels.models import Channel
from veranda.channels.rules import find_channel_rules
from veranda.conversations.models import ConversationMember
from veranda.core.database import db, is_any_of
from veranda.privacy.policy import get_hidden_user_ids_by_viewer
from veranda.realtime.events import publish_event

MAX_LISTED_CALLS = 200


def list_calls(user_id: str) -> CallList:
    """Return the calls in progress that `user_id` may see, those in conversations first."""
    conversation_ids = select(ConversationMember.conversation_id).filter_by(user_id=user_id)
    channels = list_channel_access(user_id, Channel.id.in_(select(Call.scope_id)))
    channel_ids = [access.scope_id for access in channels]
    calls = db.session.scalars(
        select(Call)
        .where(Call.scope_id.in_(conversation_ids) | is_any_of(Call.scope_id, channel_ids))
        .order_by(Call.community_id.is_not(None), Call.id.desc())
        .limit(MAX_LISTED_CALLS)
    )
    return CallList(items=serialize_calls(calls.all(), user_id))


def publish_call_state(call: Call) -> None:
    call.revision += 1
    publish_call(CallStateEvent, call, get_call_recipient_ids(call))


def publish_call(
    event_class: type[CallRingEvent | CallStateEvent], call: Call, user_ids: Collection[str]
) -> None:
    """Send one event per distinct view of `call`."""
    db.session.flush()
    scope = describe_scopes([call])[call.scope_id]
    participant_ids = frozenset(participant.user_id for participant in call.participants)
    hidden_ids_by_viewer = get_hidden_user_ids_by_viewer(participant_ids)
    viewer_ids_by_view = defaultdict(list)
    for user_id in user_ids:
        hidden_ids = participant_ids.intersection(hidden_ids_by_viewer.get(user_id, ()))
        viewer_ids_by_view[hidden_ids, user_id in call.ringing_user_ids].append(user_id)
    for (hidden_ids, is_ringing), viewer_ids in viewer_ids_by_view.items():
        view = serialize_call(call, scope, hidden_ids, is_ringing=is_ringing)
        publish_event(event_class(call=view), viewer_ids)


def get_call_recipient_ids(call: Call) -> list[str]:
    if call.community_id is None:
        members = select(ConversationMember.user_id).filter_by(conversation_id=call.scope_id)
        return list(db.session.scalars(members))
    rules = find_channel_rules(call.scope_id)
    return list_online_viewer_ids(rules) if rules else []
