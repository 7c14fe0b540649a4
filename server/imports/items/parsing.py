"""The record that one row of an item file gives."""

from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass, replace

from core.limits import MAX_ITEM_QUANTITY, MAX_NAME_LENGTH
from imports.errors import Column, RowError, RowErrorCode, SkipCode
from imports.files.cells import parse_identifier, parse_integer, parse_keyword, parse_text
from imports.files.headings import normalize_label
from imports.files.table import Row
from imports.items.columns import CATEGORY_KEYWORDS, OPTION_COLUMNS, STATUS_KEYWORDS, ItemStatus
from stock.barcodes import normalize_barcode
from stock.models import MAX_BARCODE_LENGTH, MAX_UNIT_LENGTH, Category

DEFAULT_UNIT = "pcs"
TOTAL_ROW_LABELS = frozenset({"total", "subtotal", "grandtotal", "jumlah", "合计", "总计"})


@dataclass(frozen=True, slots=True)
class ItemRecord:
    row_number: int
    name: str
    category: Category
    unit: str
    barcode: str | None
    pack_size: int | None
    quantity: int
    low_threshold: int
    archived: bool


def expand_variants(rows: Iterable[Row]) -> Iterator[Row]:
    """Give each Loyverse variant its full name and category.

    Only the first row of a handle has those cells; the variants differ in their option values.
    """
    first_row_by_handle: dict[str, Row] = {}
    for row in rows:
        handle = row.get_cell(Column.HANDLE)
        first_row = first_row_by_handle.setdefault(handle, row) if handle else row
        source = row if row.get_cell(Column.NAME) else first_row
        name = source.get_cell(Column.NAME)
        options = " / ".join(filter(None, map(row.get_cell, OPTION_COLUMNS)))
        if name and options:
            category = row.get_cell(Column.CATEGORY) or first_row.get_cell(Column.CATEGORY)
            cells = {Column.NAME: f"{name} ({options})", Column.CATEGORY: category}
            yield replace(row, cells=row.cells | cells)
        else:
            yield row


def parse_item(
    row: Row, *, category_mapping: Mapping[str, Category], default_low_threshold: int
) -> ItemRecord | SkipCode:
    """`category_mapping` is keyed by lower-case category text."""
    status = parse_keyword(row, Column.STATUS, STATUS_KEYWORDS)
    if status is ItemStatus.NOT_STOCKED:
        return SkipCode.NOT_STOCKED
    name = parse_text(row, Column.NAME, max_length=MAX_NAME_LENGTH)
    if name is None:
        raise RowError(RowErrorCode.REQUIRED, Column.NAME)
    if normalize_label(name) in TOTAL_ROW_LABELS and not row.get_cell(Column.CATEGORY):
        raise RowError(RowErrorCode.INVALID_VALUE, Column.NAME)
    low_threshold = parse_integer(row, Column.LOW_THRESHOLD, maximum=MAX_ITEM_QUANTITY)
    return ItemRecord(
        row_number=row.number,
        name=name,
        unit=parse_text(row, Column.UNIT, max_length=MAX_UNIT_LENGTH) or DEFAULT_UNIT,
        barcode=_parse_barcode(row),
        pack_size=parse_integer(row, Column.PACK_SIZE, minimum=1, maximum=MAX_ITEM_QUANTITY),
        quantity=parse_integer(row, Column.QUANTITY, maximum=MAX_ITEM_QUANTITY) or 0,
        low_threshold=default_low_threshold if low_threshold is None else low_threshold,
        archived=status is ItemStatus.ARCHIVED,
        # Last, so that a row refused for its category is valid once the category is mapped.
        category=_parse_category(row, category_mapping),
    )


def _parse_category(row: Row, category_mapping: Mapping[str, Category]) -> Category:
    text = parse_text(row, Column.CATEGORY, max_length=MAX_NAME_LENGTH) or ""
    category = category_mapping.get(text.lower()) or CATEGORY_KEYWORDS.get(normalize_label(text))
    if category is None:
        raise RowError(RowErrorCode.UNMAPPED_CATEGORY, Column.CATEGORY)
    return category


def _parse_barcode(row: Row) -> str | None:
    barcode = normalize_barcode(parse_identifier(row, Column.BARCODE) or "")
    if len(barcode) > MAX_BARCODE_LENGTH:
        raise RowError(RowErrorCode.TOO_LONG, Column.BARCODE)
    return barcode or None
