from datetime import timedelta

import pytest
from django.utils import timezone

from tendero.customers.models import Customer
from tendero.testing.clients import ApiClient
from tendero.testing.requests import get_field_error_codes

pytestmark = pytest.mark.django_db


def join_business(invite_code, *, client_address="127.0.0.1", **fields):
    body = {"invite_code": invite_code, "full_name": "Ana Paz", **fields}
    return ApiClient().post("/storefront/join", body, REMOTE_ADDR=client_address)


def exhaust_wrong_code_limit():
    for _ in range(20):
        assert join_business("00000000").status_code == 400


def test_joining_creates_a_customer_with_every_profile_field(business, owner_client):
    profile = {
        "national_id": "171",
        "phone": "+593991234567",
        "email": "a@example.com",
        "address": "Sucre",
        "city": "Loja",
    }

    customer_id = join_business(business.invite_code, **profile).json()["customer"]["id"]

    assert owner_client.get(f"/customers/{customer_id}").json().items() >= profile.items()


def test_token_authenticates_the_new_customer(business):
    session = join_business(business.invite_code).json()

    assert ApiClient(session["token"]).get("/storefront/me").json() == session["customer"]


def test_token_is_not_stored_in_plain_text(business):
    token = join_business(business.invite_code).json()["token"]

    assert token not in Customer.objects.values().get().values()


def test_push_token_is_not_returned(business):
    response = join_business(business.invite_code, push_token="device-1")

    assert response.status_code == 201
    assert "device-1" not in response.text


def test_invitation_code_ignores_case_and_spaces(business):
    assert join_business(" ".join(business.invite_code.lower())).status_code == 201


def test_joining_twice_creates_two_customers(business):
    for _ in range(2):
        join_business(business.invite_code, national_id="171", email="a@example.com")

    assert Customer.objects.count() == 2


def test_replaced_invitation_code_is_refused(business, owner_client):
    owner_client.post("/business/invite-code")

    assert get_field_error_codes(join_business(business.invite_code)) == {"invite_code": "does_not_exist"}


def test_customer_stays_linked_after_the_code_is_replaced(owner_client, customer_client):
    owner_client.post("/business/invite-code")

    assert customer_client.get("/storefront/me").status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("full_name", " ", "blank"),
        ("email", "ana", "invalid"),
        ("phone", "123", "invalid_phone"),
        ("city", "a\0b", "null_characters_not_allowed"),
    ],
)
def test_invalid_profile_is_refused(business, field_name, value, expected_code):
    response = join_business(business.invite_code, **{field_name: value})

    assert get_field_error_codes(response) == {field_name: expected_code}
    assert not Customer.objects.exists()


@pytest.mark.parametrize(
    ("field_name", "length"),
    [("full_name", 121), ("national_id", 41), ("address", 301), ("city", 81), ("push_token", 513)],
)
def test_overlong_profile_field_is_refused(business, field_name, length):
    response = join_business(business.invite_code, **{field_name: "x" * length})

    assert get_field_error_codes(response) == {field_name: "max_length"}


def test_address_is_throttled_after_20_wrong_codes(business):
    exhaust_wrong_code_limit()

    assert join_business(business.invite_code).status_code == 429


def test_wrong_code_limit_is_per_address(business):
    exhaust_wrong_code_limit()

    assert join_business(business.invite_code, client_address="127.0.0.2").status_code == 201


def test_wrong_code_limit_ends_after_a_minute(time_machine, business):
    exhaust_wrong_code_limit()

    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    assert join_business(business.invite_code).status_code == 201


def test_correct_codes_do_not_count_towards_the_limit(business):
    assert {join_business(business.invite_code).status_code for _ in range(21)} == {201}
