"""The rows of a spreadsheet under their header, whatever the file's format."""

import re
import sys
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from itertools import islice

from tendero.core.errors import FieldError
from tendero.spreadsheets.headers import match_headers
from tendero.spreadsheets.numbers import get_readings

MAX_DATA_ROWS = 20_000
# Blank rows count towards this limit only.
MAX_ROW_NUMBER = 100_000
MAX_COLUMNS = 256
MAX_CELL_LENGTH = 500
HEADER_SEARCH_ROWS = 30

CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\u200b\ufeff\ud800-\udfff]")

# A Decimal comes from a numeric .xlsx cell, so it has no decimal mark to interpret. An empty cell is "".
Cell = str | Decimal


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    cells: Sequence[Cell]

    def get_cell(self, column_index: int | None) -> Cell:
        return self.cells[column_index] if column_index is not None and column_index < len(self.cells) else ""

    def get_text(self, column_index: int | None) -> str:
        return str(self.get_cell(column_index))


@dataclass
class Table:
    headers: list[str]
    rows: list[Row]
    title_rows: list[Row] = field(default_factory=list)
    sheet_name: str | None = None
    sheet_names: list[str] = field(default_factory=list)


class UnsupportedFileError(FieldError):
    def __init__(self) -> None:
        super().__init__("file", "unsupported_file", "must be an intact .csv or .xlsx file without a password")


class TooManyRowsError(FieldError):
    def __init__(self) -> None:
        super().__init__("file", "too_many_rows", f"must not have more than {MAX_DATA_ROWS} rows")


class TooManyColumnsError(FieldError):
    def __init__(self) -> None:
        super().__init__("file", "too_many_columns", f"must not have more than {MAX_COLUMNS} columns")


def clean_text(text: str) -> str:
    """Return `text` on one line, without invisible characters. Interning stores a repeated value once."""
    visible_text = CONTROL_CHARACTERS.sub("", text[:MAX_CELL_LENGTH])
    return sys.intern(" ".join(unicodedata.normalize("NFC", visible_text).split()))


def iterate_rows(records: Iterable[Sequence[Cell]]) -> Iterator[Row]:
    """Yield the non-blank `records`, numbered as a spreadsheet program numbers them."""
    for number, cells in enumerate(records, start=1):
        if number > MAX_ROW_NUMBER:
            raise TooManyRowsError
        if any(cell != "" for cell in cells[MAX_COLUMNS:]):
            raise TooManyColumnsError
        if any(cell != "" for cell in cells):
            yield Row(number, cells[:MAX_COLUMNS])


def count_known_headers(row: Row) -> int:
    return len(set(match_headers([str(cell) for cell in row.cells]).values()) - {None})


def build_table(row_iterator: Iterator[Row]) -> Table:
    rows = list(islice(row_iterator, HEADER_SEARCH_ROWS + MAX_DATA_ROWS + 1))
    header_index = find_header_index(rows[:HEADER_SEARCH_ROWS])
    if header_index is None:
        table = Table([""] * max((len(row.cells) for row in rows), default=0), rows)
    else:
        table = Table([str(cell) for cell in rows[header_index].cells], rows[header_index + 1 :], rows[:header_index])
    if not table.rows:
        raise FieldError("file", "empty", "must have at least one row of products")
    if len(table.rows) > MAX_DATA_ROWS:
        raise TooManyRowsError
    return table


def find_header_index(rows: list[Row]) -> int | None:
    """Take the first of the rows with the most known headers and the most cells, unless it looks like a product."""
    if not rows:
        return None
    best_row = max(rows, key=lambda row: (count_known_headers(row), sum(cell != "" for cell in row.cells)))
    has_number = any(get_readings(str(cell)) for cell in best_row.cells)
    return None if has_number and count_known_headers(best_row) < 2 else rows.index(best_row)
