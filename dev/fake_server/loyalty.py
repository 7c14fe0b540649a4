"""Visits and points."""

from flask import Blueprint

from core.errors import ConflictError, ErrorCode
from fake_server.accounts import authorize_outlet, get_staff, require_admin, select_by_outlet_query
from fake_server.store import (
    SETTINGS,
    Record,
    build_page,
    create_id,
    get_record,
    get_store,
    select_records,
)
from fake_server.validation import FieldError, parse_body, parse_date_argument, parse_occurred_at
from fake_server.writes import WriteResponse, apply_once, build_history_fields

routes = Blueprint("loyalty", __name__)


@routes.post("/customers/<customer_id>/visits")
def log_visit(customer_id: str) -> WriteResponse:
    body = parse_body("VisitCreateRequest")
    history = _authorize_write(customer_id, body)
    customer = get_record(get_store().customers, customer_id)

    def write() -> WriteResponse:
        points = body["spendSen"] * SETTINGS["pointsPerRinggit"] // 100
        visit = history | {
            "spendSen": body["spendSen"],
            "pointsEarned": points,
            "crossOutlet": body["outletId"] != customer["firstOutletId"],
            "visitedAt": history["occurredAt"],
            "voidedAt": None,
            "voidReason": None,
        }
        get_store().visits.append(visit)
        if points > 0:
            link = {"id": create_id(), "visitId": visit["id"], "spendSen": visit["spendSen"]}
            _add_entry(customer, history | link | {"type": "earn", "points": points})
        return {"visit": visit, "pointsBalance": customer["pointsBalance"]}, 201

    return apply_once(write)


@routes.post("/customers/<customer_id>/points")
def create_points_entry(customer_id: str) -> WriteResponse:
    body = parse_body("PointsEntryCreateRequest")
    history = _authorize_write(customer_id, body)
    points = body["points"] if body["type"] == "adjust" else -body["points"]
    if body["type"] == "adjust":
        require_admin()
        if not body.get("reason"):
            raise FieldError("reason", "Required for an adjustment.", code="required")
    if points == 0 or (body["type"] == "redeem" and points > 0):
        raise FieldError("points", "Must be positive for a redemption, and never 0.")
    customer = get_record(get_store().customers, customer_id)

    def write() -> WriteResponse:
        fields = {"type": body["type"], "points": points, "reason": body.get("reason") or None}
        entry = _add_entry(customer, history | fields)
        return {"entry": entry, "pointsBalance": customer["pointsBalance"]}, 201

    return apply_once(write)


@routes.get("/customers/<customer_id>/visits")
def list_customer_visits(customer_id: str) -> Record:
    return _build_history_page(get_store().visits, customer_id)


@routes.get("/customers/<customer_id>/points")
def list_points_entries(customer_id: str) -> Record:
    return _build_history_page(get_store().entries, customer_id)


@routes.get("/visits")
def list_day_visits() -> Record:
    visits = select_by_outlet_query(get_store().visits)
    results = []
    for visit in reversed(select_records(visits, localDate=parse_date_argument().isoformat())):
        customer = get_record(get_store().customers, visit["customerId"])
        results.append(
            visit | {"customerName": customer["name"], "customerPhone": customer["phone"]}
        )
    return build_page(results)


def _authorize_write(customer_id: str, body: Record) -> Record:
    """Check the caller's outlet, and return the fields that a visit and an entry share."""
    authorize_outlet(body["outletId"])
    fields = build_history_fields(get_staff(), body["outletId"], parse_occurred_at(body))
    return fields | {"customerId": customer_id}


def _add_entry(customer: Record, fields: Record) -> Record:
    available = customer["pointsBalance"]
    if available + fields["points"] < 0:
        message = f"Only {available} points available"
        raise ConflictError(ErrorCode.INSUFFICIENT_POINTS, message, {"available": available})
    customer["pointsBalance"] += fields["points"]
    defaults = dict.fromkeys(("visitId", "spendSen", "reason", "reversalOfId", "reversedById"))
    entry = defaults | fields | {"balanceAfter": customer["pointsBalance"]}
    get_store().entries.append(entry)
    return entry


def _build_history_page(records: list[Record], customer_id: str) -> Record:
    customer = get_record(get_store().customers, customer_id)
    return build_page(select_records(records, customerId=customer["id"])[::-1])
