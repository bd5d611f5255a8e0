"""Publishes live events on Redis pub/sub after the transaction commits. tendero.realtime forwards them to sockets."""

import logging
import time
from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from redis import Redis, RedisError
from rest_framework.renderers import JSONRenderer

logger = logging.getLogger(__name__)

ACCESS_CHANGED_TEXT = "access.changed"
# Longer than the app's heartbeat takes to fail: after a longer outage, the app reconnects and refetches.
PUBLISH_TIMEOUT_SECONDS = 30
PUBLISH_RETRY_DELAY_SECONDS = 0.25

# A write never waits for Redis, and a single thread keeps this process's messages in order.
_publish_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="event-publisher")


class EventType(StrEnum):
    ORDER_CREATED = "order.created"
    ORDER_UPDATED = "order.updated"
    STOCK_CHANGED = "stock.changed"
    CATALOG_CHANGED = "catalog.changed"
    MEMBER_UPDATED = "member.updated"
    PONG = "pong"


class Audience(StrEnum):
    """A set of one business's sockets. tendero.realtime maps permissions to audiences."""

    ORDERS = "orders"
    PRODUCTS = "products"
    PRODUCTS_WITH_COSTS = "products_with_costs"


@dataclass(frozen=True)
class ChannelMessage:
    channel_name: str
    text: str


def get_audience_channel(business_id: UUID, audience: Audience) -> str:
    return f"{settings.REDIS_KEY_PREFIX}:business:{business_id}:{audience}"


def get_account_channel(account_id: UUID) -> str:
    return f"{settings.REDIS_KEY_PREFIX}:account:{account_id}"


def encode_event(event_type: EventType, row: Mapping[str, Any] | None = None) -> str:
    event = {"type": event_type} if row is None else {"type": event_type, "id": row["id"], "row": row}
    return bytes(JSONRenderer().render(event)).decode()


def build_event_message(
    business_id: UUID, audience: Audience, event_type: EventType, row: Mapping[str, Any] | None = None
) -> ChannelMessage:
    return ChannelMessage(get_audience_channel(business_id, audience), encode_event(event_type, row))


def publish_messages(messages: list[ChannelMessage]) -> None:
    def submit_messages() -> None:
        _publish_executor.submit(_send_with_retries, messages, deadline=time.monotonic() + PUBLISH_TIMEOUT_SECONDS)

    transaction.on_commit(submit_messages, robust=True)


def publish_access_change(account_id: UUID) -> None:
    """Make each open socket of `account_id` recheck its token and membership."""
    publish_messages([ChannelMessage(get_account_channel(account_id), ACCESS_CHANGED_TEXT)])


def _send_with_retries(messages: list[ChannelMessage], deadline: float) -> None:
    """Redis may still execute an attempt that timed out, so a socket can receive a message twice."""
    while time.monotonic() < deadline:
        try:
            _send_messages(messages)
        except RedisError:
            time.sleep(PUBLISH_RETRY_DELAY_SECONDS)
        else:
            return
    logger.warning("Dropped %d messages: Redis was unavailable for %s seconds", len(messages), PUBLISH_TIMEOUT_SECONDS)


def _send_messages(messages: list[ChannelMessage]) -> None:
    with _get_redis_client(settings.REDIS_URL).pipeline(transaction=False) as pipeline:
        for message in messages:
            pipeline.publish(message.channel_name, message.text)
        pipeline.execute()


@cache
def _get_redis_client(url: str) -> Redis:
    return Redis.from_url(url, **settings.REDIS_SOCKET_OPTIONS)
