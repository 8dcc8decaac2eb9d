import logging
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import IO

from flask import Response, send_file
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from veranda.core.threads import run_in_thread
from veranda.storage.errors import RangeNotSatisfiableError, StorageUnavailableError

logger = logging.getLogger(__name__)


class DiskFileStore:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory.resolve()

    def save(self, key: str, content: IO[bytes]) -> None:
        path = self.root_directory / key
        with convert_errors(key):
            path.parent.mkdir(parents=True, exist_ok=True)
            try:
                run_in_thread(write_durably, path, content)
            except OSError:
                path.unlink(missing_ok=True)
                raise

    def read(self, key: str) -> bytes:
        with convert_errors(key):
            return (self.root_directory / key).read_bytes()

    def delete(self, key: str) -> None:
        with convert_errors(key):
            (self.root_directory / key).unlink(missing_ok=True)

    def create_response(self, key: str, mime: str) -> Response:
        with convert_errors(key):
            return send_file(self.root_directory / key, mimetype=mime)


def write_durably(path: Path, content: IO[bytes]) -> None:
    with path.open("wb") as file:
        shutil.copyfileobj(content, file)
        # The file must be durable before the row that refers to it commits.
        file.flush()
        os.fsync(file.fileno())
    directory_descriptor = os.open(path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)


@contextmanager
def convert_errors(key: str) -> Iterator[None]:
    try:
        yield
    except FileNotFoundError:
        raise
    except RequestedRangeNotSatisfiable:
        raise RangeNotSatisfiableError(f"Range header is outside file {key}") from None
    except OSError as error:
        logger.exception("disk storage failed for %s", key)
        raise StorageUnavailableError(f"disk storage failed for {key}") from error
