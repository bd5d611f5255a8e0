"""Emails members about orders that stay pending, because a closed app receives no live events."""

from collections import defaultdict
from datetime import timedelta

from django.utils import timezone

from tendero.accounts.models import Business, EmailKind, Permission
from tendero.accounts.services.emails import queue_email
from tendero.accounts.services.members import list_active_members
from tendero.core.tenancy import bypass_row_security
from tendero.orders.models import Order, OrderStatus

REMINDER_DELAY = timedelta(minutes=15)
MAX_LISTED_ORDER_COUNT = 20


def queue_pending_order_reminders() -> None:
    """Queue one email per subscribed member for the overdue orders of each business. An order is reported once."""
    with bypass_row_security():
        orders_by_business = defaultdict[Business, list[Order]](list)
        for order in _claim_overdue_orders():
            orders_by_business[order.business].append(order)
        for business, orders in orders_by_business.items():
            _queue_business_reminders(business, orders)


def _claim_overdue_orders() -> list[Order]:
    now = timezone.now()
    orders = list(
        Order.objects.filter(status=OrderStatus.PENDING, reminded_at__isnull=True, created_at__lte=now - REMINDER_DELAY)
        .select_related("business", "customer")
        .select_for_update(no_key=True, skip_locked=True, of=["self"])
        .order_by("created_at")
    )
    Order.objects.filter(id__in=[order.id for order in orders]).update(reminded_at=now)
    return orders


def _queue_business_reminders(business: Business, orders: list[Order]) -> None:
    context = {
        "business_id": str(business.id),
        "order_count": len(orders),
        "orders": [
            {"number": order.number, "customer_name": order.customer_name} for order in orders[:MAX_LISTED_ORDER_COUNT]
        ],
    }
    for member in list_active_members(business).filter(account__is_active=True):
        if member.order_reminders_enabled and member.has_any_permission(Permission.ORDERS):
            queue_email(account=member.account, kind=EmailKind.PENDING_ORDERS, context=context)
