from django.db import models
from django.db.models import F, Q

from accounts.models import Staff
from core.models import Record
from outlets.models import Outlet
from stock.models import Item

MAX_TRANSFER_LINES = 500


class TransferStatus(models.TextChoices):
    SENT = "sent"
    RECEIVED = "received"
    CANCELLED = "cancelled"


class Transfer(Record):
    """Stock sent to another outlet. While the status is `sent`, neither outlet holds it."""

    from_outlet = models.ForeignKey(Outlet, on_delete=models.PROTECT, related_name="+")
    to_outlet = models.ForeignKey(Outlet, on_delete=models.PROTECT, related_name="+")
    status = models.CharField(
        max_length=10, choices=TransferStatus.choices, default=TransferStatus.SENT
    )
    sent_by = models.ForeignKey(Staff, on_delete=models.PROTECT, related_name="+", db_index=False)
    closed_by = models.ForeignKey(
        Staff, null=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    closed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~Q(from_outlet=F("to_outlet")), name="transfer_outlets_differ"
            )
        ]
        indexes = [models.Index(fields=["created_at", "id"], name="transfer_time")]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def missing_quantity(self) -> int:
        return sum(line.missing_quantity for line in self.lines.all())


class TransferLine(Record):
    """`item` belongs to the sending outlet. `received_quantity` is null until receipt."""

    transfer = models.ForeignKey(
        Transfer, on_delete=models.PROTECT, related_name="lines", db_index=False
    )
    item = models.ForeignKey(Item, on_delete=models.PROTECT, related_name="+", db_index=False)
    quantity = models.PositiveIntegerField()
    received_quantity = models.PositiveIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["transfer", "item"], name="transfer_line_unique"),
            models.CheckConstraint(condition=Q(quantity__gt=0), name="transfer_quantity_positive"),
            models.CheckConstraint(
                condition=Q(received_quantity__lte=F("quantity")), name="received_within_sent"
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def missing_quantity(self) -> int:
        return 0 if self.received_quantity is None else self.quantity - self.received_quantity
