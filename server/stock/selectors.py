from uuid import UUID

from django.db.models import F, Q, QuerySet, Sum
from django.db.models.functions import Lower

from stock.models import Item, Product, StockMovement


def get_item_outlet_id(item_id: UUID) -> UUID:
    return Item.objects.values_list("outlet_id", flat=True).get(id=item_id)


def get_item(item_id: UUID) -> Item:
    return Item.objects.get(id=item_id)


def get_product_photo_id(product_id: UUID) -> UUID | None:
    return Product.objects.values_list("photo_id", flat=True).get(id=product_id)


def get_movement(movement_id: UUID) -> StockMovement:
    return StockMovement.objects.get(id=movement_id)


def list_items(*, outlet_id: UUID | None, archived: bool = False) -> QuerySet[Item]:
    """An `outlet_id` of None means all outlets."""
    items = Item.objects.filter(archived_at__isnull=not archived).order_by(Lower("product__name"))
    return items if outlet_id is None else items.filter(outlet_id=outlet_id)


def list_movements(*, item_id: UUID) -> QuerySet[StockMovement]:
    return StockMovement.objects.filter(item_id=item_id).annotate(
        staff_name=F("staff__display_name"), is_reversed=Q(reversal__isnull=False)
    )


def find_ledger_mismatches() -> QuerySet[Item]:
    """Return the items whose `quantity` differs from their annotated `ledger_quantity`."""
    items = Item.objects.annotate(ledger_quantity=Sum("movements__quantity_delta", default=0))
    return items.exclude(quantity=F("ledger_quantity"))
