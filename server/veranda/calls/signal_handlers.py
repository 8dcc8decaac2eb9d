"""Applies other domains' changes to calls in progress, as soon as those changes commit."""

from veranda.calls.enforcement import enforce_calls
from veranda.calls.models import Call
from veranda.communities.changes import access_changed, channels_deleting
from veranda.core.database import run_after_commit
from veranda.users.signals import user_access_changed


@user_access_changed.connect
def enforce_user_calls(user_id: str) -> None:
    is_involved = Call.participants.any(user_id=user_id) | Call.ringing_user_ids.contains([user_id])
    run_after_commit(lambda: enforce_calls(is_involved))


@access_changed.connect
def enforce_community_calls(community_id: str, user_id: str | None) -> None:
    if user_id:
        enforce_user_calls(user_id)
    else:
        run_after_commit(lambda: enforce_calls(Call.community_id == community_id))


@channels_deleting.connect
def enforce_channel_calls(channel_ids: list[str]) -> None:
    run_after_commit(lambda: enforce_calls(Call.scope_id.in_(channel_ids)))
