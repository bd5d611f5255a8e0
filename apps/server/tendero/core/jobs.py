"""Deferred work. Rows are the queue of record: beat enqueues again whatever Redis or a worker lost."""

import logging
from collections.abc import Callable
from contextlib import suppress
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from celery import current_app
from django.conf import settings
from django.core.cache import cache
from django.db import InterfaceError, OperationalError, transaction
from django.db.models import QuerySet
from django.utils import timezone
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from tendero.core.models import Job, JobStatus
from tendero.core.tenancy import bypass_row_security, use_tenant

logger = logging.getLogger(__name__)

JOB_TIMEOUT = timedelta(hours=1)
JOB_RETENTION = timedelta(hours=24)

JobType = TypeVar("JobType", bound=Job)


def enqueue_task(task_name: str, *ids: UUID) -> None:
    """Enqueue a task with `ids` after the transaction commits. A broker failure does not fail the request.

    The task is addressed by name because task modules import services.
    """

    def send_task() -> None:
        try:
            current_app.send_task(task_name, args=[str(row_id) for row_id in ids])
        except (BrokerError, RedisError) as error:
            logger.warning("Failed to enqueue %s: %r", task_name, error)

    transaction.on_commit(send_task, robust=True)


def run_job(jobs: QuerySet[JobType], business_id: str, job_id: str, perform_job: Callable[[JobType], None]) -> None:
    """Call `perform_job` in one transaction that holds the job's row lock, then save the job.

    A duplicate task skips the locked row. If the worker or the connection dies, the job stays queued.
    """
    with use_tenant(business_id):
        job = jobs.select_for_update(skip_locked=True).filter(id=job_id, status=JobStatus.QUEUED).first()
        if job is None:
            return
        try:
            with transaction.atomic(), timezone.override(job.business.timezone):
                perform_job(job)
        except (OperationalError, InterfaceError):
            raise
        except Exception:
            logger.exception("%s %s failed", type(job).__name__, job_id)
            jobs.filter(id=job_id).update(status=JobStatus.FAILED)
        else:
            job.status = JobStatus.COMPLETED
            job.save()


def recover_jobs(jobs: QuerySet[JobType], task_name: str) -> None:
    """Enqueue again the queued jobs that no worker holds, and fail those queued longer than JOB_TIMEOUT."""
    now = timezone.now()
    overdue_time = now - timedelta(seconds=settings.JOB_RECOVERY_INTERVAL_SECONDS)
    with bypass_row_security():
        for job in jobs.select_for_update(skip_locked=True).filter(status=JobStatus.QUEUED, queued_at__lt=overdue_time):
            if job.queued_at < now - JOB_TIMEOUT:
                job.status = JobStatus.FAILED
                job.save(update_fields=["status"])
            else:
                enqueue_task(task_name, job.business_id, job.id)


def set_job_progress(job: Job, percent: int) -> None:
    """Progress is kept in Redis because the job's own writes are invisible until it commits."""
    with suppress(RedisError):
        cache.set(f"progress:{job.id}", percent, timeout=JOB_TIMEOUT.total_seconds())


def get_job_progress(job: Job) -> int:
    if job.status == JobStatus.COMPLETED:
        return 100
    try:
        return int(cache.get(f"progress:{job.id}", 0))
    except RedisError:
        return 0
