"""Sliding-window rate limits, counted in PostgreSQL so that they hold across processes and without Redis."""

from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone
from rest_framework.exceptions import Throttled

from tendero.core.locks import acquire_lock
from tendero.core.models import RateLimitAttempt
from tendero.core.text import compute_digest


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def check_subject(self, subject: str) -> None:
        """Raise Throttled if `subject` is at the limit. Concurrent attempts by `subject` wait for this transaction."""
        subject_digest = self._compute_subject_digest(subject)
        acquire_lock("rate_limit", subject_digest)
        now = timezone.now()
        attempts = RateLimitAttempt.objects.filter(subject_digest=subject_digest, expires_at__gt=now)
        expiry_times = list(attempts.values_list("expires_at", flat=True))
        if len(expiry_times) >= self.max_count:
            raise Throttled(
                wait=(min(expiry_times) - now).total_seconds(),
                detail=f"The limit is {self.max_count} {self.name} in {self.window.total_seconds():.0f} seconds.",
            )

    def record_attempt(self, subject: str) -> None:
        RateLimitAttempt.objects.create(
            subject_digest=self._compute_subject_digest(subject), expires_at=timezone.now() + self.window
        )

    def _compute_subject_digest(self, subject: str) -> str:
        return compute_digest(f"{self.name}:{subject}")
