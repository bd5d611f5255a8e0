"""Compares every report figure of a random store with a plain recomputation from the generated data."""

from collections import Counter
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from operator import itemgetter
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings, strategies

from tendero.accounts.models import Role
from tendero.catalog.models import Product
from tendero.orders.tests.requests import place_order_at
from tendero.testing.clients import create_customer_client, create_member_client
from tendero.testing.factories import CustomerFactory, MemberFactory, ProductFactory
from tendero.testing.lists import list_values
from tendero.testing.requests import change_status

pytestmark = pytest.mark.django_db

# Madrid changes its UTC offset on March 29.
REPORT_DAYS = [date(2026, 3, day) for day in (28, 29, 30)]
PREVIOUS_DAYS = [date(2026, 3, day) for day in (25, 26, 27)]
ORDER_TIMES = [datetime(2026, 3, 24, 12, tzinfo=UTC) + timedelta(minutes=30 * index) for index in range(7 * 48)]
PRODUCT_COUNT = 7


@dataclass
class GeneratedOrder:
    created_at: datetime
    quantities_by_product_index: dict[int, int]
    status: str


PRICES = strategies.decimals(0, 500, places=2)
PRODUCT_FIELDS = strategies.fixed_dictionaries(
    {"cost_price": PRICES, "sale_price": PRICES, "stock": strategies.integers(-20, 50), "active": strategies.booleans()}
)
ORDERS = strategies.builds(
    GeneratedOrder,
    strategies.sampled_from(ORDER_TIMES),
    strategies.dictionaries(strategies.integers(0, PRODUCT_COUNT - 1), strategies.integers(1, 30), min_size=1),
    strategies.sampled_from(["pending", "in_transit", "cancelled"]),
)


class GeneratedStore:
    """Places `orders` in a new business, then changes every price so that only the snapshots hold the old ones."""

    def __init__(self, timezone_name, product_fields, orders):
        owner = MemberFactory(role=Role.OWNER, business__timezone=timezone_name)
        self.business = owner.business
        self.client = create_member_client(owner)
        self.orders = orders
        self.products = [
            ProductFactory(business=self.business, **fields | {"active": True}) for fields in product_fields
        ]
        customer_client = create_customer_client(CustomerFactory(business=self.business))
        for order in orders:
            order_id = place_order_at(order.created_at.isoformat(), customer_client, *self.list_lines([order])).json()[
                "id"
            ]
            if order.status != "pending":
                change_status(self.client, order_id, "pending", order.status)
        for product, fields in zip(self.products, product_fields, strict=True):
            Product.objects.filter(id=product.id).update(cost_price=1, sale_price=1, active=fields["active"])

    def list_counted_orders(self, days):
        zone = ZoneInfo(self.business.timezone)
        orders = [order for order in self.orders if order.created_at.astimezone(zone).date() in days]
        return [order for order in orders if order.status != "cancelled"]

    def list_lines(self, orders):
        pairs = [pair for order in orders for pair in order.quantities_by_product_index.items()]
        return [(self.products[index], quantity) for index, quantity in pairs]

    def compute_product_totals(self, days):
        quantities = Counter()
        for product, quantity in self.list_lines(self.list_counted_orders(days)):
            quantities[product] += quantity
        return [
            {
                "product_id": str(product.id),
                "quantity": quantity,
                "sales": quantity * product.sale_price,
                "profit": quantity * (product.sale_price - product.cost_price),
            }
            for product, quantity in quantities.items()
        ]

    def sum_figure(self, figure_name, days):
        return sum(totals[figure_name] for totals in self.compute_product_totals(days))


def compute_percent(part, whole):
    return float((100 * part / whole).quantize(Decimal("0.1"), ROUND_HALF_UP)) if whole else None


given_store_data = given(
    timezone_name=strategies.sampled_from(["America/Bogota", "Europe/Madrid", "Asia/Kolkata", "Pacific/Kiritimati"]),
    product_fields=strategies.lists(PRODUCT_FIELDS, min_size=PRODUCT_COUNT, max_size=PRODUCT_COUNT),
    orders=strategies.lists(ORDERS, min_size=6, max_size=12),
)


@settings(max_examples=15)
@given_store_data
def test_sales_report_matches_a_recomputation(timezone_name, product_fields, orders):
    store = GeneratedStore(timezone_name, product_fields, orders)
    CustomerFactory(business=store.business)

    report = store.client.get("/reports/sales", {"date_from": REPORT_DAYS[0], "date_to": REPORT_DAYS[-1]}).json()

    sales, previous_sales = store.sum_figure("sales", REPORT_DAYS), store.sum_figure("sales", PREVIOUS_DAYS)
    assert report == {
        "total_sales": f"{sales:.2f}",
        "profit": f"{store.sum_figure('profit', REPORT_DAYS):.2f}",
        "order_count": len(store.list_counted_orders(REPORT_DAYS)),
        "customer_count": 2,
        "product_count": sum(fields["active"] for fields in product_fields),
        "daily_sales": [{"date": str(day), "total": f"{store.sum_figure('sales', [day]):.2f}"} for day in REPORT_DAYS],
        "previous_period": {
            "date_from": str(PREVIOUS_DAYS[0]),
            "date_to": str(PREVIOUS_DAYS[-1]),
            "total_sales": f"{previous_sales:.2f}",
            "change_percent": compute_percent(sales - previous_sales, previous_sales),
        },
    }


@settings(max_examples=10)
@given_store_data
def test_top_products_match_a_recomputation(timezone_name, product_fields, orders):
    store = GeneratedStore(timezone_name, product_fields, orders)

    report = store.client.get("/reports/top-products", {"date_from": REPORT_DAYS[0], "date_to": REPORT_DAYS[-1]}).json()

    for figure_name in ("sales", "profit"):
        ranking = sorted(store.compute_product_totals(REPORT_DAYS), key=itemgetter(figure_name, "product_id"))[::-1]
        rows = report[f"by_{figure_name}"]
        assert [
            (row["product_id"], row["quantity"], Decimal(row["sales"]), Decimal(row["profit"])) for row in rows
        ] == [tuple(totals.values()) for totals in ranking[:5]]


@settings(max_examples=25)
@given(product_fields=strategies.lists(PRODUCT_FIELDS, max_size=10))
def test_inventory_report_matches_a_recomputation(product_fields):
    owner = MemberFactory(role=Role.OWNER)
    client = create_member_client(owner)
    products = [ProductFactory(business=owner.business, **fields) for fields in product_fields]

    active_products = [product for product in products if product.active]
    cost_value = sum(max(product.stock, 0) * product.cost_price for product in active_products)
    sale_value = sum(max(product.stock, 0) * product.sale_price for product in active_products)
    below_cost_ids = {str(product.id) for product in active_products if product.sale_price < product.cost_price}
    assert set(list_values(client, "/reports/below-cost", "id")) == below_cost_ids
    assert client.get("/reports/inventory").json() == {
        "cost_value": f"{cost_value:.2f}",
        "sale_value": f"{sale_value:.2f}",
        "margin": f"{sale_value - cost_value:.2f}",
        "margin_percent": compute_percent(sale_value - cost_value, sale_value),
        "zero_cost_count": sum(product.cost_price == 0 for product in active_products),
        "below_cost_count": len(below_cost_ids),
    }
