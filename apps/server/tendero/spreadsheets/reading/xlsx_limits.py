"""Bounds the work that an .xlsx file causes, by scanning its bytes before any XML is parsed."""

import re
from io import BytesIO
from zipfile import ZipFile, ZipInfo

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


def scan_archive(content: bytes) -> int:
    """Check the limits, and return the number of rows with values in the longest sheet."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(part.file_size for part in archive.infolist()) > MAX_INFLATED_BYTES:
            raise WorkbookTooLargeError(f"{MAX_INFLATED_BYTES // 2**20} MB")
        return max(_scan_part(archive, part) for part in archive.infolist())


def _scan_part(archive: ZipFile, part: ZipInfo) -> int:
    with archive.open(part) as file:
        # The explicit size stops decompression in a part that is larger than it declares.
        records = RECORD_END.split(file.read(part.file_size + 1), maxsplit=MAX_RECORDS_PER_PART)
    row_count = sum(CELL_VALUE.search(record) is not None for record in records)
    if row_count > HEADER_SEARCH_ROWS + MAX_DATA_ROWS:
        raise TooManyRowsError
    if len(records) > MAX_RECORDS_PER_PART:
        raise WorkbookTooLargeError(f"{MAX_RECORDS_PER_PART} rows or distinct strings")
    if any(record.count(b"<") > MAX_TAGS_PER_RECORD for record in records):
        raise WorkbookTooLargeError(f"{MAX_TAGS_PER_RECORD} XML tags in one row or part")
    return row_count
