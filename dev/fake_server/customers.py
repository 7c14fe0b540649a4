from datetime import datetime

from flask import Blueprint, request

from core.business_time import get_local_today, to_local_date
from customers.birthdays import Birthday, find_birthday_error
from customers.phones import normalize_phone
from fake_server.accounts import authorize_outlet, get_staff
from fake_server.store import (
    Record,
    build_page,
    create_id,
    format_now,
    get_record,
    get_store,
    select_records,
    sum_field,
)
from fake_server.validation import FieldError, parse_body, parse_occurred_at
from fake_server.writes import WriteResponse, apply_once

routes = Blueprint("customers", __name__)


@routes.post("/customers")
def register_customer() -> WriteResponse:
    body = parse_body("CustomerCreateRequest")
    phone = normalize_phone(body["phone"])
    if phone is None:
        raise FieldError("phone", "Not a valid phone number.", code="invalid_phone")
    birthday = {name: body["birthday"].get(name) for name in ("day", "month", "year")}
    if error_code := find_birthday_error(Birthday(**birthday)):
        raise FieldError("birthday", "Not a valid birthday.", code=error_code)
    occurred_at = parse_occurred_at(body)
    authorize_outlet(body["outletId"])

    def write() -> WriteResponse:
        if existing := select_records(get_store().customers, phone=phone):
            return get_customer(existing[0]["id"]), 200
        customer = {
            "id": body.get("id") or create_id(),
            "phone": phone,
            "name": body.get("name") or None,
            "birthday": birthday,
            "birthMonth": birthday["month"],
            "firstOutletId": body["outletId"],
            "pointsBalance": 0,
            "marketingOptOut": False,
            "registeredAt": occurred_at.isoformat(),
            "localDate": to_local_date(occurred_at).isoformat(),
            "createdAt": format_now(),
            "createdBy": get_staff()["id"],
        }
        get_store().customers.append(customer)
        return get_customer(customer["id"]), 201

    return apply_once(write)


@routes.get("/customers/<customer_id>")
def get_customer(customer_id: str) -> Record:
    store = get_store()
    visits = select_records(store.visits, customerId=customer_id)
    has_history = visits or select_records(store.entries, customerId=customer_id)
    return get_record(store.customers, customer_id) | {
        "crossOutlet": any(visit["crossOutlet"] for visit in visits),
        "visitCount": len(visits),
        "totalSpendSen": sum_field(visits, "spendSen"),
        "lastVisitAt": max((visit["visitedAt"] for visit in visits), default=None),
        "deletionMode": "anonymize" if has_history else "remove",
    }


@routes.post("/customers/search")
def search_customers() -> Record:
    query = parse_body("CustomerSearchRequest").get("query", "").lower()
    digits = "".join(filter(str.isdigit, query))
    field, terms = ("phone", [digits]) if digits else ("name", query.split())
    matches = [
        customer
        for customer in get_store().customers
        if all(term in (customer[field] or "").lower() for term in terms)
    ]
    return build_page(sorted(matches, key=_get_last_active_time, reverse=True))


@routes.get("/customers/directory")
def get_directory() -> Record:
    rows = [
        [
            *(customer[name] for name in ("id", "phone", "name")),
            *(customer["birthday"][name] for name in ("day", "month", "year")),
            *(customer[name] for name in ("firstOutletId", "pointsBalance", "marketingOptOut")),
            int(_get_last_active_time(customer).timestamp()),
        ]
        for customer in get_store().customers
    ]
    return {"isFull": True, "rows": rows, "deletedIds": [], "cursor": "full"}


@routes.get("/birthdays")
def list_birthdays() -> Record:
    month = request.args.get("month", get_local_today().month, type=int)
    customers = select_records(get_store().customers, birthMonth=month)
    if outlet_id := request.args.get("outletId"):
        customers = select_records(customers, firstOutletId=authorize_outlet(outlet_id)["id"])
    from_day = request.args.get("fromDay", 1, type=int)
    results = [customer for customer in customers if customer["birthday"]["day"] >= from_day]
    results.sort(key=lambda customer: customer["birthday"]["day"])
    return build_page(results) | {"totalCount": len(customers)}


def _get_last_active_time(customer: Record) -> datetime:
    last_visit_at = get_customer(customer["id"])["lastVisitAt"]
    return datetime.fromisoformat(last_visit_at or customer["registeredAt"])
