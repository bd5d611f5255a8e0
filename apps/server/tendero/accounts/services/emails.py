"""Email delivery. OutgoingEmail rows are the queue of record: beat enqueues again whatever was not sent."""

import logging
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from tendero.accounts.models import Account, EmailKind, OutgoingEmail
from tendero.accounts.services.email_content import build_message
from tendero.core.jobs import enqueue_task

logger = logging.getLogger(__name__)

SEND_TASK_NAME = "tendero.accounts.tasks.send_email"
MIN_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(minutes=30)
DELIVERY_TIMEOUT = timedelta(days=1)


def queue_email(*, account: Account, kind: EmailKind, context: dict[str, Any] | None = None) -> None:
    email = OutgoingEmail.objects.create(account=account, kind=kind, context=context or {})
    enqueue_task(SEND_TASK_NAME, email.id)


@transaction.atomic
def deliver_email(*, email_id: str) -> None:
    """Send the email if it is due. A duplicate task skips the locked row, and a worker that dies leaves it queued."""
    due_emails = OutgoingEmail.objects.select_for_update(skip_locked=True).filter(retry_at__lte=timezone.now())
    email = due_emails.filter(id=email_id).first()
    if email is None:
        return
    message = build_message(email)
    try:
        if message is not None:
            message.send()
    except OSError as error:  # Includes every SMTPException.
        logger.warning("Failed to send %s email %s: %r", email.kind, email.id, error)
        _schedule_retry(email)
    else:
        email.delete()


@transaction.atomic
def enqueue_due_emails() -> None:
    """Enqueue the due emails that no worker holds, and discard those older than DELIVERY_TIMEOUT."""
    now = timezone.now()
    for email in OutgoingEmail.objects.select_for_update(skip_locked=True).filter(retry_at__lte=now):
        if email.created_at < now - DELIVERY_TIMEOUT:
            logger.error("Discarded undeliverable %s email for account %s", email.kind, email.account_id)
            email.delete()
        else:
            enqueue_task(SEND_TASK_NAME, email.id)


def _schedule_retry(email: OutgoingEmail) -> None:
    """Back off exponentially: within the bounds, the delay equals the email's age."""
    now = timezone.now()
    email.retry_at = now + min(max(now - email.created_at, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    email.save(update_fields=["retry_at"])
