from unittest.mock import patch

import pytest
from redis import RedisError

from tendero.testing.clients import ApiClient

pytestmark = pytest.mark.django_db


def test_health_reports_both_services():
    assert ApiClient().get("/health").json() == {"database": True, "redis": True}


def test_server_is_healthy_without_redis():
    with patch("tendero.core.health.cache.get", side_effect=RedisError):
        response = ApiClient().get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})
