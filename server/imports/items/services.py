from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.core.files import File
from django.db import IntegrityError, transaction
from django.utils import timezone

from accounts.models import Staff
from core.errors import ConflictError, ErrorCode
from imports.errors import Column, FileError, FileErrorCode, RowErrorCode, SkipCode
from imports.files.decoding import read_sheets
from imports.files.headings import select_headings
from imports.files.table import Row, find_table
from imports.items.columns import ITEM_SCHEMA
from imports.items.parsing import ItemRecord, expand_variants, parse_item
from imports.items.plan import ItemPlan
from imports.results import MAX_LISTED_ROW_COUNT, ImportResult
from outlets.selectors import get_active_outlet, get_default_low_threshold, lock_outlet
from stock.models import Category

MAX_ATTEMPT_COUNT = 3


@dataclass(frozen=True)
class UnmappedCategory:
    name: str
    row_count: int


@dataclass
class ItemImportResult(ImportResult[ItemRecord]):
    stores: list[str] = field(default_factory=list)
    store: str | None = None

    @property
    def unmapped_categories(self) -> list[UnmappedCategory]:
        """The most frequent first, each in the first spelling that the file has."""
        names = [row.value for row in self.errors if row.code is RowErrorCode.UNMAPPED_CATEGORY]
        spellings = {name.lower(): name for name in reversed(names)}
        counts = Counter(name.lower() for name in names).most_common(MAX_LISTED_ROW_COUNT)
        return [UnmappedCategory(spellings[key], row_count) for key, row_count in counts]


def import_items(
    *,
    file: "File[Any]",
    encoding: str,
    outlet_id: UUID,
    dry_run: bool,
    staff: Staff,
    category_mapping: Mapping[str, Category],
    store: str | None = None,
) -> ItemImportResult:
    """Create the file's valid items that the outlet lacks, in one transaction."""
    outlet = get_active_outlet(outlet_id, occurred_at=timezone.now())
    table = find_table(read_sheets(file, encoding), ITEM_SCHEMA)
    stores = table.list_stores()
    selected_store = _select_store(stores, requested_store=store, outlet_name=outlet.name)
    headings = select_headings(table.headings, store=selected_store)
    rows = list(expand_variants(table.read_rows(headings)))

    def create_result() -> ItemImportResult:
        ignored_headings = table.list_ignored_headings(headings)
        return ItemImportResult(Column.NAME, ignored_headings, stores=stores, store=selected_store)

    if stores and selected_store is None:
        if dry_run:
            return create_result()
        raise FileError(FileErrorCode.STORE_REQUIRED, f"`store` must be one of {stores}.")

    if dry_run:
        result = create_result()
        _plan_items(rows, outlet_id, category_mapping, result)
        return result

    for _ in range(MAX_ATTEMPT_COUNT):
        result = create_result()
        try:
            with transaction.atomic():
                lock_outlet(outlet_id)
                plan = _plan_items(rows, outlet_id, category_mapping, result)
                plan.save(staff=staff, now=timezone.now())
        except IntegrityError as error:
            # Another outlet created one of the products meanwhile. A new plan links to it.
            last_error = error
        else:
            return result
    raise ConflictError(
        ErrorCode.PRODUCT_EXISTS, "Products changed during the import. Retry the request."
    ) from last_error


def _select_store(
    stores: Sequence[str], *, requested_store: str | None, outlet_name: str
) -> str | None:
    if requested_store is None and len(stores) == 1:
        return stores[0]
    name = (requested_store or outlet_name).lower()
    return next((store for store in stores if store.lower() == name), None)


def _plan_items(
    rows: Sequence[Row],
    outlet_id: UUID,
    category_mapping: Mapping[str, Category],
    result: ItemImportResult,
) -> ItemPlan:
    plan = ItemPlan(outlet_id)
    default_low_threshold = get_default_low_threshold()

    def add_row(row: Row) -> ItemRecord | SkipCode:
        record = parse_item(
            row, category_mapping=category_mapping, default_low_threshold=default_low_threshold
        )
        return record if isinstance(record, SkipCode) else plan.add_record(record)

    result.created = [record for _, record in result.parse_rows(rows, add_row)]
    return plan
