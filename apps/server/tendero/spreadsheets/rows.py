"""Converts a table's rows to product values, without reference to the stored catalog."""

import re
from dataclasses import dataclass, field
from statistics import mode
from typing import Any

from openpyxl.utils import get_column_letter

from tendero.catalog.models import MAX_PRODUCT_NAME_LENGTH
from tendero.spreadsheets import headers
from tendero.spreadsheets.cells import NUMBER_RANGES, CellError, parse_cell
from tendero.spreadsheets.models import ImportProblem, ProblemCode
from tendero.spreadsheets.numbers import get_readings, infer_decimal_mark
from tendero.spreadsheets.reading.tables import Cell, Row, Table

VARIANT_FIELDS = ("variant", "variant_2", "variant_3")
PRICE_FIELDS = ("cost_price", "sale_price")
INHERITED_FIELDS = ("name", "category", "active")
# What Shopify and Square call the variant of a product that has no options.
DEFAULT_VARIANT_NAMES = {"default title", "regular"}
BARCODE_PLACEHOLDER = re.compile(r"0|-+|n/?a|s/[cn]|null", re.IGNORECASE)
TOTAL_LABEL = re.compile(r"(?:sub|grand? )?total(?:s|es| general)?:?", re.IGNORECASE)


@dataclass(slots=True)
class ParsedRow:
    source: Row
    mapping: headers.ColumnMapping
    product_name: str
    # Both are keyed by field name, and have no entry for an empty cell.
    values: dict[str, Any] = field(default_factory=dict)
    cell_errors: dict[str, ProblemCode] = field(default_factory=dict)

    def build_problem(self, code: ProblemCode, field_name: str | None = None) -> ImportProblem:
        """Return an unsaved problem in the cell of `field_name`, or by default in the whole row."""
        column_index = self.mapping[field_name] if field_name else None
        return ImportProblem(
            row_number=self.source.number,
            problem_code=code,
            cell=None if column_index is None else f"{get_column_letter(column_index + 1)}{self.source.number}",
            value=self.source.get_text(column_index),
            product_name=self.product_name,
        )


@dataclass
class ParsedTable:
    product_rows: list[ParsedRow] = field(default_factory=list)
    problems: list[ImportProblem] = field(default_factory=list)


