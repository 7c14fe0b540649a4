from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Sum
from django.utils import timezone

from accounts.models import Staff
from core.errors import ConflictError, ErrorCode
from stock.models import MovementReason, MovementType, StockCount, StockMovement
from stock.services import ledger


@transaction.atomic
def record_movement(
    *,
    staff: Staff,
    item_id: UUID,
    movement_type: str,
    reason: str,
    quantity: int,
    occurred_at: datetime,
    note: str | None = None,
) -> StockMovement:
    """Record a stock-in or a stock-out of a positive `quantity`."""
    item = ledger.lock_item(item_id)
    ledger.require_writable_item(item, occurred_at=occurred_at)
    movement = StockMovement(
        type=movement_type,
        reason=reason,
        quantity_delta=quantity if movement_type == MovementType.IN else -quantity,
        note=note,
        staff=staff,
        occurred_at=occurred_at,
    )
    return ledger.append_movement(item, movement)


@transaction.atomic
def record_count(
    *,
    staff: Staff,
    item_id: UUID,
    counted_quantity: int,
    occurred_at: datetime,
    note: str | None = None,
) -> StockMovement | None:
    """Store a count. Return its correction, or None if it matches the ledger at `occurred_at`."""
    item = ledger.lock_item(item_id)
    ledger.require_writable_item(item, occurred_at=occurred_at)

    later_movements = item.movements.filter(occurred_at__gt=occurred_at)
    later_delta = later_movements.aggregate(total=Sum("quantity_delta", default=0))["total"]
    difference = counted_quantity - (item.quantity - later_delta)
    ledger.require_quantity_within_limit(item, abs(difference))

    correction = None
    if difference != 0:
        correction = StockMovement(
            type=MovementType.CORRECTION,
            reason=MovementReason.COUNT,
            quantity_delta=difference,
            note=note,
            staff=staff,
            occurred_at=occurred_at,
        )
        ledger.append_movement(item, correction)

    # Stored after the correction, which this count would otherwise offset.
    StockCount.objects.create(
        item=item, counted_quantity=counted_quantity, staff=staff, occurred_at=occurred_at
    )
    item.last_counted_at = max(occurred_at, item.last_counted_at or occurred_at)
    item.updated_at = timezone.now()
    item.save(update_fields=["last_counted_at", "updated_at"])
    return correction


@transaction.atomic
def reverse_movement(
    *, staff: Staff, original: StockMovement, note: str | None = None
) -> StockMovement:
    if not original.is_reversible_kind:
        raise ConflictError(
            ErrorCode.NOT_REVERSIBLE,
            "A correction, a reversal or a movement of a transfer cannot be reversed.",
        )

    item = ledger.lock_item(original.item_id)
    if StockMovement.objects.filter(reversal_of=original).exists():
        raise ConflictError(
            ErrorCode.ALREADY_REVERSED, f"Movement {original.id} is already reversed."
        )
    ledger.require_writable_item(item, occurred_at=timezone.now())
    return ledger.append_reversal(item, original, staff=staff, note=note)
