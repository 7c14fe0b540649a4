from datetime import date

import pytest

from reports.periods import PeriodUnit, get_comparison_ranges, get_period, list_buckets


def format_range(dates):
    return f"{dates.start_date}/{dates.end_date}"


@pytest.mark.parametrize(
    ("unit", "expected_range", "expected_buckets"),
    [
        ("day", "2028-02-10/2028-02-10", range(24)),
        ("month", "2028-02-01/2028-02-29", range(1, 30)),
        ("year", "2028-01-01/2028-12-31", range(1, 13)),
    ],
)
def test_period_spans_the_unit_that_contains_the_date(unit, expected_range, expected_buckets):
    period = get_period(PeriodUnit(unit), date(2028, 2, 10))

    assert (format_range(period), list_buckets(period)) == (expected_range, expected_buckets)


@pytest.mark.parametrize(
    ("unit", "today", "expected"),
    [
        ("day", "2027-03-05", ["2027-03-05/2027-03-05", "2027-03-04/2027-03-04"]),
        ("month", "2027-03-10", ["2027-03-01/2027-03-10", "2027-02-01/2027-02-10"]),
        ("month", "2027-03-30", ["2027-03-01/2027-03-28", "2027-02-01/2027-02-28"]),
        ("year", "2027-03-10", ["2027-01-01/2027-03-10", "2026-01-01/2026-03-10"]),
    ],
)
def test_unfinished_period_compares_equal_day_counts(unit, today, expected):
    period = get_period(PeriodUnit(unit), date(2027, 3, 5))

    ranges = get_comparison_ranges(period, today=date.fromisoformat(today))

    assert [format_range(dates) for dates in ranges] == expected


def test_finished_period_compares_whole_periods():
    period = get_period(PeriodUnit.MONTH, date(2027, 3, 5))

    ranges = get_comparison_ranges(period, today=date(2027, 4, 1))

    assert [format_range(dates) for dates in ranges] == [
        "2027-03-01/2027-03-31",
        "2027-02-01/2027-02-28",
    ]


def test_future_period_has_no_comparison():
    period = get_period(PeriodUnit.MONTH, date(2027, 3, 5))

    assert get_comparison_ranges(period, today=date(2027, 2, 28)) is None
