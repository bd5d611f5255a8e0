"""Requests that the tests of several Django apps send."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

from tendero.testing.clients import ApiClient
from tendero.testing.factories import FACTORY_PASSWORD
from tendero.testing.roles import use_database_role


def sign_in(email, password=FACTORY_PASSWORD, client_address="127.0.0.1", **fields):
    body = {"email": email, "password": password, **fields}
    return ApiClient().post("/auth/login", body, REMOTE_ADDR=client_address)


def place_order(customer_client, *lines, headers=None, **fields):
    """Order `lines`, each a (product, quantity) pair."""
    items = [{"product_id": product.id, "qty": quantity} for product, quantity in lines]
    return customer_client.post("/storefront/orders", {"items": items, **fields}, headers=headers)


def change_status(member_client, order_id, expected_status, status):
    return member_client.post(f"/orders/{order_id}/status", {"expected_status": expected_status, "status": status})


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


def get_field_error_codes(response):
    assert response.status_code == 400, response.content
    return {name: errors[0]["code"] for name, errors in response.json()["fields"].items()}


def run_concurrently(*functions):
    """Start `functions` together, each on its own connection, and return their results. Needs transaction=True."""
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            with use_database_role("NONE"):
                barrier.wait(timeout=30)
                return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
