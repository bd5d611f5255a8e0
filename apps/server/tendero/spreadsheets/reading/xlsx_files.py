import re
from collections.abc import Iterator
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from io import BytesIO
from itertools import islice
from typing import Any

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from tendero.core.errors import FieldError
from tendero.spreadsheets.reading import tables
from tendero.spreadsheets.reading.xlsx_limits import scan_archive

# LibreOffice declares this many columns when a whole row is formatted.
MAX_DECLARED_COLUMNS = 1024
EXCEL_SIGNIFICANT_DIGITS = 15
MISSING_FORMULA_RESULT = "#N/A"
TWO_DECIMALS_FORMAT = re.compile(r"\.00(?![0#E])")
ZERO_PADDED_FORMAT = re.compile(r"00+")


def read_xlsx(content: bytes, sheet_name: str | None) -> tables.Table:
    """Read `sheet_name`, or by default the visible sheet with the most known headers."""
    try:
        return _read_sheet(content, sheet_name, scanned_row_count=scan_archive(content))
    except FieldError:
        raise
    except Exception as error:
        # A damaged file raises whatever zipfile, zlib, the XML parser or openpyxl's own code raises.
        raise tables.UnsupportedFileError from error


def _read_sheet(content: bytes, sheet_name: str | None, *, scanned_row_count: int) -> tables.Table:
    sheets = _load_visible_sheets(content, data_only=False)
    get_result_sheets = cache(lambda: _load_visible_sheets(content, data_only=True))

    def iterate_results(name: str) -> Iterator[Any]:
        yield from get_result_sheets()[name].iter_rows()

    def iterate_sheet(name: str) -> Iterator[tables.Row]:
        return tables.iterate_rows(_iterate_records(sheets[name], iterate_results(name)))

    first_rows = {name: list(islice(iterate_sheet(name), tables.HEADER_SEARCH_ROWS)) for name in sheets}
    sheet_name = _choose_sheet(first_rows, sheet_name)
    header_index = tables.find_header_index(first_rows[sheet_name])
    # build_table would find this too, but only after parsing every row.
    if header_index is not None and scanned_row_count - header_index - 1 > tables.MAX_DATA_ROWS:
        raise tables.TooManyRowsError
    table = tables.build_table(iterate_sheet(sheet_name))
    # Unlike in a .csv file, a cell beyond the last header is no sign of a shifted row.
    table.headers += [""] * (max(len(row.cells) for row in table.rows) - len(table.headers))
    table.sheet_name = sheet_name
    table.sheet_names = [name for name, rows in first_rows.items() if rows]
    return table


def _choose_sheet(first_rows: dict[str, list[tables.Row]], sheet_name: str | None) -> str:
    if sheet_name is None:
        return max(first_rows, key=lambda name: max(map(tables.count_known_headers, first_rows[name]), default=-1))
    if not first_rows.get(sheet_name):
        raise FieldError("sheet_name", "does_not_exist", f"sheet {sheet_name!r} does not exist or is empty")
    return sheet_name


def _load_visible_sheets(content: bytes, *, data_only: bool) -> dict[str, Any]:
    workbook: Any = load_workbook(BytesIO(content), read_only=True, data_only=data_only, keep_links=False)
    sheets = {sheet.title: sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"}
    for sheet in sheets.values():
        if (sheet.max_row or 0) > tables.MAX_ROW_NUMBER:
            raise tables.TooManyRowsError
        if (sheet.max_column or 0) > MAX_DECLARED_COLUMNS:
            raise tables.TooManyColumnsError
        # openpyxl drops the cells outside the declared dimension, which some programs write too small.
        sheet.reset_dimensions()
    return sheets


def _iterate_records(sheet: Any, result_rows: Iterator[Any]) -> Iterator[list[tables.Cell]]:
    """Yield the rows of `sheet` with each formula replaced by its saved result.

    openpyxl gives either formulas or results, and a formula without a result looks like an empty cell among the
    results. `result_rows` is lazy, and is consumed only as far as the last formula.
    """
    indexed_results = enumerate(result_rows)
    for row_index, cells in enumerate(sheet.iter_rows()):
        if len(cells) > MAX_DECLARED_COLUMNS:
            raise tables.TooManyColumnsError
        record = [_convert_cell(cell) for cell in cells]
        if formula_indexes := [index for index, cell in enumerate(cells) if cell.data_type == "f"]:
            results = next(results for index, results in indexed_results if index == row_index)
            for index in formula_indexes:
                record[index] = _convert_formula_result(results[index])
        while record and record[-1] == "":
            record.pop()
        yield record


def _convert_formula_result(cell: Any) -> tables.Cell:
    is_empty_string = cell.data_type == "str"
    return MISSING_FORMULA_RESULT if cell.value is None and not is_empty_string else _convert_cell(cell)


def _convert_cell(cell: Any) -> tables.Cell:
    if cell.value is None:
        return ""
    if cell.data_type == "n":
        return _convert_number(cell.value, cell.number_format)
    return tables.clean_text(unescape(str(cell.value)[: tables.MAX_CELL_LENGTH]))


def _convert_number(value: float, number_format: str) -> tables.Cell:
    """Return `value` as its cell shows it, so that 3.745 in a money format is the 3.75 that the member saw."""
    number = Decimal(f"{value:.{EXCEL_SIGNIFICANT_DIGITS}g}")
    if "%" in number_format:
        return f"{number:%}"
    if isinstance(value, int) and ZERO_PADDED_FORMAT.fullmatch(number_format):
        return str(value).zfill(len(number_format))
    if number != number.to_integral_value() and TWO_DECIMALS_FORMAT.search(number_format):
        return number.quantize(Decimal("0.01"), ROUND_HALF_UP)
    return number
