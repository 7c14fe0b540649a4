"""The headings and keywords of an item file."""

from enum import StrEnum

from imports.errors import Column
from imports.files.headings import HeadingSchema, normalize_label
from stock.models import Category


class ItemStatus(StrEnum):
    ACTIVE = "active"
    ARCHIVED = "archived"
    NOT_STOCKED = "not stocked"


PRODUCT_COLUMNS = (Column.NAME, Column.CATEGORY, Column.UNIT, Column.BARCODE, Column.PACK_SIZE)
STORE_COLUMNS = (Column.QUANTITY, Column.LOW_THRESHOLD, Column.STATUS)
OPTION_COLUMNS = (Column.OPTION_1, Column.OPTION_2, Column.OPTION_3)

# The first alias is the heading in exports and templates.
ITEM_ALIASES = {
    Column.NAME: [
        *("Name", "Item name", "Product name", "Item", "Product", "Description"),
        *("Nama", "Nama barang", "Nama produk", "Barang", "Produk"),
        *("名称", "商品名称", "产品名称", "品名", "商品"),
    ],
    Column.CATEGORY: [
        *("Category", "Item category", "Product category", "Group", "Type"),
        *("Kategori", "类别", "分类"),
    ],
    Column.UNIT: ["Unit", "UOM", "Unit of measure", "单位"],
    Column.BARCODE: ["Barcode", "EAN", "UPC", "GTIN", "Kod bar", "条码", "条形码"],
    Column.PACK_SIZE: ["Pack size", "Units per pack", "Carton size", "Saiz pek", "每箱数量"],
    Column.QUANTITY: [
        *("In stock", "Quantity", "Qty", "Stock", "Opening stock", "Opening quantity"),
        *("Stock quantity", "Stock qty", "Current stock", "On hand", "Stock on hand", "Balance"),
        *("Kuantiti", "Stok", "Baki stok", "库存", "数量", "库存数量"),
    ],
    Column.LOW_THRESHOLD: [
        *("Alert level", "Low stock", "Low threshold", "Low stock threshold", "Threshold"),
        *("Reorder level", "Reorder point", "Minimum stock", "Min stock"),
        *("Paras amaran", "Stok rendah", "Stok minimum", "提醒数量", "低库存", "最低库存"),
    ],
    Column.STATUS: ["Item status", "Status barang", "商品状态"],
    Column.HANDLE: ["Handle"],
    Column.OPTION_1: ["Option 1 value"],
    Column.OPTION_2: ["Option 2 value"],
    Column.OPTION_3: ["Option 3 value"],
}
# A customer file also has a name column, so one heading alone does not make an item file.
ITEM_SCHEMA = HeadingSchema(
    ITEM_ALIASES, required_column=Column.NAME, min_column_count=2, store_columns=STORE_COLUMNS
)

CATEGORY_ALIASES = {
    Category.BEER: ["Beer", "Beers", "Bir", "啤酒"],
    Category.LIQUOR: ["Liquor", "Liquors", "Spirits", "Arak", "Minuman keras", "烈酒"],
    Category.FROZEN_FOOD: [
        *("Frozen Food", "Frozen foods", "Frozen"),
        *("Sejuk beku", "Makanan beku", "Makanan sejuk beku", "冷冻食品"),
    ],
    Category.SNACKS: ["Snacks", "Snack", "Snek", "Makanan ringan", "零食"],
    Category.DRINKS: ["Drinks", "Drink", "Beverages", "Soft drinks", "Minuman", "饮料"],
}
CATEGORY_KEYWORDS = {
    normalize_label(alias): category
    for category, aliases in CATEGORY_ALIASES.items()
    for alias in aliases
}
STATUS_KEYWORDS = {normalize_label(status): status for status in ItemStatus}
