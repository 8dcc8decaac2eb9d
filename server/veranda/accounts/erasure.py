"""Erases a deleted user's data. Each step selects only what is left, so it is safe to repeat."""

from collections.abc import Mapping, Sequence

from sqlalchemy import delete, exists, or_, select, union, update

from veranda.accounts.community_succession import remove_deleted_member
from veranda.accounts.exports import delete_exports
from veranda.accounts.models import DataExport
from veranda.attachments.linking import discard_attachments
from veranda.attachments.models import Attachment
from veranda.audit.models import AuditEntry
from veranda.channels.models import Channel
from veranda.communities.changes import list_connected_member_ids, request_sync
from veranda.communities.models import Membership, Timeout
from veranda.conversations.groups import leave_group
from veranda.conversations.models import Conversation, ConversationKind, ConversationMember
from veranda.core.adapters import get_adapters
from veranda.core.database import db, is_any_of
from veranda.core.ids import generate_id
from veranda.friends.models import Friendship, build_participant_condition
from veranda.friends.service import delete_friendship
from veranda.invites.models import Invite
from veranda.messages.editing import erase_messages, revise_messages
from veranda.messages.models import Message, Reaction
from veranda.moderation.models import Ban
from veranda.notifications.models import Notification, NotificationSetting, PushDevice
from veranda.pictures.service import get_picture_key
from veranda.privacy.models import Block
from veranda.realtime.events import publish_event
from veranda.scopes.models import Scope
from veranda.scopes.service import lock_scope
from veranda.sync.models import ReadState
from veranda.sync.schemas import SyncRequiredEvent
from veranda.users.models import User
from veranda.users.service import lock_user, lock_users

SCOPE_BATCH_SIZE = 10
# The `users` row stays, so no foreign key cascades. A row that has the user here is deleted.
OWNER_COLUMNS = (
    Ban.user_id,
    Invite.creator_id,
    Notification.user_id,
    NotificationSetting.user_id,
    PushDevice.user_id,
    ReadState.user_id,
    Timeout.user_id,
)


def erase_next_batch(user_id: str, new_owner_ids: Mapping[str, str | None]) -> bool:
    """Erase some of the user's messages or memberships. Return False when none were left."""
    if community_id := db.session.scalar(
        select(Membership.community_id).filter_by(user_id=user_id).limit(1)
    ):
        remove_deleted_member(user_id, community_id, new_owner_ids)
    elif scope_ids := list_unerased_scope_ids(user_id):
        for scope_id in scope_ids:
            erase_scope_content(user_id, scope_id)
    elif group_id := find_group_id(user_id):
        leave_group(user_id, group_id)
    else:
        return False
    return True


def find_group_id(user_id: str) -> str | None:
    return db.session.scalar(
        select(Conversation.id)
        .join(ConversationMember)
        .where(ConversationMember.user_id == user_id, Conversation.kind == ConversationKind.GROUP)
        .limit(1)
    )


def list_unerased_scope_ids(user_id: str) -> Sequence[str]:
    is_private = exists().where(Conversation.id == Message.scope_id)
    scope_ids = union(
        select(Message.scope_id).where(
            Message.author_id == user_id,
            Message.deleted_at.is_(None),
            Message.system_event.is_(None),
            or_(is_private, Message.attachment_kind.is_not(None)),
        ),
        select(Message.scope_id).join(Reaction).where(Reaction.user_id == user_id),
    )
    # The order makes concurrent deletions lock scopes in the same sequence.
    return db.session.scalars(scope_ids.order_by("scope_id").limit(SCOPE_BATCH_SIZE)).all()


def erase_scope_content(user_id: str, scope_id: str) -> None:
    lock_scope(scope_id)
    erase_reactions(user_id, scope_id)
    if conversation := db.session.get(Conversation, scope_id):
        erase_messages(scope_id, Message.author_id == user_id, Message.system_event.is_(None))
        publish_event(SyncRequiredEvent(), conversation.member_ids)
    elif channel := db.session.get(Channel, scope_id):
        erase_channel_files(user_id, scope_id)
        request_sync(list_connected_member_ids(channel.community_id))


def erase_reactions(user_id: str, scope_id: str) -> None:
    message_ids = db.session.scalars(
        delete(Reaction)
        .where(
            Reaction.user_id == user_id,
            Reaction.message_id == Message.id,
            Message.scope_id == scope_id,
        )
        .returning(Reaction.message_id)
    ).all()
    if message_ids:
        revise_messages(scope_id, set(message_ids))


def erase_channel_files(user_id: str, channel_id: str) -> None:
    """A community message keeps its text. One that had only files becomes a tombstone."""
    has_files = (Message.author_id == user_id) & Message.attachment_kind.is_not(None)
    erase_messages(channel_id, has_files, Message.body == "")
    message_ids = db.session.scalars(
        select(Message.id).where(Message.scope_id == channel_id, has_files)
    ).all()
    if message_ids:
        discard_attachments(is_any_of(Attachment.message_id, message_ids))
        revise_messages(channel_id, message_ids, attachment_kind=None)


def erase_remaining_data(user_id: str) -> None:
    # This may wait for an export that is being built, so it precedes every other lock.
    delete_exports(DataExport.user_id == user_id)
    # This locks the users, which `block_user` also does before it locks a friendship.
    erase_own_blocks(user_id)
    for friendship_id in db.session.scalars(
        select(Friendship.id).where(build_participant_condition(user_id))
    ).all():
        delete_friendship(user_id, friendship_id)
    erase_abandoned_dms(user_id)
    for column in OWNER_COLUMNS:
        db.session.execute(delete(column.table).where(column == user_id))
    # A moderator's reason is free text, which may name the user.
    db.session.execute(update(AuditEntry).filter_by(target_user_id=user_id).values(reason=""))
    discard_attachments(Attachment.uploader_id == user_id)
    erase_avatar(user_id)


def erase_own_blocks(user_id: str) -> None:
    """Blocks against the user stay, and keep hiding their community messages."""
    blocked_ids = db.session.scalars(select(Block.blocked_id).filter_by(blocker_id=user_id)).all()
    lock_users([user_id, *blocked_ids])
    db.session.execute(delete(Block).filter_by(blocker_id=user_id))
    db.session.execute(
        update(User).where(is_any_of(User.id, blocked_ids)).values(cache_version=generate_id())
    )


def erase_abandoned_dms(user_id: str) -> None:
    """Delete the user's DMs whose other member is deleted too."""
    dm_ids = select(Conversation.id).where(
        Conversation.members.any(user_id=user_id),
        ~Conversation.members.any(ConversationMember.user.has(deleted_at=None)),
    )
    db.session.execute(delete(Scope).where(Scope.id.in_(dm_ids)))


def erase_avatar(user_id: str) -> None:
    """Delete the file before the commit, so that a storage failure leaves the step to repeat."""
    user = lock_user(user_id)
    if user.avatar_token:
        get_adapters().file_store.delete(get_picture_key(user.avatar_token))
        user.avatar_token = None
