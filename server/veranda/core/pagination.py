from collections.abc import Callable, Sequence
from typing import TypeVar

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
