from uuid import UUID

from django.db.models import Count, Q, QuerySet, Sum
from django.shortcuts import get_object_or_404

from tendero.accounts.models import Business
from tendero.core.text import build_terms_condition, normalize_text
from tendero.customers.models import Customer
from tendero.customers.search import split_search_terms


def list_customers(*, business: Business, search: str = "") -> QuerySet[Customer]:
    """Match `search` against name, ID number, phone and city."""
    customers = Customer.objects.filter(business=business).order_by("normalized_name", "id")
    terms = split_search_terms(search)
    if search and not terms:
        return customers.none()
    return customers.filter(build_terms_condition("search_text", terms))


def list_customers_by_name(*, business: Business, search: str = "") -> QuerySet[Customer]:
    """Match `search` against the name alone, for members who may not see the other fields."""
    terms = normalize_text(search).split()
    return list_customers(business=business).filter(build_terms_condition("normalized_name", terms))


def get_customer_with_totals(*, business: Business, customer_id: UUID) -> Customer:
    is_counted = ~Q(orders__status="cancelled")
    customers = Customer.objects.filter(business=business).annotate(
        order_count=Count("orders", filter=is_counted), total_spent=Sum("orders__total", filter=is_counted, default=0)
    )
    return get_object_or_404(customers, id=customer_id)
