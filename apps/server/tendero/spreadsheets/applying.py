"""Writes an import's valid rows to the catalog, inside the job's transaction."""

from typing import Any
from uuid import UUID

from django.db import transaction

from tendero.accounts.models import Business, Member
from tendero.catalog.events import publish_catalog_change
from tendero.catalog.models import Category, Product, StockMovement
from tendero.catalog.services.categories import lock_categories
from tendero.catalog.services.products import apply_product_values
from tendero.catalog.services.stock import OPENING_STOCK_NOTE, lock_products, save_products
from tendero.core.jobs import set_job_progress
from tendero.core.text import normalize_text
from tendero.spreadsheets.matching import CatalogIndex
from tendero.spreadsheets.models import ProductImport
from tendero.spreadsheets.planning import Creation, Plan, Update, build_plan
from tendero.spreadsheets.rows import ParsedTable

BATCH_SIZE = 500
MAX_PLAN_ATTEMPTS = 5
PARSED_PERCENT = 20
PLANNED_PERCENT = 35
WRITTEN_PERCENT = 95
UPDATED_FIELDS = [
    "name",
    "normalized_name",
    "category",
    "barcode",
    "normalized_barcode",
    "cost_price",
    "sale_price",
    "low_stock_threshold",
    "active",
    "alert_started_at",
    "updated_at",
]


def apply_table(product_import: ProductImport, table: ParsedTable) -> Plan:
    """Apply `table` to the current catalog and return the plan that was applied."""
    business = product_import.business
    set_job_progress(product_import, PARSED_PERCENT)
    # This lock also makes a business's imports run one at a time, so two cannot create the same product.
    categories = list(lock_categories(business))
    plan = _build_locked_plan(business, table)
    set_job_progress(product_import, PLANNED_PERCENT)
    categories += _create_categories(business, plan.list_new_category_names(), categories)
    _write_products(product_import, plan, {category.normalized_name: category.id for category in categories})
    if plan.creations or plan.updates:
        publish_catalog_change(business.id)
    return plan


def _build_locked_plan(business: Business, table: ParsedTable) -> Plan:
    """Return a plan that was built while exactly the products that it updates were locked.

    Only a plan tells which products those are, so each attempt locks the ones that the previous attempt found.
    """
    locked_ids: set[UUID] = set()
    for _ in range(MAX_PLAN_ATTEMPTS):
        savepoint_id = transaction.savepoint()
        lock_products(business, locked_ids)
        plan = build_plan(table, CatalogIndex(business))
        updated_ids = {update.product.id for update in plan.updates}
        if updated_ids == locked_ids:
            transaction.savepoint_commit(savepoint_id)
            return plan
        # Releasing the locks lets the next attempt take all of its own in id order.
        transaction.savepoint_rollback(savepoint_id)
        locked_ids = updated_ids
        # Each plan holds a copy of the whole catalog.
        del plan
    raise RuntimeError(f"the products to update changed in each of {MAX_PLAN_ATTEMPTS} attempts to lock them")


def _create_categories(business: Business, names: list[str], existing_categories: list[Category]) -> list[Category]:
    first_sort = max((category.sort for category in existing_categories), default=-1) + 1
    return Category.objects.bulk_create(
        Category(business=business, name=name, normalized_name=normalize_text(name), sort=sort)
        for sort, name in enumerate(names, start=first_sort)
    )


def _write_products(product_import: ProductImport, plan: Plan, category_ids: dict[str, UUID]) -> None:
    writes: list[Creation | Update] = [*plan.creations, *plan.updates]
    for start in range(0, len(writes), BATCH_SIZE):
        batch = writes[start : start + BATCH_SIZE]
        _write_batch(product_import.member, batch, category_ids)
        written_fraction = (start + len(batch)) / len(writes)
        set_job_progress(product_import, PLANNED_PERCENT + int((WRITTEN_PERCENT - PLANNED_PERCENT) * written_fraction))


def _write_batch(member: Member, writes: list[Creation | Update], category_ids: dict[str, UUID]) -> None:
    products = []
    movements = []
    for write in writes:
        product = write.product if isinstance(write, Update) else Product(business_id=member.business_id)
        previous_stock_state = product.stock_state
        values = _resolve_category(write.values, category_ids)
        movements += apply_product_values(product, values, member=member, stock_note=OPENING_STOCK_NOTE)
        if isinstance(write, Update):
            product.mark_changed(previous_stock_state)
        products.append(product)
    # The statement is an upsert, so it inserts every field of the new products.
    save_products(products, UPDATED_FIELDS)
    StockMovement.objects.bulk_create(movements)


def _resolve_category(values: dict[str, Any], category_ids: dict[str, UUID]) -> dict[str, Any]:
    product_values = dict(values)
    if "category" in product_values:
        product_values["category_id"] = category_ids[normalize_text(product_values.pop("category"))]
    return product_values
