from celery import shared_task

from tendero.core.jobs import recover_jobs, run_job
from tendero.reports.models import ReportExport
from tendero.reports.services import BUILD_TASK_NAME, purge_expired_exports, write_export_file
from tendero.reports.snapshots import use_snapshot


@shared_task
def build_export(business_id: str, export_id: str) -> None:
    # Orders placed or cancelled while the export runs would otherwise make its sheets disagree.
    with use_snapshot():
        run_job(ReportExport.objects.all(), business_id, export_id, write_export_file)


@shared_task
def recover_exports() -> None:
    recover_jobs(ReportExport.objects.all(), BUILD_TASK_NAME)


@shared_task
def delete_expired_exports() -> None:
    purge_expired_exports()
