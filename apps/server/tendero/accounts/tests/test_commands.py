from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from tendero.accounts.models import Account, Business
from tendero.testing.emails import send_queued_emails
from tendero.testing.requests import sign_in
from tendero.testing.roles import use_application_role

pytestmark = pytest.mark.django_db

BUSINESS_OPTIONS = {
    "name": "La Esquina",
    "currency": "usd",
    "country": "ec",
    "timezone": "America/Guayaquil",
    "owner_email": "Rosa@example.com",
}


def run_command(command_name, **options):
    output = StringIO()
    with use_application_role():
        call_command(command_name, stdout=output, **options)
    return output.getvalue()


def test_create_account_emails_a_set_password_link():
    run_command("create_account", email=" Rosa@Example.com", name="Rosa", language="es")

    [message] = send_queued_emails()
    assert (message.to, message.subject) == (["rosa@example.com"], "Tu cuenta de Tendero está lista")


@pytest.mark.parametrize("line_ending", ["", "\n", "\r\n"])
def test_create_account_reads_the_password_from_standard_input(monkeypatch, line_ending):
    monkeypatch.setattr("sys.stdin", StringIO(f"plátano maduro{line_ending}"))

    run_command("create_account", email="rosa@example.com", name="Rosa", password_stdin=True)

    assert sign_in("rosa@example.com", "plátano maduro").status_code == 200


def test_create_account_refuses_an_empty_password(monkeypatch):
    monkeypatch.setattr("sys.stdin", StringIO())

    with pytest.raises(CommandError, match="too short"):
        run_command("create_account", email="rosa@example.com", name="Rosa", password_stdin=True)


@pytest.mark.parametrize(
    ("email", "name", "expected_message"),
    [
        ("ROSA@example.com", "Rosa", "--email: .* already exists"),
        ("ana", "Ana", "--email: Enter a valid email"),
        ("ana@example.com", " ", "--name: .* cannot be blank"),
    ],
)
def test_create_account_names_the_invalid_option(account, email, name, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        run_command("create_account", email=email, name=name)


def test_create_business_links_its_owner(account):
    run_command("create_business", **BUSINESS_OPTIONS)

    member = sign_in(account.email).json()["member"]
    assert (member["role"], member["business"]["currency"], member["business"]["country"]) == ("owner", "USD", "EC")


def test_create_business_prints_the_invite_code(account):
    output = run_command("create_business", **BUSINESS_OPTIONS)

    assert Business.objects.get().invite_code in output


@pytest.mark.parametrize(("option", "value"), [("currency", "ABC"), ("country", "XX"), ("timezone", "Quito")])
def test_create_business_names_the_invalid_option(account, option, value):
    with pytest.raises(CommandError, match=f"--{option}: .* got '{value}'"):
        run_command("create_business", **{**BUSINESS_OPTIONS, option: value})


def test_create_business_with_an_unknown_owner_writes_nothing():
    with pytest.raises(CommandError, match="--owner-email"):
        run_command("create_business", **BUSINESS_OPTIONS)

    assert not Business.objects.exists()


def test_createsuperuser_issues_an_administrator():
    run_command("createsuperuser", interactive=False, email="Admin@Example.com", name="Admin")

    assert Account.objects.get(email="admin@example.com").is_staff
