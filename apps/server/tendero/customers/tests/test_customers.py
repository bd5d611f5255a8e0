import pytest

from tendero.testing.factories import CustomerFactory, ProductFactory
from tendero.testing.lists import count_queries, list_values
from tendero.testing.requests import change_status, place_order

pytestmark = pytest.mark.django_db


def get_totals(client, customer):
    detail = client.get(f"/customers/{customer.id}").json()
    return detail["order_count"], detail["total_spent"]


def test_customers_are_sorted_by_name_ignoring_case_and_accents(business, owner_client):
    for full_name in ("Zoe", "beatriz", "Ángel"):
        CustomerFactory(business=business, full_name=full_name)

    assert list_values(owner_client, "/customers", "full_name") == ["Ángel", "beatriz", "Zoe"]


@pytest.mark.parametrize("search", ["", "ana"])
def test_customers_with_one_name_are_listed_once_across_pages(business, owner_client, search):
    expected_ids = sorted(str(row.id) for row in CustomerFactory.create_batch(52, business=business, full_name="Ana"))

    assert list_values(owner_client, "/customers", "id", search=search) == expected_ids


def test_summary_counts_the_customers_of_the_business(owner_client, customer):
    CustomerFactory()

    assert owner_client.get("/customers/summary").json() == {"customer_count": 1}


def test_customer_without_orders_has_zero_totals(owner_client, customer):
    assert get_totals(owner_client, customer) == (0, "0.00")


def test_totals_exclude_cancelled_orders(business, owner_client, customer, customer_client):
    product = ProductFactory(business=business)
    order_ids = [place_order(customer_client, (product, quantity)).json()["id"] for quantity in (1, 2, 4)]

    change_status(owner_client, order_ids[2], "pending", "cancelled")

    assert get_totals(owner_client, customer) == (2, "10.50")


def test_customer_of_another_business_is_not_found(owner_client):
    assert owner_client.get(f"/customers/{CustomerFactory().id}").status_code == 404


@pytest.mark.parametrize("path_template", ["/customers", "/customers/{id}"])
def test_push_token_is_not_returned(business, owner_client, path_template):
    customer = CustomerFactory(business=business, push_token="device-1")

    response = owner_client.get(path_template.format(id=customer.id))

    assert customer.full_name in response.text
    assert "device-1" not in response.text


@pytest.mark.parametrize("path", ["/customers", "/customers?search=customer", "/customers/names"])
def test_list_query_count_is_constant(business, owner_client, customer, path):
    expected_count = count_queries(owner_client, path)

    CustomerFactory.create_batch(3, business=business)

    assert count_queries(owner_client, path) == expected_count
