from decimal import Decimal

import pytest

from tendero.accounts.models import Permission
from tendero.catalog.models import Category, Product
from tendero.spreadsheets.tests.requests import (
    change_options,
    complete_import,
    confirm_import,
    get_import,
    get_nonzero_counts,
    list_new_values,
    preview_csv,
    preview_file,
)
from tendero.testing.clients import create_staff_client
from tendero.testing.factories import ProductFactory
from tendero.testing.requests import get_field_error_codes

pytestmark = pytest.mark.django_db

IMPORT_ROUTES = [("get", ""), ("patch", ""), ("get", "/problems"), ("post", "/confirm")]


@pytest.fixture
def draft(owner_client):
    return preview_csv(owner_client, "Name,Category,Price,Wholesale", "Tea,Drinks,2,1.50")


@pytest.fixture
def ambiguous_draft(owner_client):
    return preview_csv(owner_client, "Nombre;Precio", "Arroz;12.500")


def test_preview_writes_nothing_to_the_catalog(draft):
    assert draft["status"] == "draft"
    assert (Product.objects.count(), Category.objects.count()) == (0, 0)


def test_sample_row_has_the_old_and_new_values(owner_client, business):
    ProductFactory(business=business, name="Tea", sale_price=Decimal("3.50"))

    [row] = preview_csv(owner_client, "Name,Price", "Tea,4")["sample_rows"]

    assert row["old_values"]["sale_price"] == "3.50"
    assert row["new_values"] == {**row["old_values"], "sale_price": "4.00"}


def test_stock_with_three_decimals_is_read_like_the_prices_beside_it(owner_client):
    preview = preview_csv(owner_client, "Name,Price,Stock", "Rice,5.00,50.000")

    assert list_new_values(preview, "stock") == [50]


def test_fractional_stock_is_an_error_in_its_row_only(owner_client):
    preview = preview_csv(owner_client, "Name,Price,Stock", "Rice,5.00,50.000", "Ham,5.00,2.5")

    assert get_nonzero_counts(preview) == {"new": 1, "error": 1}
    assert preview["problems"] == [
        {
            "row_number": 3,
            "cell": "C3",
            "value": "2.5",
            "product_name": "Ham",
            "problem_code": "not_an_integer",
            "is_skipped": False,
        }
    ]


def test_ambiguous_number_is_asked_about(ambiguous_draft):
    assert ambiguous_draft["number_question"] == {
        "cell": "B2",
        "value": "12.500",
        "product_name": "Arroz",
        "readings": [{"decimal_mark": ".", "number": "12.5"}, {"decimal_mark": ",", "number": "12500"}],
    }


def test_price_is_never_inferred_to_have_three_decimals(owner_client):
    preview = preview_csv(owner_client, "Nombre;Precio", "Sal;2.50", "Arroz;12.500")

    assert preview["number_question"]["cell"] == "B3"


def test_grouped_price_is_read_like_the_prices_beside_it(owner_client):
    preview = preview_csv(owner_client, "Nombre;Precio", "Sal;2,50", "Nevera;1.250")

    assert list_new_values(preview, "sale_price") == ["2.50", "1250.00"]


def test_unanswered_question_blocks_confirmation(owner_client, ambiguous_draft):
    assert get_field_error_codes(confirm_import(owner_client, ambiguous_draft)) == {"decimal_mark": "required"}


def test_answer_decides_the_imported_number(owner_client, ambiguous_draft):
    change_options(owner_client, ambiguous_draft, decimal_mark=",")
    complete_import(owner_client, ambiguous_draft)

    assert Product.objects.get().sale_price == 12500


def test_changed_mapping_decides_the_imported_values(owner_client, draft):
    change_options(owner_client, draft, mapping={"sale_price": 3, "category": None})
    complete_import(owner_client, draft)

    assert Product.objects.values_list("name", "category", "sale_price").get() == ("Tea", None, Decimal("1.50"))


def test_changed_mapping_replaces_the_stored_counts(owner_client, draft):
    change_options(owner_client, draft, mapping={"sale_price": None})

    assert get_nonzero_counts(get_import(owner_client, draft)) == {"error": 1}


def test_mapping_to_a_missing_column_is_refused(owner_client, draft):
    response = change_options(owner_client, draft, mapping={"stock": 4})

    assert get_field_error_codes(response) == {"mapping": "does_not_exist"}


def test_confirmed_import_cannot_be_changed(owner_client, draft):
    confirm_import(owner_client, draft)

    assert change_options(owner_client, draft, decimal_mark=",").status_code == 409


def test_every_problem_can_be_read_in_pages(owner_client):
    preview = preview_csv(owner_client, "Name,Price", *["Tea,free"] * 60)

    first_page = owner_client.get(f"/product-imports/{preview['id']}/problems").json()
    second_page = owner_client.get(first_page["next"]).json()

    assert preview["problems"] == first_page["results"]
    assert [row["row_number"] for row in first_page["results"] + second_page["results"]] == list(range(2, 62))


@pytest.mark.parametrize(("method", "path_suffix"), IMPORT_ROUTES)
def test_import_is_hidden_from_other_members(business, draft, method, path_suffix):
    client = create_staff_client(business, Permission.CATALOG)

    assert getattr(client, method)(f"/product-imports/{draft['id']}{path_suffix}").status_code == 404


@pytest.mark.parametrize(("method", "path"), [("post", "/product-imports"), ("get", "/product-export")])
def test_import_and_export_need_the_catalog_permission(business, method, path):
    client = create_staff_client(business, Permission.STOCK, Permission.REPORTS)

    assert getattr(client, method)(path).status_code == 403


def test_percent_encoded_file_name_is_decoded(owner_client):
    preview = preview_file(owner_client, b"Name,Price\nTea,2", "Lista%20de%20art%C3%ADculos.csv")

    assert preview["file_name"] == "Lista de artículos.csv"
