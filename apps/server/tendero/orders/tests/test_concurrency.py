from functools import partial
from random import Random

import pytest
from django.db.models import Sum

from tendero.catalog.tests.requests import get_product
from tendero.orders.models import Order, OrderItem
from tendero.testing.clients import create_customer_client
from tendero.testing.factories import CustomerFactory, ProductFactory
from tendero.testing.requests import change_status, place_order, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def prepare_order(business, *lines):
    """Return a function that orders `lines` as a new customer, because one customer's orders run serially."""
    return partial(place_order, create_customer_client(CustomerFactory(business=business)), *lines)


def test_concurrent_orders_of_the_last_unit_both_decrement_stock(business, owner_client):
    product = ProductFactory(business=business, stock=1)

    responses = run_concurrently(prepare_order(business, (product, 1)), prepare_order(business, (product, 1)))

    assert sorted(response.json()["number"] for response in responses) == [1, 2]
    assert get_product(owner_client, product)["stock"] == -1
    assert product.movements.filter(reason="order").count() == 2


def test_concurrent_orders_of_different_products_get_consecutive_numbers(business):
    products = ProductFactory.create_batch(8, business=business)

    responses = run_concurrently(*[prepare_order(business, (product, 1)) for product in products])

    assert sorted(response.json()["number"] for response in responses) == list(range(1, 9))


def test_concurrent_orders_with_reversed_lines_both_succeed(business):
    lines = [(product, 1) for product in ProductFactory.create_batch(2, business=business)]

    responses = run_concurrently(prepare_order(business, *lines), prepare_order(business, *reversed(lines)))

    assert [response.status_code for response in responses] == [201, 201]


def test_concurrent_repeats_of_one_idempotency_key_place_one_order(customer_client, product):
    send_order = partial(place_order, customer_client, (product, 1), headers={"Idempotency-Key": "order-key"})

    responses = run_concurrently(*[send_order] * 4)

    assert {response.json()["id"] for response in responses} == {str(Order.objects.get().id)}


def test_rate_limit_holds_under_concurrent_orders(settings, customer_client, product):
    settings.STOREFRONT_ORDERS_PER_MINUTE = 2

    responses = run_concurrently(*[partial(place_order, customer_client, (product, 1))] * 6)

    assert sorted(response.status_code for response in responses) == [201] * 2 + [429] * 4


def test_20_clients_placing_and_cancelling_keep_numbers_and_stock_consistent(business, owner_client):
    products = ProductFactory.create_batch(6, business=business, stock=100)

    def run_client(seed):
        random = Random(seed)
        client = create_customer_client(CustomerFactory(business=business, token_digest=f"client-{seed}"))
        for _ in range(4):
            response = place_order(client, *[(product, random.randint(1, 5)) for product in random.sample(products, 3)])
            assert response.status_code == 201
            if random.random() < 0.5:
                assert change_status(owner_client, response.json()["id"], "pending", "cancelled").status_code == 200

    run_concurrently(*[partial(run_client, seed) for seed in range(20)])

    assert list(Order.objects.order_by("created_at").values_list("number", flat=True)) == list(range(1, 81))
    for product in products:
        product.refresh_from_db()
        sold_items = OrderItem.objects.filter(product=product, order__status="pending")
        assert product.stock == 100 - sum(item.qty for item in sold_items)
        assert product.stock == product.movements.aggregate(total=Sum("delta"))["total"]
