import pytest

from customers.tests.factories import CustomerFactory
from reports.tests.reader import Reader, get_values, list_values
from reports.tests.recorder import DEFAULT_TIME, parse_local_time


@pytest.fixture(params=["activity", "report"])
def get_totals(request, reader):
    """Reads one day's totals from the activity, and again from the visit report."""
    if request.param == "activity":
        return reader.get_activity
    return lambda date="2027-01-15": reader.get_visit_report("day", date)["totals"]


def test_activity_counts_registrations_and_visits(bangsar, reader):
    first = bangsar.register_customer(at=DEFAULT_TIME)
    second = bangsar.register_customer(at=DEFAULT_TIME)
    bangsar.log_visit(first, 4590)
    bangsar.log_visit(first, 1000)
    bangsar.log_visit(second, 2000)
    bangsar.redeem_points(first, 20)
    bangsar.redeem_points(first, 5)

    activity = reader.get_activity()

    figures = {
        "visitCount": 3,
        "visitorCount": 2,
        "crossOutletVisitCount": 0,
        "registrationCount": 2,
        "spendSen": 7590,
        "earnCount": 3,
        "earnCustomerCount": 2,
        "pointsEarned": 75,
        "redeemCount": 2,
        "redeemCustomerCount": 1,
        "pointsRedeemed": 25,
    }
    outlet_row = {"outletId": bangsar.outlet_id, "name": "Bangsar", **figures}
    assert activity == {"date": "2027-01-15", **figures, "outlets": [outlet_row]}


def test_activity_defaults_to_the_local_today(admin):
    activity = Reader(admin, now="2027-01-31T16:00:00Z").get_json("/activity")

    assert activity["date"] == "2027-02-01"


def test_day_ends_at_local_midnight(bangsar, get_totals):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer, 1000, at="2027-01-31T15:59:59Z")
    bangsar.log_visit(customer, 2000, at="2027-01-31T16:00:00Z")

    assert get_totals("2027-01-31")["spendSen"] == 1000
    assert get_totals("2027-02-01")["spendSen"] == 2000


def test_redemptions_do_not_multiply_visit_totals(bangsar, get_totals):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer, 1000)
    bangsar.log_visit(customer, 2000)
    bangsar.redeem_points(customer, 5)
    bangsar.redeem_points(customer, 7)

    totals = get_totals()

    assert get_values(totals, "visitorCount", "visitCount", "spendSen") == (1, 2, 3000)


def test_corrected_visit_counts_once_with_the_right_amount(bangsar, get_totals):
    visit = bangsar.log_visit(bangsar.register_customer(), 45900)
    bangsar.void_visit(visit, correctedSpendSen=4590, at="2027-01-20 10:00")

    totals = get_totals()

    assert get_values(totals, "visitCount", "spendSen", "pointsEarned") == (1, 4590, 45)


def test_customer_with_only_a_voided_visit_is_no_visitor(bangsar, get_totals):
    bangsar.void_visit(bangsar.log_visit(bangsar.register_customer()))

    assert get_totals()["visitorCount"] == 0


def test_imported_customer_is_no_registration(outlet, get_totals):
    occurred_at = parse_local_time(DEFAULT_TIME)
    CustomerFactory(first_outlet=outlet, is_imported=True, occurred_at=occurred_at)

    assert get_totals()["registrationCount"] == 0


def test_anonymized_customer_still_counts(bangsar, get_totals):
    customer = bangsar.register_customer(at=DEFAULT_TIME)
    bangsar.log_visit(customer, 1000)
    bangsar.send("delete", f"/customers/{customer}")

    totals = get_totals()

    assert get_values(totals, "visitorCount", "registrationCount", "spendSen") == (1, 1, 1000)


def test_customer_at_two_outlets_is_one_visitor_in_the_total(bangsar, cheras, get_totals):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer)
    cheras.log_visit(customer)

    assert get_values(get_totals(), "visitorCount", "visitCount") == (1, 2)


