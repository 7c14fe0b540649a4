import pytest

from fake_server.tests.client import get_error

KEY = "7b0e6f1c-52c4-4d0a-9f43-1d2a3b4c5d6e"


def test_registration_normalizes_the_phone(worker_client):
    response = worker_client.register_customer(phone="012-345 6789")

    assert (response.status_code, response.json()["phone"]) == (201, "+60123456789")


def test_known_phone_returns_the_existing_customer(other_worker_client, customer_id):
    response = other_worker_client.register_customer(phone="+60123456789")

    assert (response.status_code, response.json()["id"]) == (200, customer_id)


def test_repeated_registration_returns_the_first_status(worker_client):
    worker_client.register_customer(key=KEY)

    assert worker_client.register_customer(key=KEY).status_code == 201


@pytest.mark.parametrize(
    "fields", [{"phone": "012"}, {"birthday": {"day": 15, "month": 3, "year": 2026}}]
)
def test_invalid_registration_names_the_field(worker_client, fields):
    response = worker_client.register_customer(**fields)

    assert (response.status_code, response.json()["details"].keys()) == (400, fields.keys())


@pytest.mark.parametrize(("query", "count"), [("", 1), ("012-345", 1), ("yah ais", 1), ("999", 0)])
def test_search_matches_phone_or_name(worker_client, customer_id, query, count):
    ids = worker_client.list_values("searchCustomers", "id", body={"query": query})

    assert ids == [(customer_id,)] * count


def test_directory_has_a_compact_row_per_customer(worker_client, customer_id):
    (row,) = worker_client.call("getCustomerDirectory").json()["rows"]

    assert row[:6] == [customer_id, "+60123456789", "Aisyah", 14, 3, None]


def test_birthdays_lists_this_month_by_day(worker_client, customer_id):
    worker_client.register_customer(phone="0171234567", name="Wei", birthday={"day": 2, "month": 3})
    worker_client.register_customer(phone="0171234568", name="Ana", birthday={"day": 1, "month": 4})

    assert worker_client.list_values("listBirthdays", "name") == [("Wei",), ("Aisyah",)]


def test_visit_earns_one_point_per_whole_ringgit(worker_client, customer_id):
    worker_client.log_visit(customer_id, 4590)

    ledger = worker_client.list_values(
        "listPointsEntries", "type", "points", "balanceAfter", customerId=customer_id
    )

    assert ledger == [("earn", 45, 45)]


def test_repeated_key_logs_a_visit_once(worker_client, customer_id):
    worker_client.log_visit(customer_id, 4590, key=KEY)

    worker_client.log_visit(customer_id, 4590, key=KEY)

    visits = worker_client.list_values("listCustomerVisits", "spendSen", customerId=customer_id)
    assert visits == [(4590,)]


def test_visit_at_another_outlet_marks_the_customer(other_worker_client, customer_id):
    other_worker_client.log_visit(customer_id, 100)

    customer = other_worker_client.call("getCustomer", customerId=customer_id).json()

    assert customer["crossOutlet"] is True


def test_visit_for_another_outlet_returns_403(worker_client, other_worker_client, customer_id):
    response = worker_client.log_visit(customer_id, 100, outletId=other_worker_client.outlet_id)

    assert get_error(response) == (403, "permission_denied")


def test_redemption_lowers_the_balance(worker_client, customer_id):
    worker_client.log_visit(customer_id, 4590)

    response = worker_client.change_points(customer_id, "redeem", 20)

    assert (response.status_code, response.json()["pointsBalance"]) == (201, 25)


def test_redemption_above_the_balance_returns_409(worker_client, customer_id):
    worker_client.log_visit(customer_id, 4590)

    response = worker_client.change_points(customer_id, "redeem", 50)

    assert get_error(response) == (409, "insufficient_points")
    assert response.json()["details"] == {"available": 45}


def test_negative_redemption_returns_400(worker_client, customer_id):
    response = worker_client.change_points(customer_id, "redeem", -5)

    assert get_error(response) == (400, "validation_error")


def test_admin_adjusts_points(admin_client, worker_client, customer_id):
    response = admin_client.change_points(
        customer_id, "adjust", 5, reason="Goodwill", outletId=worker_client.outlet_id
    )

    assert (response.status_code, response.json()["pointsBalance"]) == (201, 5)


def test_worker_adjustment_returns_403(worker_client, customer_id):
    response = worker_client.change_points(customer_id, "adjust", 5, reason="Goodwill")

    assert get_error(response) == (403, "permission_denied")
