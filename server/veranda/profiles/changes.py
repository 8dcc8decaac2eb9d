from sqlalchemy import select

from veranda.communities.changes import list_connected_member_ids
from veranda.communities.events import MemberUpdateEvent
from veranda.communities.models import Membership
from veranda.core.database import db
from veranda.presence.service import list_connected_contact_ids
from veranda.privacy.policy import get_hidden_user_ids
from veranda.profiles.schemas import UserUpdateEvent
from veranda.realtime.events import publish_event
from veranda.users.models import User
from veranda.users.schemas import UserSummary


def publish_user_update(user: User) -> None:
    """Tell the user's devices, contacts and fellow community members, except across a block."""
    hidden_ids = get_hidden_user_ids(user.id)
    recipient_ids = {user.id, *list_connected_contact_ids(user.id)}
    community_ids = db.session.scalars(select(Membership.community_id).filter_by(user_id=user.id))
    for community_id in community_ids.all():
        member_ids = set(list_connected_member_ids(community_id)) - hidden_ids
        publish_event(MemberUpdateEvent(community_id=community_id, user_id=user.id), member_ids)
        recipient_ids |= member_ids
    publish_event(UserUpdateEvent(user=UserSummary.model_validate(user)), recipient_ids)