class RowParser:
    def __init__(self, table: Table, mapping: headers.ColumnMapping, decimal_mark: str | None) -> None:
        self.table = table
        self.mapping = headers.match_headers(table.headers) | mapping
        self.chosen_decimal_mark = decimal_mark
        self.inferred_decimal_mark = self._infer_decimal_mark()
        self.parent_rows = self._index_parent_rows()
        self.max_cell_count = max(len(table.headers), mode(len(row.cells) for row in table.rows))
        self.is_active_negated = self._get_header("active") in headers.NEGATED_ACTIVE_HEADERS
        self.has_category_lists = self._get_header("category") in headers.CATEGORY_LIST_HEADERS

    def parse_table(self) -> ParsedTable:
        result = ParsedTable()
        for row in self.table.title_rows:
            # Sorting a whole sheet moves products above its header.
            if get_readings(self._get_text(row, "sale_price")):
                result.problems.append(self._parse_row(row).build_problem(ProblemCode.ABOVE_HEADER))
        for row in self.table.rows:
            parsed_row = self._parse_row(row)
            if code := self._find_row_problem(row):
                result.problems.append(parsed_row.build_problem(code))
            else:
                result.product_rows.append(parsed_row)
        return result

    def _parse_row(self, row: Row) -> ParsedRow:
        cells = self._get_product_cells(row)
        parsed_row = ParsedRow(row, self.mapping, self._build_product_name(row, str(cells.get("name", ""))))
        values = parsed_row.values
        for field_name, cell in cells.items():
            try:
                values[field_name] = parse_cell(field_name, cell, self._get_decimal_mark(field_name, cell))
            except CellError as error:
                parsed_row.cell_errors[field_name] = error.code
        # A variant is a product of its own, so it is stored as part of the name.
        values.pop("variant", None)
        if "name" in values:
            values["name"] = parsed_row.product_name
        if len(parsed_row.product_name) > MAX_PRODUCT_NAME_LENGTH:
            parsed_row.cell_errors["name"] = ProblemCode.TEXT_TOO_LONG
        if self.is_active_negated and "active" in values:
            values["active"] = not values["active"]
        return parsed_row

    def _find_row_problem(self, row: Row) -> ProblemCode | None:
        # An unquoted delimiter, as in "Café,3,50", shifts the following cells.
        if len(row.cells) > self.max_cell_count or any(row.cells[len(self.table.headers) :]):
            return ProblemCode.EXTRA_CELLS
        if self._get_text(row, "row_type").lower() == "variable" and not self._get_text(row, "sale_price"):
            return ProblemCode.VARIANT_PARENT
        is_total = TOTAL_LABEL.fullmatch(self._get_text(row, "name")) and not self._has_any_cell(row, "id", "barcode")
        is_repeated_header = row.cells == self.table.headers[: len(row.cells)]
        if is_total or is_repeated_header or not self._has_any_cell(row, *headers.PRODUCT_FIELDS):
            return ProblemCode.NO_PRODUCT_DATA
        return None

    def _get_product_cells(self, row: Row) -> dict[str, Cell]:
        """Return the non-empty cells of `row` by field name, with those that a variant takes from its parent row."""
        cells = {field_name: row.get_cell(self.mapping[field_name]) for field_name in headers.PRODUCT_FIELDS}
        parent_key = self._get_text(row, "handle") or self._get_text(row, "parent")
        if parent_row := self.parent_rows.get(parent_key.casefold()):
            cells |= {name: parent_row.get_cell(self.mapping[name]) for name in INHERITED_FIELDS if cells[name] == ""}
        if BARCODE_PLACEHOLDER.fullmatch(str(cells["barcode"])):
            del cells["barcode"]
        if self.has_category_lists:
            cells["category"] = _get_first_category(str(cells["category"]))
        return {field_name: cell for field_name, cell in cells.items() if cell != ""}

    def _build_product_name(self, row: Row, name: str) -> str:
        if not name or self.mapping["variant"] is None:
            return name
        options = [self._get_text(row, field_name) for field_name in VARIANT_FIELDS]
        variant_name = " / ".join(option for option in options if option)
        if not variant_name or variant_name.lower() in DEFAULT_VARIANT_NAMES:
            return name
        return f"{name} - {variant_name}"

    def _index_parent_rows(self) -> dict[str, Row]:
        """Shopify and Loyverse refer to the first row with a handle; WooCommerce refers to a SKU or to "id:12"."""
        parent_rows: dict[str, Row] = {}
        for row in self.table.rows:
            if key := self._get_text(row, "handle") or self._get_text(row, "sku"):
                parent_rows.setdefault(key.casefold(), row)
            if source_id := self._get_text(row, "source_id"):
                parent_rows.setdefault(f"id:{source_id}", row)
        return parent_rows

    def _infer_decimal_mark(self) -> str | None:
        cells = (row.get_cell(self.mapping[name]) for row in self.table.rows for name in NUMBER_RANGES)
        return infer_decimal_mark(cell for cell in cells if isinstance(cell, str))

    def _get_decimal_mark(self, field_name: str, cell: Cell) -> str | None:
        """Never infer that a price has three decimals: one mistyped "12.50" would turn every "12.500" into 12.5."""
        if self.chosen_decimal_mark or not self.inferred_decimal_mark:
            return self.chosen_decimal_mark
        has_price_decimals = field_name in PRICE_FIELDS and self.inferred_decimal_mark in str(cell)
        return None if has_price_decimals else self.inferred_decimal_mark

    def _get_text(self, row: Row, field_name: str) -> str:
        return row.get_text(self.mapping[field_name])

    def _has_any_cell(self, row: Row, *field_names: str) -> bool:
        return any(self._get_text(row, field_name) for field_name in field_names)

    def _get_header(self, field_name: str) -> str:
        column_index = self.mapping[field_name]
        return "" if column_index is None else headers.normalize_header(self.table.headers[column_index])


def _get_first_category(category_list: str) -> str:
    """Return "Kitchen" for "Home > Kitchen, Gifts". A comma within a name is escaped with a backslash."""
    first_path = re.split(r"(?<!\\),", category_list)[0]
    return first_path.split(">")[-1].replace("\\,", ",").strip()
