from typing import IO, Protocol

from flask import Response


class FileStore(Protocol):
    """Stores files by key. The server generates every key; none comes from a client.

    Every method raises `StorageUnavailableError` when the storage fails.
    """

    def save(self, key: str, content: IO[bytes]) -> None: ...

    def read(self, key: str) -> bytes:
        """Return the whole file.

        Raises:
            FileNotFoundError: `key` does not exist.
        """

    def delete(self, key: str) -> None:
        """Delete the file. A missing `key` is not an error."""

    def create_response(self, key: str, mime: str) -> Response:
        """Stream the file, honouring the request's Range header.

        Raises:
            FileNotFoundError: `key` does not exist.
            RangeNotSatisfiableError: the range starts past the end of the file.
        """
