import secrets
from io import BytesIO

from flask import Response
from PIL import Image, ImageOps

from veranda.core.adapters import get_adapters
from veranda.core.errors import NotFoundError
from veranda.core.threads import run_in_thread

PICTURE_SIZE_PIXELS = 384


def save_picture(image: Image.Image) -> str:
    """Store `image` as a square without metadata, and return its unguessable token."""
    token = secrets.token_hex(13).upper()
    get_adapters().file_store.save(get_picture_key(token), run_in_thread(encode_picture, image))
    return token


def encode_picture(image: Image.Image) -> BytesIO:
    square = ImageOps.fit(image.convert("RGBA"), (PICTURE_SIZE_PIXELS, PICTURE_SIZE_PIXELS))
    content = BytesIO()
    square.save(content, "WEBP", quality=85)
    content.seek(0)
    return content


def get_picture_key(token: str) -> str:
    return f"pictures/{token}"


def get_picture_url(token: str | None) -> str | None:
    """Return a path relative to the server's base URL."""
    return f"/api/v1/pictures/{token}" if token else None


def create_picture_response(token: str) -> Response:
    try:
        response = get_adapters().file_store.create_response(get_picture_key(token), "image/webp")
    except FileNotFoundError:
        raise NotFoundError(f"picture {token} not found") from None
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response
