"""A promotion is sent at most once: one task claims the row, and an interrupted send fails instead of restarting."""

import logging
from collections.abc import Iterator
from datetime import timedelta

from django.conf import settings
from django.db.models import F
from django.utils import timezone
from rest_framework.exceptions import Throttled

from tendero.accounts.models import Member
from tendero.core.errors import FieldError
from tendero.core.jobs import enqueue_task
from tendero.core.tenancy import bypass_row_security, use_tenant
from tendero.promotions.models import FailureReason, Promotion, PromotionStatus
from tendero.promotions.push import PushError, PushSender
from tendero.promotions.selectors import get_retry_after_seconds, list_push_tokens

logger = logging.getLogger(__name__)

SEND_TASK_NAME = "tendero.promotions.tasks.send_promotion"
BATCH_SIZE = 500
# httpx applies its timeout separately to pool, connect, write and read, so a live batch can take several of them.
STALE_CLAIM_TIMEOUT_COUNT = 6


def create_promotion(*, member: Member, body: str, audience_city: str | None = None) -> Promotion:
    Member.objects.select_for_update(no_key=True).get(id=member.id)
    if retry_after_seconds := get_retry_after_seconds(member):
        raise Throttled(wait=retry_after_seconds, detail="The limit is 1 promotion per member in 10 minutes.")
    recipient_count = list_push_tokens(member.business, audience_city).count()
    if recipient_count == 0:
        raise FieldError("audience_city", "no_recipients", "no customer in this audience has a push token")
    promotion = Promotion.objects.create(
        business=member.business, body=body, audience_city=audience_city, sent_by=member, recipients=recipient_count
    )
    enqueue_task(SEND_TASK_NAME, promotion.business_id, promotion.id)
    return promotion


def deliver_promotion(*, business_id: str, promotion_id: str, sender: PushSender) -> None:
    promotion = _claim_promotion(business_id, promotion_id)
    if promotion is None:
        return
    recipient_count = 0
    try:
        for tokens in _iterate_token_batches(promotion):
            result = sender.send(tokens, promotion.body)
            recipient_count += result.recipients
            _update_promotion(promotion, delivered=F("delivered") + result.delivered, claimed_at=timezone.now())
    except PushError as error:
        logger.warning("Promotion %s failed: %s", promotion_id, error)
        _update_promotion(promotion, status=PromotionStatus.FAILED, failure_reason=error.reason)
    else:
        _update_promotion(promotion, status=PromotionStatus.SENT, failure_reason=None, recipients=recipient_count)


def recover_queued_promotions() -> None:
    """Fail the promotions whose worker stopped, and enqueue again those that no worker has claimed."""
    now = timezone.now()
    stale_time = now - timedelta(seconds=settings.PUSH_GATEWAY_TIMEOUT_SECONDS * STALE_CLAIM_TIMEOUT_COUNT)
    with bypass_row_security():
        queued_promotions = Promotion.objects.filter(status=PromotionStatus.QUEUED)
        queued_promotions.filter(claimed_at__lt=stale_time).update(
            status=PromotionStatus.FAILED, failure_reason=FailureReason.INTERRUPTED
        )
        for promotion in queued_promotions.filter(claimed_at__isnull=True):
            enqueue_task(SEND_TASK_NAME, promotion.business_id, promotion.id)


def _claim_promotion(business_id: str, promotion_id: str) -> Promotion | None:
    with use_tenant(business_id):
        promotions = Promotion.objects.filter(id=promotion_id)
        claimed_count = promotions.filter(claimed_at__isnull=True).update(claimed_at=timezone.now())
        return promotions.select_related("business").get() if claimed_count else None


def _iterate_token_batches(promotion: Promotion) -> Iterator[list[str]]:
    """Read each batch in its own transaction, so that none stays open during a gateway call."""
    all_tokens = list_push_tokens(promotion.business, promotion.audience_city)
    last_token = ""
    while True:
        with use_tenant(promotion.business_id):
            tokens = list(all_tokens.filter(push_token__gt=last_token)[:BATCH_SIZE])
        if not tokens:
            return
        yield tokens
        last_token = tokens[-1]


def _update_promotion(promotion: Promotion, **values: object) -> None:
    with use_tenant(promotion.business_id):
        Promotion.objects.filter(id=promotion.id).update(**values)
