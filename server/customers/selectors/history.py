from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import F, QuerySet, Sum

from customers.models import Customer, PointsEntry, Visit
from outlets.models import Outlet

# A corrected visit has the occurrence time of the voided one, and is listed before it.
NEWEST_VISIT_FIRST = ("-occurred_at", "-created_at", "-id")
NEWEST_ENTRY_FIRST = ("-sequence",)


@dataclass(frozen=True)
class LedgerMismatch:
    customer_id: UUID
    points_balance: int
    ledger_sum: int


def list_visits() -> QuerySet[Visit]:
    return Visit.objects.annotate(staff_name=F("staff__display_name"))


def list_day_visits(*, local_date: date, outlet_id: UUID | None) -> QuerySet[Visit]:
    visits = list_visits().select_related("customer").filter(local_date=local_date)
    if outlet_id is None:
        # Naming the outlets lets PostgreSQL use the (outlet, local_date) index.
        return visits.filter(outlet_id__in=list(Outlet.objects.values_list("id", flat=True)))
    return visits.filter(outlet_id=outlet_id)


def list_points_entries() -> QuerySet[PointsEntry]:
    return PointsEntry.objects.annotate(
        staff_name=F("staff__display_name"),
        spend_sen=F("visit__spend_sen"),
        reversed_by_id=F("reversal__id"),
    )


def find_ledger_mismatches() -> list[LedgerMismatch]:
    """Return the customers whose balance differs from the sum of their points entries."""
    rows = (
        Customer.objects.values("id", "points_balance")
        .annotate(ledger_sum=Sum("points_entries__points", default=0))
        .exclude(points_balance=F("ledger_sum"))
        .order_by("id")
    )
    return [LedgerMismatch(row["id"], row["points_balance"], row["ledger_sum"]) for row in rows]
