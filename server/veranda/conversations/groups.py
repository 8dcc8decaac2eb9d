from collections.abc import Collection

from sqlalchemy import delete, select

from veranda.conversations import errors
from veranda.conversations.models import Conversation, ConversationKind, ConversationMember
from veranda.conversations.schemas import (
    MAX_GROUP_SIZE,
    ConversationSchema,
    ConversationUpdateEvent,
)
from veranda.conversations.service import get_conversation, get_own_conversation
from veranda.core.database import db
from veranda.core.errors import ForbiddenError, NotFoundError
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.friends.models import Friendship, FriendshipStatus, build_pair_condition
from veranda.messages.sending import post_system_message
from veranda.messages.system_events import GroupEventType, GroupSystemEvent
from veranda.privacy.policy import filter_admitting_user_ids
from veranda.realtime.events import publish_event
from veranda.scopes.models import Scope
from veranda.scopes.service import create_scope, lock_scope
from veranda.users.models import User
from veranda.users.signals import user_access_changed

GROUP_CHANGE_LIMIT = RateLimit("group_change", count=60, minutes=10)


def create_group(owner_id: str, user_ids: Collection[str]) -> ConversationSchema:
    enforce_rate_limit(GROUP_CHANGE_LIMIT, owner_id)
    require_addable(owner_id, user_ids)
    group = Conversation(
        id=create_scope(),
        kind=ConversationKind.GROUP,
        owner_id=owner_id,
        members=[ConversationMember(user_id=user_id) for user_id in [owner_id, *sorted(user_ids)]],
    )
    db.session.add(group)
    announce_change(group, owner_id, "group_created")
    return get_conversation(owner_id, group.id)


def rename_group(user_id: str, group_id: str, name: str) -> ConversationSchema:
    """An empty `name` removes the group's name."""
    enforce_rate_limit(GROUP_CHANGE_LIMIT, user_id)
    group = lock_own_group(user_id, group_id)
    if name != (group.name or ""):
        group.name = name or None
        announce_change(group, user_id, "group_renamed")
    return get_conversation(user_id, group_id)


def add_members(user_id: str, group_id: str, user_ids: Collection[str]) -> ConversationSchema:
    enforce_rate_limit(GROUP_CHANGE_LIMIT, user_id)
    group = lock_own_group(user_id, group_id)
    new_ids = sorted(set(user_ids) - set(group.member_ids))
    if len(group.members) + len(new_ids) > MAX_GROUP_SIZE:
        raise errors.GroupFullError(f"a group has at most {MAX_GROUP_SIZE} members")
    if new_ids:
        require_addable(user_id, new_ids)
        group.members += [ConversationMember(user_id=new_id) for new_id in new_ids]
        announce_change(group, user_id, "members_added", new_ids)
    return get_conversation(user_id, group_id)


def remove_member(owner_id: str, group_id: str, member_id: str) -> ConversationSchema:
    group = lock_own_group(owner_id, group_id)
    if group.owner_id != owner_id or member_id == owner_id:
        raise ForbiddenError(f"only the owner of group {group_id} may remove another member")
    if member_id not in group.member_ids:
        raise NotFoundError(f"user {member_id} is not in group {group_id}")
    delete_membership(group, member_id)
    announce_change(group, owner_id, "member_removed", [member_id])
    return get_conversation(owner_id, group_id)


def leave_group(user_id: str, group_id: str) -> None:
    """Ownership passes to the longest-standing member. The last to leave deletes the group."""
    group = lock_own_group(user_id, group_id)
    delete_membership(group, user_id)
    if not group.members:
        db.session.execute(delete(Scope).where(Scope.id == group_id))
        return
    announce_change(group, user_id, "member_left")
    if group.owner_id == user_id:
        group.owner_id = group.member_ids[0]
        announce_change(group, group.owner_id, "owner_changed")


def lock_own_group(user_id: str, group_id: str) -> Conversation:
    """Load a group under its scope's lock, so that concurrent changes see each other's members."""
    lock_scope(group_id)
    group = get_own_conversation(user_id, group_id)
    if group.kind != ConversationKind.GROUP:
        raise NotFoundError(f"conversation {group_id} is not a group")
    return group


def require_addable(actor_id: str, user_ids: Collection[str]) -> None:
    friend_ids = db.session.scalars(
        select(User.id)
        .join(Friendship, build_pair_condition(User.id, actor_id))
        .where(User.id.in_(user_ids), Friendship.status == FriendshipStatus.ACCEPTED)
    )
    if set(friend_ids) != set(user_ids):
        raise errors.NotAFriendError(f"every user in userIds must be a friend of {actor_id}")
    if filter_admitting_user_ids(User.dm_from, user_ids, actor_id) != set(user_ids):
        raise errors.GroupInvitationRefusedError(f"a user in userIds does not admit {actor_id}")


def delete_membership(group: Conversation, user_id: str) -> None:
    group.members = [member for member in group.members if member.user_id != user_id]
    db.session.flush()
    user_access_changed.send(user_id)
    publish_event(ConversationUpdateEvent(conversation_id=group.id), [user_id])


def announce_change(
    group: Conversation, actor_id: str, event_type: GroupEventType, user_ids: Collection[str] = ()
) -> None:
    event = GroupSystemEvent(
        type=event_type,
        user_ids=list(user_ids),
        group_name=group.name if event_type == "group_renamed" else None,
    )
    post_system_message(group.id, actor_id, event, group.member_ids)
    publish_event(ConversationUpdateEvent(conversation_id=group.id), group.member_ids)
