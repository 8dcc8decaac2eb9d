from veranda.core.settings import get_settings

API_PREFIX = "/api/v1"


def build_public_url(path: str = "") -> str:
    """Return the absolute URL of `path`, which is empty or starts with a slash."""
    return get_settings().public_url.rstrip("/") + path
