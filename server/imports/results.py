"""What an import did, or in a dry run would do, with each row."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from imports.errors import Column, RowError, RowErrorCode, SkipCode
from imports.files.table import Row

MAX_LISTED_ROW_COUNT = 200
MAX_LISTED_VALUE_LENGTH = 80

RecordT = TypeVar("RecordT")


@dataclass(frozen=True, slots=True)
class RefusedRow:
    row_number: int
    column: Column | None
    code: RowErrorCode
    value: str
    row_label: str


@dataclass(frozen=True, slots=True)
class SkippedRow:
    row_number: int
    code: SkipCode
    value: str


@dataclass
class ImportResult(Generic[RecordT]):
    # The column whose cell identifies a row to the user.
    label_column: Column
    ignored_headings: list[str]
    created: list[RecordT] = field(default_factory=list)
    skipped: list[SkippedRow] = field(default_factory=list)
    errors: list[RefusedRow] = field(default_factory=list)

    def skip_row(self, row: Row, code: SkipCode) -> None:
        value = row.get_cell(self.label_column)[:MAX_LISTED_VALUE_LENGTH]
        self.skipped.append(SkippedRow(row.number, code, value))

    def refuse_row(self, row: Row, error: RowError) -> None:
        value = row.get_cell(error.column or self.label_column)[:MAX_LISTED_VALUE_LENGTH]
        label = row.get_cell(self.label_column)[:MAX_LISTED_VALUE_LENGTH]
        self.errors.append(RefusedRow(row.number, error.column, error.code, value, label))

    def parse_rows(
        self, rows: Iterable[Row], parse_row: Callable[[Row], RecordT | SkipCode]
    ) -> Iterator[tuple[Row, RecordT]]:
        """Yield each valid row with its record, and note the others as skipped or refused."""
        for row in rows:
            try:
                if row.has_extra_cells:
                    raise RowError(RowErrorCode.EXTRA_CELLS)
                record = parse_row(row)
            except RowError as error:
                self.refuse_row(row, error)
                continue
            if isinstance(record, SkipCode):
                self.skip_row(row, record)
            else:
                yield row, record
