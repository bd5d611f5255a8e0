from rest_framework import serializers

from tendero.accounts.serializers import MAX_EMAIL_LENGTH
from tendero.catalog.models import Product, StockState
from tendero.catalog.serializers import PhotoSerializer
from tendero.core.row_serializers import RowSerializer
from tendero.core.serializers import MoneyField, SearchQuerySerializer, Serializer
from tendero.customers import models
from tendero.customers.serializers import CustomerSerializer
from tendero.orders.serializers import OrderItemSerializer, OrderSerializer


class CustomerProfileInputSerializer(Serializer):
    full_name = serializers.CharField(max_length=models.MAX_NAME_LENGTH)
    national_id = serializers.CharField(required=False, allow_blank=True, max_length=models.MAX_NATIONAL_ID_LENGTH)
    phone = serializers.CharField(required=False, allow_blank=True, max_length=40)
    email = serializers.EmailField(required=False, allow_blank=True, max_length=MAX_EMAIL_LENGTH)
    address = serializers.CharField(required=False, allow_blank=True, max_length=models.MAX_ADDRESS_LENGTH)
    city = serializers.CharField(required=False, allow_blank=True, max_length=models.MAX_CITY_LENGTH)
    push_token = serializers.CharField(
        required=False, allow_blank=True, allow_null=True, max_length=models.MAX_PUSH_TOKEN_LENGTH
    )


class JoinSerializer(CustomerProfileInputSerializer):
    invite_code = serializers.CharField(max_length=40)


class StorefrontBusinessSerializer(Serializer):
    name = serializers.CharField()
    currency = serializers.CharField()
    country = serializers.CharField()


class CustomerProfileSerializer(CustomerSerializer):
    business = StorefrontBusinessSerializer()


class CustomerSessionSerializer(Serializer):
    token = serializers.CharField()
    customer = CustomerProfileSerializer()


class StorefrontCategorySerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class StorefrontProductSerializer(RowSerializer):
    id = serializers.UUIDField()
    category_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()
    photos = PhotoSerializer(many=True)
    sale_price = MoneyField()
    in_stock = serializers.SerializerMethodField()

    def get_in_stock(self, product: Product) -> bool:
        return product.stock_state != StockState.OUT


class StorefrontProductQuerySerializer(SearchQuerySerializer):
    category_id = serializers.UUIDField(required=False)


class StorefrontOrderSerializer(OrderSerializer):
    delivery_address = serializers.CharField()
    notes = serializers.CharField()
    items = OrderItemSerializer(many=True)
