from django.db import migrations

from tendero.core.migration_operations import add_tenant_foreign_key, add_tenant_key, enable_row_security


class Migration(migrations.Migration):
    dependencies = [("spreadsheets", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        enable_row_security("spreadsheets_productimport"),
        enable_row_security("spreadsheets_importproblem"),
        add_tenant_key("spreadsheets_productimport"),
        add_tenant_foreign_key("spreadsheets_productimport", "member_id", "accounts_member"),
        add_tenant_foreign_key("spreadsheets_importproblem", "product_import_id", "spreadsheets_productimport"),
    ]
