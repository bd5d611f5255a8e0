import math
from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any

from django.db.models import Aggregate, Count, Max, QuerySet
from django.utils import timezone

from tendero.accounts.models import Business, Member
from tendero.core.text import normalize_text
from tendero.customers.models import Customer
from tendero.promotions.models import Promotion

PROMOTION_INTERVAL = timedelta(minutes=10)


class Mode(Aggregate):
    """The most frequent value of a group."""

    template = "mode() WITHIN GROUP (ORDER BY %(expressions)s)"


def list_promotions(business: Business) -> QuerySet[Promotion]:
    return Promotion.objects.filter(business=business).order_by("-sent_at", "-id")


def list_push_tokens(business: Business, city: str | None) -> QuerySet[Customer, Any]:
    """Tokens are distinct because a person who joins twice is two customers with one phone."""
    customers = _list_reachable_customers(business)
    if city is not None:
        customers = customers.filter(normalized_city=normalize_text(city))
    return customers.order_by("push_token").values_list("push_token", flat=True).distinct()


def get_audiences(member: Member) -> dict[str, Any]:
    return {
        "recipient_count": list_push_tokens(member.business, city=None).count(),
        "cities": _list_city_audiences(member.business),
        "retry_after_seconds": get_retry_after_seconds(member),
    }


def get_retry_after_seconds(member: Member) -> int:
    """Return the seconds until `member` may send another promotion, or 0."""
    window_start = timezone.now() - PROMOTION_INTERVAL
    promotions = Promotion.objects.filter(business=member.business, sent_by=member, sent_at__gt=window_start)
    last_sent_at: datetime = promotions.aggregate(latest=Max("sent_at", default=window_start))["latest"]
    return math.ceil((last_sent_at - window_start).total_seconds())


def _list_reachable_customers(business: Business) -> QuerySet[Customer]:
    return Customer.objects.filter(business=business, push_token__isnull=False)


def _list_city_audiences(business: Business) -> Iterable[Any]:
    return (
        _list_reachable_customers(business)
        .exclude(normalized_city="")
        .values("normalized_city")
        .annotate(city_name=Mode("city"), recipient_count=Count("push_token", distinct=True))
        .order_by("-recipient_count", "normalized_city")
    )
