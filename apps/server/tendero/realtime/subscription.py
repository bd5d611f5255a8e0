"""One socket's own Redis pub/sub connection.

A Channels layer would share one connection and resubscribe silently, so a socket could miss events undetected.
Here a lost connection raises, the socket closes, and the app reconnects and refetches.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import redis
from django.conf import settings
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from tendero.core.events import EventType, encode_event


class Subscription:
    def __init__(self, pubsub: PubSub) -> None:
        self._pubsub = pubsub
        self._channel_names: frozenset[str] = frozenset()

    async def set_channels(self, channel_names: frozenset[str]) -> None:
        if added_names := channel_names - self._channel_names:
            await self._pubsub.subscribe(*added_names)
        if removed_names := self._channel_names - channel_names:
            await self._pubsub.unsubscribe(*removed_names)
        self._channel_names = channel_names

    async def send_ping(self) -> None:
        """read_text returns Redis's reply as a pong event."""
        await self._pubsub.ping()

    async def read_text(self, timeout_seconds: float) -> str | None:
        """Return the next message's text, or None for a timeout or a reply that the socket does not need."""
        match await self._pubsub.get_message(timeout=timeout_seconds):
            # A message may have been buffered before its channel was removed.
            case {"type": "message", "channel": channel_name, "data": str(text)} if channel_name in self._channel_names:
                return text
            case {"type": "pong"}:
                return encode_event(EventType.PONG)
        return None


@asynccontextmanager
async def open_subscription(channel_names: frozenset[str]) -> AsyncIterator[Subscription]:
    """Yield once Redis has confirmed `channel_names`, so that no message published afterwards is missed."""
    client = Redis.from_url(
        settings.REDIS_URL,
        client_name=f"{settings.REDIS_KEY_PREFIX}:live",
        decode_responses=True,
        **settings.REDIS_SOCKET_OPTIONS,
    )
    async with client, client.pubsub() as pubsub:
        subscription = Subscription(pubsub)
        await subscription.set_channels(channel_names)
        if await pubsub.get_message(timeout=settings.REDIS_TIMEOUT_SECONDS) is None:
            raise redis.TimeoutError(f"SUBSCRIBE got no reply in {settings.REDIS_TIMEOUT_SECONDS} seconds")
        yield subscription
