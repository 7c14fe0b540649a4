"""Reads the report endpoints in tests."""

import time_machine
from rest_framework.test import APIClient

from reports.tests.recorder import parse_local_time


class Reader:
    """Reads as `staff`, with the clock at `now`, a local time."""

    def __init__(self, staff, now="2027-02-10 12:00"):
        self.now = parse_local_time(now)
        self.api = APIClient()
        self.api.force_authenticate(staff)

    def get_json(self, path, **query):
        with time_machine.travel(self.now, tick=False):
            response = self.api.get(path, query)
        assert response.status_code == 200, response.content
        return response.json()

    def get_activity(self, date="2027-01-15", **query):
        return self.get_json("/activity", date=date, **query)

    def get_stock_report(self, period="month", date="2027-01-15", **query):
        return self.get_json("/reports", type="stock", period=period, date=date, **query)

    def get_visit_report(self, period="month", date="2027-01-15", **query):
        return self.get_json("/reports", type="visits", period=period, date=date, **query)

    def get_insights(self, period="month", date="2027-01-15", **query):
        return self.get_json("/reports/insights", period=period, date=date, **query)


def get_values(row, *names):
    return tuple(row[name] for name in names)


def list_values(rows, *names):
    return [get_values(row, *names) for row in rows]
