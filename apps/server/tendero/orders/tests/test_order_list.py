import pytest

from tendero.orders.tests.requests import place_order_at, record_sale
from tendero.testing.clients import create_customer_client, create_staff_client
from tendero.testing.factories import BusinessFactory, CustomerFactory, ProductFactory
from tendero.testing.lists import count_queries, list_values
from tendero.testing.requests import change_status, get_field_error_codes, place_order

pytestmark = pytest.mark.django_db


@pytest.fixture
def business():
    return BusinessFactory(timezone="America/Bogota")


@pytest.fixture
def orders(business, product):
    customers = [CustomerFactory(business=business, full_name=name) for name in ("José Muñoz", "Ana Paz", "José Paz")]
    return [place_order(create_customer_client(customer), (product, 1)).json() for customer in customers]


def list_numbers(client, **query):
    return list_values(client, "/orders", "number", **query)


def test_new_business_has_no_orders(owner_client):
    assert owner_client.get("/orders").json() == {"results": [], "next": None}


def test_orders_are_listed_newest_first(owner_client, orders):
    assert list_numbers(owner_client) == [3, 2, 1]


def test_orders_with_one_timestamp_are_listed_once_across_pages(owner_client, customer_client, product):
    for _ in range(52):
        place_order_at("2026-04-01T12:00Z", customer_client, (product, 1))

    assert list_numbers(owner_client) == list(range(52, 0, -1))


@pytest.mark.parametrize(("status", "expected_numbers"), [("pending", [3, 1]), ("cancelled", [2]), ("", [3, 2, 1])])
def test_list_filters_by_status(owner_client, orders, status, expected_numbers):
    change_status(owner_client, orders[1]["id"], "pending", "cancelled")

    assert list_numbers(owner_client, status=status) == expected_numbers


@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [("2", [2]), (" #2 ", [2]), ("munoz jose", [1]), ("JOSÉ", [3, 1]), ("%", []), ("9" * 30, [])],
)
def test_search_matches_number_or_customer_name(owner_client, orders, search, expected_numbers):
    assert list_numbers(owner_client, search=search) == expected_numbers


def test_timestamps_have_the_business_utc_offset(owner_client, customer_client, product):
    place_order_at("2026-04-01T02:30Z", customer_client, (product, 1))

    assert list_values(owner_client, "/orders", "created_at") == ["2026-03-31T21:30:00-05:00"]


def test_date_range_covers_whole_days_of_the_business_time_zone(owner_client, customer_client, product):
    for local_time in ("2026-03-30T23:59:59", "2026-03-31T00:00", "2026-03-31T23:59:59", "2026-04-01T00:00"):
        place_order_at(f"{local_time}-05:00", customer_client, (product, 1))

    assert list_numbers(owner_client, date_from="2026-03-31", date_to="2026-03-31") == [3, 2]


def test_day_whose_midnight_is_skipped_starts_at_the_clock_change(business, owner_client, customer_client, product):
    business.timezone = "America/Santiago"
    business.save()
    place_order_at("2025-09-06T23:59:59-04:00", customer_client, (product, 1))
    place_order_at("2025-09-07T01:00:00-03:00", customer_client, (product, 1))

    assert list_numbers(owner_client, date_from="2025-09-07") == [2]


@pytest.mark.parametrize(
    ("query", "expected_errors"),
    [
        ({"status": "lost"}, {"status": "invalid_choice"}),
        ({"customer_id": "7"}, {"customer_id": "invalid"}),
        ({"date_from": "2026-02-30"}, {"date_from": "invalid"}),
        ({"date_to": "9999-12-31"}, {"date_to": "max_value"}),
        ({"date_from": "2026-04-02", "date_to": "2026-04-01"}, {"date_to": "before_start"}),
        ({"search": "a\0"}, {"search": "null_characters_not_allowed"}),
        ({"cursor": "page-2"}, {"cursor": "invalid"}),
    ],
)
def test_invalid_filter_is_refused(owner_client, query, expected_errors):
    assert get_field_error_codes(owner_client.get("/orders", query)) == expected_errors


def test_summary_counts_open_orders_by_status(owner_client, orders, product):
    change_status(owner_client, orders[0]["id"], "pending", "in_transit")
    record_sale(owner_client, (product, 1))

    assert owner_client.get("/orders/summary").json() == {"pending_count": 2, "in_transit_count": 1}


def test_customers_permission_lists_the_orders_of_one_customer(business, orders):
    assert list_numbers(create_staff_client(business, "customers"), customer_id=orders[1]["customer_id"]) == [2]


@pytest.mark.parametrize("path", ["/orders", "/orders?customer_id="])
def test_customers_permission_does_not_list_all_orders(business, path):
    assert create_staff_client(business, "customers").get(path).status_code == 403


def test_order_detail_has_no_cost_or_margin(business, orders):
    response = create_staff_client(business, "orders").get(f"/orders/{orders[0]['id']}")

    assert response.status_code == 200
    assert [text for text in ("cost", "margin", '"2.00"') if text in response.text] == []


def test_order_list_query_count_is_constant(business, owner_client, customer_client, product):
    place_order(customer_client, (product, 1))
    expected_count = count_queries(owner_client, "/orders")

    for customer in CustomerFactory.create_batch(3, business=business):
        record_sale(owner_client, (product, 1), customer_id=customer.id)

    assert count_queries(owner_client, "/orders") == expected_count


def test_order_detail_query_count_is_constant(business, owner_client, customer_client):
    lines = [(product, 1) for product in ProductFactory.create_batch(4, business=business)]
    small_order_id = place_order(customer_client, lines[0]).json()["id"]
    large_order_id = place_order(customer_client, *lines).json()["id"]
    for order_id in (small_order_id, large_order_id):
        change_status(owner_client, order_id, "pending", "in_transit")
    change_status(owner_client, large_order_id, "in_transit", "delivered")

    expected_count = count_queries(owner_client, f"/orders/{small_order_id}")

    assert count_queries(owner_client, f"/orders/{large_order_id}") == expected_count
