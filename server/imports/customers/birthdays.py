"""Birthdays as they are written in files."""

import re
from collections.abc import Iterable

from core.business_time import get_local_today
from customers.birthdays import Birthday, find_birthday_error
from imports.errors import Column, RowError, RowErrorCode
from imports.files.cells import get_formatted_value
from imports.files.table import Row

# English, then Malay where it differs.
MONTH_NAMES = (
    ("january", "januari"),
    ("february", "februari"),
    ("march", "mac"),
    ("april",),
    ("may", "mei"),
    ("june",),
    ("july", "julai"),
    ("august", "ogos"),
    ("september", "sept"),
    ("october", "oktober"),
    ("november",),
    ("december", "disember"),
)
MONTH_BY_NAME = {
    spelling: month
    for month, names in enumerate(MONTH_NAMES, start=1)
    for name in names
    for spelling in (name, name[:3])
}

SEPARATOR = r"[-/., ]+"
DAY = r"(?P<day>[0-9]{1,2})(?:st|nd|rd|th)?"
MONTH = r"(?P<month>[0-9]{1,2})"
MONTH_NAME = r"(?P<month>[a-z]+)"
OPTIONAL_YEAR = rf"(?:{SEPARATOR}(?P<year>[0-9]{{4}}|[0-9]{{2}}))?"
OPTIONAL_TIME = r"(?:[ t][0-9]{1,2}:[0-9:.]+(?: ?[ap]m)?)?"
DAY_FIRST_PATTERN = re.compile(f"{DAY}{SEPARATOR}{MONTH}{OPTIONAL_YEAR}{OPTIONAL_TIME}")
UNAMBIGUOUS_PATTERNS = [
    re.compile(f"(?P<year>[0-9]{{4}}){SEPARATOR}{MONTH}{SEPARATOR}{DAY}{OPTIONAL_TIME}"),
    re.compile(f"{DAY}{SEPARATOR}{MONTH_NAME}{OPTIONAL_YEAR}"),
    re.compile(f"{MONTH_NAME}{SEPARATOR}{DAY}(?:{SEPARATOR}(?P<year>[0-9]{{4}}))?"),
    re.compile(f"(?:(?P<year>[0-9]{{4}})年)?{MONTH}月{DAY}[日号]?"),
]


def is_month_first_file(rows: Iterable[Row]) -> bool:
    """Whether more dates can only be month first, like 03/14, than can only be day first."""
    matches = (DAY_FIRST_PATTERN.fullmatch(row.get_cell(Column.BIRTHDAY).lower()) for row in rows)
    pairs = [(int(match["day"]), int(match["month"])) for match in matches if match]
    month_first_count = sum(first <= 12 < second for first, second in pairs)
    day_first_count = sum(second <= 12 < first for first, second in pairs)
    return month_first_count > day_first_count


def parse_birthday(row: Row, *, is_month_first: bool) -> Birthday | None:
    text = get_formatted_value(row, Column.BIRTHDAY)
    if text is None:
        return None
    patterns = (DAY_FIRST_PATTERN, *UNAMBIGUOUS_PATTERNS)
    match = next(filter(None, (pattern.fullmatch(text.lower()) for pattern in patterns)), None)
    if match is None:
        raise RowError(RowErrorCode.INVALID_DATE, Column.BIRTHDAY)
    if is_month_first and match.re is DAY_FIRST_PATTERN:
        raise RowError(RowErrorCode.MONTH_FIRST_DATE, Column.BIRTHDAY)

    birthday = Birthday(int(match["day"]), _parse_month(match["month"]), _parse_year(match["year"]))
    error = find_birthday_error(birthday)
    if error is not None:
        raise RowError(RowErrorCode(error.value), Column.BIRTHDAY)
    return birthday


def format_birthday(birthday: Birthday) -> str:
    """Name the month, so that no regional setting can swap it with the day."""
    text = f"{birthday.day} {MONTH_NAMES[birthday.month - 1][0][:3].title()}"
    return text if birthday.year is None else f"{text} {birthday.year}"


def _parse_month(text: str) -> int:
    if text.isdigit():
        return int(text)
    if text not in MONTH_BY_NAME:
        raise RowError(RowErrorCode.INVALID_DATE, Column.BIRTHDAY)
    return MONTH_BY_NAME[text]


def _parse_year(text: str | None) -> int | None:
    """A two-digit year is the latest past year that ends in those digits."""
    if text is None:
        return None
    if len(text) == 4:
        return int(text)
    last_year = get_local_today().year - 1
    return last_year - (last_year - int(text)) % 100
