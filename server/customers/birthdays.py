import calendar
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from core.business_time import get_local_today

MIN_BIRTH_YEAR = 1900
# Stands in for an absent year, so that 29 February is valid.
LEAP_YEAR = 2000


@dataclass(frozen=True)
class Birthday:
    day: int
    month: int
    year: int | None = None


class BirthdayError(StrEnum):
    INVALID_DATE = "invalid_date"
    FUTURE_DATE = "future_date"


def find_birthday_error(birthday: Birthday) -> BirthdayError | None:
    """Return why `birthday` is invalid, or None when it is valid."""
    today = get_local_today()
    year = LEAP_YEAR if birthday.year is None else birthday.year
    if year > today.year:
        return BirthdayError.FUTURE_DATE
    if year < MIN_BIRTH_YEAR or not 1 <= birthday.month <= 12:
        return BirthdayError.INVALID_DATE
    if not 1 <= birthday.day <= calendar.monthrange(year, birthday.month)[1]:
        return BirthdayError.INVALID_DATE
    if date(year, birthday.month, birthday.day) > today:
        return BirthdayError.FUTURE_DATE
    return None
