from uuid import uuid4

from customers.tests.api_calls import get_error
from customers.tests.factories import CustomerFactory


def update_customer(api, customer, **fields):
    return api.patch(f"/customers/{customer.id}", fields)


def test_worker_of_any_outlet_edits_name_birthday_and_opt_out(other_worker_api, customer):
    fields = {
        "name": "Siti",
        "birthday": {"day": 1, "month": 5, "year": 1990},
        "marketingOptOut": True,
    }

    body = update_customer(other_worker_api, customer, **fields).json()

    assert {name: body[name] for name in fields} == fields


def test_absent_fields_are_unchanged(worker_api, customer):
    body = update_customer(worker_api, customer, marketingOptOut=True).json()

    assert (body["name"], body["birthMonth"]) == ("Siti Aminah", 3)


def test_blank_name_clears_the_name(worker_api, customer):
    assert update_customer(worker_api, customer, name=" ").json()["name"] is None


def test_birthday_without_a_month_returns_400(worker_api, customer):
    assert update_customer(worker_api, customer, birthday={"day": 1}).status_code == 400


def test_admin_changes_the_phone(admin_api, customer):
    response = update_customer(admin_api, customer, phone="019-876 5432")

    assert response.json()["phone"] == "+60198765432"


def test_worker_cannot_change_the_phone(worker_api, customer):
    assert update_customer(worker_api, customer, phone="019-876 5432").status_code == 403


def test_phone_of_another_customer_returns_409(admin_api, customer):
    other_customer = CustomerFactory()

    response = update_customer(admin_api, other_customer, phone="012-3456789")

    assert get_error(response) == (409, "phone_exists")


def test_unknown_customer_returns_404(worker_api):
    assert get_error(worker_api.patch(f"/customers/{uuid4()}", {})) == (404, "not_found")
