from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from typing import IO, Any, cast

from asgiref.sync import sync_to_async
from django.core import signals
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.db import close_old_connections
from django.http import HttpResponseBase

# More threads than database connections, so that requests time out side by side while PostgreSQL is down.
MAX_THREAD_COUNT = 64


class ThreadPoolHandler(ASGIHandler):
    """Runs each request in one call to a reused thread.

    Every view is synchronous. Django's default handler starts a thread and builds a database wrapper for each request,
    and switches threads for each signal and twice for each middleware class.
    """

    def __init__(self) -> None:
        super().__init__()
        self.executor = ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix="request")

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def handle(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        # The empty context keeps one request's time zone and language from reaching the thread's next request.
        build_response = sync_to_async(
            self._build_response, thread_sensitive=False, executor=self.executor, context=Context()
        )
        with body_file:
            response = await build_response(scope, body_file)
        try:
            await self.send_response(response, send)
        finally:
            if response.streaming:
                await sync_to_async(response.close)()

    def _build_response(self, scope: Any, body_file: IO[bytes]) -> HttpResponseBase:
        signals.request_started.send(sender=type(self), scope=scope)
        request, error_response = self.create_request(scope, body_file)
        response = self.get_response(request) if request else cast(HttpResponseBase, error_response)
        # Only this thread can return its database connection, and a stream must stay open until it is sent.
        if response.streaming:
            close_old_connections()
        else:
            response.close()
        return response
