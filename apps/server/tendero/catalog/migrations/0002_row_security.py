from django.db import migrations

from tendero.core.migration_operations import add_tenant_foreign_key, add_tenant_key, enable_row_security


class Migration(migrations.Migration):
    dependencies = [("catalog", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        enable_row_security("catalog_category"),
        enable_row_security("catalog_product"),
        enable_row_security("catalog_stockmovement"),
        add_tenant_key("catalog_category"),
        add_tenant_key("catalog_product"),
        add_tenant_foreign_key("catalog_product", "category_id", "catalog_category"),
        add_tenant_foreign_key("catalog_stockmovement", "product_id", "catalog_product"),
        add_tenant_foreign_key("catalog_stockmovement", "member_id", "accounts_member"),
    ]
