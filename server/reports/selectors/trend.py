"""A report's chart series and its comparison with the previous period."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from typing import Any

from django.db.models import QuerySet
from django.db.models.functions import ExtractHour

from core.business_time import BUSINESS_TIME_ZONE, get_local_today
from reports.periods import (
    DateRange,
    Period,
    PeriodUnit,
    get_comparison_ranges,
    get_previous_period,
    list_buckets,
)
from reports.selectors.aggregation import Figures, Measures, aggregate_by, sum_figures


@dataclass(frozen=True)
class Trend:
    series: list[Figures]
    comparison: dict[str, Any] | None


def get_trend(
    list_records: Callable[[DateRange], QuerySet[Any]], measures: Measures, period: Period
) -> Trend:
    """`measures` must be additive, because daily figures are summed into longer ranges."""
    both_periods = DateRange(get_previous_period(period).start_date, period.end_date)
    figures_by_date = aggregate_by(list_records(both_periods), "local_date", measures)

    if period.unit == PeriodUnit.DAY:
        hour = ExtractHour("occurred_at", tzinfo=BUSINESS_TIME_ZONE)
        records = list_records(period).annotate(hour=hour)
        bucket_figures = list(aggregate_by(records, "hour", measures).items())
    else:
        bucket_figures = [
            (day.day if period.unit == PeriodUnit.MONTH else day.month, figures)
            for day, figures in figures_by_date.items()
            if day in period
        ]

    return Trend(
        series=_build_series(bucket_figures, measures, period),
        comparison=_build_comparison(figures_by_date, measures, period),
    )


def _build_series(
    bucket_figures: list[tuple[int, Figures]], measures: Measures, period: Period
) -> list[Figures]:
    return [
        {
            "bucket": bucket,
            **sum_figures((figures for key, figures in bucket_figures if key == bucket), measures),
        }
        for bucket in list_buckets(period)
    ]


def _build_comparison(
    figures_by_date: dict[date, Figures], measures: Measures, period: Period
) -> dict[str, Any] | None:
    today = get_local_today()
    ranges = get_comparison_ranges(period, today=today)
    if ranges is None:
        return None
    current, previous = (
        {
            "start_date": dates.start_date,
            "end_date": dates.end_date,
            **sum_figures((row for day, row in figures_by_date.items() if day in dates), measures),
        }
        for dates in ranges
    )
    return {"is_unfinished": today in period, "current": current, "previous": previous}
