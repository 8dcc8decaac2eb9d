"""Sample photos, a video, a PDF and a voice message."""

import math
from array import array
from io import BytesIO
from pathlib import PurePath

import av
from werkzeug.datastructures import FileStorage

from dev.seed.pictures import draw_landscape
from veranda.attachments.schemas import AttachmentUpload
from veranda.pictures.encoding import encode_image

# From blue to sunset red.
SKY_HUE_RANGE = (0.55, 0.98)
SAMPLE_RATE_HERTZ = 16_000
MELODY_HERTZ = (392, 440, 523, 587, 659, 587, 523, 440)
WAVEFORM = "2479b8536aced9742358bdfc96437acb8524796a8532"


def create_sample_upload(name: str) -> AttachmentUpload:
    """Generate a file of the type that the extension of `name` states."""
    waveform = None
    match PurePath(name).suffix:
        case ".mp4":
            content = draw_video(name)
        case ".m4a":
            content, waveform = synthesize_melody(duration_seconds=24), WAVEFORM
        case ".pdf":
            content = encode_image(draw_landscape(name, 1190, 840, SKY_HUE_RANGE), "PDF")
        case _:
            content = encode_image(
                draw_landscape(name, 1200, 800, SKY_HUE_RANGE), "JPEG", quality=92
            )
    return AttachmentUpload(file=FileStorage(content), name=name, waveform=waveform)


def draw_video(name: str) -> BytesIO:
    """Pan across a landscape for six seconds."""
    panorama = draw_landscape(name, 1000, 360, SKY_HUE_RANGE)
    content = BytesIO()
    with av.open(content, "w", format="mp4") as container:
        stream = container.add_stream("h264", rate=20, width=640, height=360)
        for offset in range(0, 360, 3):
            frame = av.VideoFrame.from_image(panorama.crop((offset, 0, offset + 640, 360)))
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return content


def synthesize_melody(duration_seconds: int) -> BytesIO:
    """Encode two fading notes per second as AAC."""
    samples = array("h")
    for index in range(duration_seconds * SAMPLE_RATE_HERTZ):
        note_index, note_seconds = divmod(index / SAMPLE_RATE_HERTZ, 0.5)
        phase = math.tau * MELODY_HERTZ[int(note_index) % len(MELODY_HERTZ)] * note_seconds
        samples.append(round(8000 * math.exp(-8 * note_seconds) * math.sin(phase)))
    frame = av.AudioFrame(format="s16", layout="mono", samples=len(samples))
    frame.sample_rate = SAMPLE_RATE_HERTZ
    frame.planes[0].update(samples.tobytes())
    content = BytesIO()
    with av.open(content, "w", format="mp4") as container:
        stream = container.add_stream("aac", rate=SAMPLE_RATE_HERTZ, layout="mono")
        container.mux([*stream.encode(frame), *stream.encode()])
    return content
