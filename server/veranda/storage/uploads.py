import os
from collections.abc import Callable
from functools import wraps
from typing import IO, ParamSpec, TypeVar

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from veranda.core.database import release_connection
from veranda.storage.errors import FileTooLargeError

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 2**20
MULTIPART_OVERHEAD_BYTES = 16 * 2**10
TOO_LARGE_MESSAGE = f"file must not exceed {MAX_FILE_MEGABYTES} MB ({MAX_FILE_BYTES} bytes)"


def accept_upload(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Admit a multipart body with a file of up to `MAX_FILE_BYTES`. Apply it above `input`."""

    @wraps(view)
    def wrapper(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        receive_files()
        return view(*args, **kwargs)

    return wrapper


def receive_files() -> None:
    release_connection()
    request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    try:
        files = request.files
    except RequestEntityTooLarge:
        raise FileTooLargeError(TOO_LARGE_MESSAGE) from None
    if any(get_byte_count(file.stream) > MAX_FILE_BYTES for file in files.values()):
        raise FileTooLargeError(TOO_LARGE_MESSAGE)


def get_byte_count(content: IO[bytes]) -> int:
    """Return the length of `content`, and rewind it."""
    byte_count = content.seek(0, os.SEEK_END)
    content.seek(0)
    return byte_count
