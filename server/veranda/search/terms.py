"""Splits text into search terms, and writes them as `tsvector` and `tsquery` literals.

PostgreSQL's own parser is not used: its results depend on the database's locale, and it does not
segment scripts that have no spaces. Those scripts are indexed as overlapping character pairs.
"""

import re
import unicodedata
from dataclasses import dataclass
from functools import lru_cache

from veranda.messages.mentions import ANY_MENTION
from veranda.search.names import IGNORED_MARK

MAX_TERM_LENGTH = 64

# Letters that Unicode does not decompose into a base letter and an accent.
BASE_LETTERS = str.maketrans(
    {"æ": "ae", "đ": "d", "ħ": "h", "\u0131": "i", "ł": "l", "ø": "o", "œ": "oe"}
)
# Thai, Lao, Myanmar, Khmer, kana and Han.
UNSPACED_RANGES = (
    "\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\U00020000-\U0003ffff"
)
UNSPACED_RUN = re.compile(f"[{UNSPACED_RANGES}]+")
# A word, or consecutive characters of unspaced scripts.
TOKEN = re.compile(f"{UNSPACED_RUN.pattern}|[^ {UNSPACED_RANGES}]+")


@dataclass(frozen=True)
class SearchToken:
    text: str
    is_prefix: bool


def build_search_vector(body: str) -> str:
    terms = [term for token in split_tokens(body) for term in split_terms(token)]
    # Folded text has no quote or backslash, so a term needs no escaping.
    return " ".join(f"'{term}':{position}" for position, term in enumerate(terms, start=1))


def build_search_query(text: str) -> str:
    """Return a query that requires every token of `text`. It is empty if `text` has no token."""
    phrases = []
    for token in parse_search_text(text):
        terms = split_terms(token.text)
        modifier = ":*" if token.is_prefix else ""
        # The last term of an unspaced run repeats a character of the pair before it.
        phrases.append(" <-> ".join(f"'{term}'{modifier}" for term in terms[:-1] or terms))
    return " & ".join(phrases)


def parse_search_text(text: str) -> list[SearchToken]:
    """A single letter starts too many words, so it is a prefix only at the end of `text`."""
    tokens = split_tokens(text)
    return [
        SearchToken(token, is_prefix=number == len(tokens) or not is_single_letter(token))
        for number, token in enumerate(tokens, start=1)
    ]


def is_single_letter(token: str) -> bool:
    return len(token) == 1 and not UNSPACED_RUN.match(token)


def split_tokens(text: str) -> list[str]:
    return TOKEN.findall("".join(fold_characters(text)))


def split_terms(token: str) -> list[str]:
    """In an unspaced run each character starts a term, so a prefix query finds any of them."""
    if UNSPACED_RUN.match(token):
        return [token[index : index + 2] for index in range(len(token))]
    return [token[:MAX_TERM_LENGTH]]


def fold_characters(text: str) -> list[str]:
    """Return the folded form of each character of `text`. Mentions become spaces."""
    masked_text = ANY_MENTION.sub(lambda mention: " " * len(mention[0]), text)
    return [fold_character(character) for character in masked_text]


@lru_cache(maxsize=2**14)
def fold_character(character: str) -> str:
    """Remove case and accents. Punctuation becomes a space, and an emoji a word of its own."""
    if unicodedata.category(character) == "So":
        return f" {character} "
    decomposed = unicodedata.normalize("NFKD", character).casefold()
    unaccented = IGNORED_MARK.sub("", decomposed).translate(BASE_LETTERS)
    return "".join(part if is_word_character(part) else " " for part in unaccented)


def is_word_character(character: str) -> bool:
    """Unlike `str.isalnum`, this accepts marks, such as the vowel signs of Indic scripts."""
    return unicodedata.category(character).startswith(("L", "M", "N"))
