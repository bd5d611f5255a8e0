from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import groupby
from random import Random
from uuid import UUID

import time_machine
from django.utils import timezone

from tendero.accounts.models import Member
from tendero.catalog.services.stock import OPENING_STOCK_NOTE, adjust_stock
from tendero.core.dates import get_day_start
from tendero.customers.models import Customer
from tendero.orders.models import OrderStatus
from tendero.orders.services.placement import OrderLine, place_customer_order
from tendero.orders.services.status import change_order_status
from tendero_dev.demo.catalog import DemoProduct

HISTORY_DAYS = 92
ORDER_COUNTS_BY_WEEKDAY = [3, 4, 4, 5, 7, 9, 4]
STATUS_CHANGE_INTERVAL = timedelta(minutes=24)
NOTES = ["", "", "", "Ring twice, green door", "Leave it with the doorman", "I will pay with a $50 bill"]

DELIVERED_STATUSES = [OrderStatus.IN_TRANSIT, OrderStatus.DELIVERED]
# (age in minutes, statuses reached)
LATEST_ORDERS: list[tuple[int, list[OrderStatus]]] = [(86, [OrderStatus.IN_TRANSIT]), (13, []), (9, []), (3, [])]


@dataclass(frozen=True)
class PlannedOrder:
    placed_at: datetime
    statuses: list[OrderStatus]
    lines: list[OrderLine]


def create_demo_orders(
    members: list[Member], products: list[DemoProduct], customers: list[Customer], random: Random
) -> None:
    """Restock each month with what it will sell, so that every product ends at its final_stock."""
    plans = [PlannedOrder(time, statuses, _choose_lines(products, random)) for time, statuses in _plan_times(random)]
    quantities = Counter({product.id: product.final_stock for product in products})
    note = OPENING_STOCK_NOTE
    for _, month_group in groupby(plans, key=lambda plan: plan.placed_at.month):
        month_plans = list(month_group)
        for plan in month_plans:
            if OrderStatus.CANCELLED not in plan.statuses:
                quantities.update({line["product_id"]: line["qty"] for line in plan.lines})
        _add_stock(members[0], +quantities, note, month_plans[0].placed_at - timedelta(seconds=30))
        quantities.subtract(+quantities)
        note = "restock"
        for plan in month_plans:
            _create_order(plan, random.choice(customers), random.choice(members), random.choice(NOTES))


def _plan_times(random: Random) -> list[tuple[datetime, list[OrderStatus]]]:
    now = timezone.localtime()
    times = []
    for age_days in range(HISTORY_DAYS, -1, -1):
        day = now.date() - timedelta(days=age_days)
        order_count = ORDER_COUNTS_BY_WEEKDAY[day.weekday()] + random.randint(0, 3 - age_days // 31)
        times += [get_day_start(day) + timedelta(hours=random.uniform(8, 20)) for _ in range(order_count)]
    finished_orders = [
        (time, [OrderStatus.CANCELLED] if random.random() < 0.07 else DELIVERED_STATUSES)
        for time in sorted(times)
        if time < now - timedelta(hours=2)
    ]
    return finished_orders + [(now - timedelta(minutes=age), statuses) for age, statuses in LATEST_ORDERS]


def _choose_lines(products: list[DemoProduct], random: Random) -> list[OrderLine]:
    chosen_products = random.choices(products, [product.popularity for product in products], k=random.randint(2, 7))
    return [
        {"product_id": product.id, "qty": random.choice([1, 1, 2, 4])} for product in dict.fromkeys(chosen_products)
    ]


def _add_stock(member: Member, quantities: Counter[UUID], note: str, time: datetime) -> None:
    with time_machine.travel(time.timestamp()):
        for product_id, quantity in quantities.items():
            adjust_stock(member=member, product_id=product_id, delta=quantity, note=note)


def _create_order(plan: PlannedOrder, customer: Customer, member: Member, notes: str) -> None:
    with time_machine.travel(plan.placed_at.timestamp()) as clock:
        order = place_customer_order(customer=customer, items=plan.lines, notes=notes)
        for status in plan.statuses:
            # A cancellation moves stock, so it stays before the next order to keep the ledger in time order.
            if status != OrderStatus.CANCELLED:
                clock.shift(STATUS_CHANGE_INTERVAL)
            order = change_order_status(member=member, order_id=order.id, expected_status=order.status, status=status)
