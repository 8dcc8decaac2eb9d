from datetime import datetime
from enum import StrEnum
from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import StringConstraints

from veranda.attachments.models import AttachmentKind
from veranda.core.pagination import PageQuery
from veranda.core.schemas import CommaSeparatedIds, RequestSchema, Schema

MAX_ATTACHMENT_COUNT = 10


class AttachmentUpload(RequestSchema):
    file: UploadFile
    # A separate field, because clients disagree on how to encode a multipart `filename`.
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=255)]
    # Marks a voice message. Each hexadecimal digit is the height of one bar.
    waveform: Annotated[str, StringConstraints(pattern="^[0-9a-f]{1,64}$")] | None = None


class AttachmentSchema(Schema):
    """URLs are relative to the server's base URL and need the access token."""

    id: str
    kind: AttachmentKind
    url: str
    name: str
    mime: str
    size: int
    width: int | None
    height: int | None
    thumbnail_url: str | None
    # A data URI of a few pixels, to show until the thumbnail loads.
    placeholder: str | None
    duration_ms: int | None
    waveform: str | None


class SignedUrlQuery(RequestSchema):
    ids: CommaSeparatedIds


class SignedDownloadQuery(RequestSchema):
    token: Annotated[str, StringConstraints(max_length=256)]


class SignedUrls(Schema):
    """URLs that need no access token, by attachment id. Hidden attachments are omitted."""

    urls: dict[str, str]
    expires_in_seconds: int


class AttachmentCategory(StrEnum):
    MEDIA = "media"
    FILES = "files"
    VOICE = "voice"


class SharedAttachmentQuery(PageQuery):
    category: AttachmentCategory


class SharedAttachment(Schema):
    attachment: AttachmentSchema
    message_id: str
    sequence_number: int
    author_id: str
    created_at: datetime


class SharedAttachmentPage(Schema):
    items: list[SharedAttachment]
    next_cursor: str | None
