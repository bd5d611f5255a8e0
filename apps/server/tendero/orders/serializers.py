"""No order payload has a cost, so one representation serves every member who may see orders."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tendero.catalog.serializers import CoverThumbnailField
from tendero.core.row_serializers import RowSerializer
from tendero.core.serializers import DateRangeSerializer, MoneyField, SearchQuerySerializer, Serializer
from tendero.customers.serializers import CustomerContactSerializer
from tendero.orders import models, selectors
from tendero.orders.models import Order, OrderStatus

SALE_STATUSES = [OrderStatus.DELIVERED.value, OrderStatus.PENDING.value]


class OrderSerializer(RowSerializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField()
    customer_id = serializers.UUIDField(allow_null=True)
    customer_name = serializers.CharField(allow_null=True)
    channel = serializers.ChoiceField(models.OrderChannel.choices)
    status = serializers.ChoiceField(OrderStatus.choices)
    total = MoneyField()
    item_count = serializers.IntegerField(help_text="Number of lines.")
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()


class OrderItemSerializer(RowSerializer):
    id = serializers.UUIDField()
    product_id = serializers.UUIDField()
    name_snapshot = serializers.CharField()
    unit_price = MoneyField()
    qty = serializers.IntegerField()
    line_total = MoneyField()


class OrderDetailItemSerializer(OrderItemSerializer):
    thumbnail_url = CoverThumbnailField(source="photos", allow_null=True)


class OrderStatusChangeSerializer(RowSerializer):
    id = serializers.UUIDField()
    to = serializers.ChoiceField(OrderStatus.choices, source="to_status")
    member_id = serializers.UUIDField()
    member_name = serializers.CharField()
    at = serializers.DateTimeField()

    def get_fields(self) -> dict[str, Any]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {"from": serializers.ChoiceField(OrderStatus.choices, source="from_status"), **super().get_fields()}


class OrderDetailSerializer(OrderSerializer):
    customer = CustomerContactSerializer(allow_null=True)
    created_by_name = serializers.CharField(source="created_by.display_name", allow_null=True)
    delivery_address = serializers.CharField()
    notes = serializers.CharField()
    items = serializers.SerializerMethodField()
    status_changes = serializers.SerializerMethodField()

    @extend_schema_field(OrderDetailItemSerializer(many=True))
    def get_items(self, order: Order) -> Any:
        return OrderDetailItemSerializer().serialize_rows(selectors.list_order_items(order))

    @extend_schema_field(OrderStatusChangeSerializer(many=True))
    def get_status_changes(self, order: Order) -> Any:
        return OrderStatusChangeSerializer().serialize_rows(selectors.list_status_changes(order))


class OrderSummarySerializer(Serializer):
    pending_count = serializers.IntegerField()
    in_transit_count = serializers.IntegerField()


class OrderQuerySerializer(DateRangeSerializer, SearchQuerySerializer):
    status = serializers.ChoiceField(OrderStatus.choices, required=False)
    customer_id = serializers.UUIDField(required=False)


class OrderLineSerializer(Serializer):
    product_id = serializers.UUIDField()
    qty = serializers.IntegerField(min_value=1, max_value=models.MAX_QUANTITY)


class NewOrderSerializer(Serializer):
    items = serializers.ListSerializer[Any](child=OrderLineSerializer(), min_length=1, max_length=models.MAX_LINE_COUNT)
    notes = serializers.CharField(required=False, allow_blank=True, max_length=models.MAX_NOTES_LENGTH)
    delivery_address = serializers.CharField(
        required=False, allow_blank=True, max_length=models.MAX_DELIVERY_ADDRESS_LENGTH
    )


class SaleSerializer(NewOrderSerializer):
    status = serializers.ChoiceField(SALE_STATUSES, required=False)
    customer_id = serializers.UUIDField(required=False, allow_null=True)


class StatusChangeInputSerializer(Serializer):
    expected_status = serializers.ChoiceField(OrderStatus.choices)
    status = serializers.ChoiceField(OrderStatus.choices)
