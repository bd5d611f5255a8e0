"""Observes the live events that production code publishes on Redis."""

from contextlib import contextmanager

import redis
from django.conf import settings

from tendero.core import events


def wait_until_published():
    """Return once the publisher thread has handled every message committed so far."""
    events._publish_executor.submit(lambda: None).result()


@contextmanager
def record_published_texts(channel_name):
    """Yield a list that holds, after the block, the texts that it published on `channel_name`."""
    texts = []
    with redis.Redis.from_url(settings.REDIS_URL, decode_responses=True) as client, client.pubsub() as pubsub:
        pubsub.subscribe(channel_name)
        pubsub.get_message(timeout=None)
        yield texts
        wait_until_published()
        pubsub.unsubscribe()
        texts.extend(message["data"] for message in pubsub.listen() if message["type"] == "message")
