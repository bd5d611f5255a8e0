import pytest

from tendero.testing.clients import create_customer_client
from tendero.testing.factories import CustomerFactory
from tendero.testing.requests import get_field_error_codes

pytestmark = pytest.mark.django_db


def set_phone(client, phone):
    return client.patch("/storefront/me", {"phone": phone})


@pytest.mark.parametrize(
    ("country", "phone", "expected_phone"),
    [
        ("EC", "099 123 4567", "+593991234567"),
        ("EC", "+593 (0)99-123.4567", "+593991234567"),
        ("EC", "593991234567", "+593991234567"),
        ("EC", "\u202a+593\u00a099\u2011123\u20114567\u202c", "+593991234567"),
        ("EC", "0034 612 34 56 78", "+34612345678"),
        ("CO", "321 1234567", "+573211234567"),
        ("AR", "011 15-2345-6789", "+5491123456789"),
        ("IT", "02 1234 5678", "+390212345678"),
    ],
)
def test_phone_is_stored_as_e164_with_the_business_country_as_default(country, phone, expected_phone):
    client = create_customer_client(CustomerFactory(business__country=country))

    assert set_phone(client, phone).json()["phone"] == expected_phone


@pytest.mark.parametrize("phone", ["none", "123", "+999 123 4567", "099 123 4567 890 12"])
def test_impossible_phone_is_refused(customer_client, phone):
    assert get_field_error_codes(set_phone(customer_client, phone)) == {"phone": "invalid_phone"}


def test_phone_is_formatted_for_display(customer_client):
    assert set_phone(customer_client, "0991234567").json()["formatted_phone"] == "+593 99 123 4567"


def test_blank_phone_clears_the_number(customer_client):
    set_phone(customer_client, "0991234567")

    profile = set_phone(customer_client, " ").json()

    assert (profile["phone"], profile["formatted_phone"]) == ("", "")
