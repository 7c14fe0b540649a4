"""The outlets that a report covers, and the records that count in its statistics."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from customers.models import Customer, PointsEntry, PointsEntryType, Visit
from outlets.models import Outlet
from outlets.selectors import list_outlets
from reports.periods import DateRange
from stock.models import StockMovement


@dataclass(frozen=True)
class Scope:
    """Queries name `outlet_ids` even for all outlets, since each date index starts with them."""

    outlets: list[Outlet]
    is_all_outlets: bool

    @property
    def outlet_ids(self) -> list[UUID]:
        return [outlet.id for outlet in self.outlets]


def get_scope(outlet_id: UUID | None) -> Scope:
    """An `outlet_id` of None means all outlets, deactivated ones included."""
    if outlet_id is None:
        return Scope(list(list_outlets()), is_all_outlets=True)
    return Scope([Outlet.objects.get(id=outlet_id)], is_all_outlets=False)


def list_movements(scope: Scope, dates: DateRange) -> QuerySet[StockMovement]:
    """Reversals are included: each cancels its original in a sum of `quantity_delta`."""
    return StockMovement.objects.filter(
        outlet_id__in=scope.outlet_ids, local_date__range=(dates.start_date, dates.end_date)
    )


def list_all_visits(scope: Scope, dates: DateRange) -> QuerySet[Visit]:
    return Visit.objects.filter(
        outlet_id__in=scope.outlet_ids, local_date__range=(dates.start_date, dates.end_date)
    )


def list_valid_visits(scope: Scope, dates: DateRange) -> QuerySet[Visit]:
    return list_all_visits(scope, dates).filter(voided_at=None)


def list_valid_entries(
    scope: Scope, dates: DateRange, entry_type: PointsEntryType
) -> QuerySet[PointsEntry]:
    """Return the entries that are neither reversals nor reversed."""
    # The null test lets PostgreSQL read the few reversals from their index.
    reversal = PointsEntry.objects.filter(reversal_of__isnull=False, reversal_of=OuterRef("id"))
    return PointsEntry.objects.filter(
        ~Exists(reversal),
        outlet_id__in=scope.outlet_ids,
        local_date__range=(dates.start_date, dates.end_date),
        type=entry_type,
        reversal_of=None,
    )


def list_registrations(scope: Scope, dates: DateRange) -> QuerySet[Customer]:
    return Customer.objects.filter(
        first_outlet_id__in=scope.outlet_ids,
        local_date__range=(dates.start_date, dates.end_date),
        is_imported=False,
    )
