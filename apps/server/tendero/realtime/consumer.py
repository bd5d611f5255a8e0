import asyncio
from typing import Any
from urllib.parse import parse_qs

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import Error as DatabaseError
from redis import RedisError

from tendero.core.events import EventType, encode_event
from tendero.realtime.access import SocketAccess, find_socket_access

ACCESS_RECHECK_INTERVAL_SECONDS = 60
CLOSE_CODE_ACCESS_REVOKED = 4401
CLOSE_CODE_UNAVAILABLE = 4503


class LiveConsumer(AsyncWebsocketConsumer):
    """Forwards a business's events to one device. Channels discards `self.groups` on disconnect."""

    def __init__(self) -> None:
        super().__init__()
        self.groups: list[str] = []
        self.membership_event = ""
        self.recheck_lock = asyncio.Lock()
        self.recheck_task: asyncio.Task[None] | None = None

    async def __call__(self, *args: Any) -> None:
        try:
            await super().__call__(*args)
        finally:
            # disconnect() is skipped when a handler raises, so the cleanup is here.
            if self.recheck_task is not None:
                self.recheck_task.cancel()

    async def connect(self) -> None:
        access = await self._load_access()
        if access is None:
            await self.close()
            return
        await self._set_groups(access.group_names)
        self.membership_event = access.membership_event
        await self.accept()
        self.recheck_task = asyncio.create_task(self._recheck_periodically())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        """Answer a heartbeat through Redis, so that the client also detects a broken event path."""
        await self.channel_layer.send(self.channel_name, {"type": "send.pong"})

    async def send_pong(self, message: dict[str, Any]) -> None:
        await self.send(encode_event(EventType.PONG))

    async def forward_event(self, message: dict[str, Any]) -> None:
        # The message may have been queued before this socket left its group.
        if message["group"] in self.groups:
            await self.send(message["text"])

    async def recheck_access(self, message: dict[str, Any] | None = None) -> None:
        async with self.recheck_lock:
            try:
                await self._apply_access(await self._load_access())
            except (DatabaseError, RedisError):
                await self.close(CLOSE_CODE_UNAVAILABLE)

    async def _recheck_periodically(self) -> None:
        """Cover lost access-change messages, including one published before this socket joined its groups."""
        while True:
            await self.recheck_access()
            await asyncio.sleep(ACCESS_RECHECK_INTERVAL_SECONDS)

    async def _apply_access(self, access: SocketAccess | None) -> None:
        if access is None:
            await self._set_groups(frozenset())
            await self.close(CLOSE_CODE_ACCESS_REVOKED)
            return
        await self._set_groups(access.group_names)
        if access.membership_event != self.membership_event:
            self.membership_event = access.membership_event
            await self.send(access.membership_event)

    async def _set_groups(self, group_names: frozenset[str]) -> None:
        previous_group_names = set(self.groups)
        self.groups = list(group_names)
        for group_name in previous_group_names - group_names:
            await self.channel_layer.group_discard(group_name, self.channel_name)
        for group_name in group_names - previous_group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)

    async def _load_access(self) -> SocketAccess | None:
        # By default all sockets share one thread, and a slow query would delay every event.
        return await database_sync_to_async(find_socket_access, thread_sensitive=False)(self._get_token())

    def _get_token(self) -> str:
        if authorization := dict(self.scope["headers"]).get(b"authorization"):
            return authorization.decode("latin-1").removeprefix("Bearer ")
        return parse_qs(self.scope["query_string"].decode("latin-1")).get("token", [""])[0]
