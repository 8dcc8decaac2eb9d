from io import BytesIO
from pathlib import Path

import av
import pytest

from tests.support.attachments import download_file, send_attachment, upload_file

SAMPLE_DIRECTORY = Path(__file__).parent.parent / "support" / "samples"
LOCATION = b"+48.8584"


def read_sample(name):
    """Each sample lasts one second and is tagged with `LOCATION`. Frames are 96 by 64 pixels."""
    return (SAMPLE_DIRECTORY / name).read_bytes()


def download_container(user, attachment):
    return av.open(BytesIO(download_file(user, attachment["url"]).data))


@pytest.mark.parametrize("name", ["h264.mp4", "rotated-hevc.mov", "vp9.webm"])
def test_video_loses_its_location(alice, dm_id, name):
    attachment = send_attachment(alice, dm_id, read_sample(name), name)

    assert attachment["kind"] == "video"
    assert LOCATION in read_sample(name)
    assert LOCATION not in download_file(alice, attachment["url"]).data


@pytest.mark.parametrize("name", ["h264.mp4", "rotated-hevc.mov", "vp9.webm"])
def test_video_keeps_its_frames_and_sound(alice, dm_id, name):
    attachment = send_attachment(alice, dm_id, read_sample(name), name)

    with download_container(alice, attachment) as container:
        assert len(list(container.decode(video=0))) == 10
        assert len(container.streams.audio) == 1


def test_rotated_video_stays_upright(alice, dm_id):
    attachment = send_attachment(alice, dm_id, read_sample("rotated-hevc.mov"))

    assert (attachment["width"], attachment["height"]) == (64, 96)
    with download_container(alice, attachment) as container:
        assert next(container.decode(video=0)).rotation == 90


def test_hevc_video_has_the_tag_that_apple_players_need(alice, dm_id):
    attachment = send_attachment(alice, dm_id, read_sample("rotated-hevc.mov"))

    with download_container(alice, attachment) as container:
        assert container.streams.video[0].codec_context.codec_tag == "hvc1"


def test_audio_with_a_waveform_is_a_voice_message(alice, dm_id):
    attachment = upload_file(alice, dm_id, read_sample("aac.m4a"), waveform="08f")

    assert (attachment["kind"], attachment["waveform"]) == ("voice", "08f")
    assert attachment["durationMs"] == pytest.approx(1000, abs=150)


def test_audio_without_a_waveform_is_a_plain_file(alice, dm_id):
    assert upload_file(alice, dm_id, read_sample("aac.m4a"))["kind"] == "file"


def test_waveform_does_not_make_html_a_voice_message(alice, dm_id):
    assert upload_file(alice, dm_id, b"<html>", waveform="08f")["kind"] == "file"


def test_video_with_an_unknown_codec_loses_its_location(alice, dm_id):
    content = read_sample("h264.mp4").replace(b"avc1", b"zzzz")

    attachment = send_attachment(alice, dm_id, content, "video.mp4")

    assert attachment["kind"] == "file"
    assert LOCATION not in download_file(alice, attachment["url"]).data
