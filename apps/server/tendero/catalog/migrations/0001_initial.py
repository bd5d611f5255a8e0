import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Category",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=80)),
                ("normalized_name", models.TextField()),
                ("sort", models.IntegerField()),
                (
                    "business",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.business",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Product",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=80)),
                ("normalized_name", models.TextField(db_collation="C")),
                ("barcode", models.CharField(default="", max_length=64)),
                ("normalized_barcode", models.TextField(default="")),
                (
                    "photos",
                    django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), default=list, size=None),
                ),
                ("cost_price", models.DecimalField(decimal_places=2, default=0, max_digits=12)),
                ("sale_price", models.DecimalField(decimal_places=2, max_digits=12)),
                ("stock", models.IntegerField(default=0)),
                ("low_stock_threshold", models.IntegerField(default=5)),
                ("active", models.BooleanField(default=True)),
                ("alert_started_at", models.DateTimeField(null=True)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "business",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.business",
                    ),
                ),
                (
                    "category",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="products",
                        to="catalog.category",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="StockMovement",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("delta", models.IntegerField()),
                ("stock_after", models.IntegerField()),
                (
                    "reason",
                    models.CharField(
                        choices=[("manual", "Manual"), ("order", "Order"), ("cancel", "Cancel")], max_length=8
                    ),
                ),
                ("note", models.CharField(default="", max_length=200)),
                ("order_id", models.UUIDField(null=True)),
                ("order_number", models.IntegerField(null=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "business",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.business",
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.member",
                    ),
                ),
                (
                    "product",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="movements",
                        to="catalog.product",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="category",
            constraint=models.UniqueConstraint(fields=("business", "normalized_name"), name="category_name_unique"),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(
                fields=["business", "normalized_name", "id"],
                include=("active", "normalized_barcode"),
                name="product_name_index",
            ),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(fields=["business", "category", "normalized_name", "id"], name="product_category_index"),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(fields=["business", "normalized_barcode"], name="product_barcode_index"),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(
                condition=models.Q(("alert_started_at__isnull", False)),
                fields=["business", "alert_started_at"],
                name="product_alert_index",
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.CheckConstraint(
                condition=models.Q(("name", ""), _negated=True), name="product_name_present"
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.CheckConstraint(
                condition=models.Q(("cost_price__gte", 0), ("sale_price__gte", 0)), name="product_prices_valid"
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.CheckConstraint(
                condition=models.Q(("stock__range", (-1000000000, 1000000000))), name="product_stock_valid"
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.CheckConstraint(
                condition=models.Q(("low_stock_threshold__range", (0, 9999))), name="product_threshold_valid"
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.CheckConstraint(
                condition=models.Q(("photos__len__lte", 5)), name="product_photo_count_valid"
            ),
        ),
        migrations.AddIndex(
            model_name="stockmovement",
            index=models.Index(fields=["product", "created_at", "id"], name="movement_product_index"),
        ),
        migrations.AddIndex(
            model_name="stockmovement",
            index=models.Index(fields=["business", "created_at", "id"], name="movement_created_index"),
        ),
        migrations.AddConstraint(
            model_name="stockmovement",
            constraint=models.CheckConstraint(
                condition=models.Q(("delta", 0), _negated=True), name="movement_delta_nonzero"
            ),
        ),
        migrations.AddConstraint(
            model_name="stockmovement",
            constraint=models.CheckConstraint(
                condition=models.Q(("reason", "manual"), ("order_id__isnull", False), _connector="XOR"),
                name="movement_order_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="stockmovement",
            constraint=models.UniqueConstraint(
                fields=("order_id", "product", "reason"), name="movement_once_per_order"
            ),
        ),
    ]
