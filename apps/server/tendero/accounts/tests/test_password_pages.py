import re
from datetime import timedelta

import pytest
from django.utils import timezone
from pytest_django.asserts import assertContains

from tendero.accounts.services.accounts import create_account, set_account_enabled
from tendero.accounts.services.email_content import build_password_url
from tendero.testing.clients import create_account_client
from tendero.testing.emails import send_queued_emails
from tendero.testing.factories import AccountFactory
from tendero.testing.requests import sign_in

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "plátano maduro 42"
EXPIRED_TITLE = "This link has expired"


def submit_password(browser, link, password=NEW_PASSWORD, repeated_password=None):
    form_path = browser.get(link).url
    return browser.post(form_path, {"new_password1": password, "new_password2": repeated_password or password})


def test_new_account_signs_in_with_the_password_chosen_at_its_link(browser):
    create_account(email="rosa@example.com", name="Rosa")
    [message] = send_queued_emails()

    submit_password(browser, re.search(r"https://\S+", message.body)[0])

    assert sign_in("rosa@example.com", NEW_PASSWORD).status_code == 200


def test_saving_a_password_revokes_every_token(browser, account):
    phone_client = create_account_client(account)

    submit_password(browser, build_password_url(account))

    assert phone_client.get("/auth/me").status_code == 401


@pytest.mark.parametrize(("language", "expected_title"), [("en", "Password saved"), ("es", "Contraseña guardada")])
def test_confirmation_is_in_the_account_language(browser, language, expected_title):
    response = submit_password(browser, build_password_url(AccountFactory(language=language)))

    assertContains(browser.get(response.url), expected_title)


def test_opening_a_link_does_not_use_it_up(browser, account):
    link = build_password_url(account)
    browser.get(link, follow=True)

    assertContains(browser.get(link, follow=True), "Choose a new password")


@pytest.mark.parametrize(
    ("password", "expected_error"),
    [
        ("", "Enter a password."),
        ("x7!k", "Use at least 8 characters."),
        ("password123", "This password is too easy to guess."),
        ("839201746553", "Use letters too, not only numbers."),
        ("rosa@example.com", "This password is too similar to your email."),
        ("long phrase " * 30, "This password is too long."),
        ("null\0character", "Choose a different password."),
    ],
)
def test_refused_password_is_explained(browser, account, password, expected_error):
    assertContains(submit_password(browser, build_password_url(account), password), expected_error)


def test_repetition_must_match(browser, account):
    response = submit_password(browser, build_password_url(account), repeated_password="another password")

    assertContains(response, "The two passwords are different.")


def test_link_works_once(browser, account):
    link = build_password_url(account)
    submit_password(browser, link)

    assertContains(browser.get(link), EXPIRED_TITLE)


def test_link_expires_after_three_days(browser, account, time_machine):
    link = build_password_url(account)

    time_machine.move_to(timezone.now() + timedelta(days=3, minutes=1))

    assertContains(browser.get(link), EXPIRED_TITLE)


def test_link_of_a_disabled_account_does_not_work(browser, account):
    link = build_password_url(account)

    set_account_enabled(account=account, is_enabled=False)

    assertContains(browser.get(link), EXPIRED_TITLE)


def test_malformed_link_shows_the_expired_page_in_its_language(browser):
    assertContains(browser.get("/password/es/ñ/token"), "Este enlace venció")
