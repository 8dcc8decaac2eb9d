"""Controls the timing and the outcome of the server's transactions."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pkgutil import resolve_name
from unittest.mock import patch

from sqlalchemy import event, text
from sqlalchemy.exc import OperationalError

from tests.support.processes import wait_until
from veranda.core.database import db

SELECT_LOCK_WAITER_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@contextmanager
def run_after_call(function_path, callback):
    """Run `callback` once, when the first call of the function at `function_path` returns."""
    function = resolve_name(function_path)
    pending_callbacks = [callback]

    def call_function(*args, **kwargs):
        result = function(*args, **kwargs)
        if pending_callbacks:
            pending_callbacks.pop()()
        return result

    with patch(function_path, call_function):
        yield
    assert not pending_callbacks, f"{function_path} was not called"


def run_interleaved(app, first_action, second_action, *, pause_after):
    """Return the results of both actions.

    `first_action` pauses after the function at the path `pause_after`, until `second_action` has
    finished or waits for a database lock.
    """
    futures = []
    with ThreadPoolExecutor() as executor:

        def start_second_action():
            futures.append(executor.submit(second_action))
            wait_until(lambda: futures[0].done() or count_lock_waiters(app))

        with run_after_call(pause_after, start_second_action):
            return first_action(), futures[0].result()


def count_lock_waiters(app):
    with app.app_context():
        return db.session.scalar(SELECT_LOCK_WAITER_COUNT)


def count_held_connections(action, *, after):
    """Return the number of checked-out connections when the function at `after` returns."""
    counts = []
    with run_after_call(after, lambda: counts.append(db.engine.pool.checkedout())):
        action()
    return counts[0]


def fail_commit_after_file_write():
    def raise_connection_error(_session):
        raise OperationalError("COMMIT", None, ConnectionError())

    return run_after_call(
        "veranda.storage.disk.DiskFileStore.save",
        lambda: event.listen(db.session(), "before_commit", raise_connection_error, once=True),
    )
