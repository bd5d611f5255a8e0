"""Restocking estimates. `sold_quantity` is the number of units sold in the last SALES_WINDOW_DAYS."""

import math

SALES_WINDOW_DAYS = 28
REORDER_COVERAGE_DAYS = 14


def compute_daily_sales(*, sold_quantity: int) -> float:
    return sold_quantity / SALES_WINDOW_DAYS


def compute_days_left(*, stock: int, sold_quantity: int) -> int | None:
    """Return the whole days that `stock` lasts, or None if the product has no recent sales."""
    return max(stock, 0) * SALES_WINDOW_DAYS // sold_quantity if sold_quantity else None


def compute_reorder_quantity(*, stock: int, sold_quantity: int, low_stock_threshold: int) -> int:
    """Return the units that cover REORDER_COVERAGE_DAYS of sales, and at least end the alert."""
    expected_sales = math.ceil(sold_quantity * REORDER_COVERAGE_DAYS / SALES_WINDOW_DAYS)
    return max(expected_sales, low_stock_threshold + 1) - stock
