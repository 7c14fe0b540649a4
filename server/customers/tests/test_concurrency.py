from functools import partial
from uuid import uuid4

import pytest

from accounts.tests.factories import create_api_client
from core.tests.concurrency import run_in_parallel
from customers.models import Customer
from customers.tests.api_calls import (
    create_visit,
    get_customer,
    get_ledger,
    log_visit,
    redeem_points,
    register_customer,
    reverse_entry,
    void_visit,
)

pytestmark = pytest.mark.django_db(transaction=True)


def send_twice_in_parallel(staff, send_request, *args, **kwargs):
    """Return the sorted status codes of two simultaneous requests."""
    calls = [partial(send_request, create_api_client(staff), *args, **kwargs) for _ in range(2)]
    return sorted(response.status_code for response in run_in_parallel(calls))


def test_parallel_registrations_of_one_phone_create_one_customer(worker, outlet):
    assert send_twice_in_parallel(worker, register_customer, outlet) == [200, 201]
    assert Customer.objects.count() == 1


def test_parallel_visits_with_one_key_earn_once(worker, worker_api, customer):
    assert send_twice_in_parallel(worker, log_visit, customer, 2000, key=uuid4()) == [201, 201]
    assert get_ledger(worker_api, customer) == [("earn", 20, 20)]


def test_parallel_distinct_visits_both_earn(worker, worker_api, customer):
    assert send_twice_in_parallel(worker, log_visit, customer, 2000) == [201, 201]
    assert get_ledger(worker_api, customer) == [("earn", 20, 20), ("earn", 20, 40)]


def test_parallel_redemptions_cannot_overdraw(worker, worker_api, customer):
    log_visit(worker_api, customer, 4500)

    assert send_twice_in_parallel(worker, redeem_points, customer, 30) == [201, 409]
    assert get_customer(worker_api, customer)["pointsBalance"] == 15


def test_parallel_voids_correct_once(admin, admin_api, customer):
    visit_id = create_visit(admin_api, customer, 45_900)

    assert send_twice_in_parallel(admin, void_visit, visit_id, correctedSpendSen=4590) == [200, 409]
    assert get_customer(admin_api, customer)["pointsBalance"] == 45


def test_parallel_reversals_refund_once(worker, worker_api, customer):
    log_visit(worker_api, customer, 4500)
    entry = redeem_points(worker_api, customer, 30).json()["entry"]

    assert send_twice_in_parallel(worker, reverse_entry, entry["id"]) == [201, 409]
    assert get_customer(worker_api, customer)["pointsBalance"] == 45
