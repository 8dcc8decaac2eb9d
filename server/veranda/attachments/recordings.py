"""Copies the streams of a video or voice message into a new container, without re-encoding.

Only one video and one audio stream are copied, so tags and GPS tracks are dropped.
"""

from io import BytesIO
from typing import IO

import av
from av.container import InputContainer
from av.stream import Disposition, Stream
from PIL import Image

from veranda.attachments.models import AttachmentKind
from veranda.attachments.previews import create_preview
from veranda.attachments.processed_file import ProcessedFile
from veranda.pictures.decoding import MAX_IMAGE_PIXELS

MIME_SUBTYPES = {"mp4": "mp4", "mov": "quicktime", "webm": "webm", "matroska": "x-matroska"}
DECODER_OPTIONS = {"max_pixels": str(MAX_IMAGE_PIXELS)}
MAX_DURATION_MS = 24 * 60 * 60 * 1000


def process_recording(
    content: IO[bytes], container_format: str, *, is_voice: bool
) -> ProcessedFile | None:
    """Return None if phones cannot play `content`, or it lacks the stream that its kind needs."""
    if container_format not in MIME_SUBTYPES:
        return None
    process = process_voice if is_voice else process_video
    try:
        return process(content, container_format)
    except (av.FFmpegError, ValueError):
        return None


def process_voice(content: IO[bytes], container_format: str) -> ProcessedFile:
    with open_container(content, container_format) as source:
        copy, duration_ms = copy_streams(source, select_audio_stream(source), container_format)
    mime = f"audio/{MIME_SUBTYPES[container_format]}"
    return ProcessedFile(AttachmentKind.VOICE, mime, copy, duration_ms=duration_ms)


def process_video(content: IO[bytes], container_format: str) -> ProcessedFile:
    with open_container(content, container_format) as source:
        preview = create_preview(decode_first_frame(source))
    with open_container(content, container_format) as source:
        streams = [source.streams.video[0], *select_audio_stream(source)]
        copy, duration_ms = copy_streams(source, streams, container_format)
    mime = f"video/{MIME_SUBTYPES[container_format]}"
    return ProcessedFile(AttachmentKind.VIDEO, mime, copy, preview, duration_ms)


def open_container(content: IO[bytes], container_format: str) -> InputContainer:
    content.seek(0)
    # An explicit format excludes FFmpeg's playlist demuxers, which open other files and URLs.
    return av.open(content, "r", format=container_format, options=DECODER_OPTIONS)


def select_audio_stream(source: InputContainer) -> list[Stream]:
    """Return the first audio stream with a known codec, if any. Spatial audio has none."""
    streams = [item for item in source.streams if item.type == "audio" and item.codec_context]
    return streams[:1]


def decode_first_frame(source: InputContainer) -> Image.Image:
    stream = next(iter(source.streams.video), None)
    if not stream or not stream.codec_context or Disposition.attached_pic in stream.disposition:
        raise ValueError("container has no decodable video stream")
    stream.codec_context.options = dict(DECODER_OPTIONS)
    frame = next(source.decode(stream), None)
    if frame is None:
        raise ValueError("video stream has no frame")
    return frame.to_image().rotate(frame.rotation, expand=True)


def copy_streams(
    source: InputContainer, streams: list[Stream], container_format: str
) -> tuple[BytesIO, int]:
    """Return a container that holds only `streams`, and its duration in milliseconds."""
    if not streams:
        raise ValueError("streams must not be empty")
    content = BytesIO()
    with av.open(content, "w", format=container_format) as target:
        copies = {
            stream.index: target.add_stream_from_template(stream, opaque=True) for stream in streams
        }
        for video_stream in target.streams.video:
            if video_stream.codec_context.name == "hevc" and container_format in ("mp4", "mov"):
                # Apple's players refuse FFmpeg's default tag, hev1.
                video_stream.codec_context.codec_tag = "hvc1"
        for packet in source.demux(*streams):
            if packet.size and packet.stream:
                packet.stream = copies[packet.stream.index]
                target.mux(packet)
    with open_container(content, container_format) as copy:
        duration_ms = (copy.duration or 0) * 1000 // av.time_base
    return content, min(max(duration_ms, 0), MAX_DURATION_MS)
