from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Case, Count, Exists, F, FloatField, OuterRef, Q, QuerySet, Subquery, Sum, Value, When
from django.db.models.functions import Cast, Coalesce
from django.utils import timezone

from tendero.accounts.models import Business
from tendero.catalog.barcodes import normalize_barcode
from tendero.catalog.models import (
    STOCK_ALERT_CONDITION,
    STOCK_STATE_CONDITIONS,
    Category,
    Product,
    StockMovement,
    StockMovementReason,
    StockState,
)
from tendero.catalog.restock import SALES_WINDOW_DAYS
from tendero.core.pagination import PAGE_SIZE, SearchQuerySet
from tendero.core.text import build_terms_condition, normalize_text

ALERT_CHECK_OVERLAP = timedelta(minutes=1)


def list_categories_with_counts(business: Business) -> QuerySet[Category]:
    return Category.objects.filter(business=business).annotate(product_count=Count("products")).order_by("sort", "id")


def list_products(
    *,
    business: Business,
    search: str = "",
    category_id: UUID | None = None,
    stock_state: str | None = None,
    active: bool | None = None,
    barcode: str | None = None,
) -> QuerySet[Product]:
    condition = Q(business=business) & _build_search_condition(search)
    if category_id is not None:
        condition &= Q(category_id=category_id)
    if stock_state is not None:
        condition &= STOCK_STATE_CONDITIONS[stock_state]
    if active is not None:
        condition &= Q(active=active)
    if barcode is not None:
        condition &= Q(normalized_barcode=normalize_barcode(barcode))
    products: QuerySet[Product] = SearchQuerySet(Product) if search else Product.objects.all()
    return products.filter(condition).order_by("normalized_name", "id")


def get_product_summary(business: Business) -> dict[str, Any]:
    return Product.objects.filter(business=business).aggregate(
        active_count=Count("id", filter=Q(active=True)),
        inactive_count=Count("id", filter=Q(active=False)),
        low_count=Count("id", filter=Q(active=True) & STOCK_STATE_CONDITIONS[StockState.LOW]),
        out_count=Count("id", filter=Q(active=True) & STOCK_STATE_CONDITIONS[StockState.OUT]),
    )


def list_stock_movements(*, business: Business, product_id: UUID | None = None) -> QuerySet[StockMovement]:
    movements = StockMovement.objects.filter(business=business).select_related("member")
    if product_id is not None:
        movements = movements.filter(product_id=product_id)
    return movements.order_by("-created_at", "-id")


def list_stock_alerts(business: Business) -> QuerySet[Product]:
    """Return out-of-stock products, best sellers first, then low ones by how soon they run out."""
    urgency_rank = Case(
        When(stock__lte=0, then=-Cast("sold_quantity", FloatField())),
        When(sold_quantity__gt=0, then=Cast("stock", FloatField()) / F("sold_quantity")),
        default=Value(float("inf")),
        output_field=FloatField(),
    )
    return (
        Product.objects.filter(STOCK_ALERT_CONDITION, business=business)
        .annotate(sold_quantity=Coalesce(_build_sold_quantity_subquery(), 0))
        .annotate(urgency_rank=urgency_rank)
        .order_by("urgency_rank", "normalized_name", "id")
    )


def get_recent_stock_alerts(*, business: Business, since: datetime | None = None) -> dict[str, Any]:
    """Return the alerts that started after `since`, and the `since` of the next call.

    An alert becomes visible when its transaction commits, after `alert_started_at`. So consecutive calls overlap, and
    the caller ignores the alerts that it already has.
    """
    now = timezone.now()
    start_time = min(since or now, now)
    products = Product.objects.filter(business=business, alert_started_at__gt=start_time)
    return {
        "next_since": max(start_time, now - ALERT_CHECK_OVERLAP),
        "product_count": products.count(),
        "latest_products": products.order_by("-alert_started_at", "id")[:PAGE_SIZE],
    }


def _build_search_condition(search: str) -> Q:
    name_condition = build_terms_condition("normalized_name", normalize_text(search).split())
    may_be_barcode = any(map(str.isdigit, search))
    return name_condition | Q(normalized_barcode=normalize_barcode(search)) if may_be_barcode else name_condition


def _build_sold_quantity_subquery() -> Subquery:
    """Sum a product's units in the orders of the sales window that were not cancelled."""
    cancellations = StockMovement.objects.filter(
        order_id=OuterRef("order_id"), product=OuterRef("product"), reason=StockMovementReason.CANCEL
    )
    sales = StockMovement.objects.filter(
        ~Exists(cancellations),
        product=OuterRef("id"),
        reason=StockMovementReason.ORDER,
        created_at__gte=timezone.now() - timedelta(days=SALES_WINDOW_DAYS),
    )
    return Subquery(sales.values("product").annotate(quantity=-Sum("delta")).values("quantity"))
