from sqlalchemy import func, select

from veranda.communities.events import MemberUpdateEvent
from veranda.communities.models import Membership
from veranda.core.database import db
from veranda.presence.service import build_online_condition, list_connected_contact_ids
from veranda.privacy.policy import get_hidden_user_ids
from veranda.profiles.schemas import UserUpdateEvent
from veranda.realtime.events import publish_event
from veranda.users.models import User
from veranda.users.schemas import UserSummary


def publish_user_update(user: User) -> None:
    """Tell the user's devices, contacts and fellow community members, except across a block."""
    hidden_ids = get_hidden_user_ids(user.id)
    recipient_ids = {user.id, *list_connected_contact_ids(user.id)}
    community_ids = select(Membership.community_id).filter_by(user_id=user.id)
    connected_members = db.session.execute(
        select(Membership.community_id, func.array_agg(Membership.user_id))
        .where(
            Membership.community_id.in_(community_ids), build_online_condition(Membership.user_id)
        )
        .group_by(Membership.community_id)
    )
    for community_id, connected_ids in connected_members:
        member_ids = set(connected_ids) - hidden_ids
        publish_event(MemberUpdateEvent(community_id=community_id, user_id=user.id), member_ids)
        recipient_ids |= member_ids
    publish_event(UserUpdateEvent(user=UserSummary.model_validate(user)), recipient_ids)
