from collections.abc import Sequence

from sqlalchemy import CompoundSelect, Exists, exists, select, union
from sqlalchemy.orm import aliased

from veranda.conversations.models import ConversationMember
from veranda.core.database import IdExpression, db
from veranda.friends.models import Friendship, FriendshipStatus
from veranda.presence.schemas import PresenceEvent
from veranda.privacy.policy import build_admission_condition, build_block_condition
from veranda.realtime.events import publish_event
from veranda.realtime.models import Connection
from veranda.users.models import User


def build_online_condition(user_id: IdExpression) -> Exists:
    return exists().where(Connection.user_id == user_id)


def is_user_online(user_id: str) -> bool:
    return db.session.execute(select(build_online_condition(user_id))).scalar_one()


def select_contact_ids(user_id: str) -> CompoundSelect[str]:
    """Select the ids of the user's friends and conversation partners."""
    own_membership = aliased(ConversationMember)
    is_accepted = Friendship.status == FriendshipStatus.ACCEPTED
    return union(
        select(ConversationMember.user_id)
        .join(own_membership, own_membership.conversation_id == ConversationMember.conversation_id)
        .where(own_membership.user_id == user_id, ConversationMember.user_id != user_id),
        select(Friendship.addressee_id).where(Friendship.requester_id == user_id, is_accepted),
        select(Friendship.requester_id).where(Friendship.addressee_id == user_id, is_accepted),
    )


def list_connected_contact_ids(user_id: str) -> Sequence[str]:
    """Return the contacts who receive events about the user."""
    contact_id = select_contact_ids(user_id).subquery().c.user_id
    return db.session.scalars(
        select(contact_id).where(
            build_online_condition(contact_id), ~build_block_condition(contact_id, user_id)
        )
    ).all()


def list_online_contact_ids(viewer_id: str) -> Sequence[str]:
    """Return the contacts whom the viewer may see as online."""
    return db.session.scalars(
        select(User.id).where(
            User.id.in_(select_contact_ids(viewer_id)),
            build_online_condition(User.id),
            build_admission_condition(User.profile_visible_to, viewer_id),
        )
    ).all()


def publish_presence(user_id: str, *, is_online: bool) -> None:
    """Tell the connected contacts who may see the user's profile."""
    contacts = select_contact_ids(user_id).subquery()
    recipient_ids = db.session.scalars(
        select(contacts.c.user_id)
        .join(User, User.id == user_id)
        .where(
            build_online_condition(contacts.c.user_id),
            build_admission_condition(User.profile_visible_to, contacts.c.user_id),
        )
    )
    publish_event(PresenceEvent(user_id=user_id, is_online=is_online), recipient_ids)
