from collections.abc import Callable, Sequence
from typing import TypeVar

from sqlalchemy import Select, SQLColumnExpression, func, select

from veranda.core.database import db
from veranda.core.schemas import DEFAULT_PAGE_SIZE, Id, PageSize, RequestSchema

RowT = TypeVar("RowT")


class PageQuery(RequestSchema):
    cursor: Id | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


def split_page(
    rows: Sequence[RowT], limit: int, get_cursor: Callable[[RowT], str]
) -> tuple[Sequence[RowT], str | None]:
    """Split `limit + 1` fetched rows into a page and the cursor of the next page, if any."""
    page = rows[:limit]
    return page, get_cursor(page[-1]) if len(rows) > limit else None


def fetch_newest_page(
    statement: Select[RowT], id_column: SQLColumnExpression[str], query: PageQuery
) -> tuple[list[RowT], str | None]:
    """Return a page of `statement` in descending order of `id_column`, and the next cursor."""
    if query.cursor:
        statement = statement.where(id_column < query.cursor)
    rows = db.session.execute(
        statement.add_columns(id_column).order_by(id_column.desc()).limit(query.limit + 1)
    ).all()
    page, next_cursor = split_page(rows, query.limit, lambda row: row.id)
    return [row[0] for row in page], next_cursor


def count_rows(statement: Select[RowT]) -> int:
    return db.session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()
