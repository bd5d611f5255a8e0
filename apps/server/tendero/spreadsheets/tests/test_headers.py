import pytest

from tendero.spreadsheets.headers import match_headers


@pytest.mark.parametrize(
    "header", ["PRECIO DE VENTA", "precio_venta", "SellingPrice", "P.V.P.", "Price [Corner Shop]", "Precio (USD)*"]
)
def test_header_matches_whatever_its_case_punctuation_or_suffix(header):
    assert match_headers(["Name", header])["sale_price"] == 1


def test_regular_price_is_preferred_to_a_discounted_price():
    assert match_headers(["Sale price", "Regular price"])["sale_price"] == 1


def test_another_programs_id_is_not_the_product_id():
    assert match_headers(["ID", "Name"])["id"] is None


def test_woocommerce_product_type_is_not_a_category():
    assert match_headers(["Type", "Name", "Parent"])["category"] is None
