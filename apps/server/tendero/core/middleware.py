import logging
from collections.abc import Callable

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin
from rest_framework import status

from tendero.core.error_responses import build_json_error
from tendero.core.errors import ErrorCode
from tendero.core.tenancy import bypass_row_security

logger = logging.getLogger(__name__)

Handler = Callable[[HttpRequest], HttpResponse]


def bypass_row_security_for_admin(get_response: Handler) -> Handler:
    """Let the provider's admin see every tenant. This is middleware because admin templates render after the view."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if not request.path_info.startswith("/admin/"):
            return get_response(request)
        try:
            with bypass_row_security():
                return get_response(request)
        except (OperationalError, InterfaceError) as error:
            # Django calls process_exception only for exceptions that a view raises.
            return _build_outage_response(error)

    return handle_request


def forbid_response_caching(get_response: Handler) -> Handler:
    """Keep responses out of a phone's HTTP disk cache, which signing out does not erase."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if "Authorization" in request.headers:
            response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


class DatabaseOutageMiddleware(MiddlewareMixin):
    """Answers 503 when PostgreSQL is unreachable. ATOMIC_REQUESTS connects before the API's exception handler runs."""

    def process_exception(self, request: HttpRequest, exception: Exception) -> HttpResponse | None:
        if not isinstance(exception, OperationalError | InterfaceError):
            return None
        return _build_outage_response(exception)


def _build_outage_response(error: Exception) -> HttpResponse:
    logger.error("Database request failed: %s", error)
    return build_json_error(
        status.HTTP_503_SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable"
    )
