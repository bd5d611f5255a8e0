from tendero.reports.models import ReportExport
from tendero.reports.tasks import build_export
from tendero.testing.roles import run_task


def request_export(client, **fields):
    return client.post("/reports/exports", {"date_from": "2026-03-01", "date_to": "2026-03-31", **fields})


def complete_export(client, **fields):
    """Request an export, run its task and return its id."""
    export = ReportExport.objects.get(id=request_export(client, **fields).json()["id"])
    run_task(build_export, export.business_id, export.id)
    return export.id


def download_export(client, export_id):
    return client.get(f"/reports/exports/{export_id}/file")
