"""Errors that services raise and the API returns as `{code, detail, fields?}`."""

from django.db import models
from rest_framework import status
from rest_framework.exceptions import APIException, ValidationError


class ErrorCode(models.TextChoices):
    INVALID = "invalid"
    PARSE_ERROR = "parse_error"
    NOT_AUTHENTICATED = "not_authenticated"
    AUTHENTICATION_FAILED = "authentication_failed"
    WRONG_CREDENTIALS = "wrong_credentials"
    PERMISSION_DENIED = "permission_denied"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    NOT_ACCEPTABLE = "not_acceptable"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    UPGRADE_REQUIRED = "upgrade_required"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    THROTTLED = "throttled"
    IDEMPOTENCY_KEY_REUSED = "idempotency_key_reused"
    ORDER_CONFLICT = "order_conflict"
    CATEGORY_IN_USE = "category_in_use"
    LAST_OWNER = "last_owner"
    JOB_CONFLICT = "job_conflict"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


class FieldError(ValidationError):
    """A 400 response for one input field. The app chooses its text by `code`."""

    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__({field_name: [message]}, code=code)
        self.message = message


class WrongCredentialsError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = ErrorCode.WRONG_CREDENTIALS
    default_detail = "Wrong email or password"


class ForbiddenError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = ErrorCode.PERMISSION_DENIED
    default_detail = "You don't have permission"


class ConflictError(APIException):
    status_code = status.HTTP_409_CONFLICT

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message, code=code)
        self.message = message


class PayloadTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE

    def __init__(self, subject: str, max_bytes: int) -> None:
        super().__init__(f"{subject} exceeds the limit of {max_bytes // 2**20} MB", code=ErrorCode.PAYLOAD_TOO_LARGE)
