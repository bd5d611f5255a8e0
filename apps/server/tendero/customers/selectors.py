from uuid import UUID

from django.db.models import Count, Q, QuerySet, Sum
from django.shortcuts import get_object_or_404

from tendero.accounts.models import Business
from tendero.core.pagination import SearchQuerySet
from tendero.core.text import build_terms_condition, normalize_text
from tendero.customers.models import Customer
from tendero.customers.search import split_search_terms


def list_customers(*, business: Business, search: str = "") -> QuerySet[Customer]:
    """Match `search` against name, ID number, phone and city."""
    terms = split_search_terms(search)
    customers = _list_matching_customers(business, "search_text", terms)
    return customers.none() if search and not terms else customers


def list_customers_by_name(*, business: Business, search: str = "") -> QuerySet[Customer]:
    """Match `search` against the name alone, for members who may not see the other fields."""
    return _list_matching_customers(business, "normalized_name", normalize_text(search).split())


def get_customer_with_totals(*, business: Business, customer_id: UUID) -> Customer:
    is_counted = ~Q(orders__status="cancelled")
    customers = Customer.objects.filter(business=business).annotate(
        order_count=Count("orders", filter=is_counted), total_spent=Sum("orders__total", filter=is_counted, default=0)
    )
    return get_object_or_404(customers, id=customer_id)


def _list_matching_customers(business: Business, field_name: str, terms: list[str]) -> QuerySet[Customer]:
    customers: QuerySet[Customer] = SearchQuerySet(Customer) if terms else Customer.objects.all()
    return customers.filter(build_terms_condition(field_name, terms), business=business).order_by(
        "normalized_name", "id"
    )
