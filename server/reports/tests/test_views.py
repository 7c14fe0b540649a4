from uuid import uuid4

import pytest

from reports.tests.reader import Reader, list_values

URLS = [
    "/activity?",
    "/reports?type=stock&period=year&",
    "/reports?type=visits&period=year&",
    "/reports/insights?period=year&",
]


@pytest.fixture
def create_data_at_both_outlets(bangsar, cheras):
    for recorder, amount in ((bangsar, 1), (cheras, 2)):
        customer = recorder.register_customer()
        recorder.log_visit(customer, amount * 1000)
        recorder.redeem_points(customer, amount)
        recorder.record_stock_out(recorder.add_item("Lager", amount * 10), amount)


@pytest.mark.usefixtures("create_data_at_both_outlets")
def test_worker_reads_only_their_own_outlet(worker):
    reader = Reader(worker)

    assert list_values(reader.get_activity()["outlets"], "name", "spendSen") == [("Bangsar", 1000)]
    assert list_values(reader.get_visit_report()["rows"], "name") == [("Bangsar",)]
    assert list_values(reader.get_stock_report()["rows"], "closingQuantity") == [(9,)]
    assert list_values(reader.get_insights()["topCustomers"], "spendSen") == [(1000,)]


@pytest.mark.parametrize("url", URLS)
def test_worker_asking_for_another_outlet_gets_403(worker_api, other_outlet, url):
    assert worker_api.get(f"{url}outletId={other_outlet.id}").status_code == 403


@pytest.mark.parametrize("url", URLS)
def test_worker_asking_for_all_outlets_gets_403(worker_api, url):
    assert worker_api.get(f"{url}outletId=all").status_code == 403


@pytest.mark.parametrize("url", URLS)
def test_request_without_a_token_gets_401(anonymous_api, url):
    assert anonymous_api.get(url).status_code == 401


@pytest.mark.parametrize("url", URLS)
def test_unknown_outlet_gets_404(admin_api, url):
    assert admin_api.get(f"{url}outletId={uuid4()}").status_code == 404


@pytest.mark.parametrize("url", URLS)
def test_chain_without_outlets_gets_200(admin_api, url):
    assert admin_api.get(url).status_code == 200


@pytest.mark.parametrize("url", URLS)
@pytest.mark.parametrize("date", ["2000-01-01", "2999-12-31"])
def test_date_at_a_limit_gets_200(worker_api, url, date):
    assert worker_api.get(f"{url}date={date}").status_code == 200


@pytest.mark.parametrize("url", URLS)
@pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31", "2027-02-30", "%00"])
def test_invalid_or_extreme_date_gets_400(worker_api, url, date):
    response = worker_api.get(f"{url}date={date}")

    assert (response.status_code, list(response.json()["details"])) == (400, ["date"])


def test_unknown_type_and_period_get_400(worker_api):
    response = worker_api.get("/reports?type=sales&period=week")

    assert (response.status_code, sorted(response.json()["details"])) == (400, ["period", "type"])


@pytest.mark.usefixtures("create_data_at_both_outlets")
@pytest.mark.parametrize(
    ("method_name", "expected_count"),
    [("get_activity", 6), ("get_stock_report", 6), ("get_visit_report", 6), ("get_insights", 11)],
)
def test_query_count_is_constant(reader, django_assert_num_queries, method_name, expected_count):
    with django_assert_num_queries(expected_count):
        getattr(reader, method_name)()
