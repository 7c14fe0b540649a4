"""The only code that changes a balance. Callers hold the lock on the customer's row."""

from datetime import datetime
from uuid import UUID

from django.utils import timezone

from accounts.models import Staff
from core.errors import ConflictError, ErrorCode
from customers.models import Customer, PointsEntry, PointsEntryType


def require_points(customer: Customer, *, points: int) -> None:
    available = customer.points_balance
    if points > available:
        raise ConflictError(
            ErrorCode.INSUFFICIENT_POINTS,
            f"Only {available} points available",
            {"available": available},
        )


def append_entry(
    *,
    customer: Customer,
    staff: Staff,
    outlet_id: UUID,
    entry_type: PointsEntryType,
    points: int,
    occurred_at: datetime,
    reason: str | None = None,
    visit_id: UUID | None = None,
    reversal_of: PointsEntry | None = None,
) -> PointsEntry:
    """Add the signed `points` to the ledger and to the balance."""
    require_points(customer, points=-points)
    customer.points_balance += points
    customer.last_sequence += 1
    record_activity(customer=customer, occurred_at=occurred_at)
    return PointsEntry.objects.create(
        customer=customer,
        staff=staff,
        outlet_id=outlet_id,
        sequence=customer.last_sequence,
        type=entry_type,
        points=points,
        balance_after=customer.points_balance,
        occurred_at=occurred_at,
        reason=reason,
        visit_id=visit_id,
        reversal_of=reversal_of,
    )


def append_reversal(
    *, customer: Customer, staff: Staff, entry: PointsEntry, reason: str | None
) -> PointsEntry:
    return append_entry(
        customer=customer,
        staff=staff,
        outlet_id=entry.outlet_id,
        entry_type=PointsEntryType(entry.type),
        points=-entry.points,
        occurred_at=entry.occurred_at,
        reason=reason,
        visit_id=entry.visit_id,
        reversal_of=entry,
    )


def record_activity(*, customer: Customer, occurred_at: datetime) -> None:
    """Advance `last_active_at`, and save it in one statement with the ledger's totals."""
    customer.last_active_at = max(customer.last_active_at, occurred_at)
    customer.updated_at = timezone.now()
    customer.save(update_fields=["points_balance", "last_sequence", "last_active_at", "updated_at"])
