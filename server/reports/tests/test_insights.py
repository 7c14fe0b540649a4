import pytest

from accounts.tests.factories import WorkerFactory
from reports.tests.reader import Reader, get_values, list_values
from reports.tests.recorder import Recorder


def create_regular(recorder, last_visit_at, visit_count=3):
    customer = recorder.register_customer("Aisyah")
    for _ in range(visit_count):
        recorder.log_visit(customer, 1000, at=last_visit_at)
    return customer


@pytest.mark.parametrize(
    ("other_visit_at", "expected_count"),
    [("2026-12-31 23:59", 1), ("2027-01-20 12:00", 1), ("2027-02-01 00:00", 0)],
)
def test_visitor_is_returning_with_a_second_visit_by_the_end_of_the_period(
    bangsar, reader, other_visit_at, expected_count
):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer)
    bangsar.log_visit(customer, at=other_visit_at)

    insights = reader.get_insights()

    assert get_values(insights, "visitorCount", "returningVisitorCount") == (1, expected_count)


def test_voided_earlier_visit_makes_no_returning_visitor(bangsar, reader):
    customer = bangsar.register_customer()
    bangsar.void_visit(bangsar.log_visit(customer, at="2026-12-10 12:00"))
    bangsar.log_visit(customer)

    assert reader.get_insights()["returningVisitorCount"] == 0


def test_top_customers_are_ranked_by_spend_in_the_period(bangsar, reader):
    aisyah, daniel = bangsar.register_customer("Aisyah"), bangsar.register_customer("Daniel")
    bangsar.log_visit(aisyah, 2500)
    bangsar.log_visit(aisyah, 9000, at="2027-02-02 12:00")
    bangsar.log_visit(daniel, 1000)
    bangsar.log_visit(daniel, 2000)

    customers = reader.get_insights()["topCustomers"]

    assert list_values(customers, "name", "visitCount", "spendSen", "lastVisitDate") == [
        ("Daniel", 2, 3000, "2027-01-15"),
        ("Aisyah", 1, 2500, "2027-02-02"),
    ]


def test_anonymized_customer_is_counted_but_never_listed(bangsar, reader):
    customer = create_regular(bangsar, "2026-11-01 12:00")
    bangsar.send("delete", f"/customers/{customer}")

    insights = reader.get_insights(date="2026-11-01")

    assert get_values(insights, "visitorCount", "topCustomers", "lapsedRegulars") == (1, [], [])


@pytest.mark.parametrize(
    ("last_visit_at", "visit_count", "expected_count"),
    [
        ("2026-12-12 23:59", 3, 1),
        ("2026-12-13 00:00", 3, 0),
        ("2026-12-12 23:59", 2, 0),
        ("2026-02-09 12:00", 3, 0),
    ],
    ids=["60_days_ago", "59_days_ago", "too_few_visits", "over_a_year_ago"],
)
def test_regular_lapses_after_60_days(bangsar, reader, last_visit_at, visit_count, expected_count):
    create_regular(bangsar, last_visit_at, visit_count)

    assert len(reader.get_insights()["lapsedRegulars"]) == expected_count


def test_regular_seen_at_another_outlet_has_not_lapsed(bangsar, cheras, reader):
    customer = create_regular(bangsar, "2026-11-01 12:00")
    cheras.log_visit(customer, at="2026-12-13 00:00")

    assert reader.get_insights(outletId=bangsar.outlet_id)["lapsedRegulars"] == []


def test_points_outstanding_sum_all_balances(bangsar, cheras, reader):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer, 5000)
    bangsar.redeem_points(customer, 20)
    cheras.log_visit(cheras.register_customer(), 700)

    assert reader.get_insights()["pointsOutstanding"] == 37


def test_staff_rows_attribute_each_write_to_its_author(outlet, bangsar, reader):
    farid = Recorder(WorkerFactory(outlet=outlet, display_name="Farid"), outlet)
    customer = farid.register_customer()
    farid.log_visit(customer, 9000)
    farid.redeem_points(customer, 20)
    farid.record_count(farid.add_item("Lager", 10), 7)
    bangsar.void_visit(farid.log_visit(customer, 1500))
    bangsar.adjust_points(customer, -5)

    rows = reader.get_insights()["staff"]

    assert list_values(rows, "name") == [("Admin",), ("Farid",)]
    assert list_values(rows, "redeemCount", "pointsRedeemed") == [(0, 0), (1, 20)]
    assert list_values(rows, "voidCount", "voidedSpendSen") == [(1, 1500), (0, 0)]
    assert list_values(rows, "adjustmentCount", "pointsAdjusted") == [(1, -5), (0, 0)]
    assert list_values(rows, "correctionCount", "correctionQuantity") == [(0, 0), (1, -3)]


def test_reversed_entries_give_no_staff_row(bangsar, reader):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer, 9000)
    bangsar.reverse_entry(bangsar.redeem_points(customer, 20))
    bangsar.reverse_entry(bangsar.adjust_points(customer, 5))

    assert reader.get_insights()["staff"] == []


def test_worker_gets_neither_points_outstanding_nor_staff_rows(worker):
    insights = Reader(worker).get_insights()

    assert get_values(insights, "pointsOutstanding", "staff") == (None, None)


def test_count_that_a_late_sale_explains_is_no_staff_correction(bangsar, reader):
    item = bangsar.add_item("Lager", 10)
    bangsar.record_count(item, 8, at="2027-01-15 15:00")
    bangsar.record_stock_out(item, 2, at="2027-01-15 16:00", occurredAt="2027-01-15T14:00+08:00")

    assert reader.get_insights()["staff"] == []


def test_difference_left_by_a_late_sale_belongs_to_the_count_author(outlet, bangsar, reader):
    farid = Recorder(WorkerFactory(outlet=outlet, display_name="Farid"), outlet)
    item = bangsar.add_item("Lager", 10)
    farid.record_count(item, 5, at="2027-01-15 15:00")
    bangsar.record_stock_out(item, 2, at="2027-01-15 16:00", occurredAt="2027-01-15T14:00+08:00")

    rows = reader.get_insights()["staff"]

    assert list_values(rows, "name", "correctionCount", "correctionQuantity") == [("Farid", 1, -3)]


def test_equal_differences_of_two_counts_are_two_corrections(bangsar, reader):
    bangsar.record_count(bangsar.add_item("Lager", 10), 9)
    bangsar.record_count(bangsar.add_item("Stout", 10), 9)

    rows = reader.get_insights()["staff"]

    assert list_values(rows, "correctionCount", "correctionQuantity") == [(2, -2)]
