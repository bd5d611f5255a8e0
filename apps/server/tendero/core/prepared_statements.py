from typing import Any

import psycopg
from django.db import connection


def execute_prepared(sql: str, values: list[Any]) -> list[Any]:
    """Return the rows of `sql`, which PostgreSQL plans once per connection.

    The ORM's statements stay unprepared, because a search or range query needs a plan for its own values.
    """
    connection.ensure_connection()
    wrap_cursor = connection.make_debug_cursor if connection.queries_logged else connection.make_cursor
    with connection.wrap_database_errors:
        # Django's own cursor class binds values on the client, so it cannot prepare.
        preparing_cursor: Any = psycopg.Cursor(connection.connection)
    with wrap_cursor(preparing_cursor) as cursor:
        cursor.execute(sql, values)
        return list(cursor.fetchall())
