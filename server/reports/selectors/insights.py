"""Customer engagement and staff figures. They cost more than the visit report's table."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Count, Max, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.lookups import LessThan, LessThanOrEqual

from core.business_time import get_local_today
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
        **_count_visitors(visits, period),
        top_customers=_list_top_spenders(_group_by_customer(visits)),
        lapsed_regulars=_list_lapsed_regulars(scope),
        points_outstanding=_sum_points_outstanding() if is_admin else None,
        staff=list_staff_rows(scope, period) if is_admin else None,
    )


def _count_visitors(visits: QuerySet[Visit], period: Period) -> dict[str, Any]:
    """A returning visitor has a visit in `period` that was not their first at the chain."""
    first_visit_date = _select_visit_date("customer_id", ordering="occurred_at")
    is_returning = Q(visit_count__gt=1) | Q(LessThan(first_visit_date, period.start_date))
    visitors = visits.values("customer_id").annotate(
        visit_count=Count("*"), is_returning=is_returning
    )
    return visitors.aggregate(
        visitor_count=Count("customer_id"),
        returning_visitor_count=Count("customer_id", filter=Q(is_returning=True)),
    )


def _list_lapsed_regulars(scope: Scope) -> list[dict[str, Any]]:
    """Return the scope's regulars whom no outlet has seen lately, whatever the report's period."""
    today = get_local_today()
    lapse_date = today - LAPSE_INTERVAL
    visits = list_valid_visits(scope, DateRange(today - REGULAR_LOOKBACK_INTERVAL, today))
    is_lapsed = Q(visit_count__gte=MIN_REGULAR_VISIT_COUNT, last_scope_date__lte=lapse_date)
    if not scope.is_all_outlets:
        last_visit_date = _select_visit_date("customer_id", ordering="-occurred_at")
        is_lapsed &= Q(LessThanOrEqual(last_visit_date, lapse_date))
    # As one alias, the subquery runs for each remaining customer instead of each visit.
    groups = _group_by_customer(visits).alias(
        last_scope_date=Max("local_date"), is_lapsed=is_lapsed
    )
    return _list_top_spenders(groups.filter(is_lapsed=True))


def _group_by_customer(visits: QuerySet[Visit]) -> QuerySet[Any]:
    anonymized_customers = Customer.objects.filter(anonymized_at__isnull=False)
    return (
        visits.exclude(customer__in=anonymized_customers)
        .values("customer_id")
        .annotate(visit_count=Count("*"), spend_sen=Sum("spend_sen"))
    )


def _list_top_spenders(groups: QuerySet[Any]) -> list[dict[str, Any]]:
    spenders = list(groups.order_by("-spend_sen", "customer_id")[:LISTED_CUSTOMER_COUNT])
    last_visit_date = _select_visit_date("id", ordering="-occurred_at")
    customers = Customer.objects.annotate(last_visit_date=last_visit_date).in_bulk(
        [spender["customer_id"] for spender in spenders]
    )
    return [{**spender, "customer": customers[spender["customer_id"]]} for spender in spenders]


def _select_visit_date(customer_field: str, *, ordering: str) -> Subquery:
    """Select the date of the customer's first valid visit in `ordering`, at any outlet.

    This is one index lookup. PostgreSQL may answer an EXISTS by hashing every visit instead.
    """
    visits = Visit.objects.filter(customer=OuterRef(customer_field), voided_at=None)
    return Subquery(visits.order_by(ordering).values("local_date")[:1])


def _sum_points_outstanding() -> int:
    return int(Customer.objects.aggregate(points=Sum("points_balance", default=0))["points"])
