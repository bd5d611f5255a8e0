from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection

# Returns (DROP statement, CREATE statement) pairs. A foreign key precedes the unique constraint that it depends on.
STATEMENTS_SQL = """
    SELECT
        format('ALTER TABLE %%s DROP CONSTRAINT %%I', conrelid::regclass, conname),
        format('ALTER TABLE %%s ADD CONSTRAINT %%I %%s', conrelid::regclass, conname, pg_get_constraintdef(oid)),
        contype = 'f' AS is_foreign_key
    FROM pg_constraint
    WHERE contype IN ('f', 'p', 'u') AND ARRAY[conrelid, confrelid]::regclass[] && %(tables)s::regclass[]
    UNION ALL
    SELECT format('DROP INDEX %%s', indexrelid::regclass), pg_get_indexdef(indexrelid), false
    FROM pg_index
    WHERE indrelid = ANY(%(tables)s::regclass[]) AND indexrelid NOT IN (SELECT conindid FROM pg_constraint)
    ORDER BY is_foreign_key DESC
"""


@contextmanager
def defer_indexes(tables: list[str]) -> Iterator[None]:
    """Drop the keys and indexes of `tables`, then rebuild them, which is far faster than updating them row by row."""
    with connection.cursor() as cursor:
        cursor.execute(STATEMENTS_SQL, {"tables": tables})
        statements = cursor.fetchall()
        for drop_statement, _, _ in statements:
            cursor.execute(drop_statement)
        yield
        for _, create_statement, _ in reversed(statements):
            cursor.execute(create_statement)
