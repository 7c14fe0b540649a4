"""Finds the heading row of CSV text and reads the rows below it."""

import csv
import re
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from itertools import chain, islice

from core.limits import MAX_IMPORT_ROWS
from imports.errors import Column, FileError, FileErrorCode
from imports.files.escaping import unescape_text
from imports.files.headings import MAX_COLUMN_COUNT, Heading, HeadingSchema

DELIMITERS = ",;\t|"
MAX_HEADING_ROW_NUMBER = 50
MAX_LINE_LENGTH = 100_000
# io.StringIO would copy the text at four bytes a character.
LINE_PATTERN = re.compile(r"[^\r\n]*(?:\r\n?|\n)|[^\r\n]+")
FORMULA_ERROR_PATTERN = re.compile(r"#(N/A|NAME\?|(REF|VALUE|DIV/0|NUM|NULL|SPILL|CALC)!)")
INVISIBLE_CHARACTERS_PATTERN = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")


@dataclass(frozen=True, slots=True)
class Row:
    """One data row. `number` is the row number that a spreadsheet program shows."""

    number: int
    cells: dict[Column, str]
    has_extra_cells: bool
    # The characters that can be either the decimal or the thousands separator in this file.
    ambiguous_separators: str

    def get_cell(self, column: Column) -> str:
        return unescape_text(self.cells.get(column, ""))

    def has_formula_error(self, column: Column) -> bool:
        return FORMULA_ERROR_PATTERN.fullmatch(self.cells.get(column, "")) is not None


@dataclass(frozen=True)
class Table:
    text: str
    delimiter: str
    heading_row_number: int
    heading_cells: list[str]
    headings: list[Heading]

    def list_stores(self) -> list[str]:
        return list(dict.fromkeys(heading.store for heading in self.headings if heading.store))

    def list_ignored_headings(self, selected: Mapping[Column, Heading]) -> list[str]:
        """Return the headings that are neither read nor another store's."""
        known_indexes = {heading.index for heading in selected.values()}
        known_indexes |= {heading.index for heading in self.headings if heading.store}
        return [
            _clean_cell(cell)
            for index, cell in enumerate(self.heading_cells[:MAX_COLUMN_COUNT])
            if cell.strip() and index not in known_indexes
        ]

    def read_rows(self, selected: Mapping[Column, Heading]) -> list[Row]:
        ambiguous_separators = self._get_ambiguous_separators()
        rows: list[Row] = []
        for number, cells in islice(self._read_records(), self.heading_row_number, None):
            if not "".join(cells).strip() or cells == self.heading_cells:
                continue
            if len(rows) == MAX_IMPORT_ROWS:
                raise FileError(
                    FileErrorCode.TOO_MANY_ROWS,
                    f"The file exceeds the limit of {MAX_IMPORT_ROWS} rows.",
                    {"limit": MAX_IMPORT_ROWS},
                )
            values = {
                column: _clean_cell(cells[heading.index])
                for column, heading in selected.items()
                if heading.index < len(cells)
            }
            has_extra_cells = bool("".join(cells[len(self.heading_cells) :]).strip())
            rows.append(Row(number, values, has_extra_cells, ambiguous_separators))
        return rows

    def _get_ambiguous_separators(self) -> str:
        """Excel writes semicolons in the regions where 1.000,5 means 1,000.5."""
        if self.delimiter != ";":
            return ""
        # Per-store columns mark a Loyverse export, which writes 19 as 19.000.
        return "," if self.list_stores() else ",."

    def _read_records(self) -> Iterator[tuple[int, list[str]]]:
        number = 0
        cells: list[str] = []
        try:
            for number, cells in enumerate(_create_reader(self.text, self.delimiter), start=1):
                yield number, cells
        except csv.Error as error:
            # The open cell outgrew the csv module's field size limit.
            raise _build_unclosed_quote_error(number + 1) from error
        if cells:
            raise _build_unclosed_quote_error(number)


def find_table(sheets: Iterable[str], schema: HeadingSchema) -> Table:
    """Return the table of the first sheet, delimiter and row with the most known headings."""
    candidates = (
        Table(text, delimiter, number, cells, headings)
        for text in sheets
        for delimiter in DELIMITERS
        for number, cells in enumerate(_read_first_records(text, delimiter), start=1)
        if (headings := schema.match_row(cells))
    )
    table = max(candidates, key=lambda candidate: len(candidate.headings), default=None)
    if table is None:
        raise FileError(
            FileErrorCode.NO_HEADING_ROW,
            f"None of the first {MAX_HEADING_ROW_NUMBER} rows is a heading row with a "
            f"{schema.required_column.value} column.",
        )
    return table


def _read_first_records(text: str, delimiter: str) -> Iterator[list[str]]:
    try:
        yield from islice(_create_reader(text, delimiter), MAX_HEADING_ROW_NUMBER)
    except csv.Error:
        # Expected with a wrong delimiter. With the right one, `Table.read_rows` reports it.
        return


def _create_reader(text: str, delimiter: str) -> Iterator[list[str]]:
    """The last record is empty, unless an unclosed quote has consumed the appended line."""
    lines = chain(_split_lines(text), ["\n"])
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True)


def _split_lines(text: str) -> Iterator[str]:
    for match in LINE_PATTERN.finditer(text):
        if len(match[0]) > MAX_LINE_LENGTH:
            raise FileError(
                FileErrorCode.UNREADABLE_FILE,
                f"A line exceeds the limit of {MAX_LINE_LENGTH} characters.",
            )
        yield match[0]


def _clean_cell(cell: str) -> str:
    return " ".join(INVISIBLE_CHARACTERS_PATTERN.sub("", cell).split())


def _build_unclosed_quote_error(row_number: int) -> FileError:
    return FileError(
        FileErrorCode.UNCLOSED_QUOTE,
        f"Row {row_number} opens a quotation mark that is never closed.",
        {"rowNumber": row_number},
    )
