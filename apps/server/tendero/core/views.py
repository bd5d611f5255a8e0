from typing import Any

from django.core.cache import cache
from django.db import connection
from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from tendero.core.serializers import HealthSerializer, Serializer
from tendero.core.workbooks import XLSX_CONTENT_TYPE

WORKBOOK_RESPONSE_SCHEMA = {(200, XLSX_CONTENT_TYPE): OpenApiTypes.BINARY}


def build_workbook_response(content: bytes, file_name: str) -> HttpResponse:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"', "Cache-Control": "no-store"}
    return HttpResponse(content, content_type=XLSX_CONTENT_TYPE, headers=headers)


def create_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)


class BaseViewSet(GenericViewSet[Any]):
    lookup_value_converter = "uuid"

    def build_page_response(self, queryset: QuerySet[Any], serializer_class: type[Serializer]) -> Response:
        page = self.paginate_queryset(queryset)
        serializer = serializer_class(page, many=True, context=self.get_visibility_context())
        return self.get_paginated_response(serializer.data)

    def get_visibility_context(self) -> dict[str, bool]:
        """Return the serializer context that says which optional fields the caller may see."""
        return {}


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"database": True, "redis": _is_redis_reachable()})


def _is_redis_reachable() -> bool:
    try:
        cache.get("health")
    except RedisError:
        return False
    return True
