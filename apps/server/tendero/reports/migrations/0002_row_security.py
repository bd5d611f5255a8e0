from django.db import migrations

from tendero.core.migration_operations import add_tenant_foreign_key, enable_row_security


class Migration(migrations.Migration):
    dependencies = [("reports", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        enable_row_security("reports_reportexport"),
        add_tenant_foreign_key("reports_reportexport", "member_id", "accounts_member"),
    ]
