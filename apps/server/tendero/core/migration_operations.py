"""Migration operations for tenant tables. Applied migrations depend on the SQL generated here."""

from django.db.migrations import RunSQL

from tendero.core.tenancy import POLICY_NAME, TENANT_SETTING


def enable_row_security(table: str, tenant_column: str = "business_id") -> RunSQL:
    condition = f"{tenant_column} = NULLIF(current_setting('{TENANT_SETTING}', true), '')::uuid"
    return RunSQL(
        sql=[
            f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY",
            f"CREATE POLICY {POLICY_NAME} ON {table} USING ({condition})",
        ],
        reverse_sql=[f"DROP POLICY {POLICY_NAME} ON {table}", f"ALTER TABLE {table} DISABLE ROW LEVEL SECURITY"],
    )


def add_tenant_key(table: str) -> RunSQL:
    """Make `table` a valid target of add_tenant_foreign_key."""
    return RunSQL(
        sql=f"ALTER TABLE {table} ADD CONSTRAINT {table}_tenant_key UNIQUE (id, business_id)",
        reverse_sql=f"ALTER TABLE {table} DROP CONSTRAINT {table}_tenant_key",
    )


def add_tenant_foreign_key(table: str, column: str, target_table: str) -> RunSQL:
    """Foreign key checks ignore row security, so a reference between tenant tables includes business_id."""
    constraint_name = f"{table}_{column}_tenant_fk"
    return RunSQL(
        sql=(
            f"ALTER TABLE {table} ADD CONSTRAINT {constraint_name} "
            f"FOREIGN KEY ({column}, business_id) REFERENCES {target_table} (id, business_id)"
        ),
        reverse_sql=f"ALTER TABLE {table} DROP CONSTRAINT {constraint_name}",
    )
