import pytest

from tendero.catalog.tests.requests import create_product
from tendero.testing.lists import list_values

pytestmark = pytest.mark.django_db


def find_barcodes(client, barcode):
    return list_values(client, "/products", "barcode", barcode=barcode)


@pytest.mark.parametrize(
    ("stored_barcode", "scanned_barcode"),
    [
        pytest.param("036000291452", "0036000291452", id="UPC-A as EAN-13"),
        pytest.param("4006381333931", "04006381333931", id="EAN-13 as GTIN-14"),
        pytest.param("96385074", "00000096385074", id="EAN-8 as GTIN-14"),
        pytest.param("0 36000-29145 2", "036000291452", id="spaces and hyphens"),
        pytest.param("36000291452", "036000291452", id="UPC-A without its leading zero"),
        pytest.param("4252614", "04252614", id="UPC-E without its leading zero"),
        pytest.param("042100005264", "04252614", id="UPC-E with selector 1"),
        pytest.param("063200009716", "06397126", id="UPC-E with selector 2"),
        pytest.param("086700000939", "08679339", id="UPC-E with selector 3"),
        pytest.param("023450000017", "02345147", id="UPC-E with selector 4"),
        pytest.param("02345673", "023456000073", id="UPC-E with selector 7"),
        pytest.param("SKU-12/b", "SKU-12/b", id="not a GTIN"),
    ],
)
def test_equivalent_barcodes_match(owner_client, product, stored_barcode, scanned_barcode):
    create_product(owner_client, barcode=stored_barcode)

    assert find_barcodes(owner_client, scanned_barcode) == [stored_barcode]


@pytest.mark.parametrize(
    ("stored_barcode", "scanned_barcode"),
    [
        pytest.param("036000291452", "10036000291459", id="case of the same item"),
        pytest.param("042100005265", "04252615", id="UPC-E with a wrong check digit"),
        pytest.param("0012", "12", id="short internal codes"),
    ],
)
def test_different_barcodes_do_not_match(owner_client, stored_barcode, scanned_barcode):
    create_product(owner_client, barcode=stored_barcode)

    assert find_barcodes(owner_client, scanned_barcode) == []


def test_products_may_share_a_barcode(owner_client):
    for name in ("Red cap", "Blue cap"):
        create_product(owner_client, name=name, barcode="96385074")

    assert len(find_barcodes(owner_client, "96385074")) == 2
