import pgtrigger
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models import Q
from django.db.models.functions import Upper
from django.utils import timezone

from accounts.models import Staff
from core.limits import MAX_NAME_LENGTH, MAX_SPEND_SEN
from core.models import OccurredRecord, build_append_only_trigger
from customers.birthdays import Birthday
from outlets.models import Outlet

NOT_ANONYMIZED = Q(anonymized_at__isnull=True)
# Every search scans a GIN index's pending list, which by default grows to 4 MB.
GIN_PENDING_LIST_KILOBYTES = 128


def build_transaction_id_trigger() -> pgtrigger.Trigger:
    """Set `transaction_id` on every write, bulk writes included, for the directory's cursor."""
    return pgtrigger.Trigger(
        name="set_transaction_id",
        when=pgtrigger.Before,
        operation=pgtrigger.Insert | pgtrigger.Update,
        func="NEW.transaction_id = pg_current_xact_id()::text::bigint; RETURN NEW;",
    )


class ShortSubstrings(models.Func):
    """A text's substrings of one and two characters, which a trigram index cannot find."""

    function = "list_short_substrings"
    output_field = ArrayField(models.TextField())


class PointsEntryType(models.TextChoices):
    EARN = "earn"
    REDEEM = "redeem"
    ADJUST = "adjust"


class DeletionMode(models.TextChoices):
    REMOVE = "remove"
    ANONYMIZE = "anonymize"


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
    transaction_id = models.BigIntegerField(db_default=0, db_index=True)

    class Meta:
        triggers = [build_transaction_id_trigger()]
        indexes = [
            models.Index(fields=["first_outlet", "local_date"], name="customer_outlet_date"),
            models.Index(fields=["last_active_at", "id"], name="customer_last_active"),
            models.Index(
                fields=["id"], condition=Q(anonymized_at__isnull=False), name="customer_anonymized"
            ),
            models.Index(
                fields=["birth_month", "birth_day", "id"],
                include=["first_outlet"],
                name="customer_birthday",
            ),
            GinIndex(
                OpClass("phone", name="gin_trgm_ops"),
                gin_pending_list_limit=GIN_PENDING_LIST_KILOBYTES,
                name="customer_phone_trigram",
            ),
            GinIndex(
                OpClass(Upper("name"), name="gin_trgm_ops"),
                gin_pending_list_limit=GIN_PENDING_LIST_KILOBYTES,
                name="customer_name_trigram",
            ),
            GinIndex(
                ShortSubstrings(Upper("name")),
                gin_pending_list_limit=GIN_PENDING_LIST_KILOBYTES,
                name="customer_name_short_substrings",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def birthday(self) -> Birthday | None:
        if self.birth_day is None or self.birth_month is None:
            return None
        return Birthday(self.birth_day, self.birth_month, self.birth_year)

    @property
    def visible_phone(self) -> str | None:
        return self.phone if self.anonymized_at is None else None


class CustomerTombstone(models.Model):
    """The id of a deleted customer, whether the row was removed or anonymised."""

    id = models.UUIDField(primary_key=True)
    transaction_id = models.BigIntegerField(db_default=0, db_index=True)

    class Meta:
        triggers = [build_transaction_id_trigger()]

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
            models.Index(
                fields=["customer", "occurred_at"],
                include=["local_date", "spend_sen", "is_cross_outlet", "voided_at"],
                name="visit_customer_time",
            ),
            models.Index(
                fields=["outlet", "local_date"],
                include=["customer", "spend_sen", "points_earned", "is_cross_outlet", "voided_at"],
                name="visit_outlet_date",
            ),
            models.Index(
                fields=["outlet", "local_date"],
                condition=Q(voided_at__isnull=False),
                name="visit_voided_outlet_date",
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
            # Reports read earned points from the visits.
            models.Index(
                fields=["outlet", "local_date"],
                include=["id", "customer", "staff", "type", "points"],
                condition=~Q(type=PointsEntryType.EARN) & Q(reversal_of=None),
                name="entry_non_earn_outlet_date",
            )
        ]

    def __str__(self) -> str:
        return str(self.id)
