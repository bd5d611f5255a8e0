from contextlib import contextmanager

from django.db import connection
from django.utils import timezone

from tendero.core.tenancy import APPLICATION_ROLE, TENANT_SETTING


@contextmanager
def use_database_role(role, *, role_after=APPLICATION_ROLE):
    """Switch the connection to `role` with no tenant, which would otherwise persist in a test's one transaction."""
    _set_role(role)
    try:
        yield
    finally:
        if not connection.needs_rollback:
            _set_role(role_after)


@contextmanager
def use_application_role():
    """Run production code from a test body, in the state that a new request or task starts in."""
    with use_database_role(APPLICATION_ROLE, role_after="NONE"), timezone.override("UTC"):
        yield


def run_task(task, *ids):
    with use_application_role():
        task(*map(str, ids))


def _set_role(role):
    with connection.cursor() as cursor:
        cursor.execute(f"SET ROLE {role}; SET {TENANT_SETTING} = ''")
