"""Bounds the work that an .xlsx file causes, by scanning its bytes before any XML is parsed."""

import re
from io import BytesIO
from zipfile import ZipFile

from tendero.core.errors import FieldError
from tendero.spreadsheets.reading.tables import HEADER_SEARCH_ROWS, MAX_DATA_ROWS, TooManyRowsError

# XML takes several times the space of the same rows in a .csv file.
MAX_INFLATED_BYTES = 50 * 2**20
# A record is a row or a shared string. openpyxl holds one at a time in memory, and any other part whole.
MAX_RECORDS_PER_PART = 250_000
MAX_TAGS_PER_RECORD = 200_000

RECORD_END = re.compile(rb"</(?:\w+:)?(?:row|si)>")
CELL_VALUE = re.compile(rb"<(?:\w+:)?(?:v>[^<]|is>)")


class WorkbookTooLargeError(FieldError):
    def __init__(self, limit: str) -> None:
        super().__init__("file", "workbook_too_large", f"must not inflate to more than {limit}")


def check_archive_limits(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        if sum(part.file_size for part in archive.infolist()) > MAX_INFLATED_BYTES:
            raise WorkbookTooLargeError(f"{MAX_INFLATED_BYTES // 2**20} MB")
        for part in archive.infolist():
            with archive.open(part) as file:
                # The explicit size stops decompression in a part that is larger than it declares.
                _check_part_limits(file.read(part.file_size + 1))


def _check_part_limits(xml: bytes) -> None:
    records = RECORD_END.split(xml, maxsplit=MAX_RECORDS_PER_PART)
    if sum(CELL_VALUE.search(record) is not None for record in records) > HEADER_SEARCH_ROWS + MAX_DATA_ROWS:
        raise TooManyRowsError
    if len(records) > MAX_RECORDS_PER_PART:
        raise WorkbookTooLargeError(f"{MAX_RECORDS_PER_PART} rows or distinct strings")
    if any(record.count(b"<") > MAX_TAGS_PER_RECORD for record in records):
        raise WorkbookTooLargeError(f"{MAX_TAGS_PER_RECORD} XML tags in one row or part")
