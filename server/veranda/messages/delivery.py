from collections.abc import Collection
from dataclasses import dataclass

from veranda.core.errors import NotFoundError
from veranda.messages.events import (
    MessageDeleteEvent,
    MessageNewEvent,
    MessageUpdateEvent,
    ScopeRevisionEvent,
)
from veranda.messages.models import Message
from veranda.messages.schemas import MessageSchema
from veranda.messages.serialization import (
    MessageRow,
    apply_blocks,
    convert_to_row,
    get_involved_user_ids,
    serialize_rows,
)
from veranda.privacy.policy import get_hidden_user_ids_by_viewer
from veranda.realtime.events import publish_event

MessageEventClass = type[MessageNewEvent | MessageUpdateEvent | MessageDeleteEvent]


@dataclass(frozen=True)
class PublishedMessage:
    message: MessageSchema
    hidden_ids_by_viewer: dict[str, set[str]]

    def get_view(self, viewer_id: str) -> MessageSchema:
        """Return the message as `viewer_id` received it."""
        visible = apply_blocks(self.message, self.hidden_ids_by_viewer.get(viewer_id, set()))
        if visible is None:
            raise NotFoundError(f"message {self.message.id} not found")
        return visible


def publish_message(
    event_class: MessageEventClass, message: Message, recipient_ids: Collection[str]
) -> PublishedMessage:
    return publish_message_row(event_class, convert_to_row(message), recipient_ids)


def publish_message_row(
    event_class: MessageEventClass,
    row: MessageRow,
    recipient_ids: Collection[str],
    author_hidden_ids: set[str] | None = None,
) -> PublishedMessage:
    """Send the message to each recipient as that recipient's blocks let them see it.

    `author_hidden_ids`, the users who have a block with the author, can save a query.
    """
    (serialized,) = serialize_rows([row])
    involved_ids = get_involved_user_ids(serialized)
    if author_hidden_ids is not None and involved_ids == {serialized.author_id}:
        hidden_ids_by_viewer = dict.fromkeys(author_hidden_ids, involved_ids)
    else:
        hidden_ids_by_viewer = get_hidden_user_ids_by_viewer(involved_ids)
    published = PublishedMessage(serialized, hidden_ids_by_viewer)
    filtered_ids = hidden_ids_by_viewer.keys() & recipient_ids
    publish_event(event_class(message=serialized), set(recipient_ids) - filtered_ids)
    for viewer_id in filtered_ids:
        visible = apply_blocks(serialized, hidden_ids_by_viewer[viewer_id])
        if visible:
            publish_event(event_class(message=visible), [viewer_id])
        else:
            event = ScopeRevisionEvent(scope_id=serialized.scope_id, revision=serialized.revision)
            publish_event(event, [viewer_id])
    return published
