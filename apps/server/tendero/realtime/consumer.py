import asyncio
import logging
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import AsyncExitStack, suppress
from typing import Any
from urllib.parse import parse_qs

from autobahn.exception import Disconnected
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import InterfaceError, OperationalError
from redis import RedisError

from tendero.core.events import ACCESS_CHANGED_TEXT
from tendero.realtime.access import SocketAccess, find_socket_access
from tendero.realtime.subscription import Subscription, open_subscription

logger = logging.getLogger(__name__)

ACCESS_RECHECK_INTERVAL_SECONDS = 60
CANCEL_RETRY_INTERVAL_SECONDS = 1
CLOSE_CODE_ACCESS_REVOKED = 4401
CLOSE_CODE_UNAVAILABLE = 4503

# After a restart every phone reconnects at once. Without these limits the handshakes would compete for the CPU until
# all of them timed out, and their queries would take the connection pool from HTTP requests.
_handshake_semaphore = asyncio.Semaphore(4)
_access_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="socket-access")


class LiveConsumer(AsyncWebsocketConsumer):
    """Forwards a business's events to one device. Closing before the handshake is accepted answers HTTP 403."""

    forwarding_task: asyncio.Task[None] | None = None
    subscription: Subscription | None = None

    async def __call__(self, *args: Any) -> None:
        async with asyncio.TaskGroup() as self.task_group:
            try:
                await super().__call__(*args)
            finally:
                # Channels skips disconnect() when a handler raises.
                await self._cancel_forwarding()

    async def connect(self) -> None:
        self.forwarding_task = self.task_group.create_task(self._serve_socket())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        """Answer a heartbeat through Redis, so that the client also detects a broken event path."""
        if self.subscription is None:
            return
        try:
            await self.subscription.send_ping()
        except RedisError:
            await self.close(CLOSE_CODE_UNAVAILABLE)

    async def _cancel_forwarding(self) -> None:
        """Cancel until the task ends: redis-py calls asyncio.wait_for, which can lose a cancellation in Python 3.11."""
        while self.forwarding_task is not None and self.forwarding_task.cancel():
            await asyncio.wait([self.forwarding_task], timeout=CANCEL_RETRY_INTERVAL_SECONDS)

    async def _serve_socket(self) -> None:
        close_code = CLOSE_CODE_ACCESS_REVOKED
        async with AsyncExitStack() as exit_stack:
            try:
                await self._accept_and_forward(exit_stack)
            except (OperationalError, InterfaceError, RedisError) as error:
                logger.warning("Closing a socket: %s", error)
                close_code = CLOSE_CODE_UNAVAILABLE
            finally:
                # A ping on a closed subscription would open a new connection.
                self.subscription = None
            await self.close(close_code)

    async def _accept_and_forward(self, exit_stack: AsyncExitStack) -> None:
        async with _handshake_semaphore:
            access = await self._load_access()
            if access is None:
                return
            self.subscription = await exit_stack.enter_async_context(open_subscription(access.channel_names))
            await self.accept()
        # Daphne raises this for a send between the client's close frame and the disconnect message.
        with suppress(Disconnected):
            await self._forward_until_revoked(self.subscription, access.membership_event)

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
        find_access = database_sync_to_async(find_socket_access, thread_sensitive=False, executor=_access_executor)
        return await find_access(self._get_token())

    def _get_token(self) -> str:
        if authorization := dict(self.scope["headers"]).get(b"authorization"):
            return authorization.decode("latin-1").removeprefix("Bearer ")
        return parse_qs(self.scope["query_string"].decode("latin-1")).get("token", [""])[0]
