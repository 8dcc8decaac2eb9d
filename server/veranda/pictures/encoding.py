from io import BytesIO
from typing import Any

from PIL import Image


def encode_image(image: Image.Image, image_format: str, **options: Any) -> BytesIO:
    content = BytesIO()
    image.save(content, image_format, **options)
    content.seek(0)
    return content
