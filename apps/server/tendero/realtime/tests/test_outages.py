import asyncio
import time
from contextlib import suppress
from unittest.mock import AsyncMock, Mock

import pytest
import redis
from django.conf import settings
from django.db import OperationalError

from tendero.core.events import publish_access_change
from tendero.realtime import consumer
from tendero.realtime.consumer import CLOSE_CODE_UNAVAILABLE, LiveConsumer
from tendero.realtime.tests.sockets import RECEIVE_TIMEOUT_SECONDS, LiveSocket
from tendero.testing.outages import REDIS_FAILURES, open_failed_redis

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def redis_client():
    with redis.Redis.from_url(settings.REDIS_URL) as client:
        yield client


def list_subscriber_ids(redis_client):
    client_name = f"{settings.REDIS_KEY_PREFIX}:live"
    return [client["id"] for client in redis_client.client_list() if client["name"] == client_name]


def wait_until_unsubscribed(redis_client):
    deadline = time.monotonic() + RECEIVE_TIMEOUT_SECONDS
    while list_subscriber_ids(redis_client) and time.monotonic() < deadline:
        time.sleep(0.01)


def test_disconnect_releases_the_redis_connection(open_socket, owner_client, redis_client):
    open_socket(owner_client.token).close()

    wait_until_unsubscribed(redis_client)
    assert list_subscriber_ids(redis_client) == []


def test_disconnect_releases_the_redis_connection_despite_a_lost_cancellation(
    open_socket, owner_client, redis_client, monkeypatch
):
    async def ignore_first_cancellation(*_):
        with suppress(asyncio.CancelledError):
            await asyncio.Future()
        await asyncio.Future()

    monkeypatch.setattr(LiveConsumer, "_forward_until_revoked", ignore_first_cancellation)

    open_socket(owner_client.token).close()

    wait_until_unsubscribed(redis_client)
    assert list_subscriber_ids(redis_client) == []


def test_handler_exception_releases_the_redis_connection(server_loop, owner_client, redis_client, monkeypatch):
    monkeypatch.setattr(LiveConsumer, "receive", AsyncMock(side_effect=ValueError))
    socket = LiveSocket(server_loop, f"/live?token={owner_client.token}", headers=[])

    socket.send_heartbeat()
    with pytest.RaisesGroup(ValueError):
        socket.close()

    wait_until_unsubscribed(redis_client)
    assert list_subscriber_ids(redis_client) == []


def test_lost_redis_connection_closes_the_socket(open_socket, owner_client, redis_client):
    socket = open_socket(owner_client.token)

    [subscriber_id] = list_subscriber_ids(redis_client)
    redis_client.client_kill_filter(_id=subscriber_id)

    assert socket.read_close_code() == CLOSE_CODE_UNAVAILABLE


@pytest.mark.parametrize("failure", REDIS_FAILURES)
def test_handshake_is_refused_without_redis(open_socket, owner_client, settings, failure):
    with open_failed_redis(failure) as settings.REDIS_URL:
        assert not open_socket(owner_client.token).is_accepted


def test_failed_access_check_closes_the_socket(open_socket, owner, owner_client, monkeypatch):
    socket = open_socket(owner_client.token)
    monkeypatch.setattr(consumer, "find_socket_access", Mock(side_effect=OperationalError))

    publish_access_change(owner.account_id)

    assert socket.read_close_code() == CLOSE_CODE_UNAVAILABLE
