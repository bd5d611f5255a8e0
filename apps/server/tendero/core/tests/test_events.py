from threading import Event
from unittest.mock import DEFAULT, Mock

import pytest
import redis
from django.db import transaction

from tendero.core import events
from tendero.core.events import ChannelMessage, publish_messages
from tendero.testing.events import record_published_texts, wait_until_published
from tendero.testing.factories import ProductFactory
from tendero.testing.outages import REDIS_FAILURES, open_failed_redis
from tendero.testing.requests import place_order

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def channel_name(settings):
    return f"{settings.REDIS_KEY_PREFIX}:example"


def test_message_is_published_after_the_commit(channel_name):
    with record_published_texts(channel_name) as texts, transaction.atomic():
        publish_messages([ChannelMessage(channel_name, "first")])

    assert texts == ["first"]


def test_message_is_not_published_before_the_commit(channel_name):
    with transaction.atomic(), record_published_texts(channel_name) as texts:
        publish_messages([ChannelMessage(channel_name, "first")])
    wait_until_published()

    assert texts == []


def test_messages_keep_their_order_when_an_attempt_fails(channel_name, monkeypatch):
    send_messages = Mock(wraps=events._send_messages, side_effect=[redis.TimeoutError, DEFAULT, DEFAULT])
    monkeypatch.setattr(events, "_send_messages", send_messages)

    with record_published_texts(channel_name) as texts:
        publish_messages([ChannelMessage(channel_name, "first")])
        publish_messages([ChannelMessage(channel_name, "second")])

    assert texts == ["first", "second"]


def test_write_does_not_wait_for_its_events(business, customer_client, monkeypatch):
    response_received = Event()
    wait_results = []
    monkeypatch.setattr(events, "_send_messages", lambda _: wait_results.append(response_received.wait(timeout=10)))

    place_order(customer_client, (ProductFactory(business=business), 1))
    response_received.set()

    wait_until_published()
    assert set(wait_results) == {True}


@pytest.mark.parametrize("failure", REDIS_FAILURES)
def test_messages_are_dropped_after_the_publish_timeout(channel_name, settings, monkeypatch, caplog, failure):
    monkeypatch.setattr(events, "PUBLISH_TIMEOUT_SECONDS", 0.2)

    with open_failed_redis(failure) as settings.REDIS_URL:
        publish_messages([ChannelMessage(channel_name, "first")])
        wait_until_published()

    assert caplog.messages == ["Dropped 1 messages: Redis was unavailable for 0.2 seconds"]
