from django.db import migrations

from tendero.core.migration_operations import add_tenant_foreign_key, enable_row_security


class Migration(migrations.Migration):
    dependencies = [("promotions", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        enable_row_security("promotions_promotion"),
        add_tenant_foreign_key("promotions_promotion", "sent_by_id", "accounts_member"),
    ]
