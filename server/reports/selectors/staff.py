"""Per staff member, the writes that lower or alter a balance or quantity without a sale."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import Count, F, QuerySet, Sum
from django.db.models.functions import Lower

from accounts.models import Staff
from customers.models import PointsEntryType
from reports.periods import DateRange
from reports.selectors.aggregation import Figures, Measures, aggregate_by
from reports.selectors.scope import Scope, list_all_visits, list_movements, list_valid_entries
from stock.models import MovementType


def list_staff_rows(scope: Scope, dates: DateRange) -> list[dict[str, Any]]:
    """Return, by name, the staff with such writes. A void belongs to its visit's date."""
    sources: Sequence[tuple[QuerySet[Any], str, Measures]] = [
        (
            list_valid_entries(scope, dates, PointsEntryType.REDEEM),
            "staff",
            {"redeem_count": Count("*"), "points_redeemed": Sum(-F("points"))},
        ),
        (
            list_all_visits(scope, dates).filter(voided_at__isnull=False),
            "voided_by",
            {"void_count": Count("*"), "voided_spend_sen": Sum("spend_sen")},
        ),
        (
            list_valid_entries(scope, dates, PointsEntryType.ADJUST),
            "staff",
            {"adjustment_count": Count("*"), "points_adjusted": Sum("points")},
        ),
    ]
    zeros = {name: 0 for _, _, measures in sources for name in measures}
    zeros |= {"correction_count": 0, "correction_quantity": 0}
    figures_by_staff: dict[UUID, Figures] = defaultdict(zeros.copy)
    for records, staff_field, measures in sources:
        for staff_id, figures in aggregate_by(records, staff_field, measures).items():
            figures_by_staff[staff_id].update(figures)
    for staff_id, difference in _list_count_differences(scope, dates):
        figures_by_staff[staff_id]["correction_count"] += 1
        figures_by_staff[staff_id]["correction_quantity"] += difference

    members = Staff.objects.filter(id__in=figures_by_staff).order_by(Lower("display_name"), "id")
    return [
        {"staff_id": staff_id, "name": name, **figures_by_staff[staff_id]}
        for staff_id, name in members.values_list("id", "display_name")
    ]


def _list_count_differences(scope: Scope, dates: DateRange) -> list[tuple[UUID, int]]:
    """Return the author and difference of each count that, net of late movements, has one."""
    return list(
        list_movements(scope, dates)
        .filter(type=MovementType.CORRECTION)
        .values("staff", "item", "occurred_at")
        .annotate(difference=Sum("quantity_delta"))
        .exclude(difference=0)
        .values_list("staff", "difference")
    )
