"""The steps of an import, as the app and the worker take them."""

from django.core.files.uploadedfile import SimpleUploadedFile

from tendero.spreadsheets.models import ProductImport
from tendero.spreadsheets.tasks import apply_import
from tendero.spreadsheets.tests.files import build_csv
from tendero.testing.roles import run_task


def upload_file(client, content, file_name="products.csv"):
    return client.post("/product-imports", {"file": SimpleUploadedFile(file_name, content)}, format="multipart")


def preview_file(client, content, file_name="products.xlsx"):
    response = upload_file(client, content, file_name)
    assert response.status_code == 201, response.content
    return response.json()


def preview_csv(client, *lines, encoding="utf-8"):
    return preview_file(client, build_csv(*lines, encoding=encoding), "products.csv")


def change_options(client, preview, **options):
    return client.patch(f"/product-imports/{preview['id']}", options)


def confirm_import(client, preview):
    return client.post(f"/product-imports/{preview['id']}/confirm")


def get_import(client, preview):
    return client.get(f"/product-imports/{preview['id']}").json()


def run_import_job(preview):
    run_task(apply_import, ProductImport.objects.get(id=preview["id"]).business_id, preview["id"])


def complete_import(client, preview):
    confirm_import(client, preview)
    run_import_job(preview)
    result = get_import(client, preview)
    assert result["status"] == "completed"
    return result


def import_csv(client, *lines):
    return complete_import(client, preview_csv(client, *lines))


def get_nonzero_counts(product_import):
    return {outcome: count for outcome, count in product_import["counts"].items() if count}


def list_new_values(preview, field_name):
    return [row["new_values"][field_name] for row in preview["sample_rows"]]


def list_problems(preview):
    """Return the cell, or else the row number, and the code of each problem."""
    return [(problem["cell"] or problem["row_number"], problem["problem_code"]) for problem in preview["problems"]]
