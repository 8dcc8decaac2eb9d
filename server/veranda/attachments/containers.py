"""Recognizes audio and video containers by their first bytes."""

import re
from typing import IO

# Four packets of 188 bytes. A fragment can start inside a packet. Requiring a NUL excludes text.
TS_SIGNATURE = rb"(?=.*\0).{0,187}(?:G..[\x10-\x3f].{184}){4}"
# The variant of AVCHD and Blu-ray (MTS, M2TS), in which a timestamp precedes each packet.
M2TS_SIGNATURE = rb"(?=.*\0).{0,191}(?:.{4}G..[\x10-\x3f].{184}){4}"
# The keys are FFmpeg's format names. The first match applies.
SIGNATURES = {
    "webm": rb"\x1a\x45\xdf\xa3.{0,56}webm",
    "matroska": rb"\x1a\x45\xdf\xa3",
    # Older QuickTime files have no brand.
    "mov": rb".{4}ftypqt  |[\0\x01].{3}(?:moov|mdat|wide|free)",
    # Photos share this container: HEIC and AVIF have the brand `mif1`, and Canon's CR3 has `crx `.
    "mp4": rb".{4}ftyp(?!.{0,52}(?:mif1|crx ))",
    "avi": rb"RIFF.{4}AVI ",
    "asf": rb"\x30\x26\xb2\x75\x8e\x66\xcf\x11",
    "flv": rb"FLV\x01",
    "ogg": rb"OggS\0",
    "mpegts": TS_SIGNATURE + b"|" + M2TS_SIGNATURE,
}
HEADER_BYTES = 1024


def detect_container_format(content: IO[bytes]) -> str | None:
    return next((name for name in SIGNATURES if has_signature(content, SIGNATURES[name])), None)


def has_signature(content: IO[bytes], signature: bytes) -> bool:
    content.seek(0)
    return re.match(signature, content.read(HEADER_BYTES), re.DOTALL) is not None
