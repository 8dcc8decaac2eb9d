import re
from collections.abc import Iterator

from veranda.search.schemas import TextRange
from veranda.search.terms import TOKEN, UNSPACED_RUN, fold_characters, split_tokens


def find_highlights(body: str, search_text: str) -> list[TextRange]:
    """Return the ranges of `body` that `search_text` matches, in ascending order."""
    search_tokens = split_tokens(search_text)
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


def find_match_spans(folded_text: str, search_tokens: list[str]) -> Iterator[tuple[int, int]]:
    """Yield each word that starts with a search token, and each occurrence in an unspaced run."""
    longest_first = sorted(search_tokens, key=len, reverse=True)
    pattern = re.compile("|".join(re.escape(token) for token in longest_first))
    for token in TOKEN.finditer(folded_text):
        if UNSPACED_RUN.match(token[0]):
            yield from (match.span() for match in pattern.finditer(folded_text, *token.span()))
        elif pattern.match(token[0]):
            yield token.span()
