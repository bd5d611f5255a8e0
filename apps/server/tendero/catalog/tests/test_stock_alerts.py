from datetime import timedelta

import pytest
from django.utils import timezone

from tendero.catalog.selectors import ALERT_CHECK_OVERLAP
from tendero.catalog.tests.requests import adjust_stock, create_product, get_product, update_product
from tendero.orders.tests.requests import place_order_at
from tendero.testing.clients import create_staff_client
from tendero.testing.factories import ProductFactory
from tendero.testing.lists import list_rows, list_values
from tendero.testing.requests import change_status, place_order

pytestmark = pytest.mark.django_db


def get_alert_start(client, product):
    return get_product(client, product)["alert_started_at"]


def get_recent_alerts(client, **query):
    return client.get("/stock-alerts/recent", query).json()


def test_alert_starts_once_per_entry_into_low_or_out(owner_client, product):
    alerts_by_start = {}

    for changes in ({"stock": 6}, {"stock": 5}, {"stock": 4}, {"name": "Tea"}, {"stock": 0}, {"stock": -1}):
        row = update_product(owner_client, product, **changes).json()
        if row["alert_started_at"]:
            alerts_by_start.setdefault(row["alert_started_at"], (row["stock_state"], row["stock"]))

    assert list(alerts_by_start.values()) == [("low", 5), ("out", 0)]


def test_order_starts_an_alert(owner_client, customer_client, product):
    place_order(customer_client, (product, 5))

    assert get_alert_start(owner_client, product) is not None


def test_adjustment_within_one_state_keeps_the_alert_start(owner_client, product):
    adjust_stock(owner_client, product, -5)
    low_since = get_product(owner_client, product)["updated_at"]

    adjust_stock(owner_client, product, -1)

    assert get_alert_start(owner_client, product) == low_since


def test_raising_the_threshold_starts_an_alert(owner_client, product):
    update_product(owner_client, product, low_stock_threshold=10)

    assert get_alert_start(owner_client, product) is not None


@pytest.mark.parametrize("changes", [{"stock": 6}, {"low_stock_threshold": 3}, {"active": False}])
def test_alert_ends_with_its_cause(owner_client, product, changes):
    adjust_stock(owner_client, product, -6)

    update_product(owner_client, product, **changes)

    assert get_alert_start(owner_client, product) is None
    assert list_rows(owner_client, "/stock-alerts") == []


def test_inactive_product_starts_no_alert(business, owner_client):
    product = ProductFactory(business=business, active=False)

    adjust_stock(owner_client, product, -10)

    assert get_alert_start(owner_client, product) is None


def test_product_created_without_stock_starts_no_alert(owner_client):
    assert create_product(owner_client, stock=0).json()["alert_started_at"] is None


def test_recent_alerts_are_those_started_since_the_last_check(business, owner_client, product):
    adjust_stock(owner_client, ProductFactory(business=business), -10)
    next_since = get_recent_alerts(owner_client)["next_since"]
    adjust_stock(owner_client, product, -6)

    alerts = get_recent_alerts(owner_client, since=next_since)

    assert (alerts["product_count"], [row["name"] for row in alerts["latest_products"]]) == (1, ["Cola"])


def test_alert_that_commits_after_a_check_is_in_the_next_check(owner_client, product, time_machine):
    alert_start_time = timezone.now()
    next_since = get_recent_alerts(owner_client, since="2020-01-01T00:00Z")["next_since"]
    time_machine.move_to(alert_start_time, tick=False)
    adjust_stock(owner_client, product, -6)

    assert get_recent_alerts(owner_client, since=next_since)["product_count"] == 1


def test_alert_is_not_repeated_after_the_overlap(owner_client, product, time_machine):
    adjust_stock(owner_client, product, -6)
    time_machine.move_to(timezone.now() + 2 * ALERT_CHECK_OVERLAP)
    next_since = get_recent_alerts(owner_client, since="2020-01-01T00:00Z")["next_since"]

    assert get_recent_alerts(owner_client, since=next_since)["product_count"] == 0


def test_first_check_reports_no_recent_alerts(owner_client, product):
    adjust_stock(owner_client, product, -6)

    assert get_recent_alerts(owner_client)["product_count"] == 0


@pytest.mark.parametrize("path", ["/stock-alerts", "/stock-alerts/recent?since=2020-01-01T00:00Z"])
def test_alerts_have_no_cost_for_the_stock_permission(business, product, path):
    client = create_staff_client(business, "stock")
    adjust_stock(client, product, -6)

    response = client.get(path)

    assert "sale_price" in response.text
    assert "cost_price" not in response.text


@pytest.mark.parametrize(
    ("stock", "sold_quantity", "expected_figures"),
    [
        (5, 56, {"daily_sales": 2, "days_left": 2, "reorder_quantity": 23}),
        (4, 21, {"daily_sales": 0.75, "days_left": 5, "reorder_quantity": 7}),
        (-3, 28, {"daily_sales": 1, "days_left": 0, "reorder_quantity": 17}),
    ],
)
def test_restock_figures_cover_two_weeks(
    business, owner_client, customer_client, stock, sold_quantity, expected_figures
):
    place_order(customer_client, (ProductFactory(business=business, stock=stock + sold_quantity), sold_quantity))

    [alert] = list_rows(owner_client, "/stock-alerts")

    assert alert.items() >= expected_figures.items()


def test_product_without_sales_is_reordered_to_just_above_its_threshold(owner_client, product):
    adjust_stock(owner_client, product, -8)

    [alert] = list_rows(owner_client, "/stock-alerts")

    assert (alert["daily_sales"], alert["days_left"], alert["reorder_quantity"]) == (0, None, 4)


def test_daily_sales_cover_the_last_28_days(owner_client, customer_client, product):
    for age_days, quantity in [(29, 100), (27, 14)]:
        place_order_at((timezone.now() - timedelta(days=age_days)).isoformat(), customer_client, (product, quantity))

    assert list_values(owner_client, "/stock-alerts", "daily_sales") == [0.5]


def test_daily_sales_exclude_cancelled_orders(owner_client, customer_client, product):
    place_order(customer_client, (product, 14))
    order_id = place_order(customer_client, (product, 100)).json()["id"]

    change_status(owner_client, order_id, "pending", "cancelled")

    assert list_values(owner_client, "/stock-alerts", "daily_sales") == [0.5]


@pytest.mark.parametrize("page_size", [1, 50])
def test_alerts_are_listed_most_urgent_first_across_pages(
    monkeypatch, business, owner_client, customer_client, page_size
):
    monkeypatch.setattr("tendero.core.pagination.PAGE_SIZE", page_size)
    stocks_and_sales = [(0, 30), (-5, 7), (0, 0), (0, 0), (5, 70), (1, 3), (2, 6), (1, 1), (1, 0), (1, 0)]
    expected_names = ["J", "I", "G", "H", "F", "D", "E", "C", "A", "B"]
    for name, (stock, sold_quantity) in zip(expected_names, stocks_and_sales, strict=True):
        product = ProductFactory(business=business, name=name, stock=stock + sold_quantity)
        if sold_quantity:
            place_order(customer_client, (product, sold_quantity))

    assert list_values(owner_client, "/stock-alerts", "name") == expected_names


def test_no_alert_is_more_recent_than_the_last_representable_time(owner_client):
    response = owner_client.get("/stock-alerts/recent", {"since": "9999-12-31T23:59:59"})

    assert response.json()["product_count"] == 0
