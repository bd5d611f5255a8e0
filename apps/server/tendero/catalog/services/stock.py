"""The only code that changes Product.stock."""

from collections.abc import Collection
from uuid import UUID

from tendero.accounts.models import Business, Member
from tendero.catalog.events import publish_stock_changes
from tendero.catalog.models import MAX_STOCK, MAX_STOCK_DELTA, Product, StockMovement, StockMovementReason
from tendero.core.compiled_queries import CompiledQuery, Parameter
from tendero.core.errors import FieldError

# The app translates these notes; any other note is the member's own text.
OPENING_STOCK_NOTE = "opening"
RECOUNT_NOTE = "recount"

LOCK_QUERY = CompiledQuery(
    Product.objects.filter(business_id=Parameter("business_id"), id__in=Parameter("ids", "SELECT unnest(%s::uuid[])"))
    .select_for_update(no_key=True)
    .order_by("id")
)


def lock_products(business: Business, product_ids: Collection[UUID]) -> dict[UUID, Product]:
    """Lock the existing products among `product_ids`, always in id order, so that writers cannot deadlock."""
    products = LOCK_QUERY.fetch_instances(business_id=business.id, ids=list(product_ids))
    return {product.id: product for product in products}


def save_products(products: Collection[Product], field_names: list[str]) -> None:
    """Write `field_names` of locked `products` in one statement. bulk_update builds a far slower CASE per field."""
    Product.objects.bulk_create(products, update_conflicts=True, unique_fields=["id"], update_fields=field_names)


def adjust_stock(*, member: Member, product_id: UUID, delta: int, note: str = "") -> StockMovement:
    if delta == 0:
        raise FieldError("delta", "zero", "delta must be nonzero, got 0")
    product = lock_products(member.business, [product_id]).get(product_id)
    if product is None:
        raise FieldError("product_id", "does_not_exist", f"product {product_id} does not exist")
    movement = build_manual_movement(product=product, delta=delta, note=note, member=member)
    record_movements([movement], error_field="delta")
    return movement


def build_manual_movement(*, product: Product, delta: int, note: str, member: Member) -> StockMovement:
    return StockMovement(product=product, delta=delta, reason=StockMovementReason.MANUAL, note=note, member=member)


def record_movements(movements: list[StockMovement], *, error_field: str) -> None:
    """Apply, save and publish `movements`, each for a different locked product."""
    products = [movement.product for movement in movements]
    for movement in movements:
        previous_stock_state = movement.product.stock_state
        apply_movement(movement, error_field=error_field)
        movement.product.mark_changed(previous_stock_state)
    save_products(products, ["stock", "alert_started_at", "updated_at"])
    StockMovement.objects.bulk_create(movements)
    publish_stock_changes(products)


def apply_movement(movement: StockMovement, *, error_field: str) -> None:
    """Add `movement` to its product in memory; the caller saves both. A limit is reported on `error_field`."""
    product = movement.product
    new_stock = product.stock + movement.delta
    if abs(movement.delta) > MAX_STOCK_DELTA:
        raise FieldError(error_field, "delta_limit", f"delta must be within ±{MAX_STOCK_DELTA}, got {movement.delta}")
    if abs(new_stock) > MAX_STOCK:
        raise FieldError(error_field, "stock_limit", f"stock must stay within ±{MAX_STOCK}, got {new_stock}")
    product.stock = new_stock
    movement.stock_after = new_stock
    movement.business_id = product.business_id
