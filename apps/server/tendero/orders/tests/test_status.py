from uuid import uuid4

import pytest

from tendero.catalog.models import StockMovementReason
from tendero.catalog.tests.requests import get_product, update_product
from tendero.orders.models import Order
from tendero.testing.requests import change_status, get_field_error_codes, place_order, run_concurrently

pytestmark = pytest.mark.django_db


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


@pytest.mark.parametrize(
    ("current_status", "status"),
    [
        ("pending", "pending"),
        ("pending", "delivered"),
        ("in_transit", "pending"),
        ("in_transit", "in_transit"),
        ("delivered", "pending"),
        ("delivered", "in_transit"),
        ("delivered", "cancelled"),
        ("cancelled", "pending"),
        ("cancelled", "in_transit"),
        ("cancelled", "delivered"),
        ("cancelled", "cancelled"),
    ],
)
def test_invalid_transition_is_refused(owner_client, order_id, current_status, status):
    Order.objects.update(status=current_status)

    response = change_status(owner_client, order_id, current_status, status)

    assert get_field_error_codes(response) == {"status": "invalid_transition"}


def test_status_change_needs_the_expected_status(owner_client, order_id):
    response = owner_client.post(f"/orders/{order_id}/status", {"status": "in_transit"})

    assert get_field_error_codes(response) == {"expected_status": "required"}


def test_status_change_of_an_unknown_order_is_not_found(owner_client):
    assert change_status(owner_client, uuid4(), "pending", "in_transit").status_code == 404


def test_status_change_advances_updated_at(owner_client, order_id):
    order = change_status(owner_client, order_id, "pending", "in_transit").json()

    assert order["updated_at"] > order["created_at"]


def test_advancing_leaves_stock_unchanged(owner_client, order_id, product):
    change_status(owner_client, order_id, "pending", "in_transit")
    change_status(owner_client, order_id, "in_transit", "delivered")

    assert get_product(owner_client, product)["stock"] == 7


def test_cancelling_an_in_transit_order_restores_stock(owner_client, order_id, product):
    change_status(owner_client, order_id, "pending", "in_transit")

    change_status(owner_client, order_id, "in_transit", "cancelled")

    assert get_product(owner_client, product)["stock"] == 10


def test_cancel_movement_records_the_member_and_the_order(owner, owner_client, order_id):
    change_status(owner_client, order_id, "pending", "cancelled")

    movement = owner_client.get("/stock-movements").json()["results"][0]
    assert (movement["member_name"], movement["order_id"], movement["order_number"]) == (
        owner.display_name,
        order_id,
        1,
    )


def test_cancelling_restores_the_stock_of_an_inactive_product(owner_client, order_id, product):
    update_product(owner_client, product, active=False)

    change_status(owner_client, order_id, "pending", "cancelled")

    assert get_product(owner_client, product)["stock"] == 10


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


@pytest.mark.django_db(transaction=True)
def test_concurrent_advances_record_one_status_change(owner_client, order_id):
    def advance_order():
        return change_status(owner_client, order_id, "pending", "in_transit").status_code

    status_codes = run_concurrently(advance_order, advance_order)

    order = owner_client.get(f"/orders/{order_id}").json()
    assert sorted(status_codes) == [200, 409]
    assert (order["status"], len(order["status_changes"])) == ("in_transit", 1)
