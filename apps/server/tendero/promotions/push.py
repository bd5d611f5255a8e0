"""The push interface and its production implementation. docs/push-gateway.md has the gateway's contract."""

from dataclasses import dataclass
from functools import cache
from typing import Protocol

import httpx
from django.conf import settings
from django.utils.module_loading import import_string

from tendero.promotions.models import FailureReason


@dataclass(frozen=True)
class PushResult:
    recipients: int
    delivered: int


class PushError(Exception):
    def __init__(self, reason: FailureReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason


class PushSender(Protocol):
    def send(self, tokens: list[str], body: str) -> PushResult:
        """Send `body` to `tokens`, or raise PushError."""


def create_push_sender() -> PushSender:
    sender: PushSender = import_string(settings.PUSH_SENDER_CLASS)()
    return sender


class GatewayPushSender:
    def send(self, tokens: list[str], body: str) -> PushResult:
        if not settings.PUSH_GATEWAY_URL:
            raise PushError(FailureReason.GATEWAY_NOT_CONFIGURED, "PUSH_GATEWAY_URL is not set")
        try:
            response = _get_http_client().post(
                settings.PUSH_GATEWAY_URL,
                json={"tokens": tokens, "body": body},
                headers={"Authorization": f"Bearer {settings.PUSH_GATEWAY_SECRET}"},
                timeout=settings.PUSH_GATEWAY_TIMEOUT_SECONDS,
            )
        except httpx.RequestError as error:
            raise PushError(FailureReason.GATEWAY_UNREACHABLE, f"The gateway request failed: {error!r}") from error
        if not response.is_success:
            raise PushError(FailureReason.GATEWAY_REFUSED, f"The gateway answered {response.status_code}")
        return _parse_result(response, len(tokens))


@cache
def _get_http_client() -> httpx.Client:
    """One client per process keeps the gateway connection open between batches."""
    return httpx.Client()


def _parse_result(response: httpx.Response, token_count: int) -> PushResult:
    try:
        reply = response.json()
    except ValueError:
        reply = None
    match reply:
        # An int() pattern would also match JSON's true and false.
        case {"recipients": recipients, "delivered": delivered} if (
            type(recipients) is int and type(delivered) is int and 0 <= delivered <= recipients <= token_count
        ):
            return PushResult(recipients, delivered)
    raise PushError(FailureReason.GATEWAY_MALFORMED_REPLY, f"Unexpected gateway reply: {response.text[:200]!r}")
