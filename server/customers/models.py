from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import Staff
from core.limits import MAX_NAME_LENGTH, MAX_SPEND_SEN
from core.models import OccurredRecord, build_append_only_trigger
from outlets.models import Outlet


class PointsEntryType(models.TextChoices):
    EARN = "earn"
    REDEEM = "redeem"
    ADJUST = "adjust"


class Customer(OccurredRecord):
    """A member of the chain. `occurred_at` is the registration time.

    `points_balance` equals the sum of the points entries.
    """

    # E.164, or a hash once the customer is anonymised.
    phone = models.CharField(max_length=64, unique=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    birth_day = models.PositiveSmallIntegerField(null=True)
    birth_month = models.PositiveSmallIntegerField(null=True)
    birth_year = models.PositiveSmallIntegerField(null=True)
    first_outlet = models.ForeignKey(
        Outlet, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    points_balance = models.PositiveBigIntegerField(default=0)
    last_sequence = models.PositiveIntegerField(default=0)
    marketing_opt_out = models.BooleanField(default=False)
    is_imported = models.BooleanField(default=False)
    created_by = models.ForeignKey(
        Staff, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    last_active_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)
    anonymized_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["first_outlet", "local_date"], name="customer_outlet_date"),
        ]

    def __str__(self) -> str:
        return str(self.id)


class Visit(OccurredRecord):
    customer = models.ForeignKey(
        Customer, on_delete=models.PROTECT, related_name="visits", db_index=False
    )
    outlet = models.ForeignKey(Outlet, on_delete=models.PROTECT, related_name="+", db_index=False)
    spend_sen = models.PositiveIntegerField()
    points_earned = models.PositiveIntegerField()
    is_cross_outlet = models.BooleanField()
    staff = models.ForeignKey(Staff, on_delete=models.PROTECT, related_name="+", db_index=False)
    voided_at = models.DateTimeField(null=True)
    voided_by = models.ForeignKey(
        Staff, null=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    void_reason = models.TextField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(spend_sen__range=(1, MAX_SPEND_SEN)), name="visit_spend_in_range"
            )
        ]
        indexes = [
            models.Index(fields=["customer", "occurred_at"], name="visit_customer_time"),
            models.Index(
                fields=["outlet", "local_date"],
                include=["customer", "spend_sen", "points_earned", "is_cross_outlet", "voided_at"],
                name="visit_outlet_date",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class PointsEntry(OccurredRecord):
    """One row of a customer's append-only ledger. `sequence` counts from 1 in commit order."""

    customer = models.ForeignKey(
        Customer, on_delete=models.PROTECT, related_name="points_entries", db_index=False
    )
    outlet = models.ForeignKey(Outlet, on_delete=models.PROTECT, related_name="+", db_index=False)
    sequence = models.PositiveIntegerField()
    type = models.CharField(max_length=10, choices=PointsEntryType.choices)
    points = models.BigIntegerField()
    balance_after = models.PositiveBigIntegerField()
    visit = models.ForeignKey(
        Visit, null=True, on_delete=models.PROTECT, related_name="points_entries"
    )
    reason = models.TextField(null=True)
    staff = models.ForeignKey(Staff, on_delete=models.PROTECT, related_name="+", db_index=False)
    reversal_of = models.OneToOneField(
        "self", null=True, on_delete=models.PROTECT, related_name="reversal"
    )

    class Meta:
        triggers = [build_append_only_trigger()]
        constraints = [
            models.UniqueConstraint(fields=["customer", "sequence"], name="entry_sequence_unique"),
            models.CheckConstraint(condition=~Q(points=0), name="entry_points_nonzero"),
        ]
        indexes = [
            models.Index(
                fields=["outlet", "local_date"],
                include=["customer", "type", "points"],
                name="entry_outlet_date",
            )
        ]

    def __str__(self) -> str:
        return str(self.id)
