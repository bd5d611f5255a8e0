"""Reads numbers written as text, with either decimal mark."""

import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal

from babel.numbers import list_currencies

from tendero.spreadsheets.models import DecimalMark

CURRENCY = rf"[A-Z]{{0,3}}[$£¥\u20a0-\u20c0]|{'|'.join(sorted(list_currencies()))}"
# Sol, balboa, boliviano or bolívar, guaraní, quetzal and lempira.
LETTER_CURRENCY_SYMBOL = r"(?:S/|B/|Bs|Gs|Q|L)\.?"
AMOUNT_PATTERN = re.compile(
    rf"(?P<outer_sign>[-+]?) ?(?:{CURRENCY}|{LETTER_CURRENCY_SYMBOL})? ?(?P<inner_sign>[-+]?)"
    rf"(?P<digits>[0-9.,' ]*[0-9]) ?(?:{CURRENCY}|Bs\.?)?",
    re.IGNORECASE,
)
DIGITS_PATTERNS: dict[str, re.Pattern[str]] = {
    DecimalMark.POINT: re.compile(r"(?P<integer>\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(?P<fraction>\d+))?"),
    DecimalMark.COMMA: re.compile(r"(?P<integer>\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(?P<fraction>\d+))?"),
}
# "(3)" or "3-"
ACCOUNTING_NEGATIVE = re.compile(r"^\((.+)\)$|^(.+)-$")
TYPOGRAPHIC_CHARACTERS = str.maketrans("\N{MINUS SIGN}\N{EN DASH}\N{RIGHT SINGLE QUOTATION MARK}", "--'")


def get_readings(text: str) -> dict[str, Decimal]:
    """Return the value of `text` under each decimal mark with which it is a well-formed number."""
    # A leading apostrophe is how exports keep a spreadsheet from evaluating "-3".
    plain_text = unicodedata.normalize("NFKC", text).translate(TYPOGRAPHIC_CHARACTERS).removeprefix("'")
    amount = AMOUNT_PATTERN.fullmatch(ACCOUNTING_NEGATIVE.sub(r"-\1\2", plain_text))
    if amount is None or (amount["outer_sign"] and amount["inner_sign"]):
        return {}
    sign = amount["outer_sign"] or amount["inner_sign"]
    readings = {}
    for decimal_mark, pattern in DIGITS_PATTERNS.items():
        if parts := pattern.fullmatch(amount["digits"]):
            integer = re.sub(r"\D", "", parts["integer"])
            readings[decimal_mark] = Decimal(f"{sign}{integer}.{parts['fraction'] or ''}")
    return readings


def infer_decimal_mark(texts: Iterable[str]) -> str | None:
    """Return the decimal mark that the unambiguous numbers in `texts` use, or None if they use neither or both."""
    decimal_marks = {next(iter(readings)) for readings in map(get_readings, set(texts)) if len(readings) == 1}
    return decimal_marks.pop() if len(decimal_marks) == 1 else None
