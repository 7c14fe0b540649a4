from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from customers.models import Visit
from customers.tests.api_calls import (
    create_visit,
    get_customer,
    get_error,
    get_ledger,
    list_entries,
    log_visit,
    redeem_points,
    void_visit,
)


def test_void_reverses_the_points_and_marks_the_visit(worker_api, customer):
    visit_id = create_visit(worker_api, customer, 4590)

    response = void_visit(worker_api, visit_id, reason="Wrong customer")

    assert response.status_code == 200
    assert response.json()["visit"]["voidedAt"] is not None
    assert response.json()["visit"]["voidReason"] == "Wrong customer"
    assert get_ledger(worker_api, customer) == [("earn", 45, 45), ("earn", -45, 0)]


def test_correction_replaces_the_amount(worker_api, customer):
    visit_id = create_visit(worker_api, customer, 45_900)

    response = void_visit(worker_api, visit_id, correctedSpendSen=4590)

    body = get_customer(worker_api, customer)
    assert response.json()["pointsBalance"] == 45
    assert (body["visitCount"], body["totalSpendSen"]) == (1, 4590)
    assert get_ledger(worker_api, customer) == [
        ("earn", 459, 459),
        ("earn", 45, 504),
        ("earn", -459, 45),
    ]


def test_correction_keeps_the_original_time_and_rate(admin_api, customer):
    visit = log_visit(admin_api, customer, 45_900).json()["visit"]
    admin_api.patch("/settings", {"pointsPerRinggit": 2})

    response = void_visit(admin_api, visit["id"], correctedSpendSen=4590)

    assert response.json()["pointsBalance"] == 45
    assert {row["occurredAt"] for row in list_entries(admin_api, customer)} == {visit["visitedAt"]}


def test_worker_cannot_void_points_that_are_already_redeemed(worker_api, customer):
    visit_id = create_visit(worker_api, customer, 45_900)
    redeem_points(worker_api, customer, 400)

    response = void_visit(worker_api, visit_id, correctedSpendSen=4590)

    assert get_error(response) == (409, "insufficient_points")
    assert response.json()["details"] == {"available": 59}
    assert Visit.objects.get().voided_at is None


def test_worker_corrects_when_the_balance_covers_the_net_change(worker_api, customer):
    visit_id = create_visit(worker_api, customer, 5000)
    redeem_points(worker_api, customer, 40)

    assert void_visit(worker_api, visit_id, correctedSpendSen=4000).json()["pointsBalance"] == 0


def test_admins_void_first_adds_the_missing_points(admin_api, customer):
    visit_id = create_visit(admin_api, customer, 45_900)
    redeem_points(admin_api, customer, 400)

    void_visit(admin_api, visit_id, correctedSpendSen=4590)

    assert get_ledger(admin_api, customer) == [
        ("earn", 459, 459),
        ("redeem", -400, 59),
        ("adjust", 355, 414),
        ("earn", 45, 459),
        ("earn", -459, 0),
    ]


def test_void_of_a_visit_without_points_writes_no_entry(worker_api, customer):
    visit_id = create_visit(worker_api, customer, 99)

    assert void_visit(worker_api, visit_id).status_code == 200
    assert get_ledger(worker_api, customer) == []


def test_second_void_returns_409(worker_api, customer):
    visit_id = create_visit(worker_api, customer, 4590)
    void_visit(worker_api, visit_id)

    assert get_error(void_visit(worker_api, visit_id)) == (409, "already_reversed")


def test_retry_with_the_same_key_corrects_once(worker_api, customer):
    visit_id = create_visit(worker_api, customer, 45_900)
    key = uuid4()
    void_visit(worker_api, visit_id, key=key, correctedSpendSen=4590)

    retry = void_visit(worker_api, visit_id, key=key, correctedSpendSen=4590)

    assert (retry.status_code, retry.json()["pointsBalance"]) == (200, 45)


def test_worker_cannot_void_another_outlets_visit(worker_api, other_worker_api, customer):
    visit_id = create_visit(worker_api, customer, 4590)

    assert void_visit(other_worker_api, visit_id).status_code == 403


def test_only_an_admin_voids_yesterdays_visit(worker_api, admin_api, customer):
    yesterday = timezone.now() - timedelta(days=1)
    visit_id = create_visit(worker_api, customer, 4590, occurredAt=yesterday)

    assert void_visit(worker_api, visit_id).status_code == 403
    assert void_visit(admin_api, visit_id).status_code == 200
