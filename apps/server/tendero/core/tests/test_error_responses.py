from unittest.mock import patch
from uuid import UUID, uuid4

import pytest

from tendero.testing.clients import ApiClient
from tendero.testing.requests import get_field_error_codes, get_status_and_code

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("path", ["/unknown", "/orders/", "/orders/1", f"/orders/{UUID(int=1)}"])
def test_unknown_path_or_id_is_not_found(owner_client, path):
    assert get_status_and_code(owner_client.get(path)) == (404, "not_found")


def test_unsupported_method_is_refused(owner_client):
    assert get_status_and_code(owner_client.put("/orders")) == (405, "method_not_allowed")


def test_form_body_is_refused(owner_client):
    response = owner_client.post("/categories", {"name": "Drinks"}, format="multipart")

    assert get_status_and_code(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize(("token", "expected_code"), [(None, "not_authenticated"), ("x", "authentication_failed")])
def test_missing_or_unknown_token_is_unauthorized(token, expected_code):
    response = ApiClient(token).get("/orders")

    assert get_status_and_code(response) == (401, expected_code)
    assert response["WWW-Authenticate"] == "Bearer"


def test_every_invalid_field_is_reported(owner_client):
    response = owner_client.post("/products", {"sale_price": "-1"})

    assert get_field_error_codes(response) == {"name": "required", "sale_price": "min_value"}


def test_nested_error_names_its_path(owner_client):
    items = [{"product_id": uuid4(), "qty": 1}, {"product_id": uuid4(), "qty": 0}]
    expected_detail = "items.1.qty: Ensure this value is greater than or equal to 1."

    assert owner_client.post("/orders", {"items": items}).json() == {
        "code": "invalid",
        "detail": expected_detail,
        "fields": {"items": [{"code": "min_value", "detail": expected_detail}]},
    }


def test_request_that_django_refuses_gets_the_error_format(owner_client):
    assert get_status_and_code(owner_client.get("/orders?" + "a=1&" * 2000)) == (400, "parse_error")


def test_unexpected_exception_reveals_no_details(owner_client):
    owner_client.raise_request_exception = False

    with patch("tendero.core.health.HealthView.get", side_effect=RuntimeError("internal detail")):
        response = owner_client.get("/health")

    assert (response.status_code, response.json()) == (500, {"code": "server_error", "detail": "Internal server error"})
