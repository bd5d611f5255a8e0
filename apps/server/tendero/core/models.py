from decimal import Decimal
from uuid import uuid4

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

# The largest value of a numeric(12,2) column.
MAX_AMOUNT = Decimal("9999999999.99")


class TenantModel(models.Model):
    """A row that belongs to one business. Its migration must call enable_row_security.

    A foreign key to another tenant model sets db_constraint=False and is created by add_tenant_foreign_key.
    """

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    business = models.ForeignKey("accounts.Business", on_delete=models.PROTECT, related_name="+", db_index=False)

    class Meta:
        abstract = True


class JobStatus(models.TextChoices):
    DRAFT = "draft"
    QUEUED = "queued"
    COMPLETED = "completed"
    FAILED = "failed"


class Job(TenantModel):
    """Deferred work that a member requested and that runs in one transaction; see tendero.core.jobs."""

    member = models.ForeignKey("accounts.Member", on_delete=models.PROTECT, related_name="+", db_constraint=False)
    status = models.CharField(max_length=16, choices=JobStatus.choices, default=JobStatus.QUEUED)
    created_at = models.DateTimeField(default=timezone.now)
    queued_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class IdempotencyRecord(TenantModel):
    key_digest = models.CharField(max_length=64, unique=True)
    request_digest = models.CharField(max_length=64)
    response_status = models.PositiveSmallIntegerField()
    response_body = models.JSONField(encoder=DjangoJSONEncoder)
    created_at = models.DateTimeField(default=timezone.now)


class RateLimitAttempt(models.Model):
    subject_digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    class Meta:
        indexes = (models.Index(fields=["subject_digest", "expires_at"], name="attempt_subject_index"),)
