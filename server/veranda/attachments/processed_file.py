from dataclasses import dataclass
from typing import IO

from veranda.attachments.models import AttachmentKind

THUMBNAIL_MIME = "image/webp"


@dataclass(frozen=True)
class Preview:
    """The upright size of an image or video, and its reduced copies."""

    width: int
    height: int
    thumbnail: IO[bytes]
    placeholder: str


@dataclass(frozen=True)
class ProcessedFile:
    """An upload in the form in which it is stored."""

    kind: AttachmentKind
    mime: str
    content: IO[bytes]
    preview: Preview | None = None
    duration_ms: int | None = None
