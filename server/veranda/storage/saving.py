from collections.abc import Mapping
from datetime import timedelta
from functools import partial
from typing import IO

from veranda.core.adapters import get_adapters
from veranda.core.database import commit_transaction, db, run_after_rollback
from veranda.durable_tasks.service import schedule_durable_task
from veranda.storage.tasks import delete_file

UNCOMMITTED_FILE_LIFETIME = timedelta(hours=1)


def save_files(contents_by_key: Mapping[str, IO[bytes]]) -> None:
    """Store new files, which are deleted again unless the caller's next commit succeeds.

    This function itself commits, so call it before the transaction locks or changes a row.
    """
    # Committed before the write, so that they still run if this process is killed.
    deletions = [
        schedule_durable_task(delete_file.s(key), UNCOMMITTED_FILE_LIFETIME)
        for key in contents_by_key
    ]
    commit_transaction()
    file_store = get_adapters().file_store
    for key, content in contents_by_key.items():
        file_store.save(key, content)
        run_after_rollback(partial(file_store.delete, key))
    for deletion in deletions:
        db.session.delete(deletion)
