from base64 import b64encode

from PIL import Image

from veranda.attachments.processed_file import THUMBNAIL_MIME, Preview
from veranda.pictures.encoding import encode_image

THUMBNAIL_SIZE_PIXELS = 800
PLACEHOLDER_SIZE_PIXELS = 12


def create_preview(image: Image.Image) -> Preview:
    width, height = image.size
    image = reduce_image(image, THUMBNAIL_SIZE_PIXELS)
    thumbnail = encode_image(image, "WEBP", quality=80, icc_profile=image.info.get("icc_profile"))
    image = reduce_image(image, PLACEHOLDER_SIZE_PIXELS)
    placeholder = b64encode(encode_image(image, "WEBP", quality=50).getvalue()).decode()
    return Preview(width, height, thumbnail, f"data:{THUMBNAIL_MIME};base64,{placeholder}")


def reduce_image(image: Image.Image, max_side_pixels: int) -> Image.Image:
    """Like `Image.thumbnail`, which can round the short side of a narrow image to zero."""
    scale = min(1, max_side_pixels / max(image.size))
    width, height = (max(1, round(side * scale)) for side in image.size)
    return image.resize((width, height), reducing_gap=2)
