from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from tendero.catalog.barcodes import normalize_barcode
from tendero.core.models import TenantModel
from tendero.core.text import normalize_text

MAX_CATEGORY_NAME_LENGTH = 80
MAX_PRODUCT_NAME_LENGTH = 80
MAX_BARCODE_LENGTH = 64
MAX_NOTE_LENGTH = 200
MAX_PHOTO_COUNT = 5
MAX_STOCK = 1_000_000_000
MAX_STOCK_DELTA = 1_000_000
MAX_LOW_STOCK_THRESHOLD = 9_999
DEFAULT_LOW_STOCK_THRESHOLD = 5


class StockState(models.TextChoices):
    OK = "ok"
    LOW = "low"
    OUT = "out"


STOCK_STATE_CONDITIONS: dict[str, Q] = {
    StockState.OK: Q(stock__gt=F("low_stock_threshold")),
    StockState.LOW: Q(stock__gt=0, stock__lte=F("low_stock_threshold")),
    StockState.OUT: Q(stock__lte=0),
}
STOCK_ALERT_CONDITION = Q(active=True, stock__lte=F("low_stock_threshold"))


class StockMovementReason(models.TextChoices):
    MANUAL = "manual"
    ORDER = "order"
    CANCEL = "cancel"


class DeletionOutcome(models.TextChoices):
    DELETED = "deleted"
    DEACTIVATED = "deactivated"


class Category(TenantModel):
    name = models.CharField(max_length=MAX_CATEGORY_NAME_LENGTH)
    normalized_name = models.TextField()
    sort = models.IntegerField()

    class Meta:
        constraints = (models.UniqueConstraint(fields=["business", "normalized_name"], name="category_name_unique"),)


class Product(TenantModel):
    category = models.ForeignKey(
        Category, null=True, on_delete=models.PROTECT, related_name="products", db_constraint=False, db_index=False
    )
    name = models.CharField(max_length=MAX_PRODUCT_NAME_LENGTH)
    normalized_name = models.TextField(db_collation="C")
    barcode = models.CharField(max_length=MAX_BARCODE_LENGTH, default="")
    normalized_barcode = models.TextField(default="")
    photos = ArrayField(models.TextField(), default=list)
    cost_price = models.DecimalField(max_digits=12, decimal_places=2, default=0)
    sale_price = models.DecimalField(max_digits=12, decimal_places=2)
    stock = models.IntegerField(default=0)
    low_stock_threshold = models.IntegerField(default=DEFAULT_LOW_STOCK_THRESHOLD)
    active = models.BooleanField(default=True)
    # When the product entered its current low or out state. Null if it is in neither or was created in it.
    alert_started_at = models.DateTimeField(null=True)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (
            models.Index(
                fields=["business", "normalized_name", "id"],
                include=["active", "normalized_barcode"],
                name="product_name_index",
            ),
            models.Index(fields=["business", "category", "normalized_name", "id"], name="product_category_index"),
            models.Index(fields=["business", "normalized_barcode"], name="product_barcode_index"),
            models.Index(
                fields=["business", "alert_started_at"],
                condition=Q(alert_started_at__isnull=False),
                name="product_alert_index",
            ),
        )
        constraints = (
            models.CheckConstraint(condition=~Q(name=""), name="product_name_present"),
            models.CheckConstraint(condition=Q(cost_price__gte=0, sale_price__gte=0), name="product_prices_valid"),
            models.CheckConstraint(condition=Q(stock__range=(-MAX_STOCK, MAX_STOCK)), name="product_stock_valid"),
            models.CheckConstraint(
                condition=Q(low_stock_threshold__range=(0, MAX_LOW_STOCK_THRESHOLD)), name="product_threshold_valid"
            ),
            models.CheckConstraint(condition=Q(photos__len__lte=MAX_PHOTO_COUNT), name="product_photo_count_valid"),
        )

    @property
    def stock_state(self) -> StockState:
        if self.stock <= 0:
            return StockState.OUT
        return StockState.LOW if self.stock <= self.low_stock_threshold else StockState.OK

    def update_normalized_fields(self) -> None:
        self.normalized_name = normalize_text(self.name)
        self.normalized_barcode = normalize_barcode(self.barcode)

    def mark_changed(self, previous_stock_state: StockState) -> None:
        """Set the timestamps of a change. Call it with the row locked, so that updated_at orders the changes."""
        self.updated_at = timezone.now()
        if not self.active or self.stock_state == StockState.OK:
            self.alert_started_at = None
        elif self.stock_state != previous_stock_state:
            self.alert_started_at = self.updated_at


class StockMovement(TenantModel):
    """One entry of the stock ledger. A product's stock equals the sum of its movements."""

    product = models.ForeignKey(
        Product, on_delete=models.CASCADE, related_name="movements", db_constraint=False, db_index=False
    )
    delta = models.IntegerField()
    stock_after = models.IntegerField()
    reason = models.CharField(max_length=8, choices=StockMovementReason.choices)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, default="")
    member = models.ForeignKey(
        "accounts.Member", null=True, on_delete=models.PROTECT, related_name="+", db_constraint=False, db_index=False
    )
    # The orders app depends on this one, so its migration adds the foreign key.
    order_id = models.UUIDField(null=True)
    order_number = models.IntegerField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (
            models.Index(fields=["product", "created_at", "id"], name="movement_product_index"),
            models.Index(fields=["business", "created_at", "id"], name="movement_created_index"),
        )
        constraints = (
            models.CheckConstraint(condition=~Q(delta=0), name="movement_delta_nonzero"),
            models.CheckConstraint(
                condition=Q(reason=StockMovementReason.MANUAL) ^ Q(order_id__isnull=False), name="movement_order_valid"
            ),
            models.UniqueConstraint(fields=["order_id", "product", "reason"], name="movement_once_per_order"),
        )
