"""Activity and the two reports. The fake makes no comparison with the previous period."""

from collections.abc import Callable
from datetime import date, datetime

from flask import Blueprint

from core.business_time import BUSINESS_TIME_ZONE
from fake_server.accounts import authorize_outlet_query, select_by_outlet_query
from fake_server.store import Record, get_store, pick_fields, select_records, sum_field
from fake_server.validation import parse_choice_argument, parse_date_argument
from reports.periods import Period, PeriodUnit, get_period, list_buckets

BUCKET_ATTRIBUTE_BY_UNIT = {"day": "hour", "month": "day", "year": "month"}
BEST_SELLER_COUNT = 10

routes = Blueprint("reports", __name__)


@routes.get("/activity")
def get_activity() -> Record:
    day = get_period(PeriodUnit.DAY, parse_date_argument())
    totals = _count_activity(authorize_outlet_query(), day)
    return {"date": day.start_date.isoformat(), **totals, "outlets": _list_outlet_rows(day)}


@routes.get("/reports")
def get_report() -> Record:
    report_type = parse_choice_argument("type", ["stock", "visits"])
    unit = PeriodUnit(parse_choice_argument("period", PeriodUnit.values))
    period = get_period(unit, parse_date_argument())
    build_report = _build_stock_report if report_type == "stock" else _build_visit_report
    return build_report(period) | {
        "type": report_type,
        "period": unit.value,
        "startDate": period.start_date.isoformat(),
        "endDate": period.end_date.isoformat(),
        "comparison": None,
    }


def _build_visit_report(period: Period) -> Record:
    totals = _count_activity(authorize_outlet_query(), period)
    visit_count = totals["visitCount"]
    average = (totals["spendSen"] + visit_count // 2) // visit_count if visit_count else None
    return {
        "rows": _list_outlet_rows(period),
        "totals": totals,
        "series": _build_series(select_by_outlet_query(get_store().visits), period, _sum_visits),
        "averageSpendSen": average,
    }


def _list_outlet_rows(period: Period) -> list[Record]:
    return [
        {"outletId": outlet["id"], "name": outlet["name"], **_count_activity([outlet], period)}
        for outlet in authorize_outlet_query()
    ]


def _count_activity(outlets: list[Record], period: Period) -> Record:
    store = get_store()
    outlet_ids = {outlet["id"] for outlet in outlets}

    def select(records: list[Record], outlet_field: str = "outletId") -> list[Record]:
        return [row for row in _select_period(records, period) if row[outlet_field] in outlet_ids]

    visits = select(store.visits)
    earnings = select(select_records(store.entries, type="earn"))
    redemptions = select(select_records(store.entries, type="redeem"))
    return _sum_visits(visits) | {
        "visitorCount": _count_customers(visits),
        "crossOutletVisitCount": len(select_records(visits, crossOutlet=True)),
        "registrationCount": len(select(store.customers, "firstOutletId")),
        "earnCount": len(earnings),
        "earnCustomerCount": _count_customers(earnings),
        "pointsEarned": sum_field(earnings, "points"),
        "redeemCount": len(redemptions),
        "redeemCustomerCount": _count_customers(redemptions),
        "pointsRedeemed": -sum_field(redemptions, "points"),
    }


def _build_stock_report(period: Period) -> Record:
    movements = select_by_outlet_query(get_store().movements)
    items = {item["id"]: item for item in get_store().items}
    movements = [movement | {"item": items[movement["itemId"]]} for movement in movements]
    rows, sellers = [], []
    for group in _group_records(movements, lambda row: row["item"]["productId"]).values():
        product = pick_fields(group[0]["item"], "productId", "name", "category", "unit")
        quantities = _sum_quantities(group, period)
        if any(quantities.values()):
            rows.append(product | quantities)
        if sales := select_records(_select_period(group, period), reason="sale"):
            sellers.append(product | {"soldQuantity": sum_field(sales, "quantity")})

    by_category = _group_records(movements, lambda row: row["item"]["category"])
    stock_outs = select_records(_select_period(movements, period), type="out")
    return {
        "rows": sorted(rows, key=lambda row: row["name"].lower()),
        "totals": _sum_quantities(movements, period),
        "series": _build_series(movements, period, _sum_movements),
        "categories": [
            {"category": category, **_sum_quantities(group, period)}
            for category, group in by_category.items()
        ],
        "outReasons": [
            {"reason": reason, "outQuantity": sum_field(group, "quantity")}
            for reason, group in _group_records(stock_outs, lambda row: row["reason"]).items()
        ],
        "bestSellers": sorted(sellers, key=lambda row: -row["soldQuantity"])[:BEST_SELLER_COUNT],
    }


def _sum_quantities(movements: list[Record], period: Period) -> Record:
    earlier = [row for row in movements if row["localDate"] < period.start_date.isoformat()]
    current = _select_period(movements, period)
    return _sum_movements(current) | {
        "openingQuantity": sum_field(earlier, "quantityDelta"),
        "closingQuantity": sum_field(earlier + current, "quantityDelta"),
    }


def _sum_movements(movements: list[Record]) -> Record:
    return {
        "inQuantity": sum_field(select_records(movements, type="in"), "quantity"),
        "outQuantity": sum_field(select_records(movements, type="out"), "quantity"),
        "correctionQuantity": sum_field(
            select_records(movements, type="correction"), "quantityDelta"
        ),
    }


def _sum_visits(visits: list[Record]) -> Record:
    return {"visitCount": len(visits), "spendSen": sum_field(visits, "spendSen")}


def _count_customers(records: list[Record]) -> int:
    return len({record["customerId"] for record in records})


def _build_series(
    records: list[Record], period: Period, sum_records: Callable[[list[Record]], Record]
) -> list[Record]:
    def get_bucket(record: Record) -> object:
        local_time = datetime.fromisoformat(record["occurredAt"]).astimezone(BUSINESS_TIME_ZONE)
        return getattr(local_time, BUCKET_ATTRIBUTE_BY_UNIT[period.unit])

    groups = _group_records(_select_period(records, period), get_bucket)
    return [{"bucket": key, **sum_records(groups.get(key, []))} for key in list_buckets(period)]


def _select_period(records: list[Record], period: Period) -> list[Record]:
    return [record for record in records if date.fromisoformat(record["localDate"]) in period]


def _group_records(
    records: list[Record], get_key: Callable[[Record], object]
) -> dict[object, list[Record]]:
    groups: dict[object, list[Record]] = {}
    for record in records:
        groups.setdefault(get_key(record), []).append(record)
    return groups
