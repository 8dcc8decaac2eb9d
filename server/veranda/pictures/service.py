import secrets
from io import BytesIO
from typing import IO

from flask import Response
from PIL import Image, ImageOps

from veranda.core.adapters import get_adapters
from veranda.core.database import run_after_commit
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.core.threads import run_in_thread
from veranda.core.urls import API_PREFIX
from veranda.pictures.decoding import decode_upright, open_image
from veranda.pictures.encoding import encode_image
from veranda.pictures.schemas import PictureUpload
from veranda.storage.responses import create_file_response
from veranda.storage.saving import save_file

PICTURE_SIZE_PIXELS = 384
PICTURE_UPLOAD_LIMIT = RateLimit("upload_picture", count=30, minutes=10)


def save_uploaded_picture(uploader_id: str, upload: PictureUpload) -> str:
    """Store a client's image upright, and return its token. Authorize the change first."""
    enforce_rate_limit(PICTURE_UPLOAD_LIMIT, uploader_id)
    return save_picture(run_in_thread(decode_picture, upload.file.stream))


def decode_picture(content: IO[bytes]) -> Image.Image:
    image = open_image(content)
    image.draft(None, (PICTURE_SIZE_PIXELS, PICTURE_SIZE_PIXELS))
    decode_upright(image)
    return image


def delete_picture(token: str | None) -> None:
    """Delete the picture, if there is one, when the current transaction commits."""
    if token:
        run_after_commit(lambda: get_adapters().file_store.delete(get_picture_key(token)))


def save_picture(image: Image.Image) -> str:
    """Store `image` as a square without metadata, and return its unguessable token."""
    token = secrets.token_hex(13).upper()
    save_file(get_picture_key(token), run_in_thread(encode_picture, image))
    return token


def encode_picture(image: Image.Image) -> BytesIO:
    square = ImageOps.fit(image.convert("RGBA"), (PICTURE_SIZE_PIXELS, PICTURE_SIZE_PIXELS))
    return encode_image(square, "WEBP", quality=85)


def get_picture_key(token: str) -> str:
    return f"pictures/{token}"


def get_picture_url(token: str | None) -> str | None:
    """Return a path relative to the server's base URL."""
    return f"{API_PREFIX}/pictures/{token}" if token else None


def create_picture_response(token: str) -> Response:
    return create_file_response(get_picture_key(token), "image/webp")
