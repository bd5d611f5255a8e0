from functools import partial
from itertools import accumulate

import pytest
from hypothesis import given, settings, strategies

from tendero.accounts.models import Role
from tendero.catalog.tests.requests import adjust_stock, get_product, update_product
from tendero.testing.clients import create_customer_client, create_member_client
from tendero.testing.factories import CustomerFactory, MemberFactory, ProductFactory
from tendero.testing.lists import list_rows, list_values
from tendero.testing.requests import change_status, get_field_error_codes, place_order, run_concurrently

pytestmark = pytest.mark.django_db


def test_history_shows_who_adjusted_stock_and_why(owner, owner_client, product):
    adjust_stock(owner_client, product, -6, note="Damaged")

    movement = list_rows(owner_client, "/stock-movements", product_id=product.id)[0]
    assert (movement["member_name"], movement["reason"], movement["note"]) == (owner.display_name, "manual", "Damaged")


def test_history_lists_the_balances_of_one_product_newest_first(business, owner_client, product):
    adjust_stock(owner_client, product, -6)
    adjust_stock(owner_client, ProductFactory(business=business), 1)
    adjust_stock(owner_client, product, -5)

    assert list_values(owner_client, "/stock-movements", "stock_after", product_id=product.id) == [-1, 4, 10]


def test_adjustment_retried_with_one_idempotency_key_applies_once(owner_client, product):
    for _ in range(2):
        adjust_stock(owner_client, product, -6, headers={"Idempotency-Key": "adjustment-key"})

    assert get_product(owner_client, product)["stock"] == 4


@pytest.mark.parametrize("delta", [1_000_000, -1_000_000])
def test_adjustment_at_the_limit_is_accepted(owner_client, product, delta):
    assert adjust_stock(owner_client, product, delta).json()["stock_after"] == 10 + delta


@pytest.mark.parametrize(
    ("delta", "expected_code"), [(0, "zero"), (1_000_001, "max_value"), (-1_000_001, "min_value"), (0.5, "invalid")]
)
def test_invalid_delta_is_refused(owner_client, product, delta, expected_code):
    assert get_field_error_codes(adjust_stock(owner_client, product, delta)) == {"delta": expected_code}


@pytest.mark.parametrize(("stock", "delta"), [(1_000_000_000, 1), (-1_000_000_000, -1)])
def test_adjustment_past_the_stock_limit_is_refused(business, owner_client, stock, delta):
    response = adjust_stock(owner_client, ProductFactory(business=business, stock=stock), delta)

    assert get_field_error_codes(response) == {"delta": "stock_limit"}


def test_overlong_note_is_refused(owner_client, product):
    assert get_field_error_codes(adjust_stock(owner_client, product, 1, note="x" * 201)) == {"note": "max_length"}


def test_product_of_another_business_cannot_be_adjusted(owner_client):
    assert get_field_error_codes(adjust_stock(owner_client, ProductFactory(), 1)) == {"product_id": "does_not_exist"}


@pytest.mark.django_db(transaction=True)
def test_concurrent_adjustments_all_apply(owner_client, product):
    run_concurrently(*[partial(adjust_stock, owner_client, product, -1)] * 8)

    assert get_product(owner_client, product)["stock"] == 2


class StockModel:
    """Sends each operation to the API of a new business and tracks the stock that should result."""

    def __init__(self):
        owner = MemberFactory(role=Role.OWNER)
        self.owner_client = create_member_client(owner)
        self.customer_client = create_customer_client(CustomerFactory(business=owner.business))
        self.products = ProductFactory.create_batch(3, business=owner.business, stock=10)
        self.expected_stocks = dict.fromkeys(self.products, 10)
        self.pending_orders = []

    def place_order(self, product, amount):
        lines = [(product, abs(amount)), (self.products[0], 1)]
        self.pending_orders.append((place_order(self.customer_client, *lines).json()["id"], lines))
        for ordered_product, quantity in lines:
            self.expected_stocks[ordered_product] -= quantity

    def cancel_order(self, product, amount):
        if not self.pending_orders:
            self.place_order(product, amount)
        order_id, lines = self.pending_orders.pop(amount % len(self.pending_orders))
        change_status(self.owner_client, order_id, "pending", "cancelled")
        for ordered_product, quantity in lines:
            self.expected_stocks[ordered_product] += quantity

    def adjust_stock(self, product, amount):
        adjust_stock(self.owner_client, product, amount)
        self.expected_stocks[product] += amount

    def edit_stock(self, product, amount):
        update_product(self.owner_client, product, stock=amount)
        self.expected_stocks[product] = amount

    def edit_name(self, product, amount):
        update_product(self.owner_client, product, name=f"Product {amount}")


OPERATIONS = strategies.tuples(
    strategies.sampled_from(["place_order", "cancel_order", "adjust_stock", "edit_stock", "edit_name"]),
    strategies.integers(0, 2),
    strategies.integers(-20, 20).filter(bool),
)


@settings(max_examples=15)
@given(operations=strategies.lists(OPERATIONS, min_size=6, max_size=16))
def test_stock_equals_the_sum_of_movements_after_any_operations(operations):
    model = StockModel()

    for method_name, product_index, amount in operations:
        getattr(model, method_name)(model.products[product_index], amount)

    for product, expected_stock in model.expected_stocks.items():
        movements = list_rows(model.owner_client, "/stock-movements", product_id=product.id)[::-1]
        balances = list(accumulate(movement["delta"] for movement in movements))
        assert [movement["stock_after"] for movement in movements] == balances
        assert get_product(model.owner_client, product)["stock"] == balances[-1] == expected_stock
