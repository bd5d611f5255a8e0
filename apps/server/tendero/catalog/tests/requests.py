def create_product(client, *, headers=None, **fields):
    return client.post("/products", {"name": "Cola", "sale_price": "3.50", **fields}, headers=headers)


def get_product(client, product):
    return client.get(f"/products/{product.id}").json()


def update_product(client, product, **fields):
    return client.patch(f"/products/{product.id}", fields)


def adjust_stock(client, product, delta, *, headers=None, **fields):
    return client.post("/stock-movements", {"product_id": product.id, "delta": delta, **fields}, headers=headers)
