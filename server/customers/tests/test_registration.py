from unittest.mock import ANY
from uuid import uuid4

import pytest

from customers.models import Customer
from customers.tests.api_calls import get_error, get_field_errors, register_customer


def test_new_phone_creates_a_customer_with_no_points(worker_api, worker, outlet):
    customer_id = str(uuid4())

    response = register_customer(worker_api, outlet, id=customer_id, name="  Siti   Aminah ")

    assert response.status_code == 201
    assert response.json() == {
        "id": customer_id,
        "phone": "+60123456789",
        "name": "Siti Aminah",
        "birthday": {"day": 14, "month": 3, "year": None},
        "birthMonth": 3,
        "firstOutletId": str(outlet.id),
        "pointsBalance": 0,
        "marketingOptOut": False,
        "registeredAt": ANY,
        "createdAt": ANY,
        "createdBy": str(worker.id),
        "crossOutlet": False,
        "visitCount": 0,
        "totalSpendSen": 0,
        "lastVisitAt": None,
        "deletionMode": "remove",
    }


@pytest.mark.parametrize("phone", ["012-3456789", "+60 12-345 6789", "60123456789"])
def test_known_phone_in_any_spelling_returns_the_existing_customer(
    worker_api, outlet, customer, phone
):
    response = register_customer(worker_api, outlet, id=uuid4(), phone=phone, name="Other")

    assert response.status_code == 200
    assert (response.json()["id"], response.json()["name"]) == (str(customer.id), "Siti Aminah")
    assert Customer.objects.count() == 1


def test_repeated_key_returns_the_first_status(worker_api, outlet):
    key = uuid4()
    register_customer(worker_api, outlet, key=key)

    assert register_customer(worker_api, outlet, key=key).status_code == 201


def test_29_february_without_a_year_is_stored(worker_api, outlet):
    response = register_customer(worker_api, outlet, birthday={"day": 29, "month": 2})

    assert response.json()["birthday"] == {"day": 29, "month": 2, "year": None}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"phone": "011-234 5678"}, {"phone": "invalid_phone"}),
        ({"phone": "012-345XXXX"}, {"phone": "invalid_phone"}),
        ({"phone": "012-3456 Ali"}, {"phone": "invalid_phone"}),
        ({"phone": "011-2345O6789"}, {"phone": "invalid_phone"}),
        ({"phone": "9" * 5000}, {"phone": "invalid_phone"}),
        ({"birthday": {"day": 29, "month": 2, "year": 2001}}, {"birthday": "invalid_date"}),
        ({"birthday": {"day": 31, "month": 4}}, {"birthday": "invalid_date"}),
        ({"birthday": {"day": 1, "month": 1, "year": 9999}}, {"birthday": "future_date"}),
        ({"birthday": None}, {"birthday": "null"}),
        ({"name": "a" * 61}, {"name": "max_length"}),
        ({"name": "a\x00"}, {"name": "null_characters_not_allowed"}),
    ],
)
def test_invalid_field_is_named_with_its_cause(worker_api, outlet, fields, expected):
    assert get_field_errors(register_customer(worker_api, outlet, **fields)) == expected


def test_id_of_another_customer_returns_400(worker_api, outlet, customer):
    response = register_customer(worker_api, outlet, id=customer.id, phone="019-8765432")

    assert get_field_errors(response) == {"id": "unique"}


def test_worker_cannot_register_at_another_outlet(worker_api, other_outlet):
    assert register_customer(worker_api, other_outlet).status_code == 403


def test_deactivated_outlet_refuses_a_registration(admin_api, outlet):
    admin_api.patch(f"/outlets/{outlet.id}", {"active": False})

    assert get_error(register_customer(admin_api, outlet)) == (409, "outlet_inactive")
