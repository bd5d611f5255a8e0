from decimal import Decimal

from django.db import models
from django.db.models import Q

from tendero.accounts.models import Member
from tendero.catalog.models import MAX_PRODUCT_NAME_LENGTH, Product
from tendero.core.models import TenantModel
from tendero.customers.models import Customer

MAX_LINE_COUNT = 200
MAX_QUANTITY = 10_000
MAX_NOTES_LENGTH = 500
MAX_DELIVERY_ADDRESS_LENGTH = 400


class OrderStatus(models.TextChoices):
    PENDING = "pending"
    IN_TRANSIT = "in_transit"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


class OrderChannel(models.TextChoices):
    STOREFRONT = "storefront"  # Placed in the customer app.
    STAFF = "staff"  # Recorded by a member, for delivery.
    COUNTER = "counter"  # Recorded by a member and handed over at once.


class Order(TenantModel):
    number = models.IntegerField()
    customer = models.ForeignKey(
        Customer, null=True, on_delete=models.PROTECT, related_name="orders", db_constraint=False, db_index=False
    )
    created_by = models.ForeignKey(
        Member, null=True, on_delete=models.PROTECT, related_name="+", db_constraint=False, db_index=False
    )
    channel = models.CharField(max_length=16, choices=OrderChannel.choices)
    status = models.CharField(max_length=16, choices=OrderStatus.choices)
    # Items never change, so their sums are stored for lists and reports.
    total = models.DecimalField(max_digits=12, decimal_places=2)
    total_cost = models.DecimalField(max_digits=20, decimal_places=2)
    item_count = models.IntegerField()
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, default="")
    delivery_address = models.CharField(max_length=MAX_DELIVERY_ADDRESS_LENGTH, default="")
    created_at = models.DateTimeField()
    updated_at = models.DateTimeField()
    reminded_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(
                fields=["business", "created_at", "number"],
                include=["status", "total", "total_cost"],
                name="order_created_index",
            ),
            models.Index(fields=["business", "status", "created_at", "number"], name="order_status_index"),
            models.Index(fields=["customer", "created_at", "number"], name="order_customer_index"),
            models.Index(
                fields=["created_at"],
                condition=Q(status=OrderStatus.PENDING, reminded_at__isnull=True),
                name="order_reminder_index",
            ),
        )
        constraints = (
            models.UniqueConstraint(fields=["business", "number"], name="order_number_unique"),
            models.CheckConstraint(condition=Q(number__gte=1, total__gte=0), name="order_amounts_valid"),
            models.CheckConstraint(condition=Q(status__in=OrderStatus.values), name="order_status_valid"),
            models.CheckConstraint(
                condition=Q(customer__isnull=False) | Q(channel=OrderChannel.COUNTER), name="order_customer_present"
            ),
        )

    @property
    def customer_name(self) -> str | None:
        return self.customer.full_name if self.customer else None


class OrderItem(TenantModel):
    order = models.ForeignKey(
        Order, on_delete=models.PROTECT, related_name="items", db_constraint=False, db_index=False
    )
    product = models.ForeignKey(Product, on_delete=models.PROTECT, related_name="+", db_constraint=False)
    line_number = models.SmallIntegerField()
    name_snapshot = models.CharField(max_length=MAX_PRODUCT_NAME_LENGTH)
    unit_price = models.DecimalField(max_digits=12, decimal_places=2)
    unit_cost = models.DecimalField(max_digits=12, decimal_places=2)
    qty = models.IntegerField()

    class Meta:
        ordering = ("line_number",)
        constraints = (
            models.UniqueConstraint(fields=["order", "line_number"], name="item_line_unique"),
            models.CheckConstraint(condition=Q(qty__range=(1, MAX_QUANTITY)), name="item_quantity_valid"),
        )

    @property
    def line_total(self) -> Decimal:
        return self.unit_price * self.qty


class OrderStatusChange(TenantModel):
    order = models.ForeignKey(
        Order, on_delete=models.PROTECT, related_name="status_changes", db_constraint=False, db_index=False
    )
    from_status = models.CharField(max_length=16, choices=OrderStatus.choices)
    to_status = models.CharField(max_length=16, choices=OrderStatus.choices)
    member = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="+", db_constraint=False, db_index=False)
    at = models.DateTimeField()

    class Meta:
        ordering = ("at",)
        constraints = (models.UniqueConstraint(fields=["order", "from_status"], name="status_change_unique"),)
