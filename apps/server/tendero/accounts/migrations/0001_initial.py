import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import tendero.accounts.models
import tendero.accounts.validators


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Account",
            fields=[
                ("password", models.CharField(max_length=128, verbose_name="password")),
                ("last_login", models.DateTimeField(blank=True, null=True, verbose_name="last login")),
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("email", models.EmailField(max_length=254, unique=True)),
                ("name", models.CharField(max_length=80)),
                (
                    "language",
                    models.CharField(choices=[("en", "English"), ("es", "Spanish")], default="en", max_length=2),
                ),
                ("is_active", models.BooleanField(default=True, verbose_name="enabled")),
                ("is_staff", models.BooleanField(default=False, verbose_name="provider's administrator")),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Business",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=80)),
                (
                    "invite_code",
                    models.CharField(default=tendero.accounts.models.generate_invite_code, max_length=8, unique=True),
                ),
                (
                    "currency",
                    models.CharField(max_length=3, validators=[tendero.accounts.validators.validate_currency]),
                ),
                ("country", models.CharField(max_length=2, validators=[tendero.accounts.validators.validate_country])),
                (
                    "timezone",
                    models.CharField(max_length=64, validators=[tendero.accounts.validators.validate_timezone]),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
            ],
            options={
                "verbose_name_plural": "businesses",
            },
        ),
        migrations.CreateModel(
            name="DeviceToken",
            fields=[
                ("digest", models.CharField(max_length=64, primary_key=True, serialize=False)),
                ("last_used_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "account",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="device_tokens",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="OutgoingEmail",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("set_password", "Set Password"),
                            ("reset_password", "Reset Password"),
                            ("welcome", "Welcome"),
                            ("pending_orders", "Pending Orders"),
                        ],
                        max_length=16,
                    ),
                ),
                ("context", models.JSONField(default=dict)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("retry_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "account",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to=settings.AUTH_USER_MODEL
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Member",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("display_name", models.CharField(max_length=80)),
                (
                    "role",
                    models.CharField(choices=[("owner", "Owner"), ("staff", "Staff")], default="staff", max_length=8),
                ),
                (
                    "permissions",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("catalog", "Catalog"),
                                ("stock", "Stock"),
                                ("orders", "Orders"),
                                ("customers", "Customers"),
                                ("promotions", "Promotions"),
                                ("reports", "Reports"),
                            ],
                            max_length=16,
                        ),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                ("active", models.BooleanField(default=True)),
                ("order_reminder_preference", models.BooleanField(blank=True, null=True)),
                (
                    "account",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="memberships",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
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
                "constraints": [
                    models.UniqueConstraint(fields=("business", "account"), name="member_account_unique"),
                    models.UniqueConstraint(
                        condition=models.Q(("active", True)), fields=("account",), name="member_active_unique"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("role__in", ["owner", "staff"])), name="member_role_valid"
                    ),
                ],
            },
        ),
    ]
