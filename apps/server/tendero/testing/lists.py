"""Reads list routes."""

from django.db import connection
from django.test.utils import CaptureQueriesContext


def list_rows(client, path, **query):
    """Return the rows of every page."""
    page = client.get(path, query).json()
    rows = page["results"]
    while page["next"]:
        page = client.get(page["next"]).json()
        rows += page["results"]
    return rows


def list_values(client, path, field_name, **query):
    return [row[field_name] for row in list_rows(client, path, **query)]


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        response = client.get(path)
    assert response.status_code == 200, response.content
    return len(queries)
