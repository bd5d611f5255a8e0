"""Creates orders. Locks are taken in one order: products by id, then the business's order number."""

from collections import Counter
from datetime import timedelta
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from django.conf import settings
from django.db.models import Max
from django.utils import timezone
from rest_framework.exceptions import Throttled

from tendero.accounts.models import Business, Member
from tendero.catalog.models import Product, StockMovement, StockMovementReason
from tendero.catalog.services.stock import lock_products, record_movements
from tendero.core.errors import FieldError
from tendero.core.events import EventType
from tendero.core.locks import acquire_lock
from tendero.core.models import MAX_AMOUNT
from tendero.customers.models import Customer
from tendero.orders.events import publish_order
from tendero.orders.models import MAX_QUANTITY, Order, OrderChannel, OrderItem, OrderStatus

ORDER_RATE_WINDOW = timedelta(minutes=1)


class OrderLine(TypedDict):
    product_id: UUID
    qty: int


def place_customer_order(
    *, customer: Customer, items: list[OrderLine], notes: str = "", delivery_address: str = ""
) -> Order:
    _check_order_rate(customer)
    order = Order(
        business=customer.business,
        customer=customer,
        channel=OrderChannel.STOREFRONT,
        status=OrderStatus.PENDING,
        notes=notes,
        delivery_address=delivery_address or customer.full_address,
    )
    return _place_order(order, items)


def record_sale(
    *,
    member: Member,
    items: list[OrderLine],
    status: str = OrderStatus.DELIVERED,
    customer_id: UUID | None = None,
    notes: str = "",
    delivery_address: str = "",
) -> Order:
    """Record a counter sale (`status` delivered) or an order for delivery (`status` pending)."""
    customer = _get_customer(member.business, customer_id) if customer_id else None
    order = Order(business=member.business, customer=customer, created_by=member, status=status, notes=notes)
    if status == OrderStatus.DELIVERED:
        order.channel = OrderChannel.COUNTER
    elif customer is not None:
        order.channel = OrderChannel.STAFF
        order.delivery_address = delivery_address or customer.full_address
    else:
        raise FieldError("customer_id", "required", f"an order with status {status} needs a customer")
    return _place_order(order, items)


def _place_order(order: Order, lines: list[OrderLine]) -> Order:
    items = _build_items(order, _sum_quantities(lines))
    order.item_count = len(items)
    order.total = sum((item.line_total for item in items), Decimal(0))
    order.total_cost = sum((item.unit_cost * item.qty for item in items), Decimal(0))
    if order.total > MAX_AMOUNT:
        raise FieldError("items", "total_limit", f"the total must not exceed {MAX_AMOUNT}, got {order.total}")

    order.number = _lock_next_number(order.business)
    order.created_at = order.updated_at = timezone.now()
    order.save(force_insert=True)
    OrderItem.objects.bulk_create(items)
    publish_order(EventType.ORDER_CREATED, order)
    record_movements([_build_movement(item) for item in items], error_field="items")
    return order


def _sum_quantities(lines: list[OrderLine]) -> Counter[UUID]:
    """Merge the lines that repeat a product."""
    quantities = Counter[UUID]()
    for line in lines:
        quantities[line["product_id"]] += line["qty"]
    product_id, quantity = quantities.most_common(1)[0]
    if quantity > MAX_QUANTITY:
        raise FieldError("items", "max_value", f"qty of {product_id} must not exceed {MAX_QUANTITY}, got {quantity}")
    return quantities


def _build_items(order: Order, quantities: Counter[UUID]) -> list[OrderItem]:
    products = lock_products(order.business, list(quantities))
    return [
        _build_item(order, line_number, _get_orderable_product(products, product_id), quantity)
        for line_number, (product_id, quantity) in enumerate(quantities.items(), start=1)
    ]


def _get_orderable_product(products: dict[UUID, Product], product_id: UUID) -> Product:
    product = products.get(product_id)
    if product is None or not product.active:
        raise FieldError("items", "product_unavailable", f"product_id {product_id} is unknown or inactive")
    return product


def _build_item(order: Order, line_number: int, product: Product, quantity: int) -> OrderItem:
    return OrderItem(
        business=order.business,
        order=order,
        product=product,
        line_number=line_number,
        name_snapshot=product.name,
        unit_price=product.sale_price,
        unit_cost=product.cost_price,
        qty=quantity,
    )


def _build_movement(item: OrderItem) -> StockMovement:
    return StockMovement(
        product=item.product,
        delta=-item.qty,
        reason=StockMovementReason.ORDER,
        member=item.order.created_by,
        order_id=item.order.id,
        order_number=item.order.number,
    )


def _lock_next_number(business: Business) -> int:
    """A sequence would leave a gap after each rollback, so the number comes from committed orders under a lock."""
    acquire_lock("order_number", business.id)
    last_number: int = Order.objects.filter(business=business).aggregate(last=Max("number", default=0))["last"]
    return last_number + 1


def _get_customer(business: Business, customer_id: UUID) -> Customer:
    customer = Customer.objects.filter(business=business, id=customer_id).first()
    if customer is None:
        raise FieldError("customer_id", "does_not_exist", f"customer {customer_id} does not exist")
    return customer


def _check_order_rate(customer: Customer) -> None:
    acquire_lock("customer_orders", customer.id)
    limit = settings.STOREFRONT_ORDERS_PER_MINUTE
    window_start = timezone.now() - ORDER_RATE_WINDOW
    recent_orders = customer.orders.filter(channel=OrderChannel.STOREFRONT, created_at__gt=window_start)
    creation_times = list(recent_orders.values_list("created_at", flat=True))
    if len(creation_times) >= limit:
        wait_seconds = (min(creation_times) - window_start).total_seconds()
        raise Throttled(wait=wait_seconds, detail=f"The limit is {limit} orders a minute.")
