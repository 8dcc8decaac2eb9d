from collections.abc import Sequence
from functools import cache

from sqlalchemy import Exists, Select, bindparam, exists, select, union
from sqlalchemy.orm import aliased

from veranda.conversations.models import ConversationMember
from veranda.core.database import IdExpression, IdType, db
from veranda.core.prebuilt import fetch_scalar, fetch_scalars
from veranda.friends.models import Friendship, FriendshipStatus
from veranda.presence.schemas import PresenceEvent
from veranda.privacy.policy import build_admission_condition, build_block_condition
from veranda.realtime.events import publish_event
from veranda.realtime.models import Connection
from veranda.users.models import User


def build_online_condition(user_id: IdExpression) -> Exists:
    return exists().where(Connection.user_id == user_id)


USER_ID = bindparam("user_id", type_=IdType)
SELECT_IS_ONLINE = select(build_online_condition(USER_ID))


def is_user_online(user_id: str) -> bool:
    return bool(fetch_scalar(SELECT_IS_ONLINE, user_id=user_id))


# These statements are built at first use, because `aliased` needs every model to be imported.
@cache
def select_online_contacts() -> Select[str]:
    """Select the connected friends and conversation partners of `USER_ID`."""
    own_membership = aliased(ConversationMember)
    is_accepted = Friendship.status == FriendshipStatus.ACCEPTED
    contacts = union(
        select(ConversationMember.user_id)
        .join(own_membership, own_membership.conversation_id == ConversationMember.conversation_id)
        .where(own_membership.user_id == USER_ID, ConversationMember.user_id != USER_ID),
        select(Friendship.addressee_id).where(Friendship.requester_id == USER_ID, is_accepted),
        select(Friendship.requester_id).where(Friendship.addressee_id == USER_ID, is_accepted),
    ).subquery()
    return select(contacts.c.user_id).where(build_online_condition(contacts.c.user_id))


@cache
def select_visible_contacts() -> Select[str]:
    contacts = select_online_contacts()
    is_visible = build_admission_condition(User.profile_visible_to, USER_ID)
    return contacts.join(User, User.id == contacts.selected_columns.user_id).where(is_visible)


@cache
def select_admitted_contacts() -> Select[str]:
    contacts = select_online_contacts()
    is_admitted = build_admission_condition(
        User.profile_visible_to, contacts.selected_columns.user_id
    )
    return contacts.join(User, User.id == USER_ID).where(is_admitted)


def list_connected_contact_ids(user_id: str) -> Sequence[str]:
    """Return the contacts who receive events about the user."""
    contacts = select_online_contacts()
    statement = contacts.where(~build_block_condition(contacts.selected_columns.user_id, USER_ID))
    return db.session.scalars(statement, {"user_id": user_id}).all()


def list_online_contact_ids(viewer_id: str) -> Sequence[str]:
    """Return the contacts whom the viewer may see as online."""
    return fetch_scalars(select_visible_contacts(), user_id=viewer_id)


def publish_presence(user_id: str, *, is_online: bool) -> None:
    """Tell the connected contacts who may see the user's profile."""
    recipient_ids = fetch_scalars(select_admitted_contacts(), user_id=user_id)
    publish_event(PresenceEvent(user_id=user_id, is_online=is_online), recipient_ids)
