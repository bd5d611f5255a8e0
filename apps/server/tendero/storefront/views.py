"""The routes of the separate customer app."""

from datetime import timedelta
from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.accounts.authentication import activate_business
from tendero.accounts.models import Business
from tendero.accounts.services.businesses import find_business_by_invite_code
from tendero.catalog.models import Category
from tendero.catalog.selectors import list_products
from tendero.core.error_responses import build_error_response
from tendero.core.errors import FieldError
from tendero.core.idempotency import idempotent
from tendero.core.rate_limits import RateLimit
from tendero.core.serializers import validate_body, validate_query
from tendero.core.views import BaseViewSet, PublicView
from tendero.customers.models import Customer
from tendero.customers.services import create_customer, update_customer
from tendero.orders.serializers import NewOrderSerializer
from tendero.orders.services.placement import place_customer_order
from tendero.storefront import serializers
from tendero.storefront.authentication import CustomerTokenAuthentication, IsCustomer

WRONG_CODE_LIMIT = RateLimit("wrong invitation codes per address", max_count=20, window=timedelta(minutes=1))


class JoinView(PublicView):
    @extend_schema(request=serializers.JoinSerializer, responses={201: serializers.CustomerSessionSerializer})
    def post(self, request: Request) -> Response:
        values = validate_body(serializers.JoinSerializer, request)
        client_address = request.META["REMOTE_ADDR"]
        WRONG_CODE_LIMIT.check_subject(client_address)
        business = find_business_by_invite_code(values.pop("invite_code"))
        if business is None:
            WRONG_CODE_LIMIT.record_attempt(client_address)
            return build_error_response(FieldError("invite_code", "does_not_exist", "no business has this code"))
        activate_business(business)
        customer, token = create_customer(business=business, values=values)
        session = serializers.CustomerSessionSerializer({"token": token, "customer": customer})
        return Response(session.data, status=status.HTTP_201_CREATED)


class StorefrontViewSet(BaseViewSet):
    authentication_classes = (CustomerTokenAuthentication,)
    permission_classes = (IsCustomer,)

    @property
    def customer(self) -> Customer:
        return cast(Customer, self.request.user)

    @property
    def business(self) -> Business:
        return self.customer.business


class ProfileViewSet(StorefrontViewSet):
    @extend_schema(responses=serializers.CustomerProfileSerializer)
    def retrieve(self, request: Request) -> Response:
        return Response(serializers.CustomerProfileSerializer(self.customer).data)

    @extend_schema(request=serializers.CustomerProfileInputSerializer, responses=serializers.CustomerProfileSerializer)
    def partial_update(self, request: Request) -> Response:
        values = validate_body(serializers.CustomerProfileInputSerializer, request)
        customer = update_customer(customer=self.customer, values=values)
        return Response(serializers.CustomerProfileSerializer(customer).data)


class CategoryViewSet(StorefrontViewSet):
    pagination_class = None

    @extend_schema(responses=serializers.StorefrontCategorySerializer(many=True))
    def list(self, request: Request) -> Response:
        categories = Category.objects.filter(business=self.business).order_by("sort", "id")
        return Response(serializers.StorefrontCategorySerializer(categories, many=True).data)


class ProductViewSet(StorefrontViewSet):
    @extend_schema(
        parameters=[serializers.StorefrontProductQuerySerializer],
        responses=serializers.StorefrontProductSerializer(many=True),
    )
    def list(self, request: Request) -> Response:
        filters = validate_query(serializers.StorefrontProductQuerySerializer, request)
        products = list_products(business=self.business, active=True, **filters)
        return self.build_page_response(products, serializers.StorefrontProductSerializer)


class OrderViewSet(StorefrontViewSet):
    @extend_schema(responses=serializers.StorefrontOrderSerializer(many=True))
    def list(self, request: Request) -> Response:
        orders = self.customer.orders.prefetch_related("items").order_by("-created_at", "-number")
        return self.build_page_response(orders, serializers.StorefrontOrderSerializer)

    @extend_schema(request=NewOrderSerializer, responses={201: serializers.StorefrontOrderSerializer})
    @idempotent
    def create(self, request: Request) -> Response:
        order = place_customer_order(customer=self.customer, **validate_body(NewOrderSerializer, request))
        return Response(serializers.StorefrontOrderSerializer(order).data, status=status.HTTP_201_CREATED)
