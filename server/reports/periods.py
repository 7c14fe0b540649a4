"""Calendar arithmetic of reports. Every date is a local date, and every range is inclusive."""

import calendar
from dataclasses import dataclass
from datetime import date, timedelta

from django.db import models

HOURS_PER_DAY = 24
MONTHS_PER_YEAR = 12


class PeriodUnit(models.TextChoices):
    DAY = "day"
    MONTH = "month"
    YEAR = "year"


@dataclass(frozen=True)
class DateRange:
    start_date: date
    end_date: date

    def __contains__(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def take_days(self, day_count: int) -> "DateRange":
        return DateRange(self.start_date, self.start_date + timedelta(days=day_count - 1))


@dataclass(frozen=True)
class Period(DateRange):
    unit: PeriodUnit


def get_period(unit: PeriodUnit, day: date) -> Period:
    """Return the day, month or year that contains `day`."""
    match unit:
        case PeriodUnit.DAY:
            return Period(day, day, unit)
        case PeriodUnit.MONTH:
            _, last_day = calendar.monthrange(day.year, day.month)
            return Period(day.replace(day=1), day.replace(day=last_day), unit)
        case PeriodUnit.YEAR:
            return Period(date(day.year, 1, 1), date(day.year, 12, 31), unit)


def get_previous_period(period: Period) -> Period:
    return get_period(period.unit, period.start_date - timedelta(days=1))


def get_comparison_ranges(period: Period, *, today: date) -> tuple[DateRange, DateRange] | None:
    """Return the current and previous range to compare, or None before `period` starts.

    While `period` is unfinished, both are cut to the same number of days.
    """
    previous = get_previous_period(period)
    if today < period.start_date:
        return None
    if today > period.end_date:
        return period, previous
    day_count = min(DateRange(period.start_date, today).day_count, previous.day_count)
    return period.take_days(day_count), previous.take_days(day_count)


def list_buckets(period: Period) -> range:
    """Return the hours of a day, the days of a month or the months of a year."""
    match period.unit:
        case PeriodUnit.DAY:
            return range(HOURS_PER_DAY)
        case PeriodUnit.MONTH:
            return range(1, period.day_count + 1)
        case PeriodUnit.YEAR:
            return range(1, MONTHS_PER_YEAR + 1)
