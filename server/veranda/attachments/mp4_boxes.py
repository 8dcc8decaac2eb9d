"""Overwrites the parts of an MP4 or QuickTime file that can hold a location."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from veranda.attachments.location_erasure import fill_with_zeros

# Group 1 is the size of a QuickTime or 3GPP location box, which includes this header.
LOCATION_BOX_HEADER = re.compile(rb"\0\0([\0\x01].)(?:\xa9xyz|loci)", re.DOTALL)
# The brands, the index, and the indexes of a fragmented file.
PLAYBACK_BOX_TYPES = (b"ftyp", b"styp", b"moov", b"moof", b"sidx", b"mfra")


class Box(NamedTuple):
    type: bytes
    start: int
    content_start: int
    end: int


def read_top_level_boxes(data: bytearray) -> Iterator[Box]:
    start = 0
    while (content_start := start + 8) <= len(data):
        # A size of 0 extends to the end of the file, and 1 announces a 64-bit size.
        size = int.from_bytes(data[start : start + 4]) or len(data) - start
        if size == 1:
            size = int.from_bytes(data[content_start : content_start + 8])
            content_start += 8
        end = max(start + size, content_start)
        yield Box(bytes(data[start + 4 : start + 8]), start, content_start, end)
        start = end


def require_index(data: bytearray) -> None:
    """Only the index distinguishes the bytes of a GPS track from those of an audio track."""
    if not any(box.type == b"moov" and box.end <= len(data) for box in read_top_level_boxes(data)):
        raise ValueError("moov box is missing or truncated")


def erase_location_boxes(data: bytearray) -> None:
    for header in LOCATION_BOX_HEADER.finditer(data):
        fill_with_zeros(data, header.end(), header.start() + int.from_bytes(header[1]))
        # Players skip a box of this type.
        data[header.end(1) : header.end()] = b"free"


def erase_unplayed_data(data: bytearray, packet_ranges: list[tuple[int, int]]) -> None:
    """Keep only the indexes and `packet_ranges`. Dashboard cameras also log outside any track."""
    box_ranges = [
        (box.start, box.end if box.type in PLAYBACK_BOX_TYPES else box.content_start)
        for box in read_top_level_boxes(data)
    ]
    offset = 0
    for start, end in sorted(box_ranges + packet_ranges):
        fill_with_zeros(data, offset, start)
        offset = max(offset, end)
    fill_with_zeros(data, offset, len(data))
