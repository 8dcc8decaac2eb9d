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

MEDIA_SIGNATURE = re.compile(
    # JPEG, PNG, WebP, and TIFF (and so DNG).
    rb"\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|II\*\0|MM\0\*"
    # ISO base media (HEIC, MP4, MOV), older MOV, Matroska, AVI and FLV.
    rb"|.{4}ftyp|[\0\x01].{3}(?:moov|mdat|wide|free)|\x1a\x45\xdf\xa3|RIFF.{4}AVI |FLV\x01",
    re.DOTALL,
)
SIGNATURE_LENGTH = 12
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
RATIONAL_TYPE = 5
RATIONAL_BYTES = 8
ENTRY_BYTES = 12
# These two bound the work for a malformed file. A coordinate is degrees, minutes and seconds.
MAX_TIFF_HEADER_COUNT = 4
MAX_RATIONAL_COUNT = 3


def erase_location(content: IO[bytes]) -> IO[bytes]:
    """Return a copy without the location, or `content` itself if it is not a photo or video."""
    content.seek(0)
    if not MEDIA_SIGNATURE.match(content.read(SIGNATURE_LENGTH)):
        return content
    content.seek(0)
    data = bytearray(content.read())
    for header, byte_order in BYTE_ORDER_BY_TIFF_HEADER.items():
        for match in islice(re.finditer(re.escape(header), data), MAX_TIFF_HEADER_COUNT):
            # An offset past the end means that the header's bytes occurred by chance.
            with suppress(struct.error):
                erase_gps_directory(memoryview(data)[match.start() :], byte_order)
    for pattern in LOCATION_TEXT_PATTERNS:
        for match in pattern.finditer(data):
            data[match.start(1) : match.end(1)] = b" " * len(match[1])
    return BytesIO(data)


def erase_gps_directory(tiff: memoryview, byte_order: str) -> None:
    (root_offset,) = struct.unpack_from(f"{byte_order}I", tiff, 4)
    root_values = {tag: value for tag, _, _, value in read_entries(tiff, byte_order, root_offset)}
    if GPS_DIRECTORY_TAG not in root_values:
        return
    gps_offset = root_values[GPS_DIRECTORY_TAG]
    entries = read_entries(tiff, byte_order, gps_offset)
    for _, value_type, value_count, value_offset in entries:
        if value_type == RATIONAL_TYPE and value_count <= MAX_RATIONAL_COUNT:
            fill_with_zeros(tiff[value_offset : value_offset + value_count * RATIONAL_BYTES])
    fill_with_zeros(tiff[gps_offset : gps_offset + 2 + len(entries) * ENTRY_BYTES])


def read_entries(tiff: memoryview, byte_order: str, offset: int) -> list[tuple[int, ...]]:
    """Return the tag, type, value count and value (or its offset) of each directory entry."""
    (entry_count,) = struct.unpack_from(f"{byte_order}H", tiff, offset)
    entries = tiff[offset + 2 : offset + 2 + entry_count * ENTRY_BYTES]
    return list(struct.iter_unpack(f"{byte_order}HHII", entries))


def fill_with_zeros(view: memoryview) -> None:
    view[:] = bytes(len(view))
