from tendero.core.prepared_statements import execute_prepared


def acquire_lock(namespace: str, key: object) -> None:
    """Take the advisory lock identified by `namespace` and `key` until the current transaction ends."""
    execute_prepared("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [f"{namespace}:{key}"])
