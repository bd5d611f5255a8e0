from functools import partial

import pytest

from tendero.testing.clients import create_customer_client
from tendero.testing.factories import CategoryFactory, CustomerFactory, ProductFactory
from tendero.testing.lists import count_queries, list_rows, list_values
from tendero.testing.requests import change_status, place_order, run_concurrently

pytestmark = pytest.mark.django_db


def test_member_token_does_not_open_storefront_routes(owner_client):
    assert owner_client.get("/storefront/products").status_code == 401


def test_customer_token_does_not_open_member_routes(customer_client):
    assert customer_client.get("/products").status_code == 401


@pytest.mark.django_db(transaction=True)
def test_concurrent_edits_of_different_profile_fields_all_apply(customer_client):
    changes = {"full_name": "Ana", "national_id": "171", "email": "a@example.com", "address": "Sucre", "city": "Loja"}

    run_concurrently(*[partial(customer_client.patch, "/storefront/me", {name: changes[name]}) for name in changes])

    assert customer_client.get("/storefront/me").json().items() >= changes.items()


def test_categories_are_listed_in_the_business_order(business, customer_client):
    CategoryFactory(business=business, name="Bakery", sort=1)
    CategoryFactory(business=business, name="Drinks", sort=0)
    CategoryFactory()

    assert [row["name"] for row in customer_client.get("/storefront/categories").json()] == ["Drinks", "Bakery"]


@pytest.mark.parametrize("query", [{}, {"active": "false"}])
def test_only_active_products_of_the_business_are_listed(business, customer_client, product, query):
    ProductFactory(business=business, active=False)
    ProductFactory()

    assert list_values(customer_client, "/storefront/products", "name", **query) == ["Cola"]


def test_product_has_no_cost_or_stock_figure(customer_client, product):
    [row] = list_rows(customer_client, "/storefront/products")

    assert row.keys() == {"id", "category_id", "name", "photos", "sale_price", "in_stock"}


@pytest.mark.parametrize(("stock", "expected_in_stock"), [(1, True), (0, False), (-1, False)])
def test_product_is_in_stock_above_zero(business, customer_client, stock, expected_in_stock):
    ProductFactory(business=business, stock=stock)

    assert list_values(customer_client, "/storefront/products", "in_stock") == [expected_in_stock]


def test_products_filter_by_search(business, customer_client, product):
    ProductFactory(business=business, name="Café")

    assert list_values(customer_client, "/storefront/products", "name", search="cafe") == ["Café"]


def test_products_filter_by_category(business, customer_client, product):
    category = CategoryFactory(business=business)
    ProductFactory(business=business, name="Café", category=category)

    assert list_values(customer_client, "/storefront/products", "name", category_id=category.id) == ["Café"]


def test_customer_lists_only_their_own_orders(business, customer_client, product):
    for client in (customer_client, create_customer_client(CustomerFactory(business=business)), customer_client):
        place_order(client, (product, 1))

    assert list_values(customer_client, "/storefront/orders", "number") == [3, 1]


def test_listed_orders_equal_the_placed_orders(business, customer_client, product):
    other_product = ProductFactory(business=business)
    first_order = place_order(customer_client, (other_product, 2), (product, 3), notes="Ring twice").json()
    second_order = place_order(customer_client, (product, 1), delivery_address="Calle Larga 7").json()

    assert list_rows(customer_client, "/storefront/orders") == [second_order, first_order]


def test_customer_sees_the_current_status(owner_client, customer_client, product):
    order_id = place_order(customer_client, (product, 1)).json()["id"]

    change_status(owner_client, order_id, "pending", "in_transit")

    assert list_values(customer_client, "/storefront/orders", "status") == ["in_transit"]


def test_order_has_no_cost(customer_client, product):
    response = place_order(customer_client, (product, 1))

    assert response.status_code == 201
    assert "cost" not in response.text


@pytest.mark.parametrize("path", ["/storefront/categories", "/storefront/products", "/storefront/orders"])
def test_list_query_count_is_constant(business, customer_client, product, path):
    place_order(customer_client, (product, 1))
    expected_count = count_queries(customer_client, path)

    for category in CategoryFactory.create_batch(3, business=business):
        place_order(customer_client, (product, 1), (ProductFactory(business=business, category=category), 1))

    assert count_queries(customer_client, path) == expected_count
