from collections.abc import Collection, Sequence

from sqlalchemy import select

from veranda.calls.models import Call, CallParticipant
from veranda.calls.schemas import CallParticipantSchema, CallSchema, CallScope
from veranda.channels.models import Channel
from veranda.communities.models import Community
from veranda.conversations.models import Conversation, ConversationKind
from veranda.core.clock import get_utc_now
from veranda.core.database import db, is_any_of
from veranda.privacy.policy import get_hidden_user_ids
from veranda.users.schemas import UserSummary


def serialize_calls(calls: Sequence[Call], viewer_id: str) -> list[CallSchema]:
    scopes = describe_scopes(calls)
    hidden_ids = get_hidden_user_ids(viewer_id)
    return [
        serialize_call(
            call, scopes[call.scope_id], hidden_ids, is_ringing=viewer_id in call.ringing_user_ids
        )
        for call in calls
    ]


def serialize_call(
    call: Call, scope: CallScope, hidden_ids: Collection[str], *, is_ringing: bool
) -> CallSchema:
    return CallSchema(
        id=call.id,
        scope_id=call.scope_id,
        scope=scope,
        caller_id=call.caller_id,
        kind=call.kind,
        state=call.state,
        revision=call.revision,
        is_ringing=is_ringing,
        participant_ids=[participant.user_id for participant in call.participants],
        participants=[
            serialize_participant(call, participant, is_hidden=participant.user_id in hidden_ids)
            for participant in call.participants
        ],
        started_at=call.started_at,
        answered_at=call.answered_at,
        ended_at=get_utc_now() if call.is_over else None,
    )


def serialize_participant(
    call: Call, participant: CallParticipant, *, is_hidden: bool
) -> CallParticipantSchema:
    """A participant whom a block hides stays listed, so that moderators can act on them."""
    return CallParticipantSchema(
        id=participant.id,
        user=UserSummary.model_validate(participant.user),
        name=participant.nickname or participant.user.display_name,
        is_connected=participant.is_connected,
        feed_id=participant.feed_id if participant.is_connected and not is_hidden else None,
        active_sources=[] if is_hidden else participant.active_sources,
        allowed_sources=participant.allowed_sources,
        is_muted_by_moderator=participant.user_id in call.muted_user_ids,
    )


def describe_scopes(calls: Sequence[Call]) -> dict[str, CallScope]:
    """Return each call's scope by id. A scope that was just deleted has no name or members."""
    scopes = {
        call.scope_id: CallScope(
            kind="channel" if call.community_id else "group",
            name=None,
            community_id=call.community_id,
            community_name=None,
            members=[],
        )
        for call in calls
    }
    for conversation in db.session.scalars(
        select(Conversation).where(is_any_of(Conversation.id, scopes))
    ):
        scope = scopes[conversation.id]
        scope.kind = "dm" if conversation.kind == ConversationKind.DM else "group"
        scope.name = conversation.name
        scope.members = [UserSummary.model_validate(item.user) for item in conversation.members]
    for channel_id, channel_name, community_name in db.session.execute(
        select(Channel.id, Channel.name, Community.name)
        .join(Community)
        .where(is_any_of(Channel.id, scopes))
    ):
        scopes[channel_id].name = channel_name
        scopes[channel_id].community_name = community_name
    return scopes
