import pytest
from pytest_django.asserts import assertContains

from tendero.accounts.services.accounts import set_account_enabled
from tendero.accounts.services.sessions import ACCOUNT_SIGN_IN_LIMIT
from tendero.testing.factories import FACTORY_PASSWORD
from tendero.testing.requests import sign_in

pytestmark = pytest.mark.django_db

LOGIN_URL = "/admin/login/?next=/admin/"


def log_in(browser, email, password=FACTORY_PASSWORD):
    return browser.post(LOGIN_URL, {"username": email, "password": password}, follow=True)


def test_administrator_logs_in_whatever_the_email_case(browser, administrator):
    assertContains(log_in(browser, administrator.email.upper()), "Provider administration | Tendero")


def test_owner_cannot_log_in(browser, owner):
    assertContains(log_in(browser, owner.account.email), "Wrong email or password")


def test_member_token_does_not_open_the_admin(owner_client):
    assert owner_client.get("/admin/").url == LOGIN_URL


def test_disabled_administrator_is_logged_out(admin_browser, administrator):
    set_account_enabled(account=administrator, is_enabled=False)

    assert admin_browser.get("/admin/").url == LOGIN_URL


def test_login_requires_a_password(browser, administrator):
    assertContains(log_in(browser, administrator.email, ""), "This field is required")


def test_login_is_throttled(browser, administrator):
    for _ in range(ACCOUNT_SIGN_IN_LIMIT.max_count):
        log_in(browser, administrator.email, "wrong")

    assertContains(log_in(browser, administrator.email), "Too many attempts")


def test_login_shares_its_limit_with_the_api(browser, administrator):
    for _ in range(ACCOUNT_SIGN_IN_LIMIT.max_count):
        sign_in(administrator.email, "wrong")

    assertContains(log_in(browser, administrator.email), "Too many attempts")


@pytest.mark.parametrize("model_name", ["account", "business", "member"])
@pytest.mark.parametrize(
    ("page", "expected_status"),
    [("", 200), ("?q=a", 200), ("add/", 200), ("{id}/change/", 200), ("{id}/history/", 200), ("{id}/delete/", 403)],
)
def test_every_page_opens_except_deletion(admin_browser, owner, model_name, page, expected_status):
    record = {"account": owner.account, "business": owner.business, "member": owner}[model_name]

    response = admin_browser.get(f"/admin/accounts/{model_name}/{page.format(id=record.id)}")

    assert response.status_code == expected_status


def test_nul_character_in_a_list_filter_is_refused(admin_browser):
    assert admin_browser.get("/admin/accounts/member/", {"role__exact": "\0"}).status_code == 400
