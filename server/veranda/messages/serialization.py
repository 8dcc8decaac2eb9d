"""Builds the API form of messages, in a fixed number of queries for any number of them."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import func, inspect, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from veranda.attachments.linking import get_attachments
from veranda.core.database import is_any_of_parameter
from veranda.core.prebuilt import fetch_rows
from veranda.messages.models import Message, Reaction
from veranda.messages.schemas import MessageSchema, ReactionSchema, ReplyPreview
from veranda.privacy.policy import get_hidden_user_ids

# The columns that a `MessageSchema` is built from.
SERIALIZED_COLUMNS = [
    column for column in inspect(Message).columns if column.key in MessageSchema.model_fields
] + [Message.attachment_kind]
SELECT_REACTIONS = (
    select(
        Reaction.message_id,
        Reaction.emoji,
        func.array_agg(aggregate_order_by(Reaction.user_id, Reaction.created_at)),
    )
    .where(is_any_of_parameter(Reaction.message_id, "message_ids"))
    .group_by(Reaction.message_id, Reaction.emoji)
    .order_by(func.min(Reaction.created_at))
)
SELECT_REPLY_PREVIEWS = select(
    *(column for column in inspect(Message).columns if column.key in ReplyPreview.model_fields)
).where(is_any_of_parameter(Message.id, "message_ids"))

# The values of `SERIALIZED_COLUMNS`, by column name.
MessageRow = dict[str, Any]

message_list_adapter = TypeAdapter(list[MessageSchema])


def convert_to_row(message: Message) -> MessageRow:
    return {column.key: getattr(message, column.key) for column in SERIALIZED_COLUMNS}


def serialize_for_viewer(messages: Sequence[Message], viewer_id: str) -> list[MessageSchema]:
    return serialize_visible_messages(messages, get_hidden_user_ids(viewer_id))


def serialize_visible_messages(
    messages: Sequence[Message], hidden_user_ids: set[str]
) -> list[MessageSchema]:
    rows = [convert_to_row(message) for message in messages]
    return serialize_visible_rows(rows, hidden_user_ids)


def serialize_visible_rows(
    rows: Sequence[MessageRow], hidden_user_ids: set[str]
) -> list[MessageSchema]:
    filtered = [apply_blocks(message, hidden_user_ids) for message in serialize_rows(rows)]
    return [message for message in filtered if message]


def serialize_rows(rows: Sequence[MessageRow]) -> list[MessageSchema]:
    """Serialize without regard to blocks. Pass each result through `apply_blocks`."""
    # A reaction gives its message a new revision, so an unchanged message has none.
    changed_ids = [row["id"] for row in rows if row["revision"] > row["sequence_number"]]
    reactions = get_reactions(changed_ids)
    attachments = get_attachments([row["id"] for row in rows if row["attachment_kind"]])
    previews = get_reply_previews({row["reply_to_id"] for row in rows if row["reply_to_id"]})
    for row in rows:
        row["attachments"] = attachments.get(row["id"], [])
        row["reply_to"] = previews.get(row["reply_to_id"])
        row["reactions"] = reactions.get(row["id"], [])
    return message_list_adapter.validate_python(rows)


def get_reactions(message_ids: list[str]) -> dict[str, list[ReactionSchema]]:
    if not message_ids:
        return {}
    rows = fetch_rows(SELECT_REACTIONS, message_ids=message_ids)
    reactions = defaultdict(list)
    for message_id, emoji, user_ids in rows:
        reactions[message_id].append(ReactionSchema(emoji=emoji, user_ids=list(user_ids)))
    return reactions


def get_reply_previews(message_ids: Collection[str]) -> dict[str, ReplyPreview]:
    if not message_ids:
        return {}
    originals = fetch_rows(SELECT_REPLY_PREVIEWS, message_ids=list(message_ids))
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
