import hashlib
import unicodedata

from django.db.models import Q


def normalize_text(text: str) -> str:
    """Return `text` without case, accents or extra whitespace, for search, sorting and uniqueness."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return " ".join("".join(character for character in decomposed_text if not unicodedata.combining(character)).split())


def build_terms_condition(field_name: str, terms: list[str]) -> Q:
    """Match rows whose normalized `field_name` contains every term, in any order."""
    return Q(*[(f"{field_name}__contains", term) for term in terms])


def compute_digest(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
