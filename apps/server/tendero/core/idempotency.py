import hashlib
import json
from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from typing import Any, TypeVar, cast

from django.core.files.uploadedfile import UploadedFile
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.core.compiled_queries import CompiledQuery, Parameter
from tendero.core.errors import ConflictError, ErrorCode
from tendero.core.locks import acquire_lock
from tendero.core.models import IdempotencyRecord
from tendero.core.text import compute_digest

IDEMPOTENCY_HEADER = "Idempotency-Key"
IDEMPOTENCY_RETENTION = timedelta(hours=24)
RECORD_QUERY = CompiledQuery(IdempotencyRecord.objects.filter(key_digest=Parameter("key_digest")))

Handler = TypeVar("Handler", bound=Callable[..., Response])


def idempotent(handler: Handler) -> Handler:
    """Replay the first response when the caller repeats a request with the same Idempotency-Key.

    The view must have a `business` attribute. The record commits with the write, so a failed request leaves none.
    """

    @extend_schema(parameters=[OpenApiParameter(IDEMPOTENCY_HEADER, str, OpenApiParameter.HEADER)])
    @wraps(handler)
    def handle_request(view: Any, request: Request, **kwargs: Any) -> Response:
        key = request.headers.get(IDEMPOTENCY_HEADER)
        if not key:
            return handler(view, request, **kwargs)

        key_digest = compute_digest(f"{request.user.pk}:{request.path}:{key}")
        request_digest = compute_digest(json.dumps(request.data, sort_keys=True, default=_compute_file_digest))
        acquire_lock("idempotency", key_digest)
        if records := RECORD_QUERY.fetch_instances(key_digest=key_digest):
            return _replay_response(records[0], request_digest)

        response = handler(view, request, **kwargs)
        IdempotencyRecord.objects.create(
            business=view.business,
            key_digest=key_digest,
            request_digest=request_digest,
            response_status=response.status_code,
            response_body=response.data,
        )
        return response

    return cast(Handler, handle_request)


def _replay_response(record: IdempotencyRecord, request_digest: str) -> Response:
    if record.request_digest != request_digest:
        raise ConflictError(ErrorCode.IDEMPOTENCY_KEY_REUSED, f"{IDEMPOTENCY_HEADER} was used with a different body")
    return Response(record.response_body, status=record.response_status)


def _compute_file_digest(file: "UploadedFile[bytes]") -> str:
    digest = hashlib.sha256(file.read()).hexdigest()
    file.seek(0)
    return digest
