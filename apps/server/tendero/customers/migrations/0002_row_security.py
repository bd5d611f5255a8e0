from django.db import migrations

from tendero.core.migration_operations import add_tenant_key, enable_row_security


class Migration(migrations.Migration):
    dependencies = [("customers", "0001_initial")]

    operations = [
        enable_row_security("customers_customer"),
        add_tenant_key("customers_customer"),
    ]
