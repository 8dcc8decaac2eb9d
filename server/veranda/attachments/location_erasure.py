"""Overwrites the location in a photo or video that is stored as a plain file.

The server cannot re-encode a TIFF, a raw photo or a damaged file. Overwriting keeps every offset,
so the rest of the file stays as it was.
"""

import re
import struct
from contextlib import suppress
from io import BytesIO
from itertools import islice
from typing import IO

from veranda.attachments.containers import has_signature

# JPEG, PNG, WebP, TIFF (and so DNG), and ISO base media (HEIC, AVIF and CR3).
PHOTO_SIGNATURE = rb"\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|II\*\0|MM\0\*|.{4}ftyp"
# Group 1 of each pattern is the text to overwrite.
LOCATION_TEXT_PATTERNS = (
    # An XMP attribute or element.
    re.compile(rb"GPS(?:Dest)?(?:Latitude|Longitude)(?:=[\"']|>)([^\"'<]{1,64})"),
    # A video's ISO 6709 tag, such as +48.8584+002.2945.
    re.compile(rb"([+-]\d{2}\.\d{1,16}[+-]\d{3}\.\d{1,16})"),
    # An NMEA sentence, which dashboard cameras record.
    re.compile(rb"\$G[A-Z](?:RMC|GGA|GLL),([\w.,-]{1,80})"),
)

# EXIF data has the structure of a TIFF file, whichever format embeds it.
BYTE_ORDER_BY_TIFF_HEADER = {b"II*\0": "<", b"MM\0*": ">"}
GPS_DIRECTORY_TAG = 0x8825
# In Canon's CR3, this box holds a TIFF structure whose root is the GPS directory.
CR3_GPS_BOX_TYPE = b"CMT4"
RATIONAL_TYPE = 5
RATIONAL_BYTES = 8
ENTRY_BYTES = 12
# These two bound the work for a malformed file. A coordinate is degrees, minutes and seconds.
MAX_TIFF_HEADER_COUNT = 4
MAX_RATIONAL_COUNT = 3


def erase_photo_location(content: IO[bytes]) -> IO[bytes]:
    """Return a copy without the location, or `content` itself if it is not a photo."""
    if not has_signature(content, PHOTO_SIGNATURE):
        return content
    content.seek(0)
    data = bytearray(content.read())
    erase_location(data)
    return BytesIO(data)


def erase_location(data: bytearray) -> None:
    for header, byte_order in BYTE_ORDER_BY_TIFF_HEADER.items():
        for match in islice(re.finditer(re.escape(header), data), MAX_TIFF_HEADER_COUNT):
            tiff = memoryview(data)[match.start() :]
            is_gps_root = data.endswith(CR3_GPS_BOX_TYPE, 0, match.start())
            # An offset past the end means that the header's bytes occurred by chance.
            with suppress(struct.error):
                erase_gps_directory(tiff, byte_order, is_root=is_gps_root)
    for pattern in LOCATION_TEXT_PATTERNS:
        for match in pattern.finditer(data):
            data[match.start(1) : match.end(1)] = b" " * len(match[1])


def erase_gps_directory(tiff: memoryview, byte_order: str, *, is_root: bool) -> None:
    (root_offset,) = struct.unpack_from(f"{byte_order}I", tiff, 4)
    root_values = {tag: value for tag, _, _, value in read_entries(tiff, byte_order, root_offset)}
    gps_offset = root_offset if is_root else root_values.get(GPS_DIRECTORY_TAG)
    if gps_offset is None:
        return
    entries = read_entries(tiff, byte_order, gps_offset)
    for _, value_type, value_count, value_offset in entries:
        if value_type == RATIONAL_TYPE and value_count <= MAX_RATIONAL_COUNT:
            fill_with_zeros(tiff, value_offset, value_offset + value_count * RATIONAL_BYTES)
    fill_with_zeros(tiff, gps_offset, gps_offset + 2 + len(entries) * ENTRY_BYTES)


def read_entries(tiff: memoryview, byte_order: str, offset: int) -> list[tuple[int, ...]]:
    """Return the tag, type, value count and value (or its offset) of each directory entry."""
    (entry_count,) = struct.unpack_from(f"{byte_order}H", tiff, offset)
    entries = tiff[offset + 2 : offset + 2 + entry_count * ENTRY_BYTES]
    return list(struct.iter_unpack(f"{byte_order}HHII", entries))


def fill_with_zeros(data: bytearray | memoryview, start: int, end: int) -> None:
    data[start:end] = bytes(len(data[start:end]))
