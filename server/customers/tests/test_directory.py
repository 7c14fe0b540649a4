from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from django.db import connection, transaction

from customers.models import Customer
from customers.tests.api_calls import log_visit
from customers.tests.factories import CustomerFactory, VisitFactory

# A cursor distinguishes transactions, so each write must commit its own.
pytestmark = pytest.mark.django_db(transaction=True)


def get_directory(api, **query):
    return api.get("/customers/directory", query).json()


def list_names(directory):
    return [row[2] for row in directory["rows"]]


def run_on_another_connection(function):
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(function)
        executor.submit(lambda: connection.close())
        return future.result()


@pytest.fixture
def limit_directory_to_two_rows(monkeypatch):
    monkeypatch.setattr("customers.selectors.directory.MAX_DIRECTORY_ROWS", 2)


def test_row_is_a_tuple_of_the_documented_columns(worker_api, outlet):
    customer = CustomerFactory(
        phone="+60123456789",
        name="Siti",
        birth_year=1990,
        first_outlet=outlet,
        points_balance=45,
        last_active_at=datetime(2026, 1, 1, tzinfo=UTC),
    )

    assert get_directory(worker_api)["rows"] == [
        [
            str(customer.id),
            "+60123456789",
            "Siti",
            14,
            3,
            1990,
            str(outlet.id),
            45,
            False,
            1767225600,
        ]
    ]


@pytest.mark.usefixtures("limit_directory_to_two_rows")
def test_full_directory_has_the_most_recently_active(worker_api):
    for name in ["A", "B", "C"]:
        CustomerFactory(name=name)

    directory = get_directory(worker_api)

    assert (directory["isFull"], list_names(directory)) == (True, ["C", "B"])


def test_since_returns_only_the_changed_rows(worker_api, customer):
    CustomerFactory(name="Unchanged")
    cursor = get_directory(worker_api)["cursor"]
    log_visit(worker_api, customer, 4590)

    directory = get_directory(worker_api, since=cursor)

    assert (directory["isFull"], list_names(directory)) == (False, ["Siti Aminah"])


def test_since_returns_removed_and_anonymized_ids(admin_api):
    deleted_ids = {str(CustomerFactory().id), str(VisitFactory().customer_id)}
    cursor = get_directory(admin_api)["cursor"]
    for customer_id in deleted_ids:
        admin_api.delete(f"/customers/{customer_id}")

    directory = get_directory(admin_api, since=cursor)

    assert (directory["rows"], set(directory["deletedIds"])) == ([], deleted_ids)


def test_row_that_commits_after_the_cursor_was_issued_is_not_missed(worker_api, worker, outlet):
    def commit_row_and_get_directory():
        CustomerFactory(name="Committed first")
        return get_directory(worker_api)

    with transaction.atomic():
        imported = CustomerFactory.build(name="Imported", first_outlet=outlet, created_by=worker)
        Customer.objects.bulk_create([imported])
        first = run_on_another_connection(commit_row_and_get_directory)

    second = get_directory(worker_api, since=first["cursor"])

    assert (list_names(first), list_names(second)) == (["Committed first"], ["Imported"])


@pytest.mark.usefixtures("limit_directory_to_two_rows")
def test_more_changes_than_the_limit_give_the_full_directory(worker_api):
    cursor = get_directory(worker_api)["cursor"]
    for name in ["A", "B", "C"]:
        CustomerFactory(name=name)

    directory = get_directory(worker_api, since=cursor)

    assert (directory["isFull"], list_names(directory)) == (True, ["C", "B"])


def test_unknown_cursor_gives_the_full_directory(worker_api, customer):
    directory = get_directory(worker_api, since="expired")

    assert (directory["isFull"], list_names(directory)) == (True, ["Siti Aminah"])
