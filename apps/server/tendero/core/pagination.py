import json
from typing import TYPE_CHECKING, Any

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from tendero.core.errors import FieldError

if TYPE_CHECKING:
    from rest_framework.views import APIView

PAGE_SIZE = 50


class SearchQuerySet(QuerySet[Any]):
    """A text search of plain model rows, whose page KeysetPagination finds by id before it reads the rows.

    Row security keeps LIKE from using a trigram index. A query for ids alone scans a covering index, not the table.
    """


class KeysetPagination(BasePagination):
    """Pages by the queryset's `order_by` fields, which must be non-null and form a total order.

    REST framework's CursorPagination compares only the first field, so it repeats rows when that field has ties.
    """

    next_url: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: "APIView | None" = None) -> list[Any]:
        ordering = [str(field) for field in queryset.query.order_by]
        if cursor := request.query_params.get("cursor"):
            queryset = queryset.filter(_build_after_condition(ordering, _decode_cursor(cursor, ordering)))
        if isinstance(queryset, SearchQuerySet):
            page_ids = queryset.values("id")[: PAGE_SIZE + 1]
            queryset = queryset.model.objects.filter(id__in=page_ids).order_by(*ordering)
        rows = list(queryset[: PAGE_SIZE + 1])
        if len(rows) > PAGE_SIZE:
            next_cursor = _encode_cursor(rows[PAGE_SIZE - 1], ordering)
            self.next_url = replace_query_param(request.build_absolute_uri(), "cursor", next_cursor)
        return rows[:PAGE_SIZE]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "format": "uri", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: "APIView") -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]


def _encode_cursor(row: object, ordering: list[str]) -> str:
    values = [str(getattr(row, field.removeprefix("-"))) for field in ordering]
    return signing.Signer(salt=json.dumps(ordering)).sign_object(values)


def _decode_cursor(cursor: str, ordering: list[str]) -> list[str]:
    """The signature guarantees that the values are well-formed for `ordering`."""
    try:
        return list(signing.Signer(salt=json.dumps(ordering)).unsign_object(cursor))
    except signing.BadSignature as error:
        raise FieldError("cursor", "invalid", "must come from the `next` URL of this list") from error


def _build_after_condition(ordering: list[str], values: list[str]) -> Q:
    """Return `a >= x AND (a > x OR ...)`, a form in which PostgreSQL uses the first field as an index bound."""
    field = ordering[0].removeprefix("-")
    lookup = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q(**{f"{field}__{lookup}": values[0]})
    if len(ordering) == 1:
        return is_after
    is_not_before = Q(**{f"{field}__{lookup}e": values[0]})
    return is_not_before & (is_after | _build_after_condition(ordering[1:], values[1:]))
