from celery import shared_task

from tendero.core.jobs import recover_jobs, run_job
from tendero.spreadsheets.models import ProductImport
from tendero.spreadsheets.services import APPLY_TASK_NAME, perform_import, purge_expired_imports


@shared_task
def apply_import(business_id: str, import_id: str) -> None:
    run_job(ProductImport.objects.all(), business_id, import_id, perform_import)


@shared_task
def recover_imports() -> None:
    recover_jobs(ProductImport.objects.all(), APPLY_TASK_NAME)


@shared_task
def delete_expired_imports() -> None:
    purge_expired_imports()
