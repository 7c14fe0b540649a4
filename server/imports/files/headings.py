"""Matches a row of headings to columns."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from imports.errors import Column, FileError, FileErrorCode

MAX_COLUMN_COUNT = 1_000
MAX_HEADING_LENGTH = 200
STORE_HEADING_PATTERN = re.compile(r"([^\[]+)\[(.+)\]")
# A hint in parentheses, as in "Birthday (DD/MM/YYYY)", and all punctuation and spaces.
IGNORED_CHARACTERS_PATTERN = re.compile(r"\(.*\)|[\W_]")


def normalize_label(text: str) -> str:
    """Return the form in which headings and keywords are compared."""
    return IGNORED_CHARACTERS_PATTERN.sub("", text[:MAX_HEADING_LENGTH].casefold())


@dataclass(frozen=True)
class Heading:
    index: int
    text: str
    column: Column
    # The alias's position in its list. The lowest wins when two headings name one column.
    rank: int
    store: str | None


class HeadingSchema:
    """The headings of one kind of file."""

    def __init__(
        self,
        aliases: Mapping[Column, Sequence[str]],
        *,
        required_column: Column,
        min_column_count: int = 1,
        store_columns: Sequence[Column] = (),
    ) -> None:
        self.required_column = required_column
        self._min_column_count = min_column_count
        self._store_columns = store_columns
        self._aliases = {
            normalize_label(alias): (column, rank)
            for column, column_aliases in aliases.items()
            for rank, alias in enumerate(column_aliases)
        }

    def match_row(self, cells: Sequence[str]) -> list[Heading]:
        """Return the recognised headings, or an empty list when `cells` is not a heading row."""
        matches = (
            self._match_cell(index, " ".join(cell.split()))
            for index, cell in enumerate(cells[:MAX_COLUMN_COUNT])
        )
        headings = [heading for heading in matches if heading is not None]
        columns = {heading.column for heading in headings}
        is_heading_row = self.required_column in columns and len(columns) >= self._min_column_count
        return headings if is_heading_row else []

    def _match_cell(self, index: int, text: str) -> Heading | None:
        store_match = STORE_HEADING_PATTERN.fullmatch(text)
        label, store = (store_match[1], store_match[2].strip()) if store_match else (text, None)
        alias = self._aliases.get(normalize_label(label))
        if alias is None:
            return None
        column, rank = alias
        return Heading(index, text, column, rank, store if column in self._store_columns else None)


def select_headings(headings: Sequence[Heading], *, store: str | None) -> dict[Column, Heading]:
    """Pick one heading for each column: `store`'s own before a general one, then by rank."""
    selected: dict[Column, Heading] = {}
    applicable = [heading for heading in headings if heading.store in (None, store)]
    for heading in sorted(applicable, key=lambda heading: (heading.store is None, heading.rank)):
        first = selected.setdefault(heading.column, heading)
        if first is not heading and (first.store, first.rank) == (heading.store, heading.rank):
            raise FileError(
                FileErrorCode.DUPLICATE_HEADING,
                f"The heading {heading.text!r} appears more than once.",
                {"heading": heading.text},
            )
    return selected
