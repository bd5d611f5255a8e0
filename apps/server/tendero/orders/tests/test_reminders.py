from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from tendero.accounts.models import EmailKind, OutgoingEmail, Role
from tendero.orders.tasks import send_pending_order_reminders
from tendero.testing.clients import create_customer_client
from tendero.testing.factories import CustomerFactory, MemberFactory, ProductFactory
from tendero.testing.requests import change_status, place_order, run_concurrently
from tendero.testing.roles import run_task

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def order_id(customer_client, product):
    return place_order(customer_client, (product, 1)).json()["id"]


def run_reminders(*, elapsed_minutes=15):
    """Run the task `elapsed_minutes` from now and return every reminder queued so far."""
    with time_machine.travel(timezone.now() + timedelta(minutes=elapsed_minutes)):
        run_task(send_pending_order_reminders)
    return list(OutgoingEmail.objects.filter(kind=EmailKind.PENDING_ORDERS))


def test_owner_is_reminded_of_an_order_pending_for_15_minutes(business, owner, customer):
    [email] = run_reminders()

    assert email.account == owner.account
    assert email.context == {
        "business_id": str(business.id),
        "order_count": 1,
        "orders": [{"number": 1, "customer_name": customer.full_name}],
    }


def test_order_pending_for_14_minutes_is_not_reported(owner):
    assert run_reminders(elapsed_minutes=14) == []


@pytest.mark.parametrize("status", ["in_transit", "cancelled"])
def test_order_that_left_pending_is_not_reported(owner_client, order_id, status):
    change_status(owner_client, order_id, "pending", status)

    assert run_reminders() == []


def test_order_is_reported_once(owner):
    run_reminders()

    assert len(run_reminders(elapsed_minutes=60)) == 1


def test_one_email_counts_every_order_and_lists_the_oldest_20(owner, customer_client, product):
    for _ in range(20):
        place_order(customer_client, (product, 1))

    [email] = run_reminders()

    assert email.context["order_count"] == 21
    assert [order["number"] for order in email.context["orders"]] == list(range(1, 21))


def test_each_business_is_reminded_of_its_own_orders(owner, customer):
    other_owner = MemberFactory(role=Role.OWNER)
    other_customer = CustomerFactory(business=other_owner.business)
    place_order(create_customer_client(other_customer), (ProductFactory(business=other_owner.business), 1))

    assert {email.account: email.context["orders"] for email in run_reminders()} == {
        owner.account: [{"number": 1, "customer_name": customer.full_name}],
        other_owner.account: [{"number": 1, "customer_name": other_customer.full_name}],
    }


def test_staff_with_orders_permission_can_opt_in(business):
    member = MemberFactory(business=business, permissions=["orders"], order_reminder_preference=True)

    assert [email.account for email in run_reminders()] == [member.account]


@pytest.mark.parametrize(
    "member_fields",
    [
        pytest.param({"permissions": ["orders"]}, id="staff by default"),
        pytest.param({"permissions": ["stock"], "order_reminder_preference": True}, id="no orders permission"),
        pytest.param({"role": Role.OWNER, "order_reminder_preference": False}, id="opted out"),
        pytest.param({"role": Role.OWNER, "active": False}, id="removed"),
        pytest.param({"role": Role.OWNER, "account__is_active": False}, id="disabled account"),
    ],
)
def test_unsubscribed_member_is_not_reminded(business, member_fields):
    MemberFactory(business=business, **member_fields)

    assert run_reminders() == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_queue_one_reminder(owner):
    with time_machine.travel(timezone.now() + timedelta(minutes=15)):
        run_concurrently(*[lambda: run_task(send_pending_order_reminders)] * 4)

    assert OutgoingEmail.objects.count() == 1
