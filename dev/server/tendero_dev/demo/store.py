"""Builds the demo data with the production services under a simulated clock, so every invariant holds."""

import json
from datetime import timedelta
from pathlib import Path
from random import Random

import time_machine
from django.utils import timezone

from tendero.accounts.models import Account, Member, OutgoingEmail, Permission
from tendero.accounts.services.accounts import create_account
from tendero.accounts.services.businesses import create_business
from tendero.accounts.services.members import add_member
from tendero.promotions.models import FailureReason, PromotionStatus
from tendero.promotions.services import create_promotion
from tendero_dev.demo.catalog import create_demo_products
from tendero_dev.demo.customers import create_demo_customers
from tendero_dev.demo.orders import HISTORY_DAYS, create_demo_orders

ACCOUNTS_PATH = Path(__file__).parents[3] / "accounts.json"
STAFF_PERMISSIONS: list[str] = [Permission.ORDERS, Permission.STOCK, Permission.CUSTOMERS]
# (age in days, body, city, status)
PROMOTIONS = [
    (22, "Free delivery on orders over $20.", None, PromotionStatus.SENT),
    (14, "We close at 4 PM on Friday.", None, PromotionStatus.FAILED),
    (6, "Avocados are back. Three for $2 this weekend.", "Quito", PromotionStatus.SENT),
]


def create_demo_stores(picture_directory: Path) -> None:
    random = Random(7)
    accounts = {key: create_account(**login) for key, login in json.loads(ACCOUNTS_PATH.read_bytes()).items()}
    _create_store("Tienda Nueva", accounts["emptyOwner"])
    with time_machine.travel(timezone.now() - timedelta(days=HISTORY_DAYS + 2)):
        owner = _create_store("La Esquina Market", accounts["owner"])
        staff = add_member(business=owner.business, email=accounts["staff"].email, permissions=STAFF_PERMISSIONS)
        products = create_demo_products(owner, picture_directory)
        customers = create_demo_customers(owner.business, random)
    with timezone.override(owner.business.timezone):
        create_demo_orders([owner, staff], products, customers, random)
    _create_promotions(owner)
    OutgoingEmail.objects.all().delete()


def _create_store(name: str, owner_account: Account) -> Member:
    create_business(
        name=name, currency="USD", country="EC", timezone="America/Guayaquil", owner_email=owner_account.email
    )
    return owner_account.memberships.get()


def _create_promotions(owner: Member) -> None:
    for age_days, body, city, status in PROMOTIONS:
        with time_machine.travel(timezone.now() - timedelta(days=age_days)):
            promotion = create_promotion(member=owner, body=body, audience_city=city)
        promotion.status = status
        promotion.claimed_at = promotion.sent_at
        if status == PromotionStatus.SENT:
            promotion.delivered = promotion.recipients - 1
        else:
            promotion.failure_reason = FailureReason.GATEWAY_UNREACHABLE
        promotion.save()
