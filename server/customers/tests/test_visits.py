from datetime import UTC, datetime, timedelta
from unittest.mock import ANY
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from accounts.tests.factories import create_api_client
from customers.tests.api_calls import (
    create_visit,
    get_customer,
    get_error,
    get_field_errors,
    get_ledger,
    list_entries,
    log_visit,
)
from customers.tests.factories import VisitFactory


def test_visit_earns_whole_points(worker_api, worker, outlet, customer):
    response = log_visit(worker_api, customer, 4590)

    assert response.status_code == 201
    assert response.json() == {
        "visit": {
            "id": ANY,
            "customerId": str(customer.id),
            "outletId": str(outlet.id),
            "spendSen": 4590,
            "pointsEarned": 45,
            "crossOutlet": False,
            "staffId": str(worker.id),
            "staffName": "Worker",
            "visitedAt": ANY,
            "localDate": ANY,
            "createdAt": ANY,
            "voidedAt": None,
            "voidReason": None,
        },
        "pointsBalance": 45,
    }


def test_earn_entry_carries_its_visit_and_spend(worker_api, customer):
    visit_id = create_visit(worker_api, customer, 4590)

    [entry] = list_entries(worker_api, customer)

    assert (entry["visitId"], entry["spendSen"], entry["balanceAfter"]) == (visit_id, 4590, 45)


def test_spend_below_one_point_is_a_visit_without_an_entry(worker_api, customer):
    log_visit(worker_api, customer, 99)

    assert get_customer(worker_api, customer)["visitCount"] == 1
    assert get_ledger(worker_api, customer) == []


@pytest.mark.parametrize(
    ("rate", "spend_sen", "expected"),
    [(1.15, 10_000, 115), (0.7, 9_000, 63), (100, 9_999_999, 9_999_999)],
)
def test_points_have_no_float_error(admin_api, customer, rate, spend_sen, expected):
    admin_api.patch("/settings", {"pointsPerRinggit": rate})

    assert log_visit(admin_api, customer, spend_sen).json()["pointsBalance"] == expected


def test_late_visit_earns_at_the_rate_in_force_when_it_occurred(admin_api, customer):
    admin_api.patch("/settings", {"pointsPerRinggit": 2})
    occurred_at = timezone.now()
    admin_api.patch("/settings", {"pointsPerRinggit": 5})

    response = log_visit(admin_api, customer, 1000, occurredAt=occurred_at)

    assert response.json()["pointsBalance"] == 20


def test_retry_with_the_same_key_earns_once(worker_api, customer):
    key = uuid4()
    first = log_visit(worker_api, customer, 5000, key=key)

    retry = log_visit(worker_api, customer, 5000, key=key)

    assert (retry.status_code, retry.json()) == (201, first.json())
    assert get_ledger(worker_api, customer) == [("earn", 50, 50)]


@time_machine.travel(datetime(2027, 2, 2, tzinfo=UTC))
@pytest.mark.parametrize(
    ("occurred_at", "expected"),
    [("2027-01-31T15:59:59Z", "2027-01-31"), ("2027-01-31T16:00:00Z", "2027-02-01")],
)
def test_local_date_changes_at_midnight_in_kuala_lumpur(worker, customer, occurred_at, expected):
    response = log_visit(create_api_client(worker), customer, 1000, occurredAt=occurred_at)

    assert response.json()["visit"]["localDate"] == expected


@pytest.mark.parametrize(
    ("spend_sen", "expected"), [(0, "min_value"), (10_000_000, "max_value"), (45.9, "invalid")]
)
def test_invalid_spend_returns_400(worker_api, customer, spend_sen, expected):
    assert get_field_errors(log_visit(worker_api, customer, spend_sen)) == {"spendSen": expected}


def test_worker_cannot_log_a_visit_at_another_outlet(other_worker_api, customer):
    assert log_visit(other_worker_api, customer, 1000).status_code == 403


def test_deactivated_outlet_refuses_a_later_visit(admin_api, outlet, customer):
    admin_api.patch(f"/outlets/{outlet.id}", {"active": False})

    assert get_error(log_visit(admin_api, customer, 1000)) == (409, "outlet_inactive")


def test_deactivated_outlet_accepts_an_earlier_visit(admin_api, outlet, customer):
    occurred_at = timezone.now()
    admin_api.patch(f"/outlets/{outlet.id}", {"active": False})

    assert log_visit(admin_api, customer, 1000, occurredAt=occurred_at).status_code == 201


def test_visit_at_another_outlet_marks_the_customer(other_worker_api, other_outlet, customer):
    response = log_visit(other_worker_api, customer, 1000, outletId=other_outlet.id)

    assert response.json()["visit"]["crossOutlet"] is True
    assert get_customer(other_worker_api, customer)["crossOutlet"] is True


def test_customer_statistics_exclude_voided_visits(worker_api, other_outlet, customer):
    for day, spend_sen in [(1, 1000), (2, 2000)]:
        occurred_at = datetime(2026, 5, day, tzinfo=UTC)
        VisitFactory(customer=customer, spend_sen=spend_sen, occurred_at=occurred_at)
    VisitFactory(customer=customer, outlet=other_outlet, voided_at=timezone.now())

    body = get_customer(worker_api, customer)

    assert (body["visitCount"], body["totalSpendSen"], body["crossOutlet"]) == (2, 3000, False)
    assert body["lastVisitAt"] == "2026-05-02T00:00:00Z"


def test_customer_visits_page_newest_first_across_outlets(other_worker_api, customer):
    for spend_sen in [100, 200, 300]:
        VisitFactory(customer=customer, spend_sen=spend_sen)
    path = f"/customers/{customer.id}/visits"

    first = other_worker_api.get(path, {"limit": 2}).json()
    second = other_worker_api.get(path, {"cursor": first["next"]}).json()

    assert [row["spendSen"] for row in first["results"] + second["results"]] == [300, 200, 100]


def test_day_list_has_the_workers_outlet_on_that_date(worker_api, other_outlet, customer):
    occurred_at = datetime(2026, 5, 1, tzinfo=UTC)
    VisitFactory(customer=customer, occurred_at=occurred_at)
    VisitFactory(customer=customer, occurred_at=occurred_at, outlet=other_outlet)
    VisitFactory(customer=customer, occurred_at=occurred_at + timedelta(days=1))

    [row] = worker_api.get("/visits?date=2026-05-01").json()["results"]

    assert (row["customerName"], row["customerPhone"]) == ("Siti Aminah", "+60123456789")


def test_admins_day_list_has_every_outlet_today(admin_api, other_outlet, customer):
    VisitFactory(customer=customer)
    VisitFactory(customer=customer, outlet=other_outlet)

    rows = admin_api.get("/visits").json()["results"]

    assert [row["crossOutlet"] for row in rows] == [True, False]


def test_worker_cannot_list_another_outlets_visits(worker_api, other_outlet):
    assert worker_api.get("/visits", {"outletId": other_outlet.id}).status_code == 403
