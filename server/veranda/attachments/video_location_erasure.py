"""Removes the location from a video or audio recording that is stored as a plain file."""

import re
import struct
from io import BytesIO
from typing import IO

import av
from av.container import InputContainer

from veranda.attachments.containers import M2TS_SIGNATURE, has_signature
from veranda.attachments.errors import DamagedRecordingError
from veranda.attachments.frame_metadata import erase_frame_metadata
from veranda.attachments.location_erasure import erase_location, fill_with_zeros
from veranda.attachments.mp4_boxes import erase_location_boxes, erase_unplayed_data, require_index
from veranda.attachments.recordings import (
    copy_streams,
    list_audio_streams,
    list_video_streams,
    open_container,
    read_packets,
)

# These cannot be overwritten in place, because they split frames or encode their tags. The other
# formats are overwritten, which also works for a codec that FFmpeg cannot copy.
COPIED_FORMATS = ("mpegts", "asf", "flv", "ogg")
BOX_FORMATS = ("mp4", "mov")
# Return every stored packet with its stored boundaries, also those that an edit list hides.
RAW_PACKET_OPTIONS = {"fflags": "noparse+nofillin", "ignore_editlist": "1"}
MAX_BLOCK_HEADER_BYTES = 16

AVI_CHUNK_HEADER = re.compile(rb"([\w ]{4})(.{3}[\0\x01])", re.DOTALL)
AVI_LIST_IDS = (b"RIFF", b"LIST")
AVI_LIST_HEADER_BYTES = 12
# Stream headers, indexes, and the chunks of video frames, palettes and sound.
AVI_PLAYBACK_CHUNK_ID = re.compile(
    rb"avih|strh|strf|vprp|dmlh|indx|idx1|ix\d\d|\d\d(?:dc|db|pc|wb|ix|__)"
)


def erase_video_location(content: IO[bytes], container_format: str) -> IO[bytes]:
    """Raise `DamagedRecordingError` if the container of `content` cannot be read."""
    erase = copy_playback_streams if container_format in COPIED_FORMATS else overwrite_location
    try:
        return erase(content, container_format)
    except (av.FFmpegError, ValueError) as error:
        raise DamagedRecordingError(f"{container_format} container cannot be read") from error


def copy_playback_streams(content: IO[bytes], container_format: str) -> IO[bytes]:
    options = {"mpegts_m2ts_mode": "1"} if has_signature(content, M2TS_SIGNATURE) else {}
    with open_container(content, container_format) as source:
        if not (video_streams := list_video_streams(source)):
            return content
        streams = video_streams + list_audio_streams(source)
        return copy_streams(source, streams, container_format, **options)


def overwrite_location(content: IO[bytes], container_format: str) -> IO[bytes]:
    content.seek(0)
    data = bytearray(content.read())
    if container_format in BOX_FORMATS:
        require_index(data)
        erase_location_boxes(data)
    with open_container(content, container_format, **RAW_PACKET_OPTIONS) as source:
        if list_video_streams(source):
            playback_ranges = erase_packet_metadata(data, source)
            if container_format in BOX_FORMATS:
                erase_unplayed_data(data, playback_ranges)
    if container_format == "avi":
        erase_avi_metadata(data)
    erase_location(data)
    return BytesIO(data)


def erase_packet_metadata(data: bytearray, source: InputContainer) -> list[tuple[int, int]]:
    """Return the start and end of each video and audio packet.

    Cameras record their position in data or subtitle tracks, each maker in its own format.
    """
    playback_ranges = []
    for packet in read_packets(source, source.streams):
        if packet.pos is None or not packet.stream:
            continue
        start = find_payload(data, bytes(packet), packet.pos)
        is_played = packet.stream.type in ("video", "audio")
        if is_played:
            playback_ranges.append((packet.pos, packet.pos + packet.size))
            erase_frame_metadata(packet)
        if start >= 0:
            data[start : start + packet.size] = bytes(packet) if is_played else bytes(packet.size)
    return playback_ranges


def find_payload(data: bytearray, payload: bytes, packet_offset: int) -> int:
    """Return the offset of `payload`, or -1. In Matroska, a short block header precedes it."""
    return data.find(payload, packet_offset, packet_offset + MAX_BLOCK_HEADER_BYTES + len(payload))


def erase_avi_metadata(data: bytearray) -> None:
    """AVI has no standard location tag, so every chunk that playback does not need is erased."""
    offset = AVI_LIST_HEADER_BYTES
    while header := AVI_CHUNK_HEADER.search(data, offset):
        if header[1] in AVI_LIST_IDS:
            offset = header.start() + AVI_LIST_HEADER_BYTES
            continue
        (size,) = struct.unpack("<I", header[2])
        if not AVI_PLAYBACK_CHUNK_ID.fullmatch(header[1]):
            fill_with_zeros(data, header.end(), header.end() + size)
        # Chunks start at even offsets.
        offset = header.end() + size + size % 2
