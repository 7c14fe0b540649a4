"""The only code that changes an existing item's quantity.

An item's quantity is its latest count plus the movements that occurred after that count.
Callers hold the item's row lock, from `lock_item` or `lock_items`.
"""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import Staff
from core.errors import ConflictError, ErrorCode
from core.limits import MAX_ITEM_QUANTITY
from outlets.selectors import require_active_outlet
from stock.models import Item, MovementReason, MovementType, StockCount, StockMovement


def lock_item(item_id: UUID) -> Item:
    return _select_for_update().get(id=item_id)


def lock_items(item_ids: Iterable[UUID]) -> dict[UUID, Item]:
    """Lock in primary-key order, so that overlapping transactions cannot deadlock."""
    return {item.id: item for item in _select_for_update().filter(id__in=item_ids).order_by("id")}


def require_writable_item(item: Item, *, occurred_at: datetime) -> None:
    """Refuse a write that occurred after the item was archived or its outlet deactivated."""
    require_active_outlet(item.outlet, occurred_at=occurred_at)
    if item.archived_at is not None and occurred_at > item.archived_at:
        raise ConflictError(
            ErrorCode.ITEM_ARCHIVED, f"Item {item.id} is archived.", {"itemId": item.id}
        )


def append_movement(item: Item, movement: StockMovement) -> StockMovement:
    """Save the unsaved `movement` in the ledger of `item`, and update the item's quantity."""
    count = _find_covering_count(item, movement.occurred_at)
    if count is None:
        _check_resulting_quantity(item, movement)
        rows = [movement]
    else:
        # The offset revises that count's difference, so it has the count's author and time.
        offset = StockMovement(
            type=MovementType.CORRECTION,
            reason=MovementReason.COUNT,
            quantity_delta=-movement.quantity_delta,
            staff_id=count.staff_id,
            occurred_at=count.occurred_at,
            is_late_offset=True,
        )
        # The positive row goes first, so that no resulting quantity is negative.
        rows = [movement, offset] if movement.quantity_delta > 0 else [offset, movement]

    for row in rows:
        item.quantity += row.quantity_delta
        item.last_sequence += 1
        row.item = item
        row.outlet_id = item.outlet_id
        row.sequence = item.last_sequence
        row.resulting_quantity = item.quantity
    StockMovement.objects.bulk_create(rows)
    item.updated_at = timezone.now()
    item.save(update_fields=["quantity", "last_sequence", "updated_at"])
    return movement


def append_reversal(
    item: Item, original: StockMovement, *, staff: Staff, note: str | None
) -> StockMovement:
    reversal = StockMovement(
        type=original.type,
        reason=original.reason,
        quantity_delta=-original.quantity_delta,
        note=note,
        staff=staff,
        occurred_at=original.occurred_at,
        reversal_of=original,
        transfer_id=original.transfer_id,
    )
    return append_movement(item, reversal)


def is_counted_since(item: Item, moment: datetime) -> bool:
    return item.last_counted_at is not None and item.last_counted_at >= moment


def require_quantity_within_limit(item: Item, quantity: int) -> None:
    if quantity > MAX_ITEM_QUANTITY:
        raise ConflictError(
            ErrorCode.LIMIT_EXCEEDED,
            f"Quantity {quantity:,} exceeds the limit of {MAX_ITEM_QUANTITY:,} units per item.",
            {"itemId": item.id, "limit": MAX_ITEM_QUANTITY},
        )


def _select_for_update() -> QuerySet[Item]:
    return Item.objects.select_related("outlet").select_for_update(no_key=True, of=("self",))


def _find_covering_count(item: Item, occurred_at: datetime) -> StockCount | None:
    """Return the earliest count at or after `occurred_at`."""
    if not is_counted_since(item, occurred_at):
        return None
    return item.counts.filter(occurred_at__gte=occurred_at).order_by("occurred_at").first()


def _check_resulting_quantity(item: Item, movement: StockMovement) -> None:
    resulting_quantity = item.quantity + movement.quantity_delta
    require_quantity_within_limit(item, resulting_quantity)
    if resulting_quantity >= 0:
        return
    details = {"itemId": item.id, "available": item.quantity}
    if movement.type == MovementType.CORRECTION:
        raise ConflictError(
            ErrorCode.COUNT_CONFLICT,
            f"The movements after this count would leave a quantity of {resulting_quantity}.",
            details,
        )
    raise ConflictError(ErrorCode.INSUFFICIENT_STOCK, f"Only {item.quantity} in stock", details)
