from django.db import migrations

from tendero.core.migration_operations import enable_row_security


class Migration(migrations.Migration):
    dependencies = [("core", "0001_initial")]

    operations = [
        enable_row_security("core_idempotencyrecord"),
    ]
