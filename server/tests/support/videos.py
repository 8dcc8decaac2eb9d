import struct
from fractions import Fraction
from io import BytesIO

import av
from PIL import Image

POSITION = struct.pack(">ii", round(2.2945 * 2**16), round(48.8584 * 2**16))
FRAME_COUNT = 10


def encode_video(
    container_format,
    codec="mpeg4",
    *,
    has_gps_track=False,
    has_empty_audio=False,
    tags=(),
    edit_frame=bytes,
    **options,
):
    """`edit_frame` maps the bytes of each encoded frame. `options` are those of the muxer."""
    content = BytesIO()
    with av.open(content, "w", format=container_format, container_options=options) as container:
        container.metadata.update(tags)
        stream = container.add_stream(codec, rate=10, width=64, height=64)
        stream.codec_context.pix_fmt = "yuvj420p" if codec == "mjpeg" else "yuv420p"
        if has_empty_audio:
            container.add_stream("ac3", rate=48_000)
        if has_gps_track:
            packet = av.Packet(POSITION)
            packet.stream = container.add_data_stream("bin_data")
            packet.time_base, packet.pts, packet.dts, packet.duration = Fraction(1, 10), 0, 0, 1
            container.mux(packet)
        images = [Image.new("RGB", (64, 64), (20 * index, 0, 0)) for index in range(FRAME_COUNT)]
        for frame in [*map(av.VideoFrame.from_image, images), None]:
            for packet in stream.encode(frame):
                container.mux(replace_payload(packet, edit_frame(bytes(packet))))
    return content.getvalue()


def replace_payload(packet, payload):
    copy = av.Packet(payload)
    for name in ("stream", "time_base", "pts", "dts", "is_keyframe"):
        setattr(copy, name, getattr(packet, name))
    return copy


def encode_audio(container_format, codec):
    content = BytesIO()
    with av.open(content, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=48_000, bit_rate=64_000)
        frame = av.AudioFrame("s16", "stereo", 48_000)
        frame.sample_rate = 48_000
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        container.mux([*stream.encode(frame), *stream.encode()])
    return content.getvalue()


def decode_frames(content):
    with av.open(BytesIO(content)) as container:
        frames = [frame.to_image().tobytes() for frame in container.decode(video=0)]
    assert frames, "content has no frame"
    return frames
