from typing import IO

from veranda.core.adapters import get_adapters
from veranda.core.database import run_after_rollback


def save_file(key: str, content: IO[bytes]) -> None:
    """Store a new file, and delete it again unless the current transaction commits."""
    file_store = get_adapters().file_store
    file_store.save(key, content)
    run_after_rollback(lambda: file_store.delete(key))
