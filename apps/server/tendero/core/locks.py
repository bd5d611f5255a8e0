from django.db import connection


def acquire_lock(namespace: str, key: object) -> None:
    """Take the advisory lock identified by `namespace` and `key` until the current transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [f"{namespace}:{key}"])
