from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core.files.storage import storages
from django.db.models import F

from tendero.catalog.models import Category, Product, StockMovement
from tendero.core.jobs import JOB_RETENTION
from tendero.spreadsheets import applying, tasks
from tendero.spreadsheets.models import ProductImport
from tendero.spreadsheets.tests.requests import (
    complete_import,
    confirm_import,
    get_import,
    preview_csv,
    run_import_job,
)
from tendero.testing.roles import run_task

pytestmark = pytest.mark.django_db


@pytest.fixture
def draft(owner_client):
    return preview_csv(owner_client, "Name,Category,Price,Stock", "Tea,Drinks,2,1", "Rice,Pantry,3,1", "Ham,,free,1")


@pytest.fixture
def failed_import(owner_client, draft):
    confirm_import(owner_client, draft)
    with patch.object(StockMovement.objects, "bulk_create", side_effect=RuntimeError):
        run_import_job(draft)
    return get_import(owner_client, draft)


@pytest.fixture
def send_task():
    with patch("celery.Celery.send_task") as mock:
        yield mock


def backdate_imports(duration):
    ProductImport.objects.update(queued_at=F("queued_at") - duration)


def test_unconfirmed_import_is_not_applied(draft):
    run_import_job(draft)

    assert not Product.objects.exists()


def test_repeated_confirmation_enqueues_one_task(
    owner_client, business, draft, send_task, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        statuses = [confirm_import(owner_client, draft).json()["status"] for _ in range(2)]

    assert statuses == ["queued", "queued"]
    send_task.assert_called_once_with(tasks.apply_import.name, args=[str(business.id), draft["id"]])


def test_completed_import_is_not_applied_again(owner_client, draft):
    expected = complete_import(owner_client, draft)

    assert complete_import(owner_client, draft) == expected


def test_progress_rises_with_each_batch(owner_client, draft):
    with patch.object(applying, "BATCH_SIZE", 1), patch.object(applying, "set_job_progress") as set_job_progress:
        result = complete_import(owner_client, draft)

    assert [call.args[1] for call in set_job_progress.call_args_list] == [20, 35, 65, 95]
    assert result["progress_percent"] == 100


def test_failed_job_writes_nothing(failed_import):
    assert failed_import["status"] == "failed"
    assert (Product.objects.count(), Category.objects.count()) == (0, 0)


def test_failed_import_can_be_confirmed_again(owner_client, failed_import):
    complete_import(owner_client, failed_import)

    assert Product.objects.count() == 2


def test_lost_task_is_enqueued_again(owner_client, business, draft, send_task, django_capture_on_commit_callbacks):
    confirm_import(owner_client, draft)
    backdate_imports(timedelta(minutes=5))

    with django_capture_on_commit_callbacks(execute=True):
        run_task(tasks.recover_imports)

    send_task.assert_called_once_with(tasks.apply_import.name, args=[str(business.id), draft["id"]])


def test_expired_import_is_deleted_with_its_file(draft):
    file_path = ProductImport.objects.get().file_path
    backdate_imports(JOB_RETENTION)

    run_task(tasks.delete_expired_imports)

    assert not ProductImport.objects.exists()
    assert not storages["private"].exists(file_path)


def test_recent_import_is_kept(draft):
    run_task(tasks.delete_expired_imports)

    assert storages["private"].exists(ProductImport.objects.get().file_path)
