"""Image files for upload tests."""

from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image

# 120 by 80 pixels. The server's HEIF library has no encoder.
HEIC_PHOTO = (Path(__file__).parent / "samples" / "photo.heic").read_bytes()
ORIENTATION_ROTATED_CLOCKWISE = 6


def encode_image(size=(120, 80), image_format="JPEG", mode="RGB", **options):
    content = BytesIO()
    Image.linear_gradient("L").convert(mode).resize(size).save(content, image_format, **options)
    return content.getvalue()


def build_camera_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 51.0, 30.0)}
    return exif
