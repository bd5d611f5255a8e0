import re

import pytest
from django.urls import resolve
from rest_framework.schemas.generators import EndpointEnumerator

from tendero.config.tests.routes import (
    ACCOUNTS,
    ALL_CALLERS,
    CATALOG,
    OTHER_BUSINESS_CALLERS,
    REPORTS,
    ROUTES,
    STOREFRONT,
    create_client,
    send_request,
    substitute_values,
)
from tendero.testing.store import COST_PRICE

pytestmark = pytest.mark.django_db

COST_PATTERN = re.compile(f"cost|margin|profit|{re.escape(COST_PRICE)}")
CALLERS_WITHOUT_COSTS = ALL_CALLERS - CATALOG - REPORTS


def get_expected_status(route, caller):
    if caller not in route.allowed_callers:
        authenticated_callers = STOREFRONT if route.path.startswith("/storefront/") else ACCOUNTS
        return 403 if caller in authenticated_callers else 401
    if caller in OTHER_BUSINESS_CALLERS and "_id" in route.path:
        return 404
    if caller in OTHER_BUSINESS_CALLERS and "_id" in str(route.body):
        return 400
    return route.success_status


def find_matching_routes(routes, caller, store, response_pattern):
    return [str(route) for route in routes if response_pattern.search(str(send_request(route, caller, store).content))]


def test_matrix_has_every_route_and_method(store):
    listed_endpoints = {(route.method, resolve(substitute_values(route.path, store)).func) for route in ROUTES}

    missing_routes = [
        f"{method} {path}"
        for path, method, view in EndpointEnumerator().get_api_endpoints()
        if (method, view) not in listed_endpoints
    ]

    assert missing_routes == []


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_route_admits_only_its_callers(store, route):
    statuses = {caller: send_request(route, caller, store).status_code for caller in ALL_CALLERS}

    assert statuses == {caller: get_expected_status(route, caller) for caller in ALL_CALLERS}


@pytest.mark.parametrize("caller", sorted(OTHER_BUSINESS_CALLERS))
def test_no_route_returns_a_record_of_another_business(store, caller):
    store_pattern = re.compile("|".join(map(re.escape, store.values.values())))
    read_routes = [route for route in ROUTES if route.method == "GET"]

    assert find_matching_routes(read_routes, caller, store, store_pattern) == []


@pytest.mark.parametrize("caller", sorted(CALLERS_WITHOUT_COSTS))
def test_no_route_returns_costs_without_catalog_or_reports(store, caller):
    assert find_matching_routes(ROUTES, caller, store, COST_PATTERN) == []


@pytest.mark.parametrize(("caller", "path"), [("catalog", "/products"), ("reports", "/reports/below-cost")])
def test_catalog_and_reports_show_costs(store, caller, path):
    assert create_client(caller, store).get(path).json()["results"][0]["cost_price"] == COST_PRICE


def test_refusal_has_the_message_that_the_app_shows(store):
    response = create_client("orders", store).post("/promotions", {"body": "Fresh bread"})

    assert response.json() == {"code": "permission_denied", "detail": "You don't have permission"}
