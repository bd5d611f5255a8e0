from django.db import models
from django.utils import timezone

from tendero.core.models import TenantModel
from tendero.core.text import normalize_text
from tendero.customers.phones import format_international_phone, format_national_phone
from tendero.customers.search import build_search_text

MAX_NAME_LENGTH = 120
MAX_NATIONAL_ID_LENGTH = 40
MAX_ADDRESS_LENGTH = 300
MAX_CITY_LENGTH = 80
MAX_PUSH_TOKEN_LENGTH = 512


class Customer(TenantModel):
    token_digest = models.CharField(max_length=64)
    full_name = models.CharField(max_length=MAX_NAME_LENGTH)
    national_id = models.CharField(max_length=MAX_NATIONAL_ID_LENGTH, default="")
    phone = models.CharField(max_length=32, default="")
    email = models.EmailField(default="")
    address = models.CharField(max_length=MAX_ADDRESS_LENGTH, default="")
    city = models.CharField(max_length=MAX_CITY_LENGTH, default="")
    push_token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, null=True, db_collation="C")
    joined_at = models.DateTimeField(default=timezone.now)

    formatted_phone = models.TextField(default="")
    normalized_name = models.TextField(db_collation="C")
    normalized_city = models.TextField(db_collation="C")
    search_text = models.TextField(db_collation="C")

    class Meta:
        indexes = (
            models.Index(
                fields=["business", "normalized_name", "id"], include=["search_text"], name="customer_name_index"
            ),
            models.Index(
                fields=["business", "push_token"],
                condition=models.Q(push_token__isnull=False),
                name="customer_push_index",
            ),
            models.Index(
                fields=["business", "normalized_city", "push_token"],
                include=["city"],
                condition=models.Q(push_token__isnull=False),
                name="customer_city_push_index",
            ),
        )
        constraints = (
            models.UniqueConstraint(fields=["token_digest"], name="customer_token_unique"),
            models.CheckConstraint(condition=~models.Q(push_token=""), name="customer_push_token_not_blank"),
        )

    @property
    def full_address(self) -> str:
        return ", ".join(part for part in (self.address, self.city) if part)

    def update_derived_fields(self) -> None:
        self.formatted_phone = format_international_phone(self.phone)
        self.normalized_name = normalize_text(self.full_name)
        self.normalized_city = normalize_text(self.city)
        self.search_text = build_search_text(
            [self.full_name, self.city, self.national_id, self.phone, format_national_phone(self.phone)]
        )
