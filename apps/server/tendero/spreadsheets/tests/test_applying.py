from decimal import Decimal
from unittest.mock import patch

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tendero.accounts.models import Permission
from tendero.catalog.models import Category, Product, StockMovement
from tendero.core.events import Audience, EventType, build_event_message
from tendero.spreadsheets.tests.requests import complete_import, get_nonzero_counts, import_csv, preview_csv
from tendero.testing.clients import create_staff_client
from tendero.testing.factories import CategoryFactory, ProductFactory

pytestmark = pytest.mark.django_db

FULL_HEADER = "Name,Category,Barcode,Cost,Price,Stock,Low stock,Active"
FULL_ROW = "Café,Drinks,036000291452,2,3.50,12,4,No"


def test_new_product_gets_every_mapped_value(owner_client):
    import_csv(owner_client, FULL_HEADER, FULL_ROW)

    product = Product.objects.get(normalized_name="cafe", normalized_barcode="00036000291452")
    assert (product.name, product.category.name, product.barcode) == ("Café", "Drinks", "036000291452")
    assert (product.cost_price, product.sale_price) == (2, Decimal("3.50"))
    assert (product.stock, product.low_stock_threshold, product.active) == (12, 4, False)


def test_existing_product_gets_every_mapped_value_but_stock(owner_client, business):
    product = ProductFactory(business=business, name="Tea", cost_price=1, sale_price=1, stock=10)

    import_csv(owner_client, f"{FULL_HEADER},Tendero ID", f"{FULL_ROW},{product.id}")

    assert get_nonzero_counts(preview_csv(owner_client, FULL_HEADER, FULL_ROW)) == {"unchanged": 1}
    assert (Product.objects.get().stock, StockMovement.objects.get().delta) == (10, 10)


def test_opening_stock_is_a_movement_by_the_member(owner_client, owner):
    import_csv(owner_client, "Name,Price,Stock", "Tea,2,12")

    assert StockMovement.objects.values_list("delta", "note", "member").get() == (12, "opening", owner.id)


def test_catalog_permission_is_enough_to_import(business):
    import_csv(create_staff_client(business, Permission.CATALOG), FULL_HEADER, FULL_ROW)

    assert Product.objects.get().stock == 12


def test_missing_column_and_empty_cell_leave_stored_values(owner_client, business):
    ProductFactory(business=business, name="Tea", barcode="A1", cost_price=2)

    import_csv(owner_client, "Name,Cost,Price", "Tea,,9")

    assert Product.objects.values_list("barcode", "cost_price", "sale_price").get() == ("A1", 2, 9)


def test_importing_a_file_twice_changes_nothing(owner_client):
    lines = [FULL_HEADER, FULL_ROW, "Café,,,,4,,,", "Tea,Drinks,,1,2,-3,,"]
    import_csv(owner_client, *lines)
    expected_products = list(Product.objects.order_by("id").values())

    result = import_csv(owner_client, *lines)

    assert get_nonzero_counts(result) == {"unchanged": 3}
    assert list(Product.objects.order_by("id").values()) == expected_products


def test_valid_rows_are_applied_beside_errors(owner_client):
    import_csv(owner_client, "Name,Price", "Tea,2", "Rice,free")

    assert Product.objects.get().name == "Tea"


def test_new_categories_are_sorted_after_existing_ones(owner_client, business):
    CategoryFactory(business=business, name="Pantry", sort=7)

    import_csv(owner_client, FULL_HEADER, FULL_ROW)

    assert list(Category.objects.order_by("sort").values_list("name", flat=True)) == ["Pantry", "Drinks"]


def test_job_plans_against_the_catalog_at_its_own_time(owner_client, business):
    preview = preview_csv(owner_client, "Name,Price", "Tea,9")
    ProductFactory(business=business, name="Tea")

    result = complete_import(owner_client, preview)

    assert get_nonzero_counts(result) == {"changed": 1}
    assert Product.objects.get().sale_price == 9


def test_raised_threshold_starts_a_stock_alert(owner_client, business):
    ProductFactory(business=business, name="Tea", stock=10)

    import_csv(owner_client, "Name,Low stock", "Tea,10")

    assert Product.objects.get().alert_started_at is not None


def test_new_product_without_stock_starts_no_alert(owner_client):
    import_csv(owner_client, "Name,Price", "Tea,2")

    assert Product.objects.get().alert_started_at is None


def test_import_publishes_one_event_to_each_audience(owner_client, business):
    with patch("tendero.catalog.events.publish_messages") as publish_messages:
        import_csv(owner_client, "Name,Category,Price,Stock", "Tea,Drinks,2,1", "Rice,Pantry,3,1")

    audiences = (Audience.PRODUCTS, Audience.PRODUCTS_WITH_COSTS)
    expected = [build_event_message(business.id, audience, EventType.CATALOG_CHANGED) for audience in audiences]
    publish_messages.assert_called_once_with(expected)


def test_query_count_is_constant_within_a_batch(owner_client):
    def count_queries(indexes):
        with CaptureQueriesContext(connection) as queries:
            import_csv(owner_client, "Name,Category,Price,Stock", *[f"P{index},C{index},2,1" for index in indexes])
        return len(queries)

    assert count_queries(range(2)) == count_queries(range(2, 100))
