from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from accounts.models import Staff
from core.limits import MAX_NAME_LENGTH
from core.models import OccurredRecord, Record, build_append_only_trigger
from outlets.models import Outlet

MAX_UNIT_LENGTH = 20
MAX_BARCODE_LENGTH = 64


class Category(models.TextChoices):
    BEER = "beer"
    LIQUOR = "liquor"
    FROZEN_FOOD = "frozen_food"
    SNACKS = "snacks"
    DRINKS = "drinks"


class MovementType(models.TextChoices):
    IN = "in"
    OUT = "out"
    CORRECTION = "correction"


class MovementReason(models.TextChoices):
    DELIVERY = "delivery"
    SALE = "sale"
    DAMAGE = "damage"
    TRANSFER = "transfer"
    COUNT = "count"
    OTHER = "other"


REASONS_BY_TYPE = {
    MovementType.IN: (MovementReason.DELIVERY, MovementReason.TRANSFER, MovementReason.OTHER),
    MovementType.OUT: (
        MovementReason.SALE,
        MovementReason.DAMAGE,
        MovementReason.TRANSFER,
        MovementReason.OTHER,
    ),
    MovementType.CORRECTION: (MovementReason.COUNT,),
}


class Product(Record):
    """What all outlets share about an article."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    category = models.CharField(max_length=20, choices=Category.choices)
    unit = models.CharField(max_length=MAX_UNIT_LENGTH)
    barcode = models.CharField(max_length=MAX_BARCODE_LENGTH, null=True, unique=True)
    pack_size = models.PositiveIntegerField(null=True)
    # Names the photo's files and URLs; it changes with each upload, so clients can cache them.
    photo_id = models.UUIDField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                Lower("name"), "category", Lower("unit"), name="product_identity_unique"
            )
        ]

    def __str__(self) -> str:
        return self.name


class Item(Record):
    """A product at one outlet. `quantity` equals the sum of its movements."""

    outlet = models.ForeignKey(
        Outlet, on_delete=models.PROTECT, related_name="items", db_index=False
    )
    product = models.ForeignKey(Product, on_delete=models.PROTECT, related_name="items")
    quantity = models.PositiveIntegerField(default=0)
    low_threshold = models.PositiveIntegerField()
    archived_at = models.DateTimeField(null=True)
    last_counted_at = models.DateTimeField(null=True)
    last_sequence = models.PositiveIntegerField(default=0)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["outlet", "product"], name="item_unique_per_outlet")
        ]

    def __str__(self) -> str:
        return str(self.id)


class StockMovement(OccurredRecord):
    """One row of an item's append-only ledger. `sequence` counts from 1 in commit order."""

    item = models.ForeignKey(
        Item, on_delete=models.PROTECT, related_name="movements", db_index=False
    )
    outlet = models.ForeignKey(Outlet, on_delete=models.PROTECT, related_name="+", db_index=False)
    sequence = models.PositiveIntegerField()
    type = models.CharField(max_length=10, choices=MovementType.choices)
    reason = models.CharField(max_length=10, choices=MovementReason.choices)
    quantity_delta = models.IntegerField()
    resulting_quantity = models.PositiveIntegerField()
    note = models.TextField(null=True)
    staff = models.ForeignKey(Staff, on_delete=models.PROTECT, related_name="+", db_index=False)
    reversal_of = models.OneToOneField(
        "self", null=True, on_delete=models.PROTECT, related_name="reversal"
    )
    # Not a foreign key: the transfers app depends on this one.
    transfer_id = models.UUIDField(null=True)
    # True on a correction that cancels a late movement which a count had already included.
    is_late_offset = models.BooleanField(default=False, db_default=False)

    class Meta:
        triggers = [build_append_only_trigger()]
        constraints = [
            models.UniqueConstraint(fields=["item", "sequence"], name="movement_sequence_unique"),
            models.CheckConstraint(condition=~Q(quantity_delta=0), name="movement_delta_nonzero"),
        ]
        indexes = [
            models.Index(
                fields=["outlet", "local_date"],
                include=["item", "type", "reason", "quantity_delta"],
                name="movement_outlet_date",
            ),
            models.Index(fields=["item", "occurred_at"], name="movement_item_time"),
            models.Index(
                fields=["outlet", "local_date"],
                include=["staff", "item", "occurred_at", "quantity_delta"],
                condition=Q(type=MovementType.CORRECTION),
                name="correction_outlet_date",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def quantity(self) -> int:
        return abs(self.quantity_delta)

    @property
    def is_reversible_kind(self) -> bool:
        return (
            self.type != MovementType.CORRECTION
            and self.reversal_of_id is None
            and self.transfer_id is None
        )


class StockCount(OccurredRecord):
    """A counted quantity. It is stored even when it matches and so writes no correction."""

    item = models.ForeignKey(Item, on_delete=models.PROTECT, related_name="counts", db_index=False)
    counted_quantity = models.PositiveIntegerField()
    staff = models.ForeignKey(Staff, on_delete=models.PROTECT, related_name="+", db_index=False)

    class Meta:
        triggers = [build_append_only_trigger()]
        indexes = [models.Index(fields=["item", "occurred_at"], name="count_item_time")]

    def __str__(self) -> str:
        return str(self.id)
