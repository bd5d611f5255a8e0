import pytest

from tendero.catalog.tests.requests import get_product
from tendero.orders.models import Order
from tendero.orders.tests.requests import record_sale
from tendero.testing.clients import create_staff_client
from tendero.testing.factories import CustomerFactory
from tendero.testing.requests import change_status, get_field_error_codes

pytestmark = pytest.mark.django_db


@pytest.fixture
def staff_client(business):
    return create_staff_client(business, "orders")


@pytest.fixture
def sale(staff_client, product):
    return record_sale(staff_client, (product, 3)).json()


def test_counter_sale_starts_delivered_without_a_customer(sale):
    assert (sale["channel"], sale["status"], sale["customer"]) == ("counter", "delivered", None)


def test_counter_sale_is_listed_without_a_customer_name(staff_client, sale):
    [row] = staff_client.get("/orders").json()["results"]

    assert (row["id"], row["customer_name"]) == (sale["id"], None)


def test_counter_sale_decrements_stock(staff_client, sale, product):
    assert get_product(staff_client, product)["stock"] == 7


def test_sale_records_the_member(owner, owner_client, product):
    assert record_sale(owner_client, (product, 1)).json()["created_by_name"] == owner.display_name


def test_sale_movement_records_the_member(owner, owner_client, product):
    record_sale(owner_client, (product, 1))

    assert owner_client.get("/stock-movements").json()["results"][0]["member_name"] == owner.display_name


def test_sale_repeated_with_one_idempotency_key_is_recorded_once(staff_client, product):
    for _ in range(2):
        record_sale(staff_client, (product, 1), headers={"Idempotency-Key": "sale-key"})

    assert Order.objects.count() == 1


def test_sale_for_delivery_is_a_pending_order_to_the_customer_address(business, staff_client, product):
    customer = CustomerFactory(business=business, address="Sucre 12", city="Quito")

    order = record_sale(staff_client, (product, 1), status="pending", customer_id=customer.id).json()

    assert (order["channel"], order["status"], order["delivery_address"]) == ("staff", "pending", "Sucre 12, Quito")


def test_sale_for_delivery_needs_a_customer(staff_client, product):
    response = record_sale(staff_client, (product, 1), status="pending")

    assert get_field_error_codes(response) == {"customer_id": "required"}


def test_sale_to_a_customer_of_another_business_is_refused(staff_client, product):
    response = record_sale(staff_client, (product, 1), customer_id=CustomerFactory().id)

    assert get_field_error_codes(response) == {"customer_id": "does_not_exist"}


@pytest.mark.parametrize("status", ["in_transit", "cancelled"])
def test_sale_cannot_start_in_another_status(staff_client, customer, product, status):
    response = record_sale(staff_client, (product, 1), status=status, customer_id=customer.id)

    assert get_field_error_codes(response) == {"status": "invalid_choice"}


def test_voiding_a_counter_sale_restores_stock(owner_client, sale, product):
    response = change_status(owner_client, sale["id"], "delivered", "cancelled")

    assert response.json()["status"] == "cancelled"
    assert get_product(owner_client, product)["stock"] == 10


def test_staff_cannot_void_a_counter_sale(staff_client, sale):
    assert change_status(staff_client, sale["id"], "delivered", "cancelled").status_code == 403


def test_voided_sale_is_final(owner_client, sale):
    change_status(owner_client, sale["id"], "delivered", "cancelled")

    response = change_status(owner_client, sale["id"], "cancelled", "delivered")

    assert get_field_error_codes(response) == {"status": "invalid_transition"}


def test_delivered_sale_for_delivery_cannot_be_voided(owner_client, customer, product):
    order_id = record_sale(owner_client, (product, 1), status="pending", customer_id=customer.id).json()["id"]
    change_status(owner_client, order_id, "pending", "in_transit")
    change_status(owner_client, order_id, "in_transit", "delivered")

    response = change_status(owner_client, order_id, "delivered", "cancelled")

    assert get_field_error_codes(response) == {"status": "invalid_transition"}
