from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied, ValidationError

from accounts.models import Staff
from core.errors import ConflictError, ErrorCode
from core.limits import MAX_ITEMS_PER_OUTLET
from outlets.models import Outlet
from outlets.selectors import get_default_low_threshold, lock_outlet, require_active_outlet
from stock.models import Item, MovementReason, MovementType, StockMovement
from stock.services import ledger, products


@transaction.atomic
def create_item(
    *,
    staff: Staff,
    outlet_id: UUID,
    name: str,
    category: str,
    unit: str,
    opening_quantity: int,
    occurred_at: datetime,
    item_id: UUID | None = None,
    low_threshold: int | None = None,
    barcode: str | None = None,
    pack_size: int | None = None,
) -> Item:
    """Add the matching product, or a new one, to the outlet."""
    outlet = lock_outlet(outlet_id)
    require_active_outlet(outlet, occurred_at=occurred_at)
    product = products.get_or_create_product(name=name, category=category, unit=unit)
    if existing := outlet.items.filter(product=product).first():
        raise ConflictError(
            ErrorCode.ITEM_EXISTS,
            f"Item {existing.id} is this product at this outlet.",
            {"itemId": existing.id, "archived": existing.archived_at is not None},
        )
    _require_item_capacity(outlet, new_item_count=1)
    products.fill_missing_fields(product, barcode=barcode, pack_size=pack_size)

    if low_threshold is None:
        low_threshold = get_default_low_threshold()
    try:
        item = outlet.items.create(
            id=item_id or uuid4(), product=product, low_threshold=low_threshold
        )
    except IntegrityError as error:
        raise ValidationError({"id": ["Another item has this id."]}, code="unique") from error

    if opening_quantity > 0:
        opening = StockMovement(
            type=MovementType.IN,
            reason=MovementReason.OTHER,
            quantity_delta=opening_quantity,
            staff=staff,
            occurred_at=occurred_at,
        )
        ledger.append_movement(item, opening)
    return item


@transaction.atomic
def get_or_create_item_ids(*, outlet_id: UUID, product_ids: Collection[UUID]) -> dict[UUID, UUID]:
    """Return the outlet's item id by product id. A product that it lacks gets an empty item."""
    outlet = lock_outlet(outlet_id)
    item_ids = dict(outlet.items.filter(product_id__in=product_ids).values_list("product_id", "id"))
    missing_product_ids = set(product_ids) - set(item_ids)
    if missing_product_ids:
        _require_item_capacity(outlet, new_item_count=len(missing_product_ids))
        low_threshold = get_default_low_threshold()
        new_items = Item.objects.bulk_create(
            Item(outlet=outlet, product_id=product_id, low_threshold=low_threshold)
            for product_id in missing_product_ids
        )
        item_ids.update({item.product_id: item.id for item in new_items})
    return item_ids


@transaction.atomic
def update_item(
    *,
    item_id: UUID,
    low_threshold: int | None = None,
    archived: bool | None = None,
    **product_values: Any,
) -> None:
    """Edit the item. `product_values` change the product, and so every outlet's item."""
    item = ledger.lock_item(item_id)
    products.update_product(products.lock_product(item.product_id), product_values)
    if low_threshold is not None:
        item.low_threshold = low_threshold
    item.updated_at = timezone.now()
    if archived is not None:
        item.archived_at = (item.archived_at or item.updated_at) if archived else None
    item.save(update_fields=["low_threshold", "archived_at", "updated_at"])


def restore_item(item: Item) -> None:
    """Restore the locked `item`. Unlike `update_item`, this takes no lock on its product."""
    item.archived_at = None
    item.save(update_fields=["archived_at"])


@transaction.atomic
def attach_barcode(*, item_id: UUID, barcode: str | None) -> None:
    """Give the item's product a barcode that it lacks: the one edit that a worker may make."""
    item = ledger.lock_item(item_id)
    if products.lock_product(item.product_id).barcode not in (None, barcode):
        raise PermissionDenied("Replacing or removing a barcode needs the admin role.")
    update_item(item_id=item_id, barcode=barcode)


def _require_item_capacity(outlet: Outlet, *, new_item_count: int) -> None:
    if outlet.items.count() + new_item_count > MAX_ITEMS_PER_OUTLET:
        raise ConflictError(
            ErrorCode.LIMIT_EXCEEDED,
            f"The limit is {MAX_ITEMS_PER_OUTLET:,} items per outlet.",
            {"limit": MAX_ITEMS_PER_OUTLET},
        )
