from datetime import UTC, datetime
from decimal import Decimal

import pytest

from tendero.catalog.tests.requests import create_product, update_product
from tendero.orders.tests.requests import place_order_at, record_sale
from tendero.testing.factories import BusinessFactory, ProductFactory
from tendero.testing.lists import count_queries, list_values
from tendero.testing.requests import change_status, get_field_error_codes, place_order

pytestmark = pytest.mark.django_db


@pytest.fixture
def business():
    return BusinessFactory(timezone="America/Bogota")


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    """April 1 in UTC is still March 31 in the business's time zone."""
    time_machine.move_to(datetime(2026, 4, 1, 2, 30, tzinfo=UTC))


def get_sales_report(client, **query):
    return client.get("/reports/sales", query).json()


def test_sales_report_of_a_new_business_is_zero(owner_client):
    expected_figures = {"total_sales": "0.00", "order_count": 0, "customer_count": 0, "product_count": 0}

    assert get_sales_report(owner_client).items() >= expected_figures.items()


def test_empty_inventory_has_no_margin_percent(owner_client):
    expected_figures = {"cost_value": "0.00", "sale_value": "0.00", "margin": "0.00", "margin_percent": None}

    assert owner_client.get("/reports/inventory").json().items() >= expected_figures.items()


def test_inventory_is_valued_at_cost_and_selling_price(owner_client):
    create_product(owner_client, cost_price="2.00", sale_price="3.50", stock=10)

    expected_figures = {"cost_value": "20.00", "sale_value": "35.00", "margin": "15.00", "margin_percent": 42.9}
    assert owner_client.get("/reports/inventory").json().items() >= expected_figures.items()


def test_largest_inventory_value_is_exact(business, owner_client):
    ProductFactory(business=business, sale_price=Decimal("9999999999.99"), stock=999_999_999)

    assert owner_client.get("/reports/inventory").json()["sale_value"] == "9999999989990000000.01"


def test_percentage_rounds_half_up(owner_client):
    create_product(owner_client, cost_price="87.75", sale_price="100.00", stock=1)

    assert owner_client.get("/reports/inventory").json()["margin_percent"] == 12.3


def test_percentage_that_rounds_to_zero_has_no_sign(owner_client):
    create_product(owner_client, cost_price="1000.01", sale_price="1000.00", stock=1)

    assert str(owner_client.get("/reports/inventory").json()["margin_percent"]) == "0.0"


def test_below_cost_lists_active_products_priced_under_their_cost(owner_client):
    create_product(owner_client, name="Below", cost_price="2.00", sale_price="1.50")
    create_product(owner_client, name="Equal", cost_price="2.00", sale_price="2.00")
    create_product(owner_client, name="Inactive", cost_price="2.00", sale_price="1.50", active=False)

    assert list_values(owner_client, "/reports/below-cost", "name") == ["Below"]


def test_default_range_is_this_month_in_the_business_time_zone(owner_client):
    days = get_sales_report(owner_client)["daily_sales"]

    assert (days[0]["date"], days[-1]["date"]) == ("2026-03-01", "2026-03-31")


def test_order_counts_on_its_day_in_the_business_time_zone(owner_client, customer_client, product):
    place_order_at("2026-04-01T02:30Z", customer_client, (product, 1))

    report = get_sales_report(owner_client, date_from="2026-03-31", date_to="2026-04-01")

    assert report["daily_sales"] == [{"date": "2026-03-31", "total": "3.50"}, {"date": "2026-04-01", "total": "0.00"}]


def test_counter_sales_count_unless_voided(owner_client, product):
    sale_ids = [record_sale(owner_client, (product, quantity)).json()["id"] for quantity in (1, 2)]

    change_status(owner_client, sale_ids[0], "delivered", "cancelled")

    assert get_sales_report(owner_client)["total_sales"] == "7.00"


def test_profit_uses_the_cost_at_the_time_of_the_order(owner_client, customer_client, product):
    place_order(customer_client, (product, 2))

    update_product(owner_client, product, cost_price="3.40")

    assert get_sales_report(owner_client)["profit"] == "3.00"


@pytest.mark.parametrize(
    ("date_from", "date_to", "expected_range"),
    [
        pytest.param("2026-04-01", "2026-04-30", ("2026-03-01", "2026-03-31"), id="whole month"),
        pytest.param("2026-01-01", "2026-01-09", ("2025-12-01", "2025-12-09"), id="month to date"),
        pytest.param("2026-03-01", "2026-03-30", ("2026-02-01", "2026-02-28"), id="shorter previous month"),
        pytest.param("2026-03-01", "2026-03-01", ("2026-02-28", "2026-02-28"), id="one day"),
        pytest.param("2026-03-10", "2026-03-16", ("2026-03-03", "2026-03-09"), id="week"),
    ],
)
def test_report_is_compared_with_the_previous_period(owner_client, date_from, date_to, expected_range):
    period = get_sales_report(owner_client, date_from=date_from, date_to=date_to)["previous_period"]

    assert (period["date_from"], period["date_to"]) == expected_range


@pytest.mark.parametrize(("date_from", "date_to"), [("2020-01-01", "2024-12-31"), ("1900-01-01", "1904-12-31")])
def test_range_of_5_years_is_accepted(owner_client, date_from, date_to):
    assert get_sales_report(owner_client, date_from=date_from, date_to=date_to)["daily_sales"][-1]["date"] == date_to


@pytest.mark.parametrize(
    ("date_from", "date_to", "expected_errors"),
    [
        ("2020-01-01", "2025-01-01", {"date_from": "period_limit"}),
        ("2026-03-02", "2026-03-01", {"date_to": "before_start"}),
        ("0001-01-01", "1900-01-01", {"date_from": "min_value"}),
        ("March", "2026-03-01", {"date_from": "invalid"}),
    ],
)
def test_invalid_range_is_refused(owner_client, date_from, date_to, expected_errors):
    response = owner_client.get("/reports/sales", {"date_from": date_from, "date_to": date_to})

    assert get_field_error_codes(response) == expected_errors


@pytest.mark.parametrize("report_name", ["sales", "top-products", "inventory", "below-cost"])
def test_report_query_count_is_constant(business, owner_client, report_name):
    def sell_product_below_cost():
        record_sale(owner_client, (ProductFactory(business=business, sale_price=Decimal(1)), 1))

    sell_product_below_cost()
    expected_count = count_queries(owner_client, f"/reports/{report_name}")

    for _ in range(3):
        sell_product_below_cost()

    assert count_queries(owner_client, f"/reports/{report_name}") == expected_count
