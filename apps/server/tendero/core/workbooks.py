"""Writes .xlsx files in constant memory. Strings are always text cells, never formulas or links."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import IO

from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
MAX_SHEET_DATA_ROWS = 1_048_575


class CellFormat(StrEnum):
    TEXT = "@"
    INTEGER = "0"
    MONEY = "#,##0.00"
    DATE = "yyyy-mm-dd"
    DATETIME = "yyyy-mm-dd hh:mm"


@dataclass(frozen=True)
class Column:
    title: str
    cell_format: CellFormat = CellFormat.TEXT
    width: int = 16


def create_workbook(file: IO[bytes]) -> Workbook:
    return Workbook(file, {"constant_memory": True, "remove_timezone": True, "use_zip64": True})


def write_sheet(workbook: Workbook, title: str, columns: Sequence[Column], rows: Iterable[Sequence[object]]) -> None:
    """Write `rows` under a header. Rows past the format's limit continue on numbered sheets."""
    formats = [workbook.add_format({"num_format": column.cell_format.value}) for column in columns]
    sheet = _add_sheet(workbook, title, columns)
    for row_index, row in enumerate(rows):
        sheet_index, row_offset = divmod(row_index, MAX_SHEET_DATA_ROWS)
        if sheet_index > 0 and row_offset == 0:
            sheet = _add_sheet(workbook, f"{title} {sheet_index + 1}", columns)
        for column_index, value in enumerate(row):
            write_cell = sheet.write_string if isinstance(value, str) else sheet.write
            write_cell(row_offset + 1, column_index, value, formats[column_index])


def _add_sheet(workbook: Workbook, title: str, columns: Sequence[Column]) -> Worksheet:
    sheet = workbook.add_worksheet(title)
    header_format = workbook.add_format({"bold": True, "font_color": "#FFFFFF", "bg_color": "#18435A"})
    for column_index, column in enumerate(columns):
        sheet.set_column(column_index, column_index, max(column.width, len(column.title) + 2))
        sheet.write_string(0, column_index, column.title, header_format)
    sheet.freeze_panes(1, 0)
    return sheet
