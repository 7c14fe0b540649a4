"""Customer engagement and staff figures. They cost more than the visit report's table."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet, Subquery, Sum

from core.business_time import BUSINESS_TIME_ZONE, get_local_today
from customers.models import Customer, Visit
from reports.periods import DateRange, Period
from reports.selectors.aggregation import use_snapshot
from reports.selectors.scope import Scope, get_scope, list_valid_visits
from reports.selectors.staff import list_staff_rows

LISTED_CUSTOMER_COUNT = 10
LAPSE_INTERVAL = timedelta(days=60)
REGULAR_LOOKBACK_INTERVAL = timedelta(days=365)
MIN_REGULAR_VISIT_COUNT = 3


@dataclass(frozen=True)
class Insights:
    visitor_count: int
    returning_visitor_count: int
    top_customers: list[dict[str, Any]]
    lapsed_regulars: list[dict[str, Any]]
    points_outstanding: int | None
    staff: list[dict[str, Any]] | None


@use_snapshot()
def get_insights(*, outlet_id: UUID | None, period: Period, is_admin: bool) -> Insights:
    scope = get_scope(outlet_id)
    visits = list_valid_visits(scope, period)
    return Insights(
        visitor_count=visits.values("customer").distinct().count(),
        returning_visitor_count=_count_returning_visitors(visits, period),
        top_customers=_list_top_spenders(visits, min_visit_count=1),
        lapsed_regulars=_list_lapsed_regulars(scope),
        points_outstanding=_sum_points_outstanding() if is_admin else None,
        staff=list_staff_rows(scope, period) if is_admin else None,
    )


def _count_returning_visitors(visits: QuerySet[Visit], period: Period) -> int:
    """Count the visitors with a visit in `period` that was not their first at the chain."""
    start_time = datetime.combine(period.start_date, time.min, BUSINESS_TIME_ZONE)
    earlier_visits = _list_customer_visits("customer").filter(occurred_at__lt=start_time)
    visitors = visits.values("customer").annotate(visit_count=Count("*"))
    return visitors.filter(Q(visit_count__gt=1) | Exists(earlier_visits)).count()


def _list_lapsed_regulars(scope: Scope) -> list[dict[str, Any]]:
    """Return the scope's regulars whom no outlet has seen lately, whatever the report's period."""
    today = get_local_today()
    dates = DateRange(today - REGULAR_LOOKBACK_INTERVAL, today - LAPSE_INTERVAL)
    recent_dates = DateRange(dates.end_date + timedelta(days=1), today)
    recent_visits = list_valid_visits(get_scope(None), recent_dates)
    is_seen_recently = Exists(recent_visits.filter(customer=OuterRef("customer")))
    visits = list_valid_visits(scope, dates).filter(~is_seen_recently)
    return _list_top_spenders(visits, min_visit_count=MIN_REGULAR_VISIT_COUNT)


def _list_top_spenders(visits: QuerySet[Visit], *, min_visit_count: int) -> list[dict[str, Any]]:
    anonymized_customers = Customer.objects.filter(anonymized_at__isnull=False)
    spenders = list(
        visits.exclude(customer__in=anonymized_customers)
        .values("customer_id")
        .annotate(visit_count=Count("*"), spend_sen=Sum("spend_sen"))
        .filter(visit_count__gte=min_visit_count)
        .order_by("-spend_sen", "customer_id")[:LISTED_CUSTOMER_COUNT]
    )
    last_visit = _list_customer_visits("id").order_by("-occurred_at").values("local_date")[:1]
    customers = Customer.objects.annotate(last_visit_date=Subquery(last_visit)).in_bulk(
        [spender["customer_id"] for spender in spenders]
    )
    return [{**spender, "customer": customers[spender["customer_id"]]} for spender in spenders]


def _list_customer_visits(outer_field: str) -> QuerySet[Visit]:
    """Return the subquery of valid visits, at any outlet, of the customer in `outer_field`."""
    return Visit.objects.filter(customer=OuterRef(outer_field), voided_at=None)


def _sum_points_outstanding() -> int:
    return int(Customer.objects.aggregate(points=Sum("points_balance", default=0))["points"])
