from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from tendero.catalog.tests.requests import get_product, update_product
from tendero.orders.models import Order
from tendero.orders.tests.requests import record_sale
from tendero.testing.clients import create_customer_client
from tendero.testing.factories import CustomerFactory, ProductFactory
from tendero.testing.lists import list_rows
from tendero.testing.requests import place_order

pytestmark = pytest.mark.django_db

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "order-key"}


def test_new_order_is_pending(customer_client, product):
    response = place_order(customer_client, (product, 1))

    assert (response.status_code, response.json()["status"]) == (201, "pending")


def test_total_is_the_exact_sum_of_the_lines(business, customer_client, product):
    wine = ProductFactory(business=business, sale_price=Decimal("19.99"))

    order = place_order(customer_client, (wine, 3), (product, 2)).json()

    assert [item["line_total"] for item in order["items"]] == ["59.97", "7.00"]
    assert order["total"] == "66.97"


def test_client_cannot_set_price_total_or_status(customer_client, product):
    items = [{"product_id": product.id, "qty": 1, "unit_price": "0.01"}]

    order = place_order(customer_client, items=items, total="0.01", status="delivered").json()

    assert (order["items"][0]["unit_price"], order["total"], order["status"]) == ("3.50", "3.50", "pending")


def test_order_decrements_stock_through_a_movement(owner_client, customer_client, product):
    order = place_order(customer_client, (product, 3)).json()

    movement = list_rows(owner_client, "/stock-movements", product_id=product.id)[0]
    assert (movement["reason"], movement["delta"], movement["stock_after"]) == ("order", -3, 7)
    assert (movement["order_id"], movement["order_number"]) == (order["id"], 1)


def test_order_may_take_stock_below_zero(owner_client, customer_client, product):
    place_order(customer_client, (product, 12))

    assert get_product(owner_client, product)["stock"] == -2


def test_lines_that_repeat_a_product_are_merged(customer_client, product):
    order = place_order(customer_client, (product, 1), (product, 2)).json()

    assert [item["qty"] for item in order["items"]] == [3]


def test_each_business_numbers_its_orders_from_1(customer_client, product):
    other_product = ProductFactory()
    place_order(create_customer_client(CustomerFactory(business=other_product.business)), (other_product, 1))

    numbers = [place_order(customer_client, (product, 1)).json()["number"] for _ in range(2)]

    assert numbers == [1, 2]


def test_items_keep_their_name_and_price_after_a_product_edit(owner_client, customer_client, product):
    order_id = place_order(customer_client, (product, 1)).json()["id"]

    update_product(owner_client, product, name="Lemonade", sale_price="9.00")

    [item] = owner_client.get(f"/orders/{order_id}").json()["items"]
    assert (item["name_snapshot"], item["unit_price"]) == ("Cola", "3.50")


def test_order_detail_shows_the_notes(owner_client, customer_client, product):
    order_id = place_order(customer_client, (product, 1), notes="Ring twice").json()["id"]

    assert owner_client.get(f"/orders/{order_id}").json()["notes"] == "Ring twice"


def test_order_detail_shows_the_customer_contact(owner_client, customer_client, product):
    contact = {"full_name": "Ana Paz", "phone": "+593991234567", "email": "ana@example.com"}
    customer_client.patch("/storefront/me", contact)

    order_id = place_order(customer_client, (product, 1)).json()["id"]

    assert owner_client.get(f"/orders/{order_id}").json()["customer"].items() >= contact.items()


def test_order_keeps_the_profile_address_that_it_was_placed_with(owner_client, customer_client, product):
    customer_client.patch("/storefront/me", {"address": "Sucre 12", "city": "Quito"})
    order_id = place_order(customer_client, (product, 1)).json()["id"]

    customer_client.patch("/storefront/me", {"address": "Bolívar 3"})

    assert owner_client.get(f"/orders/{order_id}").json()["delivery_address"] == "Sucre 12, Quito"


def test_delivery_address_overrides_the_profile_address(customer_client, product):
    customer_client.patch("/storefront/me", {"address": "Sucre 12"})

    order = place_order(customer_client, (product, 1), delivery_address="Office 4").json()

    assert order["delivery_address"] == "Office 4"


def test_order_repeated_with_one_idempotency_key_is_placed_once(owner_client, customer_client, product):
    first_response = place_order(customer_client, (product, 3), headers=IDEMPOTENCY_HEADERS)

    second_response = place_order(customer_client, (product, 3), headers=IDEMPOTENCY_HEADERS)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())
    assert get_product(owner_client, product)["stock"] == 7


def test_idempotency_key_with_another_body_is_refused(customer_client, product):
    place_order(customer_client, (product, 3), headers=IDEMPOTENCY_HEADERS)

    response = place_order(customer_client, (product, 4), headers=IDEMPOTENCY_HEADERS)

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


def test_idempotency_key_is_scoped_to_the_customer(business, customer_client, product):
    for client in (customer_client, create_customer_client(CustomerFactory(business=business))):
        place_order(client, (product, 1), headers=IDEMPOTENCY_HEADERS)

    assert Order.objects.count() == 2


def test_order_past_the_rate_limit_gets_the_remaining_wait(settings, time_machine, customer_client, product):
    settings.STOREFRONT_ORDERS_PER_MINUTE = 2
    time_machine.move_to(timezone.now(), tick=False)
    for _ in range(2):
        place_order(customer_client, (product, 1))
        time_machine.shift(timedelta(seconds=20))

    response = place_order(customer_client, (product, 1))

    assert (response.status_code, response["Retry-After"]) == (429, "20")


def test_rate_limit_ends_after_a_minute(settings, time_machine, customer_client, product):
    settings.STOREFRONT_ORDERS_PER_MINUTE = 1
    place_order(customer_client, (product, 1))

    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    assert place_order(customer_client, (product, 1)).status_code == 201


def test_rate_limit_is_per_customer(settings, business, customer_client, product):
    settings.STOREFRONT_ORDERS_PER_MINUTE = 1
    place_order(create_customer_client(CustomerFactory(business=business)), (product, 1))

    assert place_order(customer_client, (product, 1)).status_code == 201


def test_rate_limit_ignores_sales_that_members_record(settings, owner_client, customer, customer_client, product):
    settings.STOREFRONT_ORDERS_PER_MINUTE = 1
    record_sale(owner_client, (product, 1), customer_id=customer.id)

    assert place_order(customer_client, (product, 1)).status_code == 201
