"""Renders every failure in the API's error format."""

from collections.abc import Iterator
from typing import Any

from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import set_rollback

from tendero.core.errors import ErrorCode


def handle_api_exception(exception: Exception, _context: dict[str, Any]) -> Response | None:
    if isinstance(exception, Http404):
        exception = NotFound()
    if not isinstance(exception, APIException):
        return None
    set_rollback()
    return build_error_response(exception)


def build_error_response(error: APIException) -> Response:
    """Render `error`. A view that returns this instead of raising `error` commits its transaction."""
    response = Response(_build_error_body(error), status=error.status_code)
    if error.status_code == status.HTTP_401_UNAUTHORIZED:
        response["WWW-Authenticate"] = "Bearer"
    if wait_seconds := getattr(error, "wait", None):
        response["Retry-After"] = str(wait_seconds)
    return response


def build_json_error(status_code: int, code: ErrorCode, detail: str) -> JsonResponse:
    """Render an error raised outside a REST framework view."""
    return JsonResponse({"code": code, "detail": detail}, status=status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_json_error(status.HTTP_400_BAD_REQUEST, ErrorCode.PARSE_ERROR, "Malformed request")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_json_error(status.HTTP_404_NOT_FOUND, ErrorCode.NOT_FOUND, "Not found.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_json_error(status.HTTP_500_INTERNAL_SERVER_ERROR, ErrorCode.SERVER_ERROR, "Internal server error")


def _build_error_body(error: APIException) -> dict[str, Any]:
    if not isinstance(error, ValidationError):
        return {"code": error.get_codes(), "detail": error.detail}
    fields = {name: list(_flatten_errors(name, errors)) for name, errors in as_serializer_error(error).items()}
    first_error = next(iter(fields.values()))[0]
    return {"code": ErrorCode.INVALID, "detail": first_error["detail"], "fields": fields}


def _flatten_errors(path: str, errors: Any) -> Iterator[dict[str, str]]:
    """Yield the leaves of nested serializer errors, each prefixed with a path such as `items.0.qty`."""
    if isinstance(errors, dict):
        for key, child in errors.items():
            yield from _flatten_errors(f"{path}.{key}", child)
    elif isinstance(errors, list):
        for index, child in enumerate(errors):
            yield from _flatten_errors(path if isinstance(child, str) else f"{path}.{index}", child)
    else:
        yield {"code": errors.code, "detail": f"{path}: {errors}"}
