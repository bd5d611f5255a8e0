from datetime import datetime

import time_machine

from tendero.testing.requests import place_order


def record_sale(member_client, *lines, headers=None, **fields):
    """Sell `lines`, each a (product, quantity) pair."""
    items = [{"product_id": product.id, "qty": quantity} for product, quantity in lines]
    return member_client.post("/orders", {"items": items, **fields}, headers=headers)


def place_order_at(iso_timestamp, customer_client, *lines):
    with time_machine.travel(datetime.fromisoformat(iso_timestamp), tick=False):
        return place_order(customer_client, *lines)
