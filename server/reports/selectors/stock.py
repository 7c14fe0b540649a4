"""The stock movement report."""

from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet, Sum
from django.db.models.functions import Lower

from reports.periods import DateRange, Period
from reports.selectors.aggregation import Figures, Measures, aggregate_by, sum_figures, use_snapshot
from reports.selectors.scope import Scope, get_scope, list_movements
from reports.selectors.trend import Trend, get_trend
from stock.models import Category, Item, MovementReason, MovementType, Product

BEST_SELLER_COUNT = 10

IS_STOCK_OUT = Q(type=MovementType.OUT)
MOVEMENT_MEASURES: Measures = {
    "in_quantity": Sum("quantity_delta", filter=Q(type=MovementType.IN), default=0),
    "out_quantity": Sum(-F("quantity_delta"), filter=IS_STOCK_OUT, default=0),
    "correction_quantity": Sum("quantity_delta", filter=Q(type=MovementType.CORRECTION), default=0),
}
PRODUCT_MEASURES: Measures = {
    **MOVEMENT_MEASURES,
    "sold_quantity": Sum(
        -F("quantity_delta"), filter=IS_STOCK_OUT & Q(reason=MovementReason.SALE), default=0
    ),
}
QUANTITY_NAMES = ("opening_quantity", *MOVEMENT_MEASURES, "closing_quantity")

Row = dict[str, Any]


@dataclass(frozen=True)
class StockReport:
    period: Period
    rows: list[Row]
    totals: Figures
    trend: Trend
    categories: list[Row]
    out_reasons: list[Row]
    best_sellers: list[Row]


@use_snapshot()
def get_stock_report(*, outlet_id: UUID | None, period: Period) -> StockReport:
    scope = get_scope(outlet_id)
    rows = _list_product_rows(scope, period)
    return StockReport(
        period=period,
        rows=rows,
        totals=sum_figures(rows, QUANTITY_NAMES),
        trend=get_trend(partial(list_movements, scope), MOVEMENT_MEASURES, period),
        categories=_sum_by_category(rows),
        out_reasons=_list_out_reasons(scope, period),
        best_sellers=_select_best_sellers(rows),
    )


def _list_product_rows(scope: Scope, period: Period) -> list[Row]:
    """Return, by name, the products that had stock or movements in `period`."""
    closing_quantities = _get_closing_quantities(scope, period)
    movements = aggregate_by(list_movements(scope, period), "item__product", PRODUCT_MEASURES)
    no_movements = dict.fromkeys(PRODUCT_MEASURES, 0)
    products = Product.objects.filter(id__in=_list_items(scope).values("product")).order_by(
        Lower("name"), "category", "unit"
    )

    rows = []
    for product in products.values("name", "category", "unit", product_id=F("id")):
        figures = movements.get(product["product_id"], no_movements)
        closing = closing_quantities[product["product_id"]]
        if closing or any(figures.values()):
            change = (
                figures["in_quantity"] - figures["out_quantity"] + figures["correction_quantity"]
            )
            quantities = {"opening_quantity": closing - change, "closing_quantity": closing}
            rows.append({**product, **figures, **quantities})
    return rows


def _list_items(scope: Scope) -> QuerySet[Item]:
    return Item.objects.filter(outlet_id__in=scope.outlet_ids)


def _get_closing_quantities(scope: Scope, period: Period) -> dict[UUID, int]:
    """Subtract later movements from the current quantity: a recent period has few of them."""
    later_dates = DateRange(period.end_date + timedelta(days=1), date.max)
    later_changes = dict(
        list_movements(scope, later_dates)
        .values_list("item__product")
        .annotate(Sum("quantity_delta"))
    )
    current_quantities = _list_items(scope).values_list("product").annotate(Sum("quantity"))
    return {
        product_id: quantity - later_changes.get(product_id, 0)
        for product_id, quantity in current_quantities
    }


def _sum_by_category(rows: list[Row]) -> list[Row]:
    return [
        {"category": category, **sum_figures(category_rows, QUANTITY_NAMES)}
        for category in Category.values
        if (category_rows := [row for row in rows if row["category"] == category])
    ]


def _list_out_reasons(scope: Scope, period: Period) -> list[Row]:
    reasons = (
        list_movements(scope, period)
        .filter(IS_STOCK_OUT)
        .values("reason")
        .annotate(out_quantity=Sum(-F("quantity_delta")))
        .filter(out_quantity__gt=0)
        .order_by("-out_quantity", "reason")
    )
    return [dict(reason) for reason in reasons]


def _select_best_sellers(rows: list[Row]) -> list[Row]:
    sold_rows = [row for row in rows if row["sold_quantity"] > 0]
    return sorted(sold_rows, key=lambda row: -row["sold_quantity"])[:BEST_SELLER_COUNT]
