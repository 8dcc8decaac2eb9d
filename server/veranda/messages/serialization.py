"""Builds the API form of messages, in a fixed number of queries for any number of them."""

from collections import defaultdict
from collections.abc import Collection, Sequence

from pydantic import TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from veranda.attachments.linking import get_attachments
from veranda.core.database import db, is_any_of
from veranda.messages.models import Message, Reaction
from veranda.messages.schemas import MessageSchema, ReactionSchema, ReplyPreview
from veranda.messages.system_events import SystemEvent
from veranda.privacy.policy import get_hidden_user_ids

system_event_adapter: TypeAdapter[SystemEvent | None] = TypeAdapter(SystemEvent | None)


def serialize_for_viewer(messages: Sequence[Message], viewer_id: str) -> list[MessageSchema]:
    hidden_user_ids = get_hidden_user_ids(viewer_id)
    filtered = [apply_blocks(item, hidden_user_ids) for item in serialize_messages(messages)]
    return [message for message in filtered if message]


def serialize_messages(messages: Sequence[Message]) -> list[MessageSchema]:
    """Serialize without regard to blocks. Pass each result through `apply_blocks`."""
    reactions = get_reactions([message.id for message in messages])
    attachments = get_attachments([item.id for item in messages if item.attachment_kind])
    previews = get_reply_previews({item.reply_to_id for item in messages if item.reply_to_id})
    return [
        MessageSchema(
            id=message.id,
            scope_id=message.scope_id,
            author_id=message.author_id,
            client_message_id=message.client_message_id,
            sequence_number=message.sequence_number,
            revision=message.revision,
            body=message.body,
            attachments=attachments.get(message.id, []),
            system_event=system_event_adapter.validate_python(message.system_event),
            reply_to_id=message.reply_to_id,
            reply_to=previews.get(message.reply_to_id) if message.reply_to_id else None,
            mentioned_ids=message.mentioned_ids,
            reactions=reactions.get(message.id, []),
            created_at=message.created_at,
            edited_at=message.edited_at,
            pinned_at=message.pinned_at,
            deleted_at=message.deleted_at,
        )
        for message in messages
    ]


def get_reactions(message_ids: Collection[str]) -> dict[str, list[ReactionSchema]]:
    rows = db.session.execute(
        select(
            Reaction.message_id,
            Reaction.emoji,
            func.array_agg(aggregate_order_by(Reaction.user_id, Reaction.created_at)),
        )
        .where(is_any_of(Reaction.message_id, message_ids))
        .group_by(Reaction.message_id, Reaction.emoji)
        .order_by(func.min(Reaction.created_at))
    )
    reactions = defaultdict(list)
    for message_id, emoji, user_ids in rows:
        reactions[message_id].append(ReactionSchema(emoji=emoji, user_ids=list(user_ids)))
    return reactions


def get_reply_previews(message_ids: Collection[str]) -> dict[str, ReplyPreview]:
    if not message_ids:
        return {}
    originals = db.session.scalars(select(Message).where(is_any_of(Message.id, message_ids)))
    return {original.id: ReplyPreview.model_validate(original) for original in originals}


def get_involved_user_ids(message: MessageSchema) -> set[str]:
    """Return the users whose blocks change how `message` looks."""
    user_ids = {user_id for reaction in message.reactions for user_id in reaction.user_ids}
    if message.reply_to:
        user_ids.add(message.reply_to.author_id)
    return user_ids | {message.author_id}


def apply_blocks(message: MessageSchema, hidden_user_ids: set[str]) -> MessageSchema | None:
    """Remove what `hidden_user_ids` contributed. Return None if one of them is the author."""
    if not hidden_user_ids:
        return message
    if message.author_id in hidden_user_ids:
        return None
    reactions = []
    for reaction in message.reactions:
        user_ids = [user_id for user_id in reaction.user_ids if user_id not in hidden_user_ids]
        if user_ids:
            reactions.append(ReactionSchema(emoji=reaction.emoji, user_ids=user_ids))
    is_original_hidden = message.reply_to and message.reply_to.author_id in hidden_user_ids
    reply_to = None if is_original_hidden else message.reply_to
    return message.model_copy(update={"reactions": reactions, "reply_to": reply_to})
