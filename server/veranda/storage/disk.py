import os
import shutil
from pathlib import Path
from typing import IO

from flask import Response, send_file


class DiskFileStore:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory.resolve()

    def save(self, key: str, content: IO[bytes]) -> None:
        path = self.root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            shutil.copyfileobj(content, file)
            # The file must be durable before the row that refers to it commits.
            file.flush()
            os.fsync(file.fileno())

    def delete(self, key: str) -> None:
        (self.root_directory / key).unlink(missing_ok=True)

    def create_response(self, key: str, mime: str) -> Response:
        return send_file(self.root_directory / key, mimetype=mime)
