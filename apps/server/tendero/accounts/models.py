import secrets
from typing import Any, ClassVar
from uuid import uuid4

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.timezone import now

from tendero.accounts.validators import validate_country, validate_currency, validate_timezone
from tendero.core.models import TenantModel

INVITE_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
INVITE_CODE_LENGTH = 8
MAX_NAME_LENGTH = 80


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_email(email: str) -> str:
    return email.strip().lower()


class Language(models.TextChoices):
    ENGLISH = "en"
    SPANISH = "es"


class Role(models.TextChoices):
    OWNER = "owner"
    STAFF = "staff"


class Permission(models.TextChoices):
    CATALOG = "catalog"
    STOCK = "stock"
    ORDERS = "orders"
    CUSTOMERS = "customers"
    PROMOTIONS = "promotions"
    REPORTS = "reports"


class AccountManager(BaseUserManager["Account"]):
    def get_by_natural_key(self, username: str | None) -> "Account":
        return self.get(email=normalize_email(username or ""))

    def create_superuser(self, email: str, name: str, password: str | None = None) -> "Account":
        """Create a provider's administrator; called by Django's createsuperuser command."""
        account = self.model(email=normalize_email(email), name=name, is_staff=True)
        account.set_password(password)
        account.save()
        return account


class Account(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    language = models.CharField(max_length=2, choices=Language.choices, default=Language.ENGLISH)
    is_active = models.BooleanField("enabled", default=True)
    is_staff = models.BooleanField("provider's administrator", default=False)
    created_at = models.DateTimeField(default=now, editable=False)

    objects: ClassVar[AccountManager] = AccountManager()

    USERNAME_FIELD = "email"
    REQUIRED_FIELDS: ClassVar[list[str]] = ["name"]

    def clean(self) -> None:
        """Normalize before the uniqueness check, so that emails that differ only in case are duplicates."""
        self.email = normalize_email(self.email)

    def has_perm(self, perm: str, obj: Any = None) -> bool:
        return self.is_active and self.is_staff

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_active and self.is_staff


class DeviceToken(models.Model):
    digest = models.CharField(primary_key=True, max_length=64)
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="device_tokens")
    last_used_at = models.DateTimeField(default=now)


class Business(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    invite_code = models.CharField(max_length=INVITE_CODE_LENGTH, unique=True, default=generate_invite_code)
    currency = models.CharField(max_length=3, validators=[validate_currency])
    country = models.CharField(max_length=2, validators=[validate_country])
    timezone = models.CharField(max_length=64, validators=[validate_timezone])
    created_at = models.DateTimeField(default=now, editable=False)

    class Meta:
        verbose_name_plural = "businesses"

    def __str__(self) -> str:
        return self.name


class Member(TenantModel):
    account = models.ForeignKey(Account, on_delete=models.PROTECT, related_name="memberships")
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    role = models.CharField(max_length=8, choices=Role.choices, default=Role.STAFF)
    permissions = ArrayField(models.CharField(max_length=16, choices=Permission.choices), default=list, blank=True)
    active = models.BooleanField(default=True)
    # Null until the member chooses, so that the default follows the role.
    order_reminder_preference = models.BooleanField(null=True, blank=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["business", "account"], name="member_account_unique"),
            models.UniqueConstraint(fields=["account"], condition=models.Q(active=True), name="member_active_unique"),
            models.CheckConstraint(condition=models.Q(role__in=Role.values), name="member_role_valid"),
        )

    def __str__(self) -> str:
        return self.display_name

    @property
    def is_owner(self) -> bool:
        return self.role == Role.OWNER

    @property
    def effective_permissions(self) -> list[str]:
        return [permission for permission in Permission.values if self.is_owner or permission in self.permissions]

    @property
    def can_see_costs(self) -> bool:
        return self.has_any_permission(Permission.CATALOG, Permission.REPORTS)

    @property
    def order_reminders_enabled(self) -> bool:
        return self.is_owner if self.order_reminder_preference is None else self.order_reminder_preference

    def has_any_permission(self, *permissions: Permission) -> bool:
        """An owner passes every check, including one with no `permissions`."""
        return self.is_owner or any(permission in self.permissions for permission in permissions)


class EmailKind(models.TextChoices):
    SET_PASSWORD = "set_password"
    RESET_PASSWORD = "reset_password"
    WELCOME = "welcome"
    PENDING_ORDERS = "pending_orders"


class OutgoingEmail(models.Model):
    """An email that has not been sent yet. It is rendered when sent, so no password link is stored."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="+")
    kind = models.CharField(max_length=16, choices=EmailKind.choices)
    context = models.JSONField(default=dict)
    created_at = models.DateTimeField(default=now)
    retry_at = models.DateTimeField(default=now)
