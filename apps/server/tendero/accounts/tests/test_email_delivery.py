from datetime import timedelta
from smtplib import SMTPDataError
from unittest.mock import patch

import pytest
from django.utils import timezone

from tendero.accounts.models import EmailKind, OutgoingEmail
from tendero.accounts.tasks import recover_emails, send_email
from tendero.testing.emails import send_queued_emails
from tendero.testing.factories import AccountFactory
from tendero.testing.requests import run_concurrently
from tendero.testing.roles import run_task

pytestmark = pytest.mark.django_db


@pytest.fixture
def enqueue_task():
    with patch("tendero.accounts.services.emails.enqueue_task") as enqueue_task:
        yield enqueue_task


def create_email(**values):
    return OutgoingEmail.objects.create(account=AccountFactory(), kind=EmailKind.SET_PASSWORD, **values)


def fail_delivery(email, error):
    with patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error):
        run_task(send_email, email.id)
    email.refresh_from_db()


def test_email_goes_to_its_account():
    email = create_email()

    assert [message.to for message in send_queued_emails()] == [[email.account.email]]


def test_sent_email_leaves_the_queue():
    run_task(send_email, create_email().id)

    assert not OutgoingEmail.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_send_an_email_once(mailoutbox):
    email = create_email()

    run_concurrently(*[lambda: run_task(send_email, email.id)] * 4)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize("error", [SMTPDataError(451, "Try later"), ConnectionRefusedError(), TimeoutError()])
def test_failed_email_is_sent_at_its_retry_time(error, time_machine):
    email = create_email()
    fail_delivery(email, error)

    time_machine.move_to(email.retry_at + timedelta(seconds=1))

    assert len(send_queued_emails()) == 1


def test_failed_email_is_not_sent_before_its_retry_time():
    fail_delivery(create_email(), TimeoutError())

    assert send_queued_emails() == []


@pytest.mark.parametrize(("age_minutes", "expected_delay_minutes"), [(0, 1), (8, 8), (600, 30)])
def test_retry_delay_grows_with_age_up_to_a_maximum(age_minutes, expected_delay_minutes, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    email = create_email(created_at=timezone.now() - timedelta(minutes=age_minutes))

    fail_delivery(email, TimeoutError())

    assert email.retry_at == timezone.now() + timedelta(minutes=expected_delay_minutes)


def test_recovery_enqueues_only_due_emails(enqueue_task):
    due_email = create_email()
    create_email(retry_at=timezone.now() + timedelta(minutes=5))

    run_task(recover_emails)

    enqueue_task.assert_called_once_with(send_email.name, due_email.id)


def test_recovery_discards_emails_older_than_a_day():
    create_email(created_at=timezone.now() - timedelta(hours=25))
    recent_email = create_email(created_at=timezone.now() - timedelta(hours=23))

    run_task(recover_emails)

    assert list(OutgoingEmail.objects.all()) == [recent_email]
