from django.db import migrations

from tendero.core.migration_operations import add_tenant_key, enable_row_security


class Migration(migrations.Migration):
    dependencies = [("accounts", "0001_initial")]

    operations = [
        enable_row_security("accounts_business", tenant_column="id"),
        enable_row_security("accounts_member"),
        add_tenant_key("accounts_member"),
    ]
