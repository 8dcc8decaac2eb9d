"""Decodes images that clients upload."""

import struct
from typing import IO

from pi_heif import register_heif_opener
from PIL import Image, ImageOps

from veranda.pictures.errors import ImageTooLargeError, InvalidImageError

# Admits the 50-megapixel photos of current phones.
MAX_IMAGE_PIXELS = 52_000_000
# Pillow's other decoders never see uploaded bytes.
IMAGE_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "AVIF", "HEIF")
DECODER_ERRORS = (
    OSError,
    ValueError,
    IndexError,
    SyntaxError,
    EOFError,
    RuntimeError,
    struct.error,
)

register_heif_opener()


def open_image(content: IO[bytes]) -> Image.Image:
    """Read the header only, and refuse an image whose pixels would exhaust memory."""
    try:
        image = Image.open(content, formats=IMAGE_FORMATS)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds {MAX_IMAGE_PIXELS} pixels") from error
    except DECODER_ERRORS as error:
        raise InvalidImageError(f"image format must be one of {IMAGE_FORMATS}") from error
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise ImageTooLargeError(f"image size {image.size} exceeds {MAX_IMAGE_PIXELS} pixels")
    return image


def decode_upright(image: Image.Image) -> None:
    """Decode the first frame of `image` and apply its EXIF orientation, in place."""
    try:
        ImageOps.exif_transpose(image, in_place=True)
    except DECODER_ERRORS as error:
        raise InvalidImageError(f"{image.format} data is damaged") from error
