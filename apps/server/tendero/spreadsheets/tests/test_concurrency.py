from functools import partial
from unittest.mock import patch

import pytest
from django.db import transaction

from tendero.catalog.models import Product
from tendero.catalog.services.stock import lock_products
from tendero.spreadsheets import applying
from tendero.spreadsheets.tests.requests import (
    complete_import,
    confirm_import,
    get_import,
    import_csv,
    preview_csv,
    run_import_job,
)
from tendero.testing.factories import ProductFactory
from tendero.testing.requests import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def call_before_job_commits(client, preview, function):
    """Complete the import, and return what `function` returned on another connection while the job held its locks."""
    results = []
    with patch.object(applying, "publish_catalog_change", lambda _: results.extend(run_concurrently(function))):
        complete_import(client, preview)
    return results[0]


def update_before_job_locks(product, **values):
    """Return a patch that commits `values` on another connection between the job's first plan and its locks."""
    updates = [lambda: Product.objects.filter(id=product.id).update(**values)]

    def update_and_lock_products(business, product_ids):
        if product_ids and updates:
            run_concurrently(updates.pop())
        return lock_products(business, product_ids)

    return patch.object(applying, "lock_products", update_and_lock_products)


def list_unlocked_names():
    with transaction.atomic():
        return sorted(Product.objects.select_for_update(skip_locked=True).values_list("name", flat=True))


def test_concurrent_imports_of_one_file_create_each_product_once(owner_client):
    lines = ["Name,Price", *[f"Product {index},2" for index in range(200)]]
    previews = [preview_csv(owner_client, *lines) for _ in range(2)]
    for preview in previews:
        confirm_import(owner_client, preview)

    run_concurrently(*[partial(run_import_job, preview) for preview in previews])

    assert sorted(get_import(owner_client, preview)["counts"]["new"] for preview in previews) == [0, 200]
    assert Product.objects.count() == 200


def test_job_locks_only_the_products_that_it_changes(owner_client, business):
    for name in ("Absent", "Changed", "Unchanged"):
        ProductFactory(business=business, name=name, sale_price=2)
    preview = preview_csv(owner_client, "Name,Price", "Changed,9", "Unchanged,2")

    assert call_before_job_commits(owner_client, preview, list_unlocked_names) == ["Absent", "Unchanged"]


def test_job_releases_a_product_that_no_longer_needs_a_change(owner_client, business):
    product = ProductFactory(business=business, name="Tea")
    preview = preview_csv(owner_client, "Name,Price", "Tea,9", "Rice,3")

    with update_before_job_locks(product, sale_price=9):
        assert call_before_job_commits(owner_client, preview, list_unlocked_names) == ["Tea"]


def test_job_keeps_a_concurrent_edit_of_other_fields(owner_client, business):
    product = ProductFactory(business=business, name="Tea")

    with update_before_job_locks(product, cost_price=5, stock=7):
        import_csv(owner_client, "Name,Price", "Tea,9")

    assert Product.objects.values_list("cost_price", "sale_price", "stock").get() == (5, 9, 7)


def test_repeated_confirmation_does_not_wait_for_the_running_job(owner_client):
    preview = preview_csv(owner_client, "Name,Price", "Tea,2")

    response = call_before_job_commits(owner_client, preview, partial(confirm_import, owner_client, preview))

    assert (response.json()["status"], response.json()["progress_percent"]) == ("queued", applying.WRITTEN_PERCENT)
