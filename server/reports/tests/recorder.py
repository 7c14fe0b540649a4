"""Creates the tests' data through the write endpoints."""

from datetime import datetime
from itertools import count

import time_machine
from rest_framework.test import APIClient

from core.business_time import BUSINESS_TIME_ZONE

DEFAULT_TIME = "2027-01-15 12:00"


def parse_local_time(text):
    moment = datetime.fromisoformat(text)
    return moment if moment.tzinfo else moment.replace(tzinfo=BUSINESS_TIME_ZONE)


class Recorder:
    """Writes as `staff` at `outlet`. Each write is sent with the clock at `at`, a local time."""

    phone_suffixes = count()

    def __init__(self, staff, outlet):
        self.outlet_id = str(outlet.id)
        # A token would expire as the clock moves between months.
        self.api = APIClient()
        self.api.force_authenticate(staff)

    def send(self, method, path, body=None, at=DEFAULT_TIME):
        with time_machine.travel(parse_local_time(at), tick=False):
            response = getattr(self.api, method)(path, body)
        assert response.status_code < 300, response.content
        return response.data

    def add_item(self, name="Lager", quantity=0, category="beer", at="2026-06-01 09:00"):
        body = {"name": name, "category": category, "unit": "can", "openingQuantity": quantity}
        return self.send("post", "/items", {"outletId": self.outlet_id, **body}, at)["id"]

    def record_movement(self, item_id, at, **body):
        return self.send("post", f"/items/{item_id}/movements", body, at)["movement"]

    def record_stock_in(self, item_id, quantity, at=DEFAULT_TIME):
        return self.record_movement(item_id, at, type="in", reason="delivery", quantity=quantity)

    def record_stock_out(self, item_id, quantity, reason="sale", at=DEFAULT_TIME, **body):
        body = {"type": "out", "reason": reason, "quantity": quantity, **body}
        return self.record_movement(item_id, at, **body)

    def record_count(self, item_id, quantity, at=DEFAULT_TIME):
        body = {"type": "correction", "reason": "count", "countedQuantity": quantity}
        return self.record_movement(item_id, at, **body)

    def reverse_movement(self, movement, at=DEFAULT_TIME):
        self.send("post", f"/movements/{movement['id']}/reversal", {"note": "Mistake"}, at)

    def send_transfer(self, item_id, quantity, destination, at=DEFAULT_TIME):
        body = {
            "fromOutletId": self.outlet_id,
            "toOutletId": destination.outlet_id,
            "lines": [{"itemId": item_id, "quantity": quantity}],
        }
        return self.send("post", "/transfers", body, at)

    def receive_transfer(self, transfer, quantity, at=DEFAULT_TIME):
        lines = [{"id": line["id"], "receivedQuantity": quantity} for line in transfer["lines"]]
        self.send("post", f"/transfers/{transfer['id']}/receive", {"lines": lines}, at)

    def cancel_transfer(self, transfer, at=DEFAULT_TIME):
        self.send("post", f"/transfers/{transfer['id']}/cancel", at=at)

    def register_customer(self, name=None, at="2025-06-01 09:00"):
        body = {
            "outletId": self.outlet_id,
            "phone": f"+60123{next(self.phone_suffixes) + 400_000}",
            "name": name,
            "birthday": {"day": 14, "month": 3},
        }
        return self.send("post", "/customers", body, at)["id"]

    def log_visit(self, customer_id, spend_sen=1000, at=DEFAULT_TIME):
        body = {"outletId": self.outlet_id, "spendSen": spend_sen}
        return self.send("post", f"/customers/{customer_id}/visits", body, at)["visit"]

    def void_visit(self, visit, at=DEFAULT_TIME, **body):
        self.send("post", f"/visits/{visit['id']}/void", {"reason": "Mistake", **body}, at)

    def redeem_points(self, customer_id, points, at=DEFAULT_TIME):
        return self.record_entry(customer_id, at, type="redeem", points=points)

    def adjust_points(self, customer_id, points, at=DEFAULT_TIME):
        return self.record_entry(customer_id, at, type="adjust", points=points, reason="Goodwill")

    def record_entry(self, customer_id, at, **body):
        body = {"outletId": self.outlet_id, **body}
        return self.send("post", f"/customers/{customer_id}/points", body, at)["entry"]

    def reverse_entry(self, entry, at=DEFAULT_TIME):
        self.send("post", f"/points-entries/{entry['id']}/reversal", {"reason": "Mistake"}, at)
