from copy import deepcopy
from threading import Timer

import pytest
from django.db import OperationalError, connection

from tendero.core.postgresql import base

pytestmark = pytest.mark.django_db

POOL_SIZE = 4
POOL_TIMEOUT_SECONDS = 0.1


@pytest.fixture
def database():
    """A connection wrapper with its own small pool."""
    settings_dict = deepcopy(connection.settings_dict)
    settings_dict["OPTIONS"]["pool"].update(min_size=POOL_SIZE, max_size=POOL_SIZE, timeout=POOL_TIMEOUT_SECONDS)
    wrapper = base.DatabaseWrapper(settings_dict, alias="pool_test")
    yield wrapper
    wrapper.close_pool()


def take_all_connections(database):
    database.pool.open(wait=True)
    return [database.pool.getconn(timeout=30) for _ in range(POOL_SIZE)]


def return_connections(database, pooled_connections):
    for pooled_connection in pooled_connections:
        database.pool.putconn(pooled_connection)


def select_one(database):
    pooled_connection = database.get_new_connection(database.get_connection_params())
    [value] = pooled_connection.execute("SELECT 1").fetchone()
    database.pool.putconn(pooled_connection)
    return value


def test_request_queues_past_the_pool_timeout(database):
    timer = Timer(POOL_TIMEOUT_SECONDS * 5, return_connections, [database, take_all_connections(database)])
    timer.start()

    assert select_one(database) == 1
    timer.join()


def test_request_fails_after_the_queue_timeout(database, monkeypatch):
    monkeypatch.setattr(base, "QUEUE_TIMEOUT_SECONDS", 0)
    pooled_connections = take_all_connections(database)

    with pytest.raises(OperationalError):
        database.ensure_connection()

    return_connections(database, pooled_connections)


def test_request_does_not_queue_for_an_unreachable_server(database, tmp_path):
    database.settings_dict["HOST"] = str(tmp_path)
    database.settings_dict["OPTIONS"]["pool"]["timeout"] = 1

    with pytest.raises(OperationalError):
        database.ensure_connection()

    assert database.pool.get_stats()["requests_num"] == 1


def test_request_succeeds_when_every_pooled_connection_is_dead(database):
    pooled_connections = take_all_connections(database)
    process_ids = [pooled_connection.info.backend_pid for pooled_connection in pooled_connections]
    return_connections(database, pooled_connections)
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_terminate_backend(id, 5000) FROM unnest(%s::int[]) AS id", [process_ids])

    assert select_one(database) == 1
