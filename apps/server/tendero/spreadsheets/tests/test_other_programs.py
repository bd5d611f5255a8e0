"""Files in the export layouts of other store programs."""

import pytest

from tendero.spreadsheets.tests.requests import list_new_values, list_problems, preview_csv

pytestmark = pytest.mark.django_db

EXPORTS = {
    "loyverse": (
        "Handle,Name,Category,Option 1 value,Available for sale [Kiosk],Price [Kiosk],In stock [Kiosk]",
        "juice,Juice,Drinks,Small,N,1.10,7.000",
        "juice,,,Large,Y,2.20,-2.000",
    ),
    "shopify": (
        "Handle,Title,Type,Option1 Value,Option2 Value,Variant Price,Image Src,Status",
        "scarf,Scarf,Clothing,Default Title,,12,front.jpg,active",
        "scarf,,,,,,back.jpg,",
        "socks,Socks,Footwear,Blue,S,4,,draft",
        "socks,,,Blue,M,5,,",
    ),
    "square": (
        "Item Name,Variation Name,Online Sale Price,Price,Archived,Current Quantity Kiosk,Stock Alert Count Kiosk",
        "Scone,Regular,1.00,2.50,N,9,3",
        "Latte,Large,,4.00,Y,,",
    ),
    "woocommerce": (
        "ID,Type,SKU,Name,In stock?,Stock,Sale price,Regular price,Categories,Parent",
        '7,variable,vase,Vase,1,,,,"Garden > Pots, Gifts",',
        "8,variation,,Vase - Tall,1,6,20,25,,vase",
        "9,variation,,Vase - Short,1,2,,18,,id:7",
    ),
}


@pytest.mark.parametrize(
    ("program", "field_name", "expected"),
    [
        ("loyverse", "name", ["Juice - Small", "Juice - Large"]),
        ("loyverse", "category", ["Drinks", "Drinks"]),
        ("loyverse", "stock", [7, -2]),
        ("loyverse", "active", [False, True]),
        ("shopify", "name", ["Scarf", "Socks - Blue / S", "Socks - Blue / M"]),
        ("shopify", "category", ["Clothing", "Footwear", "Footwear"]),
        ("shopify", "active", [True, False, False]),
        ("square", "name", ["Scone", "Latte - Large"]),
        ("square", "sale_price", ["2.50", "4.00"]),
        ("square", "stock", [9, 0]),
        ("square", "low_stock_threshold", [3, 5]),
        ("square", "active", [True, False]),
        ("woocommerce", "sale_price", ["25.00", "18.00"]),
        ("woocommerce", "stock", [6, 2]),
        ("woocommerce", "category", ["Pots", "Pots"]),
    ],
)
def test_field_is_read_from_the_programs_export(owner_client, program, field_name, expected):
    assert list_new_values(preview_csv(owner_client, *EXPORTS[program]), field_name) == expected


def test_shopify_image_row_is_skipped(owner_client):
    assert list_problems(preview_csv(owner_client, *EXPORTS["shopify"])) == [(3, "no_product_data")]


def test_woocommerce_parent_row_is_skipped(owner_client):
    assert list_problems(preview_csv(owner_client, *EXPORTS["woocommerce"])) == [(2, "variant_parent")]


def test_name_that_is_too_long_with_its_variant_is_an_error(owner_client):
    preview = preview_csv(owner_client, "Name,Variant,Price", f"{'x' * 75},Large,2")

    assert list_problems(preview) == [("A2", "text_too_long")]
