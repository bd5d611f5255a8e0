from celery import shared_task
from django.utils import timezone

from tendero.accounts.models import DeviceToken
from tendero.accounts.services.sessions import TOKEN_IDLE_TIMEOUT


@shared_task
def delete_expired_tokens() -> None:
    DeviceToken.objects.filter(last_used_at__lt=timezone.now() - TOKEN_IDLE_TIMEOUT).delete()
