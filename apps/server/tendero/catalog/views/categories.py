from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.accounts.models import Permission
from tendero.accounts.viewsets import MemberViewSet
from tendero.catalog.models import Category
from tendero.catalog.permissions import PRODUCT_READ_PERMISSIONS
from tendero.catalog.selectors import list_categories_with_counts
from tendero.catalog.serializers import CategoryInputSerializer, CategoryOrderSerializer, CategorySerializer
from tendero.catalog.services import categories
from tendero.core.serializers import validate_body


class CategoryViewSet(MemberViewSet):
    pagination_class = None
    required_permissions = {
        "list": PRODUCT_READ_PERMISSIONS,
        "create": [Permission.CATALOG],
        "partial_update": [Permission.CATALOG],
        "destroy": [Permission.CATALOG],
        "reorder": [Permission.CATALOG],
    }

    @extend_schema(responses=CategorySerializer(many=True))
    def list(self, request: Request) -> Response:
        return Response(CategorySerializer(list_categories_with_counts(self.business), many=True).data)

    @extend_schema(request=CategoryInputSerializer, responses={201: CategorySerializer})
    def create(self, request: Request) -> Response:
        category = categories.create_category(business=self.business, **validate_body(CategoryInputSerializer, request))
        return self._build_category_response(category, status.HTTP_201_CREATED)

    @extend_schema(request=CategoryInputSerializer, responses=CategorySerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = validate_body(CategoryInputSerializer, request)
        category = categories.update_category(business=self.business, category_id=pk, **changes)
        return self._build_category_response(category, status.HTTP_200_OK)

    @extend_schema(responses={204: None})
    def destroy(self, request: Request, pk: UUID) -> Response:
        categories.delete_category(business=self.business, category_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=CategoryOrderSerializer, responses=CategorySerializer(many=True))
    @action(detail=False, methods=["post"])
    def reorder(self, request: Request) -> Response:
        categories.reorder_categories(business=self.business, **validate_body(CategoryOrderSerializer, request))
        return self.list(request)

    def _build_category_response(self, category: Category, status_code: int) -> Response:
        counted_category = list_categories_with_counts(self.business).get(id=category.id)
        return Response(CategorySerializer(counted_category).data, status=status_code)
