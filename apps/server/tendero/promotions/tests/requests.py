def create_promotion(client, *, headers=None, **fields):
    return client.post("/promotions", {"body": "Two for one", **fields}, headers=headers)
