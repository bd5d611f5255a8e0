from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from django.db import connection
from django.http import HttpResponse, StreamingHttpResponse
from django.urls import path
from django.utils import timezone

from tendero.core.handlers import ThreadPoolHandler

pytestmark = [pytest.mark.django_db, pytest.mark.urls(__name__)]


def replace_timezone(request):
    previous_name = timezone.get_current_timezone_name()
    timezone.activate("Asia/Tokyo")
    return HttpResponse(previous_name)


async def iterate_chunks(content):
    yield content


urlpatterns = [
    path("echo", lambda request: HttpResponse(request.body)),
    path("stream", lambda request: StreamingHttpResponse(iterate_chunks(request.body))),
    path("timezone", replace_timezone),
]


@pytest.fixture
def handler():
    """A handler whose requests all share one thread."""
    handler = ThreadPoolHandler()
    with ThreadPoolExecutor(max_workers=1) as handler.executor:
        yield handler


async def send_request(handler, route, body=b""):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(handler), base_url="http://testserver") as client:
        response = await client.request("GET", route, content=body)
    return response.raise_for_status().content


@pytest.mark.parametrize("route", ["/echo", "/stream"])
async def test_body_reaches_the_view_and_returns(handler, route):
    assert await send_request(handler, route, b"content") == b"content"


async def test_timezone_does_not_reach_the_next_request(handler):
    await send_request(handler, "/timezone")

    assert await send_request(handler, "/timezone") == b"UTC"


@pytest.mark.parametrize("route", ["/echo", "/stream"])
async def test_thread_returns_its_database_connection(handler, route):
    await send_request(handler, route)

    assert handler.executor.submit(lambda: connection.connection).result() is None
