import re
from collections.abc import Iterator

from veranda.search.schemas import TextRange
from veranda.search.terms import (
    TOKEN,
    UNSPACED_RUN,
    SearchToken,
    fold_characters,
    parse_search_text,
)


def find_highlights(body: str, search_text: str) -> list[TextRange]:
    """Return the ranges of `body` that `search_text` matches, in ascending order."""
    search_tokens = parse_search_text(search_text)
    if not search_tokens:
        return []
    folded_characters = fold_characters(body)
    # The index in `body` of each character of the folded text, and of its end.
    body_indexes = [index for index, folded in enumerate(folded_characters) for _ in folded]
    body_indexes.append(len(body))
    return [
        # A match that ends inside one character's folded form covers that whole character.
        TextRange(start=body_indexes[start], end=max(body_indexes[end], body_indexes[end - 1] + 1))
        for start, end in find_match_spans("".join(folded_characters), search_tokens)
    ]


def find_match_spans(
    folded_text: str, search_tokens: list[SearchToken]
) -> Iterator[tuple[int, int]]:
    """Yield each word that matches a search token, and each occurrence in an unspaced run."""
    patterns = [re.escape(item.text) + ("" if item.is_prefix else "$") for item in search_tokens]
    pattern = re.compile("|".join(sorted(patterns, key=len, reverse=True)))
    for token in TOKEN.finditer(folded_text):
        if UNSPACED_RUN.match(token[0]):
            yield from (match.span() for match in pattern.finditer(folded_text, *token.span()))
        elif pattern.match(token[0]):
            yield token.span()
