"""Checks the application, in this process, against openapi.yaml. Generated requests are seeded."""

from pathlib import Path

import pytest
import requests
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tendero.config.tests.routes import ROUTES, create_client, send_request, substitute_values
from tendero.testing.roles import use_application_role
from tendero.testing.transactions import roll_back_changes

pytestmark = pytest.mark.django_db

EXAMPLE_COUNT = 10
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[3] / "openapi.yaml", config=CONFIG)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
ID_NAME_BY_RESOURCE = {
    "/categories": "category_id",
    "/customers": "customer_id",
    "/members": "member_id",
    "/orders": "order_id",
    "/product-imports": "import_id",
    "/products": "product_id",
    "/reports/exports": "export_id",
}


@pytest.fixture
def application(store):
    """Django closes its connection around each request, which would end the test's transaction.

    This depends on `store` because the test client that builds it connects the signals again.
    """
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield WSGIHandler()
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def get_caller(path):
    return "customer" if path.startswith("/storefront/") else "owner"


def convert_response(response):
    """Convert a response of Django's test client to the Schemathesis type."""
    request = requests.Request(response.wsgi_request.method, response.wsgi_request.build_absolute_uri()).prepare()
    headers = {name: [value] for name, value in response.items()}
    return schemathesis.Response(response.status_code, headers, response.content, request, elapsed=0, verify=True)


def replace_fields(data, values):
    if isinstance(data, list):
        return [replace_fields(item, values) for item in data]
    if isinstance(data, dict):
        return {name: values.get(name) or replace_fields(child, values) for name, child in data.items()}
    return data


def refer_to_real_records(case, store):
    """A generated id or cursor matches nothing, so the request would not get past the lookup."""
    if case.path_parameters:
        case.path_parameters = {"id": store.values[ID_NAME_BY_RESOURCE[case.path.partition("/{id}")[0]]]}
    case.query = replace_fields({name: value for name, value in case.query.items() if name != "cursor"}, store.values)
    case.body = replace_fields(case.body, store.values)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_gets_a_documented_response(application, store, operation):
    headers = {"Authorization": f"Bearer {create_client(get_caller(operation.path), store).token}"}
    cases = strategies.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode])

    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(case=cases, has_generated_ids=strategies.booleans())
    def check_case(case, has_generated_ids):
        if not has_generated_ids:
            refer_to_real_records(case, store)
        with roll_back_changes(), use_application_role():
            response = case.call(
                app=application,
                base_url="http://testserver",
                headers=headers,
                environ_base={"REMOTE_ADDR": "127.0.0.1"},
            )
        case.validate_response(response, checks=CHECKS)

    check_case()


def test_valid_request_gets_a_documented_response(store):
    """Covers the successes that generation cannot reach, such as a sign-in or an upload."""
    for route in ROUTES:
        operation = SCHEMA.find_operation_by_path(route.method, substitute_values(route.path, store))

        response = send_request(route, get_caller(route.path), store)

        operation.validate_response(convert_response(response))
