import pytest

from tendero.spreadsheets.tests.requests import get_nonzero_counts, list_new_values, list_problems, preview_csv

pytestmark = pytest.mark.django_db


def test_semicolon_file_with_a_decimal_comma_gives_one_product(owner_client):
    preview = preview_csv(owner_client, "Nombre;Precio", "Café;3,50")

    assert list_new_values(preview, "sale_price") == ["3.50"]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252", "utf-16"])
@pytest.mark.parametrize("name", ["Piña", "2\N{MULTIPLICATION SIGN}1 ™"])
def test_encoding_makes_no_difference(owner_client, name, encoding):
    preview = preview_csv(owner_client, "Nombre\tPrecio", f"{name}\t1,50", encoding=encoding)

    assert list_new_values(preview, "name") == [name]


def test_byte_order_mark_before_a_delimiter_declaration_is_ignored(owner_client):
    preview = preview_csv(owner_client, "sep=;", "Name;Price", "Tea;free", encoding="utf-8-sig")

    assert list_problems(preview) == [("B2", "invalid_number")]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_delimiter_makes_no_difference(owner_client, delimiter):
    preview = preview_csv(owner_client, f"Name{delimiter}Price", f'"Salt, fine; 1 kg"{delimiter}2')

    assert list_new_values(preview, "name") == ["Salt, fine; 1 kg"]


def test_delimiter_declaration_is_not_a_row(owner_client):
    preview = preview_csv(owner_client, "sep=;", "Name;Price", "Tea;free")

    assert list_problems(preview) == [("B2", "invalid_number")]


def test_title_and_blank_rows_are_not_counted(owner_client):
    preview = preview_csv(owner_client, "Inventario", "Fecha;enero", "", "PRODUCTO;PRECIO", ";", "Piña;1,50", "")

    assert get_nonzero_counts(preview) == {"new": 1}


def test_row_numbers_are_those_of_a_spreadsheet_program(owner_client):
    preview = preview_csv(owner_client, "January", "", "Name,Price", '"Green\ntea",2', "Rice,free")

    assert list_problems(preview) == [("B5", "invalid_number")]


def test_unknown_headers_are_shown_unmapped(owner_client):
    preview = preview_csv(owner_client, "Ware;Preis", "Tee;2,50")

    assert [column["header"] for column in preview["columns"]] == ["Ware", "Preis"]
    assert set(preview["mapping"].values()) == {None}


def test_file_without_a_header_keeps_its_first_row(owner_client):
    preview = preview_csv(owner_client, "Tea,2", "Rice,3")

    assert preview["columns"][0] == {"index": 0, "letter": "A", "header": "", "sample_values": ["Tea", "Rice"]}


@pytest.mark.parametrize("line", ["Café,3,50,7", "Café,3,50,"])
def test_row_shifted_by_an_unquoted_comma_is_an_error(owner_client, line):
    preview = preview_csv(owner_client, "Name,Price,Stock", "Tea,2,1", line)

    assert list_problems(preview) == [(3, "extra_cells")]


def test_trailing_delimiter_on_every_row_makes_no_difference(owner_client):
    preview = preview_csv(owner_client, "Name,Price", "Tea,2,", "Rice,3,")

    assert get_nonzero_counts(preview) == {"new": 2}


def test_product_above_the_header_is_reported(owner_client):
    preview = preview_csv(owner_client, "Apple,1", "Name,Price", "Tea,2")

    assert list_problems(preview) == [(1, "above_header")]


@pytest.mark.parametrize("line", ["TOTAL,2", "Name,Price"])
def test_total_or_repeated_header_is_skipped(owner_client, line):
    preview = preview_csv(owner_client, "Name,Price", "Tea,2", line)

    assert list_problems(preview) == [(3, "no_product_data")]
