from blinker import Signal
from sqlalchemy import select
from sqlalchemy.orm import aliased

from veranda.core.database import db
from veranda.core.errors import ForbiddenError, NotFoundError
from veranda.core.pagination import PageQuery, fetch_newest_page
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.friends import errors
from veranda.friends.models import (
    Friendship,
    FriendshipStatus,
    build_pair_condition,
    build_participant_condition,
)
from veranda.friends.schemas import (
    FriendshipDeleteEvent,
    FriendshipPage,
    FriendshipSchema,
    FriendshipUpdateEvent,
)
from veranda.privacy.errors import PrivacyRefusedError
from veranda.privacy.policy import build_block_condition
from veranda.realtime.events import publish_event
from veranda.users.models import IS_ACTIVE_USER, User
from veranda.users.schemas import UserSummary
from veranda.users.service import is_user_active, lock_users
from veranda.users.signals import user_access_changed

FRIEND_REQUEST_LIMIT = RateLimit("friend_request", count=60, minutes=10)

friend_request_created = Signal("Sent with a friendship id and `addressee_id`.")
friend_request_resolved = Signal("Sent with the id of a friendship that was accepted or deleted.")


def list_friendships(user_id: str, query: PageQuery) -> FriendshipPage:
    # Unless these are materialized, the planner may scan everyone's friendships in id order.
    own_rows = select(Friendship).where(build_participant_condition(user_id))
    own_friendship = aliased(Friendship, own_rows.cte().prefix_with("MATERIALIZED"))
    friendships, next_cursor = fetch_newest_page(select(own_friendship), own_friendship.id, query)
    return FriendshipPage(
        items=[serialize_friendship(friendship, user_id) for friendship in friendships],
        next_cursor=next_cursor,
    )


def send_friend_request(user_id: str, username: str) -> FriendshipSchema:
    """Create a pending friendship, or accept the request that `username` has already sent."""
    enforce_rate_limit(FRIEND_REQUEST_LIMIT, user_id)
    addressee_id = db.session.scalar(
        select(User.id).where(User.username == username, IS_ACTIVE_USER)
    )
    if addressee_id is None:
        raise errors.UsernameNotFoundError(f"no user has the username {username}")
    if addressee_id == user_id:
        raise errors.SelfFriendRequestError("username is the requester's own")

    lock_users([user_id, addressee_id])
    if db.session.scalar(select(build_block_condition(user_id, addressee_id))):
        raise PrivacyRefusedError(f"user {addressee_id} does not admit {user_id}")
    friendship = db.session.scalar(
        select(Friendship).where(build_pair_condition(user_id, addressee_id))
    )
    if friendship is None:
        friendship = Friendship(requester_id=user_id, addressee_id=addressee_id)
        db.session.add(friendship)
        db.session.flush()
        friend_request_created.send(friendship.id, addressee_id=addressee_id)
    elif friendship.status == FriendshipStatus.ACCEPTED:
        raise errors.AlreadyFriendsError(f"user {addressee_id} is already a friend")
    elif friendship.addressee_id == user_id:
        friendship.status = FriendshipStatus.ACCEPTED
        friend_request_resolved.send(friendship.id)
    publish_friendship(friendship)
    return serialize_friendship(friendship, user_id)


def accept_friend_request(user_id: str, friendship_id: str) -> FriendshipSchema:
    friendship = lock_own_friendship(user_id, friendship_id)
    if friendship.addressee_id != user_id:
        raise ForbiddenError(f"only the addressee may accept friendship {friendship_id}")
    if not is_user_active(friendship.requester_id):
        raise PrivacyRefusedError(f"user {friendship.requester_id} does not admit {user_id}")
    friendship.status = FriendshipStatus.ACCEPTED
    friend_request_resolved.send(friendship_id)
    publish_friendship(friendship)
    return serialize_friendship(friendship, user_id)


def delete_friendship(user_id: str, friendship_id: str) -> None:
    """Decline or cancel a request, or remove a friend."""
    friendship = lock_own_friendship(user_id, friendship_id)
    db.session.delete(friendship)
    friend_request_resolved.send(friendship_id)
    user_access_changed.send(user_id)
    publish_event(
        FriendshipDeleteEvent(friendship_id=friendship_id),
        [friendship.requester_id, friendship.addressee_id],
    )


def delete_friendship_between(user_id: str, other_id: str) -> None:
    friendship_id = db.session.scalar(
        select(Friendship.id).where(build_pair_condition(user_id, other_id)).with_for_update()
    )
    if friendship_id:
        delete_friendship(user_id, friendship_id)


def lock_own_friendship(user_id: str, friendship_id: str) -> Friendship:
    friendship = db.session.scalar(
        select(Friendship)
        .where(Friendship.id == friendship_id, build_participant_condition(user_id))
        .with_for_update(of=Friendship)
    )
    if friendship is None:
        raise NotFoundError(f"friendship {friendship_id} not found")
    return friendship


def publish_friendship(friendship: Friendship) -> None:
    for viewer_id in (friendship.requester_id, friendship.addressee_id):
        event = FriendshipUpdateEvent(friendship=serialize_friendship(friendship, viewer_id))
        publish_event(event, [viewer_id])


def serialize_friendship(friendship: Friendship, viewer_id: str) -> FriendshipSchema:
    is_requester = friendship.requester_id == viewer_id
    other_user = friendship.addressee if is_requester else friendship.requester
    return FriendshipSchema(
        id=friendship.id,
        requester_id=friendship.requester_id,
        addressee_id=friendship.addressee_id,
        status=friendship.status,
        created_at=friendship.created_at,
        other_user=UserSummary.model_validate(other_user),
    )
