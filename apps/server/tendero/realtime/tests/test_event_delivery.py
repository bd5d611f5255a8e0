import json

import pytest
from django.db import transaction

from tendero.catalog.services.stock import adjust_stock
from tendero.testing.clients import create_staff_client
from tendero.testing.factories import BusinessFactory, ProductFactory
from tendero.testing.requests import change_status, place_order

pytestmark = pytest.mark.django_db(transaction=True)


def read_events_by_type(socket):
    return {event["type"]: event for event in socket.read_published_events()}


def test_order_created_carries_the_row_of_the_order_list(open_socket, owner_client, customer_client, product):
    socket = open_socket(owner_client.token)

    place_order(customer_client, (product, 3))

    [row] = owner_client.get("/orders").json()["results"]
    assert read_events_by_type(socket)["order.created"] == {"type": "order.created", "id": row["id"], "row": row}


def test_order_updated_carries_the_row_of_the_order_list(open_socket, owner_client, customer_client, product):
    socket = open_socket(owner_client.token)
    order_id = place_order(customer_client, (product, 3)).json()["id"]

    change_status(owner_client, order_id, "pending", "in_transit")

    [row] = owner_client.get("/orders").json()["results"]
    assert read_events_by_type(socket)["order.updated"] == {"type": "order.updated", "id": order_id, "row": row}


def test_stock_changed_carries_the_row_of_the_product_list(open_socket, owner_client, customer_client, product):
    socket = open_socket(owner_client.token)

    place_order(customer_client, (product, 3))

    [row] = owner_client.get("/products").json()["results"]
    assert read_events_by_type(socket)["stock.changed"] == {"type": "stock.changed", "id": row["id"], "row": row}


@pytest.mark.parametrize(
    ("permission", "expected_types"),
    [
        ("orders", {"order.created", "order.updated", "stock.changed", "catalog.changed"}),
        ("catalog", {"stock.changed", "catalog.changed"}),
        ("stock", {"stock.changed", "catalog.changed"}),
        ("customers", set()),
        ("promotions", set()),
        ("reports", set()),
    ],
)
def test_events_follow_permissions(
    open_socket, business, owner_client, customer_client, product, permission, expected_types
):
    socket = open_socket(create_staff_client(business, permission).token)

    order_id = place_order(customer_client, (product, 1)).json()["id"]
    change_status(owner_client, order_id, "pending", "in_transit")
    owner_client.patch(f"/products/{product.id}", {"name": "Coffee"})

    assert set(read_events_by_type(socket)) == expected_types


@pytest.mark.parametrize("permission", ["orders", "stock"])
def test_events_have_no_cost_without_catalog_or_reports(open_socket, business, customer_client, product, permission):
    socket = open_socket(create_staff_client(business, permission).token)

    place_order(customer_client, (product, 1))

    events_text = json.dumps(socket.read_published_events())
    assert "sale_price" in events_text
    assert "cost" not in events_text
    assert "margin" not in events_text


@pytest.mark.parametrize("permissions", [["catalog"], ["stock", "reports"]])
def test_stock_changed_has_the_cost_with_catalog_or_reports(
    open_socket, business, customer_client, product, permissions
):
    socket = open_socket(create_staff_client(business, *permissions).token)

    place_order(customer_client, (product, 1))

    assert [event["row"]["cost_price"] for event in socket.read_published_events()] == ["2.00"]


def test_another_business_receives_nothing(open_socket, customer_client, product):
    socket = open_socket(create_staff_client(BusinessFactory(), "orders", "catalog").token)

    place_order(customer_client, (product, 1))

    assert socket.read_published_events() == []


def test_rolled_back_write_sends_nothing(open_socket, owner, owner_client, product):
    socket = open_socket(owner_client.token)

    with transaction.atomic():
        adjust_stock(member=owner, product_id=product.id, delta=1)
        transaction.set_rollback(True)

    assert socket.read_published_events() == []


def test_each_socket_of_a_member_receives_the_event(open_socket, owner_client, product):
    sockets = [open_socket(owner_client.token), open_socket(owner_client.token)]

    owner_client.post("/stock-movements", {"product_id": product.id, "delta": -6})

    assert [socket.read_event()["row"]["stock"] for socket in sockets] == [4, 4]


def test_burst_of_200_events_arrives_complete(open_socket, business, customer_client):
    products = ProductFactory.create_batch(200, business=business)
    socket = open_socket(create_staff_client(business, "stock").token)

    place_order(customer_client, *[(product, 1) for product in products])

    received_ids = [event["id"] for event in socket.read_published_events()]
    assert sorted(received_ids) == sorted(str(product.id) for product in products)
