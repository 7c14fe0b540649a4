"""Per-outlet visit statistics, for the day's activity and for the visit report."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import partial
from typing import Any
from uuid import UUID

from django.db.models import Count, F, Q, QuerySet, Sum

from customers.models import PointsEntryType
from reports.periods import DateRange, Period
from reports.selectors.aggregation import Figures, Measures, aggregate_by, sum_figures, use_snapshot
from reports.selectors.scope import (
    Scope,
    get_scope,
    list_registrations,
    list_valid_entries,
    list_valid_visits,
)
from reports.selectors.trend import Trend, get_trend

TREND_MEASURES: Measures = {"visit_count": Count("*"), "spend_sen": Sum("spend_sen")}
VISIT_MEASURES: Measures = {
    **TREND_MEASURES,
    "visitor_count": Count("customer", distinct=True),
    "cross_outlet_visit_count": Count("customer", filter=Q(is_cross_outlet=True)),
    "points_earned": Sum("points_earned"),
}
# A visit that earns 0 points has no points entry, so it is no earn event.
EARN_EVENT_MEASURES: Measures = {
    "earn_count": Count("customer", filter=Q(points_earned__gt=0)),
    "earn_customer_count": Count("customer", distinct=True, filter=Q(points_earned__gt=0)),
}
REDEMPTION_MEASURES: Measures = {"points_redeemed": Sum(-F("points"))}
REDEEM_EVENT_MEASURES: Measures = {
    "redeem_count": Count("*"),
    "redeem_customer_count": Count("customer", distinct=True),
}
REGISTRATION_MEASURES: Measures = {"registration_count": Count("*")}
DISTINCT_NAMES = {"visitor_count", "earn_customer_count", "redeem_customer_count"}


@dataclass(frozen=True)
class OutletStatistics:
    rows: list[dict[str, Any]]
    totals: Figures


@dataclass(frozen=True)
class VisitReport:
    period: Period
    rows: list[dict[str, Any]]
    totals: Figures
    trend: Trend
    average_spend_sen: int | None


def get_activity(*, outlet_id: UUID | None, day: date) -> dict[str, Any]:
    statistics = _get_outlet_statistics(
        get_scope(outlet_id),
        DateRange(day, day),
        visit_measures={**VISIT_MEASURES, **EARN_EVENT_MEASURES},
        redemption_measures={**REDEMPTION_MEASURES, **REDEEM_EVENT_MEASURES},
    )
    return {"date": day, **statistics.totals, "outlets": statistics.rows}


@use_snapshot()
def get_visit_report(*, outlet_id: UUID | None, period: Period) -> VisitReport:
    scope = get_scope(outlet_id)
    statistics = _get_outlet_statistics(
        scope, period, visit_measures=VISIT_MEASURES, redemption_measures=REDEMPTION_MEASURES
    )
    return VisitReport(
        period=period,
        rows=statistics.rows,
        totals=statistics.totals,
        trend=get_trend(partial(list_valid_visits, scope), TREND_MEASURES, period),
        average_spend_sen=_compute_average_spend_sen(statistics.totals),
    )


def _get_outlet_statistics(
    scope: Scope, dates: DateRange, *, visit_measures: Measures, redemption_measures: Measures
) -> OutletStatistics:
    sources: Sequence[tuple[QuerySet[Any], str, Measures]] = [
        (list_valid_visits(scope, dates), "outlet", visit_measures),
        (list_valid_entries(scope, dates, PointsEntryType.REDEEM), "outlet", redemption_measures),
        (list_registrations(scope, dates), "first_outlet", REGISTRATION_MEASURES),
    ]
    figures_by_outlet: dict[UUID, Figures] = {outlet_id: {} for outlet_id in scope.outlet_ids}
    totals: Figures = {}
    for records, outlet_field, measures in sources:
        groups = aggregate_by(records, outlet_field, measures)
        for outlet_id, figures in figures_by_outlet.items():
            figures.update(groups.get(outlet_id, dict.fromkeys(measures, 0)))
        totals.update(sum_figures(groups.values(), measures))
        if scope.is_all_outlets:
            totals.update(_count_distinct_customers(records, measures))

    rows = [
        {"outlet_id": outlet.id, "name": outlet.name, **figures_by_outlet[outlet.id]}
        for outlet in scope.outlets
        if outlet.is_active or any(figures_by_outlet[outlet.id].values())
    ]
    return OutletStatistics(rows, totals)


def _count_distinct_customers(records: QuerySet[Any], measures: Measures) -> Figures:
    """A customer who used two outlets is in both rows, but counts once in the total."""
    distinct = {name: measure for name, measure in measures.items() if name in DISTINCT_NAMES}
    return records.aggregate(**distinct) if distinct else {}


def _compute_average_spend_sen(totals: Figures) -> int | None:
    """Round half a sen up."""
    visit_count = totals["visit_count"]
    return (totals["spend_sen"] + visit_count // 2) // visit_count if visit_count else None
