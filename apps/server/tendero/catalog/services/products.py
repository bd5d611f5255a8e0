from typing import Any
from uuid import UUID

from rest_framework.exceptions import NotFound

from tendero.accounts.models import Business, Member
from tendero.catalog.events import publish_catalog_change, publish_stock_changes
from tendero.catalog.models import DeletionOutcome, Product, StockMovement, StockMovementReason
from tendero.catalog.photo_files import delete_photo_files_on_commit
from tendero.catalog.services import stock
from tendero.catalog.services.categories import lock_existing_category


def lock_product(business: Business, product_id: UUID) -> Product:
    product = stock.lock_products(business, [product_id]).get(product_id)
    if product is None:
        raise NotFound(f"product {product_id} does not exist")
    return product


def create_product(*, member: Member, values: dict[str, Any]) -> Product:
    lock_existing_category(member.business, values.get("category_id"))
    product = Product(business=member.business)
    movements = apply_product_values(product, values, member=member, stock_note=stock.OPENING_STOCK_NOTE)
    product.save(force_insert=True)
    StockMovement.objects.bulk_create(movements)
    publish_catalog_change(member.business_id)
    return product


def update_product(*, member: Member, product_id: UUID, values: dict[str, Any]) -> Product:
    """Change only the fields in `values`, so that concurrent edits of different fields all survive."""
    lock_existing_category(member.business, values.get("category_id"))
    product = lock_product(member.business, product_id)
    previous_stock_state = product.stock_state
    movements = apply_product_values(product, values, member=member, stock_note=stock.RECOUNT_NOTE)
    product.mark_changed(previous_stock_state)
    product.save()
    StockMovement.objects.bulk_create(movements)
    if movements or product.stock_state != previous_stock_state:
        publish_stock_changes([product])
    publish_catalog_change(member.business_id)
    return product


def delete_product(*, member: Member, product_id: UUID) -> DeletionOutcome:
    """Delete the product, or deactivate it if any order refers to it."""
    product = lock_product(member.business, product_id)
    if product.movements.filter(reason=StockMovementReason.ORDER).exists():
        update_product(member=member, product_id=product_id, values={"active": False})
        return DeletionOutcome.DEACTIVATED
    product.delete()
    delete_photo_files_on_commit(product.photos)
    publish_catalog_change(member.business_id)
    return DeletionOutcome.DELETED


def apply_product_values(
    product: Product, values: dict[str, Any], *, member: Member, stock_note: str
) -> list[StockMovement]:
    """Set `values` on `product` in memory. Return the unsaved movement, if any, that reaches `values["stock"]`."""
    for field_name, value in values.items():
        if field_name != "stock":
            setattr(product, field_name, value)
    product.update_normalized_fields()

    delta = values.get("stock", product.stock) - product.stock
    if delta == 0:
        return []
    movement = stock.build_manual_movement(product=product, delta=delta, note=stock_note, member=member)
    stock.apply_movement(movement, error_field="stock")
    return [movement]
