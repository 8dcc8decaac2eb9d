import struct

import pytest

from tests.support.attachments import download_file, send_attachment
from tests.support.images import build_camera_exif
from tests.support.videos import POSITION, decode_frames, encode_video
from veranda.attachments.frame_metadata import build_filler

AVCHD_USER_DATA = bytes.fromhex("17ee8c60f84d11d98cd60800200c9a66") + b"MDPM" + POSITION
USER_DATA_MESSAGE = bytes([5, len(AVCHD_USER_DATA)]) + AVCHD_USER_DATA
SEI_UNIT_HEADERS = {"h264": b"\x06", "hevc": b"\x4e\x01"}
FORMATS = [
    ("mpegts", "h264"),
    ("mp4", "h264"),
    ("mov", "hevc"),
    ("matroska", "h264"),
    ("avi", "h264"),
]


@pytest.fixture
def send_and_download(alice, dm_id):
    return lambda content: download_file(alice, send_attachment(alice, dm_id, content)["url"]).data


def encode_with_sei(container_format, codec, messages=USER_DATA_MESSAGE):
    unit = b"\0\0\0\1" + SEI_UNIT_HEADERS[codec] + messages + b"\x80"
    return encode_video(container_format, codec, edit_frame=lambda frame: unit + frame)


@pytest.mark.parametrize(("container_format", "codec"), FORMATS)
def test_video_loses_the_position_in_its_frames(send_and_download, container_format, codec):
    content = encode_with_sei(container_format, codec)

    assert POSITION in content
    assert POSITION not in send_and_download(content)


@pytest.mark.parametrize(("container_format", "codec"), FORMATS)
def test_frames_decode_to_the_same_pixels(send_and_download, container_format, codec):
    content = encode_with_sei(container_format, codec)

    assert decode_frames(send_and_download(content)) == decode_frames(content)


def test_position_after_an_escaped_sei_message_is_erased(send_and_download):
    escaped_message = b"\x7f\x03" + b"\0\0\3\1"
    content = encode_with_sei("mp4", "h264", escaped_message + USER_DATA_MESSAGE)

    assert POSITION not in send_and_download(content)


def test_x264_version_is_kept(send_and_download):
    assert b"x264 - core" in send_and_download(encode_video("mp4", "h264"))


@pytest.mark.parametrize("container_format", ["mov", "avi"])
def test_motion_jpeg_frames_lose_their_exif_coordinates(send_and_download, container_format):
    exif = build_camera_exif().tobytes()
    header = b"\xff\xd8\xff\xe1" + struct.pack(">H", len(exif) + 2) + exif
    content = encode_video(container_format, "mjpeg", edit_frame=lambda frame: header + frame[2:])
    latitude = struct.pack(">6I", 48, 1, 51, 1, 30, 1)

    assert latitude in content
    assert latitude not in send_and_download(content)


@pytest.mark.parametrize("byte_count", [19, 257, 258, 259, 1000])
def test_filler_has_the_requested_size(byte_count):
    assert len(build_filler(byte_count)) == byte_count
