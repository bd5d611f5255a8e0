"""Converts one non-empty cell to the value of a product field."""

import re
from decimal import Decimal
from uuid import UUID

from tendero.catalog import models as catalog
from tendero.core.models import MAX_AMOUNT
from tendero.core.text import normalize_text
from tendero.spreadsheets.models import ProblemCode
from tendero.spreadsheets.numbers import get_readings
from tendero.spreadsheets.reading.tables import Cell

NUMBER_RANGES = {
    "cost_price": (0, MAX_AMOUNT),
    "sale_price": (0, MAX_AMOUNT),
    "stock": (-catalog.MAX_STOCK_DELTA, Decimal(catalog.MAX_STOCK_DELTA)),
    "low_stock_threshold": (0, Decimal(catalog.MAX_LOW_STOCK_THRESHOLD)),
}

TRUE_TEXT = re.compile(r"y|yes|s|si|x|1(?:[.,]0+)?|true|verdadero|activ[eoa]|published|publicado|unlisted")
FALSE_TEXT = re.compile(r"n|no|(?:0|'?-1)(?:[.,]0+)?|fals[eo]|inactiv[eoa]|draft|borrador|archived|archivado")
FORMULA_ERROR = re.compile(r"#(?:N/[AD]|[¡¿]?[A-Z/0]+[!?]|##+)")

# Exports write '0123 or ="0123" to keep a spreadsheet from converting a code to a number.
ESCAPED_DIGITS = re.compile(r"'(\d+)|=\"(\d+)\"")
FORMATTED_INTEGER = re.compile(r"(\d{8,}|\d{1,3}(?:[.,]\d{3}){3,})(?:[.,]00?)?")
SCIENTIFIC_NOTATION = re.compile(r"(?P<mantissa>\d[.,]\d+|\d(?=E\+))E\+?(?P<exponent>\d+)", re.IGNORECASE)
# Excel keeps six significant digits of a long number in a .csv file, and pads them with zeros on opening it.
ZERO_FILLED_NUMBER = re.compile(r"\d{6}0{6,}")


class CellError(Exception):
    def __init__(self, code: ProblemCode) -> None:
        super().__init__(code)
        self.code = code


def parse_cell(field_name: str, cell: Cell, decimal_mark: str | None) -> object:
    """Return the value of `field_name`, or raise CellError. `decimal_mark` decides only an ambiguous number."""
    text = str(cell)
    if FORMULA_ERROR.fullmatch(text):
        raise CellError(ProblemCode.FORMULA_ERROR)
    match field_name:
        case "id":
            return _parse_id(text)
        case "name" | "variant":
            return _check_length(text, catalog.MAX_PRODUCT_NAME_LENGTH)
        case "category":
            return _check_length(text, catalog.MAX_CATEGORY_NAME_LENGTH)
        case "barcode":
            return _check_length(_parse_barcode(cell), catalog.MAX_BARCODE_LENGTH)
        case "cost_price" | "sale_price":
            return _convert_to_price(_check_range(_parse_number(cell, decimal_mark), field_name))
        case "stock" | "low_stock_threshold":
            return _convert_to_integer(_check_range(_parse_number(cell, decimal_mark), field_name))
        case "active":
            return _parse_boolean(text)
    raise ValueError(f"field_name must be a product field, got {field_name!r}")


def _parse_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError as error:
        raise CellError(ProblemCode.INVALID_ID) from error


def _check_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise CellError(ProblemCode.TEXT_TOO_LONG)
    return text


def _parse_barcode(cell: Cell) -> str:
    """Undo a spreadsheet's number formatting, unless it has discarded digits."""
    text = str(cell)
    if isinstance(cell, Decimal) and ZERO_FILLED_NUMBER.fullmatch(text):
        raise CellError(ProblemCode.ROUNDED_BARCODE)
    if notation := SCIENTIFIC_NOTATION.fullmatch(text):
        digits = re.sub(r"\D", "", notation["mantissa"])
        if len(digits) != int(notation["exponent"]) + 1:
            raise CellError(ProblemCode.ROUNDED_BARCODE)
        return digits
    if integer := FORMATTED_INTEGER.fullmatch(text):
        return re.sub(r"\D", "", integer[1])
    return re.sub(r"\D", "", text) if ESCAPED_DIGITS.fullmatch(text) else text


def _parse_number(cell: Cell, decimal_mark: str | None) -> Decimal:
    if isinstance(cell, Decimal):
        return cell
    readings = get_readings(cell)
    numbers = set(readings.values())
    if not numbers:
        raise CellError(ProblemCode.INVALID_NUMBER)
    if len(numbers) == 1:
        return numbers.pop()
    if decimal_mark is None:
        raise CellError(ProblemCode.AMBIGUOUS_NUMBER)
    return readings[decimal_mark]


def _check_range(number: Decimal, field_name: str) -> Decimal:
    minimum, maximum = NUMBER_RANGES[field_name]
    if abs(number) > maximum:
        raise CellError(ProblemCode.NUMBER_TOO_LARGE)
    if number < minimum:
        raise CellError(ProblemCode.NEGATIVE_NUMBER)
    return number


def _convert_to_price(number: Decimal) -> Decimal:
    if number != round(number, 2):
        raise CellError(ProblemCode.TOO_MANY_DECIMALS)
    return round(number, 2)


def _convert_to_integer(number: Decimal) -> int:
    if number != int(number):
        raise CellError(ProblemCode.NOT_AN_INTEGER)
    return int(number)


def _parse_boolean(text: str) -> bool:
    normalized_text = normalize_text(text)
    if TRUE_TEXT.fullmatch(normalized_text):
        return True
    if FALSE_TEXT.fullmatch(normalized_text):
        return False
    raise CellError(ProblemCode.INVALID_BOOLEAN)
