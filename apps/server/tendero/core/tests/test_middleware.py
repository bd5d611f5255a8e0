from unittest.mock import patch

import pytest
from django.db import OperationalError, connection
from django.http import HttpResponse
from django.test import Client

from tendero.accounts.models import Business
from tendero.core.middleware import bypass_row_security_for_admin
from tendero.testing.roles import use_application_role

pytestmark = pytest.mark.django_db(transaction=True)


def count_visible_businesses(request):
    with use_application_role():
        return int(bypass_row_security_for_admin(lambda _: HttpResponse(Business.objects.count()))(request).content)


@pytest.mark.usefixtures("business")
@pytest.mark.parametrize(("path", "expected_count"), [("/admin/accounts/", 1), ("/orders", 0), ("/administrator", 0)])
def test_only_admin_paths_bypass_row_security(rf, path, expected_count):
    assert count_visible_businesses(rf.get(path)) == expected_count


@pytest.mark.usefixtures("business")
def test_bypass_ends_with_the_admin_request(rf):
    with use_application_role():
        bypass_row_security_for_admin(lambda _: HttpResponse())(rf.get("/admin/"))

        assert Business.objects.count() == 0


@pytest.mark.parametrize("path", ["/health", "/orders", "/admin/login/"])
def test_database_outage_is_answered_with_503(path):
    with patch.object(connection, "ensure_connection", side_effect=OperationalError):
        response = Client().get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_other_exception_is_answered_with_500():
    with patch.object(connection, "ensure_connection", side_effect=ValueError):
        response = Client(raise_request_exception=False).get("/health")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")


def test_authenticated_response_must_not_be_cached(owner_client):
    assert owner_client.get("/orders")["Cache-Control"] == "no-store"
