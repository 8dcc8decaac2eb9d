"""Decides what an upload is from its bytes, never from the name or type that the client states."""

import mimetypes
import re
from contextlib import suppress
from pathlib import PurePosixPath
from typing import IO

from veranda.attachments.containers import detect_container_format
from veranda.attachments.location_erasure import erase_photo_location
from veranda.attachments.models import AttachmentKind
from veranda.attachments.processed_file import ProcessedFile
from veranda.pictures.errors import InvalidImageError

BINARY_MIME = "application/octet-stream"
# Path separators, control characters, and the bidirectional controls that disguise an extension.
UNSAFE_NAME_CHARACTER = re.compile(r"[/\\\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]|^\.+$")


def process_file(content: IO[bytes], name: str, *, is_voice: bool) -> ProcessedFile:
    """Strip the metadata of an image, video or voice message. Anything else is a plain file."""
    # Imported on first use: Pillow adds 7 MiB to a worker's memory, and FFmpeg 19 MiB.
    from veranda.attachments.images import process_image

    with suppress(InvalidImageError):
        return process_image(content)
    if container_format := detect_container_format(content):
        from veranda.attachments.recordings import process_recording
        from veranda.attachments.video_location_erasure import erase_video_location

        if recording := process_recording(content, container_format, is_voice=is_voice):
            return recording
        content = erase_video_location(content, container_format)
    else:
        content = erase_photo_location(content)
    mime = mimetypes.guess_type(f"file{PurePosixPath(name).suffix}")[0] or BINARY_MIME
    return ProcessedFile(AttachmentKind.FILE, mime, content)


def build_file_name(client_name: str, processed: ProcessedFile) -> str:
    """Return a name that is safe to save under, with the extension of a converted image."""
    name = UNSAFE_NAME_CHARACTER.sub("_", client_name)
    if processed.kind != AttachmentKind.IMAGE or mimetypes.guess_type(name)[0] == processed.mime:
        return name
    return f"{PurePosixPath(name).stem}.{processed.mime.removeprefix('image/')}"
