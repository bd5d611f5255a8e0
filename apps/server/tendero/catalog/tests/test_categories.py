from functools import partial

import pytest

from tendero.catalog.tests.requests import create_product
from tendero.testing.factories import CategoryFactory, ProductFactory
from tendero.testing.requests import get_field_error_codes, run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture
def category(business):
    return CategoryFactory(business=business, name="Café y té")


def create_category(client, name):
    return client.post("/categories", {"name": name})


def list_names(client):
    return [category["name"] for category in client.get("/categories").json()]


def test_new_category_goes_last(owner_client):
    names = ["Snacks", "Drinks", "Tools", "Bakery", "Fruit"]
    for name in names:
        create_category(owner_client, name)

    assert list_names(owner_client) == names


@pytest.mark.parametrize(
    ("name", "expected_code"), [(" CAFE  y te ", "duplicate_category"), (" ", "blank"), ("x" * 81, "max_length")]
)
def test_invalid_name_is_refused(owner_client, category, name, expected_code):
    assert get_field_error_codes(create_category(owner_client, name)) == {"name": expected_code}


def test_name_may_repeat_in_another_business(owner_client):
    assert create_category(owner_client, CategoryFactory().name).status_code == 201


def test_category_can_be_renamed_to_another_form_of_its_name(owner_client, category):
    owner_client.patch(f"/categories/{category.id}", {"name": "CAFÉ Y TÉ"})

    assert list_names(owner_client) == ["CAFÉ Y TÉ"]


def test_category_cannot_take_the_name_of_another(business, owner_client, category):
    response = owner_client.patch(f"/categories/{CategoryFactory(business=business).id}", {"name": category.name})

    assert get_field_error_codes(response) == {"name": "duplicate_category"}


@pytest.mark.parametrize(("requested_names", "expected_names"), [("CBA", "CBA"), ("C", "CAB"), ("BBA", "BAC")])
def test_reorder_puts_the_listed_categories_first(business, owner_client, requested_names, expected_names):
    ids_by_name = {name: CategoryFactory(business=business, name=name).id for name in "ABC"}

    owner_client.post("/categories/reorder", {"ids": [ids_by_name[name] for name in requested_names]})

    assert list_names(owner_client) == list(expected_names)


def test_reorder_refuses_a_category_of_another_business(owner_client):
    response = owner_client.post("/categories/reorder", {"ids": [CategoryFactory().id]})

    assert get_field_error_codes(response) == {"ids": "does_not_exist"}


def test_category_counts_its_products(business, owner_client, category, product):
    ProductFactory.create_batch(2, business=business, category=category)

    assert owner_client.get("/categories").json()[0]["product_count"] == 2


def test_unused_category_is_deleted(owner_client, category):
    assert owner_client.delete(f"/categories/{category.id}").status_code == 204
    assert list_names(owner_client) == []


@pytest.mark.parametrize("active", [True, False])
def test_category_in_use_cannot_be_deleted(business, owner_client, category, active):
    ProductFactory(business=business, category=category, active=active)

    response = owner_client.delete(f"/categories/{category.id}")

    assert (response.status_code, response.json()["code"]) == (409, "category_in_use")


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_a_name_once(owner_client):
    responses = run_concurrently(*[partial(create_category, owner_client, "Drinks")] * 6)

    assert sorted(response.status_code for response in responses) == [201] + [400] * 5


@pytest.mark.django_db(transaction=True)
def test_deletion_concurrent_with_a_new_product_has_a_serial_outcome(business, owner_client):
    for category in CategoryFactory.create_batch(8, business=business):
        responses = run_concurrently(
            partial(create_product, owner_client, category_id=category.id),
            partial(owner_client.delete, f"/categories/{category.id}"),
        )

        assert [response.status_code for response in responses] in ([201, 409], [400, 204])
