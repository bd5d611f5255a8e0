from collections.abc import Sequence

from django.apps import apps
from django.core.checks import Error
from django.db import connection

from tendero.core.tenancy import POLICY_NAME

UNPROTECTED_TABLES_SQL = """
    SELECT relname FROM pg_class
    WHERE relname = ANY(%s) AND NOT (
        relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid AND polname = %s)
    )
"""


def get_tenant_tables() -> list[str]:
    child_models = [model for model in apps.get_models() if hasattr(model, "business_id")]
    return [model._meta.db_table for model in [apps.get_model("accounts.Business"), *child_models]]


def check_row_security(databases: Sequence[str] | None = None, **_: object) -> list[Error]:
    """Report each existing tenant table that has no active row security policy."""
    if not databases:
        return []
    with connection.cursor() as cursor:
        cursor.execute(UNPROTECTED_TABLES_SQL, [get_tenant_tables(), POLICY_NAME])
        return [
            Error(
                f"Table {table} has no active {POLICY_NAME} policy.",
                hint=f"Add enable_row_security('{table}') to a migration.",
                id="tendero.E001",
            )
            for (table,) in cursor.fetchall()
        ]
