import uuid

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
            name="Customer",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("token_digest", models.CharField(max_length=64)),
                ("full_name", models.CharField(max_length=120)),
                ("national_id", models.CharField(default="", max_length=40)),
                ("phone", models.CharField(default="", max_length=32)),
                ("email", models.EmailField(default="", max_length=254)),
                ("address", models.CharField(default="", max_length=300)),
                ("city", models.CharField(default="", max_length=80)),
                ("push_token", models.CharField(db_collation="C", max_length=512, null=True)),
                ("joined_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("formatted_phone", models.TextField(default="")),
                ("normalized_name", models.TextField(db_collation="C")),
                ("normalized_city", models.TextField(db_collation="C")),
                ("search_text", models.TextField(db_collation="C")),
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
            options={
                "indexes": [
                    models.Index(
                        fields=["business", "normalized_name", "id"],
                        include=("search_text",),
                        name="customer_name_index",
                    ),
                    models.Index(
                        condition=models.Q(("push_token__isnull", False)),
                        fields=["business", "push_token"],
                        name="customer_push_index",
                    ),
                    models.Index(
                        condition=models.Q(("push_token__isnull", False)),
                        fields=["business", "normalized_city", "push_token"],
                        include=("city",),
                        name="customer_city_push_index",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(fields=("token_digest",), name="customer_token_unique"),
                    models.CheckConstraint(
                        condition=models.Q(("push_token", ""), _negated=True), name="customer_push_token_not_blank"
                    ),
                ],
            },
        ),
    ]
