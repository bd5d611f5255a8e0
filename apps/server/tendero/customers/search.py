"""Customer search ignores case, accents and punctuation, in the stored text and in the query alike."""

import re

from tendero.core.text import normalize_text

PUNCTUATION_PATTERN = re.compile(r"[^\w ]|_")
SPACES_BETWEEN_DIGITS_PATTERN = re.compile(r"(?<=\d) +(?=\d)")
SPACES_BESIDE_DIGIT_PATTERN = re.compile(r"(?<=\d) +| +(?=\d)")


def split_search_terms(text: str) -> list[str]:
    """Split `text` at spaces and punctuation. A number written in groups, such as "+593 (99) 555-0142", is one term."""
    unpunctuated_text = PUNCTUATION_PATTERN.sub(" ", normalize_text(text))
    return SPACES_BETWEEN_DIGITS_PATTERN.sub("", unpunctuated_text).split()


def build_search_text(values: list[str]) -> str:
    """Return the text that terms match as substrings. "O'Brien" becomes "obrien", and "12 345 Z" becomes "12345z"."""
    unpunctuated_values = [PUNCTUATION_PATTERN.sub("", normalize_text(value)) for value in values if value]
    return " ".join(SPACES_BESIDE_DIGIT_PATTERN.sub("", value) for value in unpunctuated_values)
