from django.db import models
from django.utils import timezone

from tendero.accounts.models import Member
from tendero.core.models import TenantModel
from tendero.customers.models import MAX_CITY_LENGTH

MAX_BODY_LENGTH = 160


class PromotionStatus(models.TextChoices):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class FailureReason(models.TextChoices):
    GATEWAY_NOT_CONFIGURED = "gateway_not_configured"
    GATEWAY_REFUSED = "gateway_refused"
    GATEWAY_UNREACHABLE = "gateway_unreachable"
    GATEWAY_MALFORMED_REPLY = "gateway_malformed_reply"
    INTERRUPTED = "interrupted"


class Promotion(TenantModel):
    body = models.CharField(max_length=MAX_BODY_LENGTH)
    audience_city = models.CharField(max_length=MAX_CITY_LENGTH, null=True)
    sent_by = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="+", db_constraint=False, db_index=False)
    sent_at = models.DateTimeField(default=timezone.now)
    recipients = models.PositiveIntegerField(default=0)
    delivered = models.PositiveIntegerField(default=0)
    status = models.CharField(max_length=8, choices=PromotionStatus.choices, default=PromotionStatus.QUEUED)
    failure_reason = models.CharField(max_length=32, choices=FailureReason.choices, null=True)
    # Set by the one task that may send the promotion, and renewed after each batch.
    claimed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(fields=["business", "sent_at", "id"], name="promotion_sent_index"),
            models.Index(
                fields=["sent_at"], condition=models.Q(status=PromotionStatus.QUEUED), name="promotion_queued_index"
            ),
        )
        constraints = (models.CheckConstraint(condition=~models.Q(body=""), name="promotion_body_present"),)
