import os
import shutil

import pytest
import redis
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from django.utils import timezone
from hypothesis import settings as hypothesis_settings

from tendero.accounts.models import Role
from tendero.core.tenancy import APPLICATION_ROLE
from tendero.testing.clients import create_customer_client, create_member_client
from tendero.testing.databases import execute_database_statement
from tendero.testing.factories import BusinessFactory, CustomerFactory, MemberFactory, ProductFactory
from tendero.testing.roles import use_database_role
from tendero.testing.store import create_store

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def django_db_setup(django_db_blocker):
    database_name = f"tendero_test_{os.getpid()}"
    connection.settings_dict["NAME"] = database_name
    execute_database_statement("CREATE DATABASE {}", database_name)
    with django_db_blocker.unblock():
        call_command("migrate", verbosity=0)
        # Django truncates every table after a transactional test.
        with use_database_role("NONE"), connection.cursor() as cursor:
            cursor.execute(f"GRANT TRUNCATE ON ALL TABLES IN SCHEMA public TO {APPLICATION_ROLE}")
    yield
    with django_db_blocker.unblock():
        connection.close()
    connection.close_pool()
    execute_database_statement("DROP DATABASE {} WITH (FORCE)", database_name)


@pytest.fixture(scope="session", autouse=True)
def delete_test_files_and_redis_keys():
    yield
    shutil.rmtree(settings.DATA_DIRECTORY, ignore_errors=True)
    with redis.Redis.from_url(settings.REDIS_URL) as client:
        for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*"):
            client.delete(key)


@pytest.fixture(autouse=True)
def use_login_role_in_test_body(request):
    """Test code sees every tenant's rows. Requests and run_task switch to the application's role."""
    if request.node.get_closest_marker("django_db") is None:
        yield
        return
    request.getfixturevalue("db")
    with use_database_role("NONE"), timezone.override("UTC"):
        yield


@pytest.fixture
def business():
    return BusinessFactory()


@pytest.fixture
def owner(business):
    return MemberFactory(business=business, role=Role.OWNER)


@pytest.fixture
def owner_client(owner):
    return create_member_client(owner)


@pytest.fixture
def product(business):
    return ProductFactory(business=business, name="Cola", stock=10)


@pytest.fixture
def customer(business):
    return CustomerFactory(business=business)


@pytest.fixture
def customer_client(customer):
    return create_customer_client(customer)


@pytest.fixture
def store():
    return create_store()
