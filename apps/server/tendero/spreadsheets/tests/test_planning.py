from uuid import uuid4

import pytest

from tendero.spreadsheets.tests.requests import get_nonzero_counts, list_new_values, list_problems, preview_csv
from tendero.testing.factories import CategoryFactory, ProductFactory

pytestmark = pytest.mark.django_db


def test_match_by_id_renames_the_product(owner_client, business):
    product = ProductFactory(business=business, name="Tea")

    preview = preview_csv(owner_client, "Tendero ID,Name", f"{product.id},Green tea")

    assert get_nonzero_counts(preview) == {"changed": 1}
    assert list_new_values(preview, "name") == ["Green tea"]


def test_row_with_an_unknown_id_matches_by_name(owner_client, business):
    ProductFactory(business=business, name="Tea")

    assert get_nonzero_counts(preview_csv(owner_client, "Tendero ID,Name", f"{uuid4()},Tea")) == {"unchanged": 1}


def test_name_with_another_apostrophe_matches(owner_client, business):
    ProductFactory(business=business, name="Lay\u2019s")

    assert get_nonzero_counts(preview_csv(owner_client, "Name", "Lay's")) == {"unchanged": 1}


def test_product_of_another_business_does_not_match(owner_client):
    product = ProductFactory(name="Tea")

    assert get_nonzero_counts(preview_csv(owner_client, "Tendero ID,Name,Price", f"{product.id},Tea,2")) == {"new": 1}


def test_other_spellings_of_name_category_and_barcode_change_nothing(owner_client, business):
    category = CategoryFactory(business=business, name="Lácteos")
    ProductFactory(business=business, name="Café molido", category=category, barcode="036000291452")

    preview = preview_csv(owner_client, "Name,Category,Barcode", "CAFE  MOLIDO,lacteos,36000291452")

    assert get_nonzero_counts(preview) == {"unchanged": 1}


@pytest.mark.parametrize("line", ["Tea,B2,2", "Rice,A1,2"])
def test_different_name_or_barcode_is_a_new_product(owner_client, business, line):
    ProductFactory(business=business, name="Tea", barcode="A1")

    assert get_nonzero_counts(preview_csv(owner_client, "Name,Barcode,Price", line)) == {"new": 1}


@pytest.mark.parametrize("line", ["Tea,,9", "Tea,N/A,9", ",A1,9"])
def test_name_or_barcode_alone_matches_a_single_product(owner_client, business, line):
    ProductFactory(business=business, name="Tea", barcode="A1")

    assert get_nonzero_counts(preview_csv(owner_client, "Name,Barcode,Price", line)) == {"changed": 1}


def test_barcode_is_added_to_a_product_without_one(owner_client, business):
    ProductFactory(business=business, name="Tea")

    assert get_nonzero_counts(preview_csv(owner_client, "Name,Barcode", "Tea,A1")) == {"changed": 1}


def test_row_that_matches_several_products_is_an_error(owner_client, business):
    ProductFactory(business=business, name="Tea", barcode="A1")
    ProductFactory(business=business, name="Tea", barcode="B2")

    assert list_problems(preview_csv(owner_client, "Name,Price", "Tea,2")) == [("A2", "ambiguous_match")]


def test_repeated_row_is_skipped(owner_client):
    preview = preview_csv(owner_client, "Name,Price", "Té,2", "TE,2.00")

    assert get_nonzero_counts(preview) == {"new": 1, "skipped": 1}
    assert list_problems(preview) == [("A3", "duplicate_row")]


def test_rows_that_disagree_about_one_product_are_all_errors(owner_client):
    preview = preview_csv(owner_client, "Name,Price", "Tea,2", "Tea,3")

    assert list_problems(preview) == [("A2", "conflicting_rows"), ("A3", "conflicting_rows")]


@pytest.mark.parametrize(("line", "expected"), [(",2", ("A2", "missing_name")), ("Tea,", ("B2", "missing_price"))])
def test_new_product_needs_a_name_and_a_price(owner_client, line, expected):
    assert list_problems(preview_csv(owner_client, "Name,Price", line)) == [expected]


@pytest.mark.parametrize("stock", ["99", "2.5"])
def test_stock_of_an_existing_product_is_reported_as_ignored(owner_client, business, stock):
    ProductFactory(business=business, name="Tea", stock=10)

    preview = preview_csv(owner_client, "Name,Stock", f"Tea,{stock}")

    assert get_nonzero_counts(preview) == {"unchanged": 1}
    assert preview["ignored_stock_count"] == 1


def test_only_missing_categories_of_valid_rows_are_new(owner_client, business):
    CategoryFactory(business=business, name="Drinks")

    preview = preview_csv(
        owner_client, "Name,Category,Price", "Tea,DRINKS,2", "Milk,Lácteos,1", "Cream,lacteos,3", "Kite,Toys,free"
    )

    assert preview["new_category_names"] == ["Lácteos"]
