import pytest

from tendero.catalog.tests.requests import adjust_stock, create_product, update_product
from tendero.testing.clients import create_staff_client
from tendero.testing.factories import CategoryFactory, ProductFactory
from tendero.testing.lists import count_queries, list_rows, list_values

pytestmark = pytest.mark.django_db


def list_names(client, **query):
    return list_values(client, "/products", "name", **query)


def test_products_are_sorted_by_name_ignoring_case_and_accents(owner_client):
    for name in ("Zumo", "banana", "Ácido"):
        create_product(owner_client, name=name)

    assert list_names(owner_client) == ["Ácido", "banana", "Zumo"]


def test_page_has_50_rows(business, owner_client):
    ProductFactory.create_batch(51, business=business, stock=0)

    assert len(owner_client.get("/products").json()["results"]) == 50


def test_products_with_one_name_are_listed_once_across_pages(business, owner_client):
    products = ProductFactory.create_batch(52, business=business, name="Cola", stock=0)

    assert list_values(owner_client, "/products", "id") == sorted(str(product.id) for product in products)


@pytest.mark.parametrize("search", ["cafe", "CAFÉ", "cafe\u0301", " molido   cafe ", "oli", "036000291452"])
def test_search_finds_a_product_by_any_form_of_its_name_or_by_barcode(owner_client, product, search):
    create_product(owner_client, name="Café molido", barcode="0036000291452")

    assert list_names(owner_client, search=search) == ["Café molido"]


def test_search_with_a_typographic_apostrophe_finds_an_ascii_one(owner_client):
    create_product(owner_client, name="Lay's chips")

    assert list_names(owner_client, search="Lay\u2019s") == ["Lay's chips"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "cola light"])
def test_search_needs_a_literal_match_of_every_term(owner_client, product, search):
    assert list_names(owner_client, search=search) == []


def test_search_finds_a_renamed_product(owner_client, product):
    update_product(owner_client, product, name="Piña")

    assert list_names(owner_client, search="pina") == ["Piña"]


def test_list_filters_by_category(business, owner_client, product):
    category = CategoryFactory(business=business)
    create_product(owner_client, name="Water", category_id=category.id)

    assert list_names(owner_client, category_id=category.id) == ["Water"]


@pytest.mark.parametrize(("active", "expected_names"), [("true", ["Cola"]), ("false", ["Tea"]), ("", ["Cola", "Tea"])])
def test_list_filters_by_active(owner_client, product, active, expected_names):
    create_product(owner_client, name="Tea", active=False)

    assert list_names(owner_client, active=active) == expected_names


@pytest.mark.parametrize(("stock_state", "expected_stocks"), [("out", [-1, 0]), ("low", [1, 5]), ("ok", [6])])
def test_stock_state_follows_the_threshold(business, owner_client, stock_state, expected_stocks):
    for stock in (-1, 0, 1, 5, 6):
        ProductFactory(business=business, stock=stock, low_stock_threshold=5)

    rows = list_rows(owner_client, "/products", stock_state=stock_state)

    assert {row["stock"]: row["stock_state"] for row in rows} == dict.fromkeys(expected_stocks, stock_state)


def test_summary_counts_the_stock_states_of_active_products(business, owner_client):
    for stock, active in [(10, True), (5, True), (0, True), (-1, True), (0, False), (1, False)]:
        ProductFactory(business=business, stock=stock, active=active)

    summary = owner_client.get("/products/summary").json()

    assert summary == {"active_count": 4, "inactive_count": 2, "low_count": 1, "out_count": 2}


@pytest.mark.parametrize(
    ("permissions", "has_cost"),
    [(["catalog"], True), (["stock", "reports"], True), (["stock"], False), (["orders"], False)],
)
def test_cost_needs_the_catalog_or_reports_permission(business, product, permissions, has_cost):
    [row] = list_rows(create_staff_client(business, *permissions), "/products")

    assert ("cost_price" in row) is has_cost


@pytest.mark.parametrize(
    "path",
    ["/products", "/categories", "/stock-movements", "/stock-alerts", "/stock-alerts/recent?since=2020-01-01T00:00Z"],
)
def test_list_query_count_is_constant(business, owner_client, path):
    def create_low_product():
        category = CategoryFactory(business=business)
        product = ProductFactory(business=business, category=category, photos=["photos/cover.jpg"])
        adjust_stock(create_staff_client(business, "stock"), product, -6)

    create_low_product()
    expected_count = count_queries(owner_client, path)

    for _ in range(3):
        create_low_product()

    assert count_queries(owner_client, path) == expected_count


@pytest.mark.parametrize("barcode", ["SKU-12", "0 36000 29145 2"])
def test_search_finds_a_barcode_that_is_not_only_digits(business, owner_client, barcode):
    ProductFactory(business=business, barcode=barcode)

    assert list_values(owner_client, "/products", "barcode", search=barcode) == [barcode]
