from datetime import date

import pytest

from tendero.catalog.models import Product
from tendero.spreadsheets.tests.files import build_workbook, build_xlsx, replace_sheet_xml, save_workbook
from tendero.spreadsheets.tests.requests import (
    change_options,
    complete_import,
    get_nonzero_counts,
    list_new_values,
    list_problems,
    preview_file,
)
from tendero.testing.requests import get_field_error_codes

pytestmark = pytest.mark.django_db

HEADER = ["Name", "Price"]


@pytest.fixture
def workbook():
    return build_workbook(Notes=[["Call the supplier"]], Drinks=[HEADER, ["Tea", 2]], Pantry=[HEADER, ["Rice", 3]])


def test_floating_point_error_is_removed(owner_client):
    preview = preview_file(owner_client, build_xlsx(HEADER, ["Tea", 4.350000000000001]))

    assert list_new_values(preview, "sale_price") == ["4.35"]


def test_price_is_rounded_as_its_money_format_shows_it(owner_client):
    preview = preview_file(owner_client, build_xlsx(HEADER, ["Tea", 3.745], number_formats={"B2": "#,##0.00"}))

    assert list_new_values(preview, "sale_price") == ["3.75"]


def test_price_that_shows_three_decimals_is_an_error(owner_client):
    preview = preview_file(owner_client, build_xlsx(HEADER, ["Tea", 3.745]))

    assert list_problems(preview) == [("B2", "too_many_decimals")]


@pytest.mark.parametrize(("value", "number_format"), [(date(2026, 5, 3), "d-mmm"), (0.15, "0%")])
def test_date_or_percentage_is_not_a_price(owner_client, value, number_format):
    preview = preview_file(owner_client, build_xlsx(HEADER, ["Tea", value], number_formats={"B2": number_format}))

    assert list_problems(preview) == [("B2", "invalid_number")]


def test_numeric_zero_is_not_an_empty_cell(owner_client):
    preview = preview_file(owner_client, build_xlsx(HEADER, ["Sample", 0]))

    assert list_new_values(preview, "sale_price") == ["0.00"]


@pytest.mark.parametrize(
    ("number_format", "expected"),
    [("General", "36000291452"), ("0.00E+00", "36000291452"), ("000000000000", "036000291452")],
)
def test_numeric_barcode_keeps_its_digits(owner_client, number_format, expected):
    content = build_xlsx([*HEADER, "Barcode"], ["Tea", 2, 36000291452], number_formats={"C2": number_format})

    assert list_new_values(preview_file(owner_client, content), "barcode") == [expected]


def test_formula_gives_its_saved_result(owner_client):
    content = replace_sheet_xml(build_xlsx(HEADER, ["Tea", 2], [], ["Rice", "=B2*2"]), b"<v />", b"<v>4</v>")

    assert list_new_values(preview_file(owner_client, content), "sale_price") == ["2.00", "4.00"]


def test_formula_without_a_saved_result_is_an_error(owner_client):
    preview = preview_file(owner_client, build_xlsx(HEADER, ["Tea", "=1+1"]))

    assert list_problems(preview) == [("B2", "formula_error")]


def test_formula_whose_result_is_an_empty_string_is_an_empty_cell(owner_client):
    content = replace_sheet_xml(build_xlsx([*HEADER, "Cost"], ["Tea", 2, '=""']), b'r="C2"', b'r="C2" t="str"')

    assert get_nonzero_counts(preview_file(owner_client, content)) == {"new": 1}


def test_note_beside_the_table_is_not_an_error(owner_client):
    preview = preview_file(owner_client, build_xlsx(HEADER, ["Tea", 2, None, "reorder"]))

    assert get_nonzero_counts(preview) == {"new": 1}


def test_rows_outside_the_declared_dimension_are_read(owner_client):
    content = replace_sheet_xml(build_xlsx(HEADER, ["Tea", 2], ["Rice", 3]), b"A1:B3", b"A1:A1")

    assert get_nonzero_counts(preview_file(owner_client, content)) == {"new": 2}


def test_first_sheet_with_product_headers_is_read(owner_client, workbook):
    preview = preview_file(owner_client, save_workbook(workbook))

    assert (preview["sheet_name"], preview["sheet_names"]) == ("Drinks", ["Notes", "Drinks", "Pantry"])


def test_hidden_sheet_is_not_read(owner_client, workbook):
    workbook["Drinks"].sheet_state = "hidden"

    assert preview_file(owner_client, save_workbook(workbook))["sheet_name"] == "Pantry"


def test_chosen_sheet_is_imported(owner_client, workbook):
    preview = preview_file(owner_client, save_workbook(workbook))

    change_options(owner_client, preview, sheet_name="Pantry")
    complete_import(owner_client, preview)

    assert Product.objects.get().name == "Rice"


def test_unknown_sheet_is_refused(owner_client, workbook):
    response = change_options(owner_client, preview_file(owner_client, save_workbook(workbook)), sheet_name="Toys")

    assert get_field_error_codes(response) == {"sheet_name": "does_not_exist"}
