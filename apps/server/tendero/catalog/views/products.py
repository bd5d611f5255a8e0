from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.accounts.models import Permission
from tendero.accounts.viewsets import MemberViewSet
from tendero.catalog import selectors, serializers
from tendero.catalog.models import Product
from tendero.catalog.permissions import PRODUCT_READ_PERMISSIONS
from tendero.catalog.serializers import ProductSerializer
from tendero.catalog.services import photos, products
from tendero.core.idempotency import idempotent
from tendero.core.serializers import validate_body, validate_query


class ProductViewSet(MemberViewSet):
    required_permissions = {
        "list": PRODUCT_READ_PERMISSIONS,
        "retrieve": PRODUCT_READ_PERMISSIONS,
        "get_summary": [Permission.CATALOG, Permission.STOCK],
        "create": [Permission.CATALOG],
        "partial_update": [Permission.CATALOG],
        "destroy": [Permission.CATALOG],
        "add_photo": [Permission.CATALOG],
        "remove_photo": [Permission.CATALOG],
        "set_cover_photo": [Permission.CATALOG],
    }

    @extend_schema(parameters=[serializers.ProductQuerySerializer], responses=ProductSerializer(many=True))
    def list(self, request: Request) -> Response:
        filters = validate_query(serializers.ProductQuerySerializer, request)
        return self.build_page_response(selectors.list_products(business=self.business, **filters), ProductSerializer)

    @extend_schema(responses=ProductSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self._build_product_response(get_object_or_404(Product, business=self.business, id=pk))

    @extend_schema(responses=serializers.ProductSummarySerializer)
    @action(detail=False, url_path="summary")
    def get_summary(self, request: Request) -> Response:
        return Response(serializers.ProductSummarySerializer(selectors.get_product_summary(self.business)).data)

    @extend_schema(request=serializers.ProductInputSerializer, responses={201: ProductSerializer})
    @idempotent
    def create(self, request: Request) -> Response:
        values = validate_body(serializers.ProductInputSerializer, request)
        product = products.create_product(member=self.member, values=values)
        return self._build_product_response(product, status.HTTP_201_CREATED)

    @extend_schema(request=serializers.ProductInputSerializer, responses=ProductSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        values = validate_body(serializers.ProductInputSerializer, request)
        if "stock" in values:
            self.require_permission(Permission.STOCK)
        return self._build_product_response(products.update_product(member=self.member, product_id=pk, values=values))

    @extend_schema(responses={200: serializers.ProductDeletionSerializer})
    def destroy(self, request: Request, pk: UUID) -> Response:
        outcome = products.delete_product(member=self.member, product_id=pk)
        return Response(serializers.ProductDeletionSerializer({"outcome": outcome}).data)

    @extend_schema(request=serializers.PhotoUploadSerializer, responses={201: ProductSerializer})
    @action(detail=True, methods=["post"], url_path="photos", parser_classes=[MultiPartParser])
    @idempotent
    def add_photo(self, request: Request, pk: UUID) -> Response:
        body = validate_body(serializers.PhotoUploadSerializer, request)
        product = photos.add_photo(business=self.business, product_id=pk, **body)
        return self._build_product_response(product, status.HTTP_201_CREATED)

    @extend_schema(parameters=[serializers.PhotoPathSerializer], responses={200: ProductSerializer})
    @add_photo.mapping.delete
    def remove_photo(self, request: Request, pk: UUID) -> Response:
        query = validate_query(serializers.PhotoPathSerializer, request)
        return self._build_product_response(photos.remove_photo(business=self.business, product_id=pk, **query))

    @extend_schema(request=serializers.PhotoPathSerializer, responses=ProductSerializer)
    @action(detail=True, methods=["post"], url_path="cover")
    def set_cover_photo(self, request: Request, pk: UUID) -> Response:
        body = validate_body(serializers.PhotoPathSerializer, request)
        return self._build_product_response(photos.set_cover_photo(business=self.business, product_id=pk, **body))

    def _build_product_response(self, product: Product, status_code: int = status.HTTP_200_OK) -> Response:
        return Response(ProductSerializer(product, context=self.get_visibility_context()).data, status=status_code)
