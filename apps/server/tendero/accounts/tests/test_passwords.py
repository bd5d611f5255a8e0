import pytest

from tendero.accounts.models import OutgoingEmail
from tendero.testing.clients import ApiClient, create_member_client
from tendero.testing.emails import send_queued_emails
from tendero.testing.factories import FACTORY_PASSWORD, AccountFactory
from tendero.testing.requests import get_field_error_codes, sign_in

pytestmark = pytest.mark.django_db

NEW_PASSWORD = " plátano maduro 42 "


def change_password(client, current_password=FACTORY_PASSWORD, new_password=NEW_PASSWORD):
    return client.post("/auth/password", {"current_password": current_password, "new_password": new_password})


def request_reset(email):
    return ApiClient().post("/auth/password-reset", {"email": email})


@pytest.mark.parametrize(
    ("password", "expected_status"), [(NEW_PASSWORD, 200), (NEW_PASSWORD.strip(), 401), (FACTORY_PASSWORD, 401)]
)
def test_only_the_exact_new_password_signs_in(owner, owner_client, password, expected_status):
    change_password(owner_client)

    assert sign_in(owner.account.email, password).status_code == expected_status


def test_password_change_signs_out_only_the_other_devices(owner, owner_client):
    tablet_client = create_member_client(owner)

    change_password(owner_client)

    assert (owner_client.get("/auth/me").status_code, tablet_client.get("/auth/me").status_code) == (200, 401)


def test_password_change_needs_the_current_password(owner_client):
    assert get_field_error_codes(change_password(owner_client, "wrong")) == {"current_password": "wrong_password"}


def test_wrong_current_passwords_count_as_failed_sign_ins(owner_client):
    for _ in range(10):
        change_password(owner_client, "wrong")

    assert change_password(owner_client).status_code == 429


def test_weak_new_password_is_refused(owner_client):
    response = change_password(owner_client, new_password="x7!k")

    assert get_field_error_codes(response) == {"new_password": "password_too_short"}


def test_reset_request_emails_a_link_whatever_the_email_case(account):
    request_reset(" ROSA@example.com ")

    [message] = send_queued_emails()
    assert (message.to, message.subject) == ([account.email], "Reset your Tendero password")


@pytest.mark.parametrize("email", ["unknown@example.com", "disabled@example.com"])
def test_reset_request_without_an_enabled_account_succeeds_and_queues_nothing(email):
    AccountFactory(email="disabled@example.com", is_active=False)

    assert request_reset(email).status_code == 204
    assert not OutgoingEmail.objects.exists()


@pytest.mark.parametrize("email", ["rosa@example.com", "unknown@example.com"])
def test_sixth_reset_request_in_an_hour_is_refused(account, email):
    assert [request_reset(email).status_code for _ in range(6)] == [204] * 5 + [429]
