"""A customer's own orders, as plain rows: building model instances would take most of a full page's time."""

from collections import defaultdict
from collections.abc import Sequence
from types import SimpleNamespace
from typing import Any

from django.db.models import F, QuerySet

from tendero.customers.models import Customer
from tendero.orders.models import Order, OrderItem
from tendero.orders.selectors import LIST_ANNOTATIONS, LIST_FIELDS, list_orders

ITEM_FIELDS = ["id", "order_id", "product_id", "name_snapshot", "unit_price", "qty"]
ITEM_ANNOTATIONS = {"line_total": F("unit_price") * F("qty")}


def list_own_orders(customer: Customer) -> QuerySet[Order, Any]:
    orders = list_orders(business=customer.business, customer_id=customer.id)
    return orders.values_list(*LIST_FIELDS, *LIST_ANNOTATIONS, "delivery_address", "notes", named=True)


def attach_items(orders: Sequence[Any]) -> list[SimpleNamespace]:
    """Return the rows of list_own_orders with an `items` attribute."""
    items = OrderItem.objects.filter(order_id__in=[order.id for order in orders])
    items_by_order_id = defaultdict(list)
    for item in items.annotate(**ITEM_ANNOTATIONS).values_list(*ITEM_FIELDS, *ITEM_ANNOTATIONS, named=True):
        items_by_order_id[item.order_id].append(item)
    return [SimpleNamespace(**order._asdict(), items=items_by_order_id[order.id]) for order in orders]
