import re
from unittest.mock import patch

import pytest

from tendero.accounts.models import generate_invite_code
from tendero.testing.clients import ApiClient
from tendero.testing.factories import BusinessFactory
from tendero.testing.requests import get_field_error_codes

pytestmark = pytest.mark.django_db


def regenerate_code(client):
    return client.post("/business/invite-code").json()["invite_code"]


def join_business(invite_code):
    return ApiClient().post("/storefront/join", {"invite_code": invite_code, "full_name": "Lucía"})


def test_code_has_eight_unambiguous_uppercase_characters():
    assert all(re.fullmatch("[A-HJ-NP-Z2-9]{8}", generate_invite_code()) for _ in range(200))


def test_regenerated_code_admits_customers(owner_client):
    assert join_business(regenerate_code(owner_client)).status_code == 201


def test_previous_code_admits_no_customers(business, owner_client):
    regenerate_code(owner_client)

    assert get_field_error_codes(join_business(business.invite_code)) == {"invite_code": "does_not_exist"}


def test_existing_customers_stay_linked(owner_client, customer_client):
    regenerate_code(owner_client)

    assert customer_client.get("/storefront/me").status_code == 200


def test_code_of_another_business_is_skipped(owner_client):
    BusinessFactory(invite_code="AAAAAAAA")

    with patch("tendero.accounts.services.businesses.generate_invite_code", side_effect=["AAAAAAAA", "BBBBBBBB"]):
        assert regenerate_code(owner_client) == "BBBBBBBB"
