import asyncio
import logging
import time
from typing import Any
from urllib.parse import parse_qs

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import InterfaceError, OperationalError
from redis import RedisError

from tendero.core.events import ACCESS_CHANGED_TEXT
from tendero.realtime.access import SocketAccess, find_socket_access
from tendero.realtime.subscription import Subscription, open_subscription

logger = logging.getLogger(__name__)

ACCESS_RECHECK_INTERVAL_SECONDS = 60
CLOSE_CODE_ACCESS_REVOKED = 4401
CLOSE_CODE_UNAVAILABLE = 4503


class LiveConsumer(AsyncWebsocketConsumer):
    """Forwards a business's events to one device. Closing before the handshake is accepted answers HTTP 403."""

    subscription: Subscription | None = None

    async def __call__(self, *args: Any) -> None:
        # The group cancels the forwarding task when a handler raises, in which case Channels skips disconnect().
        async with asyncio.TaskGroup() as self.task_group:
            await super().__call__(*args)

    async def connect(self) -> None:
        self.forwarding_task = self.task_group.create_task(self._serve_socket())

    async def disconnect(self, code: int) -> None:
        self.forwarding_task.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        """Answer a heartbeat through Redis, so that the client also detects a broken event path."""
        if self.subscription is None:
            return
        try:
            await self.subscription.send_ping()
        except RedisError:
            await self.close(CLOSE_CODE_UNAVAILABLE)

    async def _serve_socket(self) -> None:
        try:
            if access := await self._load_access():
                await self._accept_and_forward(access)
        except (OperationalError, InterfaceError, RedisError) as error:
            logger.warning("Closing a socket: %s", error)
            await self.close(CLOSE_CODE_UNAVAILABLE)
        else:
            await self.close(CLOSE_CODE_ACCESS_REVOKED)

    async def _accept_and_forward(self, access: SocketAccess) -> None:
        async with open_subscription(access.channel_names) as self.subscription:
            try:
                await self.accept()
                await self._forward_until_revoked(self.subscription, access.membership_event)
            finally:
                # A ping on a closed subscription would open a new connection.
                self.subscription = None

    async def _forward_until_revoked(self, subscription: Subscription, membership_event: str) -> None:
        """The first check covers an access change that was published before the subscription started."""
        while access := await self._load_access():
            await subscription.set_channels(access.channel_names)
            if access.membership_event != membership_event:
                membership_event = access.membership_event
                await self.send(membership_event)
            await self._forward_until_recheck(subscription)

    async def _forward_until_recheck(self, subscription: Subscription) -> None:
        """Return on an access change, or after the recheck interval, because that message can be lost."""
        deadline = time.monotonic() + ACCESS_RECHECK_INTERVAL_SECONDS
        while (remaining_seconds := deadline - time.monotonic()) > 0:
            text = await subscription.read_text(remaining_seconds)
            if text == ACCESS_CHANGED_TEXT:
                return
            if text is not None:
                await self.send(text)

    async def _load_access(self) -> SocketAccess | None:
        # By default all sockets share one thread, and a slow query would delay every handshake and heartbeat.
        return await database_sync_to_async(find_socket_access, thread_sensitive=False)(self._get_token())

    def _get_token(self) -> str:
        if authorization := dict(self.scope["headers"]).get(b"authorization"):
            return authorization.decode("latin-1").removeprefix("Bearer ")
        return parse_qs(self.scope["query_string"].decode("latin-1")).get("token", [""])[0]
