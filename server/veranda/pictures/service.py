import secrets

from flask import Response

from veranda.core.database import run_after_commit
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.core.threads import run_in_thread
from veranda.core.urls import API_PREFIX
from veranda.durable_tasks.service import enqueue_durable_task
from veranda.pictures.schemas import PictureUpload
from veranda.storage.responses import create_file_response
from veranda.storage.saving import save_files
from veranda.storage.tasks import delete_file

PICTURE_UPLOAD_LIMIT = RateLimit("upload_picture", count=30, minutes=10)


def save_uploaded_picture(uploader_id: str, upload: PictureUpload) -> str:
    """Store a client's image and return its token. Call it after authorizing, before locking."""
    # Imported on first use: Pillow and its codecs add 7 MiB to a worker's memory.
    from veranda.pictures.cropping import convert_to_picture

    enforce_rate_limit(PICTURE_UPLOAD_LIMIT, uploader_id)
    token = generate_picture_token()
    save_files({get_picture_key(token): run_in_thread(convert_to_picture, upload.file.stream)})
    return token


def delete_picture(token: str | None) -> None:
    """Delete the picture, if there is one, when the current transaction commits."""
    if token:
        key = get_picture_key(token)
        # Its URL works until the file is gone. The task repeats a deletion that failed.
        run_after_commit(lambda: delete_file.run(key))
        enqueue_durable_task(delete_file.s(key))


def generate_picture_token() -> str:
    """Return an unguessable value in the format of an id."""
    return secrets.token_hex(13).upper()


def get_picture_key(token: str) -> str:
    return f"pictures/{token}"


def get_picture_url(token: str | None) -> str | None:
    """Return a path relative to the server's base URL."""
    return f"{API_PREFIX}/pictures/{token}" if token else None


def create_picture_response(token: str) -> Response:
    return create_file_response(get_picture_key(token), "image/webp")
