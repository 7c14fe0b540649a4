"""Parses the cells of a row. Each function raises RowError for a value that it cannot keep."""

import re
import unicodedata
from collections.abc import Mapping
from decimal import Decimal
from typing import TypeVar

from imports.errors import Column, RowError, RowErrorCode
from imports.files.headings import normalize_label
from imports.files.table import Row

ValueT = TypeVar("ValueT")

BLANK_MARKERS = frozenset({"", "-", "--", "\N{EN DASH}", "\N{EM DASH}", "n/a", "null"})
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+", re.IGNORECASE)
ZERO_FRACTION_PATTERN = re.compile(r"([0-9]+)\.0{1,3}")
GROUPED_NUMBER_PATTERN = re.compile(r"[+-]?[1-9][0-9]{0,2}([, ][0-9]{3})+(\.[0-9]+)?")
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"[1-9][0-9]{0,2}(?P<separator>[,.])[0-9]{3}")
PLAIN_NUMBER_PATTERN = re.compile(r"[+-]?[0-9]+([.,][0-9]+)?")


def parse_text(row: Row, column: Column, *, max_length: int) -> str | None:
    text = row.get_cell(column)
    if row.has_formula_error(column):
        raise RowError(RowErrorCode.INVALID_VALUE, column)
    if len(text) > max_length:
        raise RowError(RowErrorCode.TOO_LONG, column)
    return text or None


def get_formatted_value(row: Row, column: Column) -> str | None:
    """Return a number, date or keyword in half-width characters, or None when it is blank."""
    text = unicodedata.normalize("NFKC", row.get_cell(column)).replace("\N{MINUS SIGN}", "-")
    return None if text.lower() in BLANK_MARKERS else text


def parse_identifier(row: Row, column: Column) -> str | None:
    """Parse a phone number or barcode, which a spreadsheet program may have made a number."""
    text = get_formatted_value(row, column)
    if text is None:
        return None
    if row.has_formula_error(column):
        raise RowError(RowErrorCode.INVALID_VALUE, column)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise RowError(RowErrorCode.SCIENTIFIC_NOTATION, column)
    number_match = ZERO_FRACTION_PATTERN.fullmatch(text)
    return number_match[1] if number_match else text


def parse_integer(row: Row, column: Column, *, maximum: int, minimum: int = 0) -> int | None:
    text = get_formatted_value(row, column)
    if text is None:
        return None
    ambiguous_match = AMBIGUOUS_NUMBER_PATTERN.fullmatch(text)
    if ambiguous_match and ambiguous_match["separator"] in row.ambiguous_separators:
        raise RowError(RowErrorCode.AMBIGUOUS_NUMBER, column)

    if GROUPED_NUMBER_PATTERN.fullmatch(text):
        number = Decimal(text.replace(",", "").replace(" ", ""))
    elif PLAIN_NUMBER_PATTERN.fullmatch(text):
        number = Decimal(text.replace(",", "."))
    else:
        raise RowError(RowErrorCode.INVALID_NUMBER, column)

    if number < 0:
        raise RowError(RowErrorCode.NEGATIVE_NUMBER, column)
    if number != number.to_integral_value():
        raise RowError(RowErrorCode.FRACTIONAL_NUMBER, column)
    if not minimum <= number <= maximum:
        raise RowError(RowErrorCode.OUT_OF_RANGE, column)
    return int(number)


def parse_keyword(row: Row, column: Column, keywords: Mapping[str, ValueT]) -> ValueT | None:
    """Look the cell up in `keywords`, whose keys are in the form of `normalize_label`."""
    text = get_formatted_value(row, column)
    if text is None:
        return None
    keyword = normalize_label(text)
    if keyword not in keywords:
        raise RowError(RowErrorCode.INVALID_VALUE, column)
    return keywords[keyword]
