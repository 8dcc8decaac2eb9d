"""What moderators do to the participants of a voice channel."""

from veranda.calls import lifecycle, lookup
from veranda.calls.models import Call, CallParticipant
from veranda.calls.policy import load_allowed_sources
from veranda.calls.publishing import set_allowed_sources
from veranda.calls.schemas import CallRemovalReason
from veranda.communities.access import get_community_access, get_membership, require_member_below
from veranda.core.errors import NotFoundError
from veranda.roles.permissions import Permission
from veranda.scopes.access import get_scope_access, require_permission


def set_participant_muted(
    moderator_id: str, scope_id: str, user_id: str, *, is_muted: bool
) -> None:
    call, participant = lock_moderation_target(moderator_id, scope_id, user_id, Permission.TIMEOUT)
    other_muted_ids = [item for item in call.muted_user_ids if item != user_id]
    call.muted_user_ids = [*other_muted_ids, user_id] if is_muted else other_muted_ids
    set_allowed_sources(participant, load_allowed_sources(call, [user_id]).get(user_id, []))
    lifecycle.update_call_state(call)


def disconnect_participant(moderator_id: str, scope_id: str, user_id: str) -> None:
    call, participant = lock_moderation_target(moderator_id, scope_id, user_id, Permission.KICK)
    lifecycle.remove_participant(call, participant, CallRemovalReason.DISCONNECTED_BY_MODERATOR)
    lifecycle.update_call_state(call)


def lock_moderation_target(
    moderator_id: str, scope_id: str, user_id: str, permission: Permission
) -> tuple[Call, CallParticipant]:
    require_permission(get_scope_access(moderator_id, scope_id), permission)
    call = lookup.lock_scope_call(scope_id)
    participant = call.find_participant(user_id) if call else None
    if call is None or call.community_id is None or participant is None:
        raise NotFoundError(f"user {user_id} is not in voice channel {scope_id}")
    moderator_access = get_community_access(moderator_id, call.community_id)
    require_member_below(moderator_access, get_membership(call.community_id, user_id))
    lookup.lock_all_participants(call)
    return call, participant
