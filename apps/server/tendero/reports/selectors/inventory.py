from typing import Any

from django.db.models import Count, F, Q, QuerySet, Sum

from tendero.accounts.models import Business
from tendero.catalog.models import Product
from tendero.catalog.selectors import list_products
from tendero.reports.percentages import compute_percentage

BELOW_COST_CONDITION = Q(sale_price__lt=F("cost_price"))


def get_inventory_report(business: Business) -> dict[str, Any]:
    totals = list_products(business=business, active=True).aggregate(
        cost_value=Sum(F("stock") * F("cost_price"), filter=Q(stock__gt=0), default=0),
        sale_value=Sum(F("stock") * F("sale_price"), filter=Q(stock__gt=0), default=0),
        zero_cost_count=Count("id", filter=Q(cost_price=0)),
        below_cost_count=Count("id", filter=BELOW_COST_CONDITION),
    )
    margin = totals["sale_value"] - totals["cost_value"]
    return {**totals, "margin": margin, "margin_percent": compute_percentage(margin, totals["sale_value"])}


def list_below_cost_products(business: Business) -> QuerySet[Product]:
    return list_products(business=business, active=True).filter(BELOW_COST_CONDITION)
