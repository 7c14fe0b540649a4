"""Which items an outlet should order, and how many units of each."""

import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db.models import F, Q, Sum

from core.business_time import get_local_today
from stock.models import Item, MovementReason, MovementType, StockMovement
from stock.selectors import list_items

SALES_WINDOW_DAYS = 28
MIN_DAYS_LEFT = 7
TARGET_DAYS = 14


@dataclass(frozen=True)
class ReorderLine:
    item: Item
    sold_quantity: int

    @property
    def is_low(self) -> bool:
        return self.item.quantity <= self.item.low_threshold

    @property
    def days_left(self) -> int | None:
        if self.sold_quantity == 0:
            return None
        return self.item.quantity * SALES_WINDOW_DAYS // self.sold_quantity

    @property
    def suggested_quantity(self) -> int:
        """Whole packs that bring the stock to TARGET_DAYS of sales and above its threshold."""
        expected_sales = math.ceil(self.sold_quantity * TARGET_DAYS / SALES_WINDOW_DAYS)
        shortfall = max(expected_sales, self.item.low_threshold + 1) - self.item.quantity
        pack_size = self.item.product.pack_size or 1
        return math.ceil(shortfall / pack_size) * pack_size

    @property
    def suggested_pack_count(self) -> int | None:
        pack_size = self.item.product.pack_size
        return None if pack_size is None else self.suggested_quantity // pack_size


def list_reorder_lines(*, outlet_id: UUID) -> list[ReorderLine]:
    """Return the lines with the fewest days left first, then those without sales."""
    sold_quantities = _sum_recent_sales(outlet_id)
    items = list_items(outlet_id=outlet_id)
    # Few items need an order, so only those are loaded as models.
    short_item_ids = [
        item_id
        for item_id, quantity in items.values_list("id", "quantity").order_by()
        if quantity * SALES_WINDOW_DAYS < sold_quantities.get(item_id, 0) * MIN_DAYS_LEFT
    ]
    needs_order = Q(quantity__lte=F("low_threshold")) | Q(id__in=short_item_ids)
    lines = [
        ReorderLine(item, sold_quantities.get(item.id, 0))
        for item in items.filter(needs_order).select_related("product")
    ]
    return sorted(lines, key=lambda line: math.inf if line.days_left is None else line.days_left)


def _sum_recent_sales(outlet_id: UUID) -> dict[UUID, int]:
    sales = StockMovement.objects.filter(
        outlet_id=outlet_id,
        local_date__gt=get_local_today() - timedelta(days=SALES_WINDOW_DAYS),
        type=MovementType.OUT,
        reason=MovementReason.SALE,
    )
    return dict(sales.values_list("item_id").annotate(sold_quantity=-Sum("quantity_delta")))
