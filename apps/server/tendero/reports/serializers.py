from typing import Any

from django.utils import timezone
from rest_framework import serializers

from tendero.accounts.models import Language
from tendero.catalog.serializers import CoverThumbnailField
from tendero.core.errors import FieldError
from tendero.core.jobs import get_job_progress
from tendero.core.models import JobStatus
from tendero.core.row_serializers import RowSerializer
from tendero.core.serializers import DateRangeSerializer, MoneyField, Serializer
from tendero.reports.models import ReportExport
from tendero.reports.periods import Period

MAX_PERIOD_YEARS = 5
MAX_PERIOD_DAYS = MAX_PERIOD_YEARS * 365 + 2


class PeriodSerializer(DateRangeSerializer):
    """`date_to` defaults to today, and `date_from` to the first day of that month."""

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs.setdefault("date_to", timezone.localdate())
        attrs.setdefault("date_from", attrs["date_to"].replace(day=1))
        if Period(attrs["date_from"], attrs["date_to"]).day_count > MAX_PERIOD_DAYS:
            raise FieldError("date_from", "period_limit", f"the range must not exceed {MAX_PERIOD_YEARS} years")
        return super().validate(attrs)


class DailySalesSerializer(Serializer):
    date = serializers.DateField()
    total = MoneyField()


class PreviousPeriodSerializer(Serializer):
    date_from = serializers.DateField()
    date_to = serializers.DateField()
    total_sales = MoneyField()
    change_percent = serializers.FloatField(allow_null=True, help_text="Null when that period had no sales.")


class SalesReportSerializer(Serializer):
    total_sales = MoneyField()
    profit = MoneyField()
    order_count = serializers.IntegerField()
    customer_count = serializers.IntegerField()
    product_count = serializers.IntegerField()
    daily_sales = DailySalesSerializer(many=True)
    previous_period = PreviousPeriodSerializer()


class TopProductSerializer(Serializer):
    product_id = serializers.UUIDField()
    name = serializers.CharField(source="product.name")
    thumbnail_url = CoverThumbnailField(source="product.photos", allow_null=True)
    quantity = serializers.IntegerField()
    sales = MoneyField()
    profit = MoneyField()


class TopProductsSerializer(Serializer):
    by_sales = TopProductSerializer(many=True)
    by_profit = TopProductSerializer(many=True)


class InventoryReportSerializer(Serializer):
    cost_value = MoneyField()
    sale_value = MoneyField()
    margin = MoneyField()
    margin_percent = serializers.FloatField(allow_null=True, help_text="Null when sale_value is 0.")
    zero_cost_count = serializers.IntegerField()
    below_cost_count = serializers.IntegerField()


class BelowCostProductSerializer(RowSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    thumbnail_url = CoverThumbnailField(source="photos", allow_null=True)
    cost_price = MoneyField()
    sale_price = MoneyField()


class NewReportExportSerializer(PeriodSerializer):
    language = serializers.ChoiceField(Language.choices, required=False)


class ReportExportSerializer(Serializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(JobStatus.choices)
    progress_percent = serializers.SerializerMethodField()
    file_name = serializers.CharField()

    def get_progress_percent(self, export: ReportExport) -> int:
        return get_job_progress(export)