def test_visit_away_from_the_first_outlet_is_cross_outlet(bangsar, cheras, reader):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer)
    cheras.log_visit(customer)

    rows = reader.get_visit_report()["rows"]

    assert list_values(rows, "name", "visitorCount", "crossOutletVisitCount") == [
        ("Bangsar", 1, 0),
        ("Cheras", 1, 1),
    ]


def test_visit_that_earns_no_points_is_no_earn_event(bangsar, reader):
    bangsar.log_visit(bangsar.register_customer(), 99)

    activity = reader.get_activity()

    assert get_values(activity, "visitCount", "earnCount", "earnCustomerCount") == (1, 0, 0)


def test_reversed_redemption_is_no_redeem_event(bangsar, reader):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer, 5000)
    bangsar.reverse_entry(bangsar.redeem_points(customer, 20), at="2027-01-20 10:00")

    activity = reader.get_activity()

    assert get_values(activity, "redeemCount", "redeemCustomerCount", "pointsRedeemed") == (0, 0, 0)


def test_adjustments_are_neither_earned_nor_redeemed(bangsar, get_totals):
    customer = bangsar.register_customer()
    bangsar.adjust_points(customer, 50)
    bangsar.adjust_points(customer, -20)

    assert get_values(get_totals(), "pointsEarned", "pointsRedeemed") == (0, 0)


def test_deactivated_outlet_appears_only_in_periods_with_figures(bangsar, cheras, reader):
    cheras.log_visit(cheras.register_customer())
    cheras.send("patch", f"/outlets/{cheras.outlet_id}", {"active": False}, "2027-01-20 10:00")

    january = reader.get_visit_report(date="2027-01-01")
    february = reader.get_visit_report(date="2027-02-01")

    assert list_values(january["rows"], "name") == [("Bangsar",), ("Cheras",)]
    assert list_values(february["rows"], "name") == [("Bangsar",)]


def test_average_spend_rounds_half_a_sen_up(bangsar, reader):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer, 1000)
    bangsar.log_visit(customer, 1001)

    assert reader.get_visit_report()["averageSpendSen"] == 1001


def test_empty_period_has_zero_totals_and_no_average(outlet, reader):
    report = reader.get_visit_report()

    assert set(report["totals"].values()) == {0}
    assert report["averageSpendSen"] is None


@pytest.mark.parametrize(
    ("period", "expected_bucket_count", "expected_points"),
    [
        ("day", 24, [(0, 1, 1000), (23, 1, 2000)]),
        ("month", 31, [(15, 2, 3000), (31, 1, 4000)]),
        ("year", 12, [(1, 3, 7000), (2, 1, 8000)]),
    ],
)
def test_series_has_every_bucket_of_the_period(
    bangsar, reader, period, expected_bucket_count, expected_points
):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer, 500, at="2026-12-15 12:00")
    bangsar.log_visit(customer, 1000, at="2027-01-15 00:00")
    bangsar.log_visit(customer, 2000, at="2027-01-15 23:59")
    bangsar.log_visit(customer, 4000, at="2027-01-31 23:59")
    bangsar.log_visit(customer, 8000, at="2027-02-01 00:00")

    series = reader.get_visit_report(period)["series"]

    points = list_values(series, "bucket", "visitCount", "spendSen")
    assert len(points) == expected_bucket_count
    assert [point for point in points if point[1:] != (0, 0)] == expected_points


def test_unfinished_month_is_compared_with_the_same_days_of_the_previous(bangsar, reader):
    customer = bangsar.register_customer()
    bangsar.log_visit(customer, 1000, at="2027-01-10 23:00")
    bangsar.log_visit(customer, 2000, at="2027-01-11 01:00")
    bangsar.log_visit(customer, 4000, at="2027-02-03 12:00")

    comparison = reader.get_visit_report(date="2027-02-10")["comparison"]

    names = ("startDate", "endDate", "visitCount", "spendSen")
    assert comparison["isUnfinished"] is True
    assert get_values(comparison["current"], *names) == ("2027-02-01", "2027-02-10", 1, 4000)
    assert get_values(comparison["previous"], *names) == ("2027-01-01", "2027-01-10", 1, 1000)
