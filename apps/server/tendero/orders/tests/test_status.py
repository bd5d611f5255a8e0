import pytest

from tendero.catalog.models import StockMovementReason
from tendero.testing.factories import ProductFactory
from tendero.testing.requests import change_status, get_field_error_codes, place_order, run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture
def product(business):
    return ProductFactory(business=business, stock=10)


@pytest.fixture
def order_id(customer_client, product):
    return place_order(customer_client, (product, 3)).json()["id"]


def test_order_advances_through_in_transit_to_delivered(owner_client, order_id):
    change_status(owner_client, order_id, "pending", "in_transit")

    response = change_status(owner_client, order_id, "in_transit", "delivered")

    assert response.json()["status"] == "delivered"


def test_status_change_records_the_member(owner, owner_client, order_id):
    [change] = change_status(owner_client, order_id, "pending", "in_transit").json()["status_changes"]

    assert (change["from"], change["to"], change["member_name"]) == ("pending", "in_transit", owner.display_name)


def test_pending_order_cannot_skip_to_delivered(owner_client, order_id):
    response = change_status(owner_client, order_id, "pending", "delivered")

    assert get_field_error_codes(response) == {"status": "invalid_transition"}


def test_stale_expected_status_is_a_conflict(owner_client, order_id):
    change_status(owner_client, order_id, "pending", "in_transit")

    response = change_status(owner_client, order_id, "pending", "cancelled")

    assert (response.status_code, response.json()["code"]) == (409, "order_conflict")


@pytest.mark.django_db(transaction=True)
def test_concurrent_cancellations_restore_stock_once(owner_client, order_id, product):
    def cancel_order():
        return change_status(owner_client, order_id, "pending", "cancelled").status_code

    status_codes = run_concurrently(cancel_order, cancel_order)

    product.refresh_from_db()
    assert sorted(status_codes) == [200, 409]
    assert product.stock == 10
    assert product.movements.filter(reason=StockMovementReason.CANCEL).count() == 1
