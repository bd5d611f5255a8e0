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
            name="Promotion",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("body", models.CharField(max_length=160)),
                ("audience_city", models.CharField(max_length=80, null=True)),
                ("sent_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("recipients", models.PositiveIntegerField(default=0)),
                ("delivered", models.PositiveIntegerField(default=0)),
                (
                    "status",
                    models.CharField(
                        choices=[("queued", "Queued"), ("sent", "Sent"), ("failed", "Failed")],
                        default="queued",
                        max_length=8,
                    ),
                ),
                (
                    "failure_reason",
                    models.CharField(
                        choices=[
                            ("gateway_not_configured", "Gateway Not Configured"),
                            ("gateway_refused", "Gateway Refused"),
                            ("gateway_unreachable", "Gateway Unreachable"),
                            ("gateway_malformed_reply", "Gateway Malformed Reply"),
                            ("interrupted", "Interrupted"),
                        ],
                        max_length=32,
                        null=True,
                    ),
                ),
                ("claimed_at", models.DateTimeField(null=True)),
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
                    "sent_by",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.member",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["business", "sent_at", "id"], name="promotion_sent_index"),
                    models.Index(
                        condition=models.Q(("status", "queued")), fields=["sent_at"], name="promotion_queued_index"
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("body", ""), _negated=True), name="promotion_body_present"
                    )
                ],
            },
        ),
    ]
