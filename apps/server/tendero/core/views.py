from typing import Any

from django.db.models import QuerySet
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from tendero.core.serializers import Serializer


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
