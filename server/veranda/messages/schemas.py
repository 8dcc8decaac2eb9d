from datetime import datetime
from typing import Annotated, Self

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from veranda.attachments.models import AttachmentKind
from veranda.attachments.schemas import MAX_ATTACHMENT_COUNT, AttachmentSchema
from veranda.core.schemas import DEFAULT_PAGE_SIZE, Counter, Id, PageSize, RequestSchema, Schema
from veranda.messages.system_events import SystemEvent
from veranda.users.schemas import UserSummary

MAX_BODY_LENGTH = 4000


def normalize_emoji(value: str) -> str:
    """Return the fully qualified form, so that variants of one emoji count as one reaction."""
    # Imported on first use: its table adds 3 MiB to a worker's memory.
    import emoji

    if not emoji.is_emoji(value):
        raise ValueError("value must be a single emoji")
    return emoji.emojize(emoji.demojize(value))


MessageBody = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_BODY_LENGTH)]


class SendMessageRequest(RequestSchema):
    scope_id: Id
    client_message_id: Annotated[str, StringConstraints(min_length=1, max_length=64)]
    body: MessageBody
    reply_to_id: Id | None = None
    attachment_ids: list[Id] = Field(default=[], max_length=MAX_ATTACHMENT_COUNT)

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.body and not self.attachment_ids:
            raise ValueError("body must not be empty without attachmentIds")
        return self


class EditMessageRequest(RequestSchema):
    body: Annotated[MessageBody, StringConstraints(min_length=1)]


class ReactionRequest(RequestSchema):
    emoji: Annotated[str, AfterValidator(normalize_emoji)]
    is_active: bool


class TypingRequest(RequestSchema):
    scope_id: Id


class HistoryQuery(RequestSchema):
    """Each anchor is a sequence number. Without one, the newest messages are returned."""

    before: Counter | None = None
    after: Counter | None = None
    around: Counter | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE

    @model_validator(mode="after")
    def require_single_anchor(self) -> Self:
        if sum(anchor is not None for anchor in (self.before, self.after, self.around)) > 1:
            raise ValueError("at most one of before, after and around may be set")
        return self


class ChangesQuery(RequestSchema):
    since_revision: Counter


class ReactionSchema(Schema):
    emoji: str
    user_ids: list[str]


class ReplyPreview(Schema):
    id: str
    author_id: str
    sequence_number: int
    body: str
    # The kind of the original's first attachment.
    attachment_kind: AttachmentKind | None
    deleted_at: datetime | None


class MessageSchema(Schema):
    id: str
    scope_id: str
    author_id: str
    client_message_id: str
    sequence_number: int
    revision: int
    body: str
    attachments: list[AttachmentSchema]
    system_event: SystemEvent | None
    reply_to_id: str | None
    # None despite `reply_to_id` when a block hides the original.
    reply_to: ReplyPreview | None
    mentioned_ids: list[str]
    reactions: list[ReactionSchema]
    created_at: datetime
    edited_at: datetime | None
    pinned_at: datetime | None
    deleted_at: datetime | None


class MessagePage(Schema):
    """Consecutive messages, oldest first, that include every change up to `revision`."""

    messages: list[MessageSchema]
    authors: list[UserSummary]
    revision: int
    has_older: bool
    has_newer: bool


class MessageChanges(Schema):
    """The messages that changed after `sinceRevision`, up to `revision`."""

    messages: list[MessageSchema]
    revision: int
    has_more: bool
