"""Executes the statements that run for every request or message.

Building a statement and executing it through SQLAlchemy take longer than a simple query does. A
prebuilt statement is a constant with `bindparam`s. SQLAlchemy compiles it once, and psycopg runs it
on the session's connection. Results are not converted, so an enum column is a plain string.
"""

from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any, cast

import psycopg
from psycopg.rows import RowFactory, dict_row, namedtuple_row, scalar_row, tuple_row
from sqlalchemy import BindParameter, ClauseElement, Connection, create_engine
from sqlalchemy.exc import DBAPIError
from sqlalchemy.sql.compiler import SQLCompiler

from veranda.core.database import db
from veranda.core.deferred_begin import is_plain_select, set_autocommit

# Writes placeholders as `$1`, so that psycopg need not rewrite the SQL.
DIALECT = create_engine("postgresql+psycopg://", paramstyle="numeric_dollar").dialect


@dataclass(frozen=True)
class Placeholder:
    name: str
    bind: BindParameter[Any]
    convert: Callable[[Any], object] | None

    def get_value(self, parameters: dict[str, object]) -> object:
        if self.bind.required or self.name in parameters:
            value = parameters[self.name]
        else:
            value = self.bind.effective_value
        return self.convert(value) if self.convert else value


def fetch_rows(statement: ClauseElement, **parameters: object) -> list[Any]:
    """Return each row as a named tuple."""
    return run_statement(statement, parameters, namedtuple_row).fetchall()


def fetch_dicts(statement: ClauseElement, **parameters: object) -> list[dict[str, Any]]:
    return run_statement(statement, parameters, dict_row).fetchall()


def fetch_scalars(statement: ClauseElement, **parameters: object) -> list[Any]:
    return run_statement(statement, parameters, scalar_row).fetchall()


def fetch_scalar(statement: ClauseElement, **parameters: object) -> Any:
    """Return None if there is no row."""
    return next(iter(fetch_scalars(statement, **parameters)), None)


def execute_prebuilt(statement: ClauseElement, **parameters: object) -> None:
    run_statement(statement, parameters, tuple_row)


def run_statement(
    statement: ClauseElement,
    parameters: dict[str, object],
    row_factory: RowFactory[Any],
    *,
    is_final_write: bool = False,
) -> psycopg.Cursor[Any]:
    """A final write commits by itself, unless an earlier statement began the transaction."""
    sql, placeholders = compile_statement(statement)
    session = db.session()
    session.flush()
    connection = session.connection()
    values = [placeholder.get_value(parameters) for placeholder in placeholders]
    try:
        cursor = get_cursor(connection, sql, row_factory)
        set_autocommit(cursor.connection, is_final_write or is_plain_select(sql))
        return cursor.execute(sql, values, prepare=True)
    except psycopg.Error as error:
        if get_driver_connection(connection).broken:
            # This fails too, which makes SQLAlchemy replace every connection in the pool.
            connection.exec_driver_sql("SELECT 1")
        raise DBAPIError.instance(sql, None, error, psycopg.Error) from error


@lru_cache(maxsize=256)
def compile_statement(statement: ClauseElement) -> tuple[str, list[Placeholder]]:
    compiled = cast(SQLCompiler, statement.compile(dialect=DIALECT))
    binds = {name: compiled.binds[name] for name in compiled.positiontup or ()}
    return compiled.string, [
        Placeholder(name, bind, bind.type.dialect_impl(DIALECT).bind_processor(DIALECT))
        for name, bind in binds.items()
    ]


def get_cursor(
    connection: Connection, sql: str, row_factory: RowFactory[Any]
) -> psycopg.RawCursor[Any]:
    """Keep a cursor for each statement, because a cursor caches its type adapters."""
    key = (sql, row_factory)
    cursor: psycopg.RawCursor[Any] | None = connection.info.get(key)
    if cursor is None:
        cursor = psycopg.RawCursor(get_driver_connection(connection), row_factory=row_factory)
        connection.info[key] = cursor
    return cursor


def get_driver_connection(connection: Connection) -> psycopg.Connection[Any]:
    return cast(psycopg.Connection[Any], connection.connection.driver_connection)
