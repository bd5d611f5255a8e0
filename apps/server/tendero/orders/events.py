from tendero.core.events import Audience, EventType, build_event_message, publish_messages
from tendero.orders.models import Order
from tendero.orders.serializers import OrderSerializer


def publish_order(event_type: EventType, order: Order) -> None:
    publish_messages([build_event_message(order.business_id, Audience.ORDERS, event_type, OrderSerializer(order).data)])
