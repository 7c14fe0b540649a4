"""Requests that several test modules send. The outlet defaults to the customer's first outlet."""


def register_customer(api, outlet, *, key=None, **fields):
    body = {"outletId": outlet.id, "phone": "012-3456789", "birthday": {"day": 14, "month": 3}}
    return api.post("/customers", body | fields, headers=build_headers(key))


def log_visit(api, customer, spend_sen, *, key=None, **fields):
    body = {"outletId": customer.first_outlet_id, "spendSen": spend_sen}
    return api.post(f"/customers/{customer.id}/visits", body | fields, headers=build_headers(key))


def create_visit(api, customer, spend_sen, **fields):
    """Log a visit and return its id."""
    return log_visit(api, customer, spend_sen, **fields).json()["visit"]["id"]


def void_visit(api, visit_id, *, key=None, **fields):
    return api.post(f"/visits/{visit_id}/void", fields, headers=build_headers(key))


def redeem_points(api, customer, points, *, key=None, **fields):
    body = {"outletId": customer.first_outlet_id, "type": "redeem", "points": points}
    return api.post(f"/customers/{customer.id}/points", body | fields, headers=build_headers(key))


def adjust_points(api, customer, points, *, reason="Goodwill"):
    return redeem_points(api, customer, points, type="adjust", reason=reason)


def reverse_entry(api, entry_id):
    return api.post(f"/points-entries/{entry_id}/reversal", {"reason": "Wrong customer"})


def get_customer(api, customer):
    return api.get(f"/customers/{customer.id}").json()


def list_entries(api, customer):
    return api.get(f"/customers/{customer.id}/points").json()["results"]


def get_ledger(api, customer):
    """Return (type, points, balanceAfter) of each entry, oldest first."""
    entries = reversed(list_entries(api, customer))
    return [(entry["type"], entry["points"], entry["balanceAfter"]) for entry in entries]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    return {field: errors[0]["code"] for field, errors in response.json()["details"].items()}


def build_headers(key):
    return {} if key is None else {"Idempotency-Key": str(key)}
