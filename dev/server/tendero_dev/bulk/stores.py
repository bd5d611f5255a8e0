"""Builds stores of any size. Accounts come from the production services, and the other rows from SQL."""

import json
from dataclasses import asdict, dataclass
from pathlib import Path
from typing import Any

from django.db import connection, transaction

from tendero.accounts.models import Account, Business, Member, Permission
from tendero.accounts.services.businesses import create_business
from tendero.accounts.services.sessions import create_token
from tendero.catalog.models import Category, Product, StockMovement
from tendero.customers.models import Customer
from tendero.orders.models import Order, OrderItem, OrderStatusChange

BULK_DIRECTORY = Path(__file__).parent
BULK_TABLES = [
    model._meta.db_table for model in (Product, StockMovement, Customer, Order, OrderItem, OrderStatusChange)
]
SAMPLED_MODELS = {"categoryIds": Category, "productIds": Product, "customerIds": Customer, "orderIds": Order}
SAMPLE_ID_COUNT = 500


@dataclass(frozen=True)
class StoreSize:
    member_count: int = 1
    product_count: int = 0
    customer_count: int = 0
    order_count: int = 0


def run_script(file_name: str, parameters: dict[str, Any] | None = None) -> None:
    with connection.cursor() as cursor:
        cursor.execute((BULK_DIRECTORY / file_name).read_text(), parameters)


@transaction.atomic
def create_bulk_store(name: str, size: StoreSize) -> list[Member]:
    """Return the store's members, the owner first."""
    members = _create_members(name, size.member_count)
    words = json.loads((BULK_DIRECTORY / "words.json").read_bytes())
    parameters = {"business_id": members[0].business_id, "member_id": members[0].id, **asdict(size), **words}
    for file_name in ("catalog.sql", "customers.sql", "orders.sql"):
        run_script(file_name, parameters)
    return members


def describe_store(members: list[Member]) -> dict[str, Any]:
    """Return a token for each of `members` and a random sample of their store's ids."""
    samples = {key: _sample_ids(model, members[0].business) for key, model in SAMPLED_MODELS.items()}
    return {"tokens": [create_token(account=member.account) for member in members], **samples}


def _create_members(name: str, member_count: int) -> list[Member]:
    owner_account, *staff_accounts = Account.objects.bulk_create(
        Account(email=f"member-{index}@{name}.example.com", name=f"Member {index}") for index in range(member_count)
    )
    business = create_business(
        name=name, currency="USD", country="EC", timezone="America/Guayaquil", owner_email=owner_account.email
    )
    staff = Member.objects.bulk_create(
        Member(business=business, account=account, display_name=account.name, permissions=Permission.values)
        for account in staff_accounts
    )
    return [owner_account.memberships.get(), *staff]


def _sample_ids(model: Any, business: Business) -> list[str]:
    """The ids are random, so the lowest ones belong to rows all over the table."""
    row_ids = model.objects.filter(business=business).order_by("id").values_list("id", flat=True)
    return [str(row_id) for row_id in row_ids[:SAMPLE_ID_COUNT]]
