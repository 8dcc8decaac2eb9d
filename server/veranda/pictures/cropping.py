from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from veranda.pictures.decoding import decode_upright, open_image
from veranda.pictures.encoding import encode_image

PICTURE_SIZE_PIXELS = 384


def convert_to_picture(content: IO[bytes]) -> BytesIO:
    image = open_image(content)
    image.draft(None, (PICTURE_SIZE_PIXELS, PICTURE_SIZE_PIXELS))
    decode_upright(image)
    return encode_picture(image)


def encode_picture(image: Image.Image) -> BytesIO:
    """Return `image` as a square without metadata."""
    square = ImageOps.fit(image.convert("RGBA"), (PICTURE_SIZE_PIXELS, PICTURE_SIZE_PIXELS))
    return encode_image(square, "WEBP", quality=85)
