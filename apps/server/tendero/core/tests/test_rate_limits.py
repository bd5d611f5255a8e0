from datetime import timedelta

import pytest
from django.utils import timezone

from tendero.core.models import RateLimitAttempt
from tendero.core.tasks import delete_expired_records
from tendero.testing.clients import ApiClient
from tendero.testing.roles import run_task

pytestmark = pytest.mark.django_db


def request_reset(email="rosa@example.com"):
    return ApiClient().post("/auth/password-reset", {"email": email})


@pytest.fixture(autouse=True)
def reach_hourly_limit(use_login_role_in_test_body, time_machine):
    """Make five attempts, the oldest 50 minutes ago and the newest 10."""
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    for _ in range(5):
        request_reset()
        time_machine.shift(timedelta(minutes=10))


def test_refusal_names_the_limit():
    assert request_reset().json()["detail"].startswith("The limit is 5 reset emails per account in 3600 seconds.")


def test_retry_after_is_the_time_until_the_oldest_attempt_expires():
    assert request_reset()["Retry-After"] == "600"


def test_expired_attempt_allows_one_more(time_machine):
    time_machine.shift(timedelta(minutes=10))

    assert [request_reset().status_code for _ in range(2)] == [204, 429]


def test_other_subject_is_unaffected():
    assert request_reset("luis@example.com").status_code == 204


def test_sweep_deletes_only_expired_attempts(time_machine):
    time_machine.shift(timedelta(minutes=25))

    run_task(delete_expired_records)

    assert RateLimitAttempt.objects.count() == 3
