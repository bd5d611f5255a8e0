from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tendero.accounts.models import Permission
from tendero.catalog.models import Product
from tendero.spreadsheets.tests.files import save_workbook
from tendero.spreadsheets.tests.requests import complete_import, get_nonzero_counts, preview_file
from tendero.testing.clients import create_staff_client
from tendero.testing.factories import BusinessFactory, CategoryFactory, ProductFactory

pytestmark = pytest.mark.django_db


def export_products(client, **query):
    response = client.get("/product-export", query)
    assert response.status_code == 200
    return response.content


def load_export(client):
    return load_workbook(BytesIO(export_products(client)))


@pytest.mark.parametrize("language", ["en", "es"])
def test_every_exported_column_is_mapped(owner_client, business, language):
    ProductFactory(business=business)

    preview = preview_file(owner_client, export_products(owner_client, language=language))

    assert [field_name for field_name, index in preview["mapping"].items() if index is None] == ["variant"]


def test_export_imports_back_unchanged(owner_client, business):
    category = CategoryFactory(business=business, name="Fruit, nuts > dried")
    ProductFactory(business=business, name="Piña  🍍", category=category, barcode="036000291452", active=False)
    ProductFactory(business=business, name="Total", stock=5_000_000, sale_price=Decimal("9999999999.99"))
    ProductFactory.create_batch(2, business=business, name="Tea")

    assert get_nonzero_counts(preview_file(owner_client, export_products(owner_client))) == {"unchanged": 4}


def test_edited_price_imports_back(owner_client, business):
    ProductFactory(business=business)
    workbook = load_export(owner_client)
    workbook.active["E2"] = 4.25

    complete_import(owner_client, preview_file(owner_client, save_workbook(workbook)))

    assert Product.objects.get().sale_price == Decimal("4.25")


@pytest.mark.parametrize("name", ["+Cola", "=1+1"])
def test_name_is_exported_as_text_and_not_as_a_formula(owner_client, business, name):
    ProductFactory(business=business, name=name)

    cell = load_export(owner_client).active["A2"]

    assert (cell.value, cell.data_type) == (name, "s")


def test_signed_name_and_negative_stock_survive_export_and_import(owner_client, business):
    ProductFactory(business=business, name="+Cola", stock=-3)
    other_business = BusinessFactory()
    other_client = create_staff_client(other_business, Permission.CATALOG)

    complete_import(other_client, preview_file(other_client, export_products(owner_client)))

    assert Product.objects.values_list("name", "stock").get(business=other_business) == ("+Cola", -3)


def test_export_lists_only_the_own_products_by_name(owner_client, business):
    ProductFactory(business=business, name="Tea")
    ProductFactory(business=business, name="Ácido")
    ProductFactory(name="Rice")

    assert [cell.value for cell in load_export(owner_client).active["A"]] == ["Name", "Ácido", "Tea"]


def test_export_defaults_to_the_language_of_the_account(owner_client, owner):
    owner.account.language = "es"
    owner.account.save()

    assert load_export(owner_client).active["A1"].value == "Nombre"
