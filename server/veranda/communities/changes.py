"""Tells connected members, and other domains, that a community has changed.

Events carry ids only. Each device refetches what its user may see.
"""

from collections.abc import Sequence

from blinker import Signal
from sqlalchemy import select

from veranda.communities.events import CommunityUpdateEvent, MemberUpdateEvent
from veranda.communities.models import Membership
from veranda.core.database import db
from veranda.presence.service import build_online_condition
from veranda.realtime.events import publish_event
from veranda.sync.schemas import SyncRequiredEvent

access_changed = Signal(
    "Sent with a community id after permissions change. `user_id` is None for all members."
)
channel_deleting = Signal("Sent with a channel id before the channel's scope is deleted.")


def publish_access_change(community_id: str, user_id: str | None = None) -> None:
    """Call after any change to what members may see or do; with `user_id` if only theirs."""
    db.session.flush()
    access_changed.send(community_id, user_id=user_id)
    recipient_ids = [user_id] if user_id else list_connected_member_ids(community_id)
    publish_event(CommunityUpdateEvent(community_id=community_id), recipient_ids)
    publish_event(SyncRequiredEvent(), recipient_ids)
    if user_id:
        publish_member_update(community_id, user_id)


def publish_community_update(community_id: str) -> None:
    """Call after a change that affects nobody's access, such as a new name."""
    event = CommunityUpdateEvent(community_id=community_id)
    publish_event(event, list_connected_member_ids(community_id))


def publish_member_update(community_id: str, user_id: str) -> None:
    event = MemberUpdateEvent(community_id=community_id, user_id=user_id)
    publish_event(event, list_connected_member_ids(community_id))


def list_connected_member_ids(community_id: str) -> Sequence[str]:
    return db.session.scalars(
        select(Membership.user_id).where(
            Membership.community_id == community_id, build_online_condition(Membership.user_id)
        )
    ).all()
