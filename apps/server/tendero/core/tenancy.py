"""Row-level tenancy.

Connections run as APPLICATION_ROLE. It owns no table, so the row security policies bind it even when the login role is
a superuser. With no tenant set, a tenant table has no visible rows.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction

from tendero.core.prepared_statements import execute_prepared

APPLICATION_ROLE = "pg_database_owner"
TENANT_SETTING = "app.business_id"
POLICY_NAME = "tenant_isolation"


def set_tenant(business_id: UUID | str) -> None:
    """Scope the rest of the current transaction to `business_id`."""
    _set_local_setting(TENANT_SETTING, str(business_id))


@contextmanager
def use_tenant(business_id: UUID | str) -> Iterator[None]:
    """Run the block in a transaction scoped to `business_id`. Lazy querysets must be evaluated inside it."""
    with transaction.atomic():
        set_tenant(business_id)
        yield


@contextmanager
def bypass_row_security() -> Iterator[None]:
    """Run the block as the login role, which owns the tables and sees every tenant's rows. Blocks may be nested."""
    with transaction.atomic(savepoint=False):
        previous_role = _set_local_setting("role", "none")
        yield
        # After an exception, the rollback restores the role.
        _set_local_setting("role", previous_role)


def _set_local_setting(name: str, value: str) -> str:
    """Set `name` until the end of the transaction and return its previous value."""
    sql = "SELECT current_setting(%s, true), set_config(%s, %s, true)"
    [(previous_value, _)] = execute_prepared(sql, [name, name, value])
    return str(previous_value)
