from decimal import Decimal
from heapq import nlargest
from operator import itemgetter
from typing import Any

from django.db.models import Count, F, QuerySet, Sum
from django.db.models.functions import TruncDate

from tendero.accounts.models import Business
from tendero.catalog.models import Product
from tendero.catalog.selectors import list_products
from tendero.core.dates import get_day_start, get_next_day_start
from tendero.customers.selectors import list_customers
from tendero.orders.models import Order, OrderItem, OrderStatus
from tendero.reports.percentages import compute_percentage
from tendero.reports.periods import Period

TOP_PRODUCT_COUNT = 5


def list_period_orders(business: Business, period: Period) -> QuerySet[Order]:
    return Order.objects.filter(
        business=business,
        created_at__gte=get_day_start(period.date_from),
        created_at__lt=get_next_day_start(period.date_to),
    )


def get_sales_report(business: Business, period: Period) -> dict[str, Any]:
    days = list(
        _list_counted_orders(business, period)
        .values(date=TruncDate("created_at"))
        .annotate(sales=Sum("total"), cost=Sum("total_cost"), order_count=Count("*"))
    )
    sales_by_date = {day["date"]: day["sales"] for day in days}
    total_sales = sum(sales_by_date.values(), Decimal(0))
    return {
        "total_sales": total_sales,
        "profit": total_sales - sum(day["cost"] for day in days),
        "order_count": sum(day["order_count"] for day in days),
        "customer_count": list_customers(business=business).count(),
        "product_count": list_products(business=business, active=True).count(),
        "daily_sales": [{"date": day, "total": sales_by_date.get(day, Decimal(0))} for day in period.list_days()],
        "previous_period": _compare_with_period(business, period.get_previous_period(), total_sales),
    }


def get_top_products(business: Business, period: Period) -> dict[str, Any]:
    rows: list[Any] = list(
        OrderItem.objects.filter(order__in=_list_counted_orders(business, period))
        .values("product_id")
        .annotate(
            quantity=Sum("qty"),
            sales=Sum(F("qty") * F("unit_price")),
            profit=Sum(F("qty") * (F("unit_price") - F("unit_cost"))),
        )
    )
    by_sales = nlargest(TOP_PRODUCT_COUNT, rows, key=itemgetter("sales", "product_id"))
    by_profit = nlargest(TOP_PRODUCT_COUNT, rows, key=itemgetter("profit", "product_id"))
    products = Product.objects.in_bulk([row["product_id"] for row in by_sales + by_profit])
    for row in by_sales + by_profit:
        row["product"] = products[row["product_id"]]
    return {"by_sales": by_sales, "by_profit": by_profit}


def _list_counted_orders(business: Business, period: Period) -> QuerySet[Order]:
    return list_period_orders(business, period).exclude(status=OrderStatus.CANCELLED)


def _compare_with_period(business: Business, period: Period, current_sales: Decimal) -> dict[str, Any]:
    total_sales = _list_counted_orders(business, period).aggregate(sales=Sum("total", default=0))["sales"]
    return {
        "date_from": period.date_from,
        "date_to": period.date_to,
        "total_sales": total_sales,
        "change_percent": compute_percentage(current_sales - total_sales, total_sales),
    }
