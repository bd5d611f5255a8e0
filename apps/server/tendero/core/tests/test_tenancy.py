"""Row security, checked in raw SQL as the role that the application uses."""

import pytest
from django.apps import apps
from django.core.management import call_command
from django.core.management.base import SystemCheckError
from django.db import IntegrityError, ProgrammingError, connection, transaction

from tendero.accounts.models import Business
from tendero.core.checks import check_row_security, get_tenant_tables
from tendero.core.models import TenantModel
from tendero.core.tenancy import bypass_row_security, use_tenant
from tendero.testing.roles import use_application_role
from tendero.testing.store import create_store

pytestmark = pytest.mark.django_db

TENANT_MODELS = [model for model in apps.get_models() if issubclass(model, TenantModel)]
CHILD_TABLES = [model._meta.db_table for model in TENANT_MODELS]
# Found by column type, so that a plain UUID column is included.
REFERENCE_COLUMNS = [
    (model._meta.db_table, field.column)
    for model in TENANT_MODELS
    for field in model._meta.fields
    if field.db_type(connection) == "uuid" and field.column not in ("id", "business_id", "account_id")
]
SHARED_TABLES = {"accounts_account", "accounts_devicetoken", "accounts_outgoingemail", "core_ratelimitattempt"}


def execute_sql(statement, *parameters):
    """Return the number of rows that `statement` selects or changes."""
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return cursor.rowcount


def execute_as_tenant(business_id, statement, *parameters):
    with use_application_role(), use_tenant(business_id):
        return execute_sql(statement, *parameters)


def list_visible_tables():
    return [table for table in get_tenant_tables() if execute_sql(f"SELECT FROM {table}")]


def test_business_sees_its_rows_in_every_table(store):
    with use_application_role(), use_tenant(store.owner.business_id):
        assert list_visible_tables() == get_tenant_tables()


def test_no_tenant_sees_no_rows(store):
    with use_application_role():
        assert list_visible_tables() == []


def test_business_sees_no_other_business(store, business):
    assert execute_as_tenant(business.id, "SELECT FROM accounts_business WHERE id <> %s", business.id) == 0


@pytest.mark.parametrize("template", ["SELECT FROM {}", "UPDATE {} SET business_id = business_id", "DELETE FROM {}"])
def test_statement_reaches_no_row_of_another_business(store, business, template):
    assert [table for table in CHILD_TABLES if execute_as_tenant(business.id, template.format(table))] == []


def test_row_cannot_be_inserted_for_another_business(store, business):
    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_as_tenant(
            business.id,
            "INSERT INTO catalog_category (id, business_id, name, normalized_name, sort) "
            "VALUES (gen_random_uuid(), %s, 'Drinks', 'drinks', 0)",
            store.owner.business_id,
        )


@pytest.mark.parametrize("table", CHILD_TABLES)
def test_row_cannot_be_moved_to_another_business(store, business, table):
    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_as_tenant(store.owner.business_id, f"UPDATE {table} SET business_id = %s", business.id)


def test_row_cannot_reference_a_row_of_another_business(store):
    with pytest.raises(IntegrityError, match="tenant_fk"):
        execute_as_tenant(
            store.owner.business_id, "UPDATE catalog_product SET category_id = %s", create_store().values["category_id"]
        )


@pytest.mark.parametrize(("table", "column"), REFERENCE_COLUMNS)
def test_reference_between_tenant_tables_is_composite(table, column):
    statement = "SELECT FROM pg_constraint WHERE conrelid = %s::regclass AND starts_with(pg_get_constraintdef(oid), %s)"

    assert execute_sql(statement, table, f"FOREIGN KEY ({column}, business_id)") == 1


def test_every_table_is_a_tenant_table_or_is_listed_as_shared():
    project_tables = {model._meta.db_table for model in apps.get_models() if model.__module__.startswith("tendero.")}

    assert project_tables - set(get_tenant_tables()) == SHARED_TABLES


def test_every_tenant_table_has_its_policy():
    assert check_row_security(databases=["default"]) == []


@pytest.mark.parametrize("table", ["catalog_product", "accounts_business"])
@pytest.mark.parametrize(
    "template", ["DROP POLICY tenant_isolation ON {}", "ALTER TABLE {} DISABLE ROW LEVEL SECURITY"]
)
def test_system_check_fails_without_an_active_policy(table, template):
    execute_sql(template.format(table))

    with pytest.raises(SystemCheckError, match=f"Table {table} has no active"):
        call_command("check", databases=["default"])


def test_nested_bypass_ends_with_the_outer_block(business):
    with use_application_role():
        with bypass_row_security():
            with bypass_row_security():
                assert Business.objects.exists()
            assert Business.objects.exists()
        assert not Business.objects.exists()


def test_bypass_ends_after_an_exception(business):
    with use_application_role():
        with pytest.raises(RuntimeError), transaction.atomic(), bypass_row_security():
            raise RuntimeError

        assert not Business.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_tenant_ends_with_its_transaction(business):
    with use_application_role():
        with use_tenant(business.id):
            assert Business.objects.exists()
        assert not Business.objects.exists()
