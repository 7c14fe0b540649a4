"""Matches item records to the chain's products, and stores the accepted ones."""

from datetime import datetime
from uuid import UUID

from accounts.models import Staff
from core.limits import MAX_ITEMS_PER_OUTLET
from imports.errors import Column, RowError, RowErrorCode, SkipCode
from imports.items.parsing import ItemRecord
from stock.models import Item, MovementReason, MovementType, Product, StockMovement

BATCH_SIZE = 1_000

ProductKey = tuple[str, str, str]


def get_product_key(product: Product | ItemRecord) -> ProductKey:
    return product.name.lower(), product.category, product.unit.lower()


class ItemPlan:
    """The items to create at one outlet."""

    def __init__(self, outlet_id: UUID) -> None:
        self._outlet_id = outlet_id
        self._products = {get_product_key(product): product for product in Product.objects.all()}
        self._key_by_barcode = {
            product.barcode: key for key, product in self._products.items() if product.barcode
        }
        self._stocked_product_ids = set(
            Item.objects.filter(outlet_id=outlet_id).values_list("product_id", flat=True)
        )
        self._records: dict[ProductKey, ItemRecord] = {}

    def add_record(self, record: ItemRecord) -> ItemRecord | SkipCode:
        """Return `record` when it is accepted, or why it is skipped; raise RowError to refuse."""
        key = get_product_key(record)
        product = self._products.get(key)
        if product is not None and product.id in self._stocked_product_ids:
            return SkipCode.ALREADY_EXISTS
        if key in self._records:
            return SkipCode.DUPLICATE_ROW
        if record.barcode and self._key_by_barcode.get(record.barcode, key) != key:
            raise RowError(RowErrorCode.BARCODE_EXISTS, Column.BARCODE)
        if product is not None:
            _require_matching_product(product, record)
        if len(self._stocked_product_ids) + len(self._records) >= MAX_ITEMS_PER_OUTLET:
            raise RowError(RowErrorCode.ITEM_LIMIT)

        self._records[key] = record
        if record.barcode:
            self._key_by_barcode[record.barcode] = key
        return record

    def save(self, *, staff: Staff, now: datetime) -> None:
        """Raise IntegrityError when a parallel request has created one of the products."""
        self._complete_products()
        self._create_products()
        items = [
            Item(
                outlet_id=self._outlet_id,
                product_id=self._products[key].id,
                quantity=record.quantity,
                low_threshold=record.low_threshold,
                archived_at=now if record.archived else None,
                last_sequence=1 if record.quantity > 0 else 0,
            )
            for key, record in self._records.items()
        ]
        Item.objects.bulk_create(items, batch_size=BATCH_SIZE)
        movements = [
            StockMovement(
                item_id=item.id,
                outlet_id=self._outlet_id,
                sequence=item.last_sequence,
                type=MovementType.IN,
                reason=MovementReason.OTHER,
                quantity_delta=item.quantity,
                resulting_quantity=item.quantity,
                staff_id=staff.id,
                occurred_at=now,
            )
            for item in items
            if item.quantity > 0
        ]
        StockMovement.objects.bulk_create(movements, batch_size=BATCH_SIZE)

    def _complete_products(self) -> None:
        """Give existing products the barcode and pack size that they lack."""
        record_by_product_id = {
            product.id: record
            for key, record in self._records.items()
            if (product := self._products.get(key)) and _has_new_values(record, product)
        }
        products = list(
            Product.objects.select_for_update(no_key=True)
            .filter(id__in=record_by_product_id)
            .order_by("id")
        )
        for product in products:
            record = record_by_product_id[product.id]
            product.barcode = product.barcode or record.barcode
            product.pack_size = product.pack_size or record.pack_size
        Product.objects.bulk_update(products, ["barcode", "pack_size"], batch_size=BATCH_SIZE)

    def _create_products(self) -> None:
        # Parallel imports insert in the same order, so they cannot deadlock on the identity index.
        products = {
            key: Product(
                name=record.name,
                category=record.category,
                unit=record.unit,
                barcode=record.barcode,
                pack_size=record.pack_size,
            )
            for key, record in sorted(self._records.items())
            if key not in self._products
        }
        Product.objects.bulk_create(products.values(), batch_size=BATCH_SIZE)
        self._products |= products


def _has_new_values(record: ItemRecord, product: Product) -> bool:
    return bool(
        (record.barcode and not product.barcode) or (record.pack_size and not product.pack_size)
    )


def _require_matching_product(product: Product, record: ItemRecord) -> None:
    if record.barcode and product.barcode not in (None, record.barcode):
        raise RowError(RowErrorCode.PRODUCT_MISMATCH, Column.BARCODE)
    if record.pack_size and product.pack_size not in (None, record.pack_size):
        raise RowError(RowErrorCode.PRODUCT_MISMATCH, Column.PACK_SIZE)
