from datetime import timedelta

import pytest
from django.utils import timezone

from tendero.catalog.models import Product
from tendero.core.tasks import delete_expired_records
from tendero.testing.clients import create_staff_client
from tendero.testing.factories import ProductFactory
from tendero.testing.requests import get_status_and_code, run_concurrently
from tendero.testing.roles import run_task
from tendero.testing.store import create_photo_file

pytestmark = pytest.mark.django_db

KEY_HEADERS = {"Idempotency-Key": "key"}


def create_product(client, name="Cola", headers=KEY_HEADERS):
    return client.post("/products", {"name": name, "sale_price": "1.00"}, headers=headers)


def test_repeat_returns_the_first_response(owner_client):
    first_response, second_response = create_product(owner_client), create_product(owner_client)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_write_once(owner_client):
    responses = run_concurrently(*[lambda: create_product(owner_client)] * 5)

    assert {response.json()["id"] for response in responses} == {str(Product.objects.get().id)}


def test_field_order_does_not_make_another_request(owner_client):
    product = create_product(owner_client).json()

    assert owner_client.post("/products", {"sale_price": "1.00", "name": "Cola"}, headers=KEY_HEADERS).json() == product


def test_key_with_another_body_is_refused(owner_client):
    create_product(owner_client)

    assert get_status_and_code(create_product(owner_client, "Water")) == (409, "idempotency_key_reused")


def test_requests_without_a_key_are_independent(owner_client):
    create_product(owner_client, headers={})
    create_product(owner_client, headers={})

    assert Product.objects.count() == 2


def test_refused_request_does_not_use_its_key(owner_client):
    create_product(owner_client, name="")

    assert create_product(owner_client).status_code == 201


def test_key_is_scoped_to_the_caller(business, owner_client):
    create_product(owner_client)
    create_product(create_staff_client(business, "catalog"))

    assert Product.objects.count() == 2


def test_key_is_scoped_to_the_route(owner_client):
    product_id = create_product(owner_client).json()["id"]

    response = owner_client.post("/stock-movements", {"product_id": product_id, "delta": 1}, headers=KEY_HEADERS)

    assert response.json()["stock_after"] == 1


def test_repeated_upload_is_stored_once(business, owner_client):
    path = f"/products/{ProductFactory(business=business).id}/photos"

    for _ in range(2):
        response = owner_client.post(path, {"photo": create_photo_file()}, format="multipart", headers=KEY_HEADERS)

    assert len(response.json()["photos"]) == 1


@pytest.mark.parametrize(("age_hours", "expected_product_count"), [(23, 1), (25, 2)])
def test_key_is_kept_for_24_hours(owner_client, time_machine, age_hours, expected_product_count):
    create_product(owner_client)
    time_machine.move_to(timezone.now() + timedelta(hours=age_hours))
    run_task(delete_expired_records)

    create_product(owner_client)

    assert Product.objects.count() == expected_product_count
