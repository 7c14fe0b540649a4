import os
import subprocess
from uuid import uuid4

import pytest
from django.db import connection

from core.models import IdempotencyKey
from customers.models import Customer, PointsEntry
from customers.tests.api_calls import (
    adjust_points,
    build_headers,
    create_visit,
    get_customer,
    get_error,
    log_visit,
    redeem_points,
    register_customer,
    void_visit,
)


def delete_customer(api, customer, *, key=None):
    return api.delete(f"/customers/{customer.id}", headers=build_headers(key))


def dump_database():
    info = connection.connection.info
    environment = os.environ | {"PGPASSWORD": info.password}
    command = ["pg_dump", "-h", info.host, "-p", str(info.port), "-U", info.user, info.dbname]
    return subprocess.check_output(command, env=environment, text=True)


@pytest.fixture(params=["remove", "anonymize"])
def deletion_mode(request, worker_api, customer):
    if request.param == "anonymize":
        log_visit(worker_api, customer, 4590, key=uuid4())
    return request.param


@pytest.fixture
def deleted_customer(admin_api, customer, deletion_mode):
    delete_customer(admin_api, customer)
    return customer


def test_detail_says_how_deletion_will_act(admin_api, customer, deletion_mode):
    assert get_customer(admin_api, customer)["deletionMode"] == deletion_mode


def test_customer_without_history_is_removed(admin_api, customer):
    assert delete_customer(admin_api, customer).status_code == 204
    assert Customer.objects.count() == 0


def test_customer_with_only_a_voided_visit_is_anonymized(admin_api, customer):
    void_visit(admin_api, create_visit(admin_api, customer, 99))

    delete_customer(admin_api, customer)

    stored = Customer.objects.get()
    assert (stored.name, stored.birthday, stored.visible_phone) == (None, None, None)


def test_anonymization_zeroes_the_balance_with_an_adjustment(admin_api, customer):
    adjust_points(admin_api, customer, 30)

    delete_customer(admin_api, customer)

    entries = PointsEntry.objects.order_by("sequence").values_list("type", "points")
    assert list(entries) == [("adjust", 30), ("adjust", -30)]
    assert Customer.objects.get().points_balance == 0


def test_worker_cannot_delete(worker_api, customer):
    assert delete_customer(worker_api, customer).status_code == 403


def test_retry_with_the_same_key_returns_204(admin_api, customer):
    key = uuid4()
    delete_customer(admin_api, customer, key=key)

    assert delete_customer(admin_api, customer, key=key).status_code == 204


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("get", ""),
        ("get", "/visits"),
        ("get", "/points"),
        ("patch", ""),
        ("delete", ""),
    ],
)
def test_request_for_a_deleted_customer_returns_409(admin_api, deleted_customer, method, suffix):
    response = getattr(admin_api, method)(f"/customers/{deleted_customer.id}{suffix}")

    assert get_error(response) == (409, "customer_deleted")


@pytest.mark.parametrize("send_write", [log_visit, redeem_points, adjust_points])
def test_queued_write_for_a_deleted_customer_returns_409(admin_api, deleted_customer, send_write):
    assert get_error(send_write(admin_api, deleted_customer, 1)) == (409, "customer_deleted")


def test_id_of_a_deleted_customer_cannot_register(admin_api, outlet, deleted_customer):
    response = register_customer(admin_api, outlet, id=deleted_customer.id)

    assert get_error(response) == (409, "customer_deleted")


def test_deleted_phone_registers_as_a_new_customer(worker_api, outlet, deleted_customer):
    response = register_customer(worker_api, outlet)

    assert response.status_code == 201
    assert (response.json()["pointsBalance"], response.json()["visitCount"]) == (0, 0)


def test_deleted_customer_is_in_no_list(worker_api, deleted_customer):
    assert worker_api.post("/customers/search").json()["results"] == []
    assert worker_api.get("/birthdays?month=3").json()["results"] == []
    assert worker_api.get("/customers/directory").json()["rows"] == []


def test_day_list_shows_no_name_or_phone_of_a_deleted_customer(admin_api, customer):
    log_visit(admin_api, customer, 4590)
    delete_customer(admin_api, customer)

    [row] = admin_api.get("/visits").json()["results"]

    assert (row["customerName"], row["customerPhone"]) == (None, None)


def test_deletion_erases_the_hashes_of_requests_with_personal_data(admin_api, outlet, customer):
    register_customer(admin_api, outlet, key=uuid4())
    admin_api.patch(f"/customers/{customer.id}", {"name": "Siti"}, headers=build_headers(uuid4()))

    delete_customer(admin_api, customer)

    assert list(IdempotencyKey.objects.values_list("request_hash", flat=True)) == ["", ""]


@pytest.mark.django_db(transaction=True)
def test_database_dump_holds_neither_name_nor_phone(admin_api, outlet, customer, deletion_mode):
    register_customer(admin_api, outlet, key=uuid4(), name="Siti Aminah")
    dump_before = dump_database()

    delete_customer(admin_api, customer, key=uuid4())

    dump_after = dump_database()
    for text in ["Siti Aminah", "123456789"]:
        assert text in dump_before
        assert text not in dump_after
