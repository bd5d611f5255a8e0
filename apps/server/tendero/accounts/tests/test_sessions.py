import hashlib
from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from tendero.accounts.models import DeviceToken
from tendero.accounts.tasks import delete_expired_tokens
from tendero.testing.clients import ApiClient, create_account_client
from tendero.testing.factories import AccountFactory
from tendero.testing.requests import get_status_and_code, sign_in
from tendero.testing.roles import run_task

pytestmark = pytest.mark.django_db


def test_sign_in_returns_a_working_token(owner):
    token = sign_in(owner.account.email).json()["token"]

    assert ApiClient(token).get("/orders").status_code == 200


def test_sign_in_returns_the_member_with_its_business(owner):
    member = sign_in(owner.account.email).json()["member"]

    assert (member["id"], member["business"]["id"]) == (str(owner.id), str(owner.business_id))


def test_sign_in_returns_its_time_in_the_time_zone_of_the_business(owner, time_machine):
    time_machine.move_to(datetime(2026, 4, 1, 2, 30, tzinfo=UTC), tick=False)

    assert sign_in(owner.account.email).json()["signed_in_at"] == "2026-03-31T21:30:00-05:00"


def test_unlinked_account_signs_in_without_a_member(account):
    assert sign_in(account.email).json()["member"] is None


def test_email_ignores_case_and_surrounding_spaces(account):
    assert sign_in("  ROSA@Example.com ").status_code == 200


def test_sign_in_stores_the_language_of_the_app(account):
    sign_in(account.email, language="es")

    account.refresh_from_db()
    assert account.language == "es"


@pytest.mark.parametrize("email", ["rosa@example.com", "unknown@example.com", "not an email"])
def test_wrong_credentials_get_one_response(account, email):
    response = sign_in(email, "wrong")

    assert response.status_code == 401
    assert response.json() == {"code": "wrong_credentials", "detail": "Wrong email or password"}


@pytest.mark.parametrize("account_values", [{"is_active": False}, {"password": None}])
def test_disabled_or_passwordless_account_cannot_sign_in(account_values):
    assert get_status_and_code(sign_in(AccountFactory(**account_values).email)) == (401, "wrong_credentials")


def test_token_is_stored_as_its_sha256_digest(account):
    token = sign_in(account.email).json()["token"]

    assert DeviceToken.objects.get().digest == hashlib.sha256(token.encode()).hexdigest()


@pytest.mark.parametrize("header", ["Token {token}", "{token}", "Bearer", "Bearer {token} extra", "Bearer ñ"])
def test_malformed_authorization_header_is_refused(owner_client, header):
    response = ApiClient().get("/auth/me", headers={"Authorization": header.format(token=owner_client.token)})

    assert response.status_code == 401


def test_sign_out_revokes_only_the_token_of_that_device(account):
    phone_client, tablet_client = create_account_client(account), create_account_client(account)

    phone_client.post("/auth/logout")

    assert (phone_client.get("/auth/me").status_code, tablet_client.get("/auth/me").status_code) == (401, 200)


@pytest.mark.parametrize(("idle_days", "expected_status"), [(89, 200), (91, 401)])
def test_token_expires_after_90_days_unused(owner_client, time_machine, idle_days, expected_status):
    time_machine.move_to(timezone.now() + timedelta(days=idle_days))

    assert owner_client.get("/auth/me").status_code == expected_status


def test_using_a_token_postpones_its_expiry(owner_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=60))
    owner_client.get("/auth/me")

    time_machine.shift(timedelta(days=60))

    assert owner_client.get("/auth/me").status_code == 200


def test_sweep_deletes_only_expired_tokens(account):
    for digest, idle_days in [("current", 89), ("expired", 91)]:
        account.device_tokens.create(digest=digest, last_used_at=timezone.now() - timedelta(days=idle_days))

    run_task(delete_expired_tokens)

    assert DeviceToken.objects.get().digest == "current"
