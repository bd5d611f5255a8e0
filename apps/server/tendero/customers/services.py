import secrets
from typing import Any

from tendero.accounts.models import Business
from tendero.core.compiled_queries import CompiledQuery, Parameter
from tendero.core.locks import acquire_lock
from tendero.core.tenancy import bypass_row_security
from tendero.core.text import compute_digest
from tendero.customers.models import Customer
from tendero.customers.phones import parse_phone

TOKEN_QUERY = CompiledQuery(Customer.objects.filter(token_digest=Parameter("digest")), {"business": Business})


def create_customer(*, business: Business, values: dict[str, Any]) -> tuple[Customer, str]:
    """Return the new customer and its storefront token, which is stored only as a digest."""
    token = secrets.token_urlsafe(32)
    customer = Customer(business=business, token_digest=compute_digest(token))
    _apply_values(customer, values)
    customer.save(force_insert=True)
    return customer, token


def update_customer(*, customer: Customer, values: dict[str, Any]) -> Customer:
    """Change only the fields in `values`.

    A person who joins twice is two customers with one push token, so a cleared or replaced token is removed from both.
    """
    # Two such customers would take row locks in opposite orders.
    acquire_lock("customer_profiles", customer.business_id)
    customer.refresh_from_db()
    previous_push_token = customer.push_token
    _apply_values(customer, values)
    customer.save()
    if previous_push_token not in (None, customer.push_token):
        Customer.objects.filter(business=customer.business, push_token=previous_push_token).update(push_token=None)
    return customer


def find_customer_by_token(token: str) -> Customer | None:
    with bypass_row_security():
        customers = TOKEN_QUERY.fetch_instances(digest=compute_digest(token))
    return customers[0] if customers else None


def _apply_values(customer: Customer, values: dict[str, Any]) -> None:
    for field_name, value in values.items():
        setattr(customer, field_name, value)
    if "phone" in values:
        customer.phone = parse_phone(values["phone"], customer.business.country)
    customer.push_token = customer.push_token or None
    customer.update_derived_fields()
