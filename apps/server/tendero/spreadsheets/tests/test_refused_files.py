import pytest

from tendero.spreadsheets.reading.files import MAX_FILE_BYTES, read_table
from tendero.spreadsheets.reading.tables import MAX_COLUMNS, MAX_DATA_ROWS
from tendero.spreadsheets.reading.xlsx_limits import MAX_INFLATED_BYTES, MAX_TAGS_PER_RECORD
from tendero.spreadsheets.tests.files import build_csv, build_xlsx, replace_sheet_xml
from tendero.spreadsheets.tests.requests import upload_file
from tendero.testing.requests import get_field_error_codes

pytestmark = pytest.mark.django_db


def get_refusal_code(client, content, file_name="products.csv"):
    return get_field_error_codes(upload_file(client, content, file_name))["file"]


def build_edited_xlsx(old_xml, new_xml):
    return replace_sheet_xml(build_xlsx(["Name", "Price"], ["Tea", 2]), old_xml, new_xml)


def test_file_over_the_size_limit_is_refused(owner_client):
    assert upload_file(owner_client, b"x" * (MAX_FILE_BYTES + 1)).status_code == 413


def test_file_at_the_row_limit_is_read():
    table = read_table(build_csv("January", "Name,Price", *["Tea,2"] * MAX_DATA_ROWS))

    assert len(table.rows) == MAX_DATA_ROWS


def test_file_over_the_row_limit_is_refused(owner_client):
    content = build_csv("Name,Price", *["Tea,2"] * (MAX_DATA_ROWS + 1))

    assert get_refusal_code(owner_client, content) == "too_many_rows"


def test_file_over_the_column_limit_is_refused(owner_client):
    content = build_csv("Name" + ",Price" * MAX_COLUMNS, "Tea,2")

    assert get_refusal_code(owner_client, content) == "too_many_columns"


@pytest.mark.parametrize("content", [b"", b"\xef\xbb\xbf", b"\r\n", b"Name,Price\r\n"])
def test_file_without_products_is_refused(owner_client, content):
    assert get_refusal_code(owner_client, content) == "empty"


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        ("products.pdf", b"%PDF-1.7\n1 0 obj"),
        ("truncated.xlsx", b"PK\x03\x04\x14"),
        ("encrypted.xlsx", b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(512)),
        ("truncated.csv", "Name,Price".encode("utf-16")[:-1]),
        ("products.csv", "Name,Price\nコーヒー,300".encode("shift-jis")),
    ],
    ids=["other_format", "truncated", "encrypted", "truncated_utf_16", "other_encoding"],
)
def test_unreadable_file_is_refused(owner_client, file_name, content):
    assert get_refusal_code(owner_client, content, file_name) == "unsupported_file"


def test_unclosed_quote_is_refused_with_its_line(owner_client):
    response = upload_file(owner_client, build_csv("Name,Price", '"Tea,2', "Rice,3"))

    assert get_field_error_codes(response) == {"file": "malformed_csv"}
    assert "line 2" in response.json()["detail"]


@pytest.mark.parametrize(
    ("old_xml", "new_xml", "expected_code"),
    [
        (b"A1:B2", b"A1:XFD1048576", "too_many_rows"),
        (b"A1:B2", b"A1:XFD2", "too_many_columns"),
        (b'<row r="2"', b'<row r="2000000000"', "too_many_rows"),
        (b'r="B2"', b'r="XFD2"', "too_many_columns"),
    ],
)
def test_workbook_with_a_huge_dimension_is_refused(owner_client, old_xml, new_xml, expected_code):
    assert get_refusal_code(owner_client, build_edited_xlsx(old_xml, new_xml), "products.xlsx") == expected_code


@pytest.mark.parametrize(
    ("xml", "repeat_count", "expected_code"),
    [
        (b" ", MAX_INFLATED_BYTES, "workbook_too_large"),
        (b"<c/>", MAX_TAGS_PER_RECORD, "workbook_too_large"),
        (b"<row><c><v>1</v></c></row>", 2 * MAX_DATA_ROWS, "too_many_rows"),
    ],
)
def test_workbook_that_inflates_past_the_limits_is_refused(owner_client, xml, repeat_count, expected_code):
    content = build_edited_xlsx(b"</sheetData>", xml * repeat_count + b"</sheetData>")

    assert get_refusal_code(owner_client, content, "products.xlsx") == expected_code
