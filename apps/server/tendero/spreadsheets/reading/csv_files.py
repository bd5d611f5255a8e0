import csv
import re
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from bs4 import UnicodeDammit

from tendero.core.errors import FieldError
from tendero.spreadsheets.reading import tables

ENCODINGS = ["utf-8", "windows-1252"]
# These are recognized by their byte-order mark only.
UTF_16_ENCODINGS = ["utf-16le", "utf-16be"]
# The comma is last so that it loses a tie: in "Café;3,50" it is a decimal mark.
DELIMITERS = "\t;|,"
DELIMITER_DECLARATION = re.compile(rf'"?sep=([{DELIMITERS}])[^\r\n]*(?:\r\n|\r|\n)', re.IGNORECASE)
DELIMITER_SAMPLE_LENGTH = 50_000


def read_csv(content: bytes) -> tables.Table:
    text = _decode_text(content)
    if declaration := DELIMITER_DECLARATION.match(text):
        # Excel hides this line, so it has no row number.
        text, delimiter = text[declaration.end() :], declaration[1]
    else:
        delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(text[:DELIMITER_SAMPLE_LENGTH], candidate))
    # Without `strict`, an unclosed quote would merge the following rows into one cell.
    return tables.build_table(tables.iterate_rows(_iterate_records(text, delimiter, strict=True)))


def _decode_text(content: bytes) -> str:
    decoded = UnicodeDammit(content, user_encodings=ENCODINGS)
    text = decoded.unicode_markup or ""
    is_exact = decoded.original_encoding in ENCODINGS + UTF_16_ENCODINGS and not decoded.contains_replacement_characters
    if (text and not is_exact) or "\0" in text:
        raise tables.UnsupportedFileError
    return text


def _score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Rank by known headers, then by rows that are split. csv.Sniffer is misled by titles and decimal commas."""
    records = (cells[: tables.MAX_COLUMNS] for cells in _iterate_records(sample, delimiter, strict=False) if any(cells))
    rows = [tables.Row(0, cells) for cells in islice(records, tables.HEADER_SEARCH_ROWS) if len(cells) > 1]
    return max(map(tables.count_known_headers, rows), default=0), len(rows)


def _iterate_records(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict)
    line_number = 1
    try:
        for cells in reader:
            yield [tables.clean_text(cell) if cell else "" for cell in cells]
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise FieldError("file", "malformed_csv", f"line {line_number} has an unbalanced quotation mark") from error
