from collections.abc import Iterator
from itertools import groupby

from django.db.models.functions import Lower

from imports.errors import Column
from imports.files.writing import CsvRow
from imports.items.columns import (
    CATEGORY_ALIASES,
    ITEM_ALIASES,
    PRODUCT_COLUMNS,
    STORE_COLUMNS,
    ItemStatus,
)
from outlets.selectors import list_outlets
from stock.models import Category, Item

PRODUCT_HEADINGS = [ITEM_ALIASES[column][0] for column in PRODUCT_COLUMNS]
NOT_STOCKED_CELLS = (None, None, ItemStatus.NOT_STOCKED)
ITEM_TEMPLATE_ROWS: list[CsvRow] = [
    [*PRODUCT_HEADINGS, ITEM_ALIASES[Column.QUANTITY][0], ITEM_ALIASES[Column.LOW_THRESHOLD][0]],
    ["Example Lager 320ml", "Beer", "can", "0012345678905", 24, 48, 12],
]


def generate_item_rows() -> Iterator[CsvRow]:
    """Yield the headings, then one row a product, with three columns for each outlet."""
    outlets = list(list_outlets())
    yield PRODUCT_HEADINGS + [
        f"{ITEM_ALIASES[column][0]} [{outlet.name}]"
        for outlet in outlets
        for column in STORE_COLUMNS
    ]

    items = Item.objects.order_by(Lower("product__name"), "product_id").values_list(
        *("product__name", "product__category", "product__unit"),
        *("product__barcode", "product__pack_size"),
        *("outlet_id", "quantity", "low_threshold", "archived_at"),
    )
    for product, product_items in groupby(items.iterator(), key=lambda item: item[:5]):
        name, category, unit, barcode, pack_size = product
        cells_by_outlet_id = {
            outlet_id: (
                quantity,
                low_threshold,
                ItemStatus.ARCHIVED if archived_at else ItemStatus.ACTIVE,
            )
            for *_, outlet_id, quantity, low_threshold, archived_at in product_items
        }
        outlet_cells = [
            cell
            for outlet in outlets
            for cell in cells_by_outlet_id.get(outlet.id, NOT_STOCKED_CELLS)
        ]
        category_name = CATEGORY_ALIASES[Category(category)][0]
        yield [name, category_name, unit, barcode, pack_size, *outlet_cells]
