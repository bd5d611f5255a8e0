"""What the member sees before confirming an import."""

from itertools import islice
from typing import Any

from openpyxl.utils import get_column_letter

from tendero.catalog.models import Product
from tendero.core.pagination import PAGE_SIZE
from tendero.spreadsheets.models import ProblemCode, ProductImport
from tendero.spreadsheets.numbers import get_readings
from tendero.spreadsheets.planning import Plan
from tendero.spreadsheets.reading.tables import Table

SAMPLE_VALUE_COUNT = 3
SAMPLE_VALUE_LENGTH = 80
SAMPLE_ROW_COUNT = 5


def build_preview(product_import: ProductImport, table: Table, plan: Plan) -> dict[str, Any]:
    return {
        "id": product_import.id,
        "status": product_import.status,
        "file_name": product_import.file_name,
        "counts": product_import.counts,
        "mapping": product_import.mapping,
        "decimal_mark": product_import.decimal_mark,
        "sheet_name": table.sheet_name,
        "sheet_names": table.sheet_names,
        "columns": [_describe_column(table, index) for index in range(len(table.headers))],
        "problems": plan.problems[:PAGE_SIZE],
        "sample_rows": _list_sample_rows(plan),
        "new_category_names": plan.list_new_category_names(),
        "ignored_stock_count": plan.ignored_stock_count,
        "number_question": _build_number_question(plan),
    }


def _describe_column(table: Table, index: int) -> dict[str, Any]:
    values = (text[:SAMPLE_VALUE_LENGTH] for row in table.rows if (text := row.get_text(index)))
    return {
        "index": index,
        "letter": get_column_letter(index + 1),
        "header": table.headers[index],
        "sample_values": list(islice(values, SAMPLE_VALUE_COUNT)),
    }


def _list_sample_rows(plan: Plan) -> list[dict[str, Any]]:
    default_values = plan.catalog.get_values(Product())
    rows: list[dict[str, Any]] = [
        {"row_number": creation.row_number, "old_values": None, "new_values": default_values | creation.values}
        for creation in plan.creations[:SAMPLE_ROW_COUNT]
    ]
    for update in plan.updates[:SAMPLE_ROW_COUNT]:
        values = plan.catalog.get_values(update.product)
        rows.append({"row_number": update.row_number, "old_values": values, "new_values": values | update.values})
    return rows


def _build_number_question(plan: Plan) -> dict[str, Any] | None:
    """Ask about the first ambiguous number. The answer decides all of them."""
    for problem in plan.problems:
        if problem.problem_code == ProblemCode.AMBIGUOUS_NUMBER:
            readings = [
                {"decimal_mark": decimal_mark, "number": f"{number.normalize():f}"}
                for decimal_mark, number in get_readings(problem.value).items()
            ]
            return {
                "cell": problem.cell,
                "value": problem.value,
                "product_name": problem.product_name,
                "readings": readings,
            }
    return None
