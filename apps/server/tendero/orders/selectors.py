import re
from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Count, F, Q, QuerySet
from django.http import Http404

from tendero.accounts.models import Business
from tendero.core.compiled_queries import CompiledQuery, Parameter
from tendero.core.dates import get_day_start, get_next_day_start
from tendero.customers.models import Customer
from tendero.customers.selectors import list_customers_by_name
from tendero.orders.models import Order, OrderItem, OrderStatus, OrderStatusChange

ORDER_NUMBER_PATTERN = re.compile(r"#?\s*([0-9]{1,9})")
MAX_LISTED_CUSTOMER_COUNT = 200
LIST_FIELDS = ["id", "number", "customer_id", "channel", "status", "total", "item_count", "created_at", "updated_at"]
LIST_ANNOTATIONS = {"customer_name": F("customer__full_name")}

ORDER_BY_ID = Order.objects.filter(business_id=Parameter("business_id"), id=Parameter("order_id"))
ORDER_QUERY = CompiledQuery(ORDER_BY_ID, {"customer": Customer})
LOCK_QUERY = CompiledQuery(ORDER_BY_ID.select_for_update(no_key=True, of=["self"]), {"customer": Customer})
ITEMS_QUERY = CompiledQuery(
    OrderItem.objects.filter(order_id=Parameter("order_id")).annotate(photos=F("product__photos"))
)
STATUS_CHANGES_QUERY = CompiledQuery(
    OrderStatusChange.objects.filter(order_id=Parameter("order_id")).annotate(member_name=F("member__display_name"))
)


def list_orders(
    *,
    business: Business,
    status: str | None = None,
    date_from: date | None = None,
    date_to: date | None = None,
    customer_id: UUID | None = None,
    search: str = "",
) -> QuerySet[Order, Any]:
    """Return named tuples, which cost far less to build than an Order and a Customer for each row."""
    condition = Q(business=business)
    if status is not None:
        condition &= Q(status=status)
    if date_from is not None:
        condition &= Q(created_at__gte=get_day_start(date_from))
    if date_to is not None:
        condition &= Q(created_at__lt=get_next_day_start(date_to))
    if customer_id is not None:
        condition &= Q(customer_id=customer_id)
    if number_match := ORDER_NUMBER_PATTERN.fullmatch(search):
        condition &= Q(number=int(number_match[1]))
    elif search:
        condition &= _build_customer_name_condition(business, search)
    orders = Order.objects.filter(condition).annotate(**LIST_ANNOTATIONS).order_by("-created_at", "-number")
    return orders.values_list(*LIST_FIELDS, *LIST_ANNOTATIONS, named=True)


def get_order(*, business: Business, order_id: UUID, for_update: bool = False) -> Order:
    query = LOCK_QUERY if for_update else ORDER_QUERY
    orders = query.fetch_instances(business_id=business.id, order_id=order_id)
    if not orders:
        raise Http404
    return orders[0]


def list_order_items(order: Order) -> Sequence[OrderItem]:
    return ITEMS_QUERY.fetch_instances(order_id=order.id)


def list_status_changes(order: Order) -> Sequence[OrderStatusChange]:
    return STATUS_CHANGES_QUERY.fetch_instances(order_id=order.id)


def get_order_summary(business: Business) -> dict[str, Any]:
    open_orders = Order.objects.filter(business=business, status__in=[OrderStatus.PENDING, OrderStatus.IN_TRANSIT])
    return open_orders.aggregate(
        pending_count=Count("status", filter=Q(status=OrderStatus.PENDING)),
        in_transit_count=Count("status", filter=Q(status=OrderStatus.IN_TRANSIT)),
    )


def _build_customer_name_condition(business: Business, search: str) -> Q:
    """Row security hides the statistics for LIKE, so PostgreSQL cannot tell a rare name from a common one."""
    customer_ids = list_customers_by_name(business=business, search=search).values_list("id", flat=True)
    first_ids = list(customer_ids[: MAX_LISTED_CUSTOMER_COUNT + 1])
    if len(first_ids) <= MAX_LISTED_CUSTOMER_COUNT:
        return Q(customer_id__in=first_ids)
    # Inside OR, the subquery filters the newest orders. Alone, it becomes a join that reads and sorts all their orders.
    return Q(customer_id=first_ids[0]) | Q(customer_id__in=customer_ids)
