import pytest

from tendero.testing.clients import ApiClient
from tendero.testing.factories import AccountFactory


@pytest.fixture
def account():
    return AccountFactory(email="rosa@example.com", name="Rosa")


@pytest.fixture
def browser():
    """A client that submits HTML forms."""
    client = ApiClient()
    client.default_format = "multipart"
    return client


@pytest.fixture
def administrator():
    return AccountFactory(is_staff=True)


@pytest.fixture
def admin_browser(browser, administrator):
    browser.force_login(administrator)
    return browser
