from datetime import UTC
from typing import Any

from rest_framework import serializers

from tendero.catalog import models, restock
from tendero.catalog.photo_files import get_photo_url, get_thumbnail_url
from tendero.core.row_serializers import RowSerializer
from tendero.core.serializers import MoneyField, PriceField, SearchQuerySerializer, Serializer


class CategorySerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    sort = serializers.IntegerField()
    product_count = serializers.IntegerField()


class CategoryInputSerializer(Serializer):
    name = serializers.CharField(max_length=models.MAX_CATEGORY_NAME_LENGTH)


class CategoryOrderSerializer(Serializer):
    ids = serializers.ListField(child=serializers.UUIDField())


class PhotoSerializer(Serializer):
    path = serializers.CharField()
    url = serializers.CharField(help_text="Relative to the API's address.")
    thumbnail_url = serializers.CharField(help_text="Relative to the API's address.")

    def to_representation(self, instance: str) -> dict[str, Any]:
        return {"path": instance, "url": get_photo_url(instance), "thumbnail_url": get_thumbnail_url(instance)}


class CoverThumbnailField(serializers.CharField):
    """The thumbnail URL of the first path in a `photos` list."""

    def to_representation(self, value: Any) -> Any:
        return get_thumbnail_url(value[0]) if value else None


class PhotoUploadSerializer(Serializer):
    photo = serializers.FileField()


class PhotoPathSerializer(Serializer):
    path = serializers.CharField(max_length=200)


class ProductSerializer(RowSerializer):
    """Omits cost_price unless the context has `can_see_costs`."""

    id = serializers.UUIDField()
    category_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()
    barcode = serializers.CharField()
    photos = PhotoSerializer(many=True)
    cost_price = MoneyField(required=False, help_text="Absent without the catalog or reports permission.")
    sale_price = MoneyField()
    stock = serializers.IntegerField()
    low_stock_threshold = serializers.IntegerField()
    stock_state = serializers.ChoiceField(models.StockState.choices)
    active = serializers.BooleanField()
    alert_started_at = serializers.DateTimeField(allow_null=True)
    updated_at = serializers.DateTimeField()

    def to_representation(self, instance: models.Product) -> dict[str, Any]:
        row = super().to_representation(instance)
        if not self.context.get("can_see_costs"):
            del row["cost_price"]
        return row


class ProductInputSerializer(Serializer):
    name = serializers.CharField(max_length=models.MAX_PRODUCT_NAME_LENGTH)
    category_id = serializers.UUIDField(required=False, allow_null=True)
    barcode = serializers.CharField(required=False, allow_blank=True, max_length=models.MAX_BARCODE_LENGTH)
    cost_price = PriceField(required=False)
    sale_price = PriceField()
    stock = serializers.IntegerField(required=False, min_value=-models.MAX_STOCK, max_value=models.MAX_STOCK)
    low_stock_threshold = serializers.IntegerField(
        required=False, min_value=0, max_value=models.MAX_LOW_STOCK_THRESHOLD
    )
    active = serializers.BooleanField(required=False)


class ProductQuerySerializer(SearchQuerySerializer):
    category_id = serializers.UUIDField(required=False)
    stock_state = serializers.ChoiceField(models.StockState.choices, required=False)
    active = serializers.BooleanField(required=False)
    barcode = serializers.CharField(required=False, max_length=models.MAX_BARCODE_LENGTH)


class ProductSummarySerializer(Serializer):
    active_count = serializers.IntegerField()
    inactive_count = serializers.IntegerField()
    low_count = serializers.IntegerField()
    out_count = serializers.IntegerField()


class ProductDeletionSerializer(Serializer):
    outcome = serializers.ChoiceField(models.DeletionOutcome.choices)


class StockAlertSerializer(ProductSerializer):
    """A product annotated with `sold_quantity`."""

    daily_sales = serializers.SerializerMethodField()
    days_left = serializers.SerializerMethodField()
    reorder_quantity = serializers.SerializerMethodField()

    def get_daily_sales(self, product: Any) -> float:
        return restock.compute_daily_sales(sold_quantity=product.sold_quantity)

    def get_days_left(self, product: Any) -> int | None:
        return restock.compute_days_left(stock=product.stock, sold_quantity=product.sold_quantity)

    def get_reorder_quantity(self, product: Any) -> int:
        return restock.compute_reorder_quantity(
            stock=product.stock, sold_quantity=product.sold_quantity, low_stock_threshold=product.low_stock_threshold
        )


class RecentStockAlertsQuerySerializer(Serializer):
    since = serializers.DateTimeField(required=False, default_timezone=UTC)


class RecentStockAlertsSerializer(Serializer):
    next_since = serializers.DateTimeField(help_text="The `since` of the next request, which may repeat an alert.")
    product_count = serializers.IntegerField()
    latest_products = ProductSerializer(many=True)


class StockMovementSerializer(RowSerializer):
    id = serializers.UUIDField()
    product_id = serializers.UUIDField()
    delta = serializers.IntegerField()
    stock_after = serializers.IntegerField()
    reason = serializers.ChoiceField(models.StockMovementReason.choices)
    note = serializers.CharField()
    member_id = serializers.UUIDField(allow_null=True)
    member_name = serializers.CharField(source="member.display_name", allow_null=True)
    order_id = serializers.UUIDField(allow_null=True)
    order_number = serializers.IntegerField(allow_null=True)
    created_at = serializers.DateTimeField()


class StockAdjustmentSerializer(Serializer):
    product_id = serializers.UUIDField()
    delta = serializers.IntegerField(min_value=-models.MAX_STOCK_DELTA, max_value=models.MAX_STOCK_DELTA)
    note = serializers.CharField(required=False, allow_blank=True, max_length=models.MAX_NOTE_LENGTH)


class StockMovementQuerySerializer(Serializer):
    product_id = serializers.UUIDField(required=False)
