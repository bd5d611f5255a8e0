from datetime import datetime
from functools import partial
from io import BytesIO

import pytest
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from tendero.catalog.tests.requests import create_product, update_product
from tendero.core.workbooks import write_sheet
from tendero.orders.tests.requests import place_order_at, record_sale
from tendero.reports.tests.requests import complete_export, download_export
from tendero.testing.clients import create_staff_client
from tendero.testing.factories import CategoryFactory, CustomerFactory
from tendero.testing.requests import change_status, run_concurrently

pytestmark = pytest.mark.django_db

CUSTOMER_CELLS = {"Customer": "Ana Paz", "Phone": "+593991234567", "Delivery address": "Sucre 12"}
ORDER_CELLS = {"Order": 1, "Date": datetime.fromisoformat("2026-03-31T21:30"), "Status": "Pending"}


@pytest.fixture
def customer(business):
    return CustomerFactory(business=business, full_name="Ana Paz", phone="+593991234567", address="Sucre 12")


@pytest.fixture
def order_id(customer_client, product):
    return place_order_at("2026-04-01T02:30Z", customer_client, (product, 3)).json()["id"]


def export_workbook(client, **fields):
    return load_workbook(BytesIO(download_export(client, complete_export(client, **fields)).content))


def read_rows(sheet):
    titles, *rows = sheet.values
    return [dict(zip(titles, row, strict=True)) for row in rows]


def test_export_of_an_empty_business_has_every_sheet(owner_client):
    assert export_workbook(owner_client).sheetnames == ["Summary", "Orders", "Lines", "Inventory"]


def test_export_uses_the_requested_language(owner_client, order_id):
    [row] = read_rows(export_workbook(owner_client, language="es")["Pedidos"])

    assert row["Estado"] == "Pendiente"


def test_export_defaults_to_the_account_language(owner, owner_client):
    owner.account.language = "es"
    owner.account.save()

    assert export_workbook(owner_client).sheetnames == ["Resumen", "Pedidos", "Líneas", "Inventario"]


def test_summary_has_number_and_date_cells(business, owner_client, order_id):
    assert read_rows(export_workbook(owner_client)["Summary"]) == [
        {
            "Business": business.name,
            "Currency": "USD",
            "From": datetime.fromisoformat("2026-03-01"),
            "To": datetime.fromisoformat("2026-03-31"),
            "Total sales": 10.5,
            "Profit": 4.5,
            "Orders": 1,
            "Customers": 1,
            "Products": 1,
            "Value at cost": 14,
            "Value at selling price": 24.5,
            "Estimated margin": 10.5,
        }
    ]


def test_order_row_has_number_cells_and_the_local_time(owner_client, order_id):
    [row] = read_rows(export_workbook(owner_client)["Orders"])

    assert row == {**ORDER_CELLS, "Channel": "Customer app", "Total": 10.5, "Cost": 6, **CUSTOMER_CELLS}


def test_line_row_has_the_snapshot_of_the_product(owner_client, order_id, product):
    update_product(owner_client, product, name="Lemonade", sale_price="9.00", cost_price="8.00")

    [row] = read_rows(export_workbook(owner_client)["Lines"])

    assert row == {
        **ORDER_CELLS,
        "Product": "Cola",
        "Quantity": 3,
        "Selling price": 3.5,
        "Cost price": 2,
        "Total": 10.5,
    }


def test_inventory_lists_active_products(business, owner_client):
    category = CategoryFactory(business=business, name="Drinks")
    create_product(owner_client, category_id=category.id, barcode="036000291452", stock=-3, cost_price="2.00")
    create_product(owner_client, active=False)

    [row] = read_rows(export_workbook(owner_client)["Inventory"])

    assert list(row.values()) == ["Cola", "Drinks", "036000291452", -3, 2, 3.5]


@pytest.mark.parametrize("sheet_name", ["Orders", "Lines"])
def test_orders_outside_the_range_are_omitted(owner_client, order_id, sheet_name):
    assert read_rows(export_workbook(owner_client, date_to="2026-03-30")[sheet_name]) == []


def test_counter_sale_without_a_customer_is_listed(time_machine, owner_client, product):
    time_machine.move_to(datetime.fromisoformat("2026-03-10T12:00Z"))
    record_sale(owner_client, (product, 1))

    [row] = read_rows(export_workbook(owner_client)["Orders"])

    assert (row["Channel"], row["Customer"]) == ("Counter", None)


@pytest.mark.parametrize(
    ("permissions", "expected_cells"), [([], {}), (["orders"], CUSTOMER_CELLS), (["customers"], CUSTOMER_CELLS)]
)
def test_customer_details_follow_permissions(business, order_id, permissions, expected_cells):
    [row] = read_rows(export_workbook(create_staff_client(business, "reports", *permissions))["Orders"])

    assert {title: row[title] for title in row.keys() & CUSTOMER_CELLS.keys()} == expected_cells


@pytest.mark.parametrize("name", ["=1+1", "+Cola", "@SUM(A1)", "{=A1}", "007", "https://example.com", "<r>a & b</r>"])
def test_user_text_stays_text(owner_client, name):
    create_product(owner_client, name=name)

    cell = export_workbook(owner_client)["Inventory"]["A2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (name, "s", None)


@pytest.mark.parametrize("name", ["a\x01\x1bb", "a\r\n\tb", "a\uffffb", "a_x0041_b"], ids=ascii)
def test_control_characters_survive(owner_client, name):
    create_product(owner_client, name=name)

    # The format stores them as _xHHHH_ escapes, which openpyxl does not decode on load.
    assert unescape(export_workbook(owner_client)["Inventory"]["A2"].value) == name


def test_rows_past_the_sheet_limit_continue_on_a_numbered_sheet(monkeypatch, owner_client):
    monkeypatch.setattr("tendero.core.workbooks.MAX_SHEET_DATA_ROWS", 2)
    for name in "ABC":
        create_product(owner_client, name=name)

    workbook = export_workbook(owner_client)

    names_by_sheet = [[row["Product"] for row in read_rows(workbook[title])] for title in ("Inventory", "Inventory 2")]
    assert names_by_sheet == [["A", "B"], ["C"]]


@pytest.mark.django_db(transaction=True)
def test_sheets_agree_when_an_order_is_cancelled_during_the_export(monkeypatch, owner_client, order_id):
    def write_sheet_then_cancel_order(*arguments):
        write_sheet(*arguments)
        run_concurrently(partial(change_status, owner_client, order_id, "pending", "cancelled"))

    monkeypatch.setattr("tendero.reports.workbook.write_sheet", write_sheet_then_cancel_order)

    workbook = export_workbook(owner_client)

    [summary], [order], [product] = (read_rows(workbook[title]) for title in ("Summary", "Orders", "Inventory"))
    assert (summary["Total sales"], order["Status"], product["Stock"]) == (10.5, "Pending", 7)
