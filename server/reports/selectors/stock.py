"""The stock movement report."""

import heapq
from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial
from operator import itemgetter
from typing import Any
from uuid import UUID

from django.db.models import F, Q, Sum
from django.db.models.functions import Lower

from reports.periods import DateRange, Period
from reports.selectors.aggregation import Figures, Measures, aggregate_by, sum_figures, use_snapshot
from reports.selectors.scope import Scope, get_scope, list_movements
from reports.selectors.trend import Trend, get_trend
from stock.models import REASONS_BY_TYPE, Category, Item, MovementReason, MovementType, Product

BEST_SELLER_COUNT = 10

IS_STOCK_OUT = Q(type=MovementType.OUT)
MOVEMENT_MEASURES: Measures = {
    "in_quantity": Sum("quantity_delta", filter=Q(type=MovementType.IN), default=0),
    "out_quantity": Sum(-F("quantity_delta"), filter=IS_STOCK_OUT, default=0),
    "correction_quantity": Sum("quantity_delta", filter=Q(type=MovementType.CORRECTION), default=0),
}
OUT_REASON_MEASURES: Measures = {
    reason: Sum(-F("quantity_delta"), filter=Q(reason=reason) & IS_STOCK_OUT, default=0)
    for reason in REASONS_BY_TYPE[MovementType.OUT]
}
PRODUCT_MEASURES: Measures = {**MOVEMENT_MEASURES, **OUT_REASON_MEASURES}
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
        out_reasons=_sum_by_out_reason(rows),
        best_sellers=_select_best_sellers(rows),
    )


def _list_product_rows(scope: Scope, period: Period) -> list[Row]:
    """Return, by name, the products that had stock or movements in `period`."""
    closing_quantities = _get_closing_quantities(scope, period)
    figures_by_product = _aggregate_by_product(scope, period, PRODUCT_MEASURES)
    no_movements = dict.fromkeys(PRODUCT_MEASURES, 0)
    products = Product.objects.order_by(Lower("name"), "category", "unit")

    rows = []
    for product in products.values("id", "name", "category", "unit"):
        figures = figures_by_product.get(product["id"], no_movements)
        closing = closing_quantities.get(product["id"], 0)
        if closing or any(figures.values()):
            change = (
                figures["in_quantity"] - figures["out_quantity"] + figures["correction_quantity"]
            )
            quantities = {"opening_quantity": closing - change, "closing_quantity": closing}
            rows.append({**product, **figures, **quantities})
    return rows


def _get_closing_quantities(scope: Scope, period: Period) -> dict[UUID, int]:
    """Subtract later movements from the current quantity: a recent period has few of them."""
    items = Item.objects.filter(outlet_id__in=scope.outlet_ids)
    quantities = dict(items.values_list("product").annotate(Sum("quantity")))
    later_dates = DateRange(period.end_date + timedelta(days=1), date.max)
    later_changes = _aggregate_by_product(scope, later_dates, {"change": Sum("quantity_delta")})
    for product_id, figures in later_changes.items():
        quantities[product_id] -= figures["change"]
    return quantities


def _aggregate_by_product(
    scope: Scope, dates: DateRange, measures: Measures
) -> dict[UUID, Figures]:
    # Repeating the outlets on the item keeps the other outlets' items out of the join.
    movements = list_movements(scope, dates).filter(item__outlet_id__in=scope.outlet_ids)
    return aggregate_by(movements, "item__product", measures)


def _sum_by_category(rows: list[Row]) -> list[Row]:
    return [
        {"category": category, **sum_figures(category_rows, QUANTITY_NAMES)}
        for category in Category.values
        if (category_rows := [row for row in rows if row["category"] == category])
    ]


def _sum_by_out_reason(rows: list[Row]) -> list[Row]:
    quantities = Counter(sum_figures(rows, OUT_REASON_MEASURES))
    return [
        {"reason": reason, "out_quantity": quantity}
        for reason, quantity in quantities.most_common()
        if quantity > 0
    ]


def _select_best_sellers(rows: list[Row]) -> list[Row]:
    ranked_rows = heapq.nlargest(BEST_SELLER_COUNT, rows, key=itemgetter(MovementReason.SALE))
    return [
        {**row, "sold_quantity": row[MovementReason.SALE]}
        for row in ranked_rows
        if row[MovementReason.SALE] > 0
    ]
