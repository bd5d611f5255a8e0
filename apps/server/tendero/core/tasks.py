from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from tendero.core.idempotency import IDEMPOTENCY_RETENTION
from tendero.core.models import IdempotencyRecord, RateLimitAttempt
from tendero.core.tenancy import bypass_row_security


@shared_task
def delete_expired_records() -> None:
    now = timezone.now()
    with bypass_row_security():
        IdempotencyRecord.objects.filter(created_at__lt=now - IDEMPOTENCY_RETENTION).delete()
    RateLimitAttempt.objects.filter(expires_at__lt=now).delete()
    call_command("clearsessions")
