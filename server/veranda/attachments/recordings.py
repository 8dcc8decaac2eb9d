"""Copies the streams of a video or voice message into a new container, without re-encoding.

Only video and audio streams are copied, so tags and GPS tracks are dropped.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from io import BytesIO
from typing import IO

import av
from av.container import InputContainer
from av.packet import Packet
from av.stream import Disposition, Stream
from PIL import Image

from veranda.attachments.frame_metadata import erase_frame_metadata
from veranda.attachments.models import AttachmentKind
from veranda.attachments.previews import create_preview
from veranda.attachments.processed_file import ProcessedFile
from veranda.pictures.decoding import MAX_IMAGE_PIXELS

MIME_SUBTYPES = {"mp4": "mp4", "mov": "quicktime", "webm": "webm", "matroska": "x-matroska"}
DECODER_OPTIONS = {"max_pixels": str(MAX_IMAGE_PIXELS)}
MAX_DURATION_MS = 24 * 60 * 60 * 1000
# Packet bytes per file byte. A malformed index can list the same bytes any number of times.
MAX_EXPANSION_RATIO = 2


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
        copy = copy_streams(source, list_audio_streams(source)[:1], container_format)
    duration_ms = read_duration_ms(copy, container_format)
    mime = f"audio/{MIME_SUBTYPES[container_format]}"
    return ProcessedFile(AttachmentKind.VOICE, mime, copy, duration_ms=duration_ms)


def process_video(content: IO[bytes], container_format: str) -> ProcessedFile:
    with open_container(content, container_format) as source:
        preview = create_preview(decode_first_frame(source))
    with open_container(content, container_format) as source:
        streams = [source.streams.video[0], *list_audio_streams(source)[:1]]
        copy = copy_streams(source, streams, container_format)
    duration_ms = read_duration_ms(copy, container_format)
    mime = f"video/{MIME_SUBTYPES[container_format]}"
    return ProcessedFile(AttachmentKind.VIDEO, mime, copy, preview, duration_ms)


def open_container(content: IO[bytes], container_format: str, **options: str) -> InputContainer:
    content.seek(0)
    # An explicit format excludes FFmpeg's playlist demuxers, which open other files and URLs.
    return av.open(content, "r", format=container_format, options=DECODER_OPTIONS | options)


def list_audio_streams(source: InputContainer) -> list[Stream]:
    """Omit spatial audio, which has no known codec, and an empty stream, which has no rate."""
    return [
        stream
        for stream in source.streams.audio
        if stream.codec_context and stream.codec_context.sample_rate
    ]


def list_video_streams(source: InputContainer) -> list[Stream]:
    """Return the video streams, except for the cover picture of an audio file."""
    return [
        stream
        for stream in source.streams.video
        if Disposition.attached_pic not in stream.disposition
    ]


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
    source: InputContainer, streams: list[Stream], container_format: str, **options: str
) -> BytesIO:
    """Return a container that holds only `streams`."""
    if not streams:
        raise ValueError("streams must not be empty")
    content = BytesIO()
    with av.open(content, "w", format=container_format, container_options=options) as target:
        copies = {
            stream.index: target.add_stream_from_template(stream, opaque=True) for stream in streams
        }
        for video_stream in target.streams.video:
            if video_stream.codec_context.name == "hevc" and container_format in ("mp4", "mov"):
                # Apple's players refuse FFmpeg's default tag, hev1.
                video_stream.codec_context.codec_tag = "hvc1"
        packets = read_packets(source, streams)
        if container_format == "mpegts":
            packets = make_timestamps_ascending(packets)
        for packet in packets:
            erase_frame_metadata(packet)
            packet.stream = copies[packet.stream_index]
            target.mux(packet)
    return content


def read_packets(source: InputContainer, streams: Iterable[Stream]) -> Iterator[Packet[Stream]]:
    remaining_bytes = (source.size or 0) * MAX_EXPANSION_RATIO
    for packet in source.demux(*streams):
        remaining_bytes -= packet.size
        if remaining_bytes < 0:
            raise ValueError(f"packets exceed {MAX_EXPANSION_RATIO} times the file's size")
        if packet.size:
            yield packet


def make_timestamps_ascending(packets: Iterable[Packet[Stream]]) -> Iterator[Packet[Stream]]:
    """Timestamps restart in a transport stream that was joined from clips, which muxers refuse."""
    last_dts_by_stream: dict[int, int] = {}
    shift_by_stream: dict[int, int] = defaultdict(int)
    for packet in packets:
        if packet.dts is not None and packet.pts is not None:
            index = packet.stream_index
            last_dts = last_dts_by_stream.get(index)
            if last_dts is not None and packet.dts + shift_by_stream[index] <= last_dts:
                shift_by_stream[index] = last_dts + (packet.duration or 1) - packet.dts
            packet.dts += shift_by_stream[index]
            packet.pts += shift_by_stream[index]
            last_dts_by_stream[index] = packet.dts
        yield packet


def read_duration_ms(content: IO[bytes], container_format: str) -> int:
    with open_container(content, container_format) as container:
        duration_ms = (container.duration or 0) * 1000 // av.time_base
    return min(max(duration_ms, 0), MAX_DURATION_MS)
