from threading import Thread

import pytest

from tendero.promotions.tests.gateway import Gateway
from tendero.testing.factories import CustomerFactory


@pytest.fixture
def gateway(settings, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with Gateway() as server:
        settings.PUSH_GATEWAY_URL = server.url
        settings.PUSH_GATEWAY_SECRET = "gateway-secret"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture(autouse=True)
def customers(business):
    cities_and_tokens = [("Bogotá", "token-1"), ("BOGOTA", "token-2"), ("Cali", "token-3"), ("Pasto", None)]
    return [CustomerFactory(business=business, city=city, push_token=token) for city, token in cities_and_tokens]
