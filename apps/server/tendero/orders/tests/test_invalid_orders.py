from decimal import Decimal
from uuid import uuid4

import pytest

from tendero.catalog.models import Product, StockMovement
from tendero.orders.models import Order, OrderItem
from tendero.testing.factories import ProductFactory
from tendero.testing.requests import get_field_error_codes, place_order

pytestmark = pytest.mark.django_db


def read_stored_rows():
    return [list(model.objects.order_by("id").values()) for model in (Order, OrderItem, Product, StockMovement)]


def build_body(*products, quantity=1):
    return {"items": [{"product_id": product.id, "qty": quantity} for product in products]}


@pytest.fixture(params=[("customer_client", "/storefront/orders"), ("owner_client", "/orders")], ids=["order", "sale"])
def post_refused_order(request):
    """A function that posts to each route that creates orders, and asserts that the request wrote nothing."""
    client_fixture_name, path = request.param
    client = request.getfixturevalue(client_fixture_name)

    def post_order(body, **options):
        previous_rows = read_stored_rows()
        response = client.post(path, body, **options)
        assert read_stored_rows() == previous_rows
        return response

    return post_order


@pytest.mark.parametrize("body", [b'{"items": [', b"\xff\xfe", b'{"items": NaN}'])
def test_malformed_json_is_refused(post_refused_order, body):
    response = post_refused_order(body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize("body", [b"[]", b"null", b"3"])
def test_body_that_is_not_an_object_is_refused(post_refused_order, body):
    response = post_refused_order(body, content_type="application/json")

    assert list(get_field_error_codes(response)) == ["non_field_errors"]


def test_body_over_1_mb_is_refused(post_refused_order, product):
    response = post_refused_order({**build_body(product), "notes": "x" * 2**20})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("items", [None, [], "cola", {}, [None], [{}]])
def test_malformed_items_are_refused(post_refused_order, items):
    assert list(get_field_error_codes(post_refused_order({"items": items}))) == ["items"]


@pytest.mark.parametrize(
    ("quantity", "expected_code"),
    [(0, "min_value"), (-1, "min_value"), (10_001, "max_value"), (10**30, "max_value"), (1.5, "invalid")],
)
def test_invalid_quantity_is_refused(post_refused_order, product, quantity, expected_code):
    response = post_refused_order(build_body(product, quantity=quantity))

    assert get_field_error_codes(response) == {"items": expected_code}


def test_error_names_the_line_and_its_field(post_refused_order, product):
    items = [{"product_id": product.id, "qty": 1}, {"product_id": "cola", "qty": 1}]

    assert post_refused_order({"items": items}).json()["detail"].startswith("items.1.product_id: ")


def test_quantity_limit_applies_to_merged_lines(post_refused_order, product):
    response = post_refused_order(build_body(product, product, quantity=5_001))

    assert get_field_error_codes(response) == {"items": "max_value"}


def test_201_lines_are_refused(post_refused_order, product):
    response = post_refused_order(build_body(*[product] * 201))

    assert get_field_error_codes(response) == {"items": "max_length"}


def test_200_lines_of_10_000_units_are_accepted(business, customer_client):
    lines = [(product, 10_000) for product in ProductFactory.create_batch(200, business=business)]

    assert place_order(customer_client, *lines).json()["total"] == "7000000.00"


def test_unknown_product_is_refused(post_refused_order, product):
    response = post_refused_order(build_body(product, Product(id=uuid4())))

    assert get_field_error_codes(response) == {"items": "product_unavailable"}


def test_inactive_product_is_refused(post_refused_order, business, product):
    response = post_refused_order(build_body(product, ProductFactory(business=business, active=False)))

    assert get_field_error_codes(response) == {"items": "product_unavailable"}


def test_product_of_another_business_is_refused(post_refused_order):
    response = post_refused_order(build_body(ProductFactory()))

    assert get_field_error_codes(response) == {"items": "product_unavailable"}


def test_total_past_12_digits_is_refused(post_refused_order, business):
    product = ProductFactory(business=business, sale_price=Decimal("5000000000.00"))

    assert get_field_error_codes(post_refused_order(build_body(product, quantity=2))) == {"items": "total_limit"}


def test_order_past_the_stock_limit_is_refused(post_refused_order, business, product):
    response = post_refused_order(build_body(product, ProductFactory(business=business, stock=-1_000_000_000)))

    assert get_field_error_codes(response) == {"items": "stock_limit"}


def test_refused_order_leaves_no_gap_in_numbers(business, customer_client, product):
    place_order(customer_client, (ProductFactory(business=business, stock=-1_000_000_000), 1))

    assert place_order(customer_client, (product, 1)).json()["number"] == 1


@pytest.mark.parametrize("field_name", ["notes", "delivery_address"])
def test_nul_character_is_refused(post_refused_order, product, field_name):
    response = post_refused_order({**build_body(product), field_name: "a\0b"})

    assert get_field_error_codes(response) == {field_name: "null_characters_not_allowed"}


@pytest.mark.parametrize(("field_name", "length"), [("notes", 501), ("delivery_address", 401)])
def test_overlong_text_is_refused(post_refused_order, product, field_name, length):
    response = post_refused_order({**build_body(product), field_name: "x" * length})

    assert get_field_error_codes(response) == {field_name: "max_length"}
