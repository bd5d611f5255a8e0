from django.db import migrations

from tendero.core.migration_operations import add_tenant_foreign_key, add_tenant_key, enable_row_security


class Migration(migrations.Migration):
    dependencies = [("orders", "0001_initial"), ("catalog", "0002_row_security"), ("customers", "0002_row_security")]

    operations = [
        enable_row_security("orders_order"),
        enable_row_security("orders_orderitem"),
        enable_row_security("orders_orderstatuschange"),
        add_tenant_key("orders_order"),
        add_tenant_foreign_key("orders_order", "customer_id", "customers_customer"),
        add_tenant_foreign_key("orders_order", "created_by_id", "accounts_member"),
        add_tenant_foreign_key("orders_orderitem", "order_id", "orders_order"),
        add_tenant_foreign_key("orders_orderitem", "product_id", "catalog_product"),
        add_tenant_foreign_key("orders_orderstatuschange", "order_id", "orders_order"),
        add_tenant_foreign_key("orders_orderstatuschange", "member_id", "accounts_member"),
        add_tenant_foreign_key("catalog_stockmovement", "order_id", "orders_order"),
    ]
