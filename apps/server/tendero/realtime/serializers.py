"""Describes the socket's events in openapi.yaml, from which the app's event types are generated."""

from rest_framework import serializers

from tendero.accounts.serializers import MembershipSerializer
from tendero.catalog.serializers import ProductSerializer
from tendero.core.events import EventType
from tendero.core.serializers import Serializer
from tendero.orders.serializers import OrderSerializer

ORDER_EVENT_TYPES = [EventType.ORDER_CREATED.value, EventType.ORDER_UPDATED.value]
PRODUCT_EVENT_TYPES = [EventType.STOCK_CHANGED.value]
MEMBER_EVENT_TYPES = [EventType.MEMBER_UPDATED.value]
SIGNAL_EVENT_TYPES = [EventType.CATALOG_CHANGED.value, EventType.PONG.value]


class OrderEventSerializer(Serializer):
    type = serializers.ChoiceField(ORDER_EVENT_TYPES)
    id = serializers.UUIDField()
    row = OrderSerializer()


class ProductEventSerializer(Serializer):
    type = serializers.ChoiceField(PRODUCT_EVENT_TYPES)
    id = serializers.UUIDField()
    row = ProductSerializer()


class MemberEventSerializer(Serializer):
    type = serializers.ChoiceField(MEMBER_EVENT_TYPES)
    id = serializers.UUIDField()
    row = MembershipSerializer()


class SignalEventSerializer(Serializer):
    type = serializers.ChoiceField(SIGNAL_EVENT_TYPES)
