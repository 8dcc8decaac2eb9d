"""Defers a transaction's BEGIN until its first statement that writes or locks.

At READ COMMITTED each statement takes its own snapshot, so a plain SELECT returns the same rows
outside a transaction. A request that only reads then needs no BEGIN and no COMMIT.
"""

import re
from functools import lru_cache
from typing import Any

from psycopg import Connection, Cursor, ServerCursor
from psycopg.pq import TransactionStatus
from sqlalchemy import Engine, event
from sqlalchemy.engine.interfaces import ExecutionContext

# Row locks, advisory locks and local settings last until the transaction ends.
LASTING_EFFECT = re.compile(r"\bFOR (UPDATE|NO KEY|SHARE|KEY)\b|_advisory_|set_config", re.I)


def enable_deferred_begin(engine: Engine) -> None:
    event.listen(engine, "before_cursor_execute", prepare_connection, named=True)


def prepare_connection(
    cursor: Cursor[Any], statement: str, context: ExecutionContext, **_details: object
) -> None:
    is_plain_read = is_plain_select(statement) and not isinstance(cursor, ServerCursor)
    is_requested = context.execution_options.get("isolation_level") == "AUTOCOMMIT"
    set_autocommit(cursor.connection, is_plain_read or is_requested)


@lru_cache(maxsize=1024)
def is_plain_select(statement: str) -> bool:
    return statement.startswith("SELECT") and not LASTING_EFFECT.search(statement)


def set_autocommit(connection: Connection[Any], autocommit: bool) -> None:
    """Apply `autocommit` to the next statement, unless the transaction has already begun."""
    is_idle = connection.pgconn.transaction_status == TransactionStatus.IDLE
    if is_idle and connection.autocommit != autocommit:
        connection.autocommit = autocommit
