import json
from contextlib import contextmanager

import pytest

from tendero.catalog.tests.requests import adjust_stock, create_product, update_product
from tendero.core.events import Audience, get_audience_channel
from tendero.testing.events import record_published_texts

pytestmark = pytest.mark.django_db


@pytest.fixture
def assert_event_types(django_capture_on_commit_callbacks, business):
    """A context manager that asserts which product events its block publishes."""

    @contextmanager
    def assert_types(*expected_types):
        channel_name = get_audience_channel(business.id, Audience.PRODUCTS)
        with record_published_texts(channel_name) as texts, django_capture_on_commit_callbacks(execute=True):
            yield
        assert tuple(json.loads(text)["type"] for text in texts) == expected_types

    return assert_types


def test_adjustment_publishes_the_stock_change(assert_event_types, owner_client, product):
    with assert_event_types("stock.changed"):
        adjust_stock(owner_client, product, -1)


@pytest.mark.parametrize("changes", [{"stock": 9}, {"low_stock_threshold": 10}])
def test_edit_of_stock_or_stock_state_publishes_the_stock_change(assert_event_types, owner_client, product, changes):
    with assert_event_types("stock.changed", "catalog.changed"):
        update_product(owner_client, product, **changes)


def test_renaming_publishes_only_a_catalog_change(assert_event_types, owner_client, product):
    with assert_event_types("catalog.changed"):
        update_product(owner_client, product, name="Lemonade")


def test_new_product_publishes_a_catalog_change(assert_event_types, owner_client):
    with assert_event_types("catalog.changed"):
        create_product(owner_client)


def test_deletion_publishes_a_catalog_change(assert_event_types, owner_client, product):
    with assert_event_types("catalog.changed"):
        owner_client.delete(f"/products/{product.id}")


def test_new_category_publishes_a_catalog_change(assert_event_types, owner_client):
    with assert_event_types("catalog.changed"):
        owner_client.post("/categories", {"name": "Drinks"})
