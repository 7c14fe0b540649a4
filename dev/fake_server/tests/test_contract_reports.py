import pytest

from fake_server.tests.client import get_error, pick_values


@pytest.fixture
def visits(worker_client, other_worker_client, customer_id):
    worker_client.log_visit(customer_id, 4590)
    worker_client.log_visit(customer_id, 50)
    worker_client.change_points(customer_id, "redeem", 20)
    other_worker_client.log_visit(customer_id, 1000)


@pytest.fixture
def stock_report(worker_client):
    item = worker_client.create_item(occurredAt="2026-02-20T10:00:00+08:00").json()
    worker_client.sell_stock(item["id"], 6)
    return worker_client.call("getReport", query={"type": "stock", "period": "month"}).json()


@pytest.mark.usefixtures("visits")
def test_activity_counts_the_day_at_the_worker_outlet(worker_client):
    activity = worker_client.call("getActivity").json()

    del activity["outlets"]
    assert activity == {
        "date": "2026-03-14",
        "visitCount": 2,
        "visitorCount": 1,
        "crossOutletVisitCount": 0,
        "spendSen": 4640,
        "registrationCount": 1,
        "earnCount": 1,
        "earnCustomerCount": 1,
        "pointsEarned": 45,
        "redeemCount": 1,
        "redeemCustomerCount": 1,
        "pointsRedeemed": 20,
    }


@pytest.mark.usefixtures("visits")
def test_day_visits_lists_the_newest_first(worker_client):
    visits = worker_client.list_values("listDayVisits", "customerName", "spendSen")

    assert visits == [("Aisyah", 50), ("Aisyah", 4590)]


@pytest.mark.usefixtures("visits")
def test_visit_report_has_a_row_per_outlet(admin_client):
    report = admin_client.call("getReport", query={"type": "visits", "period": "year"}).json()

    assert pick_values(report["rows"], "name", "visitCount", "spendSen") == [
        ("Bangsar", 2, 4640),
        ("Cheras", 1, 1000),
        ("Puchong", 0, 0),
    ]


def test_stock_report_opens_with_the_earlier_movements(stock_report):
    fields = ("name", "openingQuantity", "inQuantity", "outQuantity", "closingQuantity")

    assert pick_values(stock_report["rows"], *fields) == [("Milo", 10, 0, 6, 4)]


def test_stock_report_series_has_a_bucket_per_day(stock_report):
    series = pick_values(stock_report["series"], "bucket", "outQuantity")

    assert (len(series), series[13]) == (31, (14, 6))


def test_stock_report_ranks_sales(stock_report):
    assert pick_values(stock_report["bestSellers"], "name", "soldQuantity") == [("Milo", 6)]


@pytest.mark.parametrize("operation_id", ["getActivity", "getReport", "listDayVisits", "listItems"])
def test_worker_query_of_all_outlets_returns_403(worker_client, operation_id):
    query = {"outletId": "all", "type": "stock", "period": "day"}

    assert get_error(worker_client.call(operation_id, query=query)) == (403, "permission_denied")


def test_unknown_period_returns_400(worker_client):
    response = worker_client.call("getReport", query={"type": "stock", "period": "week"})

    assert get_error(response) == (400, "validation_error")
