from datetime import UTC, datetime

import pytest

from tendero.accounts.models import Permission, Role
from tendero.testing.clients import create_account_client, create_member_client
from tendero.testing.factories import MemberFactory
from tendero.testing.requests import get_field_error_codes

pytestmark = pytest.mark.django_db


def get_membership(client):
    return client.get("/auth/me").json()["member"]


def test_owner_has_every_permission(owner_client):
    assert get_membership(owner_client)["permissions"] == Permission.values


@pytest.mark.parametrize(("month", "expected_offset_minutes"), [(1, 60), (7, 120)])
def test_business_utc_offset_follows_daylight_saving_time(time_machine, month, expected_offset_minutes):
    time_machine.move_to(datetime(2026, month, 15, tzinfo=UTC))
    client = create_member_client(MemberFactory(business__timezone="Europe/Madrid"))

    assert get_membership(client)["business"]["utc_offset_minutes"] == expected_offset_minutes


def test_display_name_can_be_changed(owner_client):
    owner_client.patch("/auth/me", {"display_name": " Rosa Muñoz "})

    assert get_membership(owner_client)["display_name"] == "Rosa Muñoz"


@pytest.mark.parametrize(("display_name", "expected_code"), [("  ", "blank"), ("a" * 81, "max_length")])
def test_display_name_has_1_to_80_characters(owner_client, display_name, expected_code):
    response = owner_client.patch("/auth/me", {"display_name": display_name})

    assert get_field_error_codes(response) == {"display_name": expected_code}


def test_unlinked_account_can_change_its_language(account):
    create_account_client(account).patch("/auth/me", {"language": "es"})

    account.refresh_from_db()
    assert account.language == "es"


def test_profile_change_cannot_grant_access():
    client = create_member_client(MemberFactory())

    client.patch("/auth/me", {"role": "owner", "permissions": ["reports"]})

    assert get_membership(client)["permissions"] == []


@pytest.mark.parametrize(("role", "expected_default"), [(Role.OWNER, True), (Role.STAFF, False)])
def test_order_reminders_are_on_by_default_for_owners(role, expected_default):
    client = create_member_client(MemberFactory(role=role))

    assert get_membership(client)["order_reminders_enabled"] is expected_default


def test_owner_can_turn_order_reminders_off(owner_client):
    owner_client.patch("/auth/me", {"order_reminders_enabled": False})

    assert get_membership(owner_client)["order_reminders_enabled"] is False
