from rest_framework import serializers

from tendero.core.row_serializers import RowSerializer
from tendero.core.serializers import MoneyField, Serializer


class CustomerNameSerializer(RowSerializer):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    city = serializers.CharField()


class CustomerContactSerializer(CustomerNameSerializer):
    phone = serializers.CharField(help_text="E.164, or empty.")
    formatted_phone = serializers.CharField()
    email = serializers.CharField()


class CustomerSerializer(CustomerContactSerializer):
    national_id = serializers.CharField()
    address = serializers.CharField()
    joined_at = serializers.DateTimeField()


class CustomerDetailSerializer(CustomerSerializer):
    order_count = serializers.IntegerField()
    total_spent = MoneyField()


class CustomerSummarySerializer(Serializer):
    customer_count = serializers.IntegerField()
