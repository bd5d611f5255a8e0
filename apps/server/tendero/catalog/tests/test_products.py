from functools import partial

import pytest

from tendero.catalog.models import Product
from tendero.catalog.tests.requests import create_product, get_product, update_product
from tendero.testing.clients import create_staff_client
from tendero.testing.factories import CategoryFactory, ProductFactory
from tendero.testing.lists import list_rows, list_values
from tendero.testing.requests import change_status, get_field_error_codes, place_order, run_concurrently

pytestmark = pytest.mark.django_db


def test_new_product_has_the_default_values(owner_client):
    expected_values = {"cost_price": "0.00", "stock": 0, "low_stock_threshold": 5, "active": True, "photos": []}

    assert create_product(owner_client).json().items() >= expected_values.items()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        pytest.param("name", "😀" * 80, id="80 code points"),
        ("sale_price", "0.00"),
        ("sale_price", "12.34"),
        ("sale_price", "9999999999.99"),
        ("stock", -3),
        ("low_stock_threshold", 0),
        ("low_stock_threshold", 9_999),
    ],
)
def test_valid_value_is_stored_unchanged(owner_client, field_name, value):
    create_product(owner_client, **{field_name: value})

    assert list_values(owner_client, "/products", field_name) == [value]


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("name", "  ", "blank"),
        ("name", "x" * 81, "max_length"),
        ("name", "a\0b", "null_characters_not_allowed"),
        ("barcode", "1" * 65, "max_length"),
        ("sale_price", None, "null"),
        ("sale_price", "-0.01", "min_value"),
        ("sale_price", "1.005", "max_decimal_places"),
        ("sale_price", "10000000000.00", "max_digits"),
        ("sale_price", "NaN", "invalid"),
        ("cost_price", "-0.01", "min_value"),
        ("stock", 2.5, "invalid"),
        ("stock", 1_000_001, "delta_limit"),
        ("stock", 1_000_000_001, "max_value"),
        ("low_stock_threshold", -1, "min_value"),
        ("low_stock_threshold", 10_000, "max_value"),
    ],
)
def test_invalid_value_is_refused(owner_client, field_name, value, expected_code):
    response = create_product(owner_client, **{field_name: value})

    assert get_field_error_codes(response) == {field_name: expected_code}
    assert not Product.objects.exists()


def test_product_priced_below_cost_is_saved(owner_client):
    assert create_product(owner_client, cost_price="2.00", sale_price="1.50").status_code == 201


def test_new_product_cannot_use_a_category_of_another_business(owner_client):
    response = create_product(owner_client, category_id=CategoryFactory().id)

    assert get_field_error_codes(response) == {"category_id": "does_not_exist"}


def test_edit_cannot_use_a_category_of_another_business(owner_client, product):
    response = update_product(owner_client, product, category_id=CategoryFactory().id)

    assert get_field_error_codes(response) == {"category_id": "does_not_exist"}


def test_creation_repeated_with_one_idempotency_key_creates_one_product(owner_client):
    for _ in range(2):
        create_product(owner_client, headers={"Idempotency-Key": "product-key"})

    assert Product.objects.count() == 1


def test_opening_stock_is_a_movement(owner_client):
    create_product(owner_client, stock=10)

    [movement] = list_rows(owner_client, "/stock-movements")
    assert (movement["reason"], movement["delta"], movement["note"]) == ("manual", 10, "opening")


def test_catalog_permission_sets_opening_stock(business):
    assert create_product(create_staff_client(business, "catalog"), stock=10).json()["stock"] == 10


def test_editing_stock_needs_the_stock_permission(business, product):
    assert update_product(create_staff_client(business, "catalog"), product, stock=4).status_code == 403


def test_renaming_does_not_undo_a_sale(owner_client, customer_client, product):
    place_order(customer_client, (product, 3))

    response = update_product(owner_client, product, name="Lemonade")

    assert response.json()["stock"] == 7
    assert list_values(owner_client, "/stock-movements", "delta") == [-3, 10]


def test_edited_stock_is_reached_by_a_movement_from_the_current_stock(owner_client, customer_client, product):
    place_order(customer_client, (product, 3))

    update_product(owner_client, product, stock=12)

    movement = list_rows(owner_client, "/stock-movements")[0]
    assert (movement["delta"], movement["stock_after"], movement["note"]) == (5, 12, "recount")


def test_null_category_id_clears_the_category(business, owner_client):
    product = ProductFactory(business=business, category=CategoryFactory(business=business))

    assert update_product(owner_client, product, category_id=None).json()["category_id"] is None


def test_edit_advances_updated_at(owner_client, product):
    previous_updated_at = get_product(owner_client, product)["updated_at"]

    assert update_product(owner_client, product, name="Lemonade").json()["updated_at"] > previous_updated_at


@pytest.mark.django_db(transaction=True)
def test_concurrent_edits_of_different_fields_all_apply(owner_client, product):
    changes = {"name": "Lemonade", "sale_price": "9.00", "cost_price": "4.00", "stock": 30, "barcode": "A1"}

    run_concurrently(*[partial(update_product, owner_client, product, **{name: changes[name]}) for name in changes])

    assert get_product(owner_client, product).items() >= changes.items()


def test_product_without_orders_is_deleted(owner_client, product):
    assert owner_client.delete(f"/products/{product.id}").json() == {"outcome": "deleted"}
    assert not Product.objects.exists()


def test_product_with_an_order_is_deactivated_instead_of_deleted(owner_client, customer_client, product):
    place_order(customer_client, (product, 1))

    assert owner_client.delete(f"/products/{product.id}").json() == {"outcome": "deactivated"}
    assert get_product(owner_client, product)["active"] is False


def test_cancelled_order_also_prevents_deletion(owner_client, customer_client, product):
    order_id = place_order(customer_client, (product, 1)).json()["id"]
    change_status(owner_client, order_id, "pending", "cancelled")

    assert owner_client.delete(f"/products/{product.id}").json() == {"outcome": "deactivated"}


@pytest.mark.django_db(transaction=True)
def test_deletion_concurrent_with_an_order_has_a_serial_outcome(owner_client, customer_client, product):
    order_response, deletion_response = run_concurrently(
        partial(place_order, customer_client, (product, 1)), partial(owner_client.delete, f"/products/{product.id}")
    )

    outcome = (order_response.status_code, deletion_response.json()["outcome"])
    assert outcome in [(201, "deactivated"), (400, "deleted")]


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_product_of_another_business_is_not_found(owner_client, method):
    assert getattr(owner_client, method)(f"/products/{ProductFactory().id}").status_code == 404


def test_negative_zero_price_is_zero(owner_client):
    response = owner_client.post("/products", {"name": "Sample", "sale_price": "-0.00"})

    assert response.json()["sale_price"] == "0.00"
