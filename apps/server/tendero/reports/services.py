"""The life cycle of a report export: request, build, download and expiry."""

from datetime import date
from tempfile import TemporaryFile

from django.core.files import File
from django.core.files.storage import storages
from django.utils import timezone
from rest_framework.exceptions import NotFound

from tendero.accounts.models import Member, Permission
from tendero.core.errors import ConflictError, ErrorCode, ForbiddenError
from tendero.core.jobs import JOB_RETENTION, enqueue_task
from tendero.core.locks import acquire_lock
from tendero.core.models import JobStatus
from tendero.core.tenancy import bypass_row_security
from tendero.reports.models import ReportExport
from tendero.reports.workbook import write_report_workbook

BUILD_TASK_NAME = "tendero.reports.tasks.build_export"


def request_export(*, member: Member, date_from: date, date_to: date, language: str | None = None) -> ReportExport:
    """Queue an export, or return the member's identical one that is still queued."""
    parameters = {
        "business": member.business,
        "member": member,
        "date_from": date_from,
        "date_to": date_to,
        "language": language or member.account.language,
        "has_customer_details": _can_see_customer_details(member),
    }
    acquire_lock("report_exports", member.id)
    if queued_export := ReportExport.objects.filter(status=JobStatus.QUEUED, **parameters).first():
        return queued_export
    export = ReportExport.objects.create(**parameters)
    enqueue_task(BUILD_TASK_NAME, export.business_id, export.id)
    return export


def write_export_file(export: ReportExport) -> None:
    with TemporaryFile() as file:
        write_report_workbook(file, export)
        # An interrupted attempt may have left a file, and the storage would choose another name.
        storages["private"].delete(export.file_path)
        storages["private"].save(export.file_path, File(file))


def open_export_file(*, member: Member, export: ReportExport) -> "File[bytes]":
    if export.has_customer_details and not _can_see_customer_details(member):
        raise ForbiddenError
    if export.status != JobStatus.COMPLETED:
        raise ConflictError(ErrorCode.JOB_CONFLICT, f"export {export.id} is {export.status}, not completed")
    try:
        return storages["private"].open(export.file_path)
    except FileNotFoundError as error:
        raise NotFound(f"the file of export {export.id} no longer exists") from error


def purge_expired_exports() -> None:
    with bypass_row_security():
        for export in ReportExport.objects.filter(created_at__lt=timezone.now() - JOB_RETENTION):
            storages["private"].delete(export.file_path)
            export.delete()


def _can_see_customer_details(member: Member) -> bool:
    """An export has the name, phone and address of an order, which both permissions show in the app."""
    return member.has_any_permission(Permission.ORDERS, Permission.CUSTOMERS)
