"""Calls to either server. Each response is checked against the OpenAPI file."""

from dataclasses import dataclass

from fake_server.store import LOGINS
from tests.api_schema import create_case, send_case


@dataclass
class Client:
    application: object
    token: str | None = None
    outlet_id: str | None = None

    def call(self, operation_id, body=None, *, query=None, key=None, **path):
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if key is not None:
            headers["Idempotency-Key"] = key
        case = create_case(operation_id, path=path, query=query, body=body)
        return send_case(case, self.application, headers)

    def list_values(self, operation_id, *fields, **arguments):
        """Return a tuple of `fields` for each result of a list operation."""
        return pick_values(self.call(operation_id, **arguments).json()["results"], *fields)

    def create_item(self, **fields):
        body = {"name": "Milo", "category": "drinks", "unit": "can", "openingQuantity": 10}
        return self.call("createItem", body | {"outletId": self.outlet_id} | fields)

    def sell_stock(self, item_id, quantity, *, key=None, **fields):
        body = {"type": "out", "reason": "sale", "quantity": quantity}
        return self.call("createMovement", body | fields, itemId=item_id, key=key)

    def register_customer(self, *, key=None, **fields):
        body = {"phone": "012-3456789", "name": "Aisyah", "birthday": {"day": 14, "month": 3}}
        return self.call("registerCustomer", body | {"outletId": self.outlet_id} | fields, key=key)

    def log_visit(self, customer_id, spend_sen, *, key=None, **fields):
        body = {"outletId": self.outlet_id, "spendSen": spend_sen}
        return self.call("logVisit", body | fields, customerId=customer_id, key=key)

    def change_points(self, customer_id, entry_type, points, **fields):
        body = {"outletId": self.outlet_id, "type": entry_type, "points": points}
        return self.call("createPointsEntry", body | fields, customerId=customer_id)


def sign_in(application, email):
    body = {"email": email, "password": LOGINS["password"]}
    session = Client(application).call("login", body).json()
    return Client(application, session["token"], session["profile"]["outletId"])


def pick_values(records, *fields):
    return [tuple(record[field] for field in fields) for record in records]


def get_error(response):
    return response.status_code, response.json()["code"]
