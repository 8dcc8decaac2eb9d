"""Overwrites the metadata inside a video's frames, which a copy to a new container would keep.

AVCHD camcorders and some dashboard cameras record their position in the "unregistered user data"
of H.264 or HEVC SEI messages. Each Motion JPEG frame can have EXIF data.
"""

import re
from collections.abc import Iterator
from io import BytesIO

from av.packet import Packet
from av.stream import Stream

from veranda.attachments.location_erasure import erase_location

SEI_UNIT_HEADERS = {
    "h264": re.compile(rb"\x06"),
    "hevc": re.compile(rb"[\x4e\x50].", re.DOTALL),
}
# The byte of an avcC or hvcC record that holds the size of each NAL unit's length prefix.
PREFIX_SIZE_OFFSETS = {"h264": 4, "hevc": 21}
# Group 1 is a NAL unit. It ends before the next start code or padding.
UNIT_AFTER_START_CODE = re.compile(rb"\0\0\x01((?:[^\0]++|\0(?!\0[\0\x01]))++)")
USER_DATA_TYPE = 5
FILLER_TYPE = 3
TRAILING_BITS = b"\x80"
# Identifies x264's version string, which decoders read to work around the bugs of old versions.
X264_UUID = bytes.fromhex("dc45e9bde6d948b7962cd820d923eeef")


def erase_frame_metadata(packet: Packet[Stream]) -> None:
    """Modify `packet` in place. Its size and its decoded picture stay the same."""
    codec = packet.stream.codec_context if packet.stream else None
    if not codec or codec.name not in ("mjpeg", *SEI_UNIT_HEADERS):
        return
    data = bytearray(packet)
    if codec.name == "mjpeg":
        erase_location(data)
    else:
        for start, end in find_nal_units(data, codec.name, codec.extradata):
            header = SEI_UNIT_HEADERS[codec.name].match(data, start, end)
            if header and has_user_data(data[header.end() : end]):
                data[header.end() : end] = build_filler(end - header.end())
    packet.update(bytes(data))


def find_nal_units(
    data: bytearray, codec_name: str, extradata: bytes | None
) -> Iterator[tuple[int, int]]:
    """Yield the start and end of each NAL unit, which follows a start code or a length prefix."""
    if not extradata or extradata.startswith(b"\0\0"):
        yield from (match.span(1) for match in UNIT_AFTER_START_CODE.finditer(data))
        return
    size_offset = PREFIX_SIZE_OFFSETS[codec_name]
    prefix_size = int.from_bytes(extradata[size_offset : size_offset + 1]) % 4 + 1
    offset = 0
    while (start := offset + prefix_size) < len(data):
        offset = min(start + int.from_bytes(data[offset:start]), len(data))
        yield start, offset


def has_user_data(sei_messages: bytearray) -> bool:
    # An encoder inserts a 3 after two zeros, so that the payload contains no start code.
    reader = BytesIO(sei_messages.replace(b"\0\0\3", b"\0\0"))
    while (message_type := read_sei_number(reader)) is not None:
        payload = reader.read(read_sei_number(reader) or 0)
        has_content = len(payload) > len(X264_UUID) and not payload.startswith(X264_UUID)
        if message_type == USER_DATA_TYPE and has_content:
            return True
    return False


def read_sei_number(reader: BytesIO) -> int | None:
    """Sum the bytes up to the first that is not 255. Return None at the end of `reader`."""
    total = 0
    while byte := reader.read(1):
        total += ord(byte)
        if byte != b"\xff":
            return total
    return None


def build_filler(byte_count: int) -> bytes:
    """Return `byte_count` bytes of SEI messages that decoders ignore, with the trailing bits."""
    # A message is a type byte, a size byte and its payload. The last takes the remainder.
    full_count, last_size = divmod(byte_count - 2 - len(TRAILING_BITS), 255)
    sizes = [253] * full_count + [last_size]
    return b"".join(bytes([FILLER_TYPE, size]) + b"\xff" * size for size in sizes) + TRAILING_BITS
