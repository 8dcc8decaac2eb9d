"""Overwrites the binary location tags and the GPS tracks of a video that is a plain file."""

import re
import struct
from contextlib import suppress
from io import BytesIO
from typing import IO

import av

from veranda.attachments.recordings import open_container

# Group 1 is the size of a QuickTime or 3GPP location box, which includes this header.
LOCATION_BOX_HEADER = re.compile(rb"\0\0([\0\x01].)(?:\xa9xyz|loci)", re.DOTALL)
# The groups are the sample size and sample count of a GoPro GPS record, which follow this header.
GOPRO_GPS_HEADER = re.compile(rb"GPS(?:5l|9\?)([\x14\x20])\0(.)", re.DOTALL)

MAX_BLOCK_HEADER_BYTES = 16

AVI_CHUNK_HEADER = re.compile(rb"([\w ]{4})(.{3}[\0\x01])", re.DOTALL)
AVI_LIST_IDS = (b"RIFF", b"LIST")
AVI_LIST_HEADER_BYTES = 12
# Stream headers, indexes, and the chunks of video frames, palettes and sound.
AVI_PLAYBACK_CHUNK_ID = re.compile(
    rb"avih|strh|strf|vprp|dmlh|indx|idx1|ix\d\d|\d\d(?:dc|db|pc|wb|ix|__)"
)


def erase_video_location(content: IO[bytes], container_format: str) -> IO[bytes]:
    content.seek(0)
    data = bytearray(content.read())
    if container_format == "avi":
        erase_avi_metadata(data)
    else:
        erase_data_tracks(data, container_format)
        erase_location_records(data)
    return BytesIO(data)


def erase_location_records(data: bytearray) -> None:
    """These are found by their headers, because a damaged MP4 or MOV file may have no index."""
    for header in LOCATION_BOX_HEADER.finditer(data):
        fill_with_zeros(data, header.end(), header.start() + int.from_bytes(header[1]))
        # Players skip a box of this type.
        data[header.end(1) : header.end()] = b"free"
    for header in GOPRO_GPS_HEADER.finditer(data):
        fill_with_zeros(data, header.end(), header.end() + ord(header[1]) * ord(header[2]))


def erase_data_tracks(data: bytearray, container_format: str) -> None:
    """Cameras record their position in data or subtitle tracks, each maker in its own format."""
    with (
        suppress(av.FFmpegError, ValueError),
        open_container(BytesIO(data), container_format) as source,
    ):
        streams = [stream for stream in source.streams if stream.type not in ("video", "audio")]
        if not streams or not source.streams.video:
            return
        for packet in source.demux(*streams):
            if packet.pos is not None:
                fill_with_zeros(data, *find_payload(data, bytes(packet), packet.pos))


def find_payload(data: bytearray, payload: bytes, packet_offset: int) -> tuple[int, int]:
    """Return the start and end of `payload`. In Matroska, a short block header precedes it."""
    start = data.find(payload, packet_offset, packet_offset + MAX_BLOCK_HEADER_BYTES + len(payload))
    return (start, start + len(payload)) if start >= 0 else (0, 0)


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


def fill_with_zeros(data: bytearray, start: int, end: int) -> None:
    data[start:end] = bytes(len(data[start:end]))
