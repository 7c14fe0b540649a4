"""Seeded property tests: reports of any history agree with each other."""

import random
from datetime import timedelta
from itertools import pairwise

import pytest

from reports.tests.recorder import parse_local_time

WRITE_COUNT = 25
# The histories span two month ends and a year end, and are sent out of order after the last.
DATES = ["2026-11-30", "2026-12-01", "2026-12-15", "2026-12-31", "2027-01-01"]
SYNC_TIME = "2027-01-02 12:00"
FIGURE_NAMES = {
    "stock": ["inQuantity", "outQuantity", "correctionQuantity"],
    "visits": ["visitCount", "spendSen", "pointsEarned", "pointsRedeemed"],
}


def write_stock_record(generator, recorder, item, occurred_at):
    movement_type = generator.choice(["in", "out", "correction"])
    if movement_type == "correction":
        body = {"reason": "count", "countedQuantity": generator.randint(900, 1100)}
    else:
        body = {"reason": "other", "quantity": generator.randint(1, 20)}
    movement = recorder.record_movement(
        item, SYNC_TIME, type=movement_type, occurredAt=occurred_at, **body
    )
    if movement_type != "correction" and generator.random() < 0.3:
        recorder.reverse_movement(movement, at=SYNC_TIME)


def write_customer_records(generator, recorder, customer, occurred_at):
    body = {"outletId": recorder.outlet_id, "occurredAt": occurred_at}
    visit_body = {**body, "spendSen": generator.randint(1, 9000)}
    visit = recorder.send("post", f"/customers/{customer}/visits", visit_body, SYNC_TIME)["visit"]
    if generator.random() < 0.3:
        recorder.void_visit(visit, at=SYNC_TIME, correctedSpendSen=generator.choice([None, 500]))
    if generator.random() < 0.5:
        points = generator.randint(1, 20)
        entry = recorder.record_entry(customer, SYNC_TIME, type="redeem", points=points, **body)
        if generator.random() < 0.3:
            recorder.reverse_entry(entry, at=SYNC_TIME)


def create_history(report_type, seed, recorders):
    generator = random.Random(seed)
    if report_type == "stock":
        write = write_stock_record
        targets = [(each, each.add_item(name, 1000)) for each in recorders for name in "AB"]
    else:
        write = write_customer_records
        customers = [each.register_customer() for each in recorders]
        for customer in customers:
            recorders[0].adjust_points(customer, 1000, at="2026-06-01 09:00")
        targets = [(each, customer) for each in recorders for customer in customers]

    for _ in range(WRITE_COUNT):
        offset = timedelta(seconds=generator.choice([0, 86_399, generator.randrange(86_400)]))
        occurred_at = parse_local_time(generator.choice(DATES)) + offset
        write(generator, *generator.choice(targets), occurred_at.isoformat())


@pytest.fixture(params=[1, 2])
def get_report(request, report_type, bangsar, cheras, reader):
    create_history(report_type, request.param, [bangsar, cheras])
    return lambda period, date, **query: reader.get_json(
        "/reports", type=report_type, period=period, date=date, **query
    )


def sum_totals(reports):
    names = FIGURE_NAMES[reports[0]["type"]]
    totals = {name: sum(report["totals"][name] for report in reports) for name in names}
    assert all(totals.values()), "The history must exercise every figure."
    return totals


@pytest.mark.parametrize("report_type", FIGURE_NAMES)
class TestSums:
    def test_days_sum_to_the_month(self, get_report):
        days = [get_report("day", f"2026-12-{day:02}") for day in range(1, 32)]

        assert sum_totals(days) == sum_totals([get_report("month", "2026-12-01")])

    def test_months_sum_to_the_year(self, get_report):
        months = [get_report("month", f"2026-{month:02}-01") for month in range(1, 13)]

        assert sum_totals(months) == sum_totals([get_report("year", "2026-01-01")])

    def test_outlets_sum_to_all_outlets(self, get_report, outlet, other_outlet):
        outlets = [
            get_report("year", "2026-01-01", outletId=each.id) for each in (outlet, other_outlet)
        ]

        assert sum_totals(outlets) == sum_totals([get_report("year", "2026-01-01")])

    def test_series_sums_to_the_totals(self, get_report):
        for period in ("day", "month", "year"):
            report = get_report(period, "2026-12-31")

            for name in report["series"][0].keys() - {"bucket"}:
                assert sum(point[name] for point in report["series"]) == report["totals"][name]


@pytest.mark.parametrize("report_type", ["stock"])
@pytest.mark.parametrize(
    ("period", "dates"),
    [
        ("day", ["2026-12-30", "2026-12-31", "2027-01-01", "2027-01-02"]),
        ("month", ["2026-10-01", "2026-11-01", "2026-12-01", "2027-01-01"]),
        ("year", ["2026-01-01", "2027-01-01"]),
    ],
)
def test_each_closing_quantity_is_the_next_opening(get_report, period, dates):
    reports = [get_report(period, date) for date in dates]

    for earlier, later in pairwise(reports):
        closing = {row["name"]: row["closingQuantity"] for row in earlier["rows"]}
        assert {row["name"]: row["openingQuantity"] for row in later["rows"]} == closing
        assert list(closing) == ["A", "B"]
