from urllib.parse import urlsplit

import pytest

from tendero.testing.factories import ProductFactory
from tendero.testing.requests import get_field_error_codes

pytestmark = pytest.mark.django_db

PROXY_REQUEST_LINE_LIMIT_BYTES = 8192


def fetch_id_pages(client, url):
    pages = []
    while url:
        page = client.get(url).json()
        pages.append([row["id"] for row in page["results"]])
        url = page["next"]
    return pages


@pytest.mark.parametrize(("row_count", "expected_sizes"), [(0, [0]), (50, [50]), (101, [50, 50, 1])])
def test_page_has_at_most_fifty_rows(business, owner_client, row_count, expected_sizes):
    ProductFactory.create_batch(row_count, business=business)

    assert [len(page) for page in fetch_id_pages(owner_client, "/products")] == expected_sizes


@pytest.mark.parametrize("name", ["Cola", "A&B=C+D %20#", "咖啡" * 40, "😀" * 80], ids=["ASCII", "URL", "CJK", "emoji"])
def test_rows_with_equal_names_appear_once_each(business, owner_client, name):
    products = ProductFactory.create_batch(55, business=business, name=name)

    first_page, second_page = fetch_id_pages(owner_client, "/products")

    assert first_page + second_page == sorted(str(product.id) for product in products)


@pytest.mark.parametrize("character", ["😀", "한"])
def test_next_url_after_a_long_name_fits_a_request_line(business, owner_client, character):
    ProductFactory.create_batch(51, business=business, name=character * 80)

    assert len(owner_client.get("/products").json()["next"]) < PROXY_REQUEST_LINE_LIMIT_BYTES


def test_row_inserted_before_the_cursor_repeats_no_row(business, owner_client):
    ProductFactory.create_batch(51, business=business)
    next_url = owner_client.get("/products").json()["next"]

    ProductFactory(business=business, name="Apple")

    assert len(owner_client.get(next_url).json()["results"]) == 1


def test_next_url_keeps_the_filters(business, owner_client):
    ProductFactory.create_batch(51, business=business, name="Cola")
    ProductFactory(business=business, name="Water")

    assert [len(page) for page in fetch_id_pages(owner_client, "/products?search=cola")] == [50, 1]


@pytest.mark.parametrize("cursor", ["text", "WyJhIiwiYiJd:signature", "ñ:ñ", "\0"])
def test_forged_cursor_is_refused(owner_client, cursor):
    assert get_field_error_codes(owner_client.get("/products", {"cursor": cursor})) == {"cursor": "invalid"}


def test_cursor_of_another_list_is_refused(business, owner_client):
    ProductFactory.create_batch(51, business=business)
    query = urlsplit(owner_client.get("/products").json()["next"]).query

    assert get_field_error_codes(owner_client.get(f"/orders?{query}")) == {"cursor": "invalid"}
