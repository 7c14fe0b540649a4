"""JSON rows of items and products.

These lists come whole, so they are built from `values_list`: a serializer per row is many times
slower. PostgreSQL formats ids and timestamps, because constructing UUID and datetime objects
would take most of the remaining time.

Tests compare the rows with the serializers that describe them in the schema.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import F, Func, QuerySet, TextField, Value
from django.db.models.functions import Cast, Lower
from django.db.models.lookups import IsNull

from stock.models import Item, Product
from stock.photo_paths import get_photo_urls

Row = dict[str, Any]

# Django sets the time zone of each connection to UTC.
ISO_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def generate_item_rows(items: QuerySet[Item], *, use_cursor: bool) -> Iterator[Row]:
    """`use_cursor` fetches in batches, which bounds the memory but takes more round trips."""
    values = _select_item_values(items)
    return _convert_item_values(values.iterator() if use_cursor else values)


def build_item_row(item_id: UUID) -> Row:
    return next(_convert_item_values(_select_all_item_values().filter(id=item_id)))


def build_product_rows(*, with_quantities: bool) -> list[Row]:
    stock_rows = _group_stock_rows_by_product() if with_quantities else defaultdict(list)
    values = Product.objects.order_by(Lower("name")).values_list(
        _cast_to_text("id"), "name", "category", "unit", "barcode", "pack_size", "photo_id"
    )
    return [
        {
            "id": product_id,
            "name": name,
            "category": category,
            "unit": unit,
            "barcode": barcode,
            "packSize": pack_size,
            **get_photo_urls(photo_id),
            "totalQuantity": (
                sum(row["quantity"] for row in stock_rows[product_id]) if with_quantities else None
            ),
            "outlets": stock_rows[product_id],
        }
        for product_id, name, category, unit, barcode, pack_size, photo_id in values
    ]


@cache
def _select_all_item_values() -> QuerySet[Item, Any]:
    """Built once, since every stock write reads its item. `filter` evaluates a copy."""
    return _select_item_values(Item.objects.all())


def _select_item_values(items: QuerySet[Item]) -> QuerySet[Item, Any]:
    return items.values_list(
        _cast_to_text("id"),
        _cast_to_text("outlet_id"),
        _cast_to_text("product_id"),
        "product__name",
        "product__category",
        "product__unit",
        "product__barcode",
        "product__pack_size",
        _cast_to_text("product__photo_id"),
        "quantity",
        "low_threshold",
        IsNull(F("archived_at"), False),
        _format_timestamp("last_counted_at"),
        _format_timestamp("updated_at"),
    )


def _convert_item_values(values: Iterable[tuple[Any, ...]]) -> Iterator[Row]:
    return (
        {
            "id": item_id,
            "outletId": outlet_id,
            "productId": product_id,
            "name": name,
            "category": category,
            "unit": unit,
            "barcode": barcode,
            "packSize": pack_size,
            **get_photo_urls(photo_id),
            "quantity": quantity,
            "lowThreshold": low_threshold,
            "archived": is_archived,
            "lastCountedAt": last_counted_at,
            "updatedAt": updated_at,
        }
        for (
            item_id,
            outlet_id,
            product_id,
            name,
            category,
            unit,
            barcode,
            pack_size,
            photo_id,
            quantity,
            low_threshold,
            is_archived,
            last_counted_at,
            updated_at,
        ) in values
    )


def _group_stock_rows_by_product() -> defaultdict[str, list[Row]]:
    values = Item.objects.filter(archived_at=None, outlet__deactivated_at=None).values_list(
        _cast_to_text("product_id"),
        _cast_to_text("id"),
        _cast_to_text("outlet_id"),
        "quantity",
        "low_threshold",
    )
    rows = defaultdict(list)
    for product_id, item_id, outlet_id, quantity, low_threshold in values:
        rows[product_id].append(
            {
                "itemId": item_id,
                "outletId": outlet_id,
                "quantity": quantity,
                "lowThreshold": low_threshold,
            }
        )
    return rows


def _cast_to_text(uuid_field: str) -> Cast:
    return Cast(uuid_field, TextField())


def _format_timestamp(field: str) -> Func:
    return Func(field, Value(ISO_TIMESTAMP_FORMAT), function="to_char", output_field=TextField())
