"""Writes sample history at times in the past."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta

import time_machine

from dev.seed.attachments import create_sample_upload
from veranda.attachments.uploading import upload_attachment
from veranda.core.clock import get_utc_now
from veranda.core.ids import generate_id
from veranda.messages.reactions import set_reaction
from veranda.messages.schemas import MessageSchema, ReactionRequest, SendMessageRequest
from veranda.messages.sending import send_message
from veranda.sync.service import mark_read

# User ids by lower-case first name.
UserIds = dict[str, str]

MESSAGE_INTERVAL = timedelta(seconds=75)


@dataclass(frozen=True)
class SeedMessage:
    author: str
    body: str
    reply_to_index: int | None = None
    attachment_names: Sequence[str] = ()
    # The names of the users who react, by emoji.
    reactions: dict[str, list[str]] = field(default_factory=dict)


def rewind_clock(age: timedelta) -> time_machine.travel:
    return time_machine.travel(get_utc_now() - age)


def send_messages(
    user_ids: UserIds, scope_id: str, age: timedelta, messages: Sequence[SeedMessage]
) -> list[MessageSchema]:
    """Send `messages` so that the last is `age` old. Each author has read up to their own."""
    sent_messages: list[MessageSchema] = []
    for index, message in enumerate(messages):
        author_id = user_ids[message.author]
        reply_index = message.reply_to_index
        with rewind_clock(age + MESSAGE_INTERVAL * (len(messages) - 1 - index)):
            attachments = [
                upload_attachment(author_id, scope_id, create_sample_upload(name))
                for name in message.attachment_names
            ]
            request = SendMessageRequest(
                scope_id=scope_id,
                client_message_id=generate_id(),
                body=message.body,
                attachment_ids=[attachment.id for attachment in attachments],
                reply_to_id=None if reply_index is None else sent_messages[reply_index].id,
            )
            sent_message = send_message(author_id, request)
        mark_read(author_id, scope_id, sent_message.sequence_number)
        for emoji, names in message.reactions.items():
            for name in names:
                reaction = ReactionRequest(emoji=emoji, is_active=True)
                set_reaction(user_ids[name], sent_message.id, reaction)
        sent_messages.append(sent_message)
    return sent_messages
