"""Videos that the server cannot copy into a new container, and so stores as plain files."""

import struct
from fractions import Fraction
from io import BytesIO

import av
import pytest

from tests.support.attachments import download_file, send_attachment

POSITION = struct.pack(">ii", round(2.2945 * 2**16), round(48.8584 * 2**16))
FRAME_COUNT = 3


@pytest.fixture
def send_and_download(alice, dm_id):
    def send_and_download(content):
        attachment = send_attachment(alice, dm_id, content)
        assert attachment["kind"] == "file"
        return download_file(alice, attachment["url"]).data

    return send_and_download


def encode_video(container_format, *, has_gps_track=False):
    content = BytesIO()
    with av.open(content, "w", format=container_format) as container:
        stream = container.add_stream("mpeg4", rate=10, width=32, height=32)
        if has_gps_track:
            packet = av.Packet(POSITION)
            packet.stream = container.add_data_stream("bin_data")
            packet.time_base, packet.pts, packet.dts, packet.duration = Fraction(1, 10), 0, 0, 1
            container.mux(packet)
        for _ in range(FRAME_COUNT):
            container.mux(stream.encode(av.VideoFrame(32, 32, "yuv420p")))
        container.mux(stream.encode())
    return content.getvalue()


def append_avi_chunk(content, chunk_id, payload):
    return content + chunk_id + struct.pack("<I", len(payload)) + payload


@pytest.mark.parametrize("chunk_id", [b"gps0", b"nctg", b"JUNK", b"01tx"])
def test_avi_loses_its_location(send_and_download, chunk_id):
    content = append_avi_chunk(encode_video("avi"), chunk_id, POSITION)

    assert POSITION not in send_and_download(content)


def test_avi_keeps_its_frames(send_and_download):
    with av.open(BytesIO(send_and_download(encode_video("avi")))) as container:
        assert len(list(container.decode(video=0))) == FRAME_COUNT


def test_video_with_an_unknown_codec_loses_its_gps_track(send_and_download):
    content = encode_video("mp4", has_gps_track=True)
    content = content.replace(b"mp4v", b"zzzz").replace(b"esds", b"zzzz")

    assert POSITION in content
    assert POSITION not in send_and_download(content)


@pytest.mark.parametrize(
    ("header", "location"),
    [
        (b"\0\0\0\x10loci", POSITION),
        (b"\0\0\0\x1a\xa9xyz\0\x0e\0\0", b"+4851.5+00217/"),
        (b"GPS5l\x14\0\x01", POSITION),
        (b"$GPRMC,", b"123519,A,4851.504,N,00217.670,E"),
    ],
    ids=["3gpp", "quicktime", "gopro", "nmea"],
)
def test_video_without_an_index_loses_its_location(send_and_download, header, location):
    content = encode_video("mp4").partition(b"moov")[0] + header + location

    assert location not in send_and_download(content)
