"""Publishes live events to WebSocket groups after the transaction commits."""

import asyncio
import logging
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings
from django.db import transaction
from redis import RedisError
from rest_framework.renderers import JSONRenderer

logger = logging.getLogger(__name__)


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
class GroupMessage:
    group_name: str
    payload: dict[str, Any]


def get_audience_group(business_id: UUID, audience: Audience) -> str:
    return f"business.{business_id}.{audience}"


def get_account_group(account_id: UUID) -> str:
    return f"account.{account_id}"


def encode_event(event_type: EventType, row: Mapping[str, Any] | None = None) -> str:
    event = {"type": event_type} if row is None else {"type": event_type, "id": row["id"], "row": row}
    return bytes(JSONRenderer().render(event)).decode()


def build_event_message(
    business_id: UUID, audience: Audience, event_type: EventType, row: Mapping[str, Any] | None = None
) -> GroupMessage:
    group_name = get_audience_group(business_id, audience)
    return GroupMessage(
        group_name, {"type": "forward.event", "group": group_name, "text": encode_event(event_type, row)}
    )


def publish_messages(messages: list[GroupMessage]) -> None:
    transaction.on_commit(lambda: async_to_sync(_send_messages)(messages), robust=True)


def publish_access_change(account_id: UUID) -> None:
    """Make each open socket of `account_id` recheck its token and membership."""
    publish_messages([GroupMessage(get_account_group(account_id), {"type": "recheck.access"})])


async def _send_messages(messages: list[GroupMessage]) -> None:
    """Drop `messages` if Redis does not answer: the write has committed, and clients refetch."""
    try:
        for message in messages:
            async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
                await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(message.group_name, message.payload)
    except (RedisError, OSError) as error:
        logger.warning("Failed to publish %d messages: %r", len(messages), error)
