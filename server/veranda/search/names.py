"""Matches names by substring, ignoring case and accents.

Folding a name is far slower than comparing it, so the folded form is stored in a generated column.
"""

import re
from typing import Any

from sqlalchemy import ColumnElement, Computed, SQLColumnExpression, Text, func, literal, text
from sqlalchemy.orm import MappedColumn, mapped_column

# Combining accents, Hebrew and Arabic vowel points, the soft hyphen and variation selectors.
IGNORED_MARK = re.compile("[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\xad\ufe00-\ufe0f]")
LIKE_METACHARACTER = re.compile(r"[\\%_]")


def search_name_column(name: ColumnElement[str]) -> MappedColumn[Any]:
    return mapped_column(Computed(fold_name(name), persisted=True), deferred=True)


def build_name_condition(
    search_name: SQLColumnExpression[str | None], search_text: str
) -> ColumnElement[bool]:
    """Match a `search_name_column` that contains `search_text`."""
    escaped_text = LIKE_METACHARACTER.sub(r"\\\g<0>", search_text)
    return search_name.like(fold_name(literal(f"%{escaped_text}%")))


def fold_name(name: ColumnElement[str]) -> ColumnElement[str]:
    """A change here needs a migration of each `search_name_column`."""
    decomposed = func.normalize(name, text("NFD"))
    unaccented = func.regexp_replace(decomposed, IGNORED_MARK.pattern, "", "g", type_=Text)
    # ICU's case mapping does not depend on the database's locale.
    return func.upper(unaccented.collate("und-x-icu"), type_=Text).collate("C")
