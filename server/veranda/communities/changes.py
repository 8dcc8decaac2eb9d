"""Tells connected members, and other domains, that a community has changed.

Events carry only ids and counts. Each device refetches what its user may see.
"""

from collections.abc import Sequence

from blinker import Signal
from sqlalchemy import func, select

from veranda.communities.events import CommunityUpdateEvent, MemberCountEvent, MemberUpdateEvent
from veranda.communities.models import Membership
from veranda.core.database import db, disable_generic_plans
from veranda.core.pagination import count_rows
from veranda.presence.service import build_online_condition
from veranda.realtime.events import publish_event
from veranda.sync.schemas import SyncRequiredEvent

# Devices spread their refetches over a period that grows with the number of connected members.
MAX_UNDELAYED_RECIPIENT_COUNT = 30
DELAY_PER_RECIPIENT_MS = 30
# The interval of the app's periodic sync.
MAX_DELAY_MS = 30_000

access_changed = Signal(
    "Sent with a community id after permissions change. `user_id` is None for all members."
)
channels_deleting = Signal("Sent with the ids of channels before they are deleted.")


def publish_access_change(community_id: str, user_id: str | None = None) -> None:
    """Call after any change to what members may see or do; with `user_id` if only theirs."""
    db.session.flush()
    access_changed.send(community_id, user_id=user_id)
    recipient_ids = [user_id] if user_id else list_connected_member_ids(community_id)
    request_community_refetch(community_id, recipient_ids)
    request_sync(recipient_ids)
    if user_id:
        publish_member_update(community_id, user_id)


def publish_community_update(community_id: str) -> None:
    """Call after a change that affects nobody's access, such as a new name."""
    request_community_refetch(community_id, list_connected_member_ids(community_id))


def request_community_refetch(community_id: str, recipient_ids: Sequence[str]) -> None:
    max_delay_ms = compute_max_delay_ms(len(recipient_ids))
    event = CommunityUpdateEvent(community_id=community_id, max_delay_ms=max_delay_ms)
    publish_event(event, recipient_ids)


def request_sync(recipient_ids: Sequence[str]) -> None:
    event = SyncRequiredEvent(max_delay_ms=compute_max_delay_ms(len(recipient_ids)))
    publish_event(event, recipient_ids)


def compute_max_delay_ms(recipient_count: int) -> int:
    delayed_count = max(0, recipient_count - MAX_UNDELAYED_RECIPIENT_COUNT)
    return min(delayed_count * DELAY_PER_RECIPIENT_MS, MAX_DELAY_MS)


def publish_member_update(community_id: str, user_id: str) -> None:
    event = MemberUpdateEvent(community_id=community_id, user_id=user_id)
    publish_event(event, list_connected_member_ids(community_id))


def publish_member_count(community_id: str) -> None:
    event = MemberCountEvent(community_id=community_id, member_count=count_members(community_id))
    publish_event(event, list_connected_member_ids(community_id))


def count_members(community_id: str) -> int:
    return count_rows(select(Membership.user_id).filter_by(community_id=community_id))


def list_connected_member_ids(community_id: str) -> Sequence[str]:
    disable_generic_plans()
    # One array loads several times faster than a row for each member.
    statement = select(func.array_agg(Membership.user_id)).where(
        Membership.community_id == community_id, build_online_condition(Membership.user_id)
    )
    return db.session.scalar(statement) or []
