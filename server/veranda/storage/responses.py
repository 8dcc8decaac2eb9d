from flask import Response

from veranda.core.adapters import get_adapters
from veranda.core.errors import NotFoundError


def create_file_response(key: str, mime: str) -> Response:
    """Stream a stored file whose content never changes. The caller authorizes the download."""
    try:
        response = get_adapters().file_store.create_response(key, mime)
    except FileNotFoundError:
        raise NotFoundError(f"file {key} not found") from None
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
