import hashlib
import unicodedata

from django.db.models import Q

# The iOS keyboard types curly quotes, and on a Spanish keyboard the acute accent is often typed as an apostrophe.
ASCII_QUOTES = str.maketrans(
    {
        "\N{ACUTE ACCENT}": "'",
        "\N{LEFT SINGLE QUOTATION MARK}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{LEFT DOUBLE QUOTATION MARK}": '"',
        "\N{RIGHT DOUBLE QUOTATION MARK}": '"',
    }
)


def normalize_text(text: str) -> str:
    """Return `text` without case, accents, curly quotes or extra whitespace, for search, sorting and uniqueness."""
    decomposed_text = unicodedata.normalize("NFKD", text.translate(ASCII_QUOTES)).casefold()
    return " ".join("".join(character for character in decomposed_text if not unicodedata.combining(character)).split())


def build_terms_condition(field_name: str, terms: list[str]) -> Q:
    """Match rows whose normalized `field_name` contains every term, in any order."""
    return Q(*[(f"{field_name}__contains", term) for term in terms])


def compute_digest(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
