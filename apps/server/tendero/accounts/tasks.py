from celery import shared_task
from django.utils import timezone

from tendero.accounts.models import DeviceToken
from tendero.accounts.services.emails import deliver_email, enqueue_due_emails
from tendero.accounts.services.sessions import TOKEN_IDLE_TIMEOUT


@shared_task
def send_email(email_id: str) -> None:
    deliver_email(email_id=email_id)


@shared_task
def recover_emails() -> None:
    enqueue_due_emails()


@shared_task
def delete_expired_tokens() -> None:
    DeviceToken.objects.filter(last_used_at__lt=timezone.now() - TOKEN_IDLE_TIMEOUT).delete()
