from itertools import accumulate

import pytest
from django.db import DatabaseError, IntegrityError
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from customers.models import Customer, PointsEntry
from customers.selectors.history import LedgerMismatch, find_ledger_mismatches
from customers.tests.api_calls import (
    adjust_points,
    get_customer,
    get_ledger,
    log_visit,
    redeem_points,
    reverse_entry,
    void_visit,
)
from customers.tests.factories import CustomerFactory

OPERATIONS = st.lists(
    st.tuples(
        st.sampled_from(["visit", "redeem", "add", "subtract", "void", "correct", "reverse"]),
        st.integers(min_value=1, max_value=200),
        st.sampled_from(["admin", "worker"]),
    ),
    min_size=5,
    max_size=12,
)


def send_operation(api, customer, operation, amount):
    """`amount` is a number of points, and also selects the record to void or reverse."""

    def select_id(records):
        ids = list(records.order_by("created_at").values_list("id", flat=True))
        return ids[amount % len(ids)]

    match operation:
        case "visit":
            return log_visit(api, customer, amount * 73)
        case "redeem":
            return redeem_points(api, customer, amount)
        case "add":
            return adjust_points(api, customer, amount)
        case "subtract":
            return adjust_points(api, customer, -amount)
        case "void":
            return void_visit(api, select_id(customer.visits))
        case "correct":
            return void_visit(api, select_id(customer.visits), correctedSpendSen=amount * 73)
        case "reverse":
            return reverse_entry(api, select_id(customer.points_entries))


# The fixtures are only read; each example creates its own customer.
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(operations=OPERATIONS)
def test_any_operations_keep_the_balance_equal_to_the_ledger(
    admin_api, worker_api, outlet, operations
):
    customer = CustomerFactory(first_outlet=outlet)
    log_visit(worker_api, customer, 15_000)
    api_by_role = {"admin": admin_api, "worker": worker_api}

    for operation, amount, role in operations:
        response = send_operation(api_by_role[role], customer, operation, amount)
        assert response.status_code in (200, 201, 403, 409)

    _, points, balances = zip(*get_ledger(admin_api, customer), strict=True)
    assert list(balances) == list(accumulate(points))
    assert min(balances) >= 0
    assert get_customer(admin_api, customer)["pointsBalance"] == sum(points)


def test_database_refuses_to_update_an_entry(worker_api, customer):
    log_visit(worker_api, customer, 4590)

    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        PointsEntry.objects.update(points=1)


def test_database_refuses_to_delete_an_entry(worker_api, customer):
    log_visit(worker_api, customer, 4590)

    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        PointsEntry.objects.all().delete()


def test_database_refuses_a_negative_balance(customer):
    with pytest.raises(IntegrityError, match="points_balance"):
        Customer.objects.update(points_balance=-1)


def test_consistent_balances_have_no_mismatch(worker_api, customer):
    CustomerFactory()
    log_visit(worker_api, customer, 4590)
    redeem_points(worker_api, customer, 20)

    assert find_ledger_mismatches() == []


def test_balance_that_differs_from_its_entries_is_a_mismatch(worker_api, customer):
    log_visit(worker_api, customer, 4590)
    Customer.objects.update(points_balance=50)

    assert find_ledger_mismatches() == [LedgerMismatch(customer.id, 50, 45)]


def test_balance_without_entries_is_a_mismatch(db):
    customer = CustomerFactory(points_balance=7)

    assert find_ledger_mismatches() == [LedgerMismatch(customer.id, 7, 0)]
