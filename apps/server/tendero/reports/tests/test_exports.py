from datetime import timedelta
from functools import partial
from pathlib import Path

import pytest
from django.core.files.storage import storages
from django.utils import timezone

from tendero.accounts.models import Member
from tendero.reports.models import ReportExport
from tendero.reports.tasks import delete_expired_exports, recover_exports
from tendero.reports.tests.requests import complete_export, download_export, request_export
from tendero.testing.clients import create_staff_client
from tendero.testing.requests import get_field_error_codes, run_concurrently
from tendero.testing.roles import run_task

pytestmark = pytest.mark.django_db


def get_export(client, export_id):
    return client.get(f"/reports/exports/{export_id}").json()


def get_file_path(export_id):
    return Path(storages["private"].path(ReportExport.objects.get(id=export_id).file_path))


def test_new_export_is_queued(owner_client):
    export = request_export(owner_client).json()

    assert (export["status"], export["progress_percent"]) == ("queued", 0)


def test_task_completes_the_export(owner_client):
    export = get_export(owner_client, complete_export(owner_client))

    assert (export["status"], export["progress_percent"]) == ("completed", 100)


def test_download_is_named_after_the_range(owner_client):
    response = download_export(owner_client, complete_export(owner_client))

    assert response["Content-Disposition"] == 'attachment; filename="tendero-2026-03-01-2026-03-31.xlsx"'


def test_range_over_5_years_is_refused(owner_client):
    assert get_field_error_codes(request_export(owner_client, date_from="2020-01-01")) == {"date_from": "period_limit"}


@pytest.mark.django_db(transaction=True)
def test_identical_requests_share_one_queued_export(owner_client):
    responses = run_concurrently(*[partial(request_export, owner_client)] * 6)

    assert len({response.json()["id"] for response in responses}) == 1


def test_completed_export_is_not_reused(owner_client):
    assert complete_export(owner_client) != complete_export(owner_client)


def test_queued_export_cannot_be_downloaded(owner_client):
    response = download_export(owner_client, request_export(owner_client).json()["id"])

    assert (response.status_code, response.json()["code"]) == (409, "job_conflict")


def test_only_the_requester_can_download(business, owner_client):
    export_id = complete_export(create_staff_client(business, "reports"))

    assert download_export(owner_client, export_id).status_code == 404


def test_export_with_customer_details_is_refused_after_losing_the_permission(business):
    client = create_staff_client(business, "reports", "orders")
    export_id = complete_export(client)

    Member.objects.update(permissions=["reports"])

    assert download_export(client, export_id).status_code == 403


def test_file_is_outside_the_public_media_directory(settings, owner_client):
    file_path = get_file_path(complete_export(owner_client))

    assert file_path.exists()
    assert not file_path.is_relative_to(settings.MEDIA_ROOT)


def test_export_whose_file_is_missing_is_not_found(owner_client):
    export_id = complete_export(owner_client)

    get_file_path(export_id).unlink()

    assert download_export(owner_client, export_id).status_code == 404


@pytest.mark.parametrize(("age_hours", "expected_status", "is_file_kept"), [(23, 200, True), (25, 404, False)])
def test_sweep_deletes_an_export_after_24_hours(time_machine, owner_client, age_hours, expected_status, is_file_kept):
    export_id = complete_export(owner_client)
    file_path = get_file_path(export_id)
    time_machine.move_to(timezone.now() + timedelta(hours=age_hours))

    run_task(delete_expired_exports)

    assert (download_export(owner_client, export_id).status_code, file_path.exists()) == (expected_status, is_file_kept)


def test_export_queued_for_over_an_hour_fails(time_machine, owner_client):
    export_id = request_export(owner_client).json()["id"]
    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    run_task(recover_exports)

    assert get_export(owner_client, export_id)["status"] == "failed"
