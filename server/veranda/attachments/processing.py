"""Decides what an upload is from its bytes, never from the name or type that the client states."""

import mimetypes
import re
from contextlib import suppress
from pathlib import PurePosixPath
from typing import IO

from veranda.attachments.location_erasure import erase_location
from veranda.attachments.models import AttachmentKind
from veranda.attachments.processed_file import ProcessedFile
from veranda.pictures.errors import InvalidImageError

BINARY_MIME = "application/octet-stream"
MATROSKA_SIGNATURE = b"\x1a\x45\xdf\xa3"
QUICKTIME_WITHOUT_BRAND = re.compile(rb"[\0\x01].{3}(?:moov|mdat|wide|free)", re.DOTALL)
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
    mime = mimetypes.guess_type(f"file{PurePosixPath(name).suffix}")[0] or BINARY_MIME
    return ProcessedFile(AttachmentKind.FILE, mime, erase_location(content))


def detect_container_format(content: IO[bytes]) -> str | None:
    """Return FFmpeg's name of the audio or video container, if `content` is one."""
    content.seek(0)
    header = content.read(64)
    if header.startswith(MATROSKA_SIGNATURE):
        return "webm" if b"webm" in header else "matroska"
    # HEIC and AVIF images share the MP4 container, under the brand `mif1`.
    if header[4:8] == b"ftyp" and b"mif1" not in header:
        return "mov" if header[8:12] == b"qt  " else "mp4"
    if QUICKTIME_WITHOUT_BRAND.match(header):
        return "mov"
    return "avi" if header[:4] == b"RIFF" and header[8:12] == b"AVI " else None


def build_file_name(client_name: str, processed: ProcessedFile) -> str:
    """Return a name that is safe to save under, with the extension of a converted image."""
    name = UNSAFE_NAME_CHARACTER.sub("_", client_name)
    if processed.kind != AttachmentKind.IMAGE or mimetypes.guess_type(name)[0] == processed.mime:
        return name
    return f"{PurePosixPath(name).stem}.{processed.mime.removeprefix('image/')}"
