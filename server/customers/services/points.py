from datetime import datetime
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import ValidationError

from accounts.models import Staff
from core.errors import ConflictError, ErrorCode
from customers.models import PointsEntry, PointsEntryType
from customers.selectors.customers import lock_customer
from customers.services.ledger import append_entry, append_reversal
from outlets.selectors import get_active_outlet


@transaction.atomic
def change_points(
    *,
    customer_id: UUID,
    staff: Staff,
    outlet_id: UUID,
    entry_type: PointsEntryType,
    points: int,
    reason: str | None,
    occurred_at: datetime,
) -> PointsEntry:
    """Redeem a positive number of `points`, or adjust the balance by a signed one."""
    _validate_change(entry_type, points, reason)
    outlet = get_active_outlet(outlet_id, occurred_at=occurred_at)
    return append_entry(
        customer=lock_customer(customer_id),
        staff=staff,
        outlet_id=outlet.id,
        entry_type=entry_type,
        points=-points if entry_type == PointsEntryType.REDEEM else points,
        occurred_at=occurred_at,
        reason=reason,
    )


@transaction.atomic
def reverse_entry(*, entry: PointsEntry, staff: Staff, reason: str | None) -> PointsEntry:
    customer = lock_customer(entry.customer_id)
    if entry.reversal_of_id is not None:
        raise ConflictError(ErrorCode.NOT_REVERSIBLE, f"Entry {entry.id} is itself a reversal.")
    if entry.type == PointsEntryType.EARN:
        raise ConflictError(
            ErrorCode.NOT_REVERSIBLE, f"Entry {entry.id} is reversed by voiding its visit."
        )
    if PointsEntry.objects.filter(reversal_of=entry).exists():
        raise ConflictError(ErrorCode.ALREADY_REVERSED, f"Entry {entry.id} is already reversed.")
    return append_reversal(customer=customer, staff=staff, entry=entry, reason=reason)


def _validate_change(entry_type: PointsEntryType, points: int, reason: str | None) -> None:
    if entry_type == PointsEntryType.REDEEM and points < 1:
        raise ValidationError({"points": ["A redemption must be at least 1."]}, code="min_value")
    if points == 0:
        raise ValidationError({"points": ["An adjustment must not be 0."]}, code="zero")
    if entry_type == PointsEntryType.ADJUST and reason is None:
        raise ValidationError({"reason": ["An adjustment needs a reason."]}, code="required")
