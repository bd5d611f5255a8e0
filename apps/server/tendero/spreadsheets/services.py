"""The life cycle of a product import: upload, preview, confirmation, job and expiry."""

from typing import Any
from urllib.parse import unquote

from django.core.files.base import ContentFile
from django.core.files.storage import storages
from django.core.files.uploadedfile import UploadedFile
from django.utils import timezone

from tendero.accounts.models import Member
from tendero.core.errors import ConflictError, ErrorCode, FieldError
from tendero.core.jobs import JOB_RETENTION, enqueue_task, set_job_progress
from tendero.core.models import JobStatus
from tendero.core.tenancy import bypass_row_security
from tendero.spreadsheets.applying import BATCH_SIZE, apply_table
from tendero.spreadsheets.headers import PRODUCT_FIELDS, ColumnMapping, match_headers
from tendero.spreadsheets.matching import CatalogIndex
from tendero.spreadsheets.models import ImportProblem, ProblemCode, ProductImport
from tendero.spreadsheets.planning import Plan, build_plan
from tendero.spreadsheets.previews import build_preview
from tendero.spreadsheets.reading.files import read_table, read_upload
from tendero.spreadsheets.reading.tables import Table
from tendero.spreadsheets.rows import ParsedTable, RowParser

APPLY_TASK_NAME = "tendero.spreadsheets.tasks.apply_import"


def create_import(*, member: Member, file: "UploadedFile[bytes]") -> dict[str, Any]:
    """Store `file` as a draft and return its preview."""
    content = read_upload(file)
    table = read_table(content)
    # React Native percent-encodes a multipart file name, and PostgreSQL cannot store a NUL.
    file_name = unquote(file.name or "").replace("\0", "")
    draft = ProductImport(business=member.business, member=member, status=JobStatus.DRAFT, file_name=file_name)
    _reset_options(draft, table)
    preview = _save_draft(draft, table)
    storages["private"].save(draft.file_path, ContentFile(content))
    return preview


def update_import(*, product_import: ProductImport, options: dict[str, Any]) -> dict[str, Any]:
    """Change a draft's `sheet_name`, `mapping` or `decimal_mark` and return its new preview."""
    draft = _lock_import(product_import, JobStatus.DRAFT)
    if draft is None:
        raise ConflictError(ErrorCode.JOB_CONFLICT, f"import {product_import.id} is already confirmed")
    table = _read_stored_table(draft, options.get("sheet_name", draft.sheet_name))
    if table.sheet_name != draft.sheet_name:
        _reset_options(draft, table)
    draft.mapping |= options.get("mapping", {})
    draft.decimal_mark = options.get("decimal_mark", draft.decimal_mark)
    _check_mapping(draft.mapping, column_count=len(table.headers))
    return _save_draft(draft, table)


def confirm_import(product_import: ProductImport) -> None:
    """Queue a draft, or a failed import again. An import that is queued or completed stays as it is."""
    locked_import = _lock_import(product_import, JobStatus.DRAFT, JobStatus.FAILED)
    if locked_import is None:
        return
    ambiguous_numbers = locked_import.problems.filter(problem_code=ProblemCode.AMBIGUOUS_NUMBER)
    if problem := ambiguous_numbers.order_by("row_number").first():
        raise FieldError("decimal_mark", "required", f"is required to read {problem.value!r} in cell {problem.cell}")
    locked_import.status = JobStatus.QUEUED
    locked_import.queued_at = timezone.now()
    locked_import.save()
    set_job_progress(locked_import, 0)
    enqueue_task(APPLY_TASK_NAME, locked_import.business_id, locked_import.id)


def perform_import(product_import: ProductImport) -> None:
    table = _read_stored_table(product_import, product_import.sheet_name)
    _save_outcome(product_import, apply_table(product_import, _parse_table(product_import, table)))


def purge_expired_imports() -> None:
    """Delete the imports that were last uploaded or confirmed more than JOB_RETENTION ago."""
    with bypass_row_security():
        expired_imports = ProductImport.objects.filter(queued_at__lt=timezone.now() - JOB_RETENTION)
        for product_import in expired_imports.select_for_update(skip_locked=True):
            storages["private"].delete(product_import.file_path)
            product_import.delete()


def _lock_import(product_import: ProductImport, *statuses: JobStatus) -> ProductImport | None:
    """Filtering by status first keeps a request from waiting for the lock that a running job holds."""
    return ProductImport.objects.select_for_update().filter(id=product_import.id, status__in=statuses).first()


def _read_stored_table(product_import: ProductImport, sheet_name: str | None) -> Table:
    with storages["private"].open(product_import.file_path) as file:
        return read_table(file.read(), sheet_name)


def _reset_options(draft: ProductImport, table: Table) -> None:
    detected_mapping = match_headers(table.headers)
    draft.sheet_name = table.sheet_name
    draft.mapping = {field_name: detected_mapping[field_name] for field_name in PRODUCT_FIELDS}
    draft.decimal_mark = None


def _check_mapping(mapping: ColumnMapping, *, column_count: int) -> None:
    for field_name, column_index in mapping.items():
        if column_index is not None and column_index >= column_count:
            message = f"{field_name} must be a column index below {column_count}, got {column_index}"
            raise FieldError("mapping", "does_not_exist", message)


def _parse_table(product_import: ProductImport, table: Table) -> ParsedTable:
    return RowParser(table, product_import.mapping, product_import.decimal_mark).parse_table()


def _save_draft(draft: ProductImport, table: Table) -> dict[str, Any]:
    plan = build_plan(_parse_table(draft, table), CatalogIndex(draft.business))
    _save_outcome(draft, plan)
    return build_preview(draft, table, plan)


def _save_outcome(product_import: ProductImport, plan: Plan) -> None:
    product_import.counts = plan.count_rows()
    product_import.save()
    product_import.problems.all().delete()
    for problem in plan.problems:
        problem.business_id = product_import.business_id
        problem.product_import_id = product_import.id
    ImportProblem.objects.bulk_create(plan.problems, batch_size=BATCH_SIZE)
