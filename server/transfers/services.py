"""Each step locks the transfer, then the receiving outlet, then items in primary-key order."""

from collections.abc import Iterable
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import Staff
from core.errors import ConflictError, ErrorCode
from outlets.selectors import get_active_outlet, require_active_outlet
from stock.models import Item, MovementReason, MovementType, StockMovement
from stock.services import items, ledger
from transfers.models import Transfer, TransferLine, TransferStatus


@transaction.atomic
def send_transfer(
    *, staff: Staff, from_outlet_id: UUID, to_outlet_id: UUID, quantities: dict[UUID, int]
) -> Transfer:
    """Take `quantities`, keyed by item id, out of the sending outlet's stock."""
    if to_outlet_id == from_outlet_id:
        raise ValidationError({"toOutletId": ["Must differ from fromOutletId."]})
    transfer = Transfer.objects.create(
        from_outlet=get_active_outlet(from_outlet_id, occurred_at=timezone.now()),
        to_outlet=get_active_outlet(to_outlet_id, occurred_at=timezone.now()),
        sent_by=staff,
    )
    locked_items = ledger.lock_items(quantities)
    for item_id, quantity in quantities.items():
        item = locked_items.get(item_id)
        if item is None or item.outlet_id != from_outlet_id:
            raise ValidationError({"lines": [f"Item {item_id} is not an item of fromOutletId."]})
        ledger.require_writable_item(item, occurred_at=timezone.now())
        _append_transfer_movement(staff, transfer, item, -quantity)
    TransferLine.objects.bulk_create(
        TransferLine(transfer=transfer, item_id=item_id, quantity=quantity)
        for item_id, quantity in quantities.items()
    )
    return transfer


@transaction.atomic
def receive_transfer(
    *, staff: Staff, transfer_id: UUID, received_quantities: dict[UUID, int]
) -> None:
    """Add `received_quantities`, keyed by line id, to the receiving outlet's stock."""
    transfer = _close_transfer(staff, transfer_id, TransferStatus.RECEIVED)
    require_active_outlet(transfer.to_outlet, occurred_at=timezone.now())
    lines = list(transfer.lines.select_related("item"))
    if set(received_quantities) != {line.id for line in lines}:
        raise ValidationError({"lines": ["Must list exactly the lines of the transfer."]})

    quantities_by_product = {}
    for line in lines:
        line.received_quantity = received_quantities[line.id]
        if line.received_quantity > line.quantity:
            message = f"receivedQuantity of line {line.id} must be at most {line.quantity}."
            raise ValidationError({"lines": [message]}, code="max_value")
        if line.received_quantity > 0:
            quantities_by_product[line.item.product_id] = line.received_quantity
    TransferLine.objects.bulk_update(lines, ["received_quantity"])

    item_ids = items.get_or_create_item_ids(
        outlet_id=transfer.to_outlet_id, product_ids=quantities_by_product
    )
    for item in _lock_and_restore_items(item_ids.values()).values():
        _append_transfer_movement(staff, transfer, item, quantities_by_product[item.product_id])


@transaction.atomic
def cancel_transfer(*, staff: Staff, transfer_id: UUID) -> None:
    """Return all of the stock by reversing the stock-outs, so that reports count neither."""
    transfer = _close_transfer(staff, transfer_id, TransferStatus.CANCELLED)
    require_active_outlet(transfer.from_outlet, occurred_at=timezone.now())
    locked_items = _lock_and_restore_items(transfer.lines.values_list("item_id", flat=True))
    for stock_out in StockMovement.objects.filter(
        item_id__in=locked_items, transfer_id=transfer.id
    ):
        item = locked_items[stock_out.item_id]
        if ledger.is_counted_since(item, stock_out.occurred_at):
            # The count excluded the units in transit, and would offset a backdated reversal.
            _append_transfer_movement(staff, transfer, item, stock_out.quantity)
        else:
            ledger.append_reversal(item, stock_out, staff=staff, note=stock_out.note)


def _close_transfer(staff: Staff, transfer_id: UUID, status: TransferStatus) -> Transfer:
    transfer = (
        Transfer.objects.select_related("from_outlet", "to_outlet")
        .select_for_update(no_key=True, of=("self",))
        .get(id=transfer_id)
    )
    if transfer.status != TransferStatus.SENT:
        raise ConflictError(
            ErrorCode.TRANSFER_CLOSED,
            f"Transfer {transfer.id} is already {transfer.status}.",
            {"status": transfer.status},
        )
    transfer.status = status
    transfer.closed_by = staff
    transfer.closed_at = timezone.now()
    transfer.save(update_fields=["status", "closed_by", "closed_at"])
    return transfer


def _lock_and_restore_items(item_ids: Iterable[UUID]) -> dict[UUID, Item]:
    """Refusing an archived item would strand the stock in transit; leaving it would hide it."""
    locked_items = ledger.lock_items(item_ids)
    for item in locked_items.values():
        if item.archived_at is not None:
            items.restore_item(item)
    return locked_items


def _append_transfer_movement(
    staff: Staff, transfer: Transfer, item: Item, quantity_delta: int
) -> None:
    is_sender = item.outlet_id == transfer.from_outlet_id
    movement = StockMovement(
        type=MovementType.IN if quantity_delta > 0 else MovementType.OUT,
        reason=MovementReason.TRANSFER,
        quantity_delta=quantity_delta,
        note=transfer.to_outlet.name if is_sender else transfer.from_outlet.name,
        staff=staff,
        # Read under the item's lock, so that it follows every stored count.
        occurred_at=timezone.now(),
        transfer_id=transfer.id,
    )
    ledger.append_movement(item, movement)
