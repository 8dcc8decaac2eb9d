"""Writes a user's data as a ZIP archive. It holds nothing that another user wrote."""

import re
from contextlib import suppress
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import to_json
from sqlalchemy import Executable, case, select

from veranda.attachments.models import Attachment
from veranda.auth.models import AuthSession
from veranda.channels.models import Channel
from veranda.communities.models import Community, Membership
from veranda.conversations.models import Conversation, ConversationMember
from veranda.core.adapters import get_adapters
from veranda.core.database import db
from veranda.core.threads import run_in_thread
from veranda.friends.models import Friendship, build_participant_condition
from veranda.hosted_login.models import HostedIdentity
from veranda.messages.models import Message, Reaction
from veranda.notifications.models import NotificationSetting
from veranda.pictures.service import get_picture_key
from veranda.privacy.models import Block
from veranda.users.models import User
from veranda.users.service import get_user

ROW_BATCH_SIZE = 1000
UNSAFE_FILE_NAME_CHARACTER = re.compile(r'[\x00-\x1f/\\:*?"<>|]')


def write_archive(user_id: str, output: IO[bytes]) -> None:
    statements = build_account_statements(user_id) | build_content_statements(user_id)
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, statement in statements.items():
            write_rows(archive, f"{name}.json", statement)
        if avatar_token := get_user(user_id).avatar_token:
            copy_file(archive, "avatar.webp", get_picture_key(avatar_token))
        for attachment in db.session.scalars(select(Attachment).filter_by(uploader_id=user_id)):
            file_name = UNSAFE_FILE_NAME_CHARACTER.sub("_", attachment.name)
            copy_file(archive, f"files/{attachment.id}-{file_name}", attachment.storage_key)


def build_account_statements(user_id: str) -> dict[str, Executable]:
    is_requester = Friendship.requester_id == user_id
    friend_id = case((is_requester, Friendship.addressee_id), else_=Friendship.requester_id)
    return {
        "profile": select(
            User.id, User.username, User.display_name, User.email, User.about, User.created_at
        ).filter_by(id=user_id),
        "privacy": select(User.dm_from, User.call_from, User.profile_visible_to).filter_by(
            id=user_id
        ),
        "devices": select(
            AuthSession.device_name, AuthSession.created_at, AuthSession.last_used_at
        ).filter_by(user_id=user_id),
        "notification_settings": select(
            NotificationSetting.target_id, NotificationSetting.level, NotificationSetting.is_muted
        ).filter_by(user_id=user_id),
        "hosted_logins": select(HostedIdentity.issuer, HostedIdentity.subject).filter_by(
            user_id=user_id
        ),
        "friends": select(User.id, User.username, Friendship.status, Friendship.created_at)
        .join(Friendship, User.id == friend_id)
        .where(build_participant_condition(user_id)),
        "blocked_users": select(User.id, User.username, Block.created_at)
        .join(Block, User.id == Block.blocked_id)
        .where(Block.blocker_id == user_id),
        "communities": select(
            Community.id, Community.name, Membership.nickname, Membership.joined_at
        )
        .join(Membership)
        .where(Membership.user_id == user_id),
    }


def build_content_statements(user_id: str) -> dict[str, Executable]:
    conversation_ids = select(ConversationMember.conversation_id).filter_by(user_id=user_id)
    return {
        "conversation_members": select(
            Conversation.id.label("scope_id"), Conversation.kind, Conversation.name, User.username
        )
        .join(Conversation.members)
        .join(ConversationMember.user)
        .where(Conversation.id.in_(conversation_ids))
        .order_by(Conversation.id),
        "messages": select(
            Message.id,
            Message.scope_id,
            Channel.community_id,
            Message.body,
            Message.reply_to_id,
            Message.created_at,
            Message.edited_at,
        )
        .outerjoin(Channel, Channel.id == Message.scope_id)
        .where(
            Message.author_id == user_id,
            Message.deleted_at.is_(None),
            Message.system_event.is_(None),
        )
        .order_by(Message.id),
        "reactions": select(Reaction.message_id, Reaction.emoji, Reaction.created_at).filter_by(
            user_id=user_id
        ),
        "files": select(Attachment.id, Attachment.message_id, Attachment.name).filter_by(
            uploader_id=user_id
        ),
    }


def write_rows(archive: ZipFile, path: str, statement: Executable) -> None:
    """Stream the rows of `statement` as a JSON array, so that memory use stays constant."""
    rows = db.session.execute(statement, execution_options={"yield_per": ROW_BATCH_SIZE})
    with archive.open(path, "w", force_zip64=True) as file:
        file.write(b"[")
        for index, row in enumerate(rows.mappings()):
            file.write((b",\n" if index else b"\n") + to_json(dict(row)))
        file.write(b"\n]\n")


def copy_file(archive: ZipFile, path: str, storage_key: str) -> None:
    # The user may delete a file while the archive is being written.
    with suppress(FileNotFoundError):
        content = get_adapters().file_store.read(storage_key)
        run_in_thread(archive.writestr, path, content, ZIP_STORED)
