"""Changes an order's status. Locks are taken in one order: the order, then its products by id."""

from uuid import UUID

from django.utils import timezone

from tendero.accounts.models import Member
from tendero.catalog.models import StockMovement, StockMovementReason
from tendero.catalog.services.stock import lock_products, record_movements
from tendero.core.errors import ConflictError, ErrorCode, FieldError, ForbiddenError
from tendero.core.events import EventType
from tendero.orders.events import publish_order
from tendero.orders.models import Order, OrderChannel, OrderStatus, OrderStatusChange
from tendero.orders.selectors import get_order

ALLOWED_TRANSITIONS: dict[str, set[str]] = {
    OrderStatus.PENDING: {OrderStatus.IN_TRANSIT, OrderStatus.CANCELLED},
    OrderStatus.IN_TRANSIT: {OrderStatus.DELIVERED, OrderStatus.CANCELLED},
    OrderStatus.DELIVERED: set(),
    OrderStatus.CANCELLED: set(),
}
VOID_TRANSITION = (OrderStatus.DELIVERED, OrderStatus.CANCELLED)


def change_order_status(*, member: Member, order_id: UUID, expected_status: str, status: str) -> Order:
    order = get_order(business=member.business, order_id=order_id, for_update=True)
    if order.status != expected_status:
        raise ConflictError(ErrorCode.ORDER_CONFLICT, f"expected status {expected_status}, got {order.status}")
    _check_transition(order, status, member)

    order.status = status
    order.updated_at = timezone.now()
    order.save(update_fields=["status", "updated_at"])
    OrderStatusChange.objects.create(
        business=member.business,
        order=order,
        from_status=expected_status,
        to_status=status,
        member=member,
        at=order.updated_at,
    )
    publish_order(EventType.ORDER_UPDATED, order)
    if status == OrderStatus.CANCELLED:
        _restore_stock(order, member)
    return order


def _check_transition(order: Order, status: str, member: Member) -> None:
    if order.channel == OrderChannel.COUNTER and (order.status, status) == VOID_TRANSITION:
        if not member.is_owner:
            raise ForbiddenError
    elif status not in ALLOWED_TRANSITIONS[order.status]:
        raise FieldError("status", "invalid_transition", f"an order cannot go from {order.status} to {status}")


def _restore_stock(order: Order, member: Member) -> None:
    quantities = dict(order.items.values_list("product_id", "qty"))
    movements = [
        StockMovement(
            product=product,
            delta=quantities[product.id],
            reason=StockMovementReason.CANCEL,
            member=member,
            order_id=order.id,
            order_number=order.number,
        )
        for product in lock_products(member.business, list(quantities)).values()
    ]
    record_movements(movements, error_field="status")
