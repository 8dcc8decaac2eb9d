"""Videos that phones cannot play, which the server stores as plain files."""

import struct

import pytest

from tests.support.attachments import download_file, post_upload, send_attachment
from tests.support.clients import get_error
from tests.support.videos import FRAME_COUNT, POSITION, decode_frames, encode_audio, encode_video

LOCATION_TAG = "+48.8584+002.2945/"


@pytest.fixture
def send_and_download(alice, dm_id):
    def send_and_download(content):
        attachment = send_attachment(alice, dm_id, content)
        assert attachment["kind"] == "file"
        return download_file(alice, attachment["url"]).data

    return send_and_download


def encode_mp4_with_unknown_codec():
    content = encode_video("mp4", has_gps_track=True)
    return content.replace(b"mp4v", b"zzzz").replace(b"esds", b"zzzz")


def append_avi_chunk(content, chunk_id, payload):
    return content + chunk_id + struct.pack("<I", len(payload)) + payload


@pytest.mark.parametrize("chunk_id", [b"gps0", b"nctg", b"JUNK", b"01tx"])
def test_avi_loses_its_location(send_and_download, chunk_id):
    content = append_avi_chunk(encode_video("avi"), chunk_id, POSITION)

    assert POSITION not in send_and_download(content)


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("avi", "mpeg4"), ("mpegts", "h264"), ("asf", "wmv2"), ("flv", "h264"), ("ogg", "vp8")],
)
def test_video_keeps_its_frames(send_and_download, container_format, codec):
    content = encode_video(container_format, codec)

    assert decode_frames(send_and_download(content)) == decode_frames(content)


@pytest.mark.parametrize(
    ("container_format", "codec", "encoding"),
    [("asf", "wmv2", "utf-16-le"), ("flv", "h264", "ascii"), ("ogg", "vp8", "ascii")],
)
def test_video_loses_its_location_tag(send_and_download, container_format, codec, encoding):
    content = encode_video(container_format, codec, tags={"location": LOCATION_TAG})

    assert LOCATION_TAG.encode(encoding) in content
    assert LOCATION_TAG.encode(encoding) not in send_and_download(content)


def test_transport_stream_loses_its_gps_track(send_and_download):
    content = encode_video("mpegts", "h264", has_gps_track=True)

    assert POSITION in content
    assert POSITION not in send_and_download(content)


def test_fragment_of_a_transport_stream_loses_its_gps_track(send_and_download):
    fragment = encode_video("mpegts", "h264", has_gps_track=True)[100:]

    assert POSITION in fragment
    assert POSITION not in send_and_download(fragment)


def test_mts_keeps_its_packet_size(send_and_download):
    stored = send_and_download(encode_video("mpegts", "h264", mpegts_m2ts_mode="1"))

    assert set(stored[4::192]) == set(b"G")


def test_transport_stream_with_an_empty_audio_stream_is_accepted(send_and_download):
    stored = send_and_download(encode_video("mpegts", "h264", has_empty_audio=True))

    assert len(decode_frames(stored)) == FRAME_COUNT


def test_joined_transport_streams_keep_all_frames(send_and_download):
    stored = send_and_download(encode_video("mpegts", "h264") * 2)

    assert len(decode_frames(stored)) == 2 * FRAME_COUNT


@pytest.mark.parametrize(("container_format", "codec"), [("asf", "wmav2"), ("ogg", "libopus")])
def test_audio_file_is_unchanged(send_and_download, container_format, codec):
    content = encode_audio(container_format, codec)

    assert send_and_download(content) == content


def test_text_that_resembles_a_transport_stream_is_unchanged(send_and_download):
    content = b"G01 " * 1000

    assert send_and_download(content) == content


def test_video_with_an_unknown_codec_loses_its_gps_track(send_and_download):
    content = encode_mp4_with_unknown_codec()

    assert POSITION in content
    assert POSITION not in send_and_download(content)


def test_video_with_an_unknown_codec_keeps_all_other_bytes(send_and_download):
    content = encode_mp4_with_unknown_codec()

    assert send_and_download(content) == content.replace(POSITION, bytes(len(POSITION)))


def test_video_with_an_unknown_codec_loses_a_log_outside_its_tracks(send_and_download):
    content = encode_mp4_with_unknown_codec() + b"\0\0\0\x10gps0" + POSITION

    assert POSITION not in send_and_download(content)


@pytest.mark.parametrize("index_bytes", [0, 700], ids=["missing", "truncated"])
def test_video_without_a_complete_index_is_refused(alice, dm_id, index_bytes):
    content = encode_video("mp4", "h264", has_gps_track=True).replace(b"avc1", b"zzzz")

    response = post_upload(alice, dm_id, content[: content.index(b"moov") + index_bytes])

    assert get_error(response) == (422, "damaged_recording")


def test_3gpp_location_box_is_erased(send_and_download):
    content = encode_video("3gp", tags={"location": LOCATION_TAG})
    content = content.replace(b"mp4v", b"zzzz").replace(b"esds", b"zzzz")
    coordinates = struct.pack(">ii", int(2.2945 * 2**16), int(48.8584 * 2**16))

    assert coordinates in content
    assert coordinates not in send_and_download(content)
