import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, func, text

from veranda.search.terms import IGNORED_MARK


def build_name_condition(
    name: SQLColumnExpression[str | None], search_text: str
) -> ColumnElement[bool]:
    """Match a `name` that contains `search_text`, ignoring case and accents.

    The pattern spells out both cases, because ILIKE depends on the database's locale.
    """
    characters = IGNORED_MARK.sub("", unicodedata.normalize("NFD", search_text))
    pattern = f"{IGNORED_MARK.pattern}*".join(
        f"(?:{re.escape(character.lower())}|{re.escape(character.upper())})"
        for character in characters
    )
    return func.normalize(name, text("NFD")).regexp_match(pattern)
