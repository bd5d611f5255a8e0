"""Decides what happens to each row. The preview shows a plan and the job applies one."""

from collections import defaultdict
from collections.abc import Hashable
from dataclasses import dataclass, field
from typing import Any

from tendero.catalog.models import Product
from tendero.core.text import normalize_text
from tendero.spreadsheets.matching import CatalogIndex, get_match_key, normalize_values
from tendero.spreadsheets.models import ImportProblem, ProblemCode
from tendero.spreadsheets.rows import ParsedRow, ParsedTable


@dataclass(frozen=True, slots=True)
class Creation:
    row_number: int
    values: dict[str, Any]


@dataclass(frozen=True, slots=True)
class Update:
    row_number: int
    values: dict[str, Any]
    product: Product


@dataclass
class Plan:
    catalog: CatalogIndex
    problems: list[ImportProblem]
    creations: list[Creation] = field(default_factory=list)
    updates: list[Update] = field(default_factory=list)
    unchanged_count: int = 0
    ignored_stock_count: int = 0

    def count_rows(self) -> dict[str, int]:
        skipped_count = sum(problem.is_skipped for problem in self.problems)
        return {
            "new": len(self.creations),
            "changed": len(self.updates),
            "unchanged": self.unchanged_count,
            "skipped": skipped_count,
            "error": len(self.problems) - skipped_count,
        }

    def list_new_category_names(self) -> list[str]:
        """Return the first spelling of each category that does not exist yet."""
        existing_names = set(map(normalize_text, self.catalog.category_names.values()))
        writes: list[Creation | Update] = [*self.creations, *self.updates]
        spellings: dict[str, str] = {}
        for name in dict.fromkeys(write.values["category"] for write in writes if "category" in write.values):
            spellings.setdefault(normalize_text(name), name)
        return [name for normalized_name, name in spellings.items() if normalized_name not in existing_names]


def build_plan(table: ParsedTable, catalog: CatalogIndex) -> Plan:
    plan = Plan(catalog, problems=list(table.problems))
    # The key is the stored product, or the name and barcode of a new one.
    rows_by_target: dict[Hashable, list[ParsedRow]] = defaultdict(list)
    for row in table.product_rows:
        matches = catalog.find_products(row.values)
        if problem := _find_problem(row, matches):
            plan.problems.append(problem)
        else:
            rows_by_target[matches[0] if matches else get_match_key(row.values)].append(row)
    for target, rows in rows_by_target.items():
        _plan_product(plan, rows, target if isinstance(target, Product) else None)
    plan.problems.sort(key=lambda problem: problem.row_number)
    return plan


def _find_problem(row: ParsedRow, matches: list[Product]) -> ImportProblem | None:
    for field_name, code in row.cell_errors.items():
        is_ignored = field_name == "stock" and bool(matches)
        if not is_ignored:
            return row.build_problem(code, field_name)
    if len(matches) > 1:
        return row.build_problem(ProblemCode.AMBIGUOUS_MATCH, "name" if "name" in row.values else "barcode")
    if not matches and "name" not in row.values:
        return row.build_problem(ProblemCode.MISSING_NAME, "name")
    if not matches and "sale_price" not in row.values:
        return row.build_problem(ProblemCode.MISSING_PRICE, "sale_price")
    return None


def _plan_product(plan: Plan, rows: list[ParsedRow], product: Product | None) -> None:
    """Plan the `rows` that describe one product. If they disagree, choosing one would be a guess."""
    first_row, *repeated_rows = rows
    if any(normalize_values(row.values) != normalize_values(first_row.values) for row in repeated_rows):
        plan.problems += [row.build_problem(ProblemCode.CONFLICTING_ROWS, "name") for row in rows]
        return
    plan.problems += [row.build_problem(ProblemCode.DUPLICATE_ROW, "name") for row in repeated_rows]
    if product is None:
        values = {name: value for name, value in first_row.values.items() if name != "id"}
        plan.creations.append(Creation(first_row.source.number, values))
        return
    if "stock" in first_row.cell_errors or first_row.values.get("stock", product.stock) != product.stock:
        plan.ignored_stock_count += 1
    if changes := plan.catalog.get_changes(product, first_row.values):
        plan.updates.append(Update(first_row.source.number, changes, product))
    else:
        plan.unchanged_count += 1
