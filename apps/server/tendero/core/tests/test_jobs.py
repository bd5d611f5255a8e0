from contextlib import contextmanager
from datetime import date, timedelta
from unittest.mock import Mock
from uuid import uuid4

import psycopg
import pytest
from celery import Celery, current_app
from django.db import OperationalError, connection, transaction
from django.utils import timezone

from tendero.catalog.models import Category
from tendero.core import jobs
from tendero.core.models import JobStatus
from tendero.reports.models import ReportExport
from tendero.testing.factories import BusinessFactory, CategoryFactory
from tendero.testing.outages import REDIS_FAILURES, open_failed_redis
from tendero.testing.roles import use_application_role

pytestmark = pytest.mark.django_db(transaction=True)

TASK_NAME = "tendero.example"


@pytest.fixture
def job(owner):
    day = date(2026, 3, 1)
    return ReportExport.objects.create(
        business=owner.business, member=owner, date_from=day, date_to=day, language="en", has_customer_details=False
    )


def run_job(job, perform_job, business_id=None):
    with use_application_role():
        jobs.run_job(ReportExport.objects.all(), str(business_id or job.business_id), str(job.id), perform_job)
    job.refresh_from_db()


def recover_job(job, queued_duration):
    ReportExport.objects.filter(id=job.id).update(queued_at=timezone.now() - queued_duration)
    recover_jobs()
    job.refresh_from_db()


def recover_jobs():
    with use_application_role():
        jobs.recover_jobs(ReportExport.objects.all(), TASK_NAME)


def pop_task_arguments():
    """Empty the broker's queue and return the arguments of its TASK_NAME tasks."""
    with current_app.connection_for_read() as broker:
        messages = list(iter(lambda: broker.default_channel.basic_get("celery", no_ack=True), None))
    return [message.payload[0] for message in messages if message.headers["task"] == TASK_NAME]


@contextmanager
def lock_in_another_connection(job):
    with psycopg.connect(**{**connection.get_connection_params(), "options": ""}) as other_connection:
        other_connection.execute("SELECT FROM reports_reportexport WHERE id = %s FOR UPDATE", [job.id])
        yield


class TestEnqueueTask:
    def test_task_reaches_the_broker_after_the_commit(self):
        row_id = uuid4()

        with transaction.atomic():
            jobs.enqueue_task(TASK_NAME, row_id)

        assert pop_task_arguments() == [[str(row_id)]]

    def test_rolled_back_transaction_enqueues_nothing(self):
        with transaction.atomic():
            jobs.enqueue_task(TASK_NAME, uuid4())
            transaction.set_rollback(True)

        assert pop_task_arguments() == []

    @pytest.mark.parametrize("failure", REDIS_FAILURES)
    def test_broker_failure_is_logged_as_one_warning(self, settings, monkeypatch, caplog, failure):
        with open_failed_redis(failure) as url, Celery(set_as_current=False, fixups=[]) as app:
            app.conf.broker_url = url.replace("unix:", "redis+socket:")
            app.conf.broker_transport_options = settings.CELERY_BROKER_TRANSPORT_OPTIONS
            app.conf.task_publish_retry = settings.CELERY_TASK_PUBLISH_RETRY
            monkeypatch.setattr(jobs, "current_app", app)

            jobs.enqueue_task(TASK_NAME, uuid4())

        assert [(record.name, record.levelname) for record in caplog.records] == [("tendero.core.jobs", "WARNING")]


class TestRunJob:
    def test_job_is_completed(self, job):
        run_job(job, Mock())

        assert job.status == JobStatus.COMPLETED

    def test_duplicate_task_does_not_repeat_the_job(self, job):
        perform_job = Mock()

        run_job(job, perform_job)
        run_job(job, perform_job)

        perform_job.assert_called_once_with(job)

    def test_job_that_another_worker_holds_is_skipped(self, job):
        with lock_in_another_connection(job):
            run_job(job, Mock())

        assert job.status == JobStatus.QUEUED

    def test_job_of_another_business_is_skipped(self, job):
        run_job(job, Mock(), business_id=BusinessFactory().id)

        assert job.status == JobStatus.QUEUED

    def test_job_runs_in_the_time_zone_of_its_business(self, job):
        zone_names = []

        run_job(job, lambda _: zone_names.append(timezone.get_current_timezone_name()))

        assert zone_names == ["America/Guayaquil"]

    def test_exception_fails_the_job_and_rolls_back_its_writes(self, job):
        def write_and_raise(job):
            CategoryFactory(business=job.business)
            raise ValueError

        run_job(job, write_and_raise)

        assert (job.status, Category.objects.count()) == (JobStatus.FAILED, 0)

    def test_database_outage_leaves_the_job_queued(self, job):
        with pytest.raises(OperationalError):
            run_job(job, Mock(side_effect=OperationalError))

        job.refresh_from_db()
        assert job.status == JobStatus.QUEUED


class TestRecoverJobs:
    def test_overdue_job_is_enqueued_again(self, job):
        recover_job(job, queued_duration=timedelta(minutes=5))

        assert pop_task_arguments() == [[str(job.business_id), str(job.id)]]

    def test_recent_job_is_not_enqueued_again(self, job):
        recover_job(job, queued_duration=timedelta(0))

        assert pop_task_arguments() == []

    @pytest.mark.parametrize("status", [JobStatus.DRAFT, JobStatus.COMPLETED, JobStatus.FAILED])
    def test_job_that_is_not_queued_is_ignored(self, job, status):
        ReportExport.objects.update(status=status)

        recover_job(job, queued_duration=timedelta(minutes=5))

        assert pop_task_arguments() == []

    def test_job_that_a_worker_holds_is_not_enqueued_again(self, job):
        ReportExport.objects.update(queued_at=timezone.now() - timedelta(minutes=5))

        with lock_in_another_connection(job):
            recover_jobs()

        assert pop_task_arguments() == []

    def test_job_past_the_timeout_fails(self, job):
        recover_job(job, queued_duration=jobs.JOB_TIMEOUT + timedelta(seconds=1))

        assert (job.status, pop_task_arguments()) == (JobStatus.FAILED, [])


class TestJobProgress:
    def test_progress_is_read_back(self, job):
        jobs.set_job_progress(job, 40)

        assert jobs.get_job_progress(job) == 40

    def test_completed_job_is_at_100(self, job):
        run_job(job, lambda job: jobs.set_job_progress(job, 40))

        assert jobs.get_job_progress(job) == 100

    @pytest.mark.parametrize("failure", REDIS_FAILURES)
    def test_progress_is_zero_without_redis(self, job, settings, failure):
        with open_failed_redis(failure) as url:
            settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": url}}

            jobs.set_job_progress(job, 40)

            assert jobs.get_job_progress(job) == 0
